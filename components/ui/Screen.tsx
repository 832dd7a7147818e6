import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { createThemedStyles } from "@/lib/theme";
import OfflineBanner, { type BannerQuery } from "./OfflineBanner";
import ScreenHeader, { type ScreenHeaderProps } from "./ScreenHeader";

interface ScreenProps extends ScreenHeaderProps {
  /** The screen's main query; the offline banner states its age. */
  query?: BannerQuery;
  /** Replaces the offline banner. */
  banner?: ReactNode;
  children: ReactNode;
}

export default function Screen({
  query,
  banner,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {banner === undefined ? <OfflineBanner query={query} /> : banner}
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

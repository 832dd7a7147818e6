import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { navigateBack } from "@/lib/navigation";
import { createThemedStyles, MAX_FIXED_TEXT_SCALE, spacing } from "@/lib/theme";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Logo from "./Logo";
import Text from "./Text";
import Touchable from "./Touchable";

export interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** A tab's first screen shows the logo in place of Back. */
  isTabRoot?: boolean;
  /** Makes the title a menu button. */
  titleAction?: { label: string; onPress(): void };
  actions?: ReactNode;
}

export default function ScreenHeader({
  title,
  subtitle,
  isTabRoot,
  titleAction,
  actions,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const titles = (
    <View style={styles.titles}>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        >
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      {isTabRoot ? (
        <Logo />
      ) : (
        <View style={styles.back}>
          <IconButton
            icon="back"
            label="Back"
            color="text"
            isPlain
            onPress={navigateBack}
          />
        </View>
      )}
      {titleAction ? (
        <Touchable
          aria-label={titleAction.label}
          onPress={() => titleAction.onPress()}
          style={styles.titleArea}
        >
          {titles}
          <Icon name="chevronDown" color="muted" size={18} />
        </Touchable>
      ) : (
        <View style={styles.titleArea}>{titles}</View>
      )}
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.header,
  },
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  titleArea: {
    flex: 1,
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingLeft: 2,
  },
  titles: { flexShrink: 1 },
}));

import type { ReactElement, ReactNode, Ref } from "react";
import { RefreshControl, StyleSheet } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { usePullToRefresh } from "@/lib/pull-to-refresh";
import { spacing } from "@/lib/theme";

/** Keeps a focused field above an ActionBar, which sits on the keyboard. */
const KEYBOARD_CLEARANCE = 120;

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
  scrollEnabled?: boolean;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** The scrolling body of a screen or a sheet, with page margins and a gap between children. */
export default function ScrollContent({
  onRefresh,
  ...props
}: ScrollContentProps): ReactElement {
  const pullToRefresh = usePullToRefresh(onRefresh);
  return (
    <KeyboardAwareScrollView
      {...props}
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={onRefresh && <RefreshControl {...pullToRefresh} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});

import { useAtom } from "jotai";
import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useActionBarHeight } from "@/lib/action-bars";
import { useIsSheetOpen } from "@/lib/open-sheets";
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from "@/lib/theme";
import { toastAtom } from "@/lib/toast";
import Text from "./Text";
import Touchable from "./Touchable";

const MESSAGE_DURATION_MS = 5000;
/** Leaves time to reach the action with a screen reader or a switch. */
const ACTION_DURATION_MS = 10_000;
const TAB_BAR_CLEARANCE = 76;

/** Shows the latest message passed to `useShowToast`. Mount it once, above the sheets. */
export default function Toast(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useAtom(toastAtom);
  const isSheetOpen = useIsSheetOpen();
  const actionBarHeight = useActionBarHeight();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) return null;

  // At the bottom it would cover a sheet's buttons, or be covered by the keyboard.
  const position =
    isSheetOpen || isKeyboardVisible
      ? { top: insets.top + spacing.sm }
      : { bottom: insets.bottom + TAB_BAR_CLEARANCE + actionBarHeight };

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <View
      testID="toast"
      style={[styles.toast, !toast.action && styles.passive, position]}
    >
      <Text variant="label" color="white" style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="bodyStrong" color="onHighlightMuted">
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.control,
    backgroundColor: colors.toast,
    boxShadow: "0 6px 20px rgba(0, 0, 0, 0.25)",
  },
  passive: { pointerEvents: "none" },
  message: { flex: 1, padding: spacing.lg },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
  },
}));

import type { ReactElement } from "react";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import {
  MAX_FIXED_TEXT_SCALE,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from "@/lib/theme";

/** The padding that lets a list's last row scroll clear of the button. */
export const JUMP_BUTTON_CLEARANCE = MIN_TOUCH_SIZE + spacing.lg;

export default function JumpToNowButton({
  onPress,
}: {
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label="Jump to now"
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name="jumpToNow" color="onAccent" size={18} />
      <Text
        variant="label"
        color="onAccent"
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      >
        Jump to now
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: "absolute",
    bottom: spacing.md,
    alignSelf: "center",
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: "0 4px 14px rgba(13, 19, 29, 0.3)",
  },
}));

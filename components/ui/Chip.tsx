import type { ReactElement } from "react";
import { View } from "react-native";
import {
  createThemedStyles,
  MAX_FIXED_TEXT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from "@/lib/theme";
import Icon, { type IconName } from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** A `menu` chip opens a list of options; the others are toggles. */
  kind?: "menu" | "checkbox" | "radio";
  icon?: IconName;
  accessibilityLabel?: string;
}

export default function Chip({
  label,
  isSelected,
  onPress,
  kind = "checkbox",
  icon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "onAccent" : "text";
  const roleProps =
    kind === "menu" ? {} : { role: kind, "aria-checked": isSelected };
  return (
    <Touchable
      {...roleProps}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} color={color} size={16} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        {kind === "menu" && <Icon name="chevronDown" color={color} size={14} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 240,
    justifyContent: "center",
  },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));

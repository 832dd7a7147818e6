import type { ReactElement } from "react";
import { View } from "react-native";
import {
  createThemedStyles,
  MAX_FIXED_TEXT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from "@/lib/theme";
import Text from "./Text";
import Touchable from "./Touchable";

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  label: string;
  /** At most four; use a ChipRow for more. */
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export default function SegmentedControl<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? "accent" : "muted"}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.divider,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    padding: TRACK_PADDING,
  },
  thumb: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radii.control - TRACK_PADDING,
  },
  selected: {
    backgroundColor: colors.surface,
    boxShadow: "0 1px 3px rgba(21, 36, 63, 0.14)",
  },
}));

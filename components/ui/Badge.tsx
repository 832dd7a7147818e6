import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  MAX_FIXED_TEXT_SCALE,
  radii,
  spacing,
  tones,
  useColors,
  type Tone,
} from "@/lib/theme";
import Icon, { type IconName } from "./Icon";
import Text from "./Text";

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export default function Badge({
  label,
  tone = "accent",
  icon,
}: BadgeProps): ReactElement {
  const colors = useColors();
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} color={color} size={14} />}
      <Text
        variant="badge"
        color={color}
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});

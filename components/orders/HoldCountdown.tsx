import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import { formatTimeLeft, useSecondsUntil } from "@/lib/orders/deadline";
import { radii, spacing, tones, useColors } from "@/lib/theme";

const WARNING_SECONDS = 5 * 60;

/** Not a Notice, because a live region would be read aloud every second. */
export default function HoldCountdown({
  expiresAt,
}: {
  expiresAt: string;
}): ReactElement {
  const colors = useColors();
  const remainingSeconds = useSecondsUntil(expiresAt);
  const { color, tint } =
    tones[remainingSeconds > WARNING_SECONDS ? "accent" : "warning"];
  return (
    <View
      accessible
      role="timer"
      style={[styles.countdown, { backgroundColor: colors[tint] }]}
    >
      <Icon name="timer" color={color} size={18} />
      <Text variant="label" color={color} style={styles.label}>
        Held for you
      </Text>
      <Text variant="bodyStrong" color={color} isTabular>
        {formatTimeLeft(remainingSeconds)} left
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  label: { flexGrow: 1 },
});

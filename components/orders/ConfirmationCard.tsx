import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import HighlightCard from "@/components/ui/HighlightCard";
import type { IconName } from "@/components/ui/Icon";
import IconTile from "@/components/ui/IconTile";
import Text from "@/components/ui/Text";
import { spacing } from "@/lib/theme";

interface ConfirmationCardProps {
  icon: IconName;
  overline: string;
  title: string;
  message: string;
}

/** Gives the success haptic when it appears. */
export default function ConfirmationCard({
  icon,
  overline,
  title,
  message,
}: ConfirmationCardProps): ReactElement {
  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
  }, []);

  return (
    <HighlightCard accessible aria-live="polite" style={styles.card}>
      <IconTile icon={icon} tone="success" size={48} />
      <View style={styles.text}>
        <Text variant="overline" color="onHighlightMuted">
          {overline}
        </Text>
        <Text variant="headline" color="onHighlight">
          {title}
        </Text>
        <Text color="onHighlightMuted">{message}</Text>
      </View>
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  text: { gap: spacing.xs },
});

import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, type Tone } from "@/lib/theme";
import Card from "./Card";
import type { IconName } from "./Icon";
import IconTile from "./IconTile";
import Text from "./Text";

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={68} />
      <View style={styles.group}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="muted" isCentered>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.group}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.lg, padding: spacing.xl },
  group: { alignSelf: "stretch", gap: spacing.sm },
});

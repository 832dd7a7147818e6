import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Card from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import IconTile from "@/components/ui/IconTile";
import Text from "@/components/ui/Text";
import { spacing, type Tone } from "@/lib/theme";

interface StatusCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** A countdown and the buttons. */
  children?: ReactNode;
}

export default function StatusCard({
  icon,
  tone,
  title,
  message,
  children,
}: StatusCardProps): ReactElement {
  return (
    <Card isPadded>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={44} />
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, gap: 2 },
});

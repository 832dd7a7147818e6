import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Text from "@/components/ui/Text";
import { MAX_FIXED_TEXT_SCALE, spacing } from "@/lib/theme";

export default function StepHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="headline"
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      >
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingTop: spacing.xs },
});

import type { ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import IconButton from "./IconButton";
import Text from "./Text";

interface StepperProps {
  /** What is counted; read as "Add one <subject>". */
  subject: string;
  value: number;
  max: number;
  onChange(value: number): void;
}

export default function Stepper({
  subject,
  value,
  max,
  onChange,
}: StepperProps): ReactElement {
  function changeValue(nextValue: number): void {
    AccessibilityInfo.announceForAccessibility(String(nextValue));
    onChange(nextValue);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Remove one ${subject}`}
        isDisabled={value <= 0}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="subheading" isTabular isCentered style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={`Add one ${subject}`}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  value: { minWidth: 32 },
});

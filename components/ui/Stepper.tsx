import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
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
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Remove one ${subject}`}
        isDisabled={value <= 0}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="subheading"
        isTabular
        isCentered
        aria-live="polite"
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        icon="add"
        label={`Add one ${subject}`}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  value: { minWidth: 32 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Text from "@/components/ui/Text";
import { formatMoney, type Currency } from "@/lib/money";
import { spacing, type ColorName } from "@/lib/theme";

interface AmountRowProps {
  label: string;
  amountMinor: number;
  currency: Currency;
  variant?: "body" | "bodyStrong" | "heading";
  color?: ColorName;
}

export default function AmountRow({
  label,
  amountMinor,
  currency,
  variant,
  color,
}: AmountRowProps): ReactElement {
  const amount = formatMoney(amountMinor, currency);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${amount}`}
      style={styles.row}
    >
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} color={color} isTabular>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  label: { flex: 1 },
});

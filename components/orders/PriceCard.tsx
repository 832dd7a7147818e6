import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import CardList from "@/components/ui/CardList";
import Text from "@/components/ui/Text";
import type { Schemas } from "@/lib/api/types";
import { formatMoney } from "@/lib/money";
import { summariseLines } from "@/lib/orders/price-rows";
import { spacing } from "@/lib/theme";
import AmountRow from "./AmountRow";

interface PriceCardProps {
  price: Schemas["Quote"] | Schemas["Order"];
  /** The lines to add up above the total; all of them by default. */
  lines?: Schemas["OrderLine"][];
  /** Further amounts, shown under the total. */
  children?: ReactNode;
}

export default function PriceCard({
  price,
  lines = price.lines,
  children,
}: PriceCardProps): ReactElement {
  const { currency, totalMinor, taxMinor, taxLabel } = price;
  return (
    <CardList>
      {lines.length > 0 && (
        <View style={styles.group}>
          {summariseLines(lines).map(
            ({ label, amountMinor, isDiscount }, index) => (
              <AmountRow
                key={index}
                label={label}
                amountMinor={amountMinor}
                currency={currency}
                variant={isDiscount ? "bodyStrong" : "body"}
                color={isDiscount ? "success" : "text"}
              />
            ),
          )}
        </View>
      )}
      <View style={styles.group}>
        <AmountRow
          label={`Total (${currency})`}
          amountMinor={totalMinor}
          currency={currency}
          variant="heading"
        />
        {taxMinor > 0 && (
          <Text variant="caption" color="muted">
            Includes {formatMoney(taxMinor, currency)} {taxLabel}
          </Text>
        )}
        {children}
      </View>
    </CardList>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

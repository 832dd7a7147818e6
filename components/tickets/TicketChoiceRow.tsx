import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Badge from "@/components/ui/Badge";
import Stepper from "@/components/ui/Stepper";
import Text from "@/components/ui/Text";
import { formatPrice } from "@/lib/competitions/labels";
import type { Currency } from "@/lib/money";
import { spacing } from "@/lib/theme";
import type { TicketChoice } from "@/lib/tickets/selection";

const LOW_AVAILABILITY_COUNT = 10;

interface TicketChoiceRowProps {
  choice: TicketChoice;
  currency: Currency;
  isOrderFull: boolean;
  onChange(qty: number): void;
}

export default function TicketChoiceRow({
  choice,
  currency,
  isOrderFull,
  onChange,
}: TicketChoiceRowProps): ReactElement {
  const { ticketType, availableCount, qty } = choice;
  const isSoldOut = availableCount === 0;
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isSoldOut ? "muted" : "text"}>
          {ticketType.name}
        </Text>
        <Text color="muted" isTabular>
          {formatPrice(ticketType.priceMinor, currency)}
        </Text>
        {!isSoldOut && availableCount <= LOW_AVAILABILITY_COUNT && (
          <Text variant="label" color="warning">
            Only {availableCount} left
          </Text>
        )}
      </View>
      {isSoldOut ? (
        <Badge label="Sold out" tone="neutral" />
      ) : (
        <Stepper
          subject={ticketType.name}
          value={qty}
          max={isOrderFull ? qty : availableCount}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});

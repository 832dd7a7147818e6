import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Badge from "@/components/ui/Badge";
import IconTile from "@/components/ui/IconTile";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { formatMoney } from "@/lib/money";
import { formatOrderItems } from "@/lib/orders/labels";
import { getOrderBadge } from "@/lib/orders/order-state";
import type { OrderSummary } from "@/lib/orders/queries";
import { getHeadlineAmount, getOrderDate } from "@/lib/payments/payment-rows";
import { joinParts } from "@/lib/text";
import { spacing } from "@/lib/theme";
import { formatDate } from "@/lib/time";

const ICON_BY_KIND = {
  entries: "trophy",
  extras: "bag",
  tickets: "ticket",
} as const;

export default function PaymentRow({
  order,
}: {
  order: OrderSummary;
}): ReactElement {
  const { competition, currency, invoiceDueDate } = order;
  const badge = getOrderBadge(order);
  const amount = formatMoney(getHeadlineAmount(order), currency);
  const isVoid = order.state === "failed" && order.refundDueMinor === 0;
  const details = joinParts(
    formatOrderItems(order),
    order.state === "pending" && invoiceDueDate
      ? `due ${formatDate(invoiceDueDate, "d MMM")}`
      : formatDate(getOrderDate(order), "d MMM"),
  );
  return (
    <Touchable
      aria-label={`${competition.name}, ${details}, ${amount} ${currency}, ${badge.label}`}
      onPress={() => router.push(`/orders/${order.id}`)}
      style={styles.row}
    >
      <IconTile
        icon={ICON_BY_KIND[order.kind]}
        tone={isVoid ? "neutral" : "accent"}
      />
      <View style={styles.content}>
        <View>
          <Text variant="bodyStrong">{competition.name}</Text>
          <Text variant="caption" color="muted">
            {details}
          </Text>
        </View>
        <View style={styles.status}>
          <Text
            variant="subheading"
            color={isVoid ? "muted" : "text"}
            isTabular
          >
            {amount}{" "}
            <Text variant="label" color="muted">
              {currency}
            </Text>
          </Text>
          <Badge {...badge} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: spacing.xs },
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
});

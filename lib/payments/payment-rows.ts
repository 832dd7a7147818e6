import type { OrderSummary } from "@/lib/orders/queries";
import { formatDate, getDateInZone } from "@/lib/time";

export type PaymentListRow =
  | { kind: "heading"; key: string; title: string }
  | {
      kind: "order";
      key: string;
      order: OrderSummary;
      isFirst: boolean;
      isLast: boolean;
    };

const UNPAID_TITLE = "To pay";

/** In the venue's zone, as on the order's receipt. */
export function getOrderDate(order: OrderSummary): string {
  return getDateInZone(order.createdAt, order.competition.timeZone);
}

/** Unpaid orders come first, and the rest follow by month. `orders` is newest first. */
export function buildPaymentRows(orders: OrderSummary[]): PaymentListRow[] {
  const groups = new Map<string, OrderSummary[]>([[UNPAID_TITLE, []]]);
  for (const order of orders) {
    const title =
      order.state === "pending"
        ? UNPAID_TITLE
        : formatDate(getOrderDate(order), "MMMM yyyy");
    const group = groups.get(title) ?? [];
    group.push(order);
    groups.set(title, group);
  }
  return [...groups]
    .filter(([, group]) => group.length > 0)
    .flatMap(([title, group]): PaymentListRow[] => [
      { kind: "heading", key: title, title },
      ...group.map((order, index) => ({
        kind: "order" as const,
        key: order.id,
        order,
        isFirst: index === 0,
        isLast: index === group.length - 1,
      })),
    ]);
}

/** The amount that the order's badge refers to. */
export function getHeadlineAmount(order: OrderSummary): number {
  if (order.state === "pending") return order.outstandingMinor;
  if (order.refundDueMinor > 0) return order.refundDueMinor;
  return order.state === "refunded" ? order.refundedMinor : order.totalMinor;
}

import { formatMoney } from "@/lib/money";
import { joinParts } from "@/lib/text";
import { formatDate, formatDateTime } from "@/lib/time";
import { formatOrderItems, PAYMENT_METHOD_NAMES } from "./labels";
import { getOrderStage } from "./order-state";
import type { OrderSummary } from "./queries";

export function describeInvoiceTerms({
  invoiceDueDate,
  isOverdue,
}: OrderSummary): string {
  if (!invoiceDueDate) return "Pay by bank transfer, using the reference.";
  return isOverdue
    ? `It was due on ${formatDate(invoiceDueDate)}. Pay now, or the host may cancel it.`
    : `Pay by bank transfer by ${formatDate(invoiceDueDate)}, using the reference.`;
}

export function describeOrderStatus(order: OrderSummary): {
  title: string;
  message: string;
} {
  const { currency, method, paidAt, competition } = order;
  const outstanding = formatMoney(order.outstandingMinor, currency);
  switch (getOrderStage(order)) {
    case "held":
      return {
        title: `${outstanding} to pay`,
        message: `For ${formatOrderItems(order)}. Pay before the hold ends.`,
      };
    case "invoiced":
      return {
        title: `${outstanding} ${order.isOverdue ? "overdue" : "to pay"}`,
        message: `For ${formatOrderItems(order)}. ${describeInvoiceTerms(order)}`,
      };
    case "paid":
      return {
        title: order.totalMinor === 0 ? "Nothing to pay" : "Paid in full",
        message: joinParts(
          method && PAYMENT_METHOD_NAMES[method],
          formatDateTime(
            paidAt ?? order.createdAt,
            competition.timeZone,
            "d MMMM yyyy",
          ),
        ),
      };
    case "refunded":
      return {
        title: "Refunded",
        message: `The host refunded ${formatMoney(order.refundedMinor, currency)}.`,
      };
    case "expired":
      return {
        title: "The hold has ended",
        message: "This order wasn’t paid in time, so it was released.",
      };
    case "replaced":
      return {
        title: "Replaced",
        message: "This order was changed, and a newer one took its place.",
      };
    case "cancelled":
      return {
        title:
          order.failureReason === "host_cancelled"
            ? "Cancelled by the host"
            : "Cancelled",
        message: "There’s nothing left to pay.",
      };
  }
}

/** `isPayingInvoice` is true when the order was already invoiced before the user chose to pay. */
export function isAwaitingPayment(
  order: OrderSummary,
  isPayingInvoice = false,
): boolean {
  const stage = getOrderStage(order);
  return stage === "held" || (stage === "invoiced" && isPayingInvoice);
}

export function getPaymentTitle(
  order: OrderSummary | undefined,
  isPayingInvoice?: boolean,
): string {
  if (!order || isAwaitingPayment(order, isPayingInvoice))
    return "Choose how to pay";
  if (order.state === "pending") return "Invoice issued";
  if (order.state !== "paid") return "Payment";
  return order.kind === "entries" ? "You’re entered" : "All done";
}

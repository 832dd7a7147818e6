import { getInstant } from "../../clock.ts";
import type { Context } from "../../context.ts";
import { formatMoney } from "../../http/format.ts";
import { assignReceipt } from "../documents/numbering.ts";
import { mailConfirmation, notifyOrderChange } from "../messages.ts";
import type { OrderRecord } from "../repository.ts";
import { getOrderRecord, getOutstandingMinor } from "../service.ts";
import {
  confirmOrder,
  HOLD_MINUTES,
  runOrderTransaction,
  saveOrder,
  setHold,
} from "../transitions.ts";
import { restoreExpiredOrder } from "./late-payment.ts";
import { upsertPayment, type PaymentRecord } from "./repository.ts";

function describeArrival(order: OrderRecord, payment: PaymentRecord): string {
  return `Your payment of ${formatMoney(payment.amountMinor, order.currency)} arrived`;
}

function applyToPendingOrder(
  context: Context,
  order: OrderRecord,
  payment: PaymentRecord,
): void {
  const arrival = describeArrival(order, payment);
  const outstandingMinor = getOutstandingMinor(order);
  if (outstandingMinor > 0) {
    saveOrder(context, order);
    notifyOrderChange(context, order, "Part payment received", [
      `${arrival}.`,
      `${formatMoney(outstandingMinor, order.currency)} is still to pay, with the reference ${order.bankReference}.`,
    ]);
    return;
  }
  const paidOrder = confirmOrder(context, { ...order, method: payment.method });
  if (payment.method !== "invoice" && paidOrder.refundDueMinor === 0) {
    mailConfirmation(context, paidOrder);
    return;
  }
  notifyOrderChange(context, paidOrder, "Payment received", [
    `${arrival}, and your order is paid in full.`,
  ]);
}

/** Returns false when nothing of the order could be confirmed. */
function applyToExpiredOrder(
  context: Context,
  order: OrderRecord,
  payment: PaymentRecord,
): boolean {
  const paidOrder = restoreExpiredOrder(context, {
    ...order,
    method: payment.method,
  });
  if (!paidOrder) return false;
  const confirmedLines = new Set(paidOrder.lines);
  const lostItems = order.lines
    .filter((line) => line.kind === "entry" || line.kind === "ticket")
    .filter((line) => !confirmedLines.has(line))
    .map(({ description, detail }) =>
      detail ? `${description} (${detail})` : description,
    );
  notifyOrderChange(context, paidOrder, "Your payment arrived late", [
    `${describeArrival(order, payment)} after the hold had ended.`,
    lostItems.length === 0
      ? "There was still room, so your order is confirmed."
      : `No longer available: ${lostItems.join("; ")}. The rest of your order is confirmed.`,
  ]);
  return true;
}

/** Records money that has arrived, whatever state its order is in. Call inside a transaction. */
export function applyPayment(context: Context, payment: PaymentRecord): void {
  upsertPayment(context.database, { ...payment, state: "succeeded" });
  const stored = getOrderRecord(context, payment.orderId);
  const order = assignReceipt(context, {
    ...stored,
    paidMinor: stored.paidMinor + payment.amountMinor,
  });
  if (order.state === "pending") {
    applyToPendingOrder(context, order, payment);
    return;
  }
  const isFirstLatePayment =
    order.failureReason === "hold_expired" && stored.paidMinor === 0;
  if (isFirstLatePayment && applyToExpiredOrder(context, order, payment))
    return;

  const overpaidOrder = saveOrder(context, {
    ...order,
    method: order.method ?? payment.method,
    refundDueMinor: order.refundDueMinor + payment.amountMinor,
  });
  notifyOrderChange(context, overpaidOrder, "A refund is due to you", [
    order.state === "paid"
      ? `${describeArrival(order, payment)} for an order that was already paid.`
      : `${describeArrival(order, payment)} after its order had ended, and the order could not be confirmed.`,
  ]);
}

/** Records the gateway's final answer. The first decline restarts a hold that is still running. */
export function settlePayment(
  context: Context,
  payment: PaymentRecord,
  state: "succeeded" | "declined" | "cancelled",
): void {
  runOrderTransaction(context, () => {
    if (state === "succeeded") return applyPayment(context, payment);
    upsertPayment(context.database, { ...payment, state });
    const order = getOrderRecord(context, payment.orderId);
    context.realtime.invalidateUser(order.userId, ["orders"]);
    if (state !== "declined" || !order.holdExpiresAt) return;
    if (order.hasHoldRestarted) return;
    setHold(
      context,
      { ...order, hasHoldRestarted: true },
      getInstant(context.clock, HOLD_MINUTES),
    );
  });
}

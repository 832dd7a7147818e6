import { getInstant } from "../../clock.ts";
import type { Context } from "../../context.ts";
import { getOrderRecord, getUserOrderRecord } from "../service.ts";
import { expireHoldsAndInvites } from "../transitions.ts";
import { callGateway, runWithOrderLock } from "./gateway-calls.ts";
import {
  listOrderIdsWithPendingPayments,
  listPendingPayments,
  type PaymentRecord,
} from "./repository.ts";
import { settlePayment } from "./settlement.ts";

const MAX_PENDING_MINUTES = 24 * 60;
const CONCURRENT_CALL_COUNT = 10;

/** Returns false when the gateway could not stop the payment, which then stays pending. */
export async function cancelPayment(
  context: Context,
  payment: PaymentRecord,
): Promise<boolean> {
  const status = await callGateway(context, payment.orderId, (gateway) =>
    gateway.cancelPayment(payment.id),
  );
  if (status === "pending") return false;
  settlePayment(
    context,
    payment,
    status === "paid" ? "succeeded" : "cancelled",
  );
  return true;
}

/** An expired hold does not end the wait, because the user may still be on the provider's page. */
function isAwaitingUser(context: Context, payment: PaymentRecord): boolean {
  const order = getOrderRecord(context, payment.orderId);
  return (
    payment.redirectUrl !== null &&
    !payment.isSuperseded &&
    payment.createdAt > getInstant(context.clock, -MAX_PENDING_MINUTES) &&
    (order.state === "pending" || order.failureReason === "hold_expired")
  );
}

/** Asks the gateway about the order's pending payments. The caller holds the order's lock. */
export async function reconcilePayments(
  context: Context,
  orderId: string,
): Promise<void> {
  for (const payment of listPendingPayments(context.database, orderId)) {
    if (!isAwaitingUser(context, payment)) {
      await cancelPayment(context, payment);
      continue;
    }
    const status = await callGateway(context, orderId, (gateway) =>
      gateway.getPaymentStatus(payment.id),
    );
    if (status === "pending") continue;
    settlePayment(
      context,
      payment,
      status === "paid" ? "succeeded" : "declined",
    );
  }
}

/** A failure is logged and not thrown: the stored order is still correct, and the job retries. */
async function attemptReconciliation(
  context: Context,
  orderId: string,
): Promise<void> {
  try {
    await runWithOrderLock(orderId, () => reconcilePayments(context, orderId));
  } catch (error) {
    context.logger.warn({ err: error, orderId }, "reconciliation failed");
  }
}

/** Brings one of the account's orders up to date with the gateway and the clock. */
export async function refreshOrder(
  context: Context,
  userId: string,
  orderId: string,
): Promise<void> {
  getUserOrderRecord(context, userId, orderId);
  await attemptReconciliation(context, orderId);
  expireHoldsAndInvites(context);
}

export async function reconcileAllPayments(context: Context): Promise<void> {
  const orderIds = listOrderIdsWithPendingPayments(context.database);
  while (orderIds.length > 0 && !context.jobRunner.isStopped()) {
    await Promise.all(
      orderIds
        .splice(0, CONCURRENT_CALL_COUNT)
        .map((orderId) => attemptReconciliation(context, orderId)),
    );
  }
}

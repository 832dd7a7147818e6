import { getInstant } from "../clock.ts";
import type { Context } from "../context.ts";
import {
  listOrderEntryRecords,
  updateUnpaidEntries,
} from "../entries/repository.ts";
import type { WithdrawalReason } from "../entries/schemas.ts";
import { expireDueInvites, releaseEntries } from "../entries/waitlist.ts";
import {
  issueTickets,
  reserveTickets,
  voidTickets,
} from "../tickets/service.ts";
import { deleteCodeUse, insertCodeUse } from "./codes/repository.ts";
import { assignReceipt } from "./documents/numbering.ts";
import {
  deleteExtraPurchase,
  insertExtraPurchase,
  listDueHolds,
  updateOrder,
  type OrderRecord,
} from "./repository.ts";

export const HOLD_MINUTES = 30;

type FailureReason = NonNullable<OrderRecord["failureReason"]>;

const WITHDRAWAL_REASONS: Record<FailureReason, WithdrawalReason> = {
  hold_expired: "hold_expired",
  replaced: "order_replaced",
  withdrawn: "user_request",
  host_cancelled: "host_cancelled",
};

export function saveOrder(context: Context, order: OrderRecord): OrderRecord {
  updateOrder(context.database, order);
  context.realtime.invalidateUser(order.userId, ["orders", "entries"]);
  return order;
}

/** Takes what the order holds besides its entries: code uses, extras and tickets. */
export function reserveOrderItems(context: Context, order: OrderRecord): void {
  for (const code of order.codes) {
    insertCodeUse(context.database, code.id, order.id);
  }
  for (const line of order.lines) {
    if (line.kind === "extra") {
      insertExtraPurchase(context.database, order.id, line);
    }
    if (line.ticketTypeId) {
      reserveTickets(context, order, line.ticketTypeId, line.qty);
    }
  }
}

function releaseOrderItems(context: Context, order: OrderRecord): void {
  for (const code of order.codes) {
    deleteCodeUse(context.database, code.id, order.id);
  }
  for (const line of order.lines.filter(({ kind }) => kind === "extra")) {
    deleteExtraPurchase(context.database, order.id, line);
  }
  if (order.kind === "tickets") voidTickets(context, order);
}

/** Null ends the hold, which leaves the order and its entries unpaid without a deadline. */
export function setHold(
  context: Context,
  order: OrderRecord,
  holdExpiresAt: string | null,
): OrderRecord {
  updateUnpaidEntries(context.database, {
    orderId: order.id,
    status: "unpaid",
    holdExpiresAt,
  });
  return saveOrder(context, { ...order, holdExpiresAt });
}

/** The order's payments cover its total. Any excess becomes a refund due. */
export function confirmOrder(
  context: Context,
  order: OrderRecord,
): OrderRecord {
  updateUnpaidEntries(context.database, {
    orderId: order.id,
    status: "paid",
    holdExpiresAt: null,
  });
  if (order.kind === "tickets") issueTickets(context, order);
  return saveOrder(context, {
    ...assignReceipt(context, order),
    state: "paid",
    failureReason: null,
    holdExpiresAt: null,
    paidAt: getInstant(context.clock),
    refundDueMinor: order.paidMinor - order.totalMinor,
  });
}

/** Releases everything that the order holds. Any money on it becomes a refund due. */
export function failOrder(
  context: Context,
  order: OrderRecord,
  failureReason: FailureReason,
): OrderRecord {
  releaseOrderItems(context, order);
  releaseEntries(
    context,
    listOrderEntryRecords(context.database, order.id).filter(
      ({ status }) => status !== "withdrawn",
    ),
    WITHDRAWAL_REASONS[failureReason],
  );
  return saveOrder(context, {
    ...order,
    state: order.state === "refunded" ? "refunded" : "failed",
    failureReason,
    holdExpiresAt: null,
    refundDueMinor: order.paidMinor - order.refundedMinor,
  });
}

/** Writes nothing when nothing is due, so that it is cheap to call before every request. */
export function expireHoldsAndInvites(context: Context): void {
  const orders = listDueHolds(context.database, getInstant(context.clock));
  if (orders.length > 0) {
    context.database.transaction(() => {
      for (const order of orders) failOrder(context, order, "hold_expired");
    });
  }
  expireDueInvites(context);
}

/** Expiry commits first and separately, so that a refusal in `work` does not undo it. */
export function runOrderTransaction<Result>(
  context: Context,
  work: () => Result,
): Result {
  expireHoldsAndInvites(context);
  return context.database.transaction(work);
}

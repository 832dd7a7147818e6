import { getInstant } from "../../clock.ts";
import type { Competition } from "../../competitions/schemas.ts";
import type { Context } from "../../context.ts";
import { runWithGroupCommit } from "../../database/group-commit.ts";
import { createId } from "../../database/id.ts";
import { upsertEntry, type EntryRecord } from "../../entries/repository.ts";
import { getHost } from "../../hosts/service.ts";
import { ApiError, requireFound } from "../../http/errors.ts";
import type { AppliedCode } from "../codes/schemas.ts";
import {
  findEarlierResultId,
  saveResultId,
  type IdempotentRequest,
} from "../idempotency.ts";
import { mailConfirmation } from "../messages.ts";
import { listPendingPayments } from "../payment/repository.ts";
import { getHostTax, priceLines } from "../pricing.ts";
import { insertOrder, type OrderRecord } from "../repository.ts";
import type { Order, OrderLine } from "../schemas.ts";
import { getOrderRecord, getUserOrderRecord, toOrder } from "../service.ts";
import {
  confirmOrder,
  failOrder,
  HOLD_MINUTES,
  reserveOrderItems,
  runOrderTransaction,
  expireHoldsAndInvites,
} from "../transitions.ts";

/** An order that has passed every check and is not yet stored. */
export interface OrderPlan {
  userId: string;
  competition: Competition;
  kind: OrderRecord["kind"];
  chargeLines: OrderLine[];
  codes?: AppliedCode[];
  entries?: EntryRecord[];
  replacedOrders?: OrderRecord[];
  /** By default a replacement keeps the earliest deadline of the orders that it replaces. */
  startsNewHold?: boolean;
}

const UNSETTLED_ORDER = {
  state: "pending",
  failureReason: null,
  method: null,
  paidMinor: 0,
  creditedMinor: 0,
  withdrawnMinor: 0,
  refundDueMinor: 0,
  refundedMinor: 0,
  billingAddress: null,
  parties: null,
  invoiceNumber: null,
  invoiceDate: null,
  invoiceDueDate: null,
  bankReference: null,
  bankDetails: null,
  isInvoiceMailPending: false,
  receiptNumber: null,
  paidAt: null,
} as const;

export function buildOrder(context: Context, plan: OrderPlan): OrderRecord {
  const { userId, competition, kind, codes = [] } = plan;
  const continuedOrders = plan.startsNewHold ? [] : (plan.replacedOrders ?? []);
  const [earliestDeadline] = continuedOrders
    .map((order) => order.holdExpiresAt)
    .sort();
  return {
    ...UNSETTLED_ORDER,
    ...priceLines(plan.chargeLines, codes),
    ...getHostTax(getHost(context, competition.hostId)),
    id: createId(),
    userId,
    competitionId: competition.id,
    kind,
    currency: competition.currency,
    codes,
    holdExpiresAt: earliestDeadline ?? getInstant(context.clock, HOLD_MINUTES),
    hasHoldRestarted: continuedOrders.some((order) => order.hasHoldRestarted),
    createdAt: getInstant(context.clock),
  };
}

/** Returns the held order that `orderId` names, or nothing once that order has failed. */
export function findReplaceableOrder(
  context: Context,
  owner: Pick<OrderRecord, "userId" | "competitionId" | "kind">,
  orderId: string | null,
): OrderRecord | undefined {
  if (orderId === null) return undefined;
  const stored = getUserOrderRecord(context, owner.userId, orderId);
  const isComparable =
    stored.competitionId === owner.competitionId && stored.kind === owner.kind;
  const order = requireFound(
    isComparable ? stored : undefined,
    "Order",
    orderId,
  );
  if (order.failureReason !== null) return undefined;
  if (order.holdExpiresAt !== null) return order;
  throw new ApiError(
    "invalid_state",
    `replacesOrderId must name a held order, but order ${orderId} is already paid or invoiced`,
    { orderId, state: order.state },
  );
}

/** A charge whose outcome is unknown must be resolved before its order can change. */
export function assertNoUnansweredPayment(
  context: Context,
  orderId: string,
): void {
  const payments = listPendingPayments(context.database, orderId);
  if (payments.every((payment) => payment.redirectUrl !== null)) return;
  throw new ApiError(
    "payment_in_progress",
    `Order ${orderId} has a payment whose outcome is not yet known`,
    { orderId },
  );
}

export function storeOrder(context: Context, plan: OrderPlan): OrderRecord {
  const order = buildOrder(context, plan);
  insertOrder(context.database, order);
  for (const entry of plan.entries ?? []) {
    upsertEntry(context.database, {
      ...entry,
      orderId: order.id,
      status: "unpaid",
      holdExpiresAt: order.holdExpiresAt,
    });
  }
  // Kept entries have moved to the new order, so only the dropped ones go to the waitlist.
  for (const replacedOrder of plan.replacedOrders ?? []) {
    assertNoUnansweredPayment(context, replacedOrder.id);
    failOrder(context, replacedOrder, "replaced");
  }
  reserveOrderItems(context, order);
  context.realtime.invalidateUser(order.userId, ["orders", "entries"]);
  if (order.totalMinor > 0) return order;
  const paidOrder = confirmOrder(context, order);
  mailConfirmation(context, paidOrder);
  return paidOrder;
}

/** Checks and stores an order atomically. A repeated request returns its first order. */
export function placeOrder(
  context: Context,
  request: IdempotentRequest,
  createPlan: () => OrderPlan,
): OrderRecord {
  return runOrderTransaction(context, () => {
    const earlierOrderId = findEarlierResultId(context, request);
    if (earlierOrderId) return getOrderRecord(context, earlierOrderId);
    const order = storeOrder(context, createPlan());
    saveResultId(context, request, order.id);
    return order;
  });
}

/** Entries open at a fixed minute, so orders arrive in bursts, and each burst shares a commit. */
export function placeOrderWithGroupCommit(
  context: Context,
  request: IdempotentRequest,
  createPlan: () => OrderPlan,
): Promise<Order> {
  // Inside the group, a refused order would roll this expiry back.
  expireHoldsAndInvites(context);
  return runWithGroupCommit(context.database, () =>
    toOrder(context, placeOrder(context, request, createPlan)),
  );
}

import { getInstant } from "../clock.ts";
import { joinNames } from "../common/text.ts";
import {
  getHostCompetition,
  getPublishedCompetition,
} from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { createId } from "../database/id.ts";
import { listOrderEntryRecords } from "../entries/repository.ts";
import type { CompetitionReference, Entry } from "../entries/schemas.ts";
import { getHostEntry } from "../entries/service.ts";
import { ApiError, requireFound } from "../http/errors.ts";
import { formatMoney } from "../http/format.ts";
import { createPage, type Page } from "../http/pagination.ts";
import { notifyUser } from "../notifications/service.ts";
import { voidTickets } from "../tickets/service.ts";
import type { HostOrder, RefundInput, TransferInput } from "./host-schemas.ts";
import {
  findEarlierResultId,
  saveResultId,
  type IdempotentRequest,
} from "./idempotency.ts";
import { notifyOrderChange } from "./messages.ts";
import {
  insertRefund,
  listPayments,
  listRefunds,
} from "./payment/repository.ts";
import { applyPayment } from "./payment/settlement.ts";
import {
  findBuyer,
  listHostOrders,
  type HostOrderFilter,
  type OrderRecord,
} from "./repository.ts";
import {
  getOrderRecord,
  getOutstandingMinor,
  toOrderSummary,
} from "./service.ts";
import { failOrder, runOrderTransaction, saveOrder } from "./transitions.ts";
import { repricePendingOrders, withdrawEntries } from "./withdrawals.ts";

function toHostOrder(
  context: Context,
  order: OrderRecord,
  competition: CompetitionReference,
): HostOrder {
  const { database } = context;
  const buyer = order.parties?.buyer ?? findBuyer(database, order.userId);
  return {
    ...toOrderSummary(context, order, competition),
    contactName: buyer.name,
    contactEmail: buyer.email,
    withdrawnEntryIds: listOrderEntryRecords(database, order.id)
      .filter(({ status }) => status === "withdrawn")
      .map(({ id }) => id),
    payments: listPayments(database, order.id),
    refunds: listRefunds(database, order.id),
  };
}

function getHostOrderRecord(
  context: Context,
  hostId: string,
  orderId: string,
): OrderRecord {
  const order = getOrderRecord(context, orderId);
  const competition = getPublishedCompetition(context, order.competitionId);
  return requireFound(
    competition.hostId === hostId ? order : undefined,
    "Order",
    orderId,
  );
}

export function getHostOrder(
  context: Context,
  hostId: string,
  orderId: string,
): HostOrder {
  const order = getHostOrderRecord(context, hostId, orderId);
  const competition = getPublishedCompetition(context, order.competitionId);
  return toHostOrder(context, order, competition);
}

export function getHostOrders(
  context: Context,
  hostId: string,
  filter: HostOrderFilter,
): Page<HostOrder> {
  const competition = getHostCompetition(context, hostId, filter.competitionId);
  const orders = listHostOrders(context.database, filter).map((order) =>
    toHostOrder(context, order, competition),
  );
  return createPage(orders, filter.limit, (order) => order.id);
}

/** Applies `change` once per idempotency key, and returns the order as it is afterwards. */
export function changeHostOrder(
  context: Context,
  target: { hostId: string; orderId: string; request: IdempotentRequest },
  change: (order: OrderRecord) => void,
): HostOrder {
  const { hostId, orderId, request } = target;
  return runOrderTransaction(context, () => {
    const order = getHostOrderRecord(context, hostId, orderId);
    if (!findEarlierResultId(context, request)) {
      change(order);
      saveResultId(context, request, orderId);
    }
    return getHostOrder(context, hostId, orderId);
  });
}

/** A transfer beyond what is outstanding is recorded too, as a refund due. */
export function recordTransfer(
  context: Context,
  order: OrderRecord,
  input: TransferInput,
): void {
  if (!order.invoiceNumber) {
    throw new ApiError("invalid_state", `Order ${order.id} has no invoice`);
  }
  const amountMinor = input.amountMinor ?? getOutstandingMinor(order);
  if (amountMinor === 0) {
    throw new ApiError(
      "invalid_state",
      `amountMinor is required, because order ${order.id} has nothing outstanding`,
    );
  }
  applyPayment(context, {
    id: createId(),
    orderId: order.id,
    method: "invoice",
    state: "succeeded",
    amountMinor,
    redirectUrl: null,
    isSuperseded: false,
    note: input.note,
    createdAt: getInstant(context.clock),
  });
}

/** Records money that the host has returned. It moves no money and withdraws no entry. */
export function recordRefund(
  context: Context,
  order: OrderRecord,
  input: RefundInput,
): void {
  if (order.state === "pending") {
    throw new ApiError(
      "invalid_state",
      `Order ${order.id} is pending; cancel it before recording a refund`,
    );
  }
  const refundableMinor = order.paidMinor - order.refundedMinor;
  if (input.amountMinor > refundableMinor) {
    throw new ApiError(
      "validation_failed",
      `amountMinor must be at most ${refundableMinor}, received ${input.amountMinor}`,
      { refundableMinor },
    );
  }
  insertRefund(context.database, {
    ...input,
    id: createId(),
    orderId: order.id,
    createdAt: getInstant(context.clock),
  });
  const isFullyRefunded = input.amountMinor === refundableMinor;
  if (isFullyRefunded && order.kind === "tickets") voidTickets(context, order);
  const refundedOrder = saveOrder(context, {
    ...order,
    state: isFullyRefunded ? "refunded" : order.state,
    refundedMinor: order.refundedMinor + input.amountMinor,
    refundDueMinor: Math.max(0, order.refundDueMinor - input.amountMinor),
  });
  notifyOrderChange(context, refundedOrder, "Refund on its way", [
    `The host has refunded ${formatMoney(input.amountMinor, order.currency)}.`,
  ]);
}

export function cancelOrder(context: Context, order: OrderRecord): void {
  if (order.failureReason !== null) return;
  const cancelledOrder = failOrder(context, order, "host_cancelled");
  repricePendingOrders(context, order);
  notifyOrderChange(context, cancelledOrder, "The host cancelled your order", [
    `Your ${order.kind} are no longer booked, and there is nothing more to pay.`,
  ]);
}

/** Unlike a user, a host can withdraw an entry after the competition has started. */
export function cancelEntry(
  context: Context,
  hostId: string,
  entryId: string,
): Entry {
  return runOrderTransaction(context, () => {
    const entry = getHostEntry(context, hostId, entryId);
    if (entry.status === "withdrawn") return entry;
    withdrawEntries(context, entry, [entry], "host_cancelled");
    notifyUser(context, {
      userId: entry.userId,
      type: "payment",
      competitionId: entry.competitionId,
      title: "The host cancelled an entry",
      body: `The entry for ${joinNames(entry.profiles)} in ${entry.section.name} is withdrawn. Contact the host if you did not expect this.`,
      target: { kind: "entry", id: entryId },
      deduplicationKey: `entry_cancelled:${entryId}`,
    });
    return getHostEntry(context, hostId, entryId);
  });
}

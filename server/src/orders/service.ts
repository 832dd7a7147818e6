import { getInstant } from "../clock.ts";
import type { Competition } from "../competitions/schemas.ts";
import {
  getOfferedPaymentMethods,
  getPublishedCompetition,
} from "../competitions/service.ts";
import type { Context } from "../context.ts";
import type { CompetitionReference, Entry } from "../entries/schemas.ts";
import {
  createCompetitionLoader,
  getOrderEntries,
  toCompetitionReference,
} from "../entries/service.ts";
import { requireFound } from "../http/errors.ts";
import type { PaymentMethod } from "../http/fields.ts";
import { getVenueDate } from "../http/format.ts";
import { listPayments } from "./payment/repository.ts";
import { getPriceBreakdown, isBillingAddressRequired } from "./pricing.ts";
import {
  anonymiseOrderLines,
  findOrder,
  listUserOrders,
  type OrderRecord,
} from "./repository.ts";
import type { Order, OrderSummary } from "./schemas.ts";

const ITEM_LINE_KINDS = {
  entries: "entry",
  extras: "extra",
  tickets: "ticket",
};

/** Does not check ownership. */
export function getOrderRecord(context: Context, orderId: string): OrderRecord {
  return requireFound(findOrder(context.database, orderId), "Order", orderId);
}

export function getUserOrderRecord(
  context: Context,
  userId: string,
  orderId: string,
): OrderRecord {
  const order = getOrderRecord(context, orderId);
  return requireFound(
    order.userId === userId ? order : undefined,
    "Order",
    orderId,
  );
}

export function getOutstandingMinor(order: OrderRecord): number {
  return order.state === "pending" ? order.totalMinor - order.paidMinor : 0;
}

export function getOrderMethods(
  context: Context,
  order: OrderRecord,
  competition: Competition,
): PaymentMethod[] {
  if (order.state !== "pending") return [];
  return getOfferedPaymentMethods(context, competition).filter(
    (method) => method !== "invoice" || order.invoiceNumber === null,
  );
}

export function toOrderSummary(
  context: Context,
  order: OrderRecord,
  competition: CompetitionReference,
): OrderRecord & OrderSummary {
  return {
    ...order,
    competition,
    itemCount: order.lines
      .filter((line) => line.kind === ITEM_LINE_KINDS[order.kind])
      .reduce((count, line) => count + line.qty, 0),
    outstandingMinor: getOutstandingMinor(order),
    isOverdue:
      order.state === "pending" &&
      order.invoiceDueDate !== null &&
      order.invoiceDueDate <
        getVenueDate(getInstant(context.clock), competition.timeZone),
  };
}

export function toOrder(context: Context, order: OrderRecord): Order {
  const competition = getPublishedCompetition(context, order.competitionId);
  const reference = toCompetitionReference(context, competition);
  const entries = getOrderEntries(context, order.id, reference);
  const lastPayment = listPayments(context.database, order.id).at(-1);
  const isAwaitingProvider =
    order.state === "pending" &&
    lastPayment?.state === "pending" &&
    !lastPayment.isSuperseded;
  return {
    ...toOrderSummary(context, order, reference),
    ...getPriceBreakdown(order),
    offeredMethods: getOrderMethods(context, order, competition),
    requiresBillingAddress:
      isBillingAddressRequired(order) && order.billingAddress === null,
    entries,
    draftEntries: getDraftEntries(order, entries),
    redirectUrl: isAwaitingProvider ? lastPayment.redirectUrl : null,
    lastPaymentState: lastPayment?.state ?? null,
  };
}

function getDraftEntries(
  order: OrderRecord,
  entries: Entry[],
): Order["draftEntries"] {
  const isHeld = order.holdExpiresAt !== null;
  if (!isHeld && order.failureReason !== "hold_expired") return [];
  const draftsByEntryId = new Map<
    string | null,
    Order["draftEntries"][number]
  >();
  const entriesById = new Map<string | null, Entry>(
    entries.map((entry) => [entry.id, entry]),
  );
  // An entry's line comes before the lines of its extras.
  for (const { kind, entryId, extraId, qty } of order.lines) {
    const entry = entriesById.get(entryId);
    if (!entry) continue;
    if (kind === "entry") {
      const { sectionId, profileIds, title, answers } = entry;
      draftsByEntryId.set(entryId, {
        sectionId,
        profileIds,
        title,
        answers,
        extras: [],
      });
    }
    if (extraId) draftsByEntryId.get(entryId)?.extras.push({ extraId, qty });
  }
  return [...draftsByEntryId.values()];
}

export function getOrder(
  context: Context,
  userId: string,
  orderId: string,
): Order {
  return toOrder(context, getUserOrderRecord(context, userId, orderId));
}

export function getOrders(context: Context, userId: string): OrderSummary[] {
  const loadCompetition = createCompetitionLoader(context);
  return listUserOrders(context.database, userId).map((order) =>
    toOrderSummary(context, order, loadCompetition(order.competitionId)),
  );
}

/** Payment records stay, without the performers' names and titles. */
export function deleteOrderData(context: Context, userId: string): void {
  anonymiseOrderLines(context.database, userId);
}

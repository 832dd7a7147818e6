import {
  getEntryWindowState,
  getOfferedPaymentMethods,
  getPublishedCompetition,
} from "../../competitions/service.ts";
import type { Context } from "../../context.ts";
import type { EntryRecord } from "../../entries/repository.ts";
import { MAX_ENTRIES_PER_ORDER } from "../../entries/schemas.ts";
import { assertWithinLimit } from "../../http/errors.ts";
import type { AppliedCode } from "../codes/schemas.ts";
import {
  addCombinableCodes,
  assertCodesCombine,
  isAccessCode,
  resolveCodes,
} from "../codes/service.ts";
import { getPriceBreakdown, isBillingAddressRequired } from "../pricing.ts";
import type { OrderRecord } from "../repository.ts";
import type {
  CodeCheckInput,
  OrderInput,
  OrderLine,
  Quote,
  QuoteInput,
} from "../schemas.ts";
import { expireHoldsAndInvites } from "../transitions.ts";
import { loadCheckout, type Checkout } from "./checkout.ts";
import {
  assertEntryWindowOpen,
  assertSectionsHaveCapacity,
} from "./entry-checks.ts";
import {
  createCompulsoryFeeLines,
  hasCompulsoryFee,
  omitChargedFees,
} from "./entry-lines.ts";
import { assertRostersValid, resolveEntries } from "./entry-validation.ts";
import {
  buildOrder,
  findReplaceableOrder,
  type OrderPlan,
} from "./placement.ts";

/** Further entries join these orders, so that a compulsory fee cannot lapse with its hold. */
export function getHeldOrdersWithFees(checkout: Checkout): OrderRecord[] {
  return checkout.activeOrders.filter(
    (order) => order.holdExpiresAt !== null && hasCompulsoryFee(order),
  );
}

export function getEntriesOfOrders(
  checkout: Checkout,
  orders: OrderRecord[],
): EntryRecord[] {
  return checkout.activeEntries.filter((entry) =>
    orders.some((order) => order.id === entry.orderId),
  );
}

/** Adds the entries that are carried over from replaced orders, and the compulsory fees. */
export function completeEntryPlan(
  checkout: Checkout,
  draft: {
    entries: EntryRecord[];
    lines: OrderLine[];
    codes: AppliedCode[];
    carriedEntries: EntryRecord[];
    replacedOrders: OrderRecord[];
  },
): OrderPlan {
  const { userId, competition, extras, profilesById } = checkout;
  const { carriedEntries, replacedOrders, codes } = draft;
  const entries = [...draft.entries, ...carriedEntries];
  assertWithinLimit("entriesPerOrder", entries.length, MAX_ENTRIES_PER_ORDER);
  const replacedIds = new Set<string | null>(
    replacedOrders.map(({ id }) => id),
  );
  const otherUnpaidEntries = checkout.activeEntries.filter(
    ({ status, orderId }) => status === "unpaid" && !replacedIds.has(orderId),
  );
  assertWithinLimit(
    "unpaidEntries",
    otherUnpaidEntries.length + entries.length,
    competition.maxUnpaidEntries,
  );

  const carriedIds = new Set<string | null>(carriedEntries.map(({ id }) => id));
  const carriedLines = replacedOrders
    .flatMap((order) => order.lines)
    .filter((line) => carriedIds.has(line.entryId))
    .map((line) => ({ ...line, entryIndex: null }));
  const performerIds = new Set(entries.flatMap((entry) => entry.performerIds));
  const feeLines = omitChargedFees(
    createCompulsoryFeeLines(
      extras,
      [...performerIds].flatMap((id) => profilesById.get(id) ?? []),
    ),
    checkout.activeOrders.filter(({ id }) => !replacedIds.has(id)),
  );
  return {
    userId,
    competition,
    kind: "entries",
    chargeLines: [...draft.lines, ...carriedLines, ...feeLines],
    codes,
    entries,
    replacedOrders,
  };
}

function resolveOrderCodes(
  context: Context,
  { competition }: Checkout,
  texts: string[],
  {
    editedOrders,
    mergedOrders,
  }: Record<"editedOrders" | "mergedOrders", OrderRecord[]>,
): AppliedCode[] {
  const mergedCodes = mergedOrders.flatMap((order) => order.codes);
  const reservedCodes = [
    ...editedOrders.flatMap((order) => order.codes),
    ...mergedCodes,
  ];
  const codes = resolveCodes(context, competition.id, texts, reservedCodes);
  // Dropping the code that admitted the held entries would free its use and keep the entries.
  const admittingCode = reservedCodes.find(isAccessCode);
  const isOpen =
    getEntryWindowState(competition, context.clock.now()) === "open";
  if (admittingCode && !isOpen && !codes.some(isAccessCode)) {
    codes.push(admittingCode);
    assertCodesCombine(codes);
  }
  return addCombinableCodes(codes, mergedCodes);
}

export function planEntryOrder(
  context: Context,
  userId: string,
  input: OrderInput & Partial<QuoteInput>,
): OrderPlan {
  const { competitionId } = input;
  const checkout = loadCheckout(context, userId, competitionId);
  const editedOrder = findReplaceableOrder(
    context,
    { userId, competitionId, kind: "entries" },
    input.replacesOrderId,
  );
  const editedOrders = editedOrder ? [editedOrder] : [];
  const mergedOrders = getHeldOrdersWithFees(checkout).filter(
    ({ id }) => id !== editedOrder?.id,
  );
  const replacedOrders = [...editedOrders, ...mergedOrders];
  const heldEntries = getEntriesOfOrders(checkout, replacedOrders);

  const codes = resolveOrderCodes(context, checkout, input.codes, {
    editedOrders,
    mergedOrders,
  });
  const entries = resolveEntries(context, checkout, input.entries, heldEntries);
  if (!input.ignoreEntryWindow && entries.some(({ isNew }) => isNew)) {
    assertEntryWindowOpen(context, checkout.competition, codes);
  }

  const requestedIds = new Set(entries.map(({ record }) => record.id));
  const releasedEntries = new Set(
    heldEntries.filter(
      ({ id, orderId }) => orderId === editedOrder?.id || requestedIds.has(id),
    ),
  );
  assertRostersValid(
    checkout,
    entries,
    checkout.activeEntries.filter((entry) => !releasedEntries.has(entry)),
  );
  assertSectionsHaveCapacity(
    context,
    entries.map(({ section }) => section),
    [...releasedEntries],
  );
  return completeEntryPlan(checkout, {
    entries: entries.map(({ record }) => record),
    lines: entries.flatMap(({ lines }) => lines),
    codes,
    carriedEntries: heldEntries.filter((entry) => !releasedEntries.has(entry)),
    replacedOrders,
  });
}

export function quoteEntryOrder(
  context: Context,
  userId: string,
  input: QuoteInput,
): Quote {
  expireHoldsAndInvites(context);
  const plan = planEntryOrder(context, userId, input);
  const order = buildOrder(context, plan);
  return {
    ...order,
    ...getPriceBreakdown(order),
    lines: order.lines.map((line) => ({ ...line, entryId: null })),
    offeredMethods: getOfferedPaymentMethods(context, plan.competition),
    requiresBillingAddress: isBillingAddressRequired(order),
    replacesOrderId: plan.replacedOrders?.at(-1)?.id ?? null,
  };
}

export function checkCodes(
  context: Context,
  userId: string,
  competitionId: string,
  input: CodeCheckInput,
): AppliedCode[] {
  expireHoldsAndInvites(context);
  getPublishedCompetition(context, competitionId);
  const editedOrder = findReplaceableOrder(
    context,
    { userId, competitionId, kind: "entries" },
    input.replacesOrderId,
  );
  return resolveCodes(context, competitionId, input.codes, editedOrder?.codes);
}

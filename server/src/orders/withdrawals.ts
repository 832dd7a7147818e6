import { getInstant } from "../clock.ts";
import { getPublishedCompetition } from "../competitions/service.ts";
import type { Context } from "../context.ts";
import {
  listActiveEntryRecords,
  listFutureEntryRecords,
  type EntryRecord,
} from "../entries/repository.ts";
import type { Entry, WithdrawalReason } from "../entries/schemas.ts";
import { getEntry } from "../entries/service.ts";
import { releaseEntries } from "../entries/waitlist.ts";
import { getHost } from "../hosts/service.ts";
import { ApiError } from "../http/errors.ts";
import { retainLinesOfEntries } from "./checkout/entry-lines.ts";
import { assertNoUnansweredPayment } from "./checkout/placement.ts";
import { requestInvoiceMail } from "./documents/invoices.ts";
import {
  getChargeLines,
  priceLines,
  sumAmounts,
  type Price,
} from "./pricing.ts";
import {
  deleteExtraPurchase,
  listActiveOrders,
  listUserOrders,
  type OrderRecord,
} from "./repository.ts";
import type { WithdrawalPreview } from "./schemas.ts";
import { getOutstandingMinor, getUserOrderRecord } from "./service.ts";
import {
  confirmOrder,
  expireHoldsAndInvites,
  failOrder,
  runOrderTransaction,
  saveOrder,
} from "./transitions.ts";

type Account = Pick<EntryRecord, "userId" | "competitionId">;

interface Repricing {
  order: OrderRecord;
  price: Price;
}

/** The new price of each pending order that loses lines when `withdrawnIds` are gone. */
function calculateRepricings(
  context: Context,
  { userId, competitionId }: Account,
  withdrawnIds: string[] = [],
): Repricing[] {
  const { database } = context;
  const remainingEntries = listActiveEntryRecords(
    database,
    userId,
    competitionId,
  ).filter(({ id, orderId }) => orderId !== null && !withdrawnIds.includes(id));
  return listActiveOrders(database, userId, competitionId)
    .filter((order) => order.state === "pending")
    .flatMap((order) => {
      const chargeLines = getChargeLines(order.lines);
      const retainedLines = retainLinesOfEntries(chargeLines, remainingEntries);
      if (retainedLines.length === chargeLines.length) return [];
      return [{ order, price: priceLines(retainedLines, order.codes) }];
    });
}

function applyRepricing(context: Context, { order, price }: Repricing): void {
  if (price.lines.length === 0) {
    failOrder(context, order, "withdrawn");
    return;
  }
  const retainedLines = new Set(price.lines);
  for (const line of order.lines) {
    if (line.kind !== "extra" || retainedLines.has(line)) continue;
    deleteExtraPurchase(context.database, order.id, line);
  }
  const isInvoiced = order.invoiceNumber !== null;
  const creditMinor = isInvoiced ? order.totalMinor - price.totalMinor : 0;
  const repriced = {
    ...order,
    ...price,
    creditedMinor: order.creditedMinor + creditMinor,
  };
  if (getOutstandingMinor(repriced) <= 0) confirmOrder(context, repriced);
  else if (isInvoiced)
    saveOrder(context, requestInvoiceMail(context, repriced));
  else saveOrder(context, repriced);
}

/** Takes the lines of withdrawn entries off the account's pending orders. */
export function repricePendingOrders(context: Context, account: Account): void {
  for (const repricing of calculateRepricings(context, account)) {
    applyRepricing(context, repricing);
  }
}

/** What each paid order took for the entries, with its discount shared pro rata. */
function calculatePaidShares(
  context: Context,
  { userId, competitionId }: Account,
  entryIds: string[],
): { order: OrderRecord; shareMinor: number }[] {
  const ids = new Set<string | null>(entryIds);
  return listActiveOrders(context.database, userId, competitionId)
    .filter((order) => order.state === "paid" && order.totalMinor > 0)
    .map((order) => {
      const entryLines = order.lines.filter(({ entryId }) => ids.has(entryId));
      const fraction =
        sumAmounts(entryLines) / sumAmounts(getChargeLines(order.lines));
      return { order, shareMinor: Math.round(order.totalMinor * fraction) };
    })
    .filter(({ shareMinor }) => shareMinor > 0);
}

/** All of `entries` belong to `account`. Call inside a transaction. */
export function withdrawEntries(
  context: Context,
  account: Account,
  entries: EntryRecord[],
  reason: WithdrawalReason,
): void {
  const entryIds = entries.map(({ id }) => id);
  const paidShares = calculatePaidShares(context, account, entryIds);
  for (const { order, shareMinor } of paidShares) {
    const withdrawnMinor = Math.min(
      order.totalMinor,
      order.withdrawnMinor + shareMinor,
    );
    saveOrder(context, { ...order, withdrawnMinor });
  }
  releaseEntries(context, entries, reason);
  repricePendingOrders(context, account);
}

function assertWithdrawable(entry: Entry): void {
  if (entry.isWithdrawable) return;
  if (entry.status === "withdrawn") {
    throw new ApiError(
      "invalid_state",
      `Entry ${entry.id} is already withdrawn`,
    );
  }
  throw new ApiError(
    "competition_started",
    `Withdrawals closed when the competition started at ${entry.competition.startsAt}`,
  );
}

/** Also leaves a waitlist and declines an invite. Withdrawing again changes nothing. */
export function withdrawEntry(
  context: Context,
  userId: string,
  entryId: string,
): Entry {
  return runOrderTransaction(context, () => {
    const entry = getEntry(context, userId, entryId);
    if (entry.status === "withdrawn") return entry;
    assertWithdrawable(entry);
    if (entry.orderId) assertNoUnansweredPayment(context, entry.orderId);
    const isInvited = entry.status === "invited";
    const reason = isInvited ? "invite_declined" : "user_request";
    withdrawEntries(context, entry, [entry], reason);
    return getEntry(context, userId, entryId);
  });
}

export function previewWithdrawal(
  context: Context,
  userId: string,
  entryId: string,
): WithdrawalPreview {
  expireHoldsAndInvites(context);
  const entry = getEntry(context, userId, entryId);
  assertWithdrawable(entry);
  const competition = getPublishedCompetition(context, entry.competitionId);
  const host = getHost(context, competition.hostId);
  const preview = {
    currency: competition.currency,
    amountMinor: 0,
    outstandingMinor: 0,
    refundDueMinor: 0,
    hostName: host.name,
    hostEmail: host.email,
  };
  if (entry.status === "waitlisted") {
    return { ...preview, consequence: "leaves_waitlist" };
  }
  if (entry.status === "invited") {
    return { ...preview, consequence: "declines_invite" };
  }

  const repricing = calculateRepricings(context, entry, [entryId]).find(
    ({ order }) => order.id === entry.orderId,
  );
  if (entry.status === "unpaid" && repricing) {
    const { order, price } = repricing;
    return {
      ...preview,
      consequence: price.lines.length > 0 ? "reduces_order" : "cancels_order",
      amountMinor: order.totalMinor - price.totalMinor,
      outstandingMinor: Math.max(0, price.totalMinor - order.paidMinor),
      refundDueMinor: Math.max(0, order.paidMinor - price.totalMinor),
    };
  }
  const amountMinor = calculatePaidShares(context, entry, [entryId]).reduce(
    (sum, { shareMinor }) => sum + shareMinor,
    0,
  );
  return {
    ...preview,
    consequence: amountMinor > 0 ? "refund_at_host_discretion" : "nothing_paid",
    amountMinor,
  };
}

/** Gives up a held order. Cancelling again changes nothing. */
export function cancelHeldOrder(
  context: Context,
  userId: string,
  orderId: string,
): OrderRecord {
  return runOrderTransaction(context, () => {
    const order = getUserOrderRecord(context, userId, orderId);
    if (order.state === "failed") return order;
    if (order.holdExpiresAt === null) {
      throw new ApiError(
        "invalid_state",
        `Only a held order can be cancelled, but order ${orderId} is paid or invoiced`,
        { state: order.state },
      );
    }
    assertNoUnansweredPayment(context, orderId);
    return failOrder(context, order, "withdrawn");
  });
}

/**
 * For account deletion: withdraws from every competition that has not started, and cancels holds
 * and unpaid tickets.
 */
export function withdrawFutureEntries(context: Context, userId: string): void {
  runOrderTransaction(context, () => {
    const entries = listFutureEntryRecords(
      context.database,
      userId,
      getInstant(context.clock),
    );
    const competitionIds = new Set(entries.map((entry) => entry.competitionId));
    for (const competitionId of competitionIds) {
      withdrawEntries(
        context,
        { userId, competitionId },
        entries.filter((entry) => entry.competitionId === competitionId),
        "account_deleted",
      );
    }
    for (const order of listUserOrders(context.database, userId)) {
      const hasUnpaidTickets =
        order.kind === "tickets" && order.state === "pending";
      if (order.holdExpiresAt !== null || hasUnpaidTickets)
        failOrder(context, order, "withdrawn");
    }
  });
}

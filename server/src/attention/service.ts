import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { getInstant } from "../clock.ts";
import type { Context } from "../context.ts";
import type { CompetitionReference, Entry } from "../entries/schemas.ts";
import { getEntries } from "../entries/service.ts";
import type { OrderSummary } from "../orders/schemas.ts";
import { getOrders } from "../orders/service.ts";
import type { AttentionItem } from "./schemas.ts";

/** Returns what the account still has to do, most urgent first. */
export function getAttentionItems(
  context: Context,
  userId: string,
): AttentionItem[] {
  const now = getInstant(context.clock);
  const entryItems = getEntries(context, userId)
    .filter((entry) => entry.competition.endsAt > now)
    .flatMap(getEntryItems);
  const paymentItems = getOrders(context, userId)
    .filter((order) => order.state === "pending")
    .filter((order) => order.invoiceNumber || order.competition.endsAt > now)
    .map(toPaymentItem);
  // Entries that share a waiver produce items with one id.
  const itemsById = new Map<string, AttentionItem>();
  for (const item of [...paymentItems, ...entryItems]) {
    if (!itemsById.has(item.id)) itemsById.set(item.id, item);
  }
  return [...itemsById.values()].sort(compareUrgency);
}

function getEntryItems(entry: Entry): AttentionItem[] {
  const { id, competition, section, waiver, invite } = entry;
  const fields = {
    ...getCompetitionFields(competition),
    entryId: id,
    sectionName: section.name,
    profiles: entry.profiles,
    performerIds: entry.performerIds,
    dueAt: competition.startsAt,
  };
  if (entry.status === "invited" && invite) {
    const dueAt = invite.expiresAt;
    return [{ ...fields, kind: "invite", id: `invite:${id}`, dueAt }];
  }
  if (entry.status !== "paid" && entry.status !== "unpaid") return [];

  const items: AttentionItem[] = [];
  if (section.requiresMusic && !entry.musicFileId) {
    const dueAt = competition.musicDueAt ?? competition.startsAt;
    items.push({ ...fields, kind: "music", id: `music:${id}`, dueAt });
  }
  const unansweredCount = section.questions.filter(
    (question) => question.required && !entry.answers[question.id],
  ).length;
  if (unansweredCount > 0) {
    items.push({
      ...fields,
      kind: "questions",
      id: `questions:${id}`,
      unansweredCount,
    });
  }
  if (waiver && waiver.state !== "signed") {
    items.push({
      ...fields,
      kind: "waiver",
      id: `waiver:${competition.id}:${entry.performerIds.join(":")}`,
      signerEmail: waiver.signerEmail,
      hasMailFailed: waiver.hasMailFailed,
    });
  }
  return items;
}

function toPaymentItem(order: OrderSummary): AttentionItem {
  const { competition, invoiceDueDate } = order;
  const invoiceDueAt =
    invoiceDueDate &&
    fromZonedTime(
      `${invoiceDueDate}T23:59:59`,
      competition.timeZone,
    ).toISOString();
  return {
    ...getCompetitionFields(competition),
    kind: "payment",
    id: `payment:${order.id}`,
    dueAt: invoiceDueAt ?? order.holdExpiresAt ?? competition.startsAt,
    orderId: order.id,
    outstandingMinor: order.outstandingMinor,
    currency: order.currency,
    invoiceNumber: order.invoiceNumber,
  };
}

function getCompetitionFields(
  competition: CompetitionReference,
): Pick<AttentionItem, "competitionId" | "competitionName" | "timeZone"> {
  return {
    competitionId: competition.id,
    competitionName: competition.name,
    timeZone: competition.timeZone,
  };
}

/** Holds and invites come before even overdue items, because their capacity is lost on expiry. */
function compareUrgency(first: AttentionItem, second: AttentionItem): number {
  return (
    Number(canExpire(second)) - Number(canExpire(first)) ||
    Date.parse(first.dueAt) - Date.parse(second.dueAt)
  );
}

function canExpire(item: AttentionItem): boolean {
  if (item.kind === "payment") return item.invoiceNumber === null;
  return item.kind === "invite";
}

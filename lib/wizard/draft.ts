import type { operations } from "@/lib/api/schema";
import type { Schemas } from "@/lib/api/types";
import type { Competition } from "@/lib/competitions/queries";
import { getOrderStage } from "@/lib/orders/order-state";
import type { Order, OrderSummary } from "@/lib/orders/queries";

type OrderRequest =
  operations["createOrder"]["requestBody"]["content"]["application/json"];
type EntryInput = Schemas["DraftEntry"];

export interface DraftEntry extends EntryInput {
  /** Exists only on this device. */
  id: string;
  joinsWaitlist: boolean;
  /** True for an entry that came from the order in `replacesOrderId`. */
  isHeld: boolean;
}

export interface Draft {
  entries: DraftEntry[];
  codes: Schemas["AppliedCode"][];
  /** The held order that this draft edits. */
  replacesOrderId: string | null;
  /** An order request that may have reached the server. It is sent again before any other. */
  unansweredRequest: {
    idempotencyKey: string;
    body: OrderRequest;
    entryIds: string[];
  } | null;
}

export const EMPTY_DRAFT: Draft = {
  entries: [],
  codes: [],
  replacesOrderId: null,
  unansweredRequest: null,
};

/** The draft that edits a held order, or that enters an expired one again. */
export function createDraftFromOrder(order: Order): Draft {
  if (order.draftEntries.length === 0) return EMPTY_DRAFT;
  const isHeld = getOrderStage(order) === "held";
  return {
    entries: order.draftEntries.map((entry, index) => ({
      ...entry,
      id: `${order.id}:${index}`,
      joinsWaitlist: false,
      isHeld,
    })),
    codes: order.codes,
    replacesOrderId: isHeld ? order.id : null,
    unansweredRequest: null,
  };
}

/** Follows the edited order: an expired hold returns its entries to the draft, and any other end removes them. */
export function reconcileDraft(draft: Draft, orders: OrderSummary[]): Draft {
  const order = orders.find(({ id }) => id === draft.replacesOrderId);
  const stage = order && getOrderStage(order);
  if (!stage || stage === "held") return draft;
  const entries =
    stage === "expired"
      ? draft.entries.map((entry) => ({ ...entry, isHeld: false }))
      : draft.entries.filter(({ isHeld }) => !isHeld);
  return { ...draft, entries, replacesOrderId: null };
}

export function saveEntry(draft: Draft, entry: DraftEntry): Draft {
  const isExisting = draft.entries.some(({ id }) => id === entry.id);
  return {
    ...draft,
    entries: isExisting
      ? draft.entries.map((other) => (other.id === entry.id ? entry : other))
      : [...draft.entries, entry],
  };
}

export function changeEntries(
  draft: Draft,
  entryIds: string[],
  changes: Partial<DraftEntry>,
): Draft {
  return {
    ...draft,
    entries: draft.entries.map((entry) =>
      entryIds.includes(entry.id) ? { ...entry, ...changes } : entry,
    ),
  };
}

export function removeEntries(draft: Draft, entryIds: string[]): Draft {
  return {
    ...draft,
    entries: draft.entries.filter(({ id }) => !entryIds.includes(id)),
  };
}

export function removeCode(draft: Draft, codeText: string): Draft {
  return {
    ...draft,
    codes: draft.codes.filter(({ code }) => code !== codeText),
  };
}

/** Leaves out each of `candidates` that has the section and profiles of one of `existingEntries`. */
export function omitEqualEntries(
  candidates: DraftEntry[],
  existingEntries: Pick<EntryInput, "sectionId" | "profileIds">[],
): DraftEntry[] {
  const getKey = ({
    sectionId,
    profileIds,
  }: (typeof existingEntries)[number]): string =>
    [sectionId, ...[...profileIds].sort()].join();
  const existingKeys = new Set(existingEntries.map(getKey));
  return candidates.filter((entry) => !existingKeys.has(getKey(entry)));
}

export function getPayableEntries({ entries }: Draft): DraftEntry[] {
  return entries.filter(({ joinsWaitlist }) => !joinsWaitlist);
}

export function countUnorderedEntries({ entries }: Draft): number {
  return entries.filter(({ isHeld }) => !isHeld).length;
}

export function countExtras({ extras }: DraftEntry): number {
  return extras.reduce((sum, { qty }) => sum + qty, 0);
}

export function getOptionalExtras({ extras }: Competition): Schemas["Extra"][] {
  return extras.filter(({ chargeMode }) => chargeMode === "optional");
}

/** Leaves out the answers and extras that the host has removed since the draft was saved. */
export function toEntryInput(
  entry: DraftEntry,
  competition: Competition,
): EntryInput {
  const { sectionId, profileIds, title, answers, extras } = entry;
  const questions =
    competition.sections.find(({ id }) => id === sectionId)?.questions ?? [];
  const optionalExtras = getOptionalExtras(competition);
  return {
    sectionId,
    profileIds,
    title,
    answers: Object.fromEntries(
      Object.entries(answers).filter(([questionId]) =>
        questions.some(({ id }) => id === questionId),
      ),
    ),
    extras: extras.filter(({ extraId }) =>
      optionalExtras.some(({ id }) => id === extraId),
    ),
  };
}

export function toOrderRequest(
  draft: Draft,
  competition: Competition,
): OrderRequest {
  return {
    competitionId: competition.id,
    entries: getPayableEntries(draft).map((entry) =>
      toEntryInput(entry, competition),
    ),
    codes: draft.codes.map(({ code }) => code),
    replacesOrderId: draft.replacesOrderId,
  };
}

import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { useOrders, type OrderSummary } from "@/lib/orders/queries";
import { createStoredAtom } from "@/lib/storage/stored-atom";
import { reconcileDraft, type Draft } from "./draft";

type DraftsByCompetitionId = Record<string, Draft>;

export const storedDraftsAtom = createStoredAtom<DraftsByCompetitionId>(
  "user",
  "entry-drafts",
  {},
);

/** Stores a competition's draft, or deletes it when `draft` is null. */
export const saveDraftAtom = atom(
  null,
  (get, set, competitionId: string, draft: Draft | null) => {
    const drafts = { ...get(storedDraftsAtom) };
    if (draft) drafts[competitionId] = draft;
    else delete drafts[competitionId];
    set(storedDraftsAtom, drafts);
  },
);

function hasContent({
  entries,
  replacesOrderId,
  unansweredRequest,
}: Draft): boolean {
  return (
    entries.length > 0 || replacesOrderId !== null || unansweredRequest !== null
  );
}

/** The stored drafts that still have something to submit. */
export function getActiveDrafts(
  storedDrafts: DraftsByCompetitionId,
  orders: OrderSummary[] = [],
): DraftsByCompetitionId {
  return Object.fromEntries(
    Object.entries(storedDrafts)
      .map(
        ([competitionId, draft]) =>
          [competitionId, reconcileDraft(draft, orders)] as const,
      )
      .filter(([, draft]) => hasContent(draft)),
  );
}

export function useDrafts(): DraftsByCompetitionId {
  const storedDrafts = useAtomValue(storedDraftsAtom);
  const orders = useOrders().data;
  return useMemo(
    () => getActiveDrafts(storedDrafts, orders),
    [storedDrafts, orders],
  );
}

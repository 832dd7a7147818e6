import { useSetAtom } from "jotai";
import { useEntries } from "@/lib/entries/queries";
import { getOrderStage } from "@/lib/orders/order-state";
import type { Order } from "@/lib/orders/queries";
import { createDraftFromOrder, omitEqualEntries } from "./draft";
import { saveDraftAtom, useDrafts } from "./draft-store";

/** Returns a function that adds an expired order's entries to the draft, or null when none is left to enter. */
export function useRestoreExpiredOrder(order: Order): (() => void) | null {
  const storedDraft = useDrafts()[order.competitionId];
  const saveDraft = useSetAtom(saveDraftAtom);
  const activeEntries = (useEntries().data ?? []).filter(
    ({ status }) => status !== "withdrawn",
  );
  if (getOrderStage(order) !== "expired") return null;

  const orderDraft = createDraftFromOrder(order);
  const missingEntries = omitEqualEntries(orderDraft.entries, activeEntries);
  if (missingEntries.length === 0) return null;

  return () => {
    const draft = storedDraft ?? { ...orderDraft, entries: [] };
    const addedEntries = omitEqualEntries(missingEntries, draft.entries).filter(
      (entry) => !draft.entries.some(({ id }) => id === entry.id),
    );
    saveDraft(order.competitionId, {
      ...draft,
      entries: [...draft.entries, ...addedEntries],
    });
  };
}

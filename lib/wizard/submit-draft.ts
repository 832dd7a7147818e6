import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { readResponse } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import type { Competition } from "@/lib/competitions/queries";
import { isOutcomeUnknown } from "@/lib/orders/idempotency";
import {
  applyOrderUpdate,
  cancelOrder,
  invalidateOrders,
  type Order,
} from "@/lib/orders/queries";
import { useRuntime, type Runtime } from "@/lib/runtime";
import {
  createDraftFromOrder,
  getPayableEntries,
  removeEntries,
  toEntryInput,
  toOrderRequest,
  type Draft,
  type DraftEntry,
} from "./draft";
import { saveDraftAtom } from "./draft-store";
import { attributeErrors } from "./problems";
import type { Wizard } from "./wizard-state";

type OrderAttempt = NonNullable<Draft["unansweredRequest"]>;

function createAttempt(draft: Draft, competition: Competition): OrderAttempt {
  return {
    idempotencyKey: randomUUID(),
    body: toOrderRequest(draft, competition),
    entryIds: getPayableEntries(draft).map(({ id }) => id),
  };
}

/** The attempt is stored first, so that a lost response or a restart cannot hold the entries twice. */
async function createOrder(
  { api, store, queryClient }: Runtime,
  draft: Draft,
  attempt: OrderAttempt,
): Promise<Order> {
  const { idempotencyKey, body, entryIds } = attempt;
  store.set(saveDraftAtom, body.competitionId, {
    ...draft,
    unansweredRequest: attempt,
  });
  try {
    const request = api.POST("/orders", {
      params: { header: { "idempotency-key": idempotencyKey } },
      body,
    });
    const order = await attributeErrors(readResponse(request), entryIds);
    applyOrderUpdate(queryClient, order);
    return order;
  } catch (error) {
    // A refused token says nothing about an earlier try of the same attempt.
    const isAnswered =
      !isOutcomeUnknown(error) && !hasErrorCode(error, "unauthenticated");
    if (isAnswered)
      store.set(saveDraftAtom, body.competitionId, {
        ...draft,
        unansweredRequest: null,
      });
    throw error;
  }
}

async function joinWaitlist(
  { api }: Runtime,
  competition: Competition,
  draft: Draft,
  entry: DraftEntry,
): Promise<string> {
  const { sectionId, ...fields } = toEntryInput(entry, competition);
  const request = api.POST("/sections/{id}/waitlist", {
    params: { path: { id: sectionId } },
    body: { ...fields, codes: draft.codes.map(({ code }) => code) },
  });
  return (await attributeErrors(readResponse(request), [entry.id])).id;
}

/** Orders the payable entries, then joins each waitlist. After a failure the draft has what is left to do. */
async function submitDraft(
  runtime: Runtime,
  { competition, draft, progress, showStep }: Wizard,
): Promise<void> {
  const waitlistEntries = draft.entries.filter(
    ({ joinsWaitlist }) => joinsWaitlist,
  );
  let remainingDraft = draft;
  let orderId: string | null = null;

  if (getPayableEntries(draft).length > 0) {
    const attempt =
      draft.unansweredRequest ?? createAttempt(draft, competition);
    const order = await createOrder(runtime, draft, attempt);
    const orderDraft = createDraftFromOrder(order);
    const unorderedEntries = removeEntries(draft, attempt.entryIds).entries;
    remainingDraft = {
      ...orderDraft,
      codes: draft.codes,
      entries: [...orderDraft.entries, ...unorderedEntries],
    };
    orderId = order.id;
  } else if (draft.replacesOrderId) {
    await cancelOrder(runtime, draft.replacesOrderId);
    remainingDraft = { ...draft, replacesOrderId: null };
  }

  const waitlistedEntryIds = [...progress.waitlistedEntryIds];
  for (const entry of waitlistEntries) {
    runtime.store.set(saveDraftAtom, competition.id, remainingDraft);
    showStep("summary", {
      orderId,
      entryId: null,
      waitlistedEntryIds: [...waitlistedEntryIds],
    });
    waitlistedEntryIds.push(
      await joinWaitlist(runtime, competition, draft, entry),
    );
    remainingDraft = removeEntries(remainingDraft, [entry.id]);
  }

  // An entry added after an unanswered request is not in that request's order.
  const isComplete = remainingDraft.entries.every(({ isHeld }) => isHeld);
  runtime.store.set(
    saveDraftAtom,
    competition.id,
    isComplete ? null : remainingDraft,
  );
  const hasOutcome =
    isComplete && (orderId !== null || waitlistedEntryIds.length > 0);
  const outcomeStep = orderId ? "payment" : "confirmation";
  showStep(hasOutcome ? outcomeStep : "summary", {
    orderId,
    entryId: null,
    waitlistedEntryIds,
  });
}

export function useSubmitDraft(
  wizard: Wizard,
): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  const { queryClient } = runtime;
  return useMutation({
    mutationFn: () => submitDraft(runtime, wizard),
    onSettled() {
      invalidateOrders(queryClient);
      void queryClient.invalidateQueries({
        queryKey: ["public", "competition", wizard.competition.id],
      });
    },
  });
}

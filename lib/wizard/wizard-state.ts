import { randomUUID } from "expo-crypto";
import { atom, useAtom, useSetAtom, useStore, type PrimitiveAtom } from "jotai";
import { useMemo, useState } from "react";
import type { Schemas } from "@/lib/api/types";
import type { Competition } from "@/lib/competitions/queries";
import { getOrderStage } from "@/lib/orders/order-state";
import { useOrder, useOrders, type Order } from "@/lib/orders/queries";
import {
  createDraftFromOrder,
  EMPTY_DRAFT,
  getOptionalExtras,
  type Draft,
  type DraftEntry,
} from "./draft";
import {
  getActiveDrafts,
  saveDraftAtom,
  storedDraftsAtom,
  useDrafts,
} from "./draft-store";
import {
  getNextStep,
  getPreviousStep,
  listSteps,
  type WizardProgress,
  type WizardStep,
} from "./steps";

export interface Wizard {
  competition: Competition;
  /** The stored draft or, until the user changes something, the entries of `order`. */
  draft: Draft;
  hasStoredDraft: boolean;
  order: Order | undefined;
  progress: WizardProgress;
  steps: WizardStep[];
  section: Schemas["Section"] | undefined;
  entry: DraftEntry | undefined;
  updateDraft(update: (draft: Draft) => Draft): void;
  showStep(step: WizardStep, changes?: Partial<WizardProgress>): void;
  showNextStep(): void;
  showPreviousStep: (() => void) | undefined;
  /** Starts at the performers when `sectionId` is given. */
  startNewEntry(sectionId?: string): void;
  editEntry(entry: DraftEntry, step: WizardStep): void;
}

/** An atom, because a sheet's content unmounts while Sign In covers its screen. */
export function useProgressAtom(
  competitionId: string,
  sectionId?: string,
): PrimitiveAtom<WizardProgress> {
  const draft = useDrafts()[competitionId];
  const heldOrder = useOrders().data?.find(
    (order) =>
      order.competitionId === competitionId &&
      order.kind === "entries" &&
      getOrderStage(order) === "held",
  );
  const [progressAtom] = useState(() => {
    const hasEntries = Boolean(draft ?? heldOrder);
    const resumedStep = hasEntries ? "summary" : "section";
    const step = sectionId ? "performers" : resumedStep;
    return atom<WizardProgress>({
      step,
      entryId: step === "summary" ? null : randomUUID(),
      firstEntryStep: "section",
      sectionId: sectionId ?? null,
      selectedProfileIds: [],
      filterPerformerId: null,
      profileForm: null,
      returnsToSummary: hasEntries,
      orderId: draft ? draft.replacesOrderId : (heldOrder?.id ?? null),
      waitlistedEntryIds: [],
    });
  });
  return progressAtom;
}

/** The order decides between the payment, its confirmation and, once the hold has ended, the summary. */
function resolveStep(
  step: WizardStep,
  order: Order | undefined,
  hasStoredDraft: boolean,
): WizardStep {
  const followsOrder =
    step === "payment" || (step === "summary" && !hasStoredDraft);
  if (!order || !followsOrder) return step;
  const stage = getOrderStage(order);
  if (stage === "paid" || stage === "invoiced") return "confirmation";
  return stage === "held" ? step : "summary";
}

export function useWizard(
  competition: Competition,
  progressAtom: PrimitiveAtom<WizardProgress>,
): Wizard {
  const store = useStore();
  const [storedProgress, setProgress] = useAtom(progressAtom);
  const saveDraft = useSetAtom(saveDraftAtom);
  const orders = useOrders().data;
  const order = useOrder(storedProgress.orderId).data;
  const storedDraft = useDrafts()[competition.id];
  const draft = useMemo(
    () => storedDraft ?? (order ? createDraftFromOrder(order) : EMPTY_DRAFT),
    [storedDraft, order],
  );

  const hasStoredDraft = storedDraft !== undefined;
  const progress = {
    ...storedProgress,
    step: resolveStep(storedProgress.step, order, hasStoredDraft),
  };
  const steps = listSteps(getOptionalExtras(competition).length > 0);
  const entry = draft.entries.find(({ id }) => id === progress.entryId);
  const previousStep = getPreviousStep(progress, steps, entry !== undefined);
  // Only the performer step can show a section that the entry does not have yet.
  const sectionId =
    entry && progress.step !== "performers"
      ? entry.sectionId
      : progress.sectionId;

  function showStep(step: WizardStep, changes?: Partial<WizardProgress>): void {
    setProgress((current) => ({
      ...current,
      returnsToSummary: current.returnsToSummary || step === "summary",
      ...changes,
      step,
    }));
  }

  function startNewEntry(sectionId?: string): void {
    const step = sectionId ? "performers" : "section";
    showStep(step, {
      entryId: randomUUID(),
      firstEntryStep: step,
      sectionId: sectionId ?? null,
      selectedProfileIds: [],
      returnsToSummary: true,
    });
  }

  function updateDraft(update: (draft: Draft) => Draft): void {
    // Read again, because Undo and a finished request call this long after their render.
    const latestDraft = getActiveDrafts(store.get(storedDraftsAtom), orders)[
      competition.id
    ];
    const updatedDraft = update(latestDraft ?? draft);
    saveDraft(competition.id, updatedDraft);
    // An emptied draft would otherwise show the entries of an expired order again.
    if (updatedDraft.entries.length === 0) {
      setProgress((current) => ({
        ...current,
        orderId: updatedDraft.replacesOrderId,
      }));
    }
  }

  return {
    competition,
    draft,
    hasStoredDraft,
    order,
    progress,
    steps,
    section: competition.sections.find(({ id }) => id === sectionId),
    entry,
    updateDraft,
    showStep,
    showNextStep: () => showStep(getNextStep(progress, steps)),
    showPreviousStep: previousStep ? () => showStep(previousStep) : undefined,
    startNewEntry,
    editEntry: ({ id, sectionId, profileIds }, step) =>
      showStep(step, {
        entryId: id,
        firstEntryStep: step,
        sectionId,
        selectedProfileIds: profileIds,
      }),
  };
}

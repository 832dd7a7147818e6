import type { Profile } from "@/lib/profiles/queries";

export type WizardStep =
  | "section"
  | "performers"
  | "details"
  | "extras"
  | "code"
  | "summary"
  | "payment"
  | "confirmation";

export interface WizardProgress {
  step: WizardStep;
  /** The draft entry that the entry steps edit. A new one joins the draft once it has performers. */
  entryId: string | null;
  /** Where the user began on this entry, so Back there returns to the summary. */
  firstEntryStep: WizardStep;
  sectionId: string | null;
  selectedProfileIds: string[];
  /** The performer whose age narrows the sections. It lasts from one entry to the next. */
  filterPerformerId: string | null;
  /** Set while a profile is being added, or given its birth date. */
  profileForm: { kind: Profile["kind"]; profile?: Profile } | null;
  /** True from the first summary or the second entry: an entry then ends at the summary, with no extras or code step. */
  returnsToSummary: boolean;
  /** The order that holds this wizard's entries. */
  orderId: string | null;
  waitlistedEntryIds: string[];
}

/** The numbered steps, in order. */
export function listSteps(hasExtras: boolean): WizardStep[] {
  const steps: WizardStep[] = [
    "section",
    "performers",
    "details",
    "extras",
    "code",
    "summary",
    "payment",
  ];
  return steps.filter((step) => step !== "extras" || hasExtras);
}

export function getNextStep(
  { step, returnsToSummary }: WizardProgress,
  steps: WizardStep[],
): WizardStep {
  const nextStep = steps[steps.indexOf(step) + 1] ?? "confirmation";
  const isSkipped = returnsToSummary && ["extras", "code"].includes(nextStep);
  return isSkipped ? "summary" : nextStep;
}

/** Null when Back closes the wizard. `hasEntry` is false until the current entry is in the draft. */
export function getPreviousStep(
  { step, returnsToSummary, firstEntryStep }: WizardProgress,
  steps: WizardStep[],
  hasEntry: boolean,
): WizardStep | null {
  if (step === "confirmation") return null;
  if (step === "summary") return hasEntry ? "details" : null;
  if (returnsToSummary && ["section", "code", firstEntryStep].includes(step))
    return "summary";
  return steps[steps.indexOf(step) - 1] ?? null;
}

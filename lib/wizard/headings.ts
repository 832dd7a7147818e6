import type { Schemas } from "@/lib/api/types";
import { getPaymentTitle } from "@/lib/orders/status-text";
import type { WizardStep } from "./steps";
import type { Wizard } from "./wizard-state";

interface WizardHeading {
  title: string;
  overline?: string;
  progress?: number;
}

const TITLE_BY_STEP: Record<Exclude<WizardStep, "confirmation">, string> = {
  section: "Choose a section",
  performers: "Who’s performing?",
  details: "Title and details",
  extras: "Add extras",
  code: "Have a code?",
  summary: "Check your entries",
  payment: "Choose how to pay",
};

export function getWizardHeading({
  progress,
  steps,
  order,
  draft,
  entry,
}: Wizard): WizardHeading {
  const { step, returnsToSummary } = progress;
  if (step === "confirmation") {
    return { title: order ? getPaymentTitle(order) : "You’re on the waitlist" };
  }
  const stepNumber = steps.indexOf(step) + 1;
  const isFurtherEntry =
    returnsToSummary && stepNumber <= steps.indexOf("code");
  const entryNumber =
    (entry ? draft.entries.indexOf(entry) : draft.entries.length) + 1;
  return {
    title: TITLE_BY_STEP[step],
    overline: isFurtherEntry
      ? `Entry ${entryNumber}`
      : `Step ${stepNumber} of ${steps.length}`,
    progress: stepNumber / steps.length,
  };
}

export function describeWaitlist({
  waitlistCount,
}: Schemas["Section"]): string {
  const queue = waitlistCount > 0 ? `, with ${waitlistCount} waiting` : "";
  return `This section is full${queue}. Joining the waitlist is free, and you pay only if you accept a place.`;
}

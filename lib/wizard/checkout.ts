import { useIsOnline } from "@/lib/api/connectivity";
import type { Schemas } from "@/lib/api/types";
import type { Order } from "@/lib/orders/queries";
import { formatDateTime } from "@/lib/time";
import {
  changeEntries,
  getPayableEntries,
  removeCode,
  removeEntries,
} from "./draft";
import { toDraftProblem, type DraftProblem } from "./problems";
import { useQuote } from "./queries";
import { useSubmitDraft } from "./submit-draft";
import type { Wizard } from "./wizard-state";

interface CheckoutAction {
  label: string;
  onPress(): void;
  isLoading?: boolean;
  isDisabled?: boolean;
  disabledReason?: string | null;
}

interface Checkout {
  price: Schemas["Quote"] | Order | undefined;
  isPricing: boolean;
  problem: DraftProblem | null;
  /** True while the draft must stay as it was sent. */
  isLocked: boolean;
  action: CheckoutAction;
}

const UNANSWERED_PROBLEM: DraftProblem = {
  message:
    "We can’t reach Sidestage to confirm your places. Your draft is saved, and trying again won’t enter you twice.",
  remedy: "retry",
  entryIds: [],
};

function getSubmitLabel({ draft }: Wizard, price: Checkout["price"]): string {
  if (draft.entries.length === 0) return "Release held places";
  if (getPayableEntries(draft).length === 0) return "Join waitlist";
  return price?.totalMinor === 0 ? "Confirm entries" : "Choose how to pay";
}

function describeOpeningTime({ competition, draft }: Wizard): string | null {
  const { entryWindowState, entriesOpenAt, timeZone } = competition;
  const hasEarlyAccess =
    draft.replacesOrderId !== null ||
    draft.codes.some(({ kind }) => kind === "early");
  if (entryWindowState !== "not_open" || hasEarlyAccess) return null;
  return `Entries open ${formatDateTime(entriesOpenAt, timeZone)}. Your draft is saved.`;
}

function getRemedyAction(
  wizard: Wizard,
  { remedy, entryIds, code = "" }: DraftProblem,
): CheckoutAction | null {
  const { draft, updateDraft, showStep, editEntry } = wizard;
  const entry = draft.entries.find(({ id }) => id === entryIds[0]);
  const setJoinsWaitlist = (joinsWaitlist: boolean) => () =>
    updateDraft((current) =>
      changeEntries(current, entryIds, { joinsWaitlist }),
    );
  switch (remedy) {
    case "joinWaitlist":
      return { label: "Move to waitlist", onPress: setJoinsWaitlist(true) };
    case "enterSection":
      return { label: "Take the place", onPress: setJoinsWaitlist(false) };
    case "changePerformers":
      return entry
        ? {
            label: "Change performers",
            onPress: () => editEntry(entry, "performers"),
          }
        : null;
    case "removeEntry":
      return {
        label: "Remove that entry",
        onPress: () =>
          updateDraft((current) => removeEntries(current, entryIds)),
      };
    case "removeCode":
      return {
        label: "Remove code",
        onPress: () => updateDraft((current) => removeCode(current, code)),
      };
    case "changeCodes":
      return {
        label: draft.codes.length > 0 ? "Change codes" : "Add a code to enter",
        onPress: () => showStep("code"),
      };
    default:
      return null;
  }
}

/** The summary's price, its problem if any, and the one action that moves it forward. */
export function useCheckout(wizard: Wizard): Checkout {
  const { competition, draft, order, hasStoredDraft, showStep } = wizard;
  const isOnline = useIsOnline();
  const submission = useSubmitDraft(wizard);
  const isUnchangedOrder = !hasStoredDraft && draft.replacesOrderId !== null;
  const isLocked = submission.isPending || draft.unansweredRequest !== null;
  const quote = useQuote(wizard, !isUnchangedOrder && !isLocked);

  const error = isLocked
    ? null
    : (submission.error ?? (isUnchangedOrder ? null : quote.error));
  const refusal = error && toDraftProblem(error, competition.timeZone);
  const problem =
    isLocked && !submission.isPending ? UNANSWERED_PROBLEM : refusal;
  const quotedPrice = quote.isError ? undefined : quote.data;
  const price = isUnchangedOrder ? order : quotedPrice;

  function getAction(): CheckoutAction {
    const remedyAction = problem && getRemedyAction(wizard, problem);
    if (remedyAction) {
      const onPress = (): void => {
        submission.reset();
        remedyAction.onPress();
      };
      return { ...remedyAction, onPress };
    }
    const disabledReason = isOnline
      ? describeOpeningTime(wizard)
      : "You’re offline. Connect to enter. Your draft is saved.";
    if (problem?.remedy === "retry") {
      const onPress =
        error === quote.error && !isLocked ? quote.refetch : submission.mutate;
      return {
        label: "Try again",
        onPress: () => void onPress(),
        isLoading: quote.isFetching,
        disabledReason,
      };
    }
    return {
      label: getSubmitLabel(wizard, price),
      onPress: () =>
        isUnchangedOrder ? showStep("payment") : submission.mutate(),
      isLoading: submission.isPending,
      isDisabled: problem !== null || quote.isLoading,
      disabledReason,
    };
  }

  return {
    price,
    isPricing: quote.isLoading,
    problem,
    isLocked,
    action: getAction(),
  };
}

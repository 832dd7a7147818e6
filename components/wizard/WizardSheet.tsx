import type { PrimitiveAtom } from "jotai";
import type { ReactElement } from "react";
import PaymentForm from "@/components/orders/PaymentForm";
import QueryBoundary from "@/components/ui/QueryBoundary";
import ScrollContent from "@/components/ui/ScrollContent";
import Sheet from "@/components/ui/Sheet";
import SignInPrompt from "@/components/ui/SignInPrompt";
import type { Competition } from "@/lib/competitions/queries";
import { useOrder } from "@/lib/orders/queries";
import { useIsSignedIn } from "@/lib/session/hooks";
import { useShowToast } from "@/lib/toast";
import { getWizardHeading } from "@/lib/wizard/headings";
import type { WizardProgress } from "@/lib/wizard/steps";
import { useWizard, type Wizard } from "@/lib/wizard/wizard-state";
import CodeStep from "./CodeStep";
import ConfirmationStep from "./ConfirmationStep";
import DetailsStep from "./DetailsStep";
import ExtrasStep from "./ExtrasStep";
import PerformerStep from "./PerformerStep";
import ProfileSheet from "./ProfileSheet";
import SectionStep from "./SectionStep";
import SummaryStep from "./SummaryStep";

interface WizardSheetProps {
  competition: Competition;
  progressAtom: PrimitiveAtom<WizardProgress>;
  onClose(): void;
}

export default function WizardSheet({
  competition,
  progressAtom,
  onClose,
}: WizardSheetProps): ReactElement {
  const wizard = useWizard(competition, progressAtom);
  const { progress, section } = wizard;
  const showToast = useShowToast();

  function closeWizard(): void {
    if (wizard.hasStoredDraft)
      showToast({
        message: "Draft saved in My Comps. You’re not entered yet.",
      });
    else if (wizard.order?.holdExpiresAt)
      showToast({
        message: "Your places are held. Pay from My Comps to keep them.",
      });
    onClose();
  }

  return (
    <>
      <Sheet
        {...getWizardHeading(wizard)}
        isFullHeight
        onBack={wizard.showPreviousStep}
        onClose={closeWizard}
      >
        <StepContent wizard={wizard} onClose={onClose} />
      </Sheet>
      {progress.profileForm && section && (
        <ProfileSheet
          wizard={wizard}
          section={section}
          {...progress.profileForm}
        />
      )}
    </>
  );
}

function StepContent({
  wizard,
  onClose,
}: {
  wizard: Wizard;
  onClose(): void;
}): ReactElement {
  const { progress, section, entry, hasStoredDraft, showStep } = wizard;
  const { step, orderId } = progress;
  const orderQuery = useOrder(orderId);
  if (!useIsSignedIn()) {
    return (
      <ScrollContent>
        <SignInPrompt
          icon="lock"
          title="Sign in to carry on"
          message="Your entries are saved on this phone."
        />
      </ScrollContent>
    );
  }
  if (step === "confirmation")
    return <ConfirmationStep wizard={wizard} onClose={onClose} />;
  if (step === "payment") {
    return (
      <QueryBoundary query={orderQuery}>
        {(order) => (
          <PaymentForm order={order} onDeclined={() => showStep("summary")} />
        )}
      </QueryBoundary>
    );
  }
  if (step === "summary") {
    const isLoadingOrder =
      orderId !== null && !hasStoredDraft && !orderQuery.data;
    return isLoadingOrder ? (
      <QueryBoundary query={orderQuery}>{() => null}</QueryBoundary>
    ) : (
      <SummaryStep wizard={wizard} />
    );
  }
  if (step === "code") return <CodeStep wizard={wizard} />;
  // The host can remove a section, and the user an entry, while a later step shows it.
  if (step === "section" || !section) return <SectionStep wizard={wizard} />;
  if (step === "performers" || !entry)
    return <PerformerStep wizard={wizard} section={section} />;
  if (step === "details")
    return <DetailsStep wizard={wizard} section={section} entry={entry} />;
  return <ExtrasStep wizard={wizard} entry={entry} />;
}

import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Sheet from "@/components/ui/Sheet";
import SheetPortal from "@/components/ui/SheetPortal";
import { useCompetition } from "@/lib/competitions/queries";
import { dataOwnerIdAtom } from "@/lib/session/session";
import { useProgressAtom } from "@/lib/wizard/wizard-state";
import WizardSheet from "./WizardSheet";

interface EntryWizardProps {
  competitionId: string;
  /** Starts a new entry in this section. Without it, an existing draft opens at its summary. */
  sectionId?: string;
  onClose(): void;
}

export default function EntryWizard(props: EntryWizardProps): ReactElement {
  // Another user who signs in after an expired token starts from the first step.
  return <UserEntryWizard key={useAtomValue(dataOwnerIdAtom)} {...props} />;
}

function UserEntryWizard({
  competitionId,
  sectionId,
  onClose,
}: EntryWizardProps): ReactElement {
  const competitionQuery = useCompetition(competitionId);
  const progressAtom = useProgressAtom(competitionId, sectionId);
  return (
    <SheetPortal>
      {competitionQuery.data ? (
        <WizardSheet
          competition={competitionQuery.data}
          progressAtom={progressAtom}
          onClose={onClose}
        />
      ) : (
        <Sheet title="Enter" isFullHeight onClose={onClose}>
          <QueryBoundary query={competitionQuery}>{() => null}</QueryBoundary>
        </Sheet>
      )}
    </SheetPortal>
  );
}

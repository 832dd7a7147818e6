import type { ReactElement } from "react";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import Notice from "@/components/ui/Notice";
import QueryBoundary from "@/components/ui/QueryBoundary";
import type { Schemas } from "@/lib/api/types";
import { useProfiles, type Profile } from "@/lib/profiles/queries";
import { saveEntry } from "@/lib/wizard/draft";
import { useEligibility } from "@/lib/wizard/queries";
import {
  describeRosterProblem,
  describeSizeProblem,
  getPerformerIds,
  selectProfiles,
} from "@/lib/wizard/roster";
import type { Wizard } from "@/lib/wizard/wizard-state";
import PerformerList from "./PerformerList";

interface PerformerStepProps {
  wizard: Wizard;
  section: Schemas["Section"];
}

export default function PerformerStep(props: PerformerStepProps): ReactElement {
  return (
    <QueryBoundary query={useProfiles()}>
      {(profiles) => <PerformerPicker {...props} profiles={profiles} />}
    </QueryBoundary>
  );
}

function PerformerPicker({
  wizard,
  section,
  profiles,
}: PerformerStepProps & { profiles: Profile[] }): ReactElement {
  const { entry, progress, updateDraft, showStep } = wizard;
  const selectedProfiles = selectProfiles(
    profiles,
    progress.selectedProfileIds,
  );
  const selectedIds = selectedProfiles.map(({ id }) => id);
  const eligibility = useEligibility(wizard, section.id, selectedIds);

  const isSolo = section.maxSize === 1;
  const isSameSection = entry?.sectionId === section.id;
  const joinsWaitlist = isSameSection ? entry.joinsWaitlist : section.isFull;
  const sizeProblem = describeSizeProblem(
    section,
    getPerformerIds(selectedProfiles).length,
  );
  const rosterProblem =
    sizeProblem || eligibility.isPlaceholderData
      ? null
      : eligibility.data?.selection.problem;

  function saveRoster(profileIds: string[]): void {
    const id = progress.entryId;
    if (id === null) return;
    updateDraft((draft) =>
      saveEntry(draft, {
        title: null,
        answers: {},
        extras: [],
        isHeld: false,
        ...entry,
        id,
        sectionId: section.id,
        profileIds,
        joinsWaitlist,
      }),
    );
    showStep("details", { selectedProfileIds: profileIds });
  }

  function toggleProfile(profileId: string): void {
    if (isSolo) return saveRoster([profileId]);
    showStep("performers", {
      selectedProfileIds: selectedIds.includes(profileId)
        ? selectedIds.filter((id) => id !== profileId)
        : [...selectedIds, profileId],
    });
  }

  return (
    <>
      <PerformerList
        section={section}
        profiles={profiles}
        eligibility={eligibility}
        selectedIds={selectedIds}
        joinsWaitlist={joinsWaitlist}
        onToggle={toggleProfile}
        onOpenForm={(kind, profile) =>
          showStep("performers", { profileForm: { kind, profile } })
        }
      />
      <ActionBar>
        {rosterProblem && (
          <Notice
            tone="danger"
            message={describeRosterProblem(rosterProblem)}
          />
        )}
        <Button
          label="Continue"
          isDisabled={Boolean(rosterProblem)}
          disabledReason={sizeProblem}
          onPress={() => saveRoster(selectedIds)}
        />
      </ActionBar>
    </>
  );
}

import { useState, type ReactElement } from "react";
import DiscardChangesSheet from "@/components/profiles/DiscardChangesSheet";
import ProfileForm from "@/components/profiles/ProfileForm";
import Sheet from "@/components/ui/Sheet";
import type { Schemas } from "@/lib/api/types";
import { hasAgeLimit } from "@/lib/competitions/labels";
import type { Profile } from "@/lib/profiles/queries";
import { useProfileFormState } from "@/lib/profiles/unsaved-edits";
import type { Wizard } from "@/lib/wizard/wizard-state";

interface ProfileSheetProps {
  wizard: Wizard;
  section: Schemas["Section"];
  kind: Profile["kind"];
  profile?: Profile;
}

/** Adds a profile and selects it, or asks for the birth date that an age limit needs. */
export default function ProfileSheet({
  wizard,
  section,
  kind,
  profile,
}: ProfileSheetProps): ReactElement {
  const { progress, showStep } = wizard;
  const { isDirty, clearEdits } = useProfileFormState(kind, profile);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const closeSheet = (): void => showStep("performers", { profileForm: null });

  function discardEdits(): void {
    clearEdits();
    closeSheet();
  }

  function selectSavedProfile({ id }: Profile): void {
    const keptIds = section.maxSize === 1 ? [] : progress.selectedProfileIds;
    showStep("performers", {
      profileForm: null,
      selectedProfileIds: [...new Set([...keptIds, id])],
    });
  }

  return (
    <>
      <Sheet
        title={profile ? "Add a date of birth" : `New ${kind}`}
        overline={section.name}
        isFullHeight
        onClose={() => (isDirty ? setIsConfirmingDiscard(true) : closeSheet())}
      >
        <ProfileForm
          kind={kind}
          profile={profile}
          isBirthDateRequired={hasAgeLimit(section)}
          onSaved={selectSavedProfile}
        />
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardChangesSheet
          onConfirm={discardEdits}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

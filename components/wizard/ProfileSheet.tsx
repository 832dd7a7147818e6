import type { ReactElement } from "react";
import ProfileForm from "@/components/profiles/ProfileForm";
import Sheet from "@/components/ui/Sheet";
import type { Profile } from "@/lib/profiles/queries";
import type { Wizard } from "@/lib/wizard/wizard-state";

/** Adds a profile and selects it, or asks for the birth date that an age limit needs. */
export default function ProfileSheet({
  wizard,
}: {
  wizard: Wizard;
}): ReactElement | null {
  const { progress, section, showStep } = wizard;
  if (!progress.profileForm || !section) return null;
  const { kind, profile } = progress.profileForm;
  const keptIds = section.maxSize === 1 ? [] : progress.selectedProfileIds;

  function selectSavedProfile({ id }: Profile): void {
    showStep("performers", {
      profileForm: null,
      selectedProfileIds: [...new Set([...keptIds, id])],
    });
  }

  return (
    <Sheet
      title={profile ? "Add a date of birth" : `Add a ${kind}`}
      overline={section.name}
      isFullHeight
      onClose={() => showStep("performers", { profileForm: null })}
    >
      <ProfileForm
        kind={kind}
        profile={profile}
        isBirthDateRequired={section.minAge !== null || section.maxAge !== null}
        onSaved={selectSavedProfile}
      />
    </Sheet>
  );
}

import { useLocalSearchParams } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import ScrollContent from "@/components/ui/ScrollContent";
import { navigateBack } from "@/lib/navigation";
import { useProfiles, type Profile } from "@/lib/profiles/queries";
import { useProfileFormState } from "@/lib/profiles/unsaved-edits";
import { useShowToast } from "@/lib/toast";
import DeleteProfileSheet from "./DeleteProfileSheet";
import DiscardChangesGuard from "./DiscardChangesGuard";
import ProfileForm from "./ProfileForm";

/** Edits the profile `id`, or without one creates a profile of `kind`. */
export default function ProfileScreen(): ReactElement {
  const params = useLocalSearchParams<{ id?: string; kind?: string }>();
  const profilesQuery = useProfiles();
  const profile = profilesQuery.data?.find(({ id }) => id === params.id);
  const kind =
    profile?.kind ?? (params.kind === "group" ? "group" : "performer");

  return (
    <Screen
      title={`${params.id ? "Edit" : "New"} ${kind}`}
      subtitle={profile?.name}
    >
      <QueryBoundary query={profilesQuery}>
        {() => (
          <ProfileEditor
            kind={kind}
            profile={profile}
            isMissing={Boolean(params.id) && !profile}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

interface ProfileEditorProps {
  kind: Profile["kind"];
  profile?: Profile;
  isMissing: boolean;
}

function ProfileEditor({
  kind,
  profile,
  isMissing,
}: ProfileEditorProps): ReactElement | null {
  const showToast = useShowToast();
  const { isDirty, clearEdits } = useProfileFormState(kind, profile);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  // Leaving waits for the render that turns DiscardChangesGuard off.
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  function finishEditing(message: string): void {
    showToast({ message });
    setIsFinished(true);
  }

  if (isMissing && isFinished) return null;
  if (isMissing) {
    return (
      <ScrollContent>
        <EmptyState
          icon="person"
          title="Profile not found"
          message="It may have been deleted on another device."
        >
          <Button label="Go back" onPress={navigateBack} />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <>
      <ProfileForm
        kind={kind}
        profile={profile}
        onSaved={(saved) => finishEditing(`${saved.name} saved`)}
        onSavedAndReset={
          kind === "performer" && !profile
            ? (saved) => showToast({ message: `${saved.name} saved` })
            : undefined
        }
      >
        {profile && (
          <Button
            label={`Delete ${kind}`}
            variant="plainDanger"
            icon="delete"
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        )}
      </ProfileForm>
      {profile && isDeleteSheetOpen && (
        <DeleteProfileSheet
          profile={profile}
          onDeleted={() => {
            clearEdits();
            finishEditing(`${profile.name} deleted`);
          }}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
      <DiscardChangesGuard
        isEnabled={isDirty && !isFinished}
        onDiscard={clearEdits}
      />
    </>
  );
}

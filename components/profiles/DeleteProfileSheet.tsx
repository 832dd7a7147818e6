import type { ReactElement } from "react";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import ScrollContent from "@/components/ui/ScrollContent";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { useIsOnline } from "@/lib/api/connectivity";
import { hasErrorCode, type ApiError } from "@/lib/api/errors";
import { useOpenTab } from "@/lib/navigation";
import { useDeleteProfile, type Profile } from "@/lib/profiles/queries";

const CONSEQUENCE_BY_KIND = {
  performer:
    "Their details are removed from your account, and they leave any groups. This can’t be undone.",
  group:
    "The group is removed from your account. Its members stay. This can’t be undone.",
};

interface DeleteProfileSheetProps {
  profile: Profile;
  onDeleted(): void;
  onClose(): void;
}

function describeBlockingEntries(name: string, { details }: ApiError): string {
  const hasPaidEntries = (details.statuses as string[]).includes("paid");
  return hasPaidEntries
    ? `${name} has paid entries, which hosts need for their schedules and results. You can withdraw upcoming ones in My Comps.`
    : `${name} has entries that are unpaid or on a waitlist. Withdraw them in My Comps first.`;
}

export default function DeleteProfileSheet({
  profile,
  onDeleted,
  onClose,
}: DeleteProfileSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const openMyComps = useOpenTab("(my-comps)");
  const deleteProfile = useDeleteProfile(profile.id, onDeleted);

  function closeAndOpenMyComps(): void {
    onClose();
    openMyComps();
  }

  if (hasErrorCode(deleteProfile.error, "profile_has_entries")) {
    return (
      <Sheet title={`${profile.name} can’t be deleted`} onClose={onClose}>
        <ScrollContent>
          <Text>
            {describeBlockingEntries(profile.name, deleteProfile.error)}
          </Text>
        </ScrollContent>
        <ActionBar>
          <Button label="Go to My Comps" onPress={closeAndOpenMyComps} />
        </ActionBar>
      </Sheet>
    );
  }

  return (
    <ConfirmSheet
      title={`Delete ${profile.name}?`}
      message={CONSEQUENCE_BY_KIND[profile.kind]}
      confirmLabel="Delete"
      isLoading={deleteProfile.isPending}
      disabledReason={isOnline ? null : "You’re offline. Connect to delete."}
      error={deleteProfile.error}
      onConfirm={() => deleteProfile.mutate()}
      onClose={onClose}
    />
  );
}

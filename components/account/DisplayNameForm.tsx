import { useState, type ReactElement } from "react";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import ErrorNotice from "@/components/ui/ErrorNotice";
import ScrollContent from "@/components/ui/ScrollContent";
import TextField from "@/components/ui/TextField";
import { useEditUser } from "@/lib/account/queries";
import { MAX_NAME_LENGTH } from "@/lib/limits";

export default function DisplayNameForm({
  initialName,
  onSaved,
}: {
  initialName: string;
  onSaved(): void;
}): ReactElement {
  const editUser = useEditUser();
  const [displayName, setDisplayName] = useState(initialName);

  function submitForm(): void {
    editUser.mutate({ displayName }, { onSuccess: onSaved });
  }

  return (
    <>
      <ScrollContent>
        <TextField
          label="Name"
          hint="Hosts see it with your entries, and it’s printed on invoices and receipts."
          value={displayName}
          onChangeText={setDisplayName}
          maxLength={MAX_NAME_LENGTH}
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        <ErrorNotice error={editUser.error} />
      </ScrollContent>
      <ActionBar>
        <Button
          label="Save name"
          isLoading={editUser.isPending}
          onPress={submitForm}
        />
      </ActionBar>
    </>
  );
}

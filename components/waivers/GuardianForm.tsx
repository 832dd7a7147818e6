import { useState, type ReactElement } from "react";
import EmailField from "@/components/sign-in/EmailField";
import ActionBar from "@/components/ui/ActionBar";
import Button from "@/components/ui/Button";
import ErrorNotice from "@/components/ui/ErrorNotice";
import ScrollContent from "@/components/ui/ScrollContent";
import Text from "@/components/ui/Text";
import { useIsOnline } from "@/lib/api/connectivity";
import { hasErrorCode } from "@/lib/api/errors";
import { formatEntrants } from "@/lib/entries/labels";
import type { Entry } from "@/lib/entries/queries";
import { useShowToast } from "@/lib/toast";
import { useRequestSignature } from "@/lib/waivers/mutations";

interface GuardianFormProps {
  entry: Entry;
  previousEmail: string | null;
  onSent(): void;
}

export default function GuardianForm({
  entry,
  previousEmail,
  onSent,
}: GuardianFormProps): ReactElement {
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const [email, setEmail] = useState(previousEmail ?? "");
  const request = useRequestSignature(entry.id);
  const isEmailInvalid = hasErrorCode(request.error, "validation_failed");

  function sendRequest(): void {
    if (request.isPending) return;
    request.mutate(email, {
      onSuccess({ waiver }) {
        showToast({ message: `Waiver sent to ${waiver?.signerEmail}` });
        onSent();
      },
    });
  }

  return (
    <>
      <ScrollContent>
        <Text color="muted">
          We’ll email a link to read and sign the waiver for{" "}
          {formatEntrants(entry)}. They don’t need an account.
        </Text>
        <EmailField
          label="Guardian’s email"
          value={email}
          onChangeText={setEmail}
          onSubmitEditing={sendRequest}
          error={
            isEmailInvalid
              ? "Enter an email address like name@example.com."
              : null
          }
          hint={
            previousEmail
              ? "Sending again stops the earlier link from working."
              : undefined
          }
          placeholder="name@example.com"
          autoFocus
          enterKeyHint="send"
        />
        {!isEmailInvalid && <ErrorNotice error={request.error} />}
      </ScrollContent>
      <ActionBar>
        <Button
          label="Send waiver"
          icon="send"
          isLoading={request.isPending}
          disabledReason={isOnline ? null : "You’re offline. Connect to send."}
          onPress={sendRequest}
        />
      </ActionBar>
    </>
  );
}

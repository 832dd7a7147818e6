import { useState, type ReactElement } from "react";
import Button from "@/components/ui/Button";
import ErrorNotice from "@/components/ui/ErrorNotice";
import { useSendEmailCode } from "@/lib/sign-in/queries";
import { getEmailError } from "@/lib/sign-in/validation";
import EmailField from "./EmailField";

interface EmailFormProps {
  email: string;
  onEmailChange(email: string): void;
  onCodeSent(): void;
}

export default function EmailForm({
  email,
  onEmailChange,
  onCodeSent,
}: EmailFormProps): ReactElement {
  const sendCode = useSendEmailCode();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const emailError = getEmailError(email);

  function submitForm(): void {
    setIsSubmitted(true);
    if (!emailError && !sendCode.isPending)
      sendCode.mutate(email, { onSuccess: onCodeSent });
  }

  return (
    <>
      <EmailField
        value={email}
        onChangeText={onEmailChange}
        error={isSubmitted ? emailError : null}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={sendCode.error} />
      <Button
        label="Email me a code"
        isLoading={sendCode.isPending}
        onPress={submitForm}
      />
    </>
  );
}

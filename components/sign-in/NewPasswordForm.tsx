import { useState, type ReactElement } from "react";
import Button from "@/components/ui/Button";
import ErrorNotice from "@/components/ui/ErrorNotice";
import { getCredentialErrors } from "@/lib/sign-in/errors";
import { getCodeError, getNewPasswordError } from "@/lib/sign-in/validation";
import CodeField from "./CodeField";
import PasswordField from "./PasswordField";

/** What proves that the user owns the account. A signed-in user's first password needs nothing. */
export type PasswordProof = "code" | "current_password" | "none";

interface NewPasswordFormProps {
  proof: PasswordProof;
  isSaving: boolean;
  error: Error | null;
  /** `proofValue` is the code or the current password. */
  onSubmit(password: string, proofValue: string): void;
}

function getProofError(proof: PasswordProof, value: string): string | null {
  if (proof === "code") return getCodeError(value);
  return proof === "current_password" && !value
    ? "Enter your current password."
    : null;
}

export default function NewPasswordForm({
  proof,
  isSaving,
  error,
  onSubmit,
}: NewPasswordFormProps): ReactElement {
  const [proofValue, setProofValue] = useState("");
  const [password, setPassword] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const refusals = getCredentialErrors(error);
  const proofError = isSubmitted ? getProofError(proof, proofValue) : null;
  const passwordError = isSubmitted ? getNewPasswordError(password) : null;

  function submitForm(): void {
    setIsSubmitted(true);
    if (
      getProofError(proof, proofValue) ||
      getNewPasswordError(password) ||
      isSaving
    )
      return;
    onSubmit(password, proofValue);
  }

  return (
    <>
      {proof === "code" && (
        <CodeField
          value={proofValue}
          onChange={setProofValue}
          error={proofError ?? refusals.code}
        />
      )}
      {proof === "current_password" && (
        <PasswordField
          label="Current password"
          value={proofValue}
          onChangeText={setProofValue}
          error={
            proofError ??
            (refusals.currentPassword && "That isn’t your current password.")
          }
        />
      )}
      <PasswordField
        label="New password"
        isNew
        value={password}
        onChangeText={setPassword}
        error={passwordError ?? refusals.newPassword}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={refusals.form} />
      <Button label="Save password" isLoading={isSaving} onPress={submitForm} />
    </>
  );
}

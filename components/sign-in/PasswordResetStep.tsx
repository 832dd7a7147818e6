import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import { useResetPassword, type NewSession } from "@/lib/sign-in/queries";
import NewPasswordForm from "./NewPasswordForm";
import ResendCodeButton from "./ResendCodeButton";
import StepHeading from "./StepHeading";

interface PasswordResetStepProps {
  email: string;
  onSignedIn(session: NewSession): void;
  onBack(): void;
}

export default function PasswordResetStep({
  email,
  onSignedIn,
  onBack,
}: PasswordResetStepProps): ReactElement {
  const resetPassword = useResetPassword(email);
  return (
    <>
      <StepHeading
        title="Choose a new password"
        message={`We sent a code to ${email}. It works for 10 minutes.`}
      />
      <NewPasswordForm
        proof="code"
        isSaving={resetPassword.isPending}
        error={resetPassword.error}
        onSubmit={(password, code) =>
          resetPassword.mutate({ password, code }, { onSuccess: onSignedIn })
        }
      />
      <ResendCodeButton email={email} onSent={resetPassword.reset} />
      <Button
        label="Use a different email"
        variant="plain"
        isCompact
        onPress={onBack}
      />
    </>
  );
}

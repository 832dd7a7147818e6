import { useState, type ReactElement } from "react";
import NewPasswordForm, {
  type PasswordProof,
} from "@/components/sign-in/NewPasswordForm";
import ResendCodeButton from "@/components/sign-in/ResendCodeButton";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import ErrorNotice from "@/components/ui/ErrorNotice";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import ScrollContent from "@/components/ui/ScrollContent";
import Text from "@/components/ui/Text";
import { useChangePassword, type User } from "@/lib/account/queries";
import { navigateBack } from "@/lib/navigation";
import { useUser } from "@/lib/session/hooks";
import { useSendEmailCode } from "@/lib/sign-in/queries";
import { useShowToast } from "@/lib/toast";

const INTRODUCTION_BY_PROOF: Record<PasswordProof, string> = {
  none: "With a password, you can sign in without waiting for an email. Codes keep working too.",
  current_password:
    "Changing your password signs you out on your other devices.",
  code: "We’ve emailed you a code to use instead of your current password. It works for 10 minutes.",
};

export default function PasswordScreen(): ReactElement {
  const userQuery = useUser();
  return (
    <Screen title="Password" subtitle={userQuery.data?.email}>
      <QueryBoundary query={userQuery}>
        {(user) => <PasswordEditor user={user} />}
      </QueryBoundary>
    </Screen>
  );
}

function PasswordEditor({ user }: { user: User }): ReactElement {
  const showToast = useShowToast();
  const changePassword = useChangePassword();
  const sendCode = useSendEmailCode();
  const [proof, setProof] = useState<PasswordProof>(
    user.hasPassword ? "current_password" : "none",
  );

  function savePassword(password: string, proofValue: string): void {
    const change = {
      password,
      currentPassword: proof === "current_password" ? proofValue : undefined,
      code: proof === "code" ? proofValue : undefined,
    };
    changePassword.mutate(change, {
      onSuccess() {
        showToast({ message: "Password saved" });
        navigateBack();
      },
    });
  }

  function switchToCode(): void {
    changePassword.reset();
    sendCode.mutate(user.email, { onSuccess: () => setProof("code") });
  }

  return (
    <ScrollContent>
      <Card isPadded>
        <Text color="muted">{INTRODUCTION_BY_PROOF[proof]}</Text>
        <NewPasswordForm
          key={proof}
          proof={proof}
          isSaving={changePassword.isPending}
          error={changePassword.error}
          onSubmit={savePassword}
        />
        <ErrorNotice error={sendCode.error} />
        {proof === "current_password" && (
          <Button
            label="Forgot password?"
            variant="secondary"
            isLoading={sendCode.isPending}
            onPress={switchToCode}
          />
        )}
        {proof === "code" && (
          <ResendCodeButton email={user.email} onSent={changePassword.reset} />
        )}
      </Card>
    </ScrollContent>
  );
}

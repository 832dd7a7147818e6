import { useRef, useState, type ReactElement } from "react";
import type { TextInput } from "react-native";
import Button from "@/components/ui/Button";
import ErrorNotice from "@/components/ui/ErrorNotice";
import { getCredentialErrors } from "@/lib/sign-in/errors";
import {
  useCreateSession,
  useSendEmailCode,
  type NewSession,
} from "@/lib/sign-in/queries";
import { getEmailError } from "@/lib/sign-in/validation";
import EmailField from "./EmailField";
import PasswordField from "./PasswordField";
import StepHeading from "./StepHeading";

interface PasswordStepProps {
  email: string;
  onEmailChange(email: string): void;
  onSignedIn(session: NewSession): void;
  onResetCodeSent(): void;
  onBack(): void;
}

export default function PasswordStep({
  email,
  onEmailChange,
  onSignedIn,
  onResetCodeSent,
  onBack,
}: PasswordStepProps): ReactElement {
  const createSession = useCreateSession();
  const sendCode = useSendEmailCode();
  const passwordRef = useRef<TextInput>(null);
  const [password, setPassword] = useState("");
  const [lastAction, setLastAction] = useState<"sign_in" | "reset" | null>(
    null,
  );
  const emailError = getEmailError(email);
  const passwordError = password ? null : "Enter your password.";
  const errors = getCredentialErrors(
    lastAction === "reset" ? sendCode.error : createSession.error,
  );

  function submitForm(): void {
    setLastAction("sign_in");
    if (emailError || passwordError || createSession.isPending) return;
    createSession.mutate(
      { method: "password", email, password },
      { onSuccess: onSignedIn },
    );
  }

  function sendResetCode(): void {
    setLastAction("reset");
    if (!emailError) sendCode.mutate(email, { onSuccess: onResetCodeSent });
  }

  return (
    <>
      <StepHeading
        title="Welcome back"
        message="Sign in with your email and password."
      />
      <EmailField
        value={email}
        onChangeText={onEmailChange}
        error={lastAction ? emailError : null}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        label="Password"
        value={password}
        onChangeText={setPassword}
        error={
          lastAction === "sign_in"
            ? (passwordError ?? errors.currentPassword)
            : null
        }
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={errors.form} />
      <Button
        label="Sign in"
        isLoading={createSession.isPending}
        onPress={submitForm}
      />
      <Button
        label="Forgot password?"
        variant="secondary"
        isLoading={sendCode.isPending}
        onPress={sendResetCode}
      />
      <Button
        label="Use a code instead"
        variant="plain"
        isCompact
        onPress={onBack}
      />
    </>
  );
}

import { useState, type ReactElement } from "react";
import Button from "@/components/ui/Button";
import ErrorNotice from "@/components/ui/ErrorNotice";
import { hasErrorCode } from "@/lib/api/errors";
import { getCredentialErrors } from "@/lib/sign-in/errors";
import { useCreateSession, type NewSession } from "@/lib/sign-in/queries";
import { getCodeError } from "@/lib/sign-in/validation";
import CodeField from "./CodeField";
import ResendCodeButton from "./ResendCodeButton";
import StepHeading from "./StepHeading";

interface CodeStepProps {
  email: string;
  linkToken?: string;
  onSignedIn(session: NewSession): void;
  onBack(): void;
}

export default function CodeStep({
  email,
  linkToken,
  onSignedIn,
  onBack,
}: CodeStepProps): ReactElement {
  const createSession = useCreateSession();
  const [code, setCode] = useState("");
  const [lengthError, setLengthError] = useState<string | null>(null);
  const errors = getCredentialErrors(createSession.error);

  function submitCode(submittedCode: string): void {
    setLengthError(getCodeError(submittedCode));
    if (getCodeError(submittedCode) || createSession.isPending) return;
    createSession.mutate(
      { method: "email_code", email, code: submittedCode, linkToken },
      {
        onSuccess: onSignedIn,
        onError(error) {
          if (hasErrorCode(error, "email_code_incorrect", "email_code_expired"))
            setCode("");
        },
      },
    );
  }

  function changeCode(newCode: string): void {
    setCode(newCode);
    setLengthError(null);
    if (newCode !== code && !getCodeError(newCode)) submitCode(newCode);
  }

  return (
    <>
      <StepHeading
        title="Check your email"
        message={`We sent a code to ${email}. It works for 10 minutes.`}
      />
      <CodeField
        value={code}
        onChange={changeCode}
        error={lengthError ?? errors.code}
      />
      <ErrorNotice error={errors.form} />
      <Button
        label="Continue"
        isLoading={createSession.isPending}
        onPress={() => submitCode(code)}
      />
      <ResendCodeButton email={email} onSent={createSession.reset} />
      <Button
        label="Use a different email"
        variant="plain"
        isCompact
        onPress={onBack}
      />
    </>
  );
}

import type { ReactElement } from "react";
import { useRequireSession } from "@/lib/session/hooks";
import Button from "./Button";
import EmptyState from "./EmptyState";
import type { IconName } from "./Icon";

interface SignInPromptProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The guest state of a screen that needs an account. */
export default function SignInPrompt(props: SignInPromptProps): ReactElement {
  const requireSession = useRequireSession();
  return (
    <EmptyState {...props}>
      <Button label="Sign in" onPress={requireSession} />
    </EmptyState>
  );
}

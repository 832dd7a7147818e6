import type { ReactElement } from "react";
import Screen from "@/components/ui/Screen";

export default function SignInScreen(): ReactElement {
  return (
    <Screen title="Sign In" isTabRoot>
      {null}
    </Screen>
  );
}

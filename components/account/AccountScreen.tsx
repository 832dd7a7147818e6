import type { ReactElement } from "react";
import Screen from "@/components/ui/Screen";

export default function AccountScreen(): ReactElement {
  return (
    <Screen title="Account" isTabRoot>
      {null}
    </Screen>
  );
}

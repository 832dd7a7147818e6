import type { ReactElement } from "react";
import Screen from "@/components/ui/Screen";

export default function MyCompsScreen(): ReactElement {
  return (
    <Screen title="My Comps" isTabRoot>
      {null}
    </Screen>
  );
}

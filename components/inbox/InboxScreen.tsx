import type { ReactElement } from "react";
import Screen from "@/components/ui/Screen";

export default function InboxScreen(): ReactElement {
  return (
    <Screen title="Inbox" isTabRoot>
      {null}
    </Screen>
  );
}

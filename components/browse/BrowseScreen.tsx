import type { ReactElement } from "react";
import Screen from "@/components/ui/Screen";

export default function BrowseScreen(): ReactElement {
  return (
    <Screen title="Browse" isTabRoot>
      {null}
    </Screen>
  );
}

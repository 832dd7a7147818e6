import type { ReactElement } from "react";
import Screen from "@/components/ui/Screen";

export default function ScheduleScreen(): ReactElement {
  return (
    <Screen title="Schedule" isTabRoot>
      {null}
    </Screen>
  );
}

import type { ReactElement } from "react";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import { useAlertArea } from "@/lib/alerts/queries";
import AlertAreaForm from "./AlertAreaForm";

export default function AlertSetupScreen(): ReactElement {
  const query = useAlertArea();
  return (
    <Screen title="Alert Setup" query={query}>
      <QueryBoundary query={query}>
        {(area) => <AlertAreaForm savedArea={area} />}
      </QueryBoundary>
    </Screen>
  );
}

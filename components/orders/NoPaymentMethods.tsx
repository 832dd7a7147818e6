import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import ScrollContent from "@/components/ui/ScrollContent";
import { useComposeHostEmail } from "@/lib/competitions/host-email";
import { useCompetition } from "@/lib/competitions/queries";

export default function NoPaymentMethods({
  competitionId,
}: {
  competitionId: string;
}): ReactElement {
  const competition = useCompetition(competitionId).data;
  const composeHostEmail = useComposeHostEmail();
  return (
    <ScrollContent>
      <EmptyState
        icon="card"
        tone="warning"
        title="No way to pay in the app"
        message="This competition can’t take your payment here at the moment. Contact the host to arrange it."
      >
        {competition && (
          <Button
            label="Contact the host"
            icon="mail"
            onPress={() => composeHostEmail(competition)}
          />
        )}
      </EmptyState>
    </ScrollContent>
  );
}

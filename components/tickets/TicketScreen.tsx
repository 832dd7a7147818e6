import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import IconButton from "@/components/ui/IconButton";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import ScrollContent from "@/components/ui/ScrollContent";
import Skeleton from "@/components/ui/Skeleton";
import { useIsOnline } from "@/lib/api/connectivity";
import { useShareDocument } from "@/lib/files/share-document";
import { radii } from "@/lib/theme";
import { useMaximumBrightness } from "@/lib/tickets/maximum-brightness";
import { useTickets, type Ticket } from "@/lib/tickets/queries";
import TicketPager from "./TicketPager";

export default function TicketScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTickets();
  const [shownId, setShownId] = useState(id);
  const ticket = query.data?.find((candidate) => candidate.id === shownId);
  if (ticket)
    return (
      <TicketView ticket={ticket} onChange={(next) => setShownId(next.id)} />
    );

  return (
    <Screen title="Ticket" query={query}>
      <QueryBoundary
        query={query}
        skeleton={<Skeleton height={480} radius={radii.card} />}
      >
        {() => (
          <ScrollContent onRefresh={query.refetch}>
            <EmptyState
              icon="ticket"
              tone="warning"
              title="This ticket isn’t available"
              message="It may have been refunded or cancelled, or it belongs to another account."
            >
              <Button
                label="See your tickets"
                onPress={() => router.dismissTo("/tickets")}
              />
            </EmptyState>
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function TicketView({
  ticket,
  onChange,
}: {
  ticket: Ticket;
  onChange(ticket: Ticket): void;
}): ReactElement {
  useMaximumBrightness();
  const query = useTickets();
  const isOnline = useIsOnline();
  const { shareDocument, isSharing } = useShareDocument();
  const { competition } = ticket;
  const tickets = (query.data ?? []).filter(
    ({ competitionId }) => competitionId === competition.id,
  );
  const index = tickets.findIndex(({ id }) => id === ticket.id);

  function sharePdf(): void {
    shareDocument({
      path: `/competitions/${competition.id}/tickets.pdf`,
      fileName: `${competition.name} tickets.pdf`,
    });
  }

  return (
    <Screen
      title={
        tickets.length > 1
          ? `Ticket ${index + 1} of ${tickets.length}`
          : "Ticket"
      }
      subtitle={competition.name}
      query={query}
      actions={
        <IconButton
          icon="share"
          label="Share tickets"
          isDisabled={!isOnline || isSharing}
          onPress={sharePdf}
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <TicketPager tickets={tickets} index={index} onChange={onChange} />
        <Button
          variant="secondary"
          icon="pdf"
          label="Download tickets as PDF"
          isLoading={isSharing}
          disabledReason={
            isOnline ? null : "Connect to download. The QR code works offline."
          }
          onPress={sharePdf}
        />
      </ScrollContent>
    </Screen>
  );
}

import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import ListSkeleton from "@/components/ui/ListSkeleton";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import ScrollContent from "@/components/ui/ScrollContent";
import Skeleton from "@/components/ui/Skeleton";
import { navigateBack } from "@/lib/navigation";
import { radii } from "@/lib/theme";
import { useTicketOffer } from "@/lib/tickets/queries";
import TicketOrderForm from "./TicketOrderForm";

export default function BuyTicketsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTicketOffer(id);
  const skeleton = (
    <>
      <Skeleton height={200} radius={radii.card} />
      <ListSkeleton rowCount={3} />
    </>
  );
  return (
    <Screen
      title="Buy tickets"
      subtitle={query.data?.competition.name}
      query={query}
    >
      <QueryBoundary query={query} skeleton={skeleton}>
        {(offer) =>
          offer.items.length > 0 ? (
            <TicketOrderForm offer={offer} onRefresh={query.refetch} />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <EmptyState
                icon="ticket"
                title="No tickets on sale"
                message={
                  offer.isOnSale
                    ? "The host hasn’t put any tickets on sale yet. Check back nearer the day."
                    : "This competition isn’t selling tickets here."
                }
              >
                <Button
                  variant="secondary"
                  label="Back to the competition"
                  onPress={navigateBack}
                />
              </EmptyState>
            </ScrollContent>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

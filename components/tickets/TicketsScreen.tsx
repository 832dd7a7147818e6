import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import BrowseButton from "@/components/browse/BrowseButton";
import Badge from "@/components/ui/Badge";
import CardSegment from "@/components/ui/CardSegment";
import EmptyState from "@/components/ui/EmptyState";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import SectionHeading from "@/components/ui/SectionHeading";
import { useNow } from "@/lib/clock";
import { usePullToRefresh } from "@/lib/pull-to-refresh";
import { formatCount } from "@/lib/text";
import { spacing } from "@/lib/theme";
import { useUnpaidTicketOrders } from "@/lib/tickets/purchase";
import { useTickets } from "@/lib/tickets/queries";
import { buildTicketRows, type TicketListRow } from "@/lib/tickets/ticket-rows";
import CompetitionHeading from "./CompetitionHeading";
import UnpaidTicketOrders from "./UnpaidTicketOrders";

export default function TicketsScreen(): ReactElement {
  const query = useTickets();
  const unpaidOrders = useUnpaidTicketOrders();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const now = useNow();
  const subtitle = query.data?.length
    ? `${formatCount(query.data.length, "ticket")} saved on this phone`
    : null;
  return (
    <Screen title="Tickets" subtitle={subtitle} query={query}>
      <QueryBoundary query={query}>
        {(tickets) => (
          <FlashList
            {...pullToRefresh}
            data={buildTicketRows(tickets, now)}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.kind}
            renderItem={({ item }) => <TicketRow row={item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
              unpaidOrders.length > 0 ? (
                <View style={styles.unpaidOrders}>
                  <UnpaidTicketOrders orders={unpaidOrders} />
                  <SectionHeading title="Your tickets" />
                </View>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="ticket"
                title="No tickets yet"
                message={
                  unpaidOrders.length > 0
                    ? "Your tickets appear here as soon as they’re paid for."
                    : "Buy spectator tickets from a competition’s page. They’re kept here, and work offline."
                }
              >
                <BrowseButton />
              </EmptyState>
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function TicketRow({ row }: { row: TicketListRow }): ReactElement {
  if (row.kind === "heading") {
    return (
      <View style={styles.heading}>
        <SectionHeading title={row.title} />
      </View>
    );
  }
  if (row.kind === "competition") {
    return (
      <CardSegment isFirst isLast={false}>
        <CompetitionHeading competition={row.competition} />
      </CardSegment>
    );
  }
  const { ticket, position, ticketCount } = row;
  const isLast = position === ticketCount;
  return (
    <CardSegment
      isFirst={false}
      isLast={isLast}
      style={isLast && styles.lastTicket}
    >
      <ListRow
        leading={
          <IconTile icon="ticket" tone={ticket.usedAt ? "neutral" : "accent"} />
        }
        title={ticket.type}
        subtitle={`Ticket ${position} of ${ticketCount}`}
        trailing={
          ticket.usedAt ? <Badge label="Used" tone="neutral" /> : undefined
        }
        onPress={() => router.push(`/tickets/${ticket.id}`)}
      />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  unpaidOrders: { gap: spacing.md, paddingBottom: spacing.md },
  heading: { paddingBottom: spacing.md },
  lastTicket: { marginBottom: spacing.md },
});

import { hasFinished } from "@/lib/competitions/entry-window";
import type { Ticket } from "./queries";

export type TicketListRow =
  | { kind: "heading"; key: string; title: string }
  | { kind: "competition"; key: string; competition: Ticket["competition"] }
  | {
      kind: "ticket";
      key: string;
      ticket: Ticket;
      position: number;
      ticketCount: number;
    };

interface TicketGroup {
  competition: Ticket["competition"];
  tickets: Ticket[];
}

function groupByCompetition(tickets: Ticket[]): TicketGroup[] {
  const groups = new Map<string, TicketGroup>();
  for (const ticket of tickets) {
    const { competition } = ticket;
    const group = groups.get(competition.id) ?? { competition, tickets: [] };
    group.tickets.push(ticket);
    groups.set(competition.id, group);
  }
  return [...groups.values()].sort((first, second) =>
    first.competition.startsAt.localeCompare(second.competition.startsAt),
  );
}

function buildGroupRows({
  competition,
  tickets,
}: TicketGroup): TicketListRow[] {
  return [
    { kind: "competition", key: competition.id, competition },
    ...tickets.map((ticket, index): TicketListRow => ({
      kind: "ticket",
      key: ticket.id,
      ticket,
      position: index + 1,
      ticketCount: tickets.length,
    })),
  ];
}

/** The soonest competition comes first, and finished ones follow under a heading, newest first. */
export function buildTicketRows(
  tickets: Ticket[],
  now: number,
): TicketListRow[] {
  const hasEnded = ({ competition }: TicketGroup): boolean =>
    hasFinished(competition, now);
  const groups = groupByCompetition(tickets);
  const upcomingRows = groups
    .filter((group) => !hasEnded(group))
    .flatMap(buildGroupRows);
  const pastRows = groups.filter(hasEnded).reverse().flatMap(buildGroupRows);
  if (pastRows.length === 0) return upcomingRows;
  return [
    ...upcomingRows,
    { kind: "heading", key: "past", title: "Past competitions" },
    ...pastRows,
  ];
}

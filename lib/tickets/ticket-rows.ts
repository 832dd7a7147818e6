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

function groupByCompetition(tickets: Ticket[]): Ticket[][] {
  const groups = new Map<string, Ticket[]>();
  for (const ticket of tickets) {
    const group = groups.get(ticket.competitionId) ?? [];
    group.push(ticket);
    groups.set(ticket.competitionId, group);
  }
  return [...groups.values()].sort((first, second) =>
    first[0].competition.startsAt.localeCompare(second[0].competition.startsAt),
  );
}

function buildGroupRows(tickets: Ticket[]): TicketListRow[] {
  const { competition } = tickets[0];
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
  const hasEnded = ([ticket]: Ticket[]): boolean =>
    Date.parse(ticket.competition.endsAt) <= now;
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

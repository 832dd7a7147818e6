import type { Ticket } from "./queries";
import { buildTicketRows } from "./ticket-rows";

const NOW = Date.parse("2027-05-10T00:00:00Z");

function createTicket(id: string, month: string) {
  const competition = {
    id: month,
    startsAt: `2027-${month}-01T00:00:00Z`,
    endsAt: `2027-${month}-20T00:00:00Z`,
  };
  return { id, competitionId: month, competition } as Ticket;
}

test("a running competition comes first, then upcoming ones, then finished ones from the newest", () => {
  const tickets = ["03", "07", "05", "04"].map((month) =>
    createTicket(`ticket-${month}`, month),
  );

  const rows = buildTicketRows(tickets, NOW).filter(
    ({ kind }) => kind !== "ticket",
  );

  expect(rows.map(({ key }) => key)).toEqual(["05", "07", "past", "04", "03"]);
});

test("tickets are numbered within their competition", () => {
  const tickets = [
    createTicket("a", "07"),
    createTicket("b", "08"),
    createTicket("c", "07"),
  ];

  const rows = buildTicketRows(tickets, NOW);

  expect(rows.find(({ key }) => key === "c")).toMatchObject({
    position: 2,
    ticketCount: 2,
  });
});

import {
  createHostClient,
  createPublishedCompetition,
  type TestUser,
} from "./factories";

type Server = { url: string };
type TicketType = { id: string; competitionId: string };

export function createTicketType(
  server: Server,
  competitionId: string,
  overrides: object = {},
) {
  return createHostClient(server).post(
    `/host/competitions/${competitionId}/ticket-types`,
    {
      name: "Adult day pass",
      priceMinor: 1500,
      capacity: 100,
      ...overrides,
    },
  );
}

/** A new competition that sells one type of ticket. */
export async function createTicketSale(
  server: Server,
  competition: object = {},
  ticketType: object = {},
) {
  const { id } = await createPublishedCompetition(server, {
    ticketsEnabled: true,
    ...competition,
  });
  return createTicketType(server, id, ticketType);
}

export function holdTickets(
  user: TestUser,
  ticketType: TicketType,
  qty: number,
) {
  return user.client.post("/ticket-orders", {
    competitionId: ticketType.competitionId,
    tickets: [{ ticketTypeId: ticketType.id, qty }],
  });
}

/** Pays by card, and returns the order's tickets. */
export async function buyTickets(
  user: TestUser,
  ticketType: TicketType,
  qty: number,
) {
  const order = await holdTickets(user, ticketType, qty);
  await user.client.post(`/orders/${order.id}/payments`, {
    method: "card",
    cardToken: "tok_approved",
  });
  const { items } = await user.client.get("/tickets");
  return items.filter(({ orderId }) => orderId === order.id);
}

import { getInstant } from "../clock.ts";
import { getHostCompetition } from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { createId } from "../database/id.ts";
import { createReadableCode } from "../database/tokens.ts";
import {
  createCompetitionLoader,
  toCompetitionReference,
} from "../entries/service.ts";
import { ApiError, requireFound } from "../http/errors.ts";
import {
  findIssuedTicket,
  insertReservedTicket,
  listIssuedTickets,
  updateReservedToIssued,
  updateUnusedToVoid,
  updateUsedAt,
} from "./repository.ts";
import type { Ticket } from "./schemas.ts";

/** About 59 random bits, and short enough to type at the door when a scan fails. */
const QR_PAYLOAD_LENGTH = 12;

interface TicketOrder {
  id: string;
  userId: string;
  competitionId: string;
}

export function getTickets(context: Context, userId: string): Ticket[] {
  const loadCompetition = createCompetitionLoader(context);
  return listIssuedTickets(context.database, userId).map((ticket) => ({
    ...ticket,
    competition: loadCompetition(ticket.competitionId),
  }));
}

/** The caller has checked the type's remaining capacity. */
export function reserveTickets(
  context: Context,
  { id: orderId, userId, competitionId }: TicketOrder,
  ticketTypeId: string,
  ticketCount: number,
): void {
  for (let index = 0; index < ticketCount; index += 1) {
    insertReservedTicket(context.database, {
      id: createId(),
      orderId,
      userId,
      competitionId,
      ticketTypeId,
      qrPayload: createReadableCode(QR_PAYLOAD_LENGTH),
    });
  }
}

export function issueTickets(context: Context, order: TicketOrder): void {
  updateReservedToIssued(context.database, order.id);
  context.realtime.invalidateUser(order.userId, ["tickets"]);
}

/** Releases the capacity of the order's tickets, except those already used. */
export function voidTickets(context: Context, order: TicketOrder): void {
  updateUnusedToVoid(context.database, order.id);
  context.realtime.invalidateUser(order.userId, ["tickets"]);
}

export function redeemTicket(
  context: Context,
  hostId: string,
  competitionId: string,
  qrPayload: string,
): Ticket {
  return context.database.transaction(() => {
    const competition = getHostCompetition(context, hostId, competitionId);
    const ticket = requireFound(
      findIssuedTicket(context.database, competitionId, qrPayload),
      "Ticket",
      qrPayload,
    );
    if (ticket.usedAt) {
      throw new ApiError(
        "ticket_already_used",
        `Ticket ${ticket.id} was redeemed at ${ticket.usedAt}`,
        { usedAt: ticket.usedAt, type: ticket.type },
      );
    }
    const usedAt = getInstant(context.clock);
    updateUsedAt(context.database, ticket.id, usedAt);
    context.realtime.invalidateUser(ticket.userId, ["tickets"]);
    return {
      ...ticket,
      usedAt,
      competition: toCompetitionReference(context, competition),
    };
  });
}

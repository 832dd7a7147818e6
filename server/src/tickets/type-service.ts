import { getInstant } from "../clock.ts";
import type { Competition } from "../competitions/schemas.ts";
import {
  getHostCompetition,
  getPublishedCompetition,
} from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { createId } from "../database/id.ts";
import { toCompetitionReference } from "../entries/service.ts";
import { ApiError, assertWithinLimit, requireFound } from "../http/errors.ts";
import {
  MAX_TICKETS_PER_TYPE_AND_ORDER,
  type TicketOffer,
  type TicketType,
  type TicketTypeInput,
} from "./schemas.ts";
import {
  findTicketType,
  listTicketTypes,
  upsertTicketType,
} from "./type-repository.ts";

const MAX_TICKET_TYPES_PER_COMPETITION = 100;

export function areTicketsOnSale(
  context: Context,
  competition: Competition,
): boolean {
  return (
    competition.ticketsEnabled && getInstant(context.clock) < competition.endsAt
  );
}

export function getTicketTypes(
  context: Context,
  competitionId: string,
): TicketType[] {
  return listTicketTypes(context.database, competitionId);
}

export function getTicketOffer(
  context: Context,
  competitionId: string,
): TicketOffer {
  const competition = getPublishedCompetition(context, competitionId);
  const isOnSale = areTicketsOnSale(context, competition);
  return {
    competition: toCompetitionReference(context, competition),
    isOnSale,
    maxTicketsPerOrder: Math.min(
      competition.maxUnpaidTickets,
      MAX_TICKETS_PER_TYPE_AND_ORDER,
    ),
    items: isOnSale ? getTicketTypes(context, competitionId) : [],
  };
}

export function createTicketType(
  context: Context,
  hostId: string,
  competitionId: string,
  input: TicketTypeInput,
): TicketType {
  return context.database.transaction(() => {
    getHostCompetition(context, hostId, competitionId);
    assertWithinLimit(
      "ticketTypesPerCompetition",
      getTicketTypes(context, competitionId).length + 1,
      MAX_TICKET_TYPES_PER_COMPETITION,
    );
    const ticketType = { ...input, id: createId(), competitionId };
    upsertTicketType(context.database, ticketType);
    return { ...ticketType, remainingCapacity: input.capacity };
  });
}

export function editTicketType(
  context: Context,
  hostId: string,
  id: string,
  changes: Partial<TicketTypeInput>,
): TicketType {
  return context.database.transaction(() => {
    const stored = requireFound(
      findTicketType(context.database, id),
      "Ticket type",
      id,
    );
    getHostCompetition(context, hostId, stored.competitionId);
    const { occupiedCount, ...ticketType } = { ...stored, ...changes };
    if (ticketType.capacity < occupiedCount) {
      throw new ApiError(
        "invalid_state",
        `capacity must be at least the ${occupiedCount} tickets that are sold or held, received ${ticketType.capacity}`,
        { occupiedCount },
      );
    }
    upsertTicketType(context.database, ticketType);
    return {
      ...ticketType,
      remainingCapacity: ticketType.capacity - occupiedCount,
    };
  });
}

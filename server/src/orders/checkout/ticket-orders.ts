import { getPublishedCompetition } from "../../competitions/service.ts";
import type { Context } from "../../context.ts";
import {
  ApiError,
  assertWithinLimit,
  requireFound,
} from "../../http/errors.ts";
import { countReservedTickets } from "../../tickets/repository.ts";
import type { TicketType } from "../../tickets/schemas.ts";
import {
  areTicketsOnSale,
  getTicketTypes,
} from "../../tickets/type-service.ts";
import { createLine } from "../pricing.ts";
import type { OrderLine, TicketOrderInput } from "../schemas.ts";
import { findReplaceableOrder, type OrderPlan } from "./placement.ts";

type TicketSelection = Pick<OrderLine, "ticketTypeId" | "qty">;

/** Counts the tickets of one type, or of every type when `ticketTypeId` is omitted. */
function countTickets(
  selections: TicketSelection[],
  ticketTypeId?: string,
): number {
  return selections
    .filter((item) => !ticketTypeId || item.ticketTypeId === ticketTypeId)
    .reduce((count, { qty }) => count + qty, 0);
}

function createTicketLine(
  ticketType: TicketType,
  qty: number,
  heldCount: number,
): OrderLine {
  const remainingCapacity = ticketType.remainingCapacity + heldCount;
  if (qty > remainingCapacity) {
    throw new ApiError(
      "tickets_sold_out",
      `qty of ticket type ${ticketType.id} must be at most ${remainingCapacity}, received ${qty}`,
      {
        ticketTypeId: ticketType.id,
        ticketTypeName: ticketType.name,
        remainingCapacity,
      },
    );
  }
  return createLine({
    kind: "ticket",
    description: ticketType.name,
    unitPriceMinor: ticketType.priceMinor,
    qty,
    ticketTypeId: ticketType.id,
  });
}

export function planTicketOrder(
  context: Context,
  userId: string,
  { competitionId, tickets, replacesOrderId }: TicketOrderInput,
): OrderPlan {
  const competition = getPublishedCompetition(context, competitionId);
  if (!areTicketsOnSale(context, competition)) {
    throw new ApiError(
      "tickets_unavailable",
      `Competition ${competitionId} has ended or has ticketsEnabled false`,
    );
  }
  const editedOrder = findReplaceableOrder(
    context,
    { userId, competitionId, kind: "tickets" },
    replacesOrderId,
  );
  const heldLines = editedOrder?.lines ?? [];
  assertWithinLimit(
    "unpaidTickets",
    countReservedTickets(context.database, userId, competitionId) -
      countTickets(heldLines) +
      countTickets(tickets),
    competition.maxUnpaidTickets,
  );

  const ticketTypes = getTicketTypes(context, competitionId);
  const ticketTypeIds = new Set(tickets.map((item) => item.ticketTypeId));
  const chargeLines = [...ticketTypeIds].map((id) =>
    createTicketLine(
      requireFound(
        ticketTypes.find((ticketType) => ticketType.id === id),
        "Ticket type",
        id,
      ),
      countTickets(tickets, id),
      countTickets(heldLines, id),
    ),
  );
  return {
    userId,
    competition,
    kind: "tickets",
    chargeLines,
    replacedOrders: editedOrder ? [editedOrder] : [],
  };
}

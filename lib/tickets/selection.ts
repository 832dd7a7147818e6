import type { Order } from "@/lib/orders/queries";
import type { TicketOffer } from "./queries";

/** The chosen quantity by ticket type id. */
export type TicketQuantities = Record<string, number>;

export interface TicketChoice {
  ticketType: TicketOffer["items"][number];
  /** Includes what the user's own held order occupies. */
  availableCount: number;
  qty: number;
}

/** A quantity never exceeds what is available, also when tickets sell while the user chooses. */
export function buildTicketChoices(
  ticketTypes: TicketOffer["items"],
  quantities: TicketQuantities,
  heldLines: Pick<Order["lines"][number], "ticketTypeId" | "qty">[],
): TicketChoice[] {
  return ticketTypes.map((ticketType) => {
    const heldLine = heldLines.find(
      ({ ticketTypeId }) => ticketTypeId === ticketType.id,
    );
    const availableCount = ticketType.remainingCapacity + (heldLine?.qty ?? 0);
    const qty = Math.min(quantities[ticketType.id] ?? 0, availableCount);
    return { ticketType, availableCount, qty };
  });
}

export function sumTicketChoices(choices: TicketChoice[]): {
  ticketCount: number;
  totalMinor: number;
} {
  return {
    ticketCount: choices.reduce((count, { qty }) => count + qty, 0),
    totalMinor: choices.reduce(
      (sum, { ticketType, qty }) => sum + ticketType.priceMinor * qty,
      0,
    ),
  };
}

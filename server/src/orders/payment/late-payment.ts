import { findUser } from "../../auth/repository.ts";
import { getInstant } from "../../clock.ts";
import {
  getSection,
  getSectionAvailability,
} from "../../competitions/service.ts";
import type { Context } from "../../context.ts";
import {
  listOrderEntryRecords,
  updateEntryStatus,
  type EntryRecord,
} from "../../entries/repository.ts";
import { getTicketTypes } from "../../tickets/type-service.ts";
import { loadCheckout, type Checkout } from "../checkout/checkout.ts";
import {
  omitChargedFees,
  retainLinesOfEntries,
} from "../checkout/entry-lines.ts";
import { groupPerformerIdsBySection } from "../checkout/entry-validation.ts";
import { findCode } from "../codes/repository.ts";
import { hasUsesLeft } from "../codes/service.ts";
import { getChargeLines, priceLines } from "../pricing.ts";
import type { OrderRecord } from "../repository.ts";
import type { OrderLine } from "../schemas.ts";
import { confirmOrder, reserveOrderItems } from "../transitions.ts";

/** Takes capacity again for each of the order's expired entries that still fits. */
function restoreEntries(
  context: Context,
  checkout: Checkout,
  orderId: string,
): EntryRecord[] {
  const idsBySectionId = groupPerformerIdsBySection(checkout.activeEntries);
  const restoredEntries: EntryRecord[] = [];
  for (const entry of listOrderEntryRecords(context.database, orderId)) {
    const section = getSection(context, entry.sectionId);
    const canRestore =
      entry.withdrawalReason === "hold_expired" &&
      !getSectionAvailability(context, section).isFull &&
      entry.performerIds.every(
        (id) =>
          checkout.profilesById.has(id) &&
          !idsBySectionId.get(section.id)?.has(id),
      );
    if (!canRestore) continue;
    updateEntryStatus(context.database, {
      id: entry.id,
      status: "paid",
      withdrawalReason: null,
    });
    restoredEntries.push(entry);
  }
  return restoredEntries;
}

function restoreLines(
  context: Context,
  checkout: Checkout,
  order: OrderRecord,
): OrderLine[] {
  const chargeLines = getChargeLines(order.lines);
  switch (order.kind) {
    case "entries":
      return retainLinesOfEntries(
        omitChargedFees(chargeLines, checkout.activeOrders),
        restoreEntries(context, checkout, order.id),
      );
    case "extras":
      return retainLinesOfEntries(chargeLines, checkout.activeEntries);
    case "tickets": {
      const ticketTypes = getTicketTypes(context, order.competitionId);
      return chargeLines.filter((line) =>
        ticketTypes.some(
          ({ id, remainingCapacity }) =>
            id === line.ticketTypeId && line.qty <= remainingCapacity,
        ),
      );
    }
  }
}

function areCodesAvailable(context: Context, order: OrderRecord): boolean {
  return order.codes.every(({ id }) => {
    const code = findCode(context.database, id);
    return code !== undefined && hasUsesLeft(code);
  });
}

/**
 * Confirms what still fits of an order that was paid after its hold expired, and reprices it.
 * Returns undefined when nothing does.
 */
export function restoreExpiredOrder(
  context: Context,
  order: OrderRecord,
): OrderRecord | undefined {
  const isAccountDeleted = !findUser(context.database, order.userId);
  if (isAccountDeleted) return undefined;
  const checkout = loadCheckout(context, order.userId, order.competitionId);
  if (checkout.competition.endsAt <= getInstant(context.clock))
    return undefined;
  if (!areCodesAvailable(context, order)) return undefined;
  // The host can delete an extra once no order holds it.
  const extraIds = new Set<string | null>(checkout.extras.map(({ id }) => id));
  const chargeLines = restoreLines(context, checkout, order).filter(
    (line) => line.kind !== "extra" || extraIds.has(line.extraId),
  );
  if (chargeLines.length === 0) return undefined;
  const restoredOrder = { ...order, ...priceLines(chargeLines, order.codes) };
  reserveOrderItems(context, restoredOrder);
  return confirmOrder(context, restoredOrder);
}

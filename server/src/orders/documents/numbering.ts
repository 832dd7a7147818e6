import { getInstant } from "../../clock.ts";
import { getPublishedCompetition } from "../../competitions/service.ts";
import type { Context } from "../../context.ts";
import type { Host } from "../../hosts/schemas.ts";
import { getHost } from "../../hosts/service.ts";
import {
  findBuyer,
  incrementDocumentSequence,
  type OrderRecord,
  type Parties,
} from "../repository.ts";

const PREFIXES = { invoice: "INV", receipt: "REC" };

/** `INV-000042`. Call inside the transaction that stores it, so that the sequence has no gap. */
export function allocateDocumentNumber(
  context: Context,
  hostId: string,
  kind: "invoice" | "receipt",
): string {
  const sequence = incrementDocumentSequence(context.database, hostId, kind);
  return `${PREFIXES[kind]}-${String(sequence).padStart(6, "0")}`;
}

export function getParties(
  context: Context,
  order: OrderRecord,
  { name, email, address, country, taxNumber }: Host,
): Parties {
  if (order.parties) return order.parties;
  return {
    seller: { name, email, address, country, taxNumber },
    buyer: findBuyer(context.database, order.userId),
  };
}

/** Returns the order with a receipt number, which it keeps through later payments. */
export function assignReceipt(
  context: Context,
  order: OrderRecord,
): OrderRecord {
  if (order.receiptNumber) return order;
  const { hostId } = getPublishedCompetition(context, order.competitionId);
  return {
    ...order,
    parties: getParties(context, order, getHost(context, hostId)),
    receiptNumber: allocateDocumentNumber(context, hostId, "receipt"),
    paidAt: getInstant(context.clock),
  };
}

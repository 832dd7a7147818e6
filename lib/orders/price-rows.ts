import type { Schemas } from "@/lib/api/types";

type OrderLine = Schemas["OrderLine"];

interface PriceRow {
  label: string;
  amountMinor: number;
  isDiscount: boolean;
}

/** One row for all entry fees, then one per extra, compulsory fee, ticket type and discount. */
export function summariseLines(lines: OrderLine[]): PriceRow[] {
  const groups = new Map<string, OrderLine>();
  for (const line of lines) {
    const key =
      line.kind === "entry"
        ? line.kind
        : (line.extraId ?? line.ticketTypeId ?? line.kind);
    const group = groups.get(key);
    groups.set(
      key,
      group
        ? {
            ...group,
            qty: group.qty + line.qty,
            amountMinor: group.amountMinor + line.amountMinor,
          }
        : line,
    );
  }
  return [...groups.values()].map((group) => ({
    label: getRowLabel(group),
    amountMinor: group.amountMinor,
    isDiscount: group.kind === "discount",
  }));
}

function getRowLabel({ kind, description, qty }: OrderLine): string {
  if (kind === "entry") return qty === 1 ? "Entry fee" : "Entry fees";
  return qty === 1 ? description : `${description} × ${qty}`;
}

/** The money that has moved or is still to move, where the total alone does not say it. */
export function listBalanceRows(
  order: Schemas["Order"],
): Omit<PriceRow, "isDiscount">[] {
  const isPartlyPaid = order.state === "pending" && order.paidMinor > 0;
  return [
    { label: "Already credited", amountMinor: order.creditedMinor },
    { label: "Paid", amountMinor: order.paidMinor },
    {
      label: "Still to pay",
      amountMinor: isPartlyPaid ? order.outstandingMinor : 0,
    },
    { label: "Refund due", amountMinor: order.refundDueMinor },
    { label: "Refunded", amountMinor: order.refundedMinor },
  ].filter(({ amountMinor }) => amountMinor > 0);
}

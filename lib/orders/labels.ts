import type { Schemas } from "@/lib/api/types";
import { formatMoney, type Currency } from "@/lib/money";
import { formatCount } from "@/lib/text";
import type { OrderSummary } from "./queries";

export const PAYMENT_METHOD_NAMES: Record<Schemas["PaymentMethod"], string> = {
  card: "Card",
  instalment: "Instalments",
  invoice: "Bank transfer",
};

/** `3 entries`, `1 extra` or `2 tickets` */
export function formatOrderItems({ kind, itemCount }: OrderSummary): string {
  const singular = { entries: "entry", extras: "extra", tickets: "ticket" }[
    kind
  ];
  return formatCount(itemCount, singular, kind);
}

/** `10% off`, `$5.00 off`, or what an access code allows. */
export function describeCode(
  { kind, percentOff, amountOffMinor }: Schemas["AppliedCode"],
  currency: Currency,
): string {
  if (percentOff) return `${percentOff}% off`;
  if (amountOffMinor) return `${formatMoney(amountOffMinor, currency)} off`;
  return { early: "Early entry", late: "Late entry", discount: "No discount" }[
    kind
  ];
}

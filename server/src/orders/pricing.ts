import type { Host } from "../hosts/schemas.ts";
import type { Country } from "../http/fields.ts";
import type { AppliedCode } from "./codes/schemas.ts";
import type { OrderLine, Quote } from "./schemas.ts";

const TAX_LABELS: Record<Country, string> = {
  NZ: "GST",
  AU: "GST",
  GB: "VAT",
  US: "Sales tax",
};

/** Above £250, a UK VAT invoice must show the buyer's address. */
const SIMPLIFIED_VAT_INVOICE_LIMIT_MINOR = 25_000;

export type Price = Pick<Quote, "lines" | "totalMinor">;
type Tax = Pick<Quote, "taxLabel" | "taxRatePercent">;

export function createLine(
  fields: Pick<OrderLine, "kind" | "description" | "unitPriceMinor"> &
    Partial<OrderLine>,
): OrderLine {
  const qty = fields.qty ?? 1;
  return {
    detail: null,
    entryIndex: null,
    entryId: null,
    extraId: null,
    performerId: null,
    ticketTypeId: null,
    ...fields,
    qty,
    amountMinor: fields.unitPriceMinor * qty,
  };
}

export function sumAmounts(lines: OrderLine[]): number {
  return lines.reduce((sum, line) => sum + line.amountMinor, 0);
}

export function getChargeLines(lines: OrderLine[]): OrderLine[] {
  return lines.filter((line) => line.kind !== "discount");
}

export function isReduction(code: AppliedCode): boolean {
  return Boolean(code.percentOff || code.amountOffMinor);
}

/** Appends the discount line, so that the lines always sum to the total. */
export function priceLines(
  chargeLines: OrderLine[],
  codes: AppliedCode[],
): Price {
  const subtotalMinor = sumAmounts(chargeLines);
  const code = codes.find(isReduction);
  const discountMinor = code ? calculateDiscount(subtotalMinor, code) : 0;
  if (!code || discountMinor === 0) {
    return { lines: chargeLines, totalMinor: subtotalMinor };
  }
  const discountLine = createLine({
    kind: "discount",
    description: code.percentOff
      ? `${code.code} · ${code.percentOff}% off`
      : code.code,
    unitPriceMinor: -discountMinor,
  });
  return {
    lines: [...chargeLines, discountLine],
    totalMinor: subtotalMinor - discountMinor,
  };
}

function calculateDiscount(subtotalMinor: number, code: AppliedCode): number {
  if (code.percentOff) {
    return Math.round((subtotalMinor * code.percentOff) / 100);
  }
  return Math.min(subtotalMinor, code.amountOffMinor ?? 0);
}

/** Only a registered host, which has a tax number, may show tax. */
export function getHostTax(host: Host): Tax {
  if (!host.taxNumber || !host.taxRatePercent) {
    return { taxLabel: null, taxRatePercent: null };
  }
  return {
    taxLabel: TAX_LABELS[host.country],
    taxRatePercent: host.taxRatePercent,
  };
}

export function calculateIncludedTax(amountMinor: number, tax: Tax): number {
  const ratePercent = tax.taxRatePercent ?? 0;
  return Math.round((amountMinor * ratePercent) / (100 + ratePercent));
}

export function isBillingAddressRequired(order: Price & Tax): boolean {
  return (
    order.taxLabel === TAX_LABELS.GB &&
    order.totalMinor > SIMPLIFIED_VAT_INVOICE_LIMIT_MINOR
  );
}

export function getPriceBreakdown(
  order: Price & Tax,
): Pick<Quote, "subtotalMinor" | "discountMinor" | "taxMinor"> {
  const subtotalMinor = sumAmounts(getChargeLines(order.lines));
  return {
    subtotalMinor,
    discountMinor: subtotalMinor - order.totalMinor,
    taxMinor: calculateIncludedTax(order.totalMinor, order),
  };
}

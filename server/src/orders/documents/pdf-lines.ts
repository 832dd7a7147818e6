import { formatMoney } from "../../http/format.ts";
import type { PdfBlock, PdfColumn } from "../../pdf/content.ts";
import {
  calculateIncludedTax,
  getChargeLines,
  getPriceBreakdown,
} from "../pricing.ts";
import type { OrderRecord } from "../repository.ts";
import { getOutstandingMinor } from "../service.ts";

function createAmountColumn(label: string): PdfColumn {
  return { label, width: 76, align: "right" };
}

export function buildLineTable(order: OrderRecord): PdfBlock {
  const { currency } = order;
  // A UK VAT invoice states each unit price without VAT, and the rate.
  const showsNetPrices = order.taxLabel === "VAT";
  const priceColumns = showsNetPrices
    ? [createAmountColumn("Unit, net"), createAmountColumn("VAT rate")]
    : [createAmountColumn("Unit price")];

  function getPriceCells(unitPriceMinor: number): string[] {
    if (!showsNetPrices) return [formatMoney(unitPriceMinor, currency)];
    const netMinor =
      unitPriceMinor - calculateIncludedTax(unitPriceMinor, order);
    return [formatMoney(netMinor, currency), `${order.taxRatePercent}%`];
  }

  return {
    kind: "table",
    columns: [
      { label: "Description" },
      { label: "Qty", width: 40, align: "right" },
      ...priceColumns,
      createAmountColumn("Amount"),
    ],
    rows: getChargeLines(order.lines).map((line) => [
      { text: line.description, detail: line.detail },
      String(line.qty),
      ...getPriceCells(line.unitPriceMinor),
      formatMoney(line.amountMinor, currency),
    ]),
  };
}

export function buildTotals(order: OrderRecord): PdfBlock {
  const { taxLabel, totalMinor, currency } = order;
  const { subtotalMinor, taxMinor } = getPriceBreakdown(order);
  const totals: Extract<PdfBlock, { kind: "totals" }>["totals"] = [];

  function addRow(label: string, amountMinor: number, isStrong = false): void {
    totals.push({ label, value: formatMoney(amountMinor, currency), isStrong });
  }

  const discountLine = order.lines.find(({ kind }) => kind === "discount");
  if (discountLine) {
    addRow("Subtotal", subtotalMinor);
    addRow(discountLine.description, discountLine.amountMinor);
  }
  addRow(`Total (${currency})`, totalMinor, true);
  if (taxLabel === "VAT") addRow("Total excluding VAT", totalMinor - taxMinor);
  if (taxLabel) {
    addRow(`Includes ${taxLabel} at ${order.taxRatePercent}%`, taxMinor);
  }
  if (order.paidMinor > 0) addRow("Received", order.paidMinor);
  if (order.refundedMinor > 0) addRow("Refunded", order.refundedMinor);
  if (order.refundDueMinor > 0)
    addRow("Refund due", order.refundDueMinor, true);
  if (order.state === "pending" && order.paidMinor > 0) {
    addRow("Still to pay", getOutstandingMinor(order), true);
  }
  return { kind: "totals", totals };
}

export function buildCreditNote(order: OrderRecord): PdfBlock[] {
  const { creditedMinor, totalMinor, currency } = order;
  if (creditedMinor === 0) return [];
  const firstTotal = formatMoney(totalMinor + creditedMinor, currency);
  return [
    {
      kind: "paragraph",
      isMuted: true,
      text: `First invoiced at ${firstTotal}. ${formatMoney(creditedMinor, currency)} was credited for withdrawn entries, which are no longer listed.`,
    },
  ];
}

import { formatFullDateRange } from "../../competitions/date-range.ts";
import type { Competition } from "../../competitions/schemas.ts";
import { getPublishedCompetition } from "../../competitions/service.ts";
import type { Context } from "../../context.ts";
import { ApiError } from "../../http/errors.ts";
import type { Country, PaymentMethod } from "../../http/fields.ts";
import { formatDate, formatMoney, formatVenueDate } from "../../http/format.ts";
import type { PdfBlock, PdfContent, PdfFact } from "../../pdf/content.ts";
import { getPageSize } from "../../pdf/render.ts";
import { listPayments, listRefunds } from "../payment/repository.ts";
import type { OrderRecord, Parties } from "../repository.ts";
import { getOutstandingMinor } from "../service.ts";
import { buildCreditNote, buildLineTable, buildTotals } from "./pdf-lines.ts";

const TAX_NUMBER_LABELS: Record<Country, string> = {
  NZ: "GST number",
  AU: "ABN",
  GB: "VAT number",
  US: "Tax ID",
};

const METHOD_LABELS: Record<PaymentMethod, string> = {
  card: "Card",
  instalment: "Instalments",
  invoice: "Bank transfer",
};

export function getTransferFacts(order: OrderRecord): PdfFact[] {
  return [
    ...(order.bankDetails ?? []),
    { label: "Reference", value: order.bankReference ?? "" },
  ];
}

function joinLines(...lines: (string | null)[]): string {
  return lines.filter(Boolean).join("\n");
}

function getPartyFacts(
  { seller, buyer }: Parties,
  order: OrderRecord,
  competition: Competition,
): PdfFact[] {
  const taxNumber =
    seller.taxNumber &&
    `${TAX_NUMBER_LABELS[seller.country]} ${seller.taxNumber}`;

  return [
    {
      label: "From",
      value: joinLines(seller.name, seller.address, seller.email, taxNumber),
    },
    {
      label: "To",
      value: joinLines(buyer.name, order.billingAddress, buyer.email),
    },
    {
      label: "For",
      value: joinLines(
        competition.name,
        competition.venueName,
        formatFullDateRange(competition),
      ),
    },
  ];
}

function buildDocument(
  order: OrderRecord & { parties: Parties },
  competition: Competition,
  document: {
    title: string;
    number: string;
    facts: PdfFact[];
    summary: PdfBlock[];
    appendix?: PdfBlock[];
  },
): PdfContent {
  const { seller } = order.parties;
  const partyFacts = getPartyFacts(order.parties, order, competition);
  return {
    title: document.title,
    subtitle: document.number,
    footer: `${seller.name} · Questions? ${seller.email}`,
    pageSize: getPageSize(seller.country),
    blocks: [
      { kind: "facts", facts: [...partyFacts, ...document.facts] },
      ...document.summary,
      ...buildCreditNote(order),
      buildLineTable(order),
      buildTotals(order),
      ...(document.appendix ?? []),
    ],
  };
}

function buildStatusBlock(order: OrderRecord): PdfBlock {
  const format = (amountMinor: number): string =>
    `${formatMoney(amountMinor, order.currency)} ${order.currency}`;
  switch (order.state) {
    case "pending":
      return {
        kind: "highlight",
        label: "Amount due",
        value: format(getOutstandingMinor(order)),
        detail: `Pay by bank transfer, with the reference ${order.bankReference}.`,
      };
    case "paid":
      return {
        kind: "highlight",
        label: "Paid",
        value: format(order.paidMinor),
      };
    case "refunded":
      return {
        kind: "highlight",
        label: "Refunded",
        value: format(order.refundedMinor),
      };
    case "failed":
      return { kind: "highlight", label: "Cancelled", value: "Nothing to pay" };
  }
}

function getTitles({ taxLabel }: OrderRecord): {
  invoice: string;
  receipt: string;
} {
  if (taxLabel === "VAT")
    return { invoice: "VAT invoice", receipt: "Receipt and VAT invoice" };
  if (taxLabel === "GST")
    return { invoice: "Tax invoice", receipt: "Receipt and tax invoice" };
  return { invoice: "Invoice", receipt: "Receipt" };
}

export function buildInvoicePdf(
  context: Context,
  order: OrderRecord,
): PdfContent {
  const { parties, invoiceNumber, invoiceDate, invoiceDueDate } = order;
  if (!parties || !invoiceNumber || !invoiceDate || !invoiceDueDate) {
    throw new ApiError("not_found", `Order ${order.id} has no invoice`);
  }
  const competition = getPublishedCompetition(context, order.competitionId);
  const transferBlocks: PdfBlock[] =
    order.state === "pending"
      ? [{ kind: "facts", facts: getTransferFacts(order) }]
      : [];
  return buildDocument({ ...order, parties }, competition, {
    title: getTitles(order).invoice,
    number: invoiceNumber,
    facts: [
      { label: "Invoice number", value: invoiceNumber },
      { label: "Issued", value: formatDate(invoiceDate) },
      { label: "Due", value: formatDate(invoiceDueDate) },
    ],
    summary: [buildStatusBlock(order), ...transferBlocks],
  });
}

function buildTransactionBlocks(
  context: Context,
  order: OrderRecord,
  timeZone: string,
): PdfBlock[] {
  const payments = listPayments(context.database, order.id)
    .filter(({ state }) => state === "succeeded")
    .map((payment) => ({ ...payment, label: METHOD_LABELS[payment.method] }));
  const refunds = listRefunds(context.database, order.id).map((refund) => ({
    ...refund,
    label: "Refund",
    amountMinor: -refund.amountMinor,
  }));
  const transactions = [...payments, ...refunds];
  if (transactions.length < 2) return [];
  return [
    { kind: "heading", text: "Payments" },
    {
      kind: "table",
      columns: [
        { label: "Date" },
        { label: "Method" },
        { label: "Amount", width: 90, align: "right" },
      ],
      rows: transactions.map(({ createdAt, label, amountMinor }) => [
        formatVenueDate(createdAt, timeZone),
        label,
        formatMoney(amountMinor, order.currency),
      ]),
    },
  ];
}

export function buildReceiptPdf(
  context: Context,
  order: OrderRecord,
): PdfContent {
  const { parties, receiptNumber, paidAt, method } = order;
  if (!parties || !receiptNumber || !paidAt) {
    throw new ApiError("not_found", `Order ${order.id} has no receipt`);
  }
  const competition = getPublishedCompetition(context, order.competitionId);
  // Without an invoice, the receipt is the buyer's only tax document.
  const isTaxDocument = !order.invoiceNumber && order.state === "paid";
  const invoiceFacts = order.invoiceNumber
    ? [{ label: "Invoice number", value: order.invoiceNumber }]
    : [];
  return buildDocument({ ...order, parties }, competition, {
    title: isTaxDocument ? getTitles(order).receipt : "Receipt",
    number: receiptNumber,
    facts: [
      { label: "Receipt number", value: receiptNumber },
      { label: "Date", value: formatVenueDate(paidAt, competition.timeZone) },
      { label: "Paid by", value: method ? METHOD_LABELS[method] : "No charge" },
      ...invoiceFacts,
    ],
    summary: [buildStatusBlock(order)],
    appendix: buildTransactionBlocks(context, order, competition.timeZone),
  });
}

import { getInstant } from "../../clock.ts";
import { getPublishedCompetition } from "../../competitions/service.ts";
import type { Context, Job } from "../../context.ts";
import { getHost } from "../../hosts/service.ts";
import { formatDate, formatMoney, getVenueDate } from "../../http/format.ts";
import { notifyUser } from "../../notifications/service.ts";
import { renderPdf } from "../../pdf/render.ts";
import {
  listUnsentInvoiceIds,
  updateOrder,
  type OrderRecord,
} from "../repository.ts";
import { getOrderRecord, getOutstandingMinor } from "../service.ts";
import { setHold } from "../transitions.ts";
import { formatBankDetails } from "./bank-details.ts";
import { allocateDocumentNumber, getParties } from "./numbering.ts";
import { buildInvoicePdf, getTransferFacts } from "./pdf.ts";

const PAYMENT_TERM_MINUTES = 7 * 24 * 60;

/** Rendering a PDF is asynchronous, so it cannot be part of the transaction that issues it. */
export const invoiceMailJob: Job = {
  name: "send_invoices",
  intervalSeconds: 30,
  run: sendUnsentInvoices,
};

/** Returns the order marked for the job, which starts after the commit. */
export function requestInvoiceMail(
  context: Context,
  order: OrderRecord,
): OrderRecord {
  context.database.afterCommit(
    () => void context.jobRunner.runJob(invoiceMailJob.name),
  );
  return { ...order, isInvoiceMailPending: true };
}

export function issueInvoice(context: Context, order: OrderRecord): void {
  const { hostId, startDate, timeZone } = getPublishedCompetition(
    context,
    order.competitionId,
  );
  const host = getHost(context, hostId);
  const invoiceNumber = allocateDocumentNumber(context, hostId, "invoice");
  const invoiceDate = getVenueDate(getInstant(context.clock), timeZone);
  const termEndDate = getVenueDate(
    getInstant(context.clock, PAYMENT_TERM_MINUTES),
    timeZone,
  );
  const dueDate = termEndDate < startDate ? termEndDate : startDate;
  setHold(
    context,
    {
      ...requestInvoiceMail(context, order),
      method: "invoice",
      parties: getParties(context, order, host),
      invoiceNumber,
      invoiceDate,
      invoiceDueDate: dueDate > invoiceDate ? dueDate : invoiceDate,
      bankReference: invoiceNumber.replace("-", ""),
      bankDetails: host.bankAccount && formatBankDetails(host.bankAccount),
    },
    null,
  );
}

async function sendUnsentInvoices(context: Context): Promise<void> {
  for (const orderId of listUnsentInvoiceIds(context.database)) {
    if (context.jobRunner.isStopped()) return;
    const rendered = getOrderRecord(context, orderId);
    const pdf = await renderPdf(buildInvoicePdf(context, rendered));
    context.database.transaction(() => {
      const order = getOrderRecord(context, orderId);
      // A withdrawal during rendering has requested another run, which sends the new total.
      if (order.totalMinor !== rendered.totalMinor) return;
      updateOrder(context.database, { ...order, isInvoiceMailPending: false });
      if (order.state === "pending") notifyInvoice(context, order, pdf);
    });
  }
}

function notifyInvoice(
  context: Context,
  order: OrderRecord,
  pdf: Buffer,
): void {
  const { invoiceNumber, invoiceDueDate, bankReference, currency } = order;
  const amount = formatMoney(getOutstandingMinor(order), currency);
  const deadline = invoiceDueDate ? ` by ${formatDate(invoiceDueDate)}` : "";
  notifyUser(context, {
    userId: order.userId,
    type: "invoice",
    competitionId: order.competitionId,
    title: `Invoice ${invoiceNumber} ${order.creditedMinor > 0 ? "updated" : "issued"}`,
    body: `Please pay ${amount} (${currency}) by bank transfer${deadline}, with the reference ${bankReference}.`,
    target: { kind: "order", id: order.id },
    deduplicationKey: `invoice:${order.id}:${order.totalMinor}`,
    mail: {
      facts: getTransferFacts(order),
      attachment: { name: `${invoiceNumber}.pdf`, content: pdf },
    },
  });
}

import { joinParts } from "../common/text.ts";
import type { Context } from "../context.ts";
import { createId } from "../database/id.ts";
import { formatMoney } from "../http/format.ts";
import { enqueueMail } from "../mail/outbox.ts";
import { getCompetitionMailContent } from "../notifications/delivery.ts";
import { notifyUser } from "../notifications/service.ts";
import { findBuyer, type OrderRecord } from "./repository.ts";

const CONFIRMATION_TEXTS = {
  entries: {
    heading: "You’re entered",
    nextStep: "Open My Comps in the app to see what is left to prepare.",
  },
  extras: {
    heading: "Your extras are confirmed",
    nextStep: "They are listed with the entry in My Comps.",
  },
  tickets: {
    heading: "Your tickets are ready",
    nextStep: "Open Tickets in the app’s Account tab to show them at the door.",
  },
};

export function mailConfirmation(context: Context, order: OrderRecord): void {
  const { email } = findBuyer(context.database, order.userId);
  if (!email) return;
  const competitionContent = getCompetitionMailContent(
    context,
    order.competitionId,
  );
  const { heading, nextStep } = CONFIRMATION_TEXTS[order.kind];
  enqueueMail(context, {
    to: email,
    userId: order.userId,
    subject: joinParts([heading, competitionContent.overline]),
    content: {
      ...competitionContent,
      heading,
      paragraphs: [`${nextStep} Your receipt is under Payments.`],
      facts: [
        ...order.lines.map(({ description, detail, qty, amountMinor }) => ({
          label: qty > 1 ? `${description} × ${qty}` : description,
          detail,
          value: formatMoney(amountMinor, order.currency),
        })),
        {
          label: `Total (${order.currency})`,
          value: formatMoney(order.totalMinor, order.currency),
          isStrong: true,
        },
      ],
    },
  });
}

/** For a change that the user did not watch happen: goes to the inbox and by email. */
export function notifyOrderChange(
  context: Context,
  order: OrderRecord,
  title: string,
  sentences: string[],
): void {
  const refundSentence =
    order.refundDueMinor > 0 &&
    `${order.parties?.seller.name} owes you a refund of ${formatMoney(order.refundDueMinor, order.currency)}.`;
  notifyUser(context, {
    userId: order.userId,
    type: "payment",
    competitionId: order.competitionId,
    title,
    body: [...sentences, refundSentence].filter(Boolean).join(" "),
    target: { kind: "order", id: order.id },
    // The change and its message share a transaction, so there is no repeat to detect.
    deduplicationKey: `payment:${createId()}`,
  });
}

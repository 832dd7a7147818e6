import { getInstant } from "../clock.ts";
import type { Context, Job } from "../context.ts";
import { createId } from "../database/id.ts";
import { renderMailHtml, renderMailText, type MailContent } from "./content.ts";
import {
  finishMail,
  insertMail,
  listDueMail,
  listPendingMailIds,
  scheduleRetry,
  type OutboxRow,
} from "./repository.ts";

const PRIORITY_RANKS = { urgent: 0, normal: 1, bulk: 2 };
const DEFAULT_LIFETIME_MINUTES = 3 * 24 * 60;
const MAX_RETRY_DELAY_MINUTES = 60;
/** Urgent mail waits for at most one batch. Matches nodemailer's default pool size. */
const BATCH_SIZE = 5;

export interface OutgoingMail {
  to: string;
  subject: string;
  content: MailContent;
  /** The account whose inbox shows the delivery state. */
  userId?: string;
  priority?: keyof typeof PRIORITY_RANKS;
  attachment?: { name: string; content: Buffer };
  /** Retries stop after this time, because the mail would be useless or misleading. */
  lifetimeMinutes?: number;
}

export const mailDeliveryJob: Job = {
  name: "deliver_mail",
  intervalSeconds: 15,
  run: deliverDueMail,
};

/** Stores the mail in the open transaction, and returns its id. Delivery starts after the commit. */
export function enqueueMail(context: Context, mail: OutgoingMail): string {
  const id = createId();
  insertMail(context.database, {
    id,
    userId: mail.userId ?? null,
    recipient: mail.to,
    subject: mail.subject,
    content: JSON.stringify(mail.content),
    attachmentName: mail.attachment?.name ?? null,
    attachmentContent: mail.attachment?.content ?? null,
    priority: PRIORITY_RANKS[mail.priority ?? "normal"],
    createdAt: getInstant(context.clock),
    expiresAt: getInstant(
      context.clock,
      mail.lifetimeMinutes ?? DEFAULT_LIFETIME_MINUTES,
    ),
  });
  context.database.afterCommit(
    () => void context.jobRunner.runJob(mailDeliveryJob.name),
  );
  return id;
}

/** Erases the undelivered mail of an account that is being deleted. */
export function deleteMailData(
  context: Context,
  userId: string,
  email: string,
): void {
  for (const id of listPendingMailIds(context.database, userId, email))
    finishMail(context.database, id, "failed");
}

async function deliverDueMail(context: Context): Promise<void> {
  while (!context.jobRunner.isStopped()) {
    const batch = listDueMail(
      context.database,
      getInstant(context.clock),
      BATCH_SIZE,
    );
    if (batch.length === 0) return;
    const attempts = await Promise.all(
      batch.map(async (row) => ({
        row,
        outcome: await attemptDelivery(context, row),
      })),
    );
    context.database.transaction(() => {
      for (const { row, outcome } of attempts)
        recordOutcome(context, row, outcome);
    });
  }
}

type DeliveryOutcome = "sent" | "failed" | "retry";

async function attemptDelivery(
  context: Context,
  row: OutboxRow,
): Promise<DeliveryOutcome> {
  if (row.expiresAt <= getInstant(context.clock)) return "failed";
  const content = JSON.parse(row.content) as MailContent;
  try {
    await context.mailer.send({
      to: row.recipient,
      replyTo: content.replyTo,
      subject: row.subject,
      text: renderMailText(content),
      html: renderMailHtml(content, context.config.publicUrl),
      headers: content.footerLink && {
        "List-Unsubscribe": `<${content.footerLink.url}>`,
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
      },
      attachments:
        row.attachmentName && row.attachmentContent
          ? [{ filename: row.attachmentName, content: row.attachmentContent }]
          : [],
    });
    return "sent";
  } catch (error) {
    // The error's message can quote the recipient's address, so only its codes are logged.
    const { code, responseCode = 0 } = error as {
      code?: string;
      responseCode?: number;
    };
    context.logger.warn(
      { mailId: row.id, code, responseCode },
      "mail delivery failed",
    );
    // A 5xx is permanent, except for EAUTH, which an operator fixes in the configuration.
    return responseCode >= 500 && code !== "EAUTH" ? "failed" : "retry";
  }
}

function recordOutcome(
  context: Context,
  row: OutboxRow,
  outcome: DeliveryOutcome,
): void {
  if (outcome === "retry") {
    const delayMinutes = Math.min(
      2 ** row.attemptCount / 2,
      MAX_RETRY_DELAY_MINUTES,
    );
    scheduleRetry(
      context.database,
      row.id,
      getInstant(context.clock, delayMinutes),
    );
  } else {
    finishMail(context.database, row.id, outcome);
  }
  const wasShownAsNotSent = row.attemptCount > 0;
  const isShownAsNotSent = outcome !== "sent";
  if (row.userId && wasShownAsNotSent !== isShownAsNotSent) {
    context.realtime.invalidateUser(row.userId, ["messages", "entries"]);
  }
}

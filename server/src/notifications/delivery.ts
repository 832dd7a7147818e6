import { getInstant } from "../clock.ts";
import { joinParts } from "../common/text.ts";
import { getShareUrl } from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { createId } from "../database/id.ts";
import { createToken, hashToken } from "../database/tokens.ts";
import type { MailContent } from "../mail/content.ts";
import { enqueueMail, type OutgoingMail } from "../mail/outbox.ts";
import {
  findRecipientEmail,
  findSender,
  insertMessage,
} from "./message-repository.ts";
import { getPreference } from "./preferences.ts";
import {
  notificationTypeSchema,
  type MessageTarget,
  type MessageType,
  type NotificationType,
} from "./schemas.ts";
import { createUnsubscribeLink } from "./unsubscribe.ts";

const ALL_CHANNELS = { push: true, email: true, inApp: true };

/** The phone schedules these in advance, so the push feed would raise them a second time. */
const PHONE_SCHEDULED_TYPES: MessageType[] = ["on_stage", "entries_open"];

export interface Notification {
  type: Exclude<MessageType, "waiver_mail">;
  competitionId: string | null;
  /** Every channel shows the competition's name beside the title. */
  title: string;
  body: string;
  target: MessageTarget;
  /** An account receives one notification per key, whatever its type. */
  deduplicationKey: string;
  /** Replaces the parts of the email that are otherwise derived from `title` and `body`. */
  mail?: Partial<MailContent> &
    Partial<Pick<OutgoingMail, "subject" | "attachment" | "lifetimeMinutes">>;
}

function isNotificationType(type: MessageType): type is NotificationType {
  return (notificationTypeSchema.options as MessageType[]).includes(type);
}

/** Call inside a transaction, so that the message and its email are stored together. */
export function deliverNotification(
  context: Context,
  userId: string,
  notification: Notification,
  priority: OutgoingMail["priority"],
): void {
  const { mail: _mail, ...message } = notification;
  const { type, deduplicationKey } = notification;
  const to = findRecipientEmail(context.database, userId, deduplicationKey);
  if (!to) return;

  const isOptional = isNotificationType(type);
  const channels = isOptional
    ? getPreference(context, userId, type)
    : ALL_CHANNELS;
  const isPush = channels.push && !PHONE_SCHEDULED_TYPES.includes(type);
  if (!isPush && !channels.email && !channels.inApp) return;

  const id = createId();
  let mailId = null;
  let unsubscribeTokenHash = null;
  if (channels.email) {
    const mail = buildMail(context, notification);
    if (isOptional) {
      const token = createToken();
      unsubscribeTokenHash = hashToken(token);
      mail.content.footerLink = createUnsubscribeLink(context, type, token);
    }
    mailId = enqueueMail(context, { ...mail, to, userId, priority });
  }
  insertMessage(context.database, {
    ...message,
    id,
    userId,
    isInApp: channels.inApp,
    isPush,
    mailId,
    unsubscribeTokenHash,
    sentAt: getInstant(context.clock),
  });
  context.realtime.invalidateUser(userId, ["messages", "notifications"]);
}

/** The parts that every email about a competition shares. Empty when `competitionId` is null. */
export function getCompetitionMailContent(
  context: Context,
  competitionId: string | null,
): Pick<MailContent, "overline" | "action" | "replyTo"> {
  const sender = findSender(context.database, competitionId);
  if (!competitionId || !sender) return {};
  return {
    overline: sender.competitionName,
    action: {
      label: "Open in Sidestage",
      url: getShareUrl(context, competitionId),
    },
    replyTo: sender.hostEmail,
  };
}

function buildMail(
  context: Context,
  { competitionId, title, body, mail = {} }: Notification,
): Omit<OutgoingMail, "to"> {
  const { subject, attachment, lifetimeMinutes, ...content } = mail;
  const competitionContent = getCompetitionMailContent(context, competitionId);
  return {
    subject: subject ?? joinParts([title, competitionContent.overline]),
    attachment,
    lifetimeMinutes,
    content: {
      ...competitionContent,
      heading: title,
      paragraphs: body.split(/\n\s*\n/),
      ...content,
    },
  };
}

import type { Context } from "../context.ts";
import { hashToken } from "../database/tokens.ts";
import { findUnsubscribeSubject } from "./message-repository.ts";
import { editPreference, getPreference } from "./preferences.ts";
import type { NotificationType } from "./schemas.ts";

/** Each completes the phrase "emails about …". */
const TOPIC_BY_TYPE: Record<NotificationType, string> = {
  host_message: "messages from hosts",
  entries_open: "entries opening",
  schedule_out: "schedules",
  results_in: "results",
  on_stage: "who’s on stage next",
  new_comp: "new competitions",
};

export interface Subscription {
  topic: string;
  isSubscribed: boolean;
}

export function createUnsubscribeLink(
  context: Context,
  type: NotificationType,
  token: string,
): { label: string; url: string } {
  return {
    label: `Turn off emails about ${TOPIC_BY_TYPE[type]}`,
    url: `${context.config.publicUrl}/unsubscribe/${token}`,
  };
}

/** Changes nothing, because mail scanners open every link. */
export function findSubscription(
  context: Context,
  token: string,
): Subscription | undefined {
  const subject = findUnsubscribeSubject(context.database, hashToken(token));
  if (!subject) return undefined;
  return {
    topic: TOPIC_BY_TYPE[subject.type],
    isSubscribed: getPreference(context, subject.userId, subject.type).email,
  };
}

/** Turns off email for the token's type. Returns undefined for an unknown `token`. */
export function endSubscription(
  context: Context,
  token: string,
): Subscription | undefined {
  const subject = findUnsubscribeSubject(context.database, hashToken(token));
  if (!subject) return undefined;
  editPreference(context, subject.userId, subject.type, { email: false });
  return { topic: TOPIC_BY_TYPE[subject.type], isSubscribed: false };
}

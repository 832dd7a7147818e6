import { setImmediate } from "node:timers/promises";
import { getInstant } from "../clock.ts";
import type { Context, Job } from "../context.ts";
import { createId } from "../database/id.ts";
import {
  deleteBroadcast,
  dequeueRecipients,
  findOldestBroadcast,
  insertBroadcast,
  type BroadcastRow,
} from "./broadcast-repository.ts";
import { deliverNotification, type Notification } from "./delivery.ts";
import { deleteMessages, insertMessage } from "./message-repository.ts";
import { deletePreferences } from "./preference-repository.ts";
import type { MessageTarget } from "./schemas.ts";

/** Recipients per transaction, which bounds how long a broadcast blocks the event loop. */
const BROADCAST_CHUNK_SIZE = 100;

interface Broadcast extends Notification {
  userIds: string[];
  /** A broadcast is stored as JSON, which cannot hold an attachment. */
  mail?: Omit<NonNullable<Notification["mail"]>, "attachment">;
}

export const broadcastJob: Job = {
  name: "deliver_broadcasts",
  intervalSeconds: 15,
  run: deliverBroadcasts,
};

/** Delivers on the account's channels, in the caller's transaction when one is open. */
export function notifyUser(
  context: Context,
  { userId, ...notification }: Notification & { userId: string },
): void {
  context.database.transaction(() =>
    deliverNotification(context, userId, notification, "normal"),
  );
}

/** Stores the recipients now. Delivery starts after the commit, and resumes after a restart. */
export function notifyUsers(
  context: Context,
  { userIds, ...notification }: Broadcast,
): void {
  if (userIds.length === 0) return;
  context.database.transaction(() => {
    insertBroadcast(
      context.database,
      { id: createId(), notification: JSON.stringify(notification) },
      userIds,
    );
    context.database.afterCommit(
      () => void context.jobRunner.runJob(broadcastJob.name),
    );
  });
}

/** For an email to someone else: the account's inbox lists it while it cannot be sent. */
export function recordMailInInbox(
  context: Context,
  record: {
    userId: string;
    mailId: string;
    competitionId?: string;
    title: string;
    body: string;
    target: MessageTarget;
  },
): void {
  insertMessage(context.database, {
    ...record,
    id: createId(),
    type: "waiver_mail",
    competitionId: record.competitionId ?? null,
    deduplicationKey: `mail:${record.mailId}`,
    isInApp: false,
    isPush: false,
    unsubscribeTokenHash: null,
    sentAt: getInstant(context.clock),
  });
}

export function deleteNotificationData(context: Context, userId: string): void {
  deleteMessages(context.database, userId);
  deletePreferences(context.database, userId);
}

async function deliverBroadcasts(context: Context): Promise<void> {
  while (!context.jobRunner.isStopped()) {
    const broadcast = findOldestBroadcast(context.database);
    if (!broadcast) return;
    context.database.transaction(() => deliverNextChunk(context, broadcast));
    await setImmediate();
  }
}

/** Recipients leave the queue in the transaction that notifies them, so a crash loses and repeats none. */
function deliverNextChunk(context: Context, broadcast: BroadcastRow): void {
  const notification = JSON.parse(broadcast.notification) as Notification;
  const userIds = dequeueRecipients(
    context.database,
    broadcast.id,
    BROADCAST_CHUNK_SIZE,
  );
  for (const userId of userIds) {
    deliverNotification(context, userId, notification, "bulk");
  }
  if (userIds.length < BROADCAST_CHUNK_SIZE) {
    deleteBroadcast(context.database, broadcast.id);
  }
}

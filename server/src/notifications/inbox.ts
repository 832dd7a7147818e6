import { getInstant } from "../clock.ts";
import type { Context } from "../context.ts";
import { requireFound } from "../http/errors.ts";
import { createPage, type Page, type PageQuery } from "../http/pagination.ts";
import {
  countUnreadMessages,
  findMessage,
  findNewestMessageId,
  listInboxMessages,
  listUnreadPushMessages,
  updateInboxReadThrough,
  updateMessageDeletedAt,
  updateMessageRead,
} from "./message-repository.ts";
import type { Message, PushFeed } from "./schemas.ts";

/** A phone that was offline for weeks raises only the newest notifications. */
const MAX_PUSH_FEED_LENGTH = 20;
/** Sorts before every id. */
const INITIAL_PUSH_CURSOR = "0";

export function getMessages(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Page<Message> {
  const rows = listInboxMessages(context.database, userId, cursor, limit + 1);
  return createPage(rows, limit, (message) => message.id);
}

export function getMessage(
  context: Context,
  userId: string,
  messageId: string,
): Message {
  return requireFound(
    findMessage(context.database, userId, messageId),
    "Message",
    messageId,
  );
}

export function getUnreadCount(context: Context, userId: string): number {
  return countUnreadMessages(context.database, userId);
}

export function setMessageRead(
  context: Context,
  userId: string,
  messageId: string,
  read: boolean,
): Message {
  const message = getMessage(context, userId, messageId);
  updateMessageRead(context.database, messageId, read);
  context.realtime.invalidateUser(userId, ["messages"]);
  return { ...message, read };
}

/** A message newer than `newestMessageId` stays unread, because the user has not seen it listed. */
export function markInboxRead(
  context: Context,
  userId: string,
  newestMessageId: string,
): void {
  updateInboxReadThrough(context.database, userId, newestMessageId);
  context.realtime.invalidateUser(userId, ["messages"]);
}

export function setMessageDeleted(
  context: Context,
  userId: string,
  messageId: string,
  isDeleted: boolean,
): void {
  const deletedAt = isDeleted ? getInstant(context.clock) : null;
  requireFound(
    updateMessageDeletedAt(context.database, userId, messageId, deletedAt),
    "Message",
    messageId,
  );
  context.realtime.invalidateUser(userId, ["messages"]);
}

/** Without `after` the feed is empty, so that a phone's first sync is silent. */
export function getPushFeed(
  context: Context,
  userId: string,
  after: string | undefined,
): PushFeed {
  const cursor =
    findNewestMessageId(context.database, userId) ?? INITIAL_PUSH_CURSOR;
  const newestFirst = listUnreadPushMessages(
    context.database,
    userId,
    after ?? cursor,
    MAX_PUSH_FEED_LENGTH,
  );
  return { items: newestFirst.reverse(), cursor };
}

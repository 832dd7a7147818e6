import type { Database } from "../database/database.ts";
import type { Row } from "../database/row.ts";
import type { Message, NotificationType } from "./schemas.ts";

const MAIL_FAILURE = `(
  SELECT CASE
    WHEN state = 'failed' THEN 'failed'
    WHEN state = 'pending' AND attemptCount > 0 THEN 'retrying'
  END FROM mail_outbox WHERE mail_outbox.id = messages.mailId)`;

/** A message that went by email alone joins the inbox for as long as that email is not sent. */
const IS_IN_INBOX = `(isInApp OR ${MAIL_FAILURE} IS NOT NULL)`;

const SELECT_MESSAGES = `
  SELECT messages.id, userId, messages.type, competitionId, competitions.name AS competitionName,
    hosts.name AS hostName, title, body, target, sentAt, read, ${MAIL_FAILURE} AS mailFailure
  FROM messages
  LEFT JOIN competitions ON competitions.id = competitionId
  LEFT JOIN hosts ON hosts.id = competitions.hostId
  WHERE userId = :userId AND deletedAt IS NULL`;

interface NewMessage extends Omit<
  Message,
  "competitionName" | "hostName" | "read" | "mailFailure"
> {
  deduplicationKey: string;
  isInApp: boolean;
  isPush: boolean;
  mailId: string | null;
  unsubscribeTokenHash: string | null;
}

interface UnsubscribeSubject {
  userId: string;
  type: NotificationType;
}

function toMessage(row: Row<Message>): Message {
  return { ...row, target: JSON.parse(row.target), read: Boolean(row.read) };
}

export function insertMessage(database: Database, message: NewMessage): void {
  database.run(
    `INSERT INTO messages (id, userId, deduplicationKey, type, competitionId, title, body, target,
       isInApp, isPush, mailId, unsubscribeTokenHash, sentAt)
     VALUES (:id, :userId, :deduplicationKey, :type, :competitionId, :title, :body, :target,
       :isInApp, :isPush, :mailId, :unsubscribeTokenHash, :sentAt)`,
    message,
  );
}

/** Undefined when the account is deleted, or already has a message with `deduplicationKey`. */
export function findRecipientEmail(
  database: Database,
  userId: string,
  deduplicationKey: string,
): string | undefined {
  return database.get<{ email: string }>(
    `SELECT email FROM users WHERE id = :userId AND deletedAt IS NULL AND NOT EXISTS (
       SELECT 1 FROM messages WHERE userId = :userId AND deduplicationKey = :deduplicationKey)`,
    { userId, deduplicationKey },
  )?.email;
}

export function findSender(
  database: Database,
  competitionId: string | null,
): { competitionName: string; hostEmail: string } | undefined {
  return database.get(
    `SELECT competitions.name AS competitionName, hosts.email AS hostEmail
     FROM competitions JOIN hosts ON hosts.id = hostId WHERE competitions.id = :competitionId`,
    { competitionId },
  );
}

export function findMessage(
  database: Database,
  userId: string,
  id: string,
): Message | undefined {
  const row = database.get<Row<Message>>(
    `${SELECT_MESSAGES} AND messages.id = :id`,
    { userId, id },
  );
  return row && toMessage(row);
}

/** Newest first. */
export function listInboxMessages(
  database: Database,
  userId: string,
  beforeId: string | undefined,
  limit: number,
): Message[] {
  return database
    .all<Row<Message>>(
      `${SELECT_MESSAGES} AND ${IS_IN_INBOX} AND messages.id < :beforeId
       ORDER BY messages.id DESC LIMIT :limit`,
      // "~" sorts after every id.
      { userId, beforeId: beforeId ?? "~", limit },
    )
    .map(toMessage);
}

/** Newest first. */
export function listUnreadPushMessages(
  database: Database,
  userId: string,
  afterId: string,
  limit: number,
): Message[] {
  return database
    .all<Row<Message>>(
      `${SELECT_MESSAGES} AND isPush AND NOT read AND messages.id > :afterId
       ORDER BY messages.id DESC LIMIT :limit`,
      { userId, afterId, limit },
    )
    .map(toMessage);
}

export function findNewestMessageId(
  database: Database,
  userId: string,
): string | undefined {
  return database.get<{ id: string }>(
    "SELECT id FROM messages WHERE userId = :userId ORDER BY id DESC LIMIT 1",
    { userId },
  )?.id;
}

export function countUnreadMessages(
  database: Database,
  userId: string,
): number {
  const row = database.get<{ unreadCount: number }>(
    `SELECT count(*) AS unreadCount FROM messages
     WHERE userId = :userId AND deletedAt IS NULL AND NOT read AND ${IS_IN_INBOX}`,
    { userId },
  );
  return row?.unreadCount ?? 0;
}

export function updateMessageRead(
  database: Database,
  id: string,
  read: boolean,
): void {
  database.run("UPDATE messages SET read = :read WHERE id = :id", { id, read });
}

export function updateInboxReadThrough(
  database: Database,
  userId: string,
  newestId: string,
): void {
  database.run(
    `UPDATE messages SET read = 1
     WHERE userId = :userId AND id <= :newestId AND deletedAt IS NULL AND NOT read
       AND ${IS_IN_INBOX}`,
    { userId, newestId },
  );
}

/** Returns `id`, or undefined when the account has no such message. */
export function updateMessageDeletedAt(
  database: Database,
  userId: string,
  id: string,
  deletedAt: string | null,
): string | undefined {
  return database.get<{ id: string }>(
    "UPDATE messages SET deletedAt = :deletedAt WHERE id = :id AND userId = :userId RETURNING id",
    { userId, id, deletedAt },
  )?.id;
}

export function findUnsubscribeSubject(
  database: Database,
  tokenHash: string,
): UnsubscribeSubject | undefined {
  return database.get<UnsubscribeSubject>(
    "SELECT userId, type FROM messages WHERE unsubscribeTokenHash = :tokenHash",
    { tokenHash },
  );
}

export function deleteMessages(database: Database, userId: string): void {
  database.run("DELETE FROM messages WHERE userId = :userId", { userId });
}

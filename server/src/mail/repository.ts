import type { Database } from "../database/database.ts";

export interface OutboxRow {
  id: string;
  userId: string | null;
  recipient: string;
  subject: string;
  content: string;
  attachmentName: string | null;
  attachmentContent: Buffer | null;
  attemptCount: number;
  expiresAt: string;
}

export function insertMail(
  database: Database,
  mail: Omit<OutboxRow, "attemptCount"> & {
    priority: number;
    createdAt: string;
  },
): void {
  database.run(
    `INSERT INTO mail_outbox (id, userId, recipient, subject, content, attachmentName,
       attachmentContent, priority, createdAt, nextAttemptAt, expiresAt)
     VALUES (:id, :userId, :recipient, :subject, :content, :attachmentName,
       :attachmentContent, :priority, :createdAt, :createdAt, :expiresAt)`,
    mail,
  );
}

export function listDueMail(
  database: Database,
  now: string,
  limit: number,
): OutboxRow[] {
  return database.all<OutboxRow>(
    `SELECT * FROM mail_outbox
     WHERE state = 'pending' AND priority IN (0, 1, 2) AND nextAttemptAt <= :now
     ORDER BY priority, nextAttemptAt LIMIT :limit`,
    { now, limit },
  );
}

export function scheduleRetry(
  database: Database,
  id: string,
  nextAttemptAt: string,
): void {
  database.run(
    `UPDATE mail_outbox SET attemptCount = attemptCount + 1, nextAttemptAt = :nextAttemptAt
     WHERE id = :id`,
    { id, nextAttemptAt },
  );
}

/** Keeps the state, which the inbox shows, and erases the content, which can hold codes and links. */
export function finishMail(
  database: Database,
  id: string,
  state: "sent" | "failed",
): void {
  database.run(
    `UPDATE mail_outbox
     SET state = :state, recipient = '', subject = '', content = '{}',
       attachmentName = NULL, attachmentContent = NULL
     WHERE id = :id`,
    { id, state },
  );
}

export function listPendingMailIds(
  database: Database,
  userId: string,
  recipient: string,
): string[] {
  return database
    .all<{ id: string }>(
      `SELECT id FROM mail_outbox
       WHERE state = 'pending' AND (userId = :userId OR recipient = :recipient)`,
      { userId, recipient },
    )
    .map((row) => row.id);
}

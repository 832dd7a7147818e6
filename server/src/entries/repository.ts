import type { Database } from "../database/database.ts";
import type { Row } from "../database/row.ts";
import type { Entry } from "./schemas.ts";

/** An entry's own columns, for rules that need none of its joined details. */
export type EntryRecord = Pick<
  Entry,
  | "id"
  | "competitionId"
  | "sectionId"
  | "userId"
  | "orderId"
  | "profileIds"
  | "performerIds"
  | "title"
  | "answers"
  | "status"
  | "withdrawalReason"
  | "holdExpiresAt"
  | "createdAt"
>;

const SELECT_RECORDS = `
  SELECT id, competitionId, sectionId, userId, orderId, profileIds, performerIds, title, answers,
    status, withdrawalReason, holdExpiresAt, createdAt
  FROM entries`;

function toRecord(row: Row<EntryRecord>): EntryRecord {
  return {
    ...row,
    profileIds: JSON.parse(row.profileIds),
    performerIds: JSON.parse(row.performerIds),
    answers: JSON.parse(row.answers),
  };
}

export function listActiveEntryRecords(
  database: Database,
  userId: string,
  competitionId: string,
): EntryRecord[] {
  return database
    .all<Row<EntryRecord>>(
      `${SELECT_RECORDS} INDEXED BY entries_by_user
       WHERE userId = :userId AND competitionId = :competitionId AND status <> 'withdrawn'`,
      { userId, competitionId },
    )
    .map(toRecord);
}

export function listOrderEntryRecords(
  database: Database,
  orderId: string,
): EntryRecord[] {
  return database
    .all<Row<EntryRecord>>(
      `${SELECT_RECORDS} WHERE orderId = :orderId ORDER BY id`,
      { orderId },
    )
    .map(toRecord);
}

export function listFutureEntryRecords(
  database: Database,
  userId: string,
  now: string,
): EntryRecord[] {
  return database
    .all<Row<EntryRecord>>(
      `${SELECT_RECORDS} WHERE userId = :userId AND status <> 'withdrawn'
         AND (SELECT startsAt FROM competitions WHERE id = competitionId) > :now`,
      { userId, now },
    )
    .map(toRecord);
}

/** Inserts the entry, or updates the one with its id and leaves its files attached. */
export function upsertEntry(database: Database, entry: EntryRecord): void {
  database.run(
    `INSERT INTO entries (id, competitionId, sectionId, userId, orderId, profileIds, performerIds,
       title, answers, status, withdrawalReason, holdExpiresAt, createdAt)
     VALUES (:id, :competitionId, :sectionId, :userId, :orderId, :profileIds, :performerIds,
       :title, :answers, :status, :withdrawalReason, :holdExpiresAt, :createdAt)
     ON CONFLICT (id) DO UPDATE SET orderId = :orderId, profileIds = :profileIds, title = :title,
       answers = :answers, status = :status, withdrawalReason = :withdrawalReason,
       holdExpiresAt = :holdExpiresAt`,
    entry,
  );
}

/** Also ends the entry's hold. */
export function updateEntryStatus(
  database: Database,
  entry: Pick<Entry, "id" | "status" | "withdrawalReason">,
): void {
  database.run(
    `UPDATE entries SET status = :status, withdrawalReason = :withdrawalReason, holdExpiresAt = NULL
     WHERE id = :id`,
    entry,
  );
}

export function updateUnpaidEntries(
  database: Database,
  changes: Pick<Entry, "status" | "holdExpiresAt"> & { orderId: string },
): void {
  database.run(
    `UPDATE entries SET status = :status, holdExpiresAt = :holdExpiresAt
     WHERE orderId = :orderId AND status = 'unpaid'`,
    changes,
  );
}

export function updatePreparation(
  database: Database,
  entry: Pick<
    Entry,
    "id" | "title" | "answers" | "musicFileId" | "sheetMusicFileId"
  > & { now: string },
): void {
  database.run(
    `UPDATE entries SET title = :title, answers = :answers, sheetMusicFileId = :sheetMusicFileId,
       musicAttachedAt = CASE WHEN :musicFileId IS NULL THEN NULL
                              WHEN :musicFileId IS musicFileId THEN musicAttachedAt
                              ELSE :now END,
       musicFileId = :musicFileId
     WHERE id = :id`,
    entry,
  );
}

/** Returns the owners of the entries that changed. */
export function updateCheckedInAt(
  database: Database,
  entryIds: string[],
  checkedInAt: string,
): string[] {
  return database
    .all<{ userId: string }>(
      `UPDATE entries SET checkedInAt = :checkedInAt
       WHERE id IN (SELECT value FROM json_each(:entryIds)) AND checkedInAt IS NULL
       RETURNING userId`,
      { entryIds, checkedInAt },
    )
    .map((row) => row.userId);
}

export function anonymiseEntries(database: Database, userId: string): void {
  database.run(
    `UPDATE entries SET title = NULL, answers = '{}', musicFileId = NULL, musicAttachedAt = NULL,
       sheetMusicFileId = NULL
     WHERE userId = :userId`,
    { userId },
  );
}

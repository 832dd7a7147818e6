import { isForeignKeyError } from "../common/foreign-keys.ts";
import type { Database } from "../database/database.ts";
import type { FileOwner, FilePurpose, StoredFile } from "./schemas.ts";

const SELECT_FILES = `
  SELECT id, purpose, name, contentType, extension, byteCount, durationSeconds, createdAt
  FROM files`;

const NO_OWNER = { userId: null, hostId: null };

export function findFile(
  database: Database,
  id: string,
): StoredFile | undefined {
  return database.get(`${SELECT_FILES} WHERE id = :id`, { id });
}

export function findOwnedFile(
  database: Database,
  owner: FileOwner,
  id: string,
): StoredFile | undefined {
  return database.get(
    `${SELECT_FILES} WHERE id = :id AND (userId = :userId OR hostId = :hostId)`,
    { ...NO_OWNER, ...owner, id },
  );
}

/** Finds the host's own file, or one that an entrant attached in one of the host's competitions. */
export function findFileForHost(
  database: Database,
  hostId: string,
  id: string,
): StoredFile | undefined {
  return database.get(
    `${SELECT_FILES} WHERE id = :id AND (hostId = :hostId OR EXISTS (
       SELECT 1 FROM (
         SELECT competitionId FROM entries WHERE musicFileId = :id
         UNION ALL SELECT competitionId FROM entries WHERE sheetMusicFileId = :id
         UNION ALL SELECT competitionId FROM waivers WHERE signatureImageId = :id
       ) AS attachments
       CROSS JOIN competitions ON competitions.id = attachments.competitionId
       WHERE competitions.hostId = :hostId))`,
    { hostId, id },
  );
}

export function listUserFiles(
  database: Database,
  userId: string,
  purpose: FilePurpose,
): StoredFile[] {
  return database.all(
    `${SELECT_FILES} WHERE userId = :userId AND purpose = :purpose ORDER BY id DESC`,
    { userId, purpose },
  );
}

export function listUserFileIds(database: Database, userId: string): string[] {
  return database
    .all<{ id: string }>("SELECT id FROM files WHERE userId = :userId", {
      userId,
    })
    .map((row) => row.id);
}

export function sumUserBytes(database: Database, userId: string): number {
  const row = database.get<{ byteCount: number | null }>(
    "SELECT sum(byteCount) AS byteCount FROM files WHERE userId = :userId",
    { userId },
  );
  return row?.byteCount ?? 0;
}

export function insertFile(
  database: Database,
  file: StoredFile & FileOwner & { retainedUntil: string },
): void {
  database.run(
    `INSERT INTO files (id, userId, hostId, purpose, name, contentType, extension, byteCount,
       durationSeconds, createdAt, retainedUntil)
     VALUES (:id, :userId, :hostId, :purpose, :name, :contentType, :extension, :byteCount,
       :durationSeconds, :createdAt, :retainedUntil)`,
    { ...NO_OWNER, ...file },
  );
}

/** Returns false, and changes nothing, when a foreign key refers to the file. */
export function deleteUnreferencedFile(
  database: Database,
  id: string,
): boolean {
  try {
    database.run("DELETE FROM files WHERE id = :id", { id });
    return true;
  } catch (error) {
    if (isForeignKeyError(error)) return false;
    throw error;
  }
}

export function updateRetention(
  database: Database,
  id: string,
  retainedUntil: string,
): void {
  database.run(
    "UPDATE files SET retainedUntil = :retainedUntil WHERE id = :id",
    { id, retainedUntil },
  );
}

export function listExpiredFileIds(
  database: Database,
  now: string,
  limit: number,
): string[] {
  return database
    .all<{ id: string }>(
      "SELECT id FROM files WHERE retainedUntil <= :now LIMIT :limit",
      { now, limit },
    )
    .map((row) => row.id);
}

export function insertTombstone(
  database: Database,
  fileId: string,
  dueAt: string,
): void {
  database.run(
    "INSERT OR REPLACE INTO file_tombstones (fileId, dueAt) VALUES (:fileId, :dueAt)",
    { fileId, dueAt },
  );
}

export function deleteTombstones(database: Database, fileIds: string[]): void {
  database.run(
    "DELETE FROM file_tombstones WHERE fileId IN (SELECT value FROM json_each(:fileIds))",
    { fileIds },
  );
}

export function listDueTombstones(database: Database, now: string): string[] {
  return database
    .all<{ fileId: string }>(
      "SELECT fileId FROM file_tombstones WHERE dueAt <= :now",
      { now },
    )
    .map((row) => row.fileId);
}

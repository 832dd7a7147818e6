import type { Database } from "../database/database.ts";
import type { HostMessage } from "./schemas.ts";

export function insertHostMessage(
  database: Database,
  message: HostMessage & { idempotencyKey: string | null },
): void {
  database.run(
    `INSERT INTO host_messages
       (id, competitionId, sectionId, idempotencyKey, title, body, recipientCount, sentAt)
     VALUES
       (:id, :competitionId, :sectionId, :idempotencyKey, :title, :body, :recipientCount, :sentAt)`,
    message,
  );
}

export function findHostMessageByKey(
  database: Database,
  competitionId: string,
  idempotencyKey: string | null,
): HostMessage | undefined {
  return database.get<HostMessage>(
    `SELECT * FROM host_messages
     WHERE competitionId = :competitionId AND idempotencyKey = :idempotencyKey`,
    { competitionId, idempotencyKey },
  );
}

/** Newest first. */
export function listHostMessages(
  database: Database,
  competitionId: string,
): HostMessage[] {
  return database.all<HostMessage>(
    "SELECT * FROM host_messages WHERE competitionId = :competitionId ORDER BY id DESC",
    { competitionId },
  );
}

/** The accounts with an entry that is not withdrawn, in one section or, when null, in any. */
export function listEntrantIds(
  database: Database,
  competitionId: string,
  sectionId: string | null,
): string[] {
  return database
    .all<{ userId: string }>(
      `SELECT DISTINCT userId FROM entries
       WHERE competitionId = :competitionId AND status <> 'withdrawn'
         AND (:sectionId IS NULL OR sectionId = :sectionId)`,
      { competitionId, sectionId },
    )
    .map((row) => row.userId);
}

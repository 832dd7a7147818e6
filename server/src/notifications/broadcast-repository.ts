import type { Database } from "../database/database.ts";

export interface BroadcastRow {
  id: string;
  /** JSON. */
  notification: string;
}

export function insertBroadcast(
  database: Database,
  broadcast: BroadcastRow,
  userIds: string[],
): void {
  database.run(
    "INSERT INTO broadcasts (id, notification) VALUES (:id, :notification)",
    broadcast,
  );
  database.run(
    `INSERT INTO broadcast_recipients (broadcastId, userId)
     SELECT DISTINCT :id, value FROM json_each(:userIds)`,
    { id: broadcast.id, userIds },
  );
}

export function findOldestBroadcast(
  database: Database,
): BroadcastRow | undefined {
  return database.get<BroadcastRow>(
    "SELECT id, notification FROM broadcasts ORDER BY id LIMIT 1",
  );
}

/** Deletes up to `limit` recipients, and returns their user ids. */
export function dequeueRecipients(
  database: Database,
  broadcastId: string,
  limit: number,
): string[] {
  return database
    .all<{ userId: string }>(
      `DELETE FROM broadcast_recipients
       WHERE broadcastId = :broadcastId AND userId IN (
         SELECT userId FROM broadcast_recipients WHERE broadcastId = :broadcastId LIMIT :limit)
       RETURNING userId`,
      { broadcastId, limit },
    )
    .map((row) => row.userId);
}

export function deleteBroadcast(database: Database, id: string): void {
  database.run("DELETE FROM broadcasts WHERE id = :id", { id });
}

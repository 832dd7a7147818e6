import type { Database } from "../database/database.ts";

interface IdempotencyRecord {
  callerId: string;
  key: string;
  requestHash: string;
  resultId: string;
}

export function findIdempotencyRecord(
  database: Database,
  callerId: string,
  key: string,
): IdempotencyRecord | undefined {
  return database.get(
    "SELECT * FROM idempotency_keys WHERE callerId = :callerId AND key = :key",
    { callerId, key },
  );
}

export function upsertIdempotencyRecord(
  database: Database,
  record: IdempotencyRecord,
): void {
  database.run(
    `INSERT INTO idempotency_keys (callerId, key, requestHash, resultId)
     VALUES (:callerId, :key, :requestHash, :resultId)
     ON CONFLICT DO UPDATE SET resultId = :resultId`,
    record,
  );
}

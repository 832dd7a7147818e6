import type { Database } from "../database/database.ts";

export interface PairingRow {
  entryId: string;
  userId: string;
  expiresAt: string;
}

export function findPairing(
  database: Database,
  codeHash: string,
): PairingRow | undefined {
  return database.get(
    "SELECT entryId, userId, expiresAt FROM pairing_codes WHERE codeHash = :codeHash",
    { codeHash },
  );
}

export function upsertPairing(
  database: Database,
  pairing: PairingRow & { codeHash: string },
): void {
  database.run(
    `INSERT INTO pairing_codes (codeHash, entryId, userId, expiresAt)
     VALUES (:codeHash, :entryId, :userId, :expiresAt)
     ON CONFLICT (entryId) DO UPDATE SET codeHash = :codeHash, expiresAt = :expiresAt`,
    pairing,
  );
}

export function deleteExpiredPairings(database: Database, now: string): void {
  database.run("DELETE FROM pairing_codes WHERE expiresAt <= :now", { now });
}

export function deleteUserPairings(database: Database, userId: string): void {
  database.run("DELETE FROM pairing_codes WHERE userId = :userId", { userId });
}

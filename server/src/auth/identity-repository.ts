import type { Database } from "../database/database.ts";
import type { IdentityProvider } from "../identity/verifier.ts";

export interface StoredIdentity {
  provider: IdentityProvider;
  subject: string;
  displayName: string | null;
  refreshToken: string | null;
}

export function findIdentityOwnerId(
  database: Database,
  identity: StoredIdentity,
): string | undefined {
  return database.get<{ userId: string }>(
    "SELECT userId FROM identities WHERE provider = :provider AND subject = :subject",
    identity,
  )?.userId;
}

export function upsertIdentity(
  database: Database,
  identity: StoredIdentity & { userId: string },
): void {
  database.run(
    `INSERT INTO identities (provider, subject, userId, refreshToken)
     VALUES (:provider, :subject, :userId, :refreshToken)
     ON CONFLICT DO UPDATE SET refreshToken = coalesce(:refreshToken, refreshToken)`,
    identity,
  );
}

export function deleteIdentities(database: Database, userId: string): void {
  database.run("DELETE FROM identities WHERE userId = :userId", { userId });
}

export function insertNonce(
  database: Database,
  nonce: { nonceHash: string; expiresAt: string },
): void {
  database.run(
    "INSERT INTO identity_nonces (nonceHash, expiresAt) VALUES (:nonceHash, :expiresAt)",
    nonce,
  );
}

/** Returns whether an unexpired nonce was deleted. */
export function deleteActiveNonce(
  database: Database,
  nonceHash: string,
  now: string,
): boolean {
  const rowCount = database.run(
    "DELETE FROM identity_nonces WHERE nonceHash = :nonceHash AND expiresAt > :now",
    { nonceHash, now },
  );
  return rowCount === 1;
}

export function insertPendingIdentity(
  database: Database,
  identity: StoredIdentity & { linkTokenHash: string; expiresAt: string },
): void {
  database.run(
    `INSERT INTO pending_identities (linkTokenHash, provider, subject, displayName, refreshToken, expiresAt)
     VALUES (:linkTokenHash, :provider, :subject, :displayName, :refreshToken, :expiresAt)`,
    identity,
  );
}

export function findPendingIdentity(
  database: Database,
  linkTokenHash: string,
  now: string,
): StoredIdentity | undefined {
  return database.get(
    `SELECT provider, subject, displayName, refreshToken FROM pending_identities
     WHERE linkTokenHash = :linkTokenHash AND expiresAt > :now`,
    { linkTokenHash, now },
  );
}

export function deletePendingIdentities(
  database: Database,
  identity: StoredIdentity,
): void {
  database.run(
    "DELETE FROM pending_identities WHERE provider = :provider AND subject = :subject",
    identity,
  );
}

export function insertPendingRevocations(
  database: Database,
  userId: string,
  expiresAt: string,
): void {
  database.run(
    `REPLACE INTO pending_revocations (refreshToken, provider, expiresAt)
     SELECT refreshToken, provider, :expiresAt FROM identities
     WHERE userId = :userId AND refreshToken IS NOT NULL`,
    { userId, expiresAt },
  );
}

export function listPendingRevocations(
  database: Database,
): { refreshToken: string; provider: IdentityProvider }[] {
  return database.all("SELECT refreshToken, provider FROM pending_revocations");
}

export function deletePendingRevocation(
  database: Database,
  refreshToken: string,
): void {
  database.run(
    "DELETE FROM pending_revocations WHERE refreshToken = :refreshToken",
    { refreshToken },
  );
}

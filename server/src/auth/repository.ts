import type { Database } from "../database/database.ts";
import type { Row } from "../database/row.ts";
import type { User } from "./schemas.ts";

const SELECT_USERS = `
  SELECT id, email, displayName, distanceUnit, reminderLeadMin, createdAt,
    passwordHash IS NOT NULL AS hasPassword
  FROM users WHERE deletedAt IS NULL`;

const EXPIRING_TABLES = [
  "sessions",
  "email_codes",
  "identity_nonces",
  "pending_identities",
  "pending_revocations",
];

function toUser(row: Row<User> | undefined): User | undefined {
  return row && { ...row, hasPassword: row.hasPassword === 1 };
}

export function findUser(database: Database, id: string): User | undefined {
  return toUser(database.get(`${SELECT_USERS} AND id = :id`, { id }));
}

export function findUserByEmail(
  database: Database,
  email: string,
): User | undefined {
  return toUser(database.get(`${SELECT_USERS} AND email = :email`, { email }));
}

export function insertUser(
  database: Database,
  user: Pick<User, "id" | "email" | "createdAt">,
): void {
  database.run(
    "INSERT INTO users (id, email, createdAt) VALUES (:id, :email, :createdAt)",
    user,
  );
}

export function updateUser(database: Database, user: User): void {
  database.run(
    `UPDATE users SET displayName = :displayName, distanceUnit = :distanceUnit,
       reminderLeadMin = :reminderLeadMin
     WHERE id = :id`,
    user,
  );
}

/** The replacement address is unique, and `.invalid` is reserved, so it can receive no mail. */
export function anonymiseUser(
  database: Database,
  id: string,
  deletedAt: string,
): void {
  database.run(
    `UPDATE users SET email = id || '@deleted.invalid', displayName = '', passwordHash = NULL,
       deletedAt = :deletedAt
     WHERE id = :id`,
    { id, deletedAt },
  );
}

export function findPasswordHash(
  database: Database,
  email: string,
): string | null {
  const row = database.get<{ passwordHash: string | null }>(
    "SELECT passwordHash FROM users WHERE email = :email",
    { email },
  );
  return row?.passwordHash ?? null;
}

export function updatePasswordHash(
  database: Database,
  id: string,
  passwordHash: string,
): void {
  database.run("UPDATE users SET passwordHash = :passwordHash WHERE id = :id", {
    id,
    passwordHash,
  });
}

export function insertSession(
  database: Database,
  session: {
    id: string;
    userId: string;
    tokenHash: string;
    renewedAt: string;
    expiresAt: string;
    absoluteExpiresAt: string;
  },
): void {
  database.run(
    `INSERT INTO sessions (id, userId, tokenHash, renewedAt, expiresAt, absoluteExpiresAt)
     VALUES (:id, :userId, :tokenHash, :renewedAt, :expiresAt, :absoluteExpiresAt)`,
    session,
  );
}

export function findActiveSession(
  database: Database,
  tokenHash: string,
  now: string,
): { id: string; userId: string; renewedAt: string } | undefined {
  return database.get(
    "SELECT id, userId, renewedAt FROM sessions WHERE tokenHash = :tokenHash AND expiresAt > :now",
    { tokenHash, now },
  );
}

export function updateSessionExpiry(
  database: Database,
  session: { id: string; renewedAt: string; expiresAt: string },
): void {
  database.run(
    `UPDATE sessions SET renewedAt = :renewedAt, expiresAt = min(:expiresAt, absoluteExpiresAt)
     WHERE id = :id`,
    session,
  );
}

export function listSessionIds(database: Database, userId: string): string[] {
  return database
    .all<{ id: string }>("SELECT id FROM sessions WHERE userId = :userId", {
      userId,
    })
    .map((row) => row.id);
}

export function deleteSession(database: Database, id: string): void {
  database.run("DELETE FROM sessions WHERE id = :id", { id });
}

export function replaceEmailCode(
  database: Database,
  emailCode: { email: string; codeHash: string; expiresAt: string },
): void {
  database.run(
    "REPLACE INTO email_codes (email, codeHash, expiresAt) VALUES (:email, :codeHash, :expiresAt)",
    emailCode,
  );
}

export function countEmailCodeAttempt(
  database: Database,
  email: string,
  now: string,
): { codeHash: string; attemptCount: number } | undefined {
  return database.get(
    `UPDATE email_codes SET attemptCount = attemptCount + 1
     WHERE email = :email AND expiresAt > :now
     RETURNING codeHash, attemptCount`,
    { email, now },
  );
}

export function deleteEmailCode(database: Database, email: string): void {
  database.run("DELETE FROM email_codes WHERE email = :email", { email });
}

export function deleteExpiredRows(database: Database, now: string): void {
  for (const table of EXPIRING_TABLES) {
    database.run(`DELETE FROM ${table} WHERE expiresAt <= :now`, { now });
  }
}

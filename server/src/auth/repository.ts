import type { Database } from "../database/database.ts";
import type { Row } from "../database/row.ts";
import type { User } from "./schemas.ts";

const SELECT_USERS = `
  SELECT id, email, displayName, distanceUnit, reminderLeadMin, createdAt,
    passwordHash IS NOT NULL AS hasPassword
  FROM users WHERE deletedAt IS NULL`;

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

export function insertSession(
  database: Database,
  session: {
    id: string;
    userId: string;
    tokenHash: string;
    createdAt: string;
    expiresAt: string;
  },
): void {
  database.run(
    `INSERT INTO sessions (id, userId, tokenHash, createdAt, expiresAt)
     VALUES (:id, :userId, :tokenHash, :createdAt, :expiresAt)`,
    session,
  );
}

export function findActiveSession(
  database: Database,
  tokenHash: string,
  now: string,
): { userId: string; sessionId: string } | undefined {
  return database.get(
    "SELECT userId, id AS sessionId FROM sessions WHERE tokenHash = :tokenHash AND expiresAt > :now",
    { tokenHash, now },
  );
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

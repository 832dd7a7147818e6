import type { Database } from "../database/database.ts";
import type { Row } from "../database/row.ts";
import type { Profile } from "./schemas.ts";

const SELECT_PROFILES = `
  SELECT id, userId, kind, name, publicName, school, dateOfBirth, memberProfileIds
  FROM profiles WHERE userId = :userId AND deletedAt IS NULL`;

function toProfile(row: Row<Profile>): Profile {
  return { ...row, memberProfileIds: JSON.parse(row.memberProfileIds) };
}

export function listProfiles(database: Database, userId: string): Profile[] {
  return database
    .all<Row<Profile>>(`${SELECT_PROFILES} ORDER BY id`, { userId })
    .map(toProfile);
}

export function findProfile(
  database: Database,
  userId: string,
  id: string,
): Profile | undefined {
  const row = database.get<Row<Profile>>(`${SELECT_PROFILES} AND id = :id`, {
    userId,
    id,
  });
  return row && toProfile(row);
}

export function countProfiles(database: Database, userId: string): number {
  const row = database.get<{ profileCount: number }>(
    "SELECT count(*) AS profileCount FROM profiles WHERE userId = :userId AND deletedAt IS NULL",
    { userId },
  );
  return row?.profileCount ?? 0;
}

export function insertProfile(database: Database, profile: Profile): void {
  database.run(
    `INSERT INTO profiles (id, userId, kind, name, publicName, school, dateOfBirth, memberProfileIds)
     VALUES (:id, :userId, :kind, :name, :publicName, :school, :dateOfBirth, :memberProfileIds)`,
    profile,
  );
}

export function updateProfile(database: Database, profile: Profile): void {
  database.run(
    `UPDATE profiles SET name = :name, publicName = :publicName, school = :school,
       dateOfBirth = :dateOfBirth, memberProfileIds = :memberProfileIds
     WHERE id = :id`,
    profile,
  );
}

export function anonymiseProfile(
  database: Database,
  id: string,
  deletedAt: string,
): void {
  database.run(
    `UPDATE profiles SET name = 'Competitor', publicName = 'Competitor', school = NULL,
       dateOfBirth = NULL, memberProfileIds = '[]', deletedAt = :deletedAt
     WHERE id = :id`,
    { id, deletedAt },
  );
}

/** The distinct statuses of the profile's entries that are not withdrawn. */
export function listActiveEntryStatuses(
  database: Database,
  userId: string,
  id: string,
): string[] {
  return database
    .all<{ status: string }>(
      `SELECT DISTINCT status FROM entries
       WHERE userId = :userId AND status <> 'withdrawn'
         AND :id IN (SELECT value FROM json_each(profileIds)
                     UNION ALL SELECT value FROM json_each(performerIds))`,
      { userId, id },
    )
    .map((row) => row.status);
}

import type { Database } from "../database/database.ts";
import type { Row } from "../database/row.ts";
import type { Country } from "../http/fields.ts";
import type { AlertArea } from "./schemas.ts";

type UserAlertArea = AlertArea & { userId: string };

export interface Opening {
  competitionId: string;
  entriesOpenAt: string;
  timeZone: string;
}

function toAlertArea(row: Row<UserAlertArea>): UserAlertArea {
  return {
    ...row,
    enabled: Boolean(row.enabled),
    regions: JSON.parse(row.regions),
  };
}

export function findAlertArea(
  database: Database,
  userId: string,
): AlertArea | undefined {
  const row = database.get<Row<UserAlertArea>>(
    "SELECT * FROM alert_areas WHERE userId = :userId",
    { userId },
  );
  return row && toAlertArea(row);
}

/** A radius is measured from its centre, whichever country the area names. */
export function listCandidateAreas(
  database: Database,
  country: Country,
): UserAlertArea[] {
  return database
    .all<Row<UserAlertArea>>(
      "SELECT * FROM alert_areas WHERE enabled AND (country = :country OR mode = 'radius')",
      { country },
    )
    .map(toAlertArea);
}

export function replaceAlertArea(
  database: Database,
  area: UserAlertArea,
): void {
  database.run(
    `INSERT OR REPLACE INTO alert_areas
       (userId, enabled, mode, country, regions, radiusKm, centerLat, centerLng)
     VALUES (:userId, :enabled, :mode, :country, :regions, :radiusKm, :centerLat, :centerLng)`,
    area,
  );
}

export function deleteAlertArea(database: Database, userId: string): void {
  database.run("DELETE FROM alert_areas WHERE userId = :userId", { userId });
}

/** The regions, as hosts typed them, of the competitions that have not ended. */
export function listHostRegions(
  database: Database,
  country: Country,
  now: string,
): string[] {
  return database
    .all<{ region: string }>(
      `SELECT DISTINCT region FROM competitions
       WHERE publishedAt IS NOT NULL AND endsAt > :now AND country = :country`,
      { country, now },
    )
    .map((row) => row.region);
}

/** Competitions whose entries open in (`after`, `until`], and that lack the alert for `leadMinutes`. */
export function listUnannouncedOpenings(
  database: Database,
  window: { after: string; until: string; leadMinutes: number },
): Opening[] {
  return database.all<Opening>(
    `SELECT id AS competitionId, entriesOpenAt, timeZone FROM competitions
     WHERE publishedAt IS NOT NULL AND entriesOpenAt > :after AND entriesOpenAt <= :until
       AND NOT EXISTS (
         SELECT 1 FROM entries_open_alerts AS alert
         WHERE alert.competitionId = competitions.id
           AND alert.entriesOpenAt = competitions.entriesOpenAt
           AND alert.leadMinutes = :leadMinutes)`,
    window,
  );
}

export function insertEntriesOpenAlert(
  database: Database,
  alert: { competitionId: string; entriesOpenAt: string; leadMinutes: number },
): void {
  database.run(
    `INSERT INTO entries_open_alerts (competitionId, entriesOpenAt, leadMinutes)
     VALUES (:competitionId, :entriesOpenAt, :leadMinutes)`,
    alert,
  );
}

import type { Database } from "../database/database.ts";
import type { Row } from "../database/row.ts";
import type { Competition } from "./schemas.ts";

function toCompetition(row: Row<Competition>): Competition {
  return {
    ...row,
    paymentMethods: JSON.parse(row.paymentMethods),
    ticketsEnabled: Boolean(row.ticketsEnabled),
  };
}

export function findCompetition(
  database: Database,
  id: string,
): Competition | undefined {
  const row = database.get<Row<Competition>>(
    "SELECT * FROM competitions WHERE id = :id",
    { id },
  );
  return row && toCompetition(row);
}

export function listUnfinishedCompetitions(
  database: Database,
  now: string,
): Competition[] {
  return database
    .all<Row<Competition>>(
      `SELECT * FROM competitions WHERE publishedAt IS NOT NULL AND endsAt > :now
       ORDER BY startDate, name, id`,
      { now },
    )
    .map(toCompetition);
}

/** Newest first. `cursor` is the id of the previous page's last competition. */
export function listFinishedCompetitions(
  database: Database,
  parameters: { now: string; cursor: string | null; limit: number },
): Competition[] {
  return database
    .all<Row<Competition>>(
      `SELECT * FROM competitions
       WHERE publishedAt IS NOT NULL AND endsAt <= :now
         AND (:cursor IS NULL
              OR (endsAt, id) < (SELECT endsAt, id FROM competitions WHERE id = :cursor))
       ORDER BY endsAt DESC, id DESC LIMIT :limit + 1`,
      parameters,
    )
    .map(toCompetition);
}

export function listHostCompetitions(
  database: Database,
  parameters: { hostId: string; cursor: string; limit: number },
): Competition[] {
  return database
    .all<Row<Competition>>(
      `SELECT * FROM competitions WHERE hostId = :hostId AND id > :cursor
       ORDER BY id LIMIT :limit + 1`,
      parameters,
    )
    .map(toCompetition);
}

/**
 * Changes whenever the public list does: on a write to a published competition, and when `now`
 * passes an instant at which an entry window or a competition ends. Each term is one index seek.
 */
export function findListVersion(database: Database, now: string): string {
  const row = database.get<{ version: string }>(
    `SELECT json_array(revision,
       (SELECT min(entriesOpenAt) FROM competitions
        WHERE publishedAt IS NOT NULL AND entriesOpenAt > :now),
       (SELECT min(entriesCloseAt) FROM competitions
        WHERE publishedAt IS NOT NULL AND entriesCloseAt > :now),
       (SELECT min(lateCloseAt) FROM competitions
        WHERE publishedAt IS NOT NULL AND lateCloseAt > :now),
       (SELECT min(endsAt) FROM competitions
        WHERE publishedAt IS NOT NULL AND endsAt > :now)) AS version
     FROM competition_list`,
    { now },
  );
  return row?.version ?? "";
}

export function insertCompetition(
  database: Database,
  competition: Competition,
): void {
  database.run(
    `INSERT INTO competitions (id, hostId, name, description, type, posterUrl, startDate, endDate,
       startsAt, endsAt, venueName, lat, lng, country, region, timeZone, timeZoneLabel, currency,
       entriesOpenAt, entriesCloseAt, lateCloseAt, paymentMethods, ticketsEnabled,
       ageReferenceDate, musicDueAt, waiverText, maxUnpaidEntries, maxUnpaidTickets)
     VALUES (:id, :hostId, :name, :description, :type, :posterUrl, :startDate, :endDate,
       :startsAt, :endsAt, :venueName, :lat, :lng, :country, :region, :timeZone, :timeZoneLabel,
       :currency, :entriesOpenAt, :entriesCloseAt, :lateCloseAt, :paymentMethods, :ticketsEnabled,
       :ageReferenceDate, :musicDueAt, :waiverText, :maxUnpaidEntries, :maxUnpaidTickets)`,
    competition,
  );
}

export function updateCompetition(
  database: Database,
  competition: Competition,
): void {
  database.run(
    `UPDATE competitions SET name = :name, description = :description, type = :type,
       posterUrl = :posterUrl, posterFileId = :posterFileId, startDate = :startDate,
       endDate = :endDate, startsAt = :startsAt, endsAt = :endsAt, venueName = :venueName,
       lat = :lat, lng = :lng, country = :country, region = :region, timeZone = :timeZone,
       timeZoneLabel = :timeZoneLabel, currency = :currency, entriesOpenAt = :entriesOpenAt,
       entriesCloseAt = :entriesCloseAt, lateCloseAt = :lateCloseAt,
       paymentMethods = :paymentMethods, ticketsEnabled = :ticketsEnabled,
       ageReferenceDate = :ageReferenceDate, musicDueAt = :musicDueAt, waiverText = :waiverText,
       maxUnpaidEntries = :maxUnpaidEntries, maxUnpaidTickets = :maxUnpaidTickets,
       publishedAt = :publishedAt
     WHERE id = :id`,
    competition,
  );
}

export function updateScheduleStatus(database: Database, id: string): void {
  database.run(
    `UPDATE competitions SET scheduleStatus = 'published'
     WHERE id = :id AND scheduleStatus = 'none'`,
    { id },
  );
}

export function updateResultsReleasedAt(
  database: Database,
  id: string,
  now: string,
): void {
  database.run(
    `UPDATE competitions SET resultsReleasedAt = :now
     WHERE id = :id AND resultsReleasedAt IS NULL`,
    { id, now },
  );
}

export function deleteCompetitionRow(database: Database, id: string): void {
  database.run("DELETE FROM competitions WHERE id = :id", { id });
}

export function hasOrders(database: Database, id: string): boolean {
  return Boolean(
    database.get("SELECT 1 FROM orders WHERE competitionId = :id LIMIT 1", {
      id,
    }),
  );
}

export function listEntrantUserIds(database: Database, id: string): string[] {
  return database
    .all<{ userId: string }>(
      "SELECT DISTINCT userId FROM entries WHERE competitionId = :id",
      { id },
    )
    .map((row) => row.userId);
}

export function isPosterFile(database: Database, fileId: string): boolean {
  return Boolean(
    database.get("SELECT 1 FROM competitions WHERE posterFileId = :fileId", {
      fileId,
    }),
  );
}

import type { Database } from "../database/database.ts";
import type { Row } from "../database/row.ts";
import { selectProfileList } from "../profiles/list-query.ts";
import type { ScheduleRevisionEvent } from "./events.ts";
import { getCompetitorId } from "./competitor-id.ts";
import type { ScheduleItem, ScheduleRecord } from "./schemas.ts";

const SHARED_COLUMNS = `
  items.id, items.competitionId, items.kind, coalesce(items.entryId, items.sectionId) AS refId,
  items.sectionId, items.entryId, items.competitorNumber, items.stageName, items.eventDay,
  items.originalStart, items.currentStart, items.durationSeconds, items."order"`;

/** A section's heading precedes a competitor with the same start. */
const RUNNING_ORDER = `
  ORDER BY items.eventDay, items.currentStart, items.kind <> 'section', items."order", items.id`;

const SELECT_RECORDS = `
  SELECT ${SHARED_COLUMNS}, items.title, items.status FROM schedule_items AS items`;

const SELECT_PUBLIC_ITEMS = `
  SELECT ${SHARED_COLUMNS}, coalesce(items.title, entries.title) AS title,
    iif(entries.status = 'withdrawn' AND items.status = 'scheduled', 'cancelled', items.status)
      AS status,
    sections.sectionNumber, sections.name AS sectionName,
    ${selectProfileList("entries.profileIds", "json_object('id', profiles.id, 'name', profiles.publicName)")}
      AS competitors
  FROM schedule_items AS items
  LEFT JOIN entries ON entries.id = items.entryId
  LEFT JOIN sections ON sections.id = items.sectionId`;

function toPublicItem(row: Row<ScheduleItem>): ScheduleItem {
  const profiles: { id: string; name: string }[] = JSON.parse(row.competitors);
  const competitors = profiles.map(({ id, name }) => ({
    id: getCompetitorId(row.competitionId, id),
    name,
  }));
  return { ...row, competitors };
}

export function listPublicItems(
  database: Database,
  competitionId: string,
): ScheduleItem[] {
  return database
    .all<Row<ScheduleItem>>(
      `${SELECT_PUBLIC_ITEMS} WHERE items.competitionId = :competitionId ${RUNNING_ORDER}`,
      { competitionId },
    )
    .map(toPublicItem);
}

export function findPublicItem(
  database: Database,
  id: string,
): ScheduleItem | undefined {
  const row = database.get<Row<ScheduleItem>>(
    `${SELECT_PUBLIC_ITEMS} WHERE items.id = :id`,
    { id },
  );
  return row && toPublicItem(row);
}

/** The published items that have not started and start after `from`, up to `until`. */
export function listPendingItems(
  database: Database,
  from: string,
  until: string,
): ScheduleItem[] {
  return database
    .all<Row<ScheduleItem>>(
      `${SELECT_PUBLIC_ITEMS}
       CROSS JOIN competitions ON competitions.id = items.competitionId
       WHERE items.status = 'scheduled' AND items.currentStart > :from
         AND items.currentStart <= :until AND competitions.scheduleStatus = 'published'
         AND entries.status IS NOT 'withdrawn'
       ORDER BY items.currentStart`,
      { from, until },
    )
    .map(toPublicItem);
}

export function listRecords(
  database: Database,
  competitionId: string,
): ScheduleRecord[] {
  return database.all(
    `${SELECT_RECORDS} WHERE items.competitionId = :competitionId ${RUNNING_ORDER}`,
    { competitionId },
  );
}

export function listStageRecords(
  database: Database,
  { competitionId, eventDay, stageName }: ScheduleRecord,
): ScheduleRecord[] {
  return database.all(
    `${SELECT_RECORDS} WHERE items.competitionId = :competitionId
       AND items.eventDay = :eventDay AND items.stageName = :stageName ${RUNNING_ORDER}`,
    { competitionId, eventDay, stageName },
  );
}

/** Like `listStageRecords`, but only from the start time before `record`'s onward. */
export function listStageRecordsFrom(
  database: Database,
  record: ScheduleRecord,
): ScheduleRecord[] {
  return database.all(
    `${SELECT_RECORDS} WHERE items.competitionId = :competitionId
       AND items.eventDay = :eventDay AND items.stageName = :stageName
       AND items.currentStart >= (
         SELECT coalesce(max(currentStart), '') FROM schedule_items
         WHERE competitionId = :competitionId AND eventDay = :eventDay
           AND stageName = :stageName AND currentStart < :currentStart
       ) ${RUNNING_ORDER}`,
    record,
  );
}

export function findHostRecord(
  database: Database,
  hostId: string,
  id: string,
): ScheduleRecord | undefined {
  return database.get(
    `${SELECT_RECORDS} JOIN competitions ON competitions.id = items.competitionId
     WHERE items.id = :id AND competitions.hostId = :hostId`,
    { hostId, id },
  );
}

export function listStageNames(
  database: Database,
  competitionId: string,
): string[] {
  return database
    .all<{ stageName: string }>(
      "SELECT DISTINCT stageName FROM schedule_items WHERE competitionId = :competitionId",
      { competitionId },
    )
    .map((row) => row.stageName);
}

export function insertRecord(database: Database, record: ScheduleRecord): void {
  database.run(
    `INSERT INTO schedule_items (id, competitionId, kind, sectionId, entryId, title,
       competitorNumber, stageName, eventDay, originalStart, currentStart, durationSeconds,
       status, "order")
     VALUES (:id, :competitionId, :kind, :sectionId, :entryId, :title, :competitorNumber,
       :stageName, :eventDay, :originalStart, :currentStart, :durationSeconds, :status, :order)`,
    record,
  );
}

/** A draft's originalStart moves with its currentStart, so only a published move is flagged. */
export function updateRecord(database: Database, record: ScheduleRecord): void {
  database.run(
    `UPDATE schedule_items SET title = :title, competitorNumber = :competitorNumber,
       stageName = :stageName, eventDay = :eventDay, originalStart = :originalStart,
       currentStart = :currentStart, durationSeconds = :durationSeconds, status = :status,
       "order" = :order,
       hasUnreportedMove = hasUnreportedMove
         OR (currentStart <> :currentStart AND originalStart = :originalStart)
     WHERE id = :id`,
    record,
  );
}

export function deleteRecord(database: Database, id: string): void {
  database.run("DELETE FROM schedule_items WHERE id = :id", { id });
}

/** Increases the revision of a schedule that the caller then announces, and returns it. */
export function increaseRevision(
  database: Database,
  competitionId: string,
): number {
  database.run(
    `INSERT INTO schedules (competitionId, revision, announcedRevision) VALUES (:competitionId, 1, 1)
     ON CONFLICT DO UPDATE SET revision = revision + 1, announcedRevision = revision + 1`,
    { competitionId },
  );
  return getRevision(database, competitionId);
}

export function getRevision(database: Database, competitionId: string): number {
  const row = database.get<{ revision: number }>(
    "SELECT revision FROM schedules WHERE competitionId = :competitionId",
    { competitionId },
  );
  return row?.revision ?? 0;
}

export function findPublishedRevision(
  database: Database,
  competitionId: string,
): number | undefined {
  return database.get<{ revision: number }>(
    `SELECT revision FROM schedules JOIN competitions ON competitions.id = competitionId
     WHERE competitionId = :competitionId
       AND scheduleStatus = 'published' AND publishedAt IS NOT NULL`,
    { competitionId },
  )?.revision;
}

/** Marks the revisions that triggers increased as announced, and returns their competition ids. */
export function claimUnannouncedSchedules(database: Database): string[] {
  return database
    .all<{ competitionId: string }>(
      `UPDATE schedules SET announcedRevision = revision WHERE announcedRevision < revision
       RETURNING competitionId`,
    )
    .map((row) => row.competitionId);
}

/** The published schedules of the competitions that overlap the period. */
export function listRunningRevisions(
  database: Database,
  from: string,
  until: string,
): ScheduleRevisionEvent[] {
  return database.all(
    `SELECT competitionId, revision FROM competitions
     CROSS JOIN schedules ON competitionId = competitions.id
     WHERE publishedAt IS NOT NULL AND endsAt > :from AND startsAt < :until
       AND scheduleStatus = 'published'`,
    { from, until },
  );
}

/** The entries that may be scheduled. A withdrawn one stays valid, and shows as cancelled. */
export function listSchedulableEntries(
  database: Database,
  competitionId: string,
): { id: string; sectionId: string }[] {
  return database.all(
    `SELECT id, sectionId FROM entries
     WHERE competitionId = :competitionId AND status IN ('unpaid', 'paid', 'withdrawn')`,
    { competitionId },
  );
}

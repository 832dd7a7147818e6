import type { Database } from "../database/database.ts";
import type { Row } from "../database/row.ts";
import { selectProfileList } from "../profiles/list-query.ts";
import type { HostCheckIn, ScheduleRecord } from "./schemas.ts";

/** An item in which an entry takes part, with that entry's private fields. */
export interface OwnItem extends Omit<
  ScheduleRecord,
  "entryId" | "refId" | "order"
> {
  entryId: string;
  userId: string;
  profileNames: string[];
  performerIds: string[];
  checkedInAt: string | null;
  sectionName: string;
  sectionNumber: string | null;
  timeZone: string;
}

const PROFILE_NAMES = `${selectProfileList("entries.profileIds", "profiles.name")} AS profileNames`;

/**
 * An entry takes part in its own items and its section's rehearsals. Where the host has given
 * it no time of its own, its section's item stands for its performance.
 */
const PARTICIPATION_CONDITIONS = [
  "items.entryId = entries.id",
  `items.sectionId = entries.sectionId AND items.entryId IS NULL
   AND (items.kind = 'rehearsal' OR NOT EXISTS (
     SELECT 1 FROM schedule_items WHERE entryId = entries.id AND kind = 'competitor'))`,
];

const OWN_ITEM_COLUMNS = `
  items.id, items.competitionId, items.kind, items.sectionId, entries.id AS entryId,
  coalesce(items.title, entries.title) AS title, items.competitorNumber, items.stageName,
  items.eventDay, items.originalStart, items.currentStart, items.durationSeconds,
  items.status, entries.userId, entries.performerIds, entries.checkedInAt, ${PROFILE_NAMES},
  sections.name AS sectionName, sections.sectionNumber, competitions.timeZone`;

interface ParticipationScope {
  /** Entries and items in join order, starting with the one that `filter` narrows. */
  tables: string;
  filter: string;
}

function selectParticipations(
  columns: string,
  { tables, filter }: ParticipationScope,
): string {
  return PARTICIPATION_CONDITIONS.map(
    (condition) => `
      SELECT ${columns} FROM ${tables}
      CROSS JOIN sections ON sections.id = entries.sectionId
      WHERE ${filter} AND ${condition} AND competitions.id = entries.competitionId
        AND entries.status IN ('paid', 'unpaid') AND competitions.scheduleStatus = 'published'`,
  ).join(" UNION ALL ");
}

function listOwnItems(
  database: Database,
  scope: ParticipationScope,
  parameters: object,
): OwnItem[] {
  return database
    .all<Row<OwnItem>>(
      `SELECT * FROM (${selectParticipations(OWN_ITEM_COLUMNS, scope)})
       ORDER BY eventDay, currentStart, id, entryId`,
      parameters,
    )
    .map((row) => ({
      ...row,
      profileNames: JSON.parse(row.profileNames),
      performerIds: JSON.parse(row.performerIds),
    }));
}

const ENTRIES_FIRST =
  "entries CROSS JOIN competitions CROSS JOIN schedule_items AS items";
const ITEM_IDS_SCOPE: ParticipationScope = {
  tables: "schedule_items AS items CROSS JOIN entries CROSS JOIN competitions",
  filter: "items.id IN (SELECT value FROM json_each(:itemIds))",
};

export function listUserItems(
  database: Database,
  userId: string,
  competitionId: string,
): OwnItem[] {
  const filter =
    "entries.userId = :userId AND entries.competitionId = :competitionId";
  return listOwnItems(
    database,
    { tables: ENTRIES_FIRST, filter },
    { userId, competitionId },
  );
}

export function listUserItemsEndingAfter(
  database: Database,
  userId: string,
  instant: string,
): OwnItem[] {
  const filter = "entries.userId = :userId AND competitions.endsAt > :instant";
  return listOwnItems(
    database,
    { tables: ENTRIES_FIRST, filter },
    { userId, instant },
  );
}

/** One row for each entry that takes part in one of the items. */
export function listItemParticipants(
  database: Database,
  itemIds: string[],
): OwnItem[] {
  return listOwnItems(database, ITEM_IDS_SCOPE, { itemIds });
}

export function listParticipantUserIds(
  database: Database,
  itemIds: string[],
): string[] {
  return database
    .all<{ userId: string }>(
      `SELECT DISTINCT userId FROM (${selectParticipations("entries.userId", ITEM_IDS_SCOPE)})`,
      { itemIds },
    )
    .map((row) => row.userId);
}

export function listEntrantIds(
  database: Database,
  competitionId: string,
): string[] {
  return database
    .all<{ userId: string }>(
      `SELECT DISTINCT userId FROM entries
       WHERE competitionId = :competitionId AND status IN ('paid', 'unpaid')`,
      { competitionId },
    )
    .map((row) => row.userId);
}

export function listHostCheckIns(
  database: Database,
  query: { competitionId: string; cursor: string; limit: number },
): HostCheckIn[] {
  return database
    .all<Row<HostCheckIn>>(
      `SELECT id AS entryId, sectionId, title, checkedInAt, ${PROFILE_NAMES},
         (SELECT competitorNumber FROM schedule_items
          WHERE entryId = entries.id AND kind = 'competitor') AS competitorNumber
       FROM entries
       WHERE competitionId = :competitionId AND id > :cursor AND status IN ('paid', 'unpaid')
       ORDER BY id LIMIT :limit + 1`,
      query,
    )
    .map((row) => ({ ...row, profileNames: JSON.parse(row.profileNames) }));
}

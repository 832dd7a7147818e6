import type { Database } from "../database/database.ts";
import type { Row } from "../database/row.ts";
import { selectProfileList } from "../profiles/list-query.ts";
import type { EntryResult, Placing, ResultSummary } from "./schemas.ts";

export interface Performance extends Omit<EntryResult, "result"> {
  userId: string;
  sectionNumber: string | null;
  competitorNumber: string | null;
}

/** Numbers belong to the schedule, so they stay hidden until it is published. */
const COMPETITOR_NUMBER = `
  (SELECT competitorNumber FROM schedule_items
   WHERE schedule_items.entryId = entries.id AND kind = 'competitor'
     AND competitions.scheduleStatus = 'published')`;

const PERFORMANCE_COLUMNS = `
  entries.id AS entryId, entries.competitionId, competitions.name AS competitionName,
  entries.sectionId, sections.name AS sectionName, entries.title,
  ${selectProfileList("entries.profileIds", "profiles.name")} AS profileNames`;

const FROM_ENTRIES = `
  FROM entries
  JOIN competitions ON competitions.id = entries.competitionId
  JOIN sections ON sections.id = entries.sectionId`;

const FROM_RELEASED_RESULTS = `${FROM_ENTRIES}
  JOIN results ON results.entryId = entries.id
  JOIN released_sections ON released_sections.sectionId = entries.sectionId`;

/** Counts the section's confirmed entries that were not scratched. */
const COMPETITOR_COUNT = `
  (SELECT count(*) FROM entries AS section_entries
   WHERE section_entries.sectionId = entries.sectionId AND section_entries.status IN ('paid', 'unpaid')
     AND NOT EXISTS (SELECT 1 FROM schedule_items WHERE schedule_items.entryId = section_entries.id
       AND kind = 'competitor' AND schedule_items.status = 'cancelled'
       AND competitions.scheduleStatus = 'published'))`;

export function findPerformance(
  database: Database,
  entryId: string,
): Performance | undefined {
  const row = database.get<Row<Performance>>(
    `SELECT ${PERFORMANCE_COLUMNS}, entries.userId, sections.sectionNumber,
       ${COMPETITOR_NUMBER} AS competitorNumber, ${COMPETITOR_COUNT} AS competitorCount,
       (SELECT releasedAt FROM released_sections WHERE sectionId = entries.sectionId) AS releasedAt
     ${FROM_ENTRIES} WHERE entries.id = :entryId`,
    { entryId },
  );
  return row && { ...row, profileNames: JSON.parse(row.profileNames) };
}

export function countEntriesWithPlacing(
  database: Database,
  sectionId: string,
  placing: number | null,
): number {
  const row = database.get<{ entryCount: number }>(
    `SELECT count(*) AS entryCount FROM entries JOIN results ON results.entryId = entries.id
     WHERE sectionId = :sectionId AND placing = :placing`,
    { sectionId, placing },
  );
  return row?.entryCount ?? 0;
}

export function listReleasedSummaries(
  database: Database,
  userId: string,
): ResultSummary[] {
  return database
    .all<Row<ResultSummary>>(
      `SELECT ${PERFORMANCE_COLUMNS}, profileIds, performerIds, placing, placingLabel, awards,
         reportVersion
       ${FROM_RELEASED_RESULTS} WHERE entries.userId = :userId
       ORDER BY competitions.startDate DESC, placing NULLS LAST, placingLabel IS NULL, entries.id`,
      { userId },
    )
    .map((row) => ({
      ...row,
      profileNames: JSON.parse(row.profileNames),
      profileIds: JSON.parse(row.profileIds),
      performerIds: JSON.parse(row.performerIds),
      awards: JSON.parse(row.awards),
    }));
}

/** An entry with no placing, label or award is left out: nobody is listed as unplaced. */
export function listReleasedPlacings(
  database: Database,
  competitionId: string,
): (Placing & { sectionId: string })[] {
  return database
    .all<Row<Placing & { sectionId: string }>>(
      `SELECT entries.id AS entryId, entries.sectionId, entries.title, placing, placingLabel,
         awards, ${selectProfileList("entries.profileIds", "profiles.publicName")} AS publicNames,
         ${COMPETITOR_NUMBER} AS competitorNumber
       ${FROM_RELEASED_RESULTS}
       WHERE entries.competitionId = :competitionId
         AND (placing IS NOT NULL OR placingLabel IS NOT NULL OR awards <> '[]')
       ORDER BY placing NULLS LAST, placingLabel DESC, entries.id`,
      { competitionId },
    )
    .map((row) => ({
      ...row,
      publicNames: JSON.parse(row.publicNames),
      awards: JSON.parse(row.awards),
    }));
}

/** Changes whenever the public placings may have. Competitor numbers follow the schedule's revision. */
export function getPlacingVersion(
  database: Database,
  competitionId: string,
): string {
  const revisions = database.get(
    `SELECT
       (SELECT revision FROM placing_revisions WHERE competitionId = :competitionId) AS placings,
       (SELECT revision FROM schedules WHERE competitionId = :competitionId) AS schedule`,
    { competitionId },
  );
  return JSON.stringify(revisions);
}

export function hasReleasedAudio(
  database: Database,
  userId: string,
  fileId: string,
): boolean {
  const row = database.get(
    `SELECT 1 FROM (SELECT entryId FROM results WHERE audioFileId = :fileId
       UNION ALL SELECT entryId FROM judge_scores WHERE audioFileId = :fileId) AS recordings
     CROSS JOIN entries ON entries.id = recordings.entryId
     JOIN released_sections ON released_sections.sectionId = entries.sectionId
     WHERE entries.userId = :userId`,
    { userId, fileId },
  );
  return row !== undefined;
}

import type { Database } from "../database/database.ts";
import type { Row } from "../database/row.ts";
import type { ResultRecord } from "./schemas.ts";

const SELECT_RECORDS = `
  SELECT entryId, placing, placingLabel, awards, feedbackText, audioFileId, reportPdfId,
    reportVersion,
    (SELECT json_group_array(json_object('judgeName', judgeName, 'score', score,
       'feedbackText', judge_scores.feedbackText, 'audioFileId', judge_scores.audioFileId)
       ORDER BY judgeIndex)
     FROM judge_scores WHERE judge_scores.entryId = results.entryId) AS judgeScores
  FROM results JOIN entries ON entries.id = results.entryId`;

/** An entry, with what decides whether it can have a result and who is told of one. */
export interface JudgedEntry {
  entryId: string;
  competitionId: string;
  sectionId: string;
  userId: string;
  status: string;
  hasResult: 0 | 1;
  releasedAt: string | null;
  /** The `reportVersion` of a result that was removed after release, or 0. */
  removedReportVersion: number;
}

const SELECT_JUDGED_ENTRIES = `
  SELECT id AS entryId, competitionId, sectionId, userId, status,
    EXISTS (SELECT 1 FROM results WHERE entryId = entries.id) AS hasResult,
    (SELECT releasedAt FROM released_sections WHERE sectionId = entries.sectionId) AS releasedAt,
    coalesce((SELECT reportVersion FROM removed_results WHERE entryId = entries.id), 0)
      AS removedReportVersion
  FROM entries`;

function toRecord(row: Row<ResultRecord>): ResultRecord {
  return {
    ...row,
    awards: JSON.parse(row.awards),
    judgeScores: JSON.parse(row.judgeScores),
  };
}

export function findRecord(
  database: Database,
  entryId: string,
): ResultRecord | undefined {
  const row = database.get<Row<ResultRecord>>(
    `${SELECT_RECORDS} WHERE entryId = :entryId`,
    { entryId },
  );
  return row && toRecord(row);
}

export function listRecords(
  database: Database,
  competitionId: string,
): ResultRecord[] {
  return database
    .all<Row<ResultRecord>>(
      `${SELECT_RECORDS} WHERE competitionId = :competitionId ORDER BY entries.id`,
      { competitionId },
    )
    .map(toRecord);
}

export function listUserRecords(
  database: Database,
  userId: string,
): ResultRecord[] {
  return database
    .all<Row<ResultRecord>>(`${SELECT_RECORDS} WHERE userId = :userId`, {
      userId,
    })
    .map(toRecord);
}

export function deleteRecord(database: Database, entryId: string): void {
  database.run("DELETE FROM results WHERE entryId = :entryId", { entryId });
}

export function saveRemovedVersion(
  database: Database,
  { entryId, reportVersion }: ResultRecord,
): void {
  database.run(
    "INSERT OR REPLACE INTO removed_results (entryId, reportVersion) VALUES (:entryId, :reportVersion)",
    { entryId, reportVersion },
  );
}

export function saveRecord(database: Database, record: ResultRecord): void {
  deleteRecord(database, record.entryId);
  database.run(
    `INSERT INTO results (entryId, placing, placingLabel, feedbackText, audioFileId, reportPdfId,
       reportVersion, awards)
     VALUES (:entryId, :placing, :placingLabel, :feedbackText, :audioFileId, :reportPdfId,
       :reportVersion, :awards)`,
    record,
  );
  record.judgeScores.forEach((judgeScore, judgeIndex) =>
    database.run(
      `INSERT INTO judge_scores (entryId, judgeIndex, judgeName, score, feedbackText, audioFileId)
       VALUES (:entryId, :judgeIndex, :judgeName, :score, :feedbackText, :audioFileId)`,
      { ...judgeScore, entryId: record.entryId, judgeIndex },
    ),
  );
}

export function findHostEntry(
  database: Database,
  hostId: string,
  entryId: string,
): JudgedEntry | undefined {
  return database.get<JudgedEntry>(
    `${SELECT_JUDGED_ENTRIES} WHERE id = :entryId
       AND :hostId = (SELECT hostId FROM competitions WHERE id = entries.competitionId)`,
    { hostId, entryId },
  );
}

export function listCompetitionEntries(
  database: Database,
  competitionId: string,
): JudgedEntry[] {
  return database.all<JudgedEntry>(
    `${SELECT_JUDGED_ENTRIES} WHERE competitionId = :competitionId`,
    { competitionId },
  );
}

export function listSectionEntries(
  database: Database,
  sectionId: string,
): JudgedEntry[] {
  return database.all<JudgedEntry>(
    `${SELECT_JUDGED_ENTRIES} WHERE sectionId = :sectionId`,
    { sectionId },
  );
}

export function findSectionReleaseTime(
  database: Database,
  sectionId: string,
): string | undefined {
  return database.get<{ releasedAt: string }>(
    "SELECT releasedAt FROM released_sections WHERE sectionId = :sectionId",
    { sectionId },
  )?.releasedAt;
}

export function insertSectionRelease(
  database: Database,
  sectionId: string,
  releasedAt: string,
): void {
  database.run(
    "INSERT INTO section_releases (sectionId, releasedAt) VALUES (:sectionId, :releasedAt)",
    { sectionId, releasedAt },
  );
}

/** The accounts that have favourited the competition or one of `sectionIds`. */
export function listReleaseFollowerIds(
  database: Database,
  filter: {
    competitionId: string;
    sectionIds: string[];
    includesCompetition: boolean;
  },
): string[] {
  return database
    .all<{ userId: string }>(
      `SELECT DISTINCT userId FROM favourites
       WHERE competitionId = :competitionId
         AND (targetType = 'competition' AND :includesCompetition
           OR targetType = 'section' AND targetId IN (SELECT value FROM json_each(:sectionIds)))`,
      filter,
    )
    .map((row) => row.userId);
}

export function incrementPlacingRevision(
  database: Database,
  competitionId: string,
): void {
  database.run(
    `INSERT INTO placing_revisions (competitionId, revision) VALUES (:competitionId, 1)
     ON CONFLICT DO UPDATE SET revision = revision + 1`,
    { competitionId },
  );
}

import type { Database } from "../database/database.ts";
import type { Row } from "../database/row.ts";
import type { Section } from "./schemas.ts";

export interface Occupancy {
  /** Paid, held and invoiced entries, and open invites. */
  occupiedCount: number;
  waitlistCount: number;
}

/** A hold stops counting at its deadline, whether or not the expiry job has run. */
const OCCUPANCY_COLUMNS = `
  count(*) FILTER (WHERE status IN ('paid', 'invited')
    OR status = 'unpaid' AND (holdExpiresAt IS NULL OR holdExpiresAt > :now)) AS occupiedCount,
  count(*) FILTER (WHERE status = 'waitlisted') AS waitlistCount`;

function toSection(row: Row<Section>): Section {
  return {
    ...row,
    questions: JSON.parse(row.questions),
    requiresMusic: Boolean(row.requiresMusic),
    acceptsSheetMusic: Boolean(row.acceptsSheetMusic),
  };
}

export function findSection(
  database: Database,
  id: string,
): Section | undefined {
  const row = database.get<Row<Section>>(
    "SELECT * FROM sections WHERE id = :id",
    { id },
  );
  return row && toSection(row);
}

export function listSections(
  database: Database,
  competitionId: string,
): Section[] {
  return database
    .all<Row<Section>>(
      "SELECT * FROM sections WHERE competitionId = :competitionId ORDER BY id",
      { competitionId },
    )
    .map(toSection);
}

export function countSections(
  database: Database,
  competitionId: string,
): number {
  const row = database.get<{ sectionCount: number }>(
    "SELECT count(*) AS sectionCount FROM sections WHERE competitionId = :competitionId",
    { competitionId },
  );
  return row?.sectionCount ?? 0;
}

export function isSectionNumberTaken(
  database: Database,
  section: Pick<Section, "id" | "competitionId" | "sectionNumber">,
): boolean {
  return Boolean(
    database.get(
      `SELECT 1 FROM sections
       WHERE competitionId = :competitionId AND sectionNumber = :sectionNumber AND id <> :id`,
      section,
    ),
  );
}

export function upsertSection(database: Database, section: Section): void {
  database.run(
    `INSERT INTO sections (id, competitionId, sectionNumber, name, kind, minSize, maxSize, capacity,
       feeMinor, questions, minAge, maxAge, groupAgeRule, requiresMusic, acceptsSheetMusic,
       timeLimitSeconds)
     VALUES (:id, :competitionId, :sectionNumber, :name, :kind, :minSize, :maxSize, :capacity,
       :feeMinor, :questions, :minAge, :maxAge, :groupAgeRule, :requiresMusic, :acceptsSheetMusic,
       :timeLimitSeconds)
     ON CONFLICT (id) DO UPDATE SET sectionNumber = :sectionNumber, name = :name, kind = :kind,
       minSize = :minSize, maxSize = :maxSize, capacity = :capacity, feeMinor = :feeMinor,
       questions = :questions, minAge = :minAge, maxAge = :maxAge, groupAgeRule = :groupAgeRule,
       requiresMusic = :requiresMusic, acceptsSheetMusic = :acceptsSheetMusic,
       timeLimitSeconds = :timeLimitSeconds`,
    section,
  );
}

export function deleteSectionRow(database: Database, id: string): void {
  database.run("DELETE FROM sections WHERE id = :id", { id });
}

export function countOccupancy(
  database: Database,
  sectionId: string,
  now: string,
): Occupancy {
  return database.get<Occupancy>(
    `SELECT ${OCCUPANCY_COLUMNS} FROM entries WHERE sectionId = :sectionId`,
    { sectionId, now },
  ) as Occupancy;
}

/** Sections without entries are absent. */
export function countOccupancyBySection(
  database: Database,
  competitionId: string,
  now: string,
): Map<string, Occupancy> {
  const rows = database.all<Occupancy & { sectionId: string }>(
    `SELECT sectionId, ${OCCUPANCY_COLUMNS} FROM entries
     WHERE competitionId = :competitionId GROUP BY sectionId`,
    { competitionId, now },
  );
  return new Map(rows.map((row) => [row.sectionId, row]));
}

export function hasReleasedSection(
  database: Database,
  competitionId: string,
): boolean {
  return Boolean(
    database.get(
      "SELECT 1 FROM released_sections WHERE competitionId = :competitionId",
      { competitionId },
    ),
  );
}

export function clearSectionNumber(database: Database, id: string): void {
  database.run("UPDATE sections SET sectionNumber = NULL WHERE id = :id", {
    id,
  });
}

export function hasEntries(database: Database, id: string): boolean {
  return Boolean(
    database.get("SELECT 1 FROM entries WHERE sectionId = :id LIMIT 1", { id }),
  );
}

export function hasAnswers(
  database: Database,
  sectionId: string,
  questionId: string,
): boolean {
  return Boolean(
    database.get(
      `SELECT 1 FROM entries, json_each(entries.answers) AS answer
       WHERE sectionId = :sectionId AND answer.key = :questionId LIMIT 1`,
      { sectionId, questionId },
    ),
  );
}

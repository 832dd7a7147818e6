import type { Database } from "../database/database.ts";
import { selectProfileList } from "../profiles/list-query.ts";

export interface SheetEntry {
  id: string;
  sectionId: string;
  /** 1 for a paid or invoiced entry. */
  isConfirmed: number;
  performerNames: string;
  title: string | null;
  competitorNumber: string | null;
  contactEmail: string;
  musicFileId: string | null;
  musicExtension: string | null;
  musicByteCount: number | null;
}

export function listSheetEntries(
  database: Database,
  competitionId: string,
): SheetEntry[] {
  const rows = database.all<SheetEntry>(
    `SELECT entries.id, entries.sectionId, entries.title, users.email AS contactEmail,
       status = 'paid' OR status = 'unpaid' AND holdExpiresAt IS NULL AS isConfirmed,
       ${selectProfileList("entries.profileIds", "profiles.name")} AS performerNames,
       (SELECT competitorNumber FROM schedule_items
        WHERE entryId = entries.id AND kind = 'competitor' LIMIT 1) AS competitorNumber,
       musicFileId, files.extension AS musicExtension, files.byteCount AS musicByteCount
     FROM entries
     JOIN users ON users.id = entries.userId
     LEFT JOIN files ON files.id = entries.musicFileId
     WHERE entries.competitionId = :competitionId ORDER BY entries.id`,
    { competitionId },
  );
  return rows.map((row) => ({
    ...row,
    performerNames: JSON.parse(row.performerNames).join(" & "),
  }));
}

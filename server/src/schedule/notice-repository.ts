import type { Database } from "../database/database.ts";
import type { ScheduleItem } from "./schemas.ts";

interface MoveReport {
  itemId: string;
  userId: string;
  competitionId: string;
  reportedStart: string;
  reportedAt: string;
}

/** Whether `item` opens its section that day: the heading, or without one the first competitor. */
export function isSectionStart(
  database: Database,
  item: ScheduleItem,
): boolean {
  if (item.kind !== "competitor") return item.kind === "section";
  const earlierItem = database.get(
    `SELECT 1 FROM schedule_items
     WHERE sectionId = :sectionId AND eventDay = :eventDay AND (kind = 'section'
       OR (kind = 'competitor' AND (currentStart, "order") < (:currentStart, :order)))`,
    item,
  );
  return earlierItem === undefined;
}

export function filterUsersDueReminder(
  database: Database,
  userIds: string[],
  minutesUntilStart: number,
): string[] {
  return database
    .all<{ id: string }>(
      `SELECT id FROM users
       WHERE id IN (SELECT value FROM json_each(:userIds)) AND reminderLeadMin >= :minutesUntilStart`,
      { userIds, minutesUntilStart },
    )
    .map((row) => row.id);
}

export function listMovedCompetitionIds(database: Database): string[] {
  return database
    .all<{ competitionId: string }>(
      "SELECT DISTINCT competitionId FROM schedule_items WHERE hasUnreportedMove = 1",
    )
    .map((row) => row.competitionId);
}

export function listMovedItemIds(
  database: Database,
  competitionId: string,
): string[] {
  return database
    .all<{ id: string }>(
      "SELECT id FROM schedule_items WHERE competitionId = :competitionId AND hasUnreportedMove = 1",
      { competitionId },
    )
    .map((row) => row.id);
}

export function clearUnreportedMoves(
  database: Database,
  itemIds: string[],
): void {
  database.run(
    `UPDATE schedule_items SET hasUnreportedMove = 0
     WHERE id IN (SELECT value FROM json_each(:itemIds))`,
    { itemIds },
  );
}

export function listMoveReports(
  database: Database,
  userId: string,
  competitionId: string,
): MoveReport[] {
  return database.all(
    `SELECT itemId, userId, competitionId, reportedStart, reportedAt FROM schedule_move_reports
     WHERE userId = :userId AND competitionId = :competitionId`,
    { userId, competitionId },
  );
}

export function saveMoveReport(database: Database, report: MoveReport): void {
  database.run(
    `INSERT OR REPLACE INTO schedule_move_reports
       (itemId, userId, competitionId, reportedStart, reportedAt)
     VALUES (:itemId, :userId, :competitionId, :reportedStart, :reportedAt)`,
    report,
  );
}

export function deleteMoveReports(database: Database, userId: string): void {
  database.run("DELETE FROM schedule_move_reports WHERE userId = :userId", {
    userId,
  });
}

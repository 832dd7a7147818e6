import { setImmediate } from "node:timers/promises";
import { getInstant } from "../clock.ts";
import { groupBy } from "../common/group-by.ts";
import { getMinutesBetween } from "../common/time.ts";
import type { Context } from "../context.ts";
import {
  formatVenueDateTime,
  formatVenueTime,
  getVenueDate,
} from "../http/format.ts";
import { notifyUser } from "../notifications/service.ts";
import { listItemParticipants, type OwnItem } from "./entrant-repository.ts";
import { getOwnLabel } from "./labels.ts";
import {
  clearUnreportedMoves,
  listMovedCompetitionIds,
  listMovedItemIds,
  listMoveReports,
  saveMoveReport,
} from "./notice-repository.ts";

const MIN_REPORTED_MOVE_MINUTES = 10;
const MIN_REPORT_INTERVAL_MINUTES = 15;
const MAX_LISTED_MOVE_COUNT = 20;

interface Move {
  item: OwnItem;
  previousStart: string;
}

/** Tells each entrant whose items have moved far enough from the starts that they last heard. */
export async function reportMoves(context: Context): Promise<void> {
  for (const competitionId of listMovedCompetitionIds(context.database)) {
    context.database.transaction(() =>
      reportCompetitionMoves(context, competitionId),
    );
    await setImmediate();
  }
}

function reportCompetitionMoves(context: Context, competitionId: string): void {
  const itemIds = listMovedItemIds(context.database, competitionId);
  const itemsByUser = groupBy(
    listItemParticipants(context.database, itemIds),
    (item) => item.userId,
  );
  const deferredIds = new Set(
    [...itemsByUser].flatMap(([userId, items]) =>
      reportUserMoves(context, { userId, competitionId }, items),
    ),
  );
  clearUnreportedMoves(
    context.database,
    itemIds.filter((id) => !deferredIds.has(id)),
  );
}

/** Returns the ids of the items whose report must wait for the interval to pass. */
function reportUserMoves(
  context: Context,
  { userId, competitionId }: { userId: string; competitionId: string },
  items: OwnItem[],
): string[] {
  const now = getInstant(context.clock);
  const reports = listMoveReports(context.database, userId, competitionId);
  const reportedStarts = new Map(
    reports.map((report) => [report.itemId, report.reportedStart]),
  );
  const moves = items
    .map((item) => ({
      item,
      previousStart: reportedStarts.get(item.id) ?? item.originalStart,
    }))
    .filter((move) => isReportable(move, now));
  const [firstMove] = moves;
  if (!firstMove) return [];

  const intervalStart = getInstant(context.clock, -MIN_REPORT_INTERVAL_MINUTES);
  if (reports.some((report) => report.reportedAt > intervalStart)) {
    return moves.map(({ item }) => item.id);
  }
  for (const { item } of moves) {
    saveMoveReport(context.database, {
      itemId: item.id,
      userId,
      competitionId,
      reportedStart: item.currentStart,
      reportedAt: now,
    });
  }
  notifyUser(context, {
    userId,
    type: "schedule_out",
    competitionId,
    title:
      moves.length === 1
        ? "Your time has changed"
        : `${moves.length} of your times have changed`,
    body: describeMoves(moves),
    target: { kind: "schedule_item", id: firstMove.item.id },
    deduplicationKey: `schedule_move:${competitionId}:${now}`,
  });
  return [];
}

function isReportable({ item, previousStart }: Move, now: string): boolean {
  const minutes = getMinutesBetween(previousStart, item.currentStart);
  return (
    item.status === "scheduled" &&
    item.currentStart > now &&
    Math.abs(minutes) >= MIN_REPORTED_MOVE_MINUTES
  );
}

function describeMoves(moves: Move[]): string {
  const paragraphs = moves.slice(0, MAX_LISTED_MOVE_COUNT).map(describeMove);
  const omittedCount = moves.length - paragraphs.length;
  if (omittedCount > 0) paragraphs.push(`And ${omittedCount} more.`);
  return paragraphs.join("\n\n");
}

function describeMove({ item, previousStart }: Move): string {
  const { currentStart, timeZone } = item;
  const isSameDay =
    getVenueDate(previousStart, timeZone) ===
    getVenueDate(currentStart, timeZone);
  const formatPrevious = isSameDay ? formatVenueTime : formatVenueDateTime;
  return `${getOwnLabel(item)} is now on ${formatVenueDateTime(currentStart, timeZone)} (was ${formatPrevious(previousStart, timeZone)}), ${item.stageName}.`;
}

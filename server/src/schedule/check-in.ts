import { getInstant } from "../clock.ts";
import { MINUTES_PER_DAY } from "../common/time.ts";
import { getHostCompetition } from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { getEntry, markEntriesCheckedIn } from "../entries/service.ts";
import { ApiError } from "../http/errors.ts";
import { createPage, type Page, type PageQuery } from "../http/pagination.ts";
import { calculateCheckInWindows, getItemPeriod } from "./check-in-windows.ts";
import {
  listHostCheckIns,
  listParticipantUserIds,
  listUserItems,
  listUserItemsEndingAfter,
} from "./entrant-repository.ts";
import type {
  CheckIn,
  CheckInWindow,
  HostCheckIn,
  ScheduleChange,
} from "./schemas.ts";

/** The user's windows that are open or still to come, in every competition. */
export function getCheckInWindows(
  context: Context,
  userId: string,
): CheckInWindow[] {
  const now = getInstant(context.clock);
  // The last day of a competition can run past midnight.
  const yesterday = getInstant(context.clock, -MINUTES_PER_DAY);
  return calculateCheckInWindows(
    listUserItemsEndingAfter(context.database, userId, yesterday),
  ).filter((window) => window.closesAt > now);
}

/** Checks in the entry, and each other entry of its performers whose window is open. */
export function checkInEntry(
  context: Context,
  userId: string,
  entryId: string,
): CheckIn {
  return context.database.transaction(() => {
    const entry = getEntry(context, userId, entryId);
    if (entry.checkedInAt !== null) {
      throw new ApiError(
        "already_checked_in",
        `Entry ${entryId} was checked in at ${entry.checkedInAt}`,
        { checkedInAt: entry.checkedInAt },
      );
    }
    const now = getInstant(context.clock);
    const items = listUserItems(context.database, userId, entry.competitionId);
    const windows = calculateCheckInWindows(
      items.filter(
        (item) =>
          item.checkedInAt === null &&
          item.performerIds.some((id) => entry.performerIds.includes(id)),
      ),
    ).filter((window) => window.closesAt > now);
    assertWindowOpen(windows, entryId, now);

    const openWindows = windows.filter((window) => window.opensAt <= now);
    const entryIds = [...new Set(openWindows.map((window) => window.entryId))];
    markEntriesCheckedIn(context, entryIds);
    return { entryIds, checkedInAt: now };
  });
}

function assertWindowOpen(
  unclosedWindows: CheckInWindow[],
  entryId: string,
  now: string,
): void {
  const opensAt =
    unclosedWindows.find((window) => window.entryId === entryId)?.opensAt ??
    null;
  if (opensAt !== null && opensAt <= now) return;
  throw new ApiError(
    "check_in_not_open",
    opensAt === null
      ? `Entry ${entryId} has no scheduled performance today or later`
      : `Check-in for entry ${entryId} opens at ${opensAt}`,
    { opensAt },
  );
}

export function getHostCheckIns(
  context: Context,
  hostId: string,
  competitionId: string,
  { cursor = "", limit }: PageQuery,
): Page<HostCheckIn> {
  getHostCompetition(context, hostId, competitionId);
  return createPage(
    listHostCheckIns(context.database, { competitionId, cursor, limit }),
    limit,
    (checkIn) => checkIn.entryId,
  );
}

/** Makes only the users whose windows moved refetch; an ordinary delay moves none. */
export function invalidateCheckInWindows(
  context: Context,
  timeZone: string,
  changes: ScheduleChange[],
): void {
  // Deferred, so that the comparison does not hold up the broadcast of the change itself.
  context.database.afterCommit(() => {
    const itemIds = changes
      .filter((change) => changesWindow(change, timeZone))
      .map(({ after }) => after.id);
    for (const userId of listParticipantUserIds(context.database, itemIds)) {
      context.realtime.invalidateUser(userId, ["entries"]);
    }
  });
}

function changesWindow(
  { before, after }: ScheduleChange,
  timeZone: string,
): boolean {
  const periodBefore = getItemPeriod(before, timeZone);
  const periodAfter = getItemPeriod(after, timeZone);
  return (
    (before.status === "cancelled") !== (after.status === "cancelled") ||
    periodBefore.opensAt !== periodAfter.opensAt ||
    periodBefore.closesAt !== periodAfter.closesAt
  );
}

import { groupBy } from "../common/group-by.ts";
import { addSeconds, getEndOfDay, getStartOfDay } from "../common/time.ts";
import type { OwnItem } from "./entrant-repository.ts";
import type { CheckInWindow, ScheduleRecord } from "./schemas.ts";

const CHECK_IN_LEAD_SECONDS = 2 * 60 * 60;

type TimedItem = Pick<
  ScheduleRecord,
  "eventDay" | "originalStart" | "currentStart" | "durationSeconds" | "status"
>;
type Period = Omit<CheckInWindow, "entryId">;

interface DayBounds {
  dayStart: string;
  dayEnd: string;
}

const boundsByDay = new Map<string, DayBounds>();

/** Kept per day and zone, because a delay asks for the same one hundreds of times. */
function getDayBounds(eventDay: string, timeZone: string): DayBounds {
  const key = eventDay + timeZone;
  const bounds = boundsByDay.get(key) ?? {
    dayStart: getStartOfDay(eventDay, timeZone),
    dayEnd: getEndOfDay(eventDay, timeZone),
  };
  boundsByDay.set(key, bounds);
  return bounds;
}

function getEarliest(instants: string[]): string {
  return instants.reduce((first, second) => (first < second ? first : second));
}

function getLatest(instants: string[]): string {
  return instants.reduce((first, second) => (first > second ? first : second));
}

/**
 * The period that one item opens for check-in. A delay never closes it: it opens by the earlier
 * start, and outlasts midnight when the item does.
 */
export function getItemPeriod(item: TimedItem, timeZone: string): Period {
  const { dayStart, dayEnd } = getDayBounds(item.eventDay, timeZone);
  // An originalStart on a day that the item has left must not open check-in days ahead.
  const start =
    item.originalStart < dayStart
      ? item.currentStart
      : getEarliest([item.originalStart, item.currentStart]);
  const end = addSeconds(item.currentStart, item.durationSeconds ?? 0);
  return {
    opensAt: addSeconds(start, -CHECK_IN_LEAD_SECONDS),
    closesAt: getLatest([dayEnd, end]),
  };
}

/** One window for each day on which an entry performs, in the order of `ownItems`. */
export function calculateCheckInWindows(ownItems: OwnItem[]): CheckInWindow[] {
  const entryDays = groupBy(
    ownItems.filter((item) => item.status !== "cancelled"),
    (item) => item.entryId + item.eventDay,
  );
  return [...entryDays.values()].flatMap((items) => {
    const performance = items.find((item) => item.kind !== "rehearsal");
    if (!performance) return [];
    const periods = items.map((item) => getItemPeriod(item, item.timeZone));
    return {
      entryId: performance.entryId,
      opensAt: getEarliest(periods.map((period) => period.opensAt)),
      closesAt: getLatest(periods.map((period) => period.closesAt)),
    };
  });
}

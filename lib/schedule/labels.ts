import { joinParts } from "@/lib/text";
import { formatClockTime, formatDate, getDateInZone } from "@/lib/time";
import { getDelayMinutes, type ScheduleItem } from "./items";

/** A larger difference means that the item was rescheduled, not that its stage is running late. */
const MAX_RUNNING_DELAY_MINUTES = 180;

function isRescheduled(item: ScheduleItem): boolean {
  return Math.abs(getDelayMinutes(item)) > MAX_RUNNING_DELAY_MINUTES;
}

/** `10:00`, or `Fri 10:00` for an item that has moved to another day. */
export function formatOriginalStart(
  item: ScheduleItem,
  timeZone: string,
): string {
  const time = formatClockTime(item.originalStart, timeZone);
  if (!isRescheduled(item)) return time;
  const originalDate = getDateInZone(item.originalStart, timeZone);
  return originalDate === item.eventDay
    ? time
    : `${formatDate(originalDate, "EEE")} ${time}`;
}

/** `running 25 min late`, or null for an item that has not moved. */
export function describeDelay(
  item: ScheduleItem,
  timeZone: string,
): string | null {
  const delayMinutes = getDelayMinutes(item);
  if (delayMinutes === 0) return null;
  if (isRescheduled(item))
    return `moved from ${formatOriginalStart(item, timeZone)}`;
  return `running ${Math.abs(delayMinutes)} min ${delayMinutes > 0 ? "late" : "early"}`;
}

/** What a screen reader says for a row's time column: `was 10:00, now 10:25`. */
export function describeTime(
  item: ScheduleItem,
  timeZone: string,
  isCurrent: boolean,
): string {
  if (item.status === "cancelled") return "scratched";
  if (isCurrent && item.status === "on_stage") return "on stage";
  const delayMinutes = getDelayMinutes(item);
  const time = formatClockTime(item.currentStart, timeZone);
  return [
    delayMinutes === 0
      ? time
      : `was ${formatOriginalStart(item, timeZone)}, now ${time}`,
    delayMinutes < 0 && "early",
    isCurrent && "on now",
    item.status === "finished" && "finished",
  ]
    .filter(Boolean)
    .join(", ");
}

/** The line under a row's name. */
export function describeItem(item: ScheduleItem): string {
  const minutes = Math.round((item.durationSeconds ?? 0) / 60);
  const duration = minutes > 0 && `${minutes} min`;
  if (item.kind === "break") return joinParts("Break", duration);
  if (item.kind === "rehearsal")
    return joinParts(
      "Rehearsal",
      item.entryId ? (item.title ?? item.sectionName) : duration,
    );
  return item.title ?? "";
}

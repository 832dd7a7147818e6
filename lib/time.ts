import { differenceInCalendarDays, format, parseISO } from "date-fns";
import { formatInTimeZone } from "date-fns-tz";

/** An ISO 8601 string or epoch milliseconds. */
type Instant = string | number;

const clockFormats = new Map<string | undefined, Intl.DateTimeFormat>();

/**
 * `14:05` in `timeZone`, or in the device's zone when it is omitted. Uses Intl because
 * date-fns-tz is an hour wrong inside the device's daylight-saving gap.
 */
export function formatClockTime(instant: Instant, timeZone?: string): string {
  const clockFormat =
    clockFormats.get(timeZone) ??
    new Intl.DateTimeFormat("en-GB", {
      timeZone,
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
  // The device's zone changes when its owner travels, so that format is not kept.
  if (timeZone) clockFormats.set(timeZone, clockFormat);
  return clockFormat.format(new Date(instant));
}

/** The `YYYY-MM-DD` date on which `instant` falls in `timeZone`, or in the device's zone. */
export function getDateInZone(instant: Instant, timeZone?: string): string {
  return timeZone
    ? formatInTimeZone(instant, timeZone, "yyyy-MM-dd")
    : format(instant, "yyyy-MM-dd");
}

/** Formats a `YYYY-MM-DD` date with a date-fns pattern; `9 July` by default. */
export function formatDate(date: string, pattern = "d MMMM"): string {
  return format(parseISO(date), pattern);
}

/** `4 June, 17:00` */
export function formatDateTime(
  instant: Instant,
  timeZone?: string,
  datePattern?: string,
): string {
  return `${formatDate(getDateInZone(instant, timeZone), datePattern)}, ${formatClockTime(instant, timeZone)}`;
}

/** `9 July`, `9–11 July` or `30 July – 2 August` */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatDate(startDate);
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  if (isSameMonth)
    return `${formatDate(startDate, "d")}–${formatDate(endDate)}`;
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

/** Calendar days from `now` to `date` in `timeZone`; negative once `date` has passed. */
export function countDaysUntil(
  date: string,
  now: number,
  timeZone: string,
): number {
  return differenceInCalendarDays(
    parseISO(date),
    parseISO(getDateInZone(now, timeZone)),
  );
}

/** `2:30`, and never below `0:00`. */
export function formatMinutesAndSeconds(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.round(totalSeconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}

/** `Updated 14:02`, with the date when `updatedAt` is not today. */
export function formatUpdatedAt(updatedAt: number, timeZone?: string): string {
  const isToday =
    getDateInZone(updatedAt, timeZone) === getDateInZone(Date.now(), timeZone);
  return `Updated ${isToday ? formatClockTime(updatedAt, timeZone) : formatDateTime(updatedAt, timeZone, "d MMM")}`;
}

import { fromZonedTime } from "date-fns-tz/fromZonedTime";

export const MINUTES_PER_DAY = 24 * 60;
const SECONDS_PER_DAY = MINUTES_PER_DAY * 60;

export function addSeconds(instant: string, seconds: number): string {
  return new Date(Date.parse(instant) + seconds * 1000).toISOString();
}

export function addCalendarDays(date: string, dayCount: number): string {
  const instant = addSeconds(`${date}T00:00:00Z`, dayCount * SECONDS_PER_DAY);
  return instant.slice(0, "YYYY-MM-DD".length);
}

export function getMinutesBetween(from: string, until: string): number {
  return (Date.parse(until) - Date.parse(from)) / 60_000;
}

/** The instant at which the `YYYY-MM-DD` date begins in `timeZone`. */
export function getStartOfDay(date: string, timeZone: string): string {
  return fromZonedTime(`${date}T00:00`, timeZone).toISOString();
}

/** The instant at which the next day begins in `timeZone`. */
export function getEndOfDay(date: string, timeZone: string): string {
  return getStartOfDay(addCalendarDays(date, 1), timeZone);
}

import { getVenueDate } from "../http/format.ts";

/** An item that slips to before 05:00 still belongs to the evening on which it was scheduled. */
const OVERNIGHT_SECONDS = 5 * 60 * 60;
const SECONDS_PER_DAY = 24 * 60 * 60;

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

export function resolveEventDay(
  start: string,
  timeZone: string,
  storedEventDay: string | undefined,
): string {
  const eveningDate = getVenueDate(
    addSeconds(start, -OVERNIGHT_SECONDS),
    timeZone,
  );
  return eveningDate === storedEventDay
    ? storedEventDay
    : getVenueDate(start, timeZone);
}

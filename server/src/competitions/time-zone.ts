import { fromZonedTime } from "date-fns-tz";
import type { Country } from "../http/fields.ts";

const DAY_MILLISECONDS = 24 * 60 * 60_000;

export function normaliseTimeZone(timeZone: string): string {
  return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
}

/** Abbreviations and offsets are refused: `EST` and `+12:00` do not follow daylight saving. */
export function isTimeZone(timeZone: string): boolean {
  try {
    return /\/|^UTC$/i.test(timeZone) && Boolean(normaliseTimeZone(timeZone));
  } catch {
    return false;
  }
}

interface VenueDates {
  startDate: string;
  endDate: string;
  timeZone: string;
  country: Country;
}

export function deriveVenueTimeFields(dates: VenueDates): {
  startsAt: string;
  endsAt: string;
  timeZoneLabel: string;
} {
  const dayAfterEnd = new Date(Date.parse(dates.endDate) + DAY_MILLISECONDS)
    .toISOString()
    .slice(0, 10);
  return {
    startsAt: fromZonedTime(
      `${dates.startDate}T00:00`,
      dates.timeZone,
    ).toISOString(),
    endsAt: fromZonedTime(`${dayAfterEnd}T00:00`, dates.timeZone).toISOString(),
    timeZoneLabel: formatTimeZoneLabel(dates),
  };
}

/** `Auckland (NZST)`, or `Auckland (NZST/NZDT)` when the clocks change during the competition. */
function formatTimeZoneLabel(dates: VenueDates): string {
  const { timeZone } = dates;
  // A zone has an abbreviation only in the locale of its own country.
  const format = new Intl.DateTimeFormat(`en-${dates.country}`, {
    timeZone,
    timeZoneName: "short",
  });
  const abbreviations = [dates.startDate, dates.endDate].map(
    (date) =>
      format
        .formatToParts(fromZonedTime(`${date}T12:00`, timeZone))
        .find((part) => part.type === "timeZoneName")?.value,
  );
  const city = timeZone.replace(/.*\//, "").replaceAll("_", " ");
  return `${city} (${[...new Set(abbreviations)].join("/")})`;
}

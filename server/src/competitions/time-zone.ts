import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { getEndOfDay, getStartOfDay } from "../common/time.ts";
import type { Country } from "../http/fields.ts";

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
  return {
    startsAt: getStartOfDay(dates.startDate, dates.timeZone),
    endsAt: getEndOfDay(dates.endDate, dates.timeZone),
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

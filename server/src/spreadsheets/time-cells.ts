import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import type { Country } from "../http/fields.ts";
import { formatVenueTime } from "../http/format.ts";
import { CellError } from "./issues.ts";
import type { CellParser } from "./row-reader.ts";

const HOUR_MILLISECONDS = 3_600_000;
/** No one means 2:05 in the morning without saying so. From 7 on, the morning is plausible. */
const LAST_AMBIGUOUS_HOUR = 6;
/** Two-digit years are read as the nearest to this date. */
const REFERENCE_DATE = new Date(2050, 0, 1);

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]* /;
const TIME_PATTERN =
  /^(\d{1,2})(?:([:.])([0-5]\d)(?::([0-5]\d))?)?\s*(?:([ap])\.?\s?m\.?)?$/i;

interface TimeOfDay {
  hour: number;
  secondsPastHour: number;
}

/** A sheet repeats a few dates many times, and parsing one costs far more than a lookup. */
function memoiseFunction<Value>(
  calculate: (key: string) => Value,
): (key: string) => Value {
  const values = new Map<string, Value>();
  return (key) => {
    const value = values.get(key) ?? calculate(key);
    values.set(key, value);
    return value;
  };
}

/** The parser returns `YYYY-MM-DD`. Numeric dates are month first only in the United States. */
export function createDateParser(country: Country): CellParser<string> {
  const isMonthFirst = country === "US";
  const patterns = [isMonthFirst ? "M d" : "d M", "d MMMM", "MMMM d"].flatMap(
    (dayAndMonth) => [`${dayAndMonth} yy`, `${dayAndMonth} yyyy`],
  );
  return memoiseFunction((text) => {
    const words = normaliseDateText(text);
    const dateText = words.replace(WEEKDAY_PATTERN, "");
    const date = (/^\d{4}/.test(dateText) ? ["yyyy M d"] : patterns)
      .map((pattern) => parse(dateText, pattern, REFERENCE_DATE))
      .find(
        (candidate) => isValid(candidate) && candidate.getFullYear() >= 1900,
      );
    if (!date) {
      throw new CellError(
        `Must be a date with its year, such as ${isMonthFirst ? "7/31/2027" : "31/7/2027"} or 2027-07-31`,
      );
    }
    const weekday = WEEKDAY_PATTERN.exec(words)?.[1];
    if (weekday && weekday !== format(date, "EEE").toLowerCase())
      throw new CellError(
        `Has the wrong weekday for ${format(date, "EEEE d MMMM yyyy")}`,
      );
    return format(date, "yyyy-MM-dd");
  });
}

/** `Sat, 4th Sept. 2027` becomes `sat 4 sep 2027`. */
function normaliseDateText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[ t]0?0:00(:00)?$/, "")
    .replace(/(?<=\d)(st|nd|rd|th)\b/, "")
    .replace(/\bsept\b/, "sep")
    .replace(/[\s,./-]+/g, " ")
    .trim();
}

export function parseTime(text: string): TimeOfDay {
  const [, hourText = "", separator, minute = 0, second = 0, meridiem] =
    TIME_PATTERN.exec(text) ?? [];
  const hour = Number(hourText);
  const secondsPastHour = Number(minute) * 60 + Number(second);
  if (meridiem && hour >= 1 && hour <= 12) {
    const isAfternoon = meridiem.toLowerCase() === "p";
    return { hour: (hour % 12) + (isAfternoon ? 12 : 0), secondsPastHour };
  }
  if (meridiem || separator !== ":" || hour > 23)
    throw new CellError("Must be a time such as 14:05 or 2:05 pm");
  if (hourText.length === 1 && hour >= 1 && hour <= LAST_AMBIGUOUS_HOUR) {
    throw new CellError(
      `Is ambiguous: write ${hour + 12}:${minute} for the afternoon, or the text 0${hour}:${minute} for the early morning`,
    );
  }
  return { hour, secondsPastHour };
}

/** The converter refuses a time that a daylight-saving change skips or repeats. */
export function createVenueTimeConverter(
  timeZone: string,
): (date: string, time: TimeOfDay) => string {
  const getHourStart = memoiseFunction((localTime) => {
    const hourStart = fromZonedTime(localTime, timeZone).getTime();
    const matchingOffsets = [-1, 0, 1].filter((offsetHours) => {
      const instant = new Date(hourStart + offsetHours * HOUR_MILLISECONDS);
      return localTime.endsWith(
        formatVenueTime(instant.toISOString(), timeZone),
      );
    });
    const [offsetHours] = matchingOffsets;
    if (offsetHours === undefined || matchingOffsets.length > 1)
      throw new CellError(
        `Falls in the hour in which the clocks change in ${timeZone}`,
      );
    return hourStart + offsetHours * HOUR_MILLISECONDS;
  });
  return (date, { hour, secondsPastHour }) => {
    const hourStart = getHourStart(
      `${date}T${String(hour).padStart(2, "0")}:00`,
    );
    return new Date(hourStart + secondsPastHour * 1000).toISOString();
  };
}

/** `14:05`, or `14:05:30` when the seconds are not zero. */
export function formatTimeCell(instant: string, timeZone: string): string {
  const seconds = instant.slice(17, 19);
  const time = formatVenueTime(instant, timeZone);
  return seconds === "00" ? time : `${time}:${seconds}`;
}

import { differenceInYears, format, parse, parseISO, subYears } from "date-fns";

const MIN_YEAR = 1900;
const DAY_FIRST_PATTERNS = ["d M yyyy", "d M yy", "ddMMyyyy", "ddMMyy"];
const MONTH_FIRST_PATTERNS = ["M d yyyy", "M d yy", "MMddyyyy", "MMddyy"];
const UNAMBIGUOUS_PATTERNS = [
  "d MMMM yyyy",
  "d MMMM yy",
  "MMMM d yyyy",
  "MMMM d yy",
  "yyyy M d",
  "yyyyMMdd",
];

/** date-fns accepts any shorter year, which would turn a half-typed date into a wrong one. */
const COMPLETE_DATE = /^(\d{6}|\d{8}|\d{4} \d+ \d+|\w+ \w+ (\d{2}|\d{4}))$/;

/** Whether the device writes 22 November as 11/22. */
export function isDeviceMonthFirst(): boolean {
  return /^\D*11\D+22/.test(new Date(2000, 10, 22).toLocaleDateString());
}

/**
 * Returns the `YYYY-MM-DD` date that `text` names, or null. `isMonthFirst` decides only a date
 * that is valid in both orders, and a two-digit year is the latest one up to `today`.
 */
export function parseBirthDate(
  text: string,
  today: string,
  isMonthFirst: boolean,
): string | null {
  const normalisedText = normaliseDateText(text);
  if (!COMPLETE_DATE.test(normalisedText)) return null;
  const numericPatterns = isMonthFirst
    ? [...MONTH_FIRST_PATTERNS, ...DAY_FIRST_PATTERNS]
    : [...DAY_FIRST_PATTERNS, ...MONTH_FIRST_PATTERNS];
  // date-fns reads a two-digit year as at most 49 years after its reference date.
  const referenceDate = subYears(parseISO(today), 49);
  const date = [...numericPatterns, ...UNAMBIGUOUS_PATTERNS]
    .map((pattern) => parse(normalisedText, pattern, referenceDate))
    .find((candidate) => candidate.getFullYear() >= MIN_YEAR);
  return date ? format(date, "yyyy-MM-dd") : null;
}

export function calculateAge(dateOfBirth: string, today: string): number {
  return differenceInYears(parseISO(today), parseISO(dateOfBirth));
}

/** `9th of Sept., 2015` becomes `9 sep 2015`. */
function normaliseDateText(text: string): string {
  const tokens = text.toLowerCase().match(/\d+|[a-z]+/g) ?? [];
  return tokens
    .filter((token) => !/^(st|nd|rd|th|of)$/.test(token))
    .map((token) => (token === "sept" ? "sep" : token))
    .join(" ");
}

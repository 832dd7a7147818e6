import { formatDate } from "../http/format.ts";

const dateFormat = new Intl.DateTimeFormat("en-GB", {
  dateStyle: "long",
  timeZone: "UTC",
});

/** `9 – 11 July 2027`, from two `YYYY-MM-DD` dates. */
export function formatDateRange(startDate: string, endDate: string): string {
  return dateFormat
    .formatRange(new Date(startDate), new Date(endDate))
    .replace(/\s/g, " ");
}

/** Both dates in full, each on its own line, or the one date of a single day. */
export function formatFullDateRange({
  startDate,
  endDate,
}: {
  startDate: string;
  endDate: string;
}): string {
  return [...new Set([startDate, endDate])].map(formatDate).join(" to\n");
}

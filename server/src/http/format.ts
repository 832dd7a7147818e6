import { LRUCache } from "lru-cache";
import type { Currency } from "./fields.ts";

const LOCALE_BY_CURRENCY: Record<Currency, string> = {
  NZD: "en-NZ",
  AUD: "en-AU",
  GBP: "en-GB",
  USD: "en-US",
};

const MINUTE_MS = 60_000;
/** Every UTC offset in use is a multiple of this, so a date never changes within one such period. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const MAX_CACHED_TEXT_COUNT = 10_000;

const moneyFormats = new Map<Currency, Intl.NumberFormat>();

/**
 * Intl is slow to construct and to call, and a large schedule repeats its dates and times, so the
 * formatter keeps its text for each period of `resolutionMs`.
 */
function createZoneFormatter(
  options: Intl.DateTimeFormatOptions,
  resolutionMs: number,
): (instant: string, timeZone: string) => string {
  const formats = new Map<string, Intl.DateTimeFormat>();
  const texts = new LRUCache<string, string>({ max: MAX_CACHED_TEXT_COUNT });
  return (instant, timeZone) => {
    const time = Date.parse(instant);
    const key = `${timeZone} ${Math.floor(time / resolutionMs)}`;
    const cachedText = texts.get(key);
    if (cachedText !== undefined) return cachedText;

    const format =
      formats.get(timeZone) ??
      new Intl.DateTimeFormat("en-GB", { ...options, timeZone });
    formats.set(timeZone, format);
    const text = format.format(time);
    texts.set(key, text);
    return text;
  };
}

const formatFullDate = createZoneFormatter(
  { dateStyle: "full" },
  QUARTER_HOUR_MS,
);
const formatShortDate = createZoneFormatter(
  { dateStyle: "short" },
  QUARTER_HOUR_MS,
);

/** `$22.50` */
export function formatMoney(amountMinor: number, currency: Currency): string {
  const format =
    moneyFormats.get(currency) ??
    new Intl.NumberFormat(LOCALE_BY_CURRENCY[currency], {
      style: "currency",
      currency,
    });
  moneyFormats.set(currency, format);
  return format.format(amountMinor / 100);
}

/** `14:05` */
export const formatVenueTime = createZoneFormatter(
  { hour: "2-digit", minute: "2-digit", hourCycle: "h23" },
  MINUTE_MS,
);

/** `Saturday 10 July 2027` */
export function formatVenueDate(instant: string, timeZone: string): string {
  return formatFullDate(instant, timeZone).replace(",", "");
}

/** `Saturday 10 July 2027, 14:05` */
export function formatVenueDateTime(instant: string, timeZone: string): string {
  return `${formatVenueDate(instant, timeZone)}, ${formatVenueTime(instant, timeZone)}`;
}

/** `Saturday 10 July 2027`, from a `YYYY-MM-DD` date. */
export function formatDate(date: string): string {
  return formatVenueDate(`${date}T00:00:00Z`, "UTC");
}

/** The `YYYY-MM-DD` date on which `instant` falls in `timeZone`. */
export function getVenueDate(instant: string, timeZone: string): string {
  return formatShortDate(instant, timeZone).split("/").reverse().join("-");
}

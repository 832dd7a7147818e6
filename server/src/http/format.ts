import type { Currency } from "./fields.ts";

const LOCALE_BY_CURRENCY: Record<Currency, string> = {
  NZD: "en-NZ",
  AUD: "en-AU",
  GBP: "en-GB",
  USD: "en-US",
};

const moneyFormats = new Map<Currency, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Constructing an Intl format costs far more than using one, so each is kept. */
function formatInZone(
  instant: string,
  timeZone: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const key = timeZone + JSON.stringify(options);
  const format =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat("en-GB", { ...options, timeZone });
  dateFormats.set(key, format);
  return format.format(new Date(instant));
}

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
export function formatVenueTime(instant: string, timeZone: string): string {
  return formatInZone(instant, timeZone, {
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
  });
}

/** `Saturday 10 July 2027` */
export function formatVenueDate(instant: string, timeZone: string): string {
  return formatInZone(instant, timeZone, { dateStyle: "full" }).replace(
    ",",
    "",
  );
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
  return formatInZone(instant, timeZone, { dateStyle: "short" })
    .split("/")
    .reverse()
    .join("-");
}

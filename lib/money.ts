export type Currency = "NZD" | "AUD" | "GBP" | "USD";

const SYMBOL_BY_CURRENCY: Record<Currency, string> = {
  NZD: "$",
  AUD: "$",
  GBP: "£",
  USD: "$",
};

// Hermes formats currency symbols differently per platform, so only the number uses Intl.
const amountFormat = new Intl.NumberFormat("en-GB", {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** `$22.50` or `−$7.10`. Name the currency beside a total, since three currencies share `$`. */
export function formatMoney(amountMinor: number, currency: Currency): string {
  const sign = amountMinor < 0 ? "−" : "";
  return `${sign}${SYMBOL_BY_CURRENCY[currency]}${amountFormat.format(Math.abs(amountMinor) / 100)}`;
}

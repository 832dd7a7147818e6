import type { Currency } from "../http/fields.ts";
import { CellError } from "./issues.ts";
import { createMatchKey } from "./layout.ts";
import type { CellParser } from "./row-reader.ts";

/** `1,250` and `1.250` are a thousand in one locale and a decimal in another. */
const THREE_DIGIT_GROUP = /^[1-9]\d{0,2}([.,])\d{3}$/;
const SCIENTIFIC_NUMBER = /^\d([.,]\d+)?e[+-]\d{1,2}$/i;
const NUMBER_FORMS = [
  { pattern: /^(\d+|\d{1,3}([, ]\d{3})+)?(\.\d+)?$/, decimalSeparator: "." },
  { pattern: /^(\d+|\d{1,3}([. ]\d{3})+)?(,\d+)?$/, decimalSeparator: "," },
];

const SYMBOL_PATTERN_BY_CURRENCY: Record<Currency, RegExp> = {
  NZD: /NZD|NZ\$|\$/gi,
  AUD: /AUD|AU?\$|\$/gi,
  GBP: /GBP|£/gi,
  USD: /USD|US\$|\$/gi,
};

/**
 * `expectedSeparator` is the one that may precede three final digits: the comma in a count or an
 * amount, and the point in a score. Returns NaN for text that is not a number.
 */
function parseNumber(
  text: string,
  mayUseDecimalComma: boolean,
  expectedSeparator: "," | ".",
): number {
  if (SCIENTIFIC_NUMBER.test(text)) return Number(text.replace(",", "."));
  const separator = THREE_DIGIT_GROUP.exec(text)?.[1];
  if (separator && (mayUseDecimalComma || separator !== expectedSeparator)) {
    throw new CellError(
      "Is ambiguous: write thousands without a separator, and at most two decimal places",
    );
  }
  const spacedText = text.replace(/\s/g, " ");
  // `0,125` has no thousands, so only its decimal reading is possible.
  const forms = /^0,/.test(text) ? NUMBER_FORMS.slice(1) : NUMBER_FORMS;
  const form = forms.find(({ pattern }) => pattern.test(spacedText));
  if (!form || text === "") return NaN;
  const [whole = "", fraction = ""] = text.split(form.decimalSeparator);
  return Number(`0${whole.replace(/\D/g, "")}.${fraction}`);
}

export const parseInteger: CellParser<number> = (text, table) => {
  const value = parseNumber(text, table.mayUseDecimalComma, ",");
  if (!Number.isInteger(value)) throw new CellError("Must be a whole number");
  return value;
};

export const parseScore: CellParser<number> = (text, table) => {
  const value = parseNumber(text, table.mayUseDecimalComma, ".");
  if (Number.isNaN(value)) throw new CellError("Must be a number");
  return value;
};

/** Returns seconds. `2:30` is refused, because spreadsheets store it as two and a half hours. */
export const parseMinutes: CellParser<number> = (text, table) => {
  const number = text.replace(/\s*min(ute)?s?$/i, "");
  const minutes = parseNumber(number, table.mayUseDecimalComma, ".");
  if (Number.isNaN(minutes))
    throw new CellError("Must be a number of minutes, such as 2.5");
  return Math.round(minutes * 60);
};

/** Two decimal places are enough for `parseMinutes` to return the same seconds. */
export function formatMinutes(seconds: number | null): number | null {
  return seconds === null ? null : Number((seconds / 60).toFixed(2));
}

/** The parser reads major units and returns minor units. */
export function createMoneyParser(currency: Currency): CellParser<number> {
  return (text, table) => {
    if (/^free$/i.test(text)) return 0;
    const number = text
      .replace(SYMBOL_PATTERN_BY_CURRENCY[currency], "")
      .trim();
    const amount = parseNumber(number, table.mayUseDecimalComma, ",");
    const amountMinor = Math.round(amount * 100);
    if (amountMinor / 100 !== amount)
      throw new CellError(`Must be an amount in ${currency}, such as 12.50`);
    return amountMinor;
  };
}

export function createChoiceParser<Value>(
  valueByWord: Record<string, Value>,
): CellParser<Value> {
  const values = new Map(Object.entries(valueByWord));
  return (text) => {
    const value = values.get(createMatchKey(text));
    if (value === undefined)
      throw new CellError(`Must be one of ${[...values.keys()].join(", ")}`);
    return value;
  };
}

export const parseYesOrNo = createChoiceParser({
  yes: true,
  y: true,
  true: true,
  1: true,
  no: false,
  n: false,
  false: false,
  0: false,
});

export function formatYesOrNo(value: boolean): string {
  return value ? "Yes" : "No";
}

import { describe, expect, test } from "vitest";
import {
  createDateParser,
  createVenueTimeConverter,
  parseTime,
} from "./time-cells.ts";
import {
  createMoneyParser,
  formatMinutes,
  parseInteger,
  parseMinutes,
  parseScore,
} from "./value-cells.ts";

const COMMA_SEPARATED = { mayUseDecimalComma: false };
const SEMICOLON_SEPARATED = { mayUseDecimalComma: true };

describe("amounts", () => {
  const parseMoney = createMoneyParser("NZD");

  test.each([
    ["12.50", 1250],
    ["$12.50", 1250],
    ["NZ$ 12.5", 1250],
    ["12,50 NZD", 1250],
    ["19.99", 1999],
    ["1,250", 125000],
    ["1,250.00", 125000],
    ["1.250,00", 125000],
    ["1.25E+01", 1250],
    ["Free", 0],
  ])("reads %s", (text, expectedMinor) => {
    expect(parseMoney(text, COMMA_SEPARATED)).toBe(expectedMinor);
  });

  test.each(["£12.50", "-5", "$", "0.125", "1,2,3", "12 50", "1e3", "TBC"])(
    "refuses %s",
    (text) => {
      expect(() => parseMoney(text, COMMA_SEPARATED)).toThrow(
        "Must be an amount in NZD",
      );
    },
  );

  test.each([
    ["1.250", COMMA_SEPARATED],
    ["1,250", SEMICOLON_SEPARATED],
  ])("refuses %s as ambiguous", (text, table) => {
    expect(() => parseMoney(text, table)).toThrow("Is ambiguous");
  });
});

describe("other numbers", () => {
  test("reads a count that was saved with decimal places", () => {
    expect(parseInteger("20.00", COMMA_SEPARATED)).toBe(20);
  });

  test("reads a score with three decimal places", () => {
    expect(parseScore("85.125", COMMA_SEPARATED)).toBe(85.125);
  });

  test("reads back every exported duration", () => {
    const seconds = Array.from({ length: 600 }, (_, index) => index);

    const readSeconds = seconds.map((value) =>
      parseMinutes(String(formatMinutes(value)), COMMA_SEPARATED),
    );

    expect(readSeconds).toEqual(seconds);
  });
});

describe("dates", () => {
  test.each([
    "2027-07-09",
    "2027/7/9",
    "2027-07-09 00:00:00",
    "9/7/2027",
    "09/07/27",
    "9.7.2027",
    "9-Jul-27",
    "Fri 9th July 2027",
    "Friday, July 9, 2027",
  ])("reads %s in New Zealand", (text) => {
    expect(createDateParser("NZ")(text, COMMA_SEPARATED)).toBe("2027-07-09");
  });

  test("reads the month first in the United States", () => {
    expect(createDateParser("US")("9/7/2027", COMMA_SEPARATED)).toBe(
      "2027-09-07",
    );
  });

  test.each(["7/31/2027", "31/6/2027", "9 July", "46577"])(
    "refuses %s in New Zealand",
    (text) => {
      expect(() => createDateParser("NZ")(text, COMMA_SEPARATED)).toThrow(
        "Must be a date",
      );
    },
  );

  test("refuses a weekday that contradicts the date", () => {
    expect(() =>
      createDateParser("NZ")("Sat 9 July 2027", COMMA_SEPARATED),
    ).toThrow("Friday 9 July 2027");
  });
});

describe("times", () => {
  test.each([
    ["14:05", 14, 300],
    ["2:05 pm", 14, 300],
    ["2.05P.M.", 14, 300],
    ["2:05:30 PM", 14, 330],
    ["9:00", 9, 0],
    ["02:05", 2, 300],
    ["12am", 0, 0],
    ["12:30 pm", 12, 1800],
  ])("reads %s", (text, hour, secondsPastHour) => {
    expect(parseTime(text)).toEqual({ hour, secondsPastHour });
  });

  test.each(["2.05", "1405", "14", "24:00", "14:60", "14:05 pm"])(
    "refuses %s",
    (text) => {
      expect(() => parseTime(text)).toThrow("Must be a time");
    },
  );

  test("refuses 2:05 as ambiguous", () => {
    expect(() => parseTime("2:05")).toThrow("Is ambiguous");
  });

  test.each([
    ["2027-09-25", "2027-09-24T21:00:00.000Z"],
    ["2027-09-26", "2027-09-25T20:00:00.000Z"],
  ])("converts 09:00 in Auckland on %s", (date, expectedInstant) => {
    const convertVenueTime = createVenueTimeConverter("Pacific/Auckland");

    expect(convertVenueTime(date, parseTime("09:00"))).toBe(expectedInstant);
  });

  test.each(["2027-09-26", "2027-04-04"])(
    "refuses 02:30 in Auckland on %s, when the clocks change",
    (date) => {
      const convertVenueTime = createVenueTimeConverter("Pacific/Auckland");

      expect(() => convertVenueTime(date, parseTime("02:30"))).toThrow(
        "clocks change",
      );
    },
  );
});

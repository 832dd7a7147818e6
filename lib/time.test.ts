import {
  countDaysUntil,
  formatDateRange,
  formatMinutesAndSeconds,
  getDateInZone,
} from "./time";

test.each([
  ["2027-07-09", "2027-07-09", "9 July"],
  ["2027-07-09", "2027-07-11", "9–11 July"],
  ["2027-07-30", "2027-08-02", "30 July – 2 August"],
])("the range %s to %s reads %s", (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate)).toBe(expectedText);
});

test("an instant falls on the venue's date, not the UTC date", () => {
  expect(getDateInZone("2027-07-09T21:00:00Z", "Pacific/Auckland")).toBe(
    "2027-07-10",
  );
});

test("a countdown counts calendar days at the venue", () => {
  expect(
    countDaysUntil(
      "2027-07-10",
      Date.parse("2027-07-09T11:59:00Z"),
      "Pacific/Auckland",
    ),
  ).toBe(1);
});

test("an elapsed countdown stays at 0:00", () => {
  expect(formatMinutesAndSeconds(-3)).toBe("0:00");
});

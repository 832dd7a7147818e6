import { calculateAge, parseBirthDate } from "./birth-date";

const TODAY = "2027-05-10";

test.each([
  "9/7/2015",
  "09-07-2015",
  " 9.7.15 ",
  "9 7 2015",
  "09072015",
  "090715",
  "2015-07-09",
  "20150709",
  "9 July 2015",
  "9jul15",
  "9th of JULY, 2015",
  "July 9, 2015",
])("reads %s as 9 July 2015", (text) => {
  expect(parseBirthDate(text, TODAY, false)).toBe("2015-07-09");
});

test("reads the British abbreviation of September", () => {
  expect(parseBirthDate("1 Sept 2015", TODAY, false)).toBe("2015-09-01");
});

test("a month-first device reads 9/7/2015 as September", () => {
  expect(parseBirthDate("9/7/2015", TODAY, true)).toBe("2015-09-07");
});

test("a date that is valid in one order only ignores the device's order", () => {
  expect(parseBirthDate("25/12/2015", TODAY, true)).toBe("2015-12-25");
});

test.each([
  ["1/1/27", "2027-01-01"],
  ["1/1/28", "1928-01-01"],
])("reads the two-digit year of %s as %s", (text, expected) => {
  expect(parseBirthDate(text, TODAY, false)).toBe(expected);
});

test.each([
  "",
  "9/7",
  "9/7/2",
  "9/7/201",
  "31/2/2015",
  "29/2/2015",
  "9/7/1815",
  "11215",
  "July 2015",
  "last week",
])("refuses %j", (text) => {
  expect(parseBirthDate(text, TODAY, false)).toBeNull();
});

test.each([
  ["2015-05-10", 12],
  ["2015-05-11", 11],
])("a performer born on %s is %i", (dateOfBirth, expectedAge) => {
  expect(calculateAge(dateOfBirth, TODAY)).toBe(expectedAge);
});

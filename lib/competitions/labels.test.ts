import { describeAvailability, formatFullDateRange } from "./labels";

test.each([
  ["2027-07-09", "2027-07-09", "Fri 9 July 2027"],
  ["2027-07-09", "2027-07-11", "Fri 9 – Sun 11 July 2027"],
  ["2027-07-30", "2027-08-02", "Fri 30 July – Mon 2 August 2027"],
  ["2027-12-31", "2028-01-01", "Fri 31 December 2027 – Sat 1 January 2028"],
])("formats %s to %s", (startDate, endDate, expectedText) => {
  expect(formatFullDateRange(startDate, endDate)).toBe(expectedText);
});

test.each([
  [{ isFull: false, remainingCapacity: 1, waitlistCount: 0 }, "1 place left"],
  [{ isFull: true, remainingCapacity: 0, waitlistCount: 0 }, "Full"],
  [
    { isFull: true, remainingCapacity: 0, waitlistCount: 3 },
    "Full · 3 waiting",
  ],
])("describes %j", (section, expectedText) => {
  expect(describeAvailability(section)).toBe(expectedText);
});

import { expect, test } from "vitest";
import { formatVenueTime, getVenueDate } from "./format.ts";

test("the date changes at midnight in a zone with a 45-minute offset", () => {
  const instants = ["2027-07-10T11:14:59.999Z", "2027-07-10T11:15:00.000Z"];

  const dates = instants.map((instant) =>
    getVenueDate(instant, "Pacific/Chatham"),
  );

  expect(dates).toEqual(["2027-07-10", "2027-07-11"]);
});

test("one instant has its own time in each zone", () => {
  const times = ["Pacific/Auckland", "Europe/London"].map((timeZone) =>
    formatVenueTime("2027-07-10T02:05:00.000Z", timeZone),
  );

  expect(times).toEqual(["14:05", "03:05"]);
});

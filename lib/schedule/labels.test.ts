import { setUpDeviceTimeZone } from "@/test/support/device-time-zone";
import {
  buildItem,
  getVenueInstant,
  VENUE_TIME_ZONE,
} from "@/test/support/schedule-items";
import type { ScheduleItem } from "./items";
import { describeTime } from "./labels";

const setDeviceTimeZone = setUpDeviceTimeZone();

function describeStart(overrides: Partial<ScheduleItem>) {
  return describeTime(
    buildItem("mia", "10:00", overrides),
    VENUE_TIME_ZONE,
    false,
  );
}

test.each([
  ["10:25", "2027-07-10", "was 10:00, now 10:25"],
  ["09:50", "2027-07-10", "was 10:00, now 09:50, early"],
  ["14:00", "2027-07-11", "was Sat 10:00, now 14:00"],
])("an item moved to %s on %s reads %j", (time, eventDay, expectedLabel) => {
  expect(
    describeStart({ eventDay, currentStart: getVenueInstant(time, eventDay) }),
  ).toBe(expectedLabel);
});

test.each(["2027-09-24T21:00:00.000Z", "2027-09-25T20:00:00.000Z"])(
  "%s, beside the venue's change to daylight saving, reads 09:00",
  (start) => {
    expect(describeStart({ originalStart: start, currentStart: start })).toBe(
      "09:00",
    );
  },
);

test("a venue time inside the device's daylight-saving gap is not shifted", () => {
  setDeviceTimeZone("America/New_York");
  const start = "2027-03-13T13:30:00.000Z";

  expect(describeStart({ originalStart: start, currentStart: start })).toBe(
    "02:30",
  );
});

import {
  buildBreak,
  buildHeading,
  buildItem,
  getVenueInstant,
  getVenueTimestamp,
} from "@/test/support/schedule-items";
import type { ScheduleItem } from "./items";
import { getSchedulePosition, groupStageDays } from "./stages";

function getPosition(items: ScheduleItem[], time: string, date?: string) {
  const position = getSchedulePosition(
    groupStageDays(items),
    getVenueTimestamp(time, date),
  );
  return {
    ...position,
    currentIds: [...position.currentIds],
    remainingIds: [...position.remainingIds],
  };
}

test("the clock picks the current item of each stage", () => {
  const items = [
    buildHeading("heading", "10:00"),
    buildItem("ruby", "10:00"),
    buildItem("aria", "10:03"),
    buildItem("isla", "10:02", { stageName: "Studio" }),
  ];

  expect(getPosition(items, "10:04").currentIds).toEqual(["aria", "isla"]);
});

test("the host's status outranks the clock", () => {
  const items = [
    buildItem("ruby", "10:00", { status: "on_stage" }),
    buildItem("aria", "10:03"),
  ];

  expect(getPosition(items, "10:30")).toMatchObject({
    currentIds: ["ruby"],
    remainingIds: ["ruby", "aria"],
  });
});

test("an item that the host passes over stays to come", () => {
  const items = [
    buildItem("ruby", "10:00"),
    buildItem("aria", "10:03", { status: "on_stage" }),
  ];

  expect(getPosition(items, "10:00")).toMatchObject({
    currentIds: ["aria"],
    remainingIds: ["ruby", "aria"],
  });
});

test("an item left on stage overnight is not current the next morning", () => {
  const items = [buildItem("ruby", "20:00", { status: "on_stage" })];

  expect(getPosition(items, "08:00", "2027-07-11")).toEqual({
    currentIds: [],
    remainingIds: [],
    currentDay: null,
  });
});

test("an item without a duration lasts until the next one", () => {
  const items = [
    buildHeading("heading", "09:00"),
    buildBreak("lunch", "12:00"),
  ];

  expect(getPosition(items, "11:59").currentIds).toEqual(["heading"]);
});

test("awards that slip past midnight stay current on their own day", () => {
  const items = [
    buildBreak("awards", "23:45", {
      currentStart: getVenueInstant("00:20", "2027-07-11"),
    }),
    buildItem("ruby", "09:00", {
      eventDay: "2027-07-11",
      currentStart: getVenueInstant("09:00", "2027-07-11"),
    }),
  ];

  expect(getPosition(items, "00:25", "2027-07-11")).toMatchObject({
    currentIds: ["awards"],
    currentDay: "2027-07-10",
  });
});

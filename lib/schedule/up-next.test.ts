import {
  buildBreak,
  buildItemEntry,
  buildHeading,
  buildItem,
  getVenueInstant,
  getVenueTimestamp,
  VENUE_TIME_ZONE,
} from "@/test/support/schedule-items";
import type { ScheduleItem } from "./items";
import { findOwnEntries } from "./own-items";
import { groupStageDays } from "./stages";
import {
  findUpNext,
  getUpNextDetail,
  getUpNextHeadline,
  getUpNextSubject,
} from "./up-next";

function describeUpNext(
  items: ScheduleItem[],
  now: number,
  entries = [buildItemEntry("mia")],
) {
  const upNext = findUpNext(
    groupStageDays(items),
    findOwnEntries(items, entries),
    now,
  );
  return (
    upNext && [
      getUpNextHeadline(upNext, VENUE_TIME_ZONE),
      getUpNextDetail(upNext, VENUE_TIME_ZONE, now),
    ]
  );
}

test("counts the performances before it on its own stage", () => {
  const items = [
    buildItem("finished", "10:16", { status: "finished" }),
    buildItem("ruby", "10:19", { status: "on_stage" }),
    buildItem("scratched", "10:20", { status: "cancelled" }),
    buildItem("elsewhere", "10:21", { stageName: "Studio" }),
    buildItem("aria", "10:22"),
    buildBreak("pause", "10:24"),
    buildItem("mia", "10:00", { currentStart: getVenueInstant("10:25") }),
  ];

  expect(describeUpNext(items, getVenueTimestamp("10:20"))).toEqual([
    "Mia is on at 10:25",
    "2 to go · running 25 min late",
  ]);
});

test("says when the stage is running early", () => {
  const items = [
    buildItem("mia", "10:00", { currentStart: getVenueInstant("09:50") }),
  ];

  expect(describeUpNext(items, getVenueTimestamp("09:00"))).toEqual([
    "Mia is on at 09:50",
    "Next to perform · running 10 min early",
  ]);
});

test("names the day until it comes", () => {
  const now = getVenueTimestamp("09:00", "2027-07-09");

  expect(describeUpNext([buildItem("mia", "10:00")], now)).toEqual([
    "Mia is on at 10:00",
    "Saturday 10 July",
  ]);
});

test("names the performance by its number and title", () => {
  const item = buildItem("mia", "10:00", { competitorNumber: "43" });
  const entry = buildItemEntry("mia", undefined, { title: "River Song" });

  expect(getUpNextSubject({ item, entry })).toBe("No. 43 · River Song");
});

test("says when the entry is on stage", () => {
  const items = [buildItem("mia", "10:00", { status: "on_stage" })];
  const entries = [buildItemEntry("mia", ["Mia Tane", "Ana Tane"])];

  expect(describeUpNext(items, getVenueTimestamp("10:01"), entries)).toEqual([
    "Mia and Ana are on stage now",
    "Section 14 · Lyrical Solo",
  ]);
});

test("keeps an entry whose time has passed while an earlier one is on stage", () => {
  const items = [
    buildItem("ruby", "09:57", { status: "on_stage" }),
    buildItem("mia", "10:00"),
  ];

  expect(describeUpNext(items, getVenueTimestamp("10:15"))).toEqual([
    "Mia is on at 10:00",
    "1 to go · running late",
  ]);
});

test("takes the earliest of several stages", () => {
  const items = [
    buildItem("mia", "11:00"),
    buildItem("ana", "10:00", { stageName: "Studio" }),
  ];
  const entries = [buildItemEntry("mia"), buildItemEntry("ana", ["Ana Tane"])];

  expect(describeUpNext(items, getVenueTimestamp("09:00"), entries)?.[0]).toBe(
    "Ana is on at 10:00",
  );
});

test("uses the section's start for an entry without a time of its own", () => {
  const items = [buildHeading("heading", "10:00")];

  expect(describeUpNext(items, getVenueTimestamp("09:00"))).toEqual([
    "Mia’s section starts at 10:00",
    "Today · on time",
  ]);
});

test.each([
  ["finished", { status: "finished" }],
  ["scratched", { status: "cancelled" }],
  ["a rehearsal", { kind: "rehearsal" }],
] as const)("skips an item that is %s", (_label, overrides) => {
  const items = [buildItem("mia", "10:00", overrides)];

  expect(describeUpNext(items, getVenueTimestamp("09:00"))).toBeNull();
});

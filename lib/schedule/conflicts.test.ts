import {
  buildItemEntry,
  buildItem,
  getVenueInstant,
} from "@/test/support/schedule-items";
import { describeConflict, findConflicts } from "./conflicts";
import type { ScheduleItem } from "./items";
import { findOwnEntries } from "./own-items";

function describeConflicts(
  items: ScheduleItem[],
  entries = [
    buildItemEntry("solo"),
    buildItemEntry("duo", ["Mia Tane", "Ana Tane"]),
  ],
) {
  return findConflicts(items, findOwnEntries(items, entries)).map(
    describeConflict,
  );
}

test.each([
  ["10:00", ["Mia has two items that overlap"]],
  ["10:02", ["Mia has two items that overlap"]],
  ["10:03", ["Mia has no time to change"]],
  ["10:12", ["Mia has 9 min to change"]],
  ["10:13", []],
])(
  "a three-minute solo at 10:00 and a duo at %s give %j",
  (time, expectedMessages) => {
    const items = [buildItem("solo", "10:00"), buildItem("duo", time)];

    expect(describeConflicts(items)).toEqual(expectedMessages);
  },
);

test("a delay of one stage flags the overlap that it creates with another", () => {
  const items = [
    buildItem("solo", "10:00", { currentStart: getVenueInstant("10:20") }),
    buildItem("duo", "10:21", { stageName: "Studio" }),
  ];

  expect(describeConflicts(items)).toEqual(["Mia has two items that overlap"]);
});

test("different performers do not conflict", () => {
  const items = [buildItem("mia", "10:00"), buildItem("ana", "10:00")];

  expect(
    describeConflicts(items, [
      buildItemEntry("mia"),
      buildItemEntry("ana", ["Ana Tane"]),
    ]),
  ).toEqual([]);
});

test("performers who share both items get one warning", () => {
  const items = [buildItem("jazz", "10:00"), buildItem("tap", "10:08")];
  const entries = ["jazz", "tap"].map((id) =>
    buildItemEntry(id, ["Mia Tane", "Ana Tane"]),
  );

  expect(describeConflicts(items, entries)).toEqual([
    "Mia and Ana have 5 min to change",
  ]);
});

test("an entry needs no time between its rehearsal and its performance", () => {
  const items = [
    buildItem("rehearsal", "09:55", {
      kind: "rehearsal",
      entryId: "entry-solo",
    }),
    buildItem("solo", "10:00"),
  ];

  expect(describeConflicts(items)).toEqual([]);
});

test("a long item conflicts with each item that it covers", () => {
  const items = [
    buildItem("long", "10:00", { durationSeconds: 3600 }),
    buildItem("jazz", "10:15"),
    buildItem("tap", "10:45"),
  ];

  expect(
    describeConflicts(
      items,
      ["long", "jazz", "tap"].map((id) => buildItemEntry(id)),
    ),
  ).toHaveLength(2);
});

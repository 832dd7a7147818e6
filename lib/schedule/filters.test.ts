import {
  buildBreak,
  buildItemEntry,
  buildHeading,
  buildItem,
  getVenueInstant,
} from "@/test/support/schedule-items";
import { selectRows, type ScheduleFilters } from "./filters";
import { findOwnEntries } from "./own-items";
import { groupStageDays } from "./stages";

const TAP_SECTION = {
  sectionId: "tap",
  sectionNumber: "20",
  sectionName: "Tap Solo",
  stageName: "Studio",
};
const ITEMS = [
  buildItem("mia", "10:03", { competitorNumber: "43", title: "Kōwhai Song" }),
  buildItem("ruby", "10:00", { competitorNumber: "143" }),
  buildHeading("lyrical", "10:00"),
  buildItem("isla", "10:01", TAP_SECTION),
  buildBreak("tea", "10:30"),
  buildItem("mia-rehearsal", "08:00", {
    kind: "rehearsal",
    entryId: "entry-mia",
  }),
  buildItem("ruby-rehearsal", "08:05", {
    kind: "rehearsal",
    entryId: "entry-ruby",
  }),
  buildItem("sunday", "09:00", {
    eventDay: "2027-07-11",
    currentStart: getVenueInstant("09:00", "2027-07-11"),
  }),
];

function getRowKeys(
  filters: Partial<ScheduleFilters>,
  followedIds: string[] = [],
) {
  const rows = selectRows(
    groupStageDays(ITEMS),
    {
      eventDay: "2027-07-10",
      stageName: null,
      isOwnOnly: false,
      isRehearsalsOnly: false,
      searchText: null,
      ...filters,
    },
    {
      ownEntries: findOwnEntries(ITEMS, [buildItemEntry("mia")]),
      followedIds: new Set(followedIds),
    },
  );
  return rows.map((row) => row.key);
}

test("keeps each section in one piece under a heading, across stages", () => {
  expect(getRowKeys({})).toEqual([
    "lyrical",
    "ruby",
    "mia",
    "heading:isla",
    "isla",
    "tea",
  ]);
});

test("shows one stage", () => {
  expect(getRowKeys({ stageName: "Studio" })).toEqual(["heading:isla", "isla"]);
});

test("shows the rehearsals in place of the performances", () => {
  expect(getRowKeys({ isRehearsalsOnly: true })).toEqual([
    "mia-rehearsal",
    "ruby-rehearsal",
  ]);
});

describe("My Schedule Only", () => {
  test("shows own performances and rehearsals", () => {
    expect(getRowKeys({ isOwnOnly: true })).toEqual([
      "mia-rehearsal",
      "lyrical",
      "mia",
    ]);
  });

  test("with Rehearsals shows only own rehearsals", () => {
    expect(getRowKeys({ isOwnOnly: true, isRehearsalsOnly: true })).toEqual([
      "mia-rehearsal",
    ]);
  });

  test.each([
    ["competitor", "competitor-ruby", "ruby"],
    ["section", "tap", "isla"],
    ["break", "tea", "tea"],
  ])("adds a favourited %s", (_type, targetId, expectedKey) => {
    expect(getRowKeys({ isOwnOnly: true }, [targetId])).toContain(expectedKey);
  });
});

describe("search", () => {
  test.each([
    ["43", ["lyrical", "mia"]],
    ["No. 43", ["lyrical", "mia"]],
    [" KOWHAI ", ["lyrical", "mia"]],
    ["tane", ["mia-rehearsal", "lyrical", "mia"]],
    ["tap", ["heading:isla", "isla"]],
    ["sunday", ["heading:sunday", "sunday"]],
  ])("for %j finds %j", (searchText, expectedKeys) => {
    expect(getRowKeys({ searchText })).toEqual(expectedKeys);
  });
});

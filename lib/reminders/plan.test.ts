import { formatClockTime } from "@/lib/time";
import {
  buildBreak,
  buildItemEntry,
  buildHeading,
  buildItem,
  getVenueInstant,
  getVenueTimestamp,
  VENUE_TIME_ZONE,
} from "@/test/support/schedule-items";
import { planReminders } from "./plan";

const COMPETITION = {
  id: "harbour",
  name: "Harbour Dance Festival",
  timeZone: VENUE_TIME_ZONE,
};
const PUSH_PREFERENCES = [
  { type: "on_stage", push: true },
  { type: "entries_open", push: true },
];

function planAt(time, { items = [], followedIds = [], ...overrides }) {
  const sources = {
    schedules: [{ competition: COMPETITION, items }],
    competitions: [],
    entries: [],
    favourites: followedIds.map((targetId) => ({ targetId })),
    preferences: PUSH_PREFERENCES,
    leadMinutes: 10,
    ...overrides,
  };
  return planReminders(sources, getVenueTimestamp(time));
}

function listTimes(reminders) {
  return reminders.map(({ fireAt }) =>
    formatClockTime(fireAt, VENUE_TIME_ZONE),
  );
}

function listTitles(reminders) {
  return reminders.map(({ title }) => title);
}

describe("on-stage reminders", () => {
  const ownSolo = {
    items: [buildItem("mia", "14:00")],
    entries: [buildItemEntry("mia")],
  };

  test("state the start time and the stage, and open the row", () => {
    expect(planAt("09:00", ownSolo)).toEqual([
      {
        id: "on_stage:mia",
        title: "Mia Tane is on at 14:00",
        body: "Main stage · Section 14 · Lyrical Solo · Harbour Dance Festival",
        url: "/(schedule)/competitions/harbour/schedule?itemId=mia",
        fireAt: getVenueTimestamp("13:50"),
      },
    ]);
  });

  test.each([
    [20, "13:40"],
    [10, "13:50"],
    [5, "13:55"],
  ])("with a lead of %i fire at %s", (leadMinutes, expectedTime) => {
    expect(listTimes(planAt("09:00", { ...ownSolo, leadMinutes }))).toEqual([
      expectedTime,
    ]);
  });

  test("are omitted once their time has passed", () => {
    expect(planAt("13:50", ownSolo)).toEqual([]);
  });

  test("are omitted while their push channel is off", () => {
    const preferences = [{ type: "on_stage", push: false }];

    expect(planAt("09:00", { ...ownSolo, preferences })).toEqual([]);
  });

  test.each(["on_stage", "finished", "cancelled"] as const)(
    "are omitted for an item that is %s",
    (status) => {
      const items = [buildItem("mia", "14:00", { status })];

      expect(planAt("09:00", { ...ownSolo, items })).toEqual([]);
    },
  );

  test("cover an own rehearsal", () => {
    const items = [buildItem("mia", "11:00", { kind: "rehearsal" })];

    expect(listTitles(planAt("09:00", { ...ownSolo, items }))).toEqual([
      "Rehearsal for Mia Tane at 11:00",
    ]);
  });

  test("cover followed competitors and breaks, and nothing else", () => {
    const items = [
      buildItem("Aria", "10:00"),
      buildItem("Ruby", "10:03"),
      buildBreak("Morning tea", "10:30"),
    ];

    const reminders = planAt("09:00", {
      items,
      followedIds: ["competitor-Aria", "Morning tea"],
    });

    expect(listTitles(reminders)).toEqual([
      "Aria is on at 10:00",
      "Morning tea starts at 10:30",
    ]);
  });

  test("cover an item that is both own and followed once", () => {
    expect(
      planAt("09:00", { ...ownSolo, followedIds: ["competitor-mia"] }),
    ).toHaveLength(1);
  });

  test("cover a followed section at its heading only", () => {
    const items = [
      buildItem("Aria", "10:00"),
      buildHeading("heading", "10:00"),
      buildItem("Ruby", "10:03"),
    ];

    expect(
      listTitles(planAt("09:00", { items, followedIds: ["lyrical"] })),
    ).toEqual(["Lyrical Solo starts at 10:00"]);
  });

  test("cover a followed section without a heading at its first competitor", () => {
    const items = [buildItem("Ruby", "10:03"), buildItem("Aria", "10:00")];

    expect(
      listTimes(planAt("09:00", { items, followedIds: ["lyrical"] })),
    ).toEqual(["09:50"]);
  });
});

describe("109 followed items, one a minute from 10:00, and an own entry at 16:00", () => {
  const followedItems = Array.from({ length: 109 }, (_, index) =>
    buildItem(`item-${index}`, "10:00", {
      currentStart: new Date(
        getVenueTimestamp("10:00") + index * 60_000,
      ).toISOString(),
    }),
  );
  const sources = {
    items: [...followedItems, buildItem("mia", "16:00")],
    entries: [buildItemEntry("mia")],
    followedIds: followedItems.map(({ id }) => `competitor-${id}`),
  };

  test("give 60 reminders: the own entry, then the soonest", () => {
    const times = listTimes(planAt("09:00", sources));

    expect([times.length, times[0], times[1], times.at(-1)]).toEqual([
      60,
      "15:50",
      "09:50",
      "10:48",
    ]);
  });

  test("refill to 60 as the earlier ones pass", () => {
    const times = listTimes(planAt("10:20", sources));

    expect([times.length, times[1], times.at(-1)]).toEqual([
      60,
      "10:21",
      "11:19",
    ]);
  });
});

describe("entries-open reminders", () => {
  const competitions = [
    { ...COMPETITION, entriesOpenAt: getVenueInstant("19:00", "2027-07-12") },
  ];

  test("fire 24 hours and 15 minutes ahead for a favourite", () => {
    const reminders = planAt("09:00", {
      competitions,
      followedIds: ["harbour"],
    });

    expect(reminders.map(({ fireAt }) => fireAt)).toEqual([
      getVenueTimestamp("19:00", "2027-07-11"),
      getVenueTimestamp("18:45", "2027-07-12"),
    ]);
  });

  test("state the opening in venue time", () => {
    const [reminder] = planAt("09:00", {
      competitions,
      followedIds: ["harbour"],
    });

    expect(reminder.body).toBe(
      "Entries open on Monday 12 July, 19:00, venue time.",
    );
  });

  test("are omitted for a competition that is not a favourite", () => {
    expect(planAt("09:00", { competitions })).toEqual([]);
  });

  test("are omitted while their push channel is off", () => {
    const preferences = [{ type: "entries_open", push: false }];

    expect(
      planAt("09:00", { competitions, followedIds: ["harbour"], preferences }),
    ).toEqual([]);
  });
});

import {
  describeEntryWindow,
  getRefetchDelay,
  getCompetitionBadge,
} from "./entry-window";

const NOW = Date.parse("2027-05-23T00:00:00Z");

function createSummary(overrides = {}) {
  return {
    timeZone: "Pacific/Auckland",
    startsAt: "2027-07-08T12:00:00.000Z",
    endsAt: "2027-07-11T12:00:00.000Z",
    entriesOpenAt: "2027-05-31T19:00:00.000Z",
    entriesCloseAt: "2027-06-04T05:00:00.000Z",
    lateCloseAt: null,
    resultsReleasedAt: null,
    entryWindowState: "open",
    entryWindowChangesAt: "2027-06-04T05:00:00.000Z",
    ...overrides,
  };
}

test.each([
  [{ entryWindowState: "not_open" }, "Opens 1 June"],
  [{ entryWindowState: "open" }, "Entries open"],
  [{ entryWindowState: "late" }, "Late entries"],
  [{ entryWindowState: "closed" }, "Entries closed"],
  [
    { entryWindowState: "closed", startsAt: "2027-05-22T12:00:00.000Z" },
    "On now",
  ],
  [{ endsAt: "2027-05-22T12:00:00.000Z" }, "Finished"],
])("the badge for %j reads %s", (overrides, expectedLabel) => {
  expect(getCompetitionBadge(createSummary(overrides), NOW).label).toBe(
    expectedLabel,
  );
});

test("a cached copy has no badge once its window has changed", () => {
  expect(
    getCompetitionBadge(createSummary(), Date.parse("2027-06-04T05:00:00Z")),
  ).toBeNull();
});

test("the closing date is in venue time", () => {
  expect(describeEntryWindow(createSummary(), NOW)).toMatchObject({
    title: "Entries close in 12 days",
    detail: "4 June, 17:00",
  });
});

test.each([
  [
    "just after the earliest change",
    ["2027-05-23T00:05:00.000Z", null, "2027-05-23T00:01:00.000Z"],
    61_000,
  ],
  ["hourly when no change is near", ["2028-01-01T00:00:00.000Z"], 3_600_000],
  ["soon when a change is overdue", ["2027-05-22T00:00:00.000Z"], 5000],
])("refetches %s", (_description, instants, expectedDelay) => {
  const competitions = instants.map((entryWindowChangesAt) => ({
    entryWindowChangesAt,
  }));

  expect(getRefetchDelay(competitions, NOW)).toBe(expectedDelay);
});

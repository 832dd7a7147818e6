import { buildCompetition, buildEntry } from "@/test/support/entry-builder";
import {
  describeCountdown,
  filterByProfile,
  findNextCompetition,
  groupIntoSeasons,
  summariseEntries,
} from "./season";

const NOW = Date.parse("2027-06-27T00:00:00Z");
const HARBOUR = buildCompetition("harbour", "2027-07-09", "2027-07-11");

function buildEntryOn(startDate, overrides = {}) {
  return buildEntry({
    competition: buildCompetition(startDate, startDate),
    ...overrides,
  });
}

test.each([
  ["2027-06-27T00:00:00Z", "12", "days to go"],
  ["2027-07-08T11:59:00Z", "1", "day to go"],
  ["2027-07-08T12:00:00Z", "Today", "day 1 of 3"],
  ["2027-07-11T11:00:00Z", "Today", "day 3 of 3"],
])("at %s the countdown reads %s %s", (instant, headline, unit) => {
  expect(describeCountdown(HARBOUR, Date.parse(instant))).toMatchObject({
    headline,
    unit,
  });
});

test("the next competition skips finished and waitlist-only ones", () => {
  const entries = [
    buildEntryOn("2027-08-14"),
    buildEntryOn("2027-04-17"),
    buildEntryOn("2027-07-01", { status: "waitlisted" }),
    buildEntryOn("2027-07-09"),
  ];

  expect(findNextCompetition(entries, NOW).competition.id).toBe("2027-07-09");
});

test("the next competition counts a waitlisted entry, and no withdrawn one", () => {
  const entries = ["paid", "waitlisted", "withdrawn"].map((status) =>
    buildEntry({ status }),
  );

  expect(findNextCompetition(entries, NOW).entries).toHaveLength(2);
});

test("seasons list upcoming competitions first, then finished ones by year", () => {
  const dates = [
    "2026-06-01",
    "2027-04-17",
    "2028-06-01",
    "2027-05-20",
    "2027-07-09",
  ];

  const seasons = groupIntoSeasons(
    dates.map((date) => buildEntryOn(date)),
    NOW,
  );

  expect(
    seasons.map(({ year, competitions }) => [
      year,
      competitions.map(({ competition }) => competition.id),
    ]),
  ).toEqual([
    [null, ["2027-07-09", "2028-06-01", "2027-05-20", "2027-04-17"]],
    ["2026", ["2026-06-01"]],
  ]);
});

test("a finished competition with only withdrawn entries leaves the season", () => {
  const seasons = groupIntoSeasons(
    [buildEntryOn("2027-04-17", { status: "withdrawn" })],
    NOW,
  );

  expect(seasons).toEqual([{ year: null, competitions: [] }]);
});

test("a performer's entries include those of their group", () => {
  const groupEntry = buildEntry({
    profileIds: ["juniors"],
    performerIds: ["ana", "tui"],
  });

  expect(filterByProfile([buildEntry(), groupEntry], "ana")).toEqual([
    groupEntry,
  ]);
});

test.each([
  [["paid", "paid", "withdrawn"], "2 entries · paid"],
  [["paid", "unpaid", "waitlisted"], "3 entries · 1 unpaid · 1 waitlisted"],
  [["withdrawn"], "Withdrawn"],
])("summarises %j as %s", (statuses, expectedSummary) => {
  const entries = statuses.map((status) => buildEntry({ status }));

  expect(summariseEntries({ competition: HARBOUR, entries }, NOW)).toBe(
    expectedSummary,
  );
});

import type { Schemas } from "@/lib/api/types";
import { buildItemEntry } from "@/test/support/schedule-items";
import { getTrackedCompetitionIds } from "./tracked-competitions";

const NOW = Date.parse("2027-07-10T00:00:00Z");
const DAY_MS = 24 * 60 * 60_000;

/** Lasts two days. */
function buildCompetition(
  id: string,
  startsInDays: number,
  scheduleStatus = "published",
) {
  const startsAt = new Date(NOW + startsInDays * DAY_MS).toISOString();
  const endsAt = new Date(NOW + (startsInDays + 2) * DAY_MS).toISOString();
  return {
    id,
    startsAt,
    endsAt,
    scheduleStatus,
  } as Schemas["CompetitionSummary"] & Schemas["CompetitionReference"];
}

function getIds({ entered = [], followed = [], status = "paid" }) {
  return getTrackedCompetitionIds({
    entries: entered.map((competition) =>
      buildItemEntry("mia", undefined, { competition, status }),
    ),
    favourites: followed.map(({ id }) => ({
      competitionId: id,
      targetType: "section",
      targetId: "tap",
    })),
    competitions: [buildCompetition("unrelated", 0), ...followed],
    now: NOW,
  });
}

test("puts a running competition first, then entered ones by date, then followed ones", () => {
  const entered = [
    buildCompetition("later", 30),
    buildCompetition("sooner", 10),
  ];
  const followed = [
    buildCompetition("followed", 5),
    buildCompetition("running", -1),
  ];

  expect(getIds({ entered, followed })).toEqual([
    "running",
    "sooner",
    "later",
    "followed",
  ]);
});

test("keeps a competition for the night that it ends, and no longer", () => {
  const entered = [
    buildCompetition("tonight", -2.1),
    buildCompetition("yesterday", -3),
  ];

  expect(getIds({ entered })).toEqual(["tonight"]);
});

test("leaves out a withdrawn entry's competition", () => {
  expect(
    getIds({ entered: [buildCompetition("harbour", 1)], status: "withdrawn" }),
  ).toEqual([]);
});

test("leaves out a followed competition without a schedule", () => {
  expect(
    getIds({ followed: [buildCompetition("harbour", 1, "none")] }),
  ).toEqual([]);
});

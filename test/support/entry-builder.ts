import type { Entry } from "@/lib/entries/queries";

/** A competition in Auckland's winter, when a day starts at 12:00 UTC on the day before. */
export function buildCompetition(
  id: string,
  startDate: string,
  endDate = startDate,
) {
  const hourMs = 3_600_000;
  return {
    id,
    name: id,
    startDate,
    endDate,
    startsAt: new Date(Date.parse(startDate) - 12 * hourMs).toISOString(),
    endsAt: new Date(Date.parse(endDate) + 12 * hourMs).toISOString(),
    timeZone: "Pacific/Auckland",
  } as Entry["competition"];
}

/** A paid solo with nothing to prepare, for tests of pure functions. */
export function buildEntry(overrides: object = {}) {
  const entry = {
    id: "entry",
    status: "paid",
    title: null,
    profileIds: ["mia"],
    performerIds: ["mia"],
    profiles: [{ id: "mia", name: "Mia Tane" }],
    performers: [{ id: "mia", name: "Mia Tane" }],
    competition: buildCompetition("harbour", "2027-07-09", "2027-07-11"),
    section: { name: "Lyrical Solo", questions: [], requiresMusic: false },
    answers: {},
    music: null,
    waiver: null,
    ...overrides,
  };
  return { ...entry, competitionId: entry.competition.id } as Entry;
}

import { hasFinished } from "@/lib/competitions/entry-window";
import type { Entry } from "@/lib/entries/queries";
import { canPrepare, isEntered } from "@/lib/entries/readiness";
import { formatCount, joinParts } from "@/lib/text";
import { countDaysUntil } from "@/lib/time";

export interface CompetitionEntries {
  competition: Entry["competition"];
  entries: Entry[];
}

interface Season {
  /** Null for the current season, which also holds everything still to come. */
  year: string | null;
  competitions: CompetitionEntries[];
}

/** A performer's season includes the entries of their groups. Null stands for everyone. */
export function filterByProfile<
  Item extends Pick<Entry, "profileIds" | "performerIds">,
>(items: Item[], profileId: string | null): Item[] {
  if (!profileId) return items;
  return items.filter(
    ({ profileIds, performerIds }) =>
      profileIds.includes(profileId) || performerIds.includes(profileId),
  );
}

export function findProfilesWithoutEntries<Profile extends { id: string }>(
  profiles: Profile[],
  entries: Entry[],
): Profile[] {
  const enteredIds = new Set(
    entries.flatMap(({ profileIds, performerIds }) => [
      ...profileIds,
      ...performerIds,
    ]),
  );
  return profiles.filter(({ id }) => !enteredIds.has(id));
}

/** Ordered by start, earliest first. */
function groupByCompetition(entries: Entry[]): CompetitionEntries[] {
  const groups = new Map<string, CompetitionEntries>();
  for (const entry of entries) {
    const group = groups.get(entry.competitionId) ?? {
      competition: entry.competition,
      entries: [],
    };
    group.entries.push(entry);
    groups.set(entry.competitionId, group);
  }
  return [...groups.values()].sort(
    (first, second) =>
      Date.parse(first.competition.startsAt) -
      Date.parse(second.competition.startsAt),
  );
}

/** The running or next competition in which an entry has a place, with every entry that is not withdrawn. */
export function findNextCompetition(
  entries: Entry[],
  now: number,
): CompetitionEntries | undefined {
  return groupByCompetition(
    entries.filter((entry) => canPrepare(entry, now)),
  ).find((group) => group.entries.some(isEntered));
}

/** Upcoming competitions come first, soonest first; then finished ones, latest first. */
export function groupIntoSeasons(entries: Entry[], now: number): Season[] {
  const groups = groupByCompetition(
    entries.filter(
      (entry) => isEntered(entry) || !hasFinished(entry.competition, now),
    ),
  );
  const currentYear = String(new Date(now).getFullYear());
  const seasons: Season[] = [
    {
      year: null,
      competitions: groups.filter(
        ({ competition }) => !hasFinished(competition, now),
      ),
    },
  ];

  for (const group of groups
    .filter(({ competition }) => hasFinished(competition, now))
    .reverse()) {
    const startYear = group.competition.startDate.slice(0, 4);
    const year = startYear < currentYear ? startYear : null;
    const season = seasons.find((candidate) => candidate.year === year);
    if (season) season.competitions.push(group);
    else seasons.push({ year, competitions: [group] });
  }
  return seasons;
}

/** `3 entries · paid`, or `3 entries · 1 unpaid · 2 waitlisted` */
export function summariseEntries(
  { competition, entries }: CompetitionEntries,
  now: number,
): string {
  function countStatus(status: Entry["status"]): number {
    return entries.filter((entry) => entry.status === status).length;
  }
  const activeCount = entries.length - countStatus("withdrawn");
  if (activeCount === 0) {
    return entries.some(
      ({ withdrawalReason }) => withdrawalReason === "hold_expired",
    )
      ? "Hold expired"
      : "Withdrawn";
  }
  const exceptions = (["unpaid", "invited", "waitlisted"] as const)
    .filter((status) => countStatus(status) > 0)
    .map((status) => `${countStatus(status)} ${status}`);
  const isPaid = exceptions.length === 0 && !hasFinished(competition, now);
  return joinParts(
    formatCount(activeCount, "entry", "entries"),
    ...exceptions,
    isPaid && "paid",
  );
}

/** Counts calendar days at the venue. */
export function describeCountdown(
  competition: Entry["competition"],
  now: number,
): { overline: string; headline: string; unit: string } {
  const dayCount = countDaysUntil(
    competition.startDate,
    now,
    competition.timeZone,
  );
  if (dayCount > 0) {
    return {
      overline: "Next competition",
      headline: String(dayCount),
      unit: dayCount === 1 ? "day to go" : "days to go",
    };
  }
  const totalDayCount =
    countDaysUntil(competition.endDate, now, competition.timeZone) -
    dayCount +
    1;
  return {
    overline: "On now",
    headline: "Today",
    unit: totalDayCount > 1 ? `day ${1 - dayCount} of ${totalDayCount}` : "",
  };
}

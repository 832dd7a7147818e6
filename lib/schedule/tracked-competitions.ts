import type { Schemas } from "@/lib/api/types";
import { isEntered } from "@/lib/entries/readiness";

/** The last day of a competition can run past midnight. */
const OVERRUN_MS = 5 * 60 * 60_000;

interface TrackingInput {
  entries: Schemas["Entry"][] | undefined;
  favourites: Schemas["Favourite"][] | undefined;
  /** The upcoming and running competitions. */
  competitions: Schemas["CompetitionSummary"][] | undefined;
  now: number;
}

type Dated = Pick<Schemas["CompetitionSummary"], "id" | "startsAt" | "endsAt">;

/**
 * The competitions whose schedules the phone keeps: those entered, and those with a favourite and
 * a published schedule, until they end. Running ones come first, then entered, then the soonest.
 */
export function getTrackedCompetitionIds({
  entries = [],
  favourites = [],
  competitions = [],
  now,
}: TrackingInput): string[] {
  const followedIds = new Set(
    favourites.map((favourite) => favourite.competitionId),
  );
  const entered = entries.filter(isEntered).map((entry) => entry.competition);
  const followed = competitions.filter(
    ({ id, scheduleStatus }) =>
      followedIds.has(id) && scheduleStatus === "published",
  );
  const candidates = [...sortByStart(entered), ...sortByStart(followed)].filter(
    ({ endsAt }) => now < Date.parse(endsAt) + OVERRUN_MS,
  );
  const running = candidates.filter(
    ({ startsAt }) => Date.parse(startsAt) <= now,
  );
  return [...new Set([...running, ...candidates].map(({ id }) => id))];
}

function sortByStart(competitions: Dated[]): Dated[] {
  return competitions.sort(
    (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
  );
}

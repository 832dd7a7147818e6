import type { Competition, Section } from "../competitions/schemas.ts";
import { ApiError, requireFound } from "../http/errors.ts";
import type { Profile } from "../profiles/schemas.ts";
import type { RosterProblem } from "./schemas.ts";

interface RosterRules {
  section: Pick<
    Section,
    "id" | "name" | "minSize" | "maxSize" | "minAge" | "maxAge" | "groupAgeRule"
  >;
  ageReferenceDate: string;
  /** Performers who already have an entry in the section. */
  enteredPerformerIds: ReadonlySet<string>;
}

export function getAgeReferenceDate(competition: Competition): string {
  return competition.ageReferenceDate ?? competition.startDate;
}

/** Someone born on 29 February has a birthday on 1 March in other years. */
export function calculateAge(dateOfBirth: string, date: string): number {
  const yearCount = Number(date.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  return date.slice(5) < dateOfBirth.slice(5) ? yearCount - 1 : yearCount;
}

/** Expands each group to its members. Returns each performer once, sorted by id. */
export function expandRoster(
  profilesById: ReadonlyMap<string, Profile>,
  profileIds: string[],
): Profile[] {
  function getProfile(id: string): Profile {
    return requireFound(profilesById.get(id), "Profile", id);
  }

  const performerIds = profileIds
    .map(getProfile)
    .flatMap((profile) =>
      profile.kind === "group" ? profile.memberProfileIds : [profile.id],
    );
  return [...new Set(performerIds)].sort().map(getProfile);
}

/** With `isPartial`, reports only a problem that more performers could not solve. */
export function findRosterProblem(
  rules: RosterRules,
  performers: Profile[],
  { isPartial = false } = {},
): RosterProblem | null {
  const { minSize, maxSize, minAge, maxAge } = rules.section;
  const performerCount = performers.length;
  const canGrow = isPartial && performerCount < maxSize;

  function createProblem(
    code: RosterProblem["code"],
    performer?: Profile,
    age: number | null = null,
  ): RosterProblem {
    return {
      code,
      performerId: performer?.id ?? null,
      performerName: performer?.name ?? null,
      performerCount,
      minSize,
      maxSize,
      age,
      minAge,
      maxAge,
      ageReferenceDate: rules.ageReferenceDate,
    };
  }

  const minimumCount = canGrow ? 1 : minSize;
  if (performerCount < minimumCount || performerCount > maxSize) {
    return createProblem("roster_size_invalid");
  }
  const entered = performers.find(({ id }) =>
    rules.enteredPerformerIds.has(id),
  );
  if (entered) return createProblem("performer_already_entered", entered);

  if (minAge === null && maxAge === null) return null;
  const ages: number[] = [];
  for (const performer of performers) {
    if (!performer.dateOfBirth) {
      return createProblem("birth_date_required", performer);
    }
    ages.push(calculateAge(performer.dateOfBirth, rules.ageReferenceDate));
  }

  const isAveraged = rules.section.groupAgeRule === "average";
  const age = isAveraged ? calculateAverageAge(ages) : Math.max(...ages);
  // Another performer can move an average either way, and can only raise the oldest age.
  const isTooOld = maxAge !== null && age > maxAge && !(canGrow && isAveraged);
  const isTooYoung = minAge !== null && age < minAge && !canGrow;
  if (!isTooOld && !isTooYoung) return null;
  const decidingPerformer =
    isAveraged && performerCount > 1
      ? undefined
      : performers[ages.indexOf(age)];
  return createProblem("performer_ineligible", decidingPerformer, age);
}

function calculateAverageAge(ages: number[]): number {
  return Math.floor(ages.reduce((sum, age) => sum + age, 0) / ages.length);
}

export function assertRosterValid(
  rules: RosterRules,
  performers: Profile[],
): void {
  const problem = findRosterProblem(rules, performers);
  if (!problem) return;
  const { code, ...details } = problem;
  throw new ApiError(code, describeProblem(problem), {
    ...details,
    sectionId: rules.section.id,
    sectionName: rules.section.name,
  });
}

function describeProblem(problem: RosterProblem): string {
  switch (problem.code) {
    case "roster_size_invalid":
      return `profileIds.length must be between ${problem.minSize} and ${problem.maxSize}, received ${problem.performerCount}`;
    case "performer_already_entered":
      return `Performer ${problem.performerId} already has an entry in the section`;
    case "birth_date_required":
      return `Performer ${problem.performerId} needs a dateOfBirth, because the section has an age limit`;
    case "performer_ineligible":
      return `Age on ${problem.ageReferenceDate} must satisfy minAge ${problem.minAge} and maxAge ${problem.maxAge}, received ${problem.age}`;
  }
}

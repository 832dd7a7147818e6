import type { Schemas } from "@/lib/api/types";
import { SECTION_KIND_NAMES } from "@/lib/competitions/labels";
import { formatEntrants } from "@/lib/entries/labels";
import type { Profile } from "@/lib/profiles/queries";
import { formatCount, getFirstName } from "@/lib/text";
import { formatDate } from "@/lib/time";
import type { Draft } from "./draft";

export type RosterProblem = Schemas["RosterProblem"];
type SizeLimits = Pick<Schemas["Section"], "minSize" | "maxSize">;

/** Skips the ids of deleted profiles. */
export function selectProfiles(
  profiles: Profile[],
  profileIds: string[],
): Profile[] {
  return profileIds.flatMap(
    (profileId) => profiles.find(({ id }) => id === profileId) ?? [],
  );
}

/** A group counts as its members, and nobody counts twice. */
export function getPerformerIds(profiles: Profile[]): string[] {
  return [
    ...new Set(
      profiles.flatMap(({ id, kind, memberProfileIds }) =>
        kind === "group" ? memberProfileIds : [id],
      ),
    ),
  ];
}

export function formatRoster(profiles: Profile[]): string {
  return formatEntrants({ profiles, performerIds: getPerformerIds(profiles) });
}

/** True for a solo section that one of `profiles` has no draft entry in. */
export function hasFurtherSoloist(
  section: Schemas["Section"],
  profiles: Profile[],
  { entries }: Draft,
): boolean {
  const draftProfileIds = entries
    .filter(({ sectionId }) => sectionId === section.id)
    .flatMap(({ profileIds }) => profileIds);
  return (
    section.maxSize === 1 &&
    profiles.some(
      ({ id, kind }) => kind === "performer" && !draftProfileIds.includes(id),
    )
  );
}

function formatSize({ minSize, maxSize }: SizeLimits): string {
  if (minSize !== maxSize) return `${minSize} to ${maxSize} performers`;
  return (
    ["one performer", "two performers", "three performers"][minSize - 1] ??
    `${minSize} performers`
  );
}

/** Null when `performerCount` fits the section. */
export function describeSizeProblem(
  section: Schemas["Section"],
  performerCount: number,
): string | null {
  if (performerCount >= section.minSize && performerCount <= section.maxSize)
    return null;
  return `Choose ${formatSize(section)} for this ${SECTION_KIND_NAMES[section.kind].toLowerCase()}`;
}

function describeAgeProblem({
  performerName,
  age,
  minAge,
  maxAge,
  ageReferenceDate,
}: RosterProblem): string {
  const subject =
    performerName === null ? "The average age" : getFirstName(performerName);
  const isTooOld = age !== null && maxAge !== null && age > maxAge;
  const limit = isTooOld ? `${maxAge} and under` : `${minAge} and over`;
  return `${subject} is ${age} on ${formatDate(ageReferenceDate, "d MMMM yyyy")}, and this section is for ${limit}.`;
}

export function describeRosterProblem(problem: RosterProblem): string {
  const firstName = getFirstName(problem.performerName ?? "");
  switch (problem.code) {
    case "roster_size_invalid":
      return `This section is for ${formatSize(problem)}, and that’s ${formatCount(problem.performerCount, "performer")}.`;
    case "birth_date_required":
      return `Add ${firstName}’s date of birth: this section has an age limit.`;
    case "performer_already_entered":
      return `${firstName} already has an entry in this section.`;
    case "performer_ineligible":
      return describeAgeProblem(problem);
  }
}

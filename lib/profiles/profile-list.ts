import {
  createSearchMatcher,
  formatCount,
  joinParts,
  normaliseSearchText,
} from "@/lib/text";
import { calculateAge } from "./birth-date";
import type { Profile } from "./queries";

/** A shorter list is quicker to scan than to search. */
export const MIN_SEARCHABLE_PROFILE_COUNT = 8;

const nameCollator = new Intl.Collator("en");

/** Performers first, then groups, each by name. */
export function sortProfiles(profiles: Profile[]): Profile[] {
  return [...profiles].sort(
    (first, second) =>
      Number(first.kind === "group") - Number(second.kind === "group") ||
      nameCollator.compare(first.name, second.name),
  );
}

export function searchProfiles(
  profiles: Profile[],
  searchText: string,
): Profile[] {
  const isMatch = createSearchMatcher(searchText);
  return profiles.filter(({ name, school }) =>
    isMatch(normaliseSearchText(joinParts(name, school))),
  );
}

/** The school of every profile, or null when they differ. */
export function getSharedSchool(profiles: Profile[]): string | null {
  const [firstSchool = null, ...otherSchools] = new Set(
    profiles.map(({ school }) => school),
  );
  return otherSchools.length === 0 ? firstSchool : null;
}

/** `Age 11 · Bay Ballet`, or `3 members · Bay Ballet` */
export function describeProfile(profile: Profile, today: string): string {
  const { kind, dateOfBirth, memberProfileIds, school } = profile;
  if (kind === "group")
    return joinParts(formatCount(memberProfileIds.length, "member"), school);
  return (
    joinParts(
      dateOfBirth && `Age ${calculateAge(dateOfBirth, today)}`,
      school,
    ) || "Performer"
  );
}

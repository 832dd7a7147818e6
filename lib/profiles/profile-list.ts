import {
  createSearchMatcher,
  formatCount,
  joinParts,
  normaliseSearchText,
} from "@/lib/text";
import { calculateAge } from "./birth-date";
import type { Profile } from "./queries";

const nameCollator = new Intl.Collator("en");

/** Performers first, then groups, each by name. */
export function sortProfiles(profiles: Profile[]): Profile[] {
  return [...profiles].sort(
    (first, second) =>
      Number(first.kind === "group") - Number(second.kind === "group") ||
      nameCollator.compare(first.name, second.name),
  );
}

export function searchProfiles(profiles: Profile[], query: string): Profile[] {
  const matchesQuery = createSearchMatcher(query);
  return profiles.filter(({ name, school }) =>
    matchesQuery(normaliseSearchText(joinParts(name, school))),
  );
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

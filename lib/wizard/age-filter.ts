import type { Schemas } from "@/lib/api/types";
import { hasAgeLimit } from "@/lib/competitions/labels";
import type { Competition } from "@/lib/competitions/queries";
import { calculateAge } from "@/lib/profiles/birth-date";
import { sortProfiles } from "@/lib/profiles/profile-list";
import type { Profile } from "@/lib/profiles/queries";

/** More performers than this are slower to scan than the sections are to search. */
const MAX_PERFORMER_COUNT = 20;

type AgeLimits = Pick<
  Schemas["Section"],
  "minAge" | "maxAge" | "maxSize" | "groupAgeRule"
>;

/** False only where no choice of partners could admit a performer of `age`. The server decides the rest. */
export function canAdmitAge(
  { minAge, maxAge, maxSize, groupAgeRule }: AgeLimits,
  age: number,
): boolean {
  const isTooOld = maxAge !== null && age > maxAge;
  const isTooYoung = minAge !== null && age < minAge;
  if (maxSize === 1) return !isTooOld && !isTooYoung;
  return groupAgeRule === "average" || !isTooOld;
}

/** Every section while `dateOfBirth` is unknown. */
export function filterSectionsByAge(
  { sections, ageReferenceDate, startDate }: Competition,
  dateOfBirth: string | null,
): Schemas["Section"][] {
  if (dateOfBirth === null) return sections;
  const age = calculateAge(dateOfBirth, ageReferenceDate ?? startDate);
  return sections.filter((section) => canAdmitAge(section, age));
}

/** The performers by whose age the sections can be narrowed. */
export function listFilterPerformers(
  { sections }: Competition,
  profiles: Profile[],
): Profile[] {
  const performers = profiles.filter(({ dateOfBirth }) => dateOfBirth !== null);
  const isUseful =
    sections.some(hasAgeLimit) && performers.length <= MAX_PERFORMER_COUNT;
  return isUseful ? sortProfiles(performers) : [];
}

import type { Schemas } from "@/lib/api/types";
import type { Competition } from "@/lib/competitions/queries";
import { calculateAge } from "@/lib/profiles/birth-date";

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

import { formatDate } from "@/lib/time";
import { calculateAge, isDeviceMonthFirst, parseBirthDate } from "./birth-date";
import type { Profile, ProfileFields } from "./queries";

export const MAX_GROUP_SIZE = 200;

const BIRTH_DATE_PATTERN = "d MMMM yyyy";

/** The form's fields as the user typed them. */
export interface ProfileFormValues {
  name: string;
  birthDate: string;
  school: string;
  publicName: string;
  memberProfileIds: string[];
}

/** `defaultSchool` applies to a new profile only. */
export function getInitialValues(
  profile?: Profile,
  defaultSchool: string | null = null,
): ProfileFormValues {
  return {
    name: profile?.name ?? "",
    birthDate: profile?.dateOfBirth
      ? formatDate(profile.dateOfBirth, BIRTH_DATE_PATTERN)
      : "",
    school: (profile ? profile.school : defaultSchool) ?? "",
    publicName: profile?.publicName ?? "",
    memberProfileIds: profile?.memberProfileIds ?? [],
  };
}

function readBirthDate(
  values: ProfileFormValues,
  today: string,
): string | null {
  return parseBirthDate(values.birthDate, today, isDeviceMonthFirst());
}

export function getNameError(values: ProfileFormValues): string | null {
  return values.name.trim() ? null : "Enter a name.";
}

export function getBirthDateError(
  values: ProfileFormValues,
  today: string,
  isRequired: boolean,
): string | null {
  if (!values.birthDate.trim())
    return isRequired ? "Enter a date of birth." : null;
  const date = readBirthDate(values, today);
  if (!date) return "We can’t read that date. Try it like 9 July 2015.";
  return date > today ? "That date is in the future." : null;
}

/** Spells the date out, so that a swapped day and month is noticed before saving. */
export function describeBirthDate(
  values: ProfileFormValues,
  today: string,
): string | null {
  const date = readBirthDate(values, today);
  if (!date || date > today) return null;
  return `Born ${formatDate(date, BIRTH_DATE_PATTERN)} · age ${calculateAge(date, today)}`;
}

export function toProfileFields(
  values: ProfileFormValues,
  today: string,
  profile?: Profile,
): ProfileFields {
  const publicName = values.publicName.trim();
  return {
    name: values.name.trim().replace(/\s+/g, " "),
    dateOfBirth: readBirthDate(values, today),
    school: values.school.trim() || null,
    memberProfileIds: values.memberProfileIds,
    // Sending an untouched public name would stop it from following a change of name.
    ...(publicName !== profile?.publicName && {
      publicName: publicName || null,
    }),
  };
}

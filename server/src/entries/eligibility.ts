import {
  getPublishedCompetition,
  getSection,
} from "../competitions/service.ts";
import type { Context } from "../context.ts";
import type { Profile } from "../profiles/schemas.ts";
import { getProfiles } from "../profiles/service.ts";
import { listActiveEntryRecords } from "./repository.ts";
import {
  calculateAge,
  expandRoster,
  findRosterProblem,
  getAgeReferenceDate,
} from "./roster.ts";
import type { Eligibility, EligibilityInput } from "./schemas.ts";

export function getProfilesById(
  context: Context,
  userId: string,
): Map<string, Profile> {
  return new Map(
    getProfiles(context, userId).map((profile) => [profile.id, profile]),
  );
}

export function checkEligibility(
  context: Context,
  userId: string,
  sectionId: string,
  input: EligibilityInput,
): Eligibility {
  const section = getSection(context, sectionId);
  const competition = getPublishedCompetition(context, section.competitionId);
  const profilesById = getProfilesById(context, userId);
  // A saved draft can name a profile that was deleted since.
  const draftPerformerIds = expandRoster(
    profilesById,
    input.draftProfileIds.filter((id) => profilesById.has(id)),
  ).map(({ id }) => id);
  const enteredPerformerIds = listActiveEntryRecords(
    context.database,
    userId,
    competition.id,
  )
    .filter((entry) => entry.sectionId === sectionId)
    .filter(
      (entry) =>
        entry.holdExpiresAt === null || entry.orderId !== input.replacesOrderId,
    )
    .flatMap((entry) => entry.performerIds);
  const rules = {
    section,
    ageReferenceDate: getAgeReferenceDate(competition),
    enteredPerformerIds: new Set([
      ...enteredPerformerIds,
      ...draftPerformerIds,
    ]),
  };

  const selectedPerformers = expandRoster(profilesById, input.profileIds);
  return {
    profiles: [...profilesById.values()].map(({ id, dateOfBirth }) => {
      const performers = expandRoster(profilesById, [id]);
      return {
        profileId: id,
        performerCount: performers.length,
        age: dateOfBirth
          ? calculateAge(dateOfBirth, rules.ageReferenceDate)
          : null,
        problem: findRosterProblem(rules, performers, { isPartial: true }),
      };
    }),
    selection: {
      performerCount: selectedPerformers.length,
      problem: findRosterProblem(rules, selectedPerformers),
    },
  };
}

import { getInstant } from "../clock.ts";
import type { Context } from "../context.ts";
import { createId } from "../database/id.ts";
import { ApiError, assertWithinLimit, requireFound } from "../http/errors.ts";
import { getDefaultPublicName } from "./public-name.ts";
import {
  anonymiseProfile,
  countProfiles,
  findProfile,
  insertProfile,
  listActiveEntryStatuses,
  listProfiles,
  updateProfile,
} from "./repository.ts";
import type { Profile, ProfileChanges, ProfileInput } from "./schemas.ts";

const MAX_PROFILES_PER_ACCOUNT = 1000;
/** The largest UTC offset, so that a birth date of today is valid in every time zone. */
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

function getProfile(
  context: Context,
  userId: string,
  profileId: string,
): Profile {
  return requireFound(
    findProfile(context.database, userId, profileId),
    "Profile",
    profileId,
  );
}

export function getProfiles(context: Context, userId: string): Profile[] {
  return listProfiles(context.database, userId);
}

export function createProfile(
  context: Context,
  userId: string,
  input: ProfileInput,
): Profile {
  return context.database.transaction(() => {
    assertWithinLimit(
      "profilesPerAccount",
      countProfiles(context.database, userId) + 1,
      MAX_PROFILES_PER_ACCOUNT,
    );
    const profile = buildProfile(context, { ...input, id: createId(), userId });
    insertProfile(context.database, profile);
    context.realtime.invalidateUser(userId, ["profiles"]);
    return profile;
  });
}

export function editProfile(
  context: Context,
  userId: string,
  profileId: string,
  changes: ProfileChanges,
): Profile {
  return context.database.transaction(() => {
    const stored = getProfile(context, userId, profileId);
    // A derived public name follows a change of name; one that the owner chose stays.
    const isPublicNameDerived =
      stored.publicName === getDefaultPublicName(stored);
    const publicName = isPublicNameDerived ? null : stored.publicName;
    const profile = buildProfile(context, {
      ...stored,
      publicName,
      ...changes,
    });
    updateProfile(context.database, profile);
    context.realtime.invalidateUser(userId, ["profiles", "entries"]);
    return profile;
  });
}

export function deleteProfile(
  context: Context,
  userId: string,
  profileId: string,
): void {
  context.database.transaction(() => {
    getProfile(context, userId, profileId);
    const statuses = listActiveEntryStatuses(
      context.database,
      userId,
      profileId,
    );
    if (statuses.length > 0) {
      throw new ApiError(
        "profile_has_entries",
        `Profile ${profileId} has entries with status ${statuses.join(", ")}`,
        { statuses },
      );
    }
    removeFromGroups(context, userId, profileId);
    anonymiseProfile(context.database, profileId, getInstant(context.clock));
    context.realtime.invalidateUser(userId, ["profiles", "entries"]);
  });
}

/** Past entries, schedules and results refer to the profiles, so the rows stay, anonymised. */
export function deleteProfileData(context: Context, userId: string): void {
  for (const profile of listProfiles(context.database, userId)) {
    anonymiseProfile(context.database, profile.id, getInstant(context.clock));
  }
}

function removeFromGroups(
  context: Context,
  userId: string,
  profileId: string,
): void {
  for (const group of listProfiles(context.database, userId)) {
    if (!group.memberProfileIds.includes(profileId)) continue;
    const memberProfileIds = group.memberProfileIds.filter(
      (id) => id !== profileId,
    );
    updateProfile(context.database, { ...group, memberProfileIds });
  }
}

function buildProfile(
  context: Context,
  input: ProfileInput & Pick<Profile, "id" | "userId">,
): Profile {
  if (
    input.dateOfBirth &&
    input.dateOfBirth > getInstant(context.clock, MAX_UTC_OFFSET_MINUTES)
  ) {
    throw new ApiError(
      "validation_failed",
      `dateOfBirth must not be in the future, received ${input.dateOfBirth}`,
    );
  }
  if (input.kind === "performer" && input.memberProfileIds.length > 0) {
    throw new ApiError(
      "validation_failed",
      "memberProfileIds must be empty when kind is performer",
    );
  }
  const memberProfileIds = [...new Set(input.memberProfileIds)];
  for (const memberId of memberProfileIds) {
    if (getProfile(context, input.userId, memberId).kind !== "performer") {
      throw new ApiError(
        "validation_failed",
        `memberProfileIds must name performers, but ${memberId} is a group`,
      );
    }
  }
  return {
    ...input,
    memberProfileIds,
    school: input.school || null,
    publicName: input.publicName ?? getDefaultPublicName(input),
  };
}

import { invalidateEntrants } from "../competitions/host-service.ts";
import type { Competition } from "../competitions/schemas.ts";
import {
  getHostCompetition,
  getPublishedCompetition,
  getSections,
  markSchedulePublished,
} from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { ApiError, assertWithinLimit } from "../http/errors.ts";
import type { SerializedJson } from "../http/response-cache.ts";
import { invalidateCheckInWindows } from "./check-in.ts";
import { calculateDifference, type References } from "./difference.ts";
import { deleteMoveReports } from "./notice-repository.ts";
import { notifyOfPublication } from "./notices.ts";
import {
  deleteRecord,
  findPublishedRevision,
  getRevision,
  increaseRevision,
  insertRecord,
  listPublicItems,
  listRecords,
  listSchedulableEntries,
  updateRecord,
} from "./repository.ts";
import {
  MAX_SCHEDULE_ITEMS,
  scheduleSchema,
  type Schedule,
  type ScheduleDifference,
  type ScheduleItemInput,
} from "./schemas.ts";

/** Throws `not_found` for an unlisted competition, and `schedule_not_published` for a draft. */
export function getPublishedRevision(
  context: Context,
  competitionId: string,
): number {
  const revision = findPublishedRevision(context.database, competitionId);
  if (revision !== undefined) return revision;
  getPublishedCompetition(context, competitionId);
  throw new ApiError(
    "schedule_not_published",
    `Competition ${competitionId} has no published schedule`,
  );
}

export function getPublishedSchedule(
  context: Context,
  competitionId: string,
): Schedule {
  return {
    revision: getPublishedRevision(context, competitionId),
    items: listPublicItems(context.database, competitionId),
  };
}

export function getCachedSchedule(
  context: Context,
  competitionId: string,
): Promise<SerializedJson> {
  return context.responseCache.get({
    key: `schedule:${competitionId}`,
    version: getPublishedRevision(context, competitionId),
    schema: scheduleSchema,
    build: () => getPublishedSchedule(context, competitionId),
  });
}

/** Returns the schedule whether or not it is published. */
export function getHostSchedule(
  context: Context,
  hostId: string,
  competitionId: string,
): Schedule {
  getHostCompetition(context, hostId, competitionId);
  return {
    revision: getRevision(context.database, competitionId),
    items: listPublicItems(context.database, competitionId),
  };
}

/**
 * Replaces the whole schedule, atomically. An item that continues a stored one keeps its id.
 * Invalid items throw `validation_failed` with paths such as `items.3.refId`.
 */
export function replaceSchedule(
  context: Context,
  hostId: string,
  competitionId: string,
  { items, dryRun }: { items: ScheduleItemInput[]; dryRun: boolean },
): ScheduleDifference {
  assertWithinLimit("scheduleItems", items.length, MAX_SCHEDULE_ITEMS);
  return context.database.transaction(() => {
    const competition = getHostCompetition(context, hostId, competitionId);
    const difference = calculateDifference({
      competition,
      references: getReferences(context, competitionId),
      storedRecords: listRecords(context.database, competitionId),
      inputs: items,
    });
    if (!dryRun) applyDifference(context, competition, difference);
    return difference;
  });
}

function getReferences(context: Context, competitionId: string): References {
  const references: References = new Map();
  for (const { id } of getSections(context, competitionId)) {
    references.set(id, { sectionId: id, entryId: null });
  }
  for (const entry of listSchedulableEntries(context.database, competitionId)) {
    references.set(entry.id, { sectionId: entry.sectionId, entryId: entry.id });
  }
  return references;
}

function applyDifference(
  context: Context,
  competition: Competition,
  { added, changed, removed }: ScheduleDifference,
): void {
  if (added.length + changed.length + removed.length === 0) return;
  const { database } = context;
  const revision = increaseRevision(database, competition.id);
  for (const record of removed) deleteRecord(database, record.id);
  for (const { after } of changed) updateRecord(database, after);
  for (const record of added) insertRecord(database, record);
  if (competition.scheduleStatus !== "published") return;

  emitInvalidation(context, competition.id, revision);
  if (added.length + removed.length > 0)
    invalidateEntrants(context, competition.id);
  else invalidateCheckInWindows(context, competition.timeZone, changed);
}

/** Publishing again changes nothing and notifies no one. */
export function publishSchedule(
  context: Context,
  hostId: string,
  competitionId: string,
): Schedule {
  return context.database.transaction(() => {
    const competition = getHostCompetition(context, hostId, competitionId);
    const schedule = getHostSchedule(context, hostId, competitionId);
    if (competition.scheduleStatus === "published") return schedule;
    if (competition.publishedAt === null || schedule.items.length === 0) {
      throw new ApiError(
        "invalid_state",
        `Competition ${competitionId} must be published and have schedule items before its schedule is published`,
      );
    }
    markSchedulePublished(context, competitionId);
    const revision = increaseRevision(context.database, competitionId);
    emitInvalidation(context, competitionId, revision);
    invalidateEntrants(context, competitionId);
    notifyOfPublication(context, competition);
    return { ...schedule, revision };
  });
}

export function emitInvalidation(
  context: Context,
  competitionId: string,
  revision: number,
): void {
  context.realtime.emitToCompetition(competitionId, "schedule:invalidate", {
    competitionId,
    revision,
  });
}

/** Schedule items hold no personal data: they show the profile and entry that they refer to. */
export function deleteScheduleData(context: Context, userId: string): void {
  deleteMoveReports(context.database, userId);
}

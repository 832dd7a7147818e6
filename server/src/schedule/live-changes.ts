import type { Competition } from "../competitions/schemas.ts";
import { getHostCompetition } from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { requireFound, assertNoIssues } from "../http/errors.ts";
import { invalidateCheckInWindows } from "./check-in.ts";
import {
  scheduleUpdateEventSchema,
  type ScheduleBulkUpdateEvent,
} from "./events.ts";
import {
  areRecordsEqual,
  buildRecord,
  createStageNameResolver,
  findRecordIssues,
} from "./records.ts";
import {
  findHostRecord,
  findPublicItem,
  increaseRevision,
  listStageNames,
  listStageRecords,
  listStageRecordsFrom,
  updateRecord,
} from "./repository.ts";
import type {
  ScheduleChange,
  ScheduleItem,
  ScheduleItemChanges,
  ScheduleRecord,
} from "./schemas.ts";
import { calculateShiftedStarts } from "./stage-shift.ts";

export function editScheduleItem(
  context: Context,
  hostId: string,
  itemId: string,
  changes: ScheduleItemChanges,
): ScheduleItem {
  return context.database.transaction(() => {
    const before = getHostRecord(context, hostId, itemId);
    const { competitionId } = before;
    const competition = getHostCompetition(context, hostId, competitionId);
    const after = applyChanges(context, competition, before, changes);
    assertNoIssues(findRecordIssues(competition, after));
    finishPreviousItems(context, competition, after);
    saveChange(context, competition, { before, after });
    return getPublicItem(context, itemId);
  });
}

/** Delays or advances the item's stage, from that item to the end of its event day. */
export function shiftStage(
  context: Context,
  hostId: string,
  itemId: string,
  minutes: number,
): ScheduleBulkUpdateEvent {
  return context.database.transaction(() => {
    const firstRecord = getHostRecord(context, hostId, itemId);
    const { competitionId } = firstRecord;
    const competition = getHostCompetition(context, hostId, competitionId);
    // Only an advance can move items further back than the first one's heading.
    const listRecords = minutes < 0 ? listStageRecords : listStageRecordsFrom;
    const records = listRecords(context.database, firstRecord);
    const starts = calculateShiftedStarts(records, itemId, minutes);

    const changes = records.flatMap((before) => {
      const currentStart = starts.get(before.id);
      if (currentStart === undefined) return [];
      const input = { ...before, currentStart };
      return { before, after: buildRecord(competition, input, before) };
    });
    assertNoIssues(
      changes.flatMap(({ after }) => findRecordIssues(competition, after)),
    );
    for (const { after } of changes) updateRecord(context.database, after);

    const event = {
      competitionId,
      revision: increaseRevision(context.database, competitionId),
      items: changes.map(({ after }) => ({
        id: after.id,
        currentStart: after.currentStart,
      })),
    };
    if (competition.scheduleStatus === "published") {
      context.realtime.emitToCompetition(
        competitionId,
        "schedule:bulk-update",
        event,
      );
      invalidateCheckInWindows(context, competition.timeZone, changes);
    }
    return event;
  });
}

function getHostRecord(
  context: Context,
  hostId: string,
  itemId: string,
): ScheduleRecord {
  const record = findHostRecord(context.database, hostId, itemId);
  return requireFound(record, "Schedule item", itemId);
}

function getPublicItem(context: Context, itemId: string): ScheduleItem {
  const item = findPublicItem(context.database, itemId);
  return requireFound(item, "Schedule item", itemId);
}

function applyChanges(
  context: Context,
  competition: Competition,
  stored: ScheduleRecord,
  changes: ScheduleItemChanges,
): ScheduleRecord {
  const input = { ...stored, eventDay: undefined, ...changes };
  if (changes.stageName !== undefined) {
    const stageNames = listStageNames(context.database, competition.id);
    input.stageName = createStageNameResolver(stageNames)(changes.stageName);
  }
  return buildRecord(competition, input, stored);
}

/** A stage holds one item at a time, so the host need not finish one before starting the next. */
function finishPreviousItems(
  context: Context,
  competition: Competition,
  record: ScheduleRecord,
): void {
  if (record.status !== "on_stage") return;
  for (const before of listStageRecords(context.database, record)) {
    if (before.status !== "on_stage" || before.id === record.id) continue;
    const after = { ...before, status: "finished" as const };
    saveChange(context, competition, { before, after });
  }
}

function saveChange(
  context: Context,
  competition: Competition,
  change: ScheduleChange,
): void {
  if (areRecordsEqual(change.before, change.after)) return;
  updateRecord(context.database, change.after);
  const revision = increaseRevision(context.database, competition.id);
  if (competition.scheduleStatus !== "published") return;

  const item = getPublicItem(context, change.after.id);
  context.realtime.emitToCompetition(
    competition.id,
    "schedule:update",
    scheduleUpdateEventSchema.parse({ ...item, revision }),
  );
  invalidateCheckInWindows(context, competition.timeZone, [change]);
}

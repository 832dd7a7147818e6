import { groupBy } from "../common/group-by.ts";
import { getSections } from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { deleteFile, getFile } from "../files/service.ts";
import { requireFound } from "../http/errors.ts";
import {
  countEntriesWithPlacing,
  findPerformance,
  getPlacingVersion,
  hasReleasedAudio,
  listReleasedPlacings,
  listReleasedSummaries,
  type Performance,
} from "./audience-repository.ts";
import { listFileIds } from "./difference.ts";
import {
  findHostEntry,
  findRecord,
  listUserRecords,
  saveRecord,
} from "./repository.ts";
import type { Result, ResultSummary, SectionPlacings } from "./schemas.ts";

export interface JudgedPerformance extends Performance {
  result: Result | null;
}

/** Checks no release: the caller has already decided that the result may be read. */
function findResult(
  context: Context,
  { entryId, sectionId }: Performance,
): Result | null {
  const record = findRecord(context.database, entryId);
  if (!record) return null;
  const getAudioDuration = (fileId: string | null): number | null =>
    fileId === null ? null : getFile(context, fileId).durationSeconds;
  return {
    ...record,
    isTied:
      countEntriesWithPlacing(context.database, sectionId, record.placing) > 1,
    audioDurationSeconds: getAudioDuration(record.audioFileId),
    judgeScores: record.judgeScores.map((judge) => ({
      ...judge,
      audioDurationSeconds: getAudioDuration(judge.audioFileId),
    })),
  };
}

/** `result` is null until the entry's section is released. */
export function getOwnPerformance(
  context: Context,
  userId: string,
  entryId: string,
): JudgedPerformance {
  const found = findPerformance(context.database, entryId);
  const performance = requireFound(
    found?.userId === userId ? found : undefined,
    "Entry",
    entryId,
  );
  const result = performance.releasedAt
    ? findResult(context, performance)
    : null;
  return { ...performance, result };
}

/** The host reads a result whether or not it is released. */
export function getHostPerformance(
  context: Context,
  hostId: string,
  entryId: string,
): JudgedPerformance {
  const performance = requireFound(
    findHostEntry(context.database, hostId, entryId) &&
      findPerformance(context.database, entryId),
    "Entry",
    entryId,
  );
  return { ...performance, result: findResult(context, performance) };
}

export function getResultSummaries(
  context: Context,
  userId: string,
): ResultSummary[] {
  return listReleasedSummaries(context.database, userId);
}

export function getPublicPlacings(
  context: Context,
  competitionId: string,
): SectionPlacings[] {
  const placingsBySectionId = groupBy(
    listReleasedPlacings(context.database, competitionId),
    (placing) => placing.sectionId,
  );
  return getSections(context, competitionId)
    .map(({ id, sectionNumber, name }) => ({
      sectionId: id,
      sectionNumber,
      sectionName: name,
      placings: placingsBySectionId.get(id) ?? [],
    }))
    .filter(({ placings }) => placings.length > 0);
}

export function getPublicPlacingsVersion(
  context: Context,
  competitionId: string,
): string {
  return getPlacingVersion(context.database, competitionId);
}

export function isReleasedJudgeAudio(
  context: Context,
  userId: string,
  fileId: string,
): boolean {
  return hasReleasedAudio(context.database, userId, fileId);
}

/** Keeps placings and awards, which other entrants' results depend on. */
export function deleteResultData(context: Context, userId: string): void {
  for (const record of listUserRecords(context.database, userId)) {
    saveRecord(context.database, {
      ...record,
      judgeScores: [],
      feedbackText: null,
      audioFileId: null,
      reportPdfId: null,
    });
    for (const fileId of listFileIds(record)) deleteFile(context, fileId);
  }
}

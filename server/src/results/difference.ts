import { isDeepStrictEqual } from "node:util";
import type { JudgedEntry } from "./repository.ts";
import type {
  ResultDifference,
  ResultItemInput,
  ResultRecord,
} from "./schemas.ts";

function resolveFileId(
  inputId: string | null | undefined,
  storedId: string | null = null,
): string | null {
  return inputId === undefined ? storedId : inputId;
}

function buildRecord(
  input: ResultItemInput,
  stored: ResultRecord | undefined,
): ResultRecord {
  return {
    entryId: input.entryId,
    placing: input.placing,
    placingLabel: input.placingLabel || null,
    awards: input.awards,
    feedbackText: input.feedbackText || null,
    audioFileId: resolveFileId(input.audioFileId, stored?.audioFileId),
    reportPdfId: resolveFileId(input.reportPdfId, stored?.reportPdfId),
    reportVersion: stored?.reportVersion ?? 1,
    judgeScores: input.judgeScores.map((judge) => ({
      judgeName: judge.judgeName,
      score: judge.score,
      feedbackText: judge.feedbackText || null,
      audioFileId: resolveFileId(
        judge.audioFileId,
        stored?.judgeScores.find(
          ({ judgeName }) => judgeName === judge.judgeName,
        )?.audioFileId,
      ),
    })),
  };
}

function isBlank(record: ResultRecord): boolean {
  const { placing, placingLabel, feedbackText, audioFileId, reportPdfId } =
    record;
  return (
    record.awards.length === 0 &&
    record.judgeScores.length === 0 &&
    [placing, placingLabel, feedbackText, audioFileId, reportPdfId].every(
      (value) => value === null,
    )
  );
}

/**
 * Compares `inputs` with the `storedRecords` that they replace. A blank input is no result.
 * A change raises `reportVersion` only after release, when someone may hold the earlier report.
 */
export function calculateDifference(
  storedRecords: ResultRecord[],
  inputs: ResultItemInput[],
  entriesById: Map<string, JudgedEntry>,
): ResultDifference {
  const unmatchedRecords = new Map(
    storedRecords.map((record) => [record.entryId, record]),
  );
  const added: ResultDifference["added"] = [];
  const changed: ResultDifference["changed"] = [];
  let unchangedCount = 0;
  for (const input of inputs) {
    const before = unmatchedRecords.get(input.entryId);
    const after = buildRecord(input, before);
    if (isBlank(after)) continue;
    unmatchedRecords.delete(input.entryId);
    const entry = entriesById.get(input.entryId);
    if (!before) {
      after.reportVersion += entry?.removedReportVersion ?? 0;
      added.push(after);
    } else if (isDeepStrictEqual(before, after)) {
      unchangedCount += 1;
    } else {
      if (entry?.releasedAt) after.reportVersion += 1;
      changed.push({ before, after });
    }
  }
  const removed = [...unmatchedRecords.values()];
  return { added, changed, removed, unchangedCount };
}

export function listFileIds(record: ResultRecord): string[] {
  return [
    record.reportPdfId,
    record.audioFileId,
    ...record.judgeScores.map(({ audioFileId }) => audioFileId),
  ].filter((fileId) => fileId !== null);
}

import { assertNoIssues, type FieldIssue } from "../http/errors.ts";
import type { Competition } from "../competitions/schemas.ts";
import { createId } from "../database/id.ts";
import { matchStoredRecords } from "./matching.ts";
import {
  areRecordsEqual,
  buildRecord,
  createStageNameResolver,
  findRecordIssues,
} from "./records.ts";
import type {
  ScheduleDifference,
  ScheduleItemInput,
  ScheduleRecord,
} from "./schemas.ts";

/** What each valid refId stands for. */
export type References = Map<
  string | null,
  Pick<ScheduleRecord, "sectionId" | "entryId">
>;

const NO_REFERENCE = { sectionId: null, entryId: null };

/** Compares a whole schedule with the stored one. Throws with the issues of every invalid input. */
export function calculateDifference({
  competition,
  references,
  storedRecords,
  inputs,
}: {
  competition: Competition;
  references: References;
  storedRecords: ScheduleRecord[];
  inputs: ScheduleItemInput[];
}): ScheduleDifference {
  const matches = matchStoredRecords(
    inputs,
    storedRecords,
    competition.timeZone,
  );
  const resolveStageName = createStageNameResolver();
  const issues: FieldIssue[] = [];
  const added: ScheduleDifference["added"] = [];
  const changed: ScheduleDifference["changed"] = [];

  for (const [index, input] of inputs.entries()) {
    const before = matches.get(input);
    const after = buildRecord(
      competition,
      {
        ...input,
        ...(references.get(input.refId) ?? NO_REFERENCE),
        id: before?.id ?? createId(),
        stageName: resolveStageName(input.stageName),
        order: input.order ?? before?.order ?? index + 1,
      },
      before,
    );
    for (const { path, message } of findRecordIssues(competition, after)) {
      issues.push({ path: `items.${index}.${path}`, message });
    }
    if (!before) added.push(after);
    else if (!areRecordsEqual(before, after)) changed.push({ before, after });
  }
  assertNoIssues(issues);

  const keptRecords = new Set(matches.values());
  return {
    added,
    changed,
    removed: storedRecords.filter((record) => !keptRecords.has(record)),
    unchangedCount: matches.size - changed.length,
  };
}

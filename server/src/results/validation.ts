import type { Context } from "../context.ts";
import { getOwnedFile } from "../files/service.ts";
import { ApiError, assertNoIssues, type FieldIssue } from "../http/errors.ts";
import type { JudgedEntry } from "./repository.ts";
import type { ResultInput, ResultItemInput } from "./schemas.ts";

/** An invoiced entry competes before it is paid. A result stays editable after a late withdrawal. */
export function isCompeting({ status, hasResult }: JudgedEntry): boolean {
  return status === "paid" || status === "unpaid" || hasResult === 1;
}

function describeStatusProblem({ status }: JudgedEntry): string {
  return `Must be a paid or unpaid entry, but its status is ${status}`;
}

function assertOwnFiles(
  context: Context,
  hostId: string,
  input: ResultInput,
): void {
  for (const { audioFileId } of [input, ...input.judgeScores]) {
    if (audioFileId)
      getOwnedFile(context, { hostId }, audioFileId, "judge_audio");
  }
  if (input.reportPdfId) {
    getOwnedFile(context, { hostId }, input.reportPdfId, "report");
  }
}

export function assertValidResult(
  context: Context,
  hostId: string,
  input: ResultInput,
  entry: JudgedEntry,
): void {
  if (!isCompeting(entry)) {
    throw new ApiError(
      "invalid_state",
      `Entry ${entry.entryId}: ${describeStatusProblem(entry)}`,
    );
  }
  assertOwnFiles(context, hostId, input);
}

function findEntryProblem(
  entry: JudgedEntry | undefined,
  isRepeated: boolean,
): string | null {
  if (!entry) return "Must be an entry of this competition";
  if (isRepeated) return "Must not repeat an earlier entry";
  return isCompeting(entry) ? null : describeStatusProblem(entry);
}

/** Reports every item whose entry cannot have a result, all at once. */
export function assertValidItems(
  context: Context,
  hostId: string,
  items: ResultItemInput[],
  entriesById: Map<string, JudgedEntry>,
): void {
  const issues: FieldIssue[] = [];
  const seenEntryIds = new Set<string>();
  for (const [index, { entryId }] of items.entries()) {
    const message = findEntryProblem(
      entriesById.get(entryId),
      seenEntryIds.has(entryId),
    );
    if (message) issues.push({ path: `items.${index}.entryId`, message });
    seenEntryIds.add(entryId);
  }
  assertNoIssues(issues);
  for (const item of items) assertOwnFiles(context, hostId, item);
}

import { getHostCompetition } from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { assertWithinLimit, requireFound } from "../http/errors.ts";
import { notifyAccounts, publishChange } from "./announcements.ts";
import { calculateDifference } from "./difference.ts";
import {
  deleteRecord,
  findHostEntry,
  findRecord,
  listCompetitionEntries,
  listRecords,
  saveRecord,
  saveRemovedVersion,
  type JudgedEntry,
} from "./repository.ts";
import {
  MAX_RESULTS_PER_WRITE,
  resultInputSchema,
  type ResultDifference,
  type ResultInput,
  type ResultItemInput,
  type ResultRecord,
} from "./schemas.ts";
import { assertValidItems, assertValidResult } from "./validation.ts";

type EntriesById = Map<string, JudgedEntry>;

function getJudgedEntry(
  context: Context,
  hostId: string,
  entryId: string,
): JudgedEntry {
  return requireFound(
    findHostEntry(context.database, hostId, entryId),
    "Entry",
    entryId,
  );
}

export function getHostResults(
  context: Context,
  hostId: string,
  competitionId: string,
): ResultRecord[] {
  getHostCompetition(context, hostId, competitionId);
  return listRecords(context.database, competitionId);
}

/**
 * Atomically replaces the results of each section that has an entry in `items`. Other sections
 * stay as they are, so that a host can send one section at a time.
 * Invalid items throw `validation_failed` with paths such as `items.3.entryId`.
 */
export function replaceResults(
  context: Context,
  hostId: string,
  competitionId: string,
  { items, dryRun }: { items: ResultItemInput[]; dryRun: boolean },
): ResultDifference {
  assertWithinLimit("results", items.length, MAX_RESULTS_PER_WRITE);
  return context.database.transaction(() => {
    const records = getHostResults(context, hostId, competitionId);
    const entries = listCompetitionEntries(context.database, competitionId);
    const entriesById = new Map(entries.map((entry) => [entry.entryId, entry]));
    assertValidItems(context, hostId, items, entriesById);

    const sectionIds = new Set(
      items.map(({ entryId }) => entriesById.get(entryId)?.sectionId),
    );
    const difference = calculateDifference(
      records.filter(({ entryId }) =>
        sectionIds.has(entriesById.get(entryId)?.sectionId),
      ),
      items,
      entriesById,
    );
    if (!dryRun)
      applyDifference(context, competitionId, difference, entriesById);
    return difference;
  });
}

/** Replaces one entry's result. A null `input` removes it. */
export function replaceEntryResult(
  context: Context,
  hostId: string,
  entryId: string,
  input: ResultInput | null,
): ResultDifference {
  return context.database.transaction(() => {
    const entry = getJudgedEntry(context, hostId, entryId);
    if (input) assertValidResult(context, hostId, input, entry);
    const stored = findRecord(context.database, entryId);
    const entriesById = new Map([[entryId, entry]]);
    const difference = calculateDifference(
      stored ? [stored] : [],
      input ? [{ ...input, entryId }] : [],
      entriesById,
    );
    applyDifference(context, entry.competitionId, difference, entriesById);
    return difference;
  });
}

/** Changes the given fields and keeps the others, such as to attach a report sheet. */
export function editEntryResult(
  context: Context,
  hostId: string,
  entryId: string,
  changes: Partial<ResultInput>,
): ResultDifference {
  const stored =
    findRecord(context.database, entryId) ?? resultInputSchema.parse({});
  return replaceEntryResult(context, hostId, entryId, {
    ...stored,
    ...changes,
  });
}

function applyDifference(
  context: Context,
  competitionId: string,
  { added, changed, removed }: ResultDifference,
  entriesById: EntriesById,
): void {
  const saved = [...added, ...changed.map(({ after }) => after)];
  for (const record of saved) saveRecord(context.database, record);
  for (const record of removed) {
    deleteRecord(context.database, record.entryId);
    if (entriesById.get(record.entryId)?.releasedAt)
      saveRemovedVersion(context.database, record);
  }

  // A write before release must leave no trace that anyone but the host can observe.
  const entries = [...saved, ...removed]
    .flatMap(({ entryId }) => entriesById.get(entryId) ?? [])
    .filter(({ releasedAt }) => releasedAt !== null);
  if (entries.length === 0) return;
  const sectionIds = [...new Set(entries.map(({ sectionId }) => sectionId))];
  publishChange(context, { competitionId, sectionIds }, entries);
  // `hasResult` was read before this write.
  notifyAccounts(context, {
    kind: "release",
    competitionId,
    entries: entries.filter(({ hasResult }) => hasResult === 0),
  });
  notifyAccounts(context, {
    kind: "correction",
    competitionId,
    entries: entries.filter(({ hasResult }) => hasResult === 1),
  });
}

import { formatNames } from "../common/text.ts";
import type { Context } from "../context.ts";
import { createId } from "../database/id.ts";
import { notifyUser, notifyUsers } from "../notifications/service.ts";
import { findPerformance } from "./audience-repository.ts";
import type { ResultsReleasedEvent } from "./events.ts";
import { incrementPlacingRevision, type JudgedEntry } from "./repository.ts";

/** Above this, one shared message is queued, so that the request does not block on the fan-out. */
const MAX_PERSONAL_MESSAGE_COUNT = 200;

/** No message names a placing: a lock screen must not spoil it. */
const WORDING = {
  release: {
    title: "Results are in",
    sharedBody: "The host has released results. See the placings and awards.",
    personalEnding: "is ready to open.",
  },
  correction: {
    title: "Results updated",
    sharedBody:
      "The host has corrected results for your entries. Report sheets show the latest version.",
    personalEnding:
      "has been corrected by the host. The report sheet shows the latest version.",
  },
};

interface Announcement {
  kind: keyof typeof WORDING;
  competitionId: string;
  entries: JudgedEntry[];
  /** Accounts to tell even if they own none of `entries`. */
  followerIds?: string[];
}

/** Tells open apps to refetch. The event holds ids only, because anyone can join the room. */
export function publishChange(
  context: Context,
  event: ResultsReleasedEvent,
  entries: JudgedEntry[],
): void {
  incrementPlacingRevision(context.database, event.competitionId);
  context.realtime.emitToCompetition(
    event.competitionId,
    "results:released",
    event,
  );
  for (const userId of new Set(entries.map((entry) => entry.userId))) {
    context.realtime.invalidateUser(userId, ["results"]);
  }
}

/** Maps each account to its entry, or to null when it owns several. */
function mapSoleEntries(entries: JudgedEntry[]): Map<string, string | null> {
  const entryIdByUserId = new Map<string, string | null>();
  for (const { userId, entryId } of entries) {
    entryIdByUserId.set(userId, entryIdByUserId.has(userId) ? null : entryId);
  }
  return entryIdByUserId;
}

/** Sends each account one `results_in`, which opens its result where it has exactly one. */
export function notifyAccounts(
  context: Context,
  { kind, competitionId, entries, followerIds = [] }: Announcement,
): void {
  const { title, sharedBody, personalEnding } = WORDING[kind];
  const message = {
    type: "results_in" as const,
    competitionId,
    title,
    deduplicationKey: `results_in:${createId()}`,
  };
  const entryIdByUserId = mapSoleEntries(entries);
  const isPersonal = entryIdByUserId.size <= MAX_PERSONAL_MESSAGE_COUNT;
  const remainingUserIds = new Set([...entryIdByUserId.keys(), ...followerIds]);
  for (const [userId, entryId] of entryIdByUserId) {
    const performance =
      isPersonal && entryId && findPerformance(context.database, entryId);
    if (!performance) continue;
    remainingUserIds.delete(userId);
    notifyUser(context, {
      ...message,
      userId,
      body: `The result for ${formatNames(performance.profileNames)} in ${performance.sectionName} ${personalEnding}`,
      target: { kind: "entry_result", id: entryId },
    });
  }
  notifyUsers(context, {
    ...message,
    userIds: [...remainingUserIds],
    body: sharedBody,
    target: { kind: "results", id: competitionId },
  });
}

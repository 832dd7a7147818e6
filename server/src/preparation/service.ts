import { getInstant } from "../clock.ts";
import type { Context } from "../context.ts";
import type { Answers, Entry } from "../entries/schemas.ts";
import {
  cleanAnswers,
  getEntry,
  updateEntryPreparation,
} from "../entries/service.ts";
import { extendRetention, getOwnedFile } from "../files/service.ts";
import { ApiError } from "../http/errors.ts";
import type { EntryChanges } from "./schemas.ts";

/** Returns an entry that can still take files and a waiver, or refuses it. */
export function getActiveEntry(
  context: Context,
  userId: string,
  entryId: string,
): Entry {
  const entry = getEntry(context, userId, entryId);
  if (entry.status === "withdrawn") {
    throw new ApiError("invalid_state", `Entry ${entryId} is withdrawn`, {
      reason: "entry_withdrawn",
    });
  }
  if (entry.competition.endsAt <= getInstant(context.clock)) {
    throw new ApiError(
      "competition_finished",
      `Competition ${entry.competitionId} ended at ${entry.competition.endsAt}`,
    );
  }
  return entry;
}

export function editEntry(
  context: Context,
  userId: string,
  entryId: string,
  { title, answers, ...fileChanges }: EntryChanges,
): Entry {
  return context.database.transaction(() => {
    const entry = getActiveEntry(context, userId, entryId);
    if (!entry.isEditable) assertOnlyAddsAnswers(entry, { title, answers });
    assertFilesAttachable(context, entry, fileChanges);
    // A removed or replaced file stays available for Undo and for reuse.
    for (const fileId of [entry.musicFileId, entry.sheetMusicFileId]) {
      if (fileId) extendRetention(context, fileId);
    }
    return updateEntryPreparation(context, entryId, {
      ...fileChanges,
      title,
      answers: answers && mergeAnswers(entry, answers),
    });
  });
}

/** An unanswered question needs attention until the competition ends, so it stays answerable. */
function assertOnlyAddsAnswers(
  entry: Entry,
  { title, answers = {} }: EntryChanges,
): void {
  const changesTitle = title !== undefined && (title || null) !== entry.title;
  const changesAnswer = Object.entries(entry.answers).some(
    ([questionId, text]) => (answers[questionId] ?? text) !== text,
  );
  if (!changesTitle && !changesAnswer) return;
  throw new ApiError(
    "competition_started",
    `title and given answers are fixed since ${entry.competition.startsAt}`,
  );
}

function assertFilesAttachable(
  context: Context,
  { userId, section }: Entry,
  { musicFileId, sheetMusicFileId }: EntryChanges,
): void {
  if (musicFileId) getOwnedFile(context, { userId }, musicFileId, "music");
  if (!sheetMusicFileId) return;
  if (!section.acceptsSheetMusic) {
    throw new ApiError(
      "validation_failed",
      `sheetMusicFileId must be null, because section ${section.id} does not accept sheet music`,
    );
  }
  getOwnedFile(context, { userId }, sheetMusicFileId, "sheet_music");
}

function mergeAnswers(entry: Entry, changes: Answers): Answers {
  const unchangedAnswers = Object.entries(entry.answers).filter(
    ([questionId]) => !Object.hasOwn(changes, questionId),
  );
  return {
    ...Object.fromEntries(unchangedAnswers),
    ...cleanAnswers(entry.section.questions, changes),
  };
}

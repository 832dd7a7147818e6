import { getInstant } from "../clock.ts";
import type { Competition } from "../competitions/schemas.ts";
import {
  getHostCompetition,
  getPosterUrl,
  getPublishedCompetition,
} from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { ApiError, requireFound } from "../http/errors.ts";
import { createPage, type Page } from "../http/pagination.ts";
import {
  findEntryDetail,
  listHostEntryDetails,
  listOrderEntryDetails,
  listUserEntryDetails,
  type EntryDetail,
  type HostEntryFilter,
} from "./detail-repository.ts";
import {
  anonymiseEntries,
  updateCheckedInAt,
  updatePreparation,
} from "./repository.ts";
import type {
  Answers,
  CompetitionReference,
  Entry,
  HostEntry,
} from "./schemas.ts";

type PreparationChanges = Partial<
  Pick<Entry, "title" | "answers" | "musicFileId" | "sheetMusicFileId">
>;

export function toCompetitionReference(
  context: Context,
  competition: Competition,
): CompetitionReference {
  return { ...competition, posterUrl: getPosterUrl(context, competition) };
}

function getCompetitionReference(
  context: Context,
  competitionId: string,
): CompetitionReference {
  return toCompetitionReference(
    context,
    getPublishedCompetition(context, competitionId),
  );
}

/** Returns a function that reads each competition once, for a list that spans several. */
export function createCompetitionLoader(
  context: Context,
): (competitionId: string) => CompetitionReference {
  const competitionsById = new Map<string, CompetitionReference>();
  return (competitionId) => {
    const competition =
      competitionsById.get(competitionId) ??
      getCompetitionReference(context, competitionId);
    competitionsById.set(competitionId, competition);
    return competition;
  };
}

function toEntry<Detail extends EntryDetail>(
  detail: Detail,
  competition: CompetitionReference,
  now: string,
): Detail & Entry {
  const isOpen = detail.status !== "withdrawn" && now < competition.startsAt;
  const isInvoiced = detail.status === "unpaid" && !detail.holdExpiresAt;
  return {
    ...detail,
    competition,
    isEditable: isOpen,
    isWithdrawable: isOpen,
    canAddExtras:
      (detail.status === "paid" || isInvoiced) && now < competition.endsAt,
  };
}

/** Does not check ownership. */
export function getEntryById(context: Context, entryId: string): Entry {
  const detail = requireFound(
    findEntryDetail(context.database, entryId),
    "Entry",
    entryId,
  );
  const competition = getCompetitionReference(context, detail.competitionId);
  return toEntry(detail, competition, getInstant(context.clock));
}

export function getEntry(
  context: Context,
  userId: string,
  entryId: string,
): Entry {
  const entry = getEntryById(context, entryId);
  return requireFound(
    entry.userId === userId ? entry : undefined,
    "Entry",
    entryId,
  );
}

export function getHostEntry(
  context: Context,
  hostId: string,
  entryId: string,
): Entry {
  const entry = getEntryById(context, entryId);
  const competition = getPublishedCompetition(context, entry.competitionId);
  return requireFound(
    competition.hostId === hostId ? entry : undefined,
    "Entry",
    entryId,
  );
}

export function getEntries(context: Context, userId: string): Entry[] {
  const loadCompetition = createCompetitionLoader(context);
  const now = getInstant(context.clock);
  return listUserEntryDetails(context.database, userId).map((detail) =>
    toEntry(detail, loadCompetition(detail.competitionId), now),
  );
}

export function getOrderEntries(
  context: Context,
  orderId: string,
  competition: CompetitionReference,
): Entry[] {
  const now = getInstant(context.clock);
  return listOrderEntryDetails(context.database, orderId).map((detail) =>
    toEntry(detail, competition, now),
  );
}

export function getHostEntries(
  context: Context,
  hostId: string,
  filter: HostEntryFilter,
): Page<HostEntry> {
  const competition = getHostCompetition(context, hostId, filter.competitionId);
  const now = getInstant(context.clock);
  const entries = listHostEntryDetails(context.database, filter).map((detail) =>
    toEntry(detail, competition, now),
  );
  return createPage<HostEntry>(entries, filter.limit, (entry) => entry.id);
}

/** Refuses an answer to a question that the section does not ask, and drops blank answers. */
export function cleanAnswers(
  questions: { id: string }[],
  answers: Answers,
): Answers {
  const answerPairs = Object.entries(answers).filter(([, text]) => text !== "");
  for (const [questionId] of answerPairs) {
    if (questions.some((question) => question.id === questionId)) continue;
    throw new ApiError(
      "validation_failed",
      `answers has key ${questionId}, which is not a question of the section`,
      { questionId },
    );
  }
  return Object.fromEntries(answerPairs);
}

/** The caller has checked ownership, and that the changes are allowed. */
export function updateEntryPreparation(
  context: Context,
  entryId: string,
  changes: PreparationChanges,
): Entry {
  return context.database.transaction(() => {
    const entry = getEntryById(context, entryId);
    const {
      title = entry.title,
      answers = entry.answers,
      musicFileId = entry.musicFileId,
      sheetMusicFileId = entry.sheetMusicFileId,
    } = changes;
    updatePreparation(context.database, {
      id: entryId,
      title: title || null,
      answers,
      musicFileId,
      sheetMusicFileId,
      now: getInstant(context.clock),
    });
    context.realtime.invalidateUser(entry.userId, ["entries"]);
    return getEntryById(context, entryId);
  });
}

/** An entry that is already checked in keeps its time. */
export function markEntriesCheckedIn(
  context: Context,
  entryIds: string[],
): void {
  const userIds = updateCheckedInAt(
    context.database,
    entryIds,
    getInstant(context.clock),
  );
  for (const userId of new Set(userIds)) {
    context.realtime.invalidateUser(userId, ["entries"]);
  }
}

/** Removes titles and answers, and detaches the files so that they can be deleted. */
export function deleteEntryData(context: Context, userId: string): void {
  anonymiseEntries(context.database, userId);
}

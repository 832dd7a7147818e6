import { getInstant } from "../clock.ts";
import { deleteUnlessReferenced } from "../common/foreign-keys.ts";
import type { Context } from "../context.ts";
import { createId } from "../database/id.ts";
import { ApiError, assertNoIssues, type FieldIssue } from "../http/errors.ts";
import { createPage, type Page, type PageQuery } from "../http/pagination.ts";
import {
  deleteCompetitionRow,
  hasOrders,
  insertCompetition,
  listEntrantUserIds,
  listHostCompetitions,
  updateCompetition,
} from "./repository.ts";
import type { Competition, CompetitionInput } from "./schemas.ts";
import { getHostCompetition, getPosterUrl } from "./service.ts";
import { deriveVenueTimeFields } from "./time-zone.ts";

type DerivedField = keyof ReturnType<typeof deriveVenueTimeFields>;

export function getHostCompetitions(
  context: Context,
  hostId: string,
  { cursor = "", limit }: PageQuery,
): Page<Competition> {
  const competitions = listHostCompetitions(context.database, {
    hostId,
    cursor,
    limit,
  });
  return createPage(competitions, limit, (competition) => competition.id);
}

export function createCompetition(
  context: Context,
  hostId: string,
  input: CompetitionInput,
): Competition {
  const competition = buildCompetition({
    ...input,
    id: createId(),
    hostId,
    posterFileId: null,
    scheduleStatus: "none",
    resultsReleasedAt: null,
    publishedAt: null,
  });
  insertCompetition(context.database, competition);
  return competition;
}

export function editCompetition(
  context: Context,
  hostId: string,
  id: string,
  changes: Partial<CompetitionInput>,
): Competition {
  return context.database.transaction(() => {
    const stored = getHostCompetition(context, hostId, id);
    const competition = buildCompetition({
      ...stored,
      ...changes,
      ...resolvePoster(context, stored, changes.posterUrl),
    });
    if (
      competition.currency !== stored.currency &&
      hasOrders(context.database, id)
    ) {
      throw new ApiError(
        "record_in_use",
        `currency cannot change, because competition ${id} has orders in ${stored.currency}`,
      );
    }
    updateCompetition(context.database, competition);
    invalidateEntrants(context, id);
    return competition;
  });
}

/** A host may send back the record that it read, whose `posterUrl` names the uploaded poster. */
function resolvePoster(
  context: Context,
  stored: Competition,
  posterUrl: string | null | undefined,
): Pick<Competition, "posterUrl" | "posterFileId"> {
  if (posterUrl === undefined || posterUrl === getPosterUrl(context, stored)) {
    return { posterUrl: stored.posterUrl, posterFileId: stored.posterFileId };
  }
  return { posterUrl, posterFileId: null };
}

/** Publishing again changes nothing. */
export function publishCompetition(
  context: Context,
  hostId: string,
  id: string,
): { competition: Competition; isFirstPublication: boolean } {
  return context.database.transaction(() => {
    const stored = getHostCompetition(context, hostId, id);
    if (stored.publishedAt !== null)
      return { competition: stored, isFirstPublication: false };
    const competition = { ...stored, publishedAt: getInstant(context.clock) };
    updateCompetition(context.database, competition);
    return { competition, isFirstPublication: true };
  });
}

export function deleteCompetition(
  context: Context,
  hostId: string,
  id: string,
): void {
  context.database.transaction(() => {
    getHostCompetition(context, hostId, id);
    deleteUnlessReferenced(`Competition ${id}`, () =>
      deleteCompetitionRow(context.database, id),
    );
  });
}

/** An entry depends on its competition, section and schedule, so a change to them reloads it. */
export function invalidateEntrants(
  context: Context,
  competitionId: string,
): void {
  for (const userId of listEntrantUserIds(context.database, competitionId))
    context.realtime.invalidateUser(userId, ["entries"]);
}

function buildCompetition(
  fields: Omit<Competition, DerivedField>,
): Competition {
  assertNoIssues(findDateIssues(fields));
  return {
    ...fields,
    ...deriveVenueTimeFields(fields),
    paymentMethods: [...new Set(fields.paymentMethods)],
    description: fields.description || null,
    waiverText: fields.waiverText || null,
  };
}

function findDateIssues({
  startDate,
  endDate,
  entriesOpenAt,
  entriesCloseAt,
  lateCloseAt,
}: CompetitionInput): FieldIssue[] {
  const issues: FieldIssue[] = [];
  if (endDate < startDate) {
    issues.push({
      path: "endDate",
      message: `Must not be before startDate ${startDate}, received ${endDate}`,
    });
  }
  if (entriesCloseAt <= entriesOpenAt) {
    issues.push({
      path: "entriesCloseAt",
      message: `Must be after entriesOpenAt ${entriesOpenAt}, received ${entriesCloseAt}`,
    });
  }
  if (lateCloseAt !== null && lateCloseAt <= entriesCloseAt) {
    issues.push({
      path: "lateCloseAt",
      message: `Must be after entriesCloseAt ${entriesCloseAt}, received ${lateCloseAt}`,
    });
  }
  return issues;
}

import { getInstant } from "../clock.ts";
import {
  getHostCompetition,
  getSection,
  getSections,
  markResultsReleased,
} from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { notifyAccounts, publishChange } from "./announcements.ts";
import {
  findSectionReleaseTime,
  insertSectionRelease,
  listCompetitionEntries,
  listReleaseFollowerIds,
  listSectionEntries,
  type JudgedEntry,
} from "./repository.ts";
import type { Release } from "./schemas.ts";
import { isCompeting } from "./validation.ts";

function announceRelease(
  context: Context,
  scope: {
    competitionId: string;
    sectionIds: string[];
    includesCompetition: boolean;
  },
  entries: JudgedEntry[],
): void {
  const { competitionId, sectionIds } = scope;
  publishChange(context, { competitionId, sectionIds }, entries);
  // The personal message promises a result, so an entrant without one gets the shared message.
  const entrantIds = entries.filter(isCompeting).map(({ userId }) => userId);
  notifyAccounts(context, {
    kind: "release",
    competitionId,
    entries: entries.filter(({ hasResult }) => hasResult === 1),
    followerIds: [
      ...entrantIds,
      ...listReleaseFollowerIds(context.database, scope),
    ],
  });
}

/** Repeating a release changes nothing and notifies no one. */
export function releaseSection(
  context: Context,
  hostId: string,
  sectionId: string,
): Release {
  return context.database.transaction(() => {
    const { competitionId } = getSection(context, sectionId);
    getHostCompetition(context, hostId, competitionId);
    const earlierRelease = findSectionReleaseTime(context.database, sectionId);
    if (earlierRelease) return { releasedAt: earlierRelease };

    const releasedAt = getInstant(context.clock);
    insertSectionRelease(context.database, sectionId, releasedAt);
    announceRelease(
      context,
      { competitionId, sectionIds: [sectionId], includesCompetition: false },
      listSectionEntries(context.database, sectionId),
    );
    return { releasedAt };
  });
}

/** Entrants of a section that was released early are not told a second time. */
export function releaseCompetition(
  context: Context,
  hostId: string,
  competitionId: string,
): Release {
  return context.database.transaction(() => {
    const competition = getHostCompetition(context, hostId, competitionId);
    if (competition.resultsReleasedAt) {
      return { releasedAt: competition.resultsReleasedAt };
    }
    const sectionIds = getSections(context, competitionId)
      .map(({ id }) => id)
      .filter((id) => !findSectionReleaseTime(context.database, id));
    const entries = listCompetitionEntries(
      context.database,
      competitionId,
    ).filter(({ releasedAt }) => releasedAt === null);

    const releasedAt = getInstant(context.clock);
    markResultsReleased(context, competitionId);
    announceRelease(
      context,
      { competitionId, sectionIds, includesCompetition: true },
      entries,
    );
    return { releasedAt };
  });
}

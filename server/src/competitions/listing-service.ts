import { getInstant } from "../clock.ts";
import type { Context } from "../context.ts";
import { getHost } from "../hosts/service.ts";
import { createPage, type Page, type PageQuery } from "../http/pagination.ts";
import type { SerializedJson } from "../http/response-cache.ts";
import { getEntryWindow } from "./entry-window.ts";
import {
  findListVersion,
  listFinishedCompetitions,
  listUnfinishedCompetitions,
} from "./repository.ts";
import {
  competitionListSchema,
  type Competition,
  type CompetitionDetail,
  type CompetitionSummary,
} from "./schemas.ts";
import { hasReleasedSection } from "./section-repository.ts";
import {
  getExtras,
  getOfferedPaymentMethods,
  getPosterUrl,
  getPublishedCompetition,
  getSectionsWithAvailability,
  getShareUrl,
} from "./service.ts";

export function getUpcomingCompetitions(
  context: Context,
): Promise<SerializedJson> {
  const now = getInstant(context.clock);
  return context.responseCache.get({
    key: "competitions",
    version: findListVersion(context.database, now),
    schema: competitionListSchema,
    build: () => ({
      items: listUnfinishedCompetitions(context.database, now).map(
        (competition) => addPublicFields(context, competition, now),
      ),
    }),
  });
}

export function getFinishedCompetitions(
  context: Context,
  { cursor, limit }: PageQuery,
): Page<CompetitionSummary> {
  const now = getInstant(context.clock);
  const summaries = listFinishedCompetitions(context.database, {
    now,
    cursor: cursor ?? null,
    limit,
  }).map((competition) => addPublicFields(context, competition, now));
  return createPage(summaries, limit, (summary) => summary.id);
}

export function getCompetitionDetail(
  context: Context,
  id: string,
): CompetitionDetail {
  const competition = getPublishedCompetition(context, id);
  const host = getHost(context, competition.hostId);
  return {
    ...addPublicFields(context, competition, getInstant(context.clock)),
    paymentMethods: getOfferedPaymentMethods(context, competition),
    hostName: host.name,
    hostEmail: host.email,
    hasPublicResults: hasReleasedSection(context.database, id),
    sections: getSectionsWithAvailability(context, id),
    extras: getExtras(context, id),
  };
}

function addPublicFields(
  context: Context,
  competition: Competition,
  now: string,
): Competition & CompetitionSummary {
  return {
    ...competition,
    ...getEntryWindow(competition, now),
    posterUrl: getPosterUrl(context, competition),
    shareUrl: getShareUrl(context, competition.id),
  };
}

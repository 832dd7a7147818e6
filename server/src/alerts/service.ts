import { getInstant } from "../clock.ts";
import type { Competition } from "../competitions/schemas.ts";
import { getPublishedCompetition } from "../competitions/service.ts";
import type { Context } from "../context.ts";
import type { Country } from "../http/fields.ts";
import { formatDate, formatVenueDateTime } from "../http/format.ts";
import { notifyUsers } from "../notifications/service.ts";
import { isVenueInArea } from "./area.ts";
import { mergeRegions } from "./regions.ts";
import {
  deleteAlertArea,
  findAlertArea,
  listCandidateAreas,
  listHostRegions,
  replaceAlertArea,
} from "./repository.ts";
import type { AlertArea } from "./schemas.ts";

export function getAlertArea(
  context: Context,
  userId: string,
): AlertArea | null {
  return findAlertArea(context.database, userId) ?? null;
}

export function setAlertArea(
  context: Context,
  userId: string,
  area: AlertArea,
): AlertArea {
  replaceAlertArea(context.database, { ...area, userId });
  context.realtime.invalidateUser(userId, ["account"]);
  return area;
}

export function deleteAlertData(context: Context, userId: string): void {
  deleteAlertArea(context.database, userId);
}

export function getRegions(context: Context, country: Country): string[] {
  return mergeRegions(
    country,
    listHostRegions(context.database, country, getInstant(context.clock)),
  );
}

/** Sends `new_comp` to each account whose alert area holds the venue. */
export function announceCompetition(
  context: Context,
  competitionId: string,
): void {
  const now = getInstant(context.clock);
  const competition = getPublishedCompetition(context, competitionId);
  if (competition.endsAt <= now) return;
  notifyUsers(context, {
    userIds: listCandidateAreas(context.database, competition.country)
      .filter((area) => isVenueInArea(competition, area))
      .map((area) => area.userId),
    type: "new_comp",
    competitionId,
    title: `New ${competition.type} competition in ${competition.region}`,
    body: `It starts on ${formatDate(competition.startDate)} at ${competition.venueName}. ${describeEntryWindow(competition, now)}`,
    target: { kind: "competition", id: competitionId },
    deduplicationKey: `new_comp:${competitionId}`,
  });
}

function describeEntryWindow(
  { entriesOpenAt, entriesCloseAt, timeZone }: Competition,
  now: string,
): string {
  if (now < entriesOpenAt) {
    return `Entries open on ${formatVenueDateTime(entriesOpenAt, timeZone)}, venue time.`;
  }
  const verb = now < entriesCloseAt ? "close" : "closed";
  return `Entries ${verb} on ${formatVenueDateTime(entriesCloseAt, timeZone)}, venue time.`;
}

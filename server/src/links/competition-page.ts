import { getInstant } from "../clock.ts";
import { formatDateRange } from "../competitions/date-range.ts";
import type { Competition } from "../competitions/schemas.ts";
import {
  getEntryWindowState,
  getPosterUrl,
  getPublishedCompetition,
  getShareUrl,
} from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { getHost } from "../hosts/service.ts";
import {
  formatVenueDateTime,
  formatVenueTime,
  getVenueDate,
} from "../http/format.ts";
import { renderTemplate } from "../http/templates.ts";
import { getScheduleDays } from "./schedule-days.ts";

const APP_SCHEME = "sidestage";

export function renderCompetitionPage(
  context: Context,
  competitionId: string,
  requestedDay: string | undefined,
): string {
  const competition = getPublishedCompetition(context, competitionId);
  const { id, name, venueName, region, timeZone } = competition;
  const now = getInstant(context.clock);
  const dates = formatDateRange(competition.startDate, competition.endDate);
  const posterUrl = getPosterUrl(context, competition);
  const days = getScheduleDays(context, competition);
  const today = getVenueDate(now, timeZone);
  return renderTemplate("pages/competition", {
    competition,
    dates,
    posterUrl,
    hostName: getHost(context, competition.hostId).name,
    entryWindow: describeEntryWindow(competition, now),
    appUrl: `${APP_SCHEME}://c/${id}`,
    days,
    selectedDay:
      days.find(({ date }) => date === requestedDay) ??
      days.find(({ date }) => date === today) ??
      days[0],
    updatedTime: formatVenueTime(now, timeZone),
    previewTags: {
      "og:type": "website",
      "og:site_name": "Sidestage",
      "og:title": name,
      "og:description": `${dates} · ${venueName}, ${region}`,
      "og:url": getShareUrl(context, id),
      "og:image": posterUrl ?? `${context.config.publicUrl}/static/logo.png`,
      "twitter:card": posterUrl ? "summary_large_image" : "summary",
    },
  });
}

function describeEntryWindow(
  competition: Competition,
  now: string,
): { term: string; description: string } {
  const { entriesOpenAt, entriesCloseAt, lateCloseAt, timeZone } = competition;
  const opening = formatVenueDateTime(entriesOpenAt, timeZone);
  const closing = formatVenueDateTime(entriesCloseAt, timeZone);
  const lateClosing = formatVenueDateTime(
    lateCloseAt ?? entriesCloseAt,
    timeZone,
  );
  switch (getEntryWindowState(competition, now)) {
    case "not_open":
      return {
        term: "Entries not open yet",
        description: `Open on ${opening}`,
      };
    case "open":
      return { term: "Entries open", description: `Until ${closing}` };
    case "late":
      return { term: "Late entries only", description: `Until ${lateClosing}` };
    case "closed":
      return { term: "Entries closed", description: `Since ${lateClosing}` };
  }
}

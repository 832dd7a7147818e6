import { getInstant } from "../clock.ts";
import type { Context, Job } from "../context.ts";
import { listCompetitionFollowerIds } from "../favourites/repository.ts";
import { formatVenueDateTime } from "../http/format.ts";
import { notifyUsers } from "../notifications/service.ts";
import {
  insertEntriesOpenAlert,
  listUnannouncedOpenings,
  type Opening,
} from "./repository.ts";

/** An alert is due from `leadMinutes` before entries open until `endMinutes` before. */
const ENTRIES_OPEN_ALERTS = [
  { leadMinutes: 24 * 60, endMinutes: 15, title: "Entries open soon" },
  { leadMinutes: 15, endMinutes: 0, title: "Entries are about to open" },
];
type EntriesOpenAlert = (typeof ENTRIES_OPEN_ALERTS)[number];

export const jobs: Job[] = [
  { name: "announce_openings", intervalSeconds: 30, run: announceOpenings },
];

function announceOpenings(context: Context): void {
  for (const alert of ENTRIES_OPEN_ALERTS) {
    const openings = listUnannouncedOpenings(context.database, {
      after: getInstant(context.clock, alert.endMinutes),
      until: getInstant(context.clock, alert.leadMinutes),
      leadMinutes: alert.leadMinutes,
    });
    for (const opening of openings) {
      context.database.transaction(() =>
        announceOpening(context, opening, alert),
      );
    }
  }
}

function announceOpening(
  context: Context,
  { competitionId, entriesOpenAt, timeZone }: Opening,
  { leadMinutes, title }: EntriesOpenAlert,
): void {
  insertEntriesOpenAlert(context.database, {
    competitionId,
    entriesOpenAt,
    leadMinutes,
  });
  notifyUsers(context, {
    userIds: listCompetitionFollowerIds(context.database, competitionId),
    type: "entries_open",
    competitionId,
    title,
    body: `Entries open on ${formatVenueDateTime(entriesOpenAt, timeZone)}, venue time. You can get yours ready now.`,
    target: { kind: "competition", id: competitionId },
    deduplicationKey: `entries_open:${competitionId}:${entriesOpenAt}:${leadMinutes}`,
  });
}

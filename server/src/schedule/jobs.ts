import { getInstant } from "../clock.ts";
import { MINUTES_PER_DAY } from "../common/time.ts";
import type { Context, Job } from "../context.ts";
import { reportMoves } from "./move-notices.ts";
import { sendOnStageReminders } from "./notices.ts";
import {
  claimUnannouncedSchedules,
  findPublishedRevision,
  listRunningRevisions,
} from "./repository.ts";
import { emitInvalidation } from "./service.ts";

/** Covers the changes that reach a schedule through triggers, such as a new public name. */
function announceRevisions(context: Context): void {
  for (const competitionId of claimUnannouncedSchedules(context.database)) {
    const revision = findPublishedRevision(context.database, competitionId);
    if (revision !== undefined)
      emitInvalidation(context, competitionId, revision);
  }
}

/** A client detects a lost event by a gap in revisions, which the latest event cannot show. */
function emitHeartbeats(context: Context): void {
  const events = listRunningRevisions(
    context.database,
    getInstant(context.clock, -MINUTES_PER_DAY),
    getInstant(context.clock, MINUTES_PER_DAY),
  );
  for (const event of events) {
    context.realtime.emitToCompetition(
      event.competitionId,
      "schedule:heartbeat",
      event,
    );
  }
}

export const jobs: Job[] = [
  {
    name: "announce_schedule_revisions",
    intervalSeconds: 5,
    run: announceRevisions,
  },
  {
    name: "emit_schedule_heartbeats",
    intervalSeconds: 30,
    run: emitHeartbeats,
  },
  { name: "report_schedule_moves", intervalSeconds: 30, run: reportMoves },
  {
    name: "send_on_stage_reminders",
    intervalSeconds: 30,
    run: sendOnStageReminders,
  },
];

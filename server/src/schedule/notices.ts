import { getInstant } from "../clock.ts";
import { groupBy } from "../common/group-by.ts";
import { joinParts } from "../common/text.ts";
import { getMinutesBetween } from "../common/time.ts";
import type { Competition } from "../competitions/schemas.ts";
import { getPublishedCompetition } from "../competitions/service.ts";
import type { Context } from "../context.ts";
import {
  listCompetitionFollowerIds,
  listFollowerIds,
} from "../favourites/repository.ts";
import type { FavouriteTarget } from "../favourites/schemas.ts";
import { formatVenueTime } from "../http/format.ts";
import { notifyUsers } from "../notifications/service.ts";
import { listEntrantIds, listItemParticipants } from "./entrant-repository.ts";
import { getPublicLabel, getSectionLabel } from "./labels.ts";
import { filterUsersDueReminder, isSectionStart } from "./notice-repository.ts";
import { listPendingItems } from "./repository.ts";
import type { ScheduleItem } from "./schemas.ts";

const MAX_REMINDER_LEAD_MINUTES = 20;
/** A reminder repeats once for each slip of this size, and not for each minute that a stage drifts. */
const REMINDER_REPEAT_MINUTES = 10;

export function notifyOfPublication(
  context: Context,
  { id: competitionId }: Competition,
): void {
  const entrantIds = listEntrantIds(context.database, competitionId);
  const followerIds = listCompetitionFollowerIds(
    context.database,
    competitionId,
  );
  notifyUsers(context, {
    userIds: [...new Set([...entrantIds, ...followerIds])],
    type: "schedule_out",
    competitionId,
    title: "The schedule is out",
    body: "See who is on, when, and on which stage. Times update live on the day.",
    target: { kind: "schedule", id: competitionId },
    deduplicationKey: `schedule_out:${competitionId}`,
  });
}

/** Reminds by inbox and email from the live start, which a closed app cannot follow. */
export function sendOnStageReminders(context: Context): void {
  const items = listPendingItems(
    context.database,
    getInstant(context.clock),
    getInstant(context.clock, MAX_REMINDER_LEAD_MINUTES),
  );
  const participants = groupBy(
    listItemParticipants(
      context.database,
      items.map((item) => item.id),
    ),
    (participant) => participant.id,
  );
  context.database.transaction(() => {
    for (const item of items) {
      const ownerIds = participants.get(item.id)?.map(({ userId }) => userId);
      const followerIds = getFollowerIds(context, item);
      remindUsers(context, item, [...(ownerIds ?? []), ...followerIds]);
    }
  });
}

function getFollowerIds(context: Context, item: ScheduleItem): string[] {
  const targets: FavouriteTarget[] = [];
  if (item.kind === "break") {
    targets.push({ targetType: "break", targetId: item.id });
  }
  if (item.kind === "competitor") {
    for (const { id } of item.competitors) {
      targets.push({ targetType: "competitor", targetId: id });
    }
  }
  if (item.sectionId && isSectionStart(context.database, item)) {
    targets.push({ targetType: "section", targetId: item.sectionId });
  }
  const { competitionId } = item;
  return targets.flatMap((target) =>
    listFollowerIds(context.database, { competitionId, ...target }),
  );
}

function remindUsers(
  context: Context,
  item: ScheduleItem,
  candidateIds: string[],
): void {
  const minutesUntilStart = getMinutesBetween(
    getInstant(context.clock),
    item.currentStart,
  );
  const userIds = filterUsersDueReminder(
    context.database,
    candidateIds,
    minutesUntilStart,
  );
  if (userIds.length === 0) return;

  const { timeZone } = getPublishedCompetition(context, item.competitionId);
  const time = formatVenueTime(item.currentStart, timeZone);
  const slipCount = Math.trunc(
    getMinutesBetween(item.originalStart, item.currentStart) /
      REMINDER_REPEAT_MINUTES,
  );
  notifyUsers(context, {
    userIds,
    type: "on_stage",
    competitionId: item.competitionId,
    title: `${getPublicLabel(item)} ${getStartPhrase(item)} ${time}`,
    body: joinParts([
      item.kind === "rehearsal" && "Rehearsal",
      item.stageName,
      item.entryId !== null && getSectionLabel(item),
    ]),
    target: { kind: "schedule_item", id: item.id },
    deduplicationKey: `on_stage:${item.id}:${slipCount}`,
    mail: { lifetimeMinutes: minutesUntilStart },
  });
}

function getStartPhrase(item: ScheduleItem): string {
  if (item.kind !== "competitor") return "starts at";
  return item.competitors.length > 1 ? "are on at" : "is on at";
}

import { LRUCache } from "lru-cache";
import { groupBy } from "../common/group-by.ts";
import { joinParts } from "../common/text.ts";
import type { Competition } from "../competitions/schemas.ts";
import type { Context } from "../context.ts";
import { formatVenueTime } from "../http/format.ts";
import { renderTemplate } from "../http/templates.ts";
import { getPublicLabel } from "../schedule/labels.ts";
import type { ScheduleItem } from "../schedule/schemas.ts";
import {
  getPublishedRevision,
  getPublishedSchedule,
} from "../schedule/service.ts";

const MAX_CACHED_SCHEDULE_COUNT = 20;

const BADGE_BY_STATUS = {
  scheduled: null,
  on_stage: "On stage",
  finished: null,
  cancelled: "Scratched",
};

interface ScheduleDay {
  date: string;
  label: string;
  html: string;
}

const dayLabelFormat = new Intl.DateTimeFormat("en-GB", {
  weekday: "short",
  day: "numeric",
  month: "short",
  timeZone: "UTC",
});

/** A whole audience reloads the page, so each revision of a schedule is rendered once. */
const cache = new LRUCache<string, { version: string; days: ScheduleDay[] }>({
  max: MAX_CACHED_SCHEDULE_COUNT,
});

/** Empty until the schedule is published. */
export function getScheduleDays(
  context: Context,
  { id, scheduleStatus, timeZone }: Competition,
): ScheduleDay[] {
  if (scheduleStatus !== "published") return [];
  const version = `${getPublishedRevision(context, id)} ${timeZone}`;
  const cached = cache.get(id);
  if (cached?.version === version) return cached.days;

  const items = getPublishedSchedule(context, id).items.filter(
    (item) => item.kind !== "rehearsal",
  );
  const days = [...groupBy(items, (item) => item.eventDay)].map(
    ([date, dayItems]) => ({
      date,
      label: dayLabelFormat.format(new Date(date)),
      html: renderTemplate("pages/schedule-day", {
        stages: [...groupBy(dayItems, (item) => item.stageName)].map(
          ([name, stageItems]) => ({
            name,
            rows: stageItems.map((item) => describeRow(item, timeZone)),
          }),
        ),
      }),
    }),
  );
  cache.set(id, { version, days });
  return days;
}

function describeRow(item: ScheduleItem, timeZone: string): object {
  const time = formatVenueTime(item.currentStart, timeZone);
  const originalTime = formatVenueTime(item.originalStart, timeZone);
  return {
    id: item.id,
    kind: item.kind,
    status: item.status,
    time,
    originalTime: originalTime === time ? null : originalTime,
    label: getPublicLabel(item),
    detail:
      item.kind === "competitor" &&
      joinParts([
        item.competitorNumber && `No. ${item.competitorNumber}`,
        item.title,
      ]),
    badge: BADGE_BY_STATUS[item.status],
  };
}

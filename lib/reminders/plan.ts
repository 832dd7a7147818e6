import type { Schemas } from "@/lib/api/types";
import type { Reminder } from "@/lib/notifications/push-gateway";
import { getFollowedIds, isItemFollowed } from "@/lib/schedule/followed-items";
import {
  compareRunningOrder,
  getItemName,
  getSectionLabel,
  type ScheduleItem,
} from "@/lib/schedule/items";
import { findOwnEntries, getOwnName } from "@/lib/schedule/own-items";
import { formatList, joinParts } from "@/lib/text";
import { formatClockTime, formatDateTime } from "@/lib/time";

/** iOS keeps 64 pending notifications, and does not say which ones it drops. */
const MAX_PENDING_COUNT = 60;
const MS_PER_MINUTE = 60_000;
/** The server sends the same two alerts by inbox and email. */
const OPENING_ALERTS = [
  { leadMinutes: 24 * 60, title: "Entries open soon" },
  { leadMinutes: 15, title: "Entries are about to open" },
];

type Entry = Schemas["Entry"];
type Competition = Pick<
  Schemas["CompetitionSummary"],
  "id" | "name" | "timeZone"
>;

export interface ReminderSources {
  schedules: { competition: Competition; items: ScheduleItem[] }[];
  competitions: (Competition & { entriesOpenAt: string })[];
  entries: Entry[];
  favourites: Schemas["Favourite"][];
  preferences: Pick<Schemas["NotificationPreference"], "type" | "push">[];
  leadMinutes: number;
}

interface Candidate {
  reminder: Reminder;
  isOwn: boolean;
}

/** The reminders that should be pending at `now`: own entries first, then the soonest. */
export function planReminders(
  sources: ReminderSources,
  now: number,
): Reminder[] {
  const pushTypes = sources.preferences
    .filter(({ push }) => push)
    .map(({ type }) => type);
  const candidates = [
    ...(pushTypes.includes("on_stage") ? listStageCandidates(sources) : []),
    ...(pushTypes.includes("entries_open")
      ? listOpeningCandidates(sources)
      : []),
  ];
  return candidates
    .filter(({ reminder }) => reminder.fireAt > now)
    .sort(
      (first, second) =>
        Number(second.isOwn) - Number(first.isOwn) ||
        first.reminder.fireAt - second.reminder.fireAt,
    )
    .slice(0, MAX_PENDING_COUNT)
    .map(({ reminder }) => reminder);
}

function listStageCandidates({
  schedules,
  entries,
  favourites,
  leadMinutes,
}: ReminderSources): Candidate[] {
  const followedIds = getFollowedIds(favourites);
  return schedules.flatMap(({ competition, items }) => {
    const ownEntries = findOwnEntries(items, entries);
    const sectionStarts = findSectionStarts(items, followedIds);
    return items
      .filter((item) => item.status === "scheduled")
      .filter(
        (item) =>
          ownEntries.has(item.id) ||
          sectionStarts.has(item) ||
          (item.kind !== "rehearsal" && isItemFollowed(item, followedIds)),
      )
      .map((item) => ({
        isOwn: ownEntries.has(item.id),
        reminder: {
          id: `on_stage:${item.id}`,
          title: `${describeStart(item, ownEntries.get(item.id))} at ${formatClockTime(item.currentStart, competition.timeZone)}`,
          body: joinParts(
            item.stageName,
            getSectionLabel(item),
            competition.name,
          ),
          url: `/(schedule)/competitions/${competition.id}/schedule?itemId=${item.id}`,
          fireAt: Date.parse(item.currentStart) - leadMinutes * MS_PER_MINUTE,
        },
      }));
  });
}

/** A followed section has one reminder a day: for its heading, or else its first competitor. */
function findSectionStarts(
  items: ScheduleItem[],
  followedIds: Set<string>,
): Set<ScheduleItem> {
  const latestFirst = items
    .filter(
      ({ kind, sectionId }) =>
        kind !== "rehearsal" &&
        sectionId !== null &&
        followedIds.has(sectionId),
    )
    .sort((first, second) => compareRunningOrder(second, first));
  const firstItemsByDay = new Map(
    latestFirst.map((item) => [`${item.sectionId}:${item.eventDay}`, item]),
  );
  return new Set(firstItemsByDay.values());
}

/** `Mia Tane is on`, `Rehearsal for Mia Tane`, `Morning tea starts` */
function describeStart(item: ScheduleItem, ownEntries: Entry[] = []): string {
  const name =
    formatList([...new Set(ownEntries.map(getOwnName))]) || getItemName(item);
  if (item.kind === "rehearsal") return `Rehearsal for ${name}`;
  if (item.kind !== "competitor") return `${getItemName(item)} starts`;
  return `${name} ${item.competitors.length > 1 ? "are" : "is"} on`;
}

function listOpeningCandidates({
  competitions,
  favourites,
}: ReminderSources): Candidate[] {
  const followedIds = getFollowedIds(favourites);
  return competitions
    .filter(({ id }) => followedIds.has(id))
    .flatMap(({ id, name, timeZone, entriesOpenAt }) =>
      OPENING_ALERTS.map(({ leadMinutes, title }) => ({
        isOwn: false,
        reminder: {
          id: `entries_open:${id}:${leadMinutes}`,
          title: joinParts(title, name),
          body: `Entries open on ${formatDateTime(entriesOpenAt, timeZone, "EEEE d MMMM")}, venue time.`,
          url: `/(browse)/competitions/${id}`,
          fireAt: Date.parse(entriesOpenAt) - leadMinutes * MS_PER_MINUTE,
        },
      })),
    );
}

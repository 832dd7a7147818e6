import type { Schemas } from "@/lib/api/types";
import { formatShortNames, getEntryHeading } from "@/lib/entries/labels";
import { joinParts } from "@/lib/text";
import { formatClockTime, formatDate, getDateInZone } from "@/lib/time";
import {
  compareRunningOrder,
  getSectionLabel,
  type ScheduleItem,
} from "./items";
import { describeDelay } from "./labels";
import type { OwnEntries } from "./own-items";
import { getStageProgress, type StageDay } from "./stages";

type Entry = Schemas["Entry"];

export interface UpNext {
  item: ScheduleItem;
  entry: Entry;
  isOnStage: boolean;
  /** Performances still to come before it on its stage that day, the one on stage included. */
  precedingCount: number;
}

export function findUpNext(
  stageDays: StageDay[],
  ownEntries: OwnEntries,
  now: number,
): UpNext | null {
  const ownStageDays = stageDays.filter(({ items }) =>
    items.some(({ id }) => ownEntries.has(id)),
  );
  const candidates = ownStageDays.flatMap((stageDay) => {
    const { remaining } = getStageProgress(stageDay, now);
    const item = stageDay.items.find(
      (candidate) =>
        candidate.kind !== "rehearsal" &&
        ownEntries.has(candidate.id) &&
        isRemaining(candidate, remaining),
    );
    const entry = item && ownEntries.get(item.id)?.[0];
    if (!item || !entry) return [];
    const precedingItems = remaining.filter(
      (other) =>
        other.kind === "competitor" && compareRunningOrder(other, item) < 0,
    );
    return {
      item,
      entry,
      isOnStage: item.status === "on_stage",
      precedingCount: precedingItems.length,
    };
  });
  return (
    candidates.sort((first, second) =>
      compareRunningOrder(first.item, second.item),
    )[0] ?? null
  );
}

/** A heading remains until the last item of its section has ended. */
function isRemaining(item: ScheduleItem, remaining: ScheduleItem[]): boolean {
  if (item.kind !== "section") return remaining.includes(item);
  return (
    item.status !== "cancelled" &&
    remaining.some(
      (other) =>
        other.kind !== "rehearsal" && other.sectionId === item.sectionId,
    )
  );
}

/** `Mia is on at 10:25` */
export function getUpNextHeadline(
  { item, entry, isOnStage }: UpNext,
  timeZone: string,
): string {
  const names = formatShortNames(entry);
  const time = formatClockTime(item.currentStart, timeZone);
  if (item.kind === "section")
    return `${names}’s section ${isOnStage ? "is on now" : `starts at ${time}`}`;
  const verb = entry.performerIds.length > 1 ? "are" : "is";
  return `${names} ${verb} on ${isOnStage ? "stage now" : `at ${time}`}`;
}

/** `No. 43 · River Song`, since a performer can be on many times in a day. */
export function getUpNextSubject({ item, entry }: UpNext): string {
  return joinParts(
    item.competitorNumber && `No. ${item.competitorNumber}`,
    getEntryHeading(entry),
  );
}

/** `2 to go · running 25 min late`; before the day, the date replaces the count. */
export function getUpNextDetail(
  upNext: UpNext,
  timeZone: string,
  now: number,
): string {
  const { item, isOnStage, precedingCount } = upNext;
  if (isOnStage) return getSectionLabel(item);
  const delay = describeDelay(item, timeZone);
  if (item.eventDay > getDateInZone(now, timeZone)) {
    return joinParts(formatDate(item.eventDay, "EEEE d MMMM"), delay);
  }
  const position =
    precedingCount > 0
      ? `${precedingCount} to go`
      : item.kind === "competitor" && "Next to perform";
  // The stage is behind a start that has passed, even when the host has not yet moved it.
  const isOverdue = precedingCount > 0 && Date.parse(item.currentStart) < now;
  return joinParts(
    position || "Today",
    isOverdue ? "running late" : (delay ?? "on time"),
  );
}

import {
  appendToGroup,
  compareRunningOrder,
  type Group,
  type ScheduleItem,
} from "./items";

/** For the last item of a day when the host gave it no duration. */
const DEFAULT_DURATION_MS = 30 * 60_000;
/** A host can stop marking items, so the clock takes over this long after the last marked one ends. */
const STATUS_TIMEOUT_MS = 2 * 60 * 60_000;

/** One stage's items for one event day, in running order. */
export interface StageDay {
  eventDay: string;
  stageName: string;
  items: ScheduleItem[];
}

export function groupStageDays(items: ScheduleItem[]): StageDay[] {
  const groups = new Map<string, Group<ScheduleItem>>();
  for (const item of items)
    appendToGroup(groups, item.eventDay + item.stageName, item);
  return [...groups.values()]
    .map((group) => ({
      eventDay: group[0].eventDay,
      stageName: group[0].stageName,
      items: group.sort(compareRunningOrder),
    }))
    .sort((first, second) => first.eventDay.localeCompare(second.eventDay));
}

interface StageProgress {
  /** The item that holds the stage: by its status, or without one by the clock. */
  current: ScheduleItem | null;
  /** The current item and every item still to come, in running order. */
  remaining: ScheduleItem[];
}

export function getStageProgress(
  { items }: StageDay,
  now: number,
): StageProgress {
  const timeline = items.filter(
    (item, index) =>
      item.status !== "cancelled" && !isHeadingOf(item, items[index + 1]),
  );
  const getEnd = (item: ScheduleItem, index: number): number =>
    getEndTime(item, timeline[index + 1]);

  const markedIndex = timeline.findLastIndex(
    (item, index) =>
      item.status !== "scheduled" &&
      now < getEnd(item, index) + STATUS_TIMEOUT_MS,
  );
  // While the host marks items, those after the last are still to come, however late the stage runs.
  const remaining = timeline.filter(
    (item, index) =>
      item.status !== "finished" &&
      (now < getEnd(item, index) || (markedIndex >= 0 && index >= markedIndex)),
  );
  const current =
    remaining.find((item) => item.status === "on_stage") ??
    remaining.find((item) => Date.parse(item.currentStart) <= now);
  return { current: current ?? null, remaining };
}

/** A heading takes no stage time of its own, unless its section lists no competitors. */
function isHeadingOf(
  item: ScheduleItem,
  next: ScheduleItem | undefined,
): boolean {
  return (
    item.kind === "section" &&
    next?.kind === "competitor" &&
    next.sectionId === item.sectionId
  );
}

function getEndTime(
  item: ScheduleItem,
  next: ScheduleItem | undefined,
): number {
  const start = Date.parse(item.currentStart);
  if (item.durationSeconds) return start + item.durationSeconds * 1000;
  const nextStart = next ? Date.parse(next.currentStart) : start;
  return nextStart > start ? nextStart : start + DEFAULT_DURATION_MS;
}

export interface SchedulePosition {
  /** The ids of the items that hold a stage. */
  currentIds: Set<string>;
  /** The ids of those items and of every item still to come. */
  remainingIds: Set<string>;
  /** The first event day that has not ended, which can be yesterday's date. Null once all have. */
  currentDay: string | null;
}

export function getSchedulePosition(
  stageDays: StageDay[],
  now: number,
): SchedulePosition {
  const stages = stageDays.map((stageDay) => getStageProgress(stageDay, now));
  const remainingItems = stages.flatMap(({ remaining }) => remaining);
  return {
    currentIds: new Set(stages.flatMap(({ current }) => current?.id ?? [])),
    remainingIds: new Set(remainingItems.map((item) => item.id)),
    currentDay: remainingItems[0]?.eventDay ?? null,
  };
}

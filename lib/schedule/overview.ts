import { useMemo } from "react";
import { useEntries } from "@/lib/entries/queries";
import { getDateInZone } from "@/lib/time";
import { findConflicts, type Conflict } from "./conflicts";
import type { ScheduleItem } from "./items";
import { findOwnEntries, type OwnEntries } from "./own-items";
import { countCompetitors } from "./rows";
import {
  getSchedulePosition,
  groupStageDays,
  type SchedulePosition,
  type StageDay,
} from "./stages";
import { findUpNext, type UpNext } from "./up-next";

/** Everything that the schedule screen derives without regard to its filters. */
export interface ScheduleOverview {
  stageDays: StageDay[];
  eventDays: string[];
  stageNames: string[];
  competitorCounts: Map<string | null, number>;
  ownEntries: OwnEntries;
  position: SchedulePosition;
  /** The event day that is under way, or null before it, between days and afterwards. */
  runningDay: string | null;
  upNext: UpNext | null;
  conflicts: Conflict[];
}

export function useScheduleOverview(
  items: ScheduleItem[],
  timeZone: string,
  now: number,
): ScheduleOverview {
  const entries = useEntries().data;
  const stageDays = useMemo(() => groupStageDays(items), [items]);
  const competitorCounts = useMemo(() => countCompetitors(items), [items]);
  const ownEntries = useMemo(
    () => findOwnEntries(items, entries ?? []),
    [items, entries],
  );

  return useMemo(() => {
    const position = getSchedulePosition(stageDays, now);
    const { currentDay, remainingIds } = position;
    const remainingItems = items.filter((item) => remainingIds.has(item.id));
    return {
      stageDays,
      eventDays: [...new Set(stageDays.map(({ eventDay }) => eventDay))],
      stageNames: [
        ...new Set(stageDays.map(({ stageName }) => stageName)),
      ].sort(),
      competitorCounts,
      ownEntries,
      position,
      runningDay:
        currentDay !== null && currentDay <= getDateInZone(now, timeZone)
          ? currentDay
          : null,
      upNext: findUpNext(stageDays, ownEntries, now),
      conflicts: findConflicts(remainingItems, ownEntries),
    };
  }, [items, stageDays, competitorCounts, ownEntries, timeZone, now]);
}

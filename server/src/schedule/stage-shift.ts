import { addSeconds } from "../common/time.ts";
import type { ScheduleRecord } from "./schemas.ts";

/**
 * Returns the new start, by item id, of each item that moves when a stage is delayed or advanced
 * from `firstItemId` onward. `stageRecords` is one stage's day, in running order.
 */
export function calculateShiftedStarts(
  stageRecords: ScheduleRecord[],
  firstItemId: string,
  minutes: number,
): Map<string, string> {
  const firstIndex = getFirstShiftedIndex(stageRecords, firstItemId);
  const starts = new Map<string, string>();
  for (const record of stageRecords.slice(firstIndex)) {
    if (record.status === "finished") continue;
    starts.set(record.id, addSeconds(record.currentStart, minutes * 60));
  }

  // Items sort by start, so an advance also moves the earlier items that it would overtake.
  let [nextStart] = starts.values();
  for (const record of stageRecords.slice(0, firstIndex).reverse()) {
    if (nextStart === undefined || record.currentStart < nextStart) break;
    nextStart = addSeconds(nextStart, -1);
    starts.set(record.id, nextStart);
  }
  return starts;
}

/** A section's heading moves with its first competitor. */
function getFirstShiftedIndex(
  stageRecords: ScheduleRecord[],
  firstItemId: string,
): number {
  const index = stageRecords.findIndex((record) => record.id === firstItemId);
  const previous = stageRecords[index - 1];
  const followsHeading =
    previous?.kind === "section" &&
    previous.sectionId === stageRecords[index]?.sectionId;
  return followsHeading ? index - 1 : index;
}

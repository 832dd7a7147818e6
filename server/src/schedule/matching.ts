import { groupBy } from "../common/group-by.ts";
import { getVenueDate } from "../http/format.ts";
import type { ScheduleItemInput, ScheduleRecord } from "./schemas.ts";

type Item = ScheduleItemInput | ScheduleRecord;

function getIdentity(item: Item): string {
  return `${item.kind}\n${item.refId ?? item.title?.toLowerCase()}`;
}

function compareStarts(first: Item, second: Item): number {
  return Date.parse(first.currentStart) - Date.parse(second.currentStart);
}

/**
 * Finds the stored record that each input continues, whatever the order of the inputs. An
 * identity can repeat, as Lunch does each day on each stage, so closer matches are made first.
 */
export function matchStoredRecords(
  inputs: ScheduleItemInput[],
  storedRecords: ScheduleRecord[],
  timeZone: string,
): Map<ScheduleItemInput, ScheduleRecord> {
  const getDate = (item: Item): string =>
    getVenueDate(item.currentStart, timeZone);
  const qualifiers: ((item: Item) => string)[] = [
    (item) => item.currentStart + item.stageName.toLowerCase(),
    (item) => getDate(item) + item.stageName.toLowerCase(),
    getDate,
    () => "",
  ];

  const matches = new Map<ScheduleItemInput, ScheduleRecord>();
  const unmatchedInputs = new Set(inputs.toSorted(compareStarts));
  const unmatchedRecords = new Set(storedRecords);
  for (const getQualifier of qualifiers) {
    if (unmatchedRecords.size === 0 || unmatchedInputs.size === 0) break;
    const getKey = (item: Item): string =>
      `${getIdentity(item)}\n${getQualifier(item)}`;
    // Reversed, so that pop returns the earliest record.
    const candidates = groupBy([...unmatchedRecords].reverse(), getKey);
    for (const input of unmatchedInputs) {
      const record = candidates.get(getKey(input))?.pop();
      if (!record) continue;
      matches.set(input, record);
      unmatchedInputs.delete(input);
      unmatchedRecords.delete(record);
    }
  }
  return matches;
}

import type { Schemas } from "@/lib/api/types";
import { formatList, joinParts } from "@/lib/text";

export type Schedule = Schemas["Schedule"];
export type ScheduleItem = Schemas["ScheduleItem"];

/** An array with at least one element. */
export type Group<Value> = [Value, ...Value[]];

export function appendToGroup<Value>(
  groups: Map<string, Group<Value>>,
  key: string,
  value: Value,
): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

export function compareStarts(
  first: ScheduleItem,
  second: ScheduleItem,
): number {
  if (first.currentStart === second.currentStart) return 0;
  return first.currentStart < second.currentStart ? -1 : 1;
}

/** By start; of items that start together, a section's heading comes first. */
export function compareRunningOrder(
  first: ScheduleItem,
  second: ScheduleItem,
): number {
  return (
    compareStarts(first, second) ||
    Number(second.kind === "section") - Number(first.kind === "section") ||
    first.order - second.order
  );
}

/** Positive when the item is late, negative when it is early. */
export function getDelayMinutes(item: ScheduleItem): number {
  return Math.round(
    (Date.parse(item.currentStart) - Date.parse(item.originalStart)) / 60_000,
  );
}

/** `Section 14 · Lyrical Solo` */
export function getSectionLabel(item: ScheduleItem): string {
  return joinParts(
    item.sectionNumber && `Section ${item.sectionNumber}`,
    item.sectionName,
  );
}

/** The item's public names, or else its title or section. */
export function getItemName(item: ScheduleItem): string {
  const names = formatList(
    item.competitors.map((competitor) => competitor.name),
  );
  return names || (item.title ?? item.sectionName ?? "");
}

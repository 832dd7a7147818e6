import { joinNames, joinParts } from "../common/text.ts";
import type { OwnItem } from "./entrant-repository.ts";
import type { ScheduleItem } from "./schemas.ts";

export function getSectionLabel({
  sectionNumber,
  sectionName,
}: Pick<ScheduleItem, "sectionNumber" | "sectionName">): string {
  return joinParts([sectionNumber && `Section ${sectionNumber}`, sectionName]);
}

/** What anyone may read: public names, or else the item's title or section. */
export function getPublicLabel(item: ScheduleItem): string {
  return joinNames(item.competitors) || (item.title ?? getSectionLabel(item));
}

/** For the entry's owner only: it holds full names. */
export function getOwnLabel(item: OwnItem): string {
  const label = joinParts([item.profileNames.join(", "), item.sectionName]);
  return item.kind === "rehearsal" ? `Rehearsal: ${label}` : label;
}

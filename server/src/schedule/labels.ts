import type { OwnItem } from "./entrant-repository.ts";
import type { ScheduleItem } from "./schemas.ts";

export function joinParts(parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function getSectionLabel({
  sectionNumber,
  sectionName,
}: Pick<ScheduleItem, "sectionNumber" | "sectionName">): string {
  return joinParts([sectionNumber && `Section ${sectionNumber}`, sectionName]);
}

/** What anyone may read: public names, or else the item's title or section. */
export function getPublicLabel(item: ScheduleItem): string {
  const names = item.competitors.map((competitor) => competitor.name);
  return names.join(", ") || (item.title ?? getSectionLabel(item));
}

/** For the entry's owner only: it holds full names. */
export function getOwnLabel(item: OwnItem): string {
  const label = joinParts([item.profileNames.join(", "), item.sectionName]);
  return item.kind === "rehearsal" ? `Rehearsal: ${label}` : label;
}

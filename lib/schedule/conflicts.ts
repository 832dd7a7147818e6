import type { Schemas } from "@/lib/api/types";
import { formatList, getFirstName } from "@/lib/text";
import {
  appendToGroup,
  compareStarts,
  type Group,
  type ScheduleItem,
} from "./items";
import type { OwnEntries } from "./own-items";

const MIN_CHANGE_MINUTES = 10;
const MAX_LISTED_NAME_COUNT = 3;

export interface Conflict {
  first: ScheduleItem;
  second: ScheduleItem;
  /** Whole minutes from the end of `first` to the start of `second`; negative for an overlap. */
  gapMinutes: number;
  performerNames: string[];
}

interface Appearance {
  item: ScheduleItem;
  entry: Schemas["Entry"];
  performerName: string;
  end: number;
}

/** The pairs of `items` that share a performer and overlap, or leave too little time to change. */
export function findConflicts(
  items: ScheduleItem[],
  ownEntries: OwnEntries,
): Conflict[] {
  const conflicts = new Map<string, Conflict>();
  for (const appearances of groupAppearances(items, ownEntries).values()) {
    let previous = appearances[0];
    for (const appearance of appearances.slice(1)) {
      const conflict = compareAppearances(previous, appearance);
      if (conflict) {
        const key = conflict.first.id + conflict.second.id;
        const merged = conflicts.get(key) ?? conflict;
        merged.performerNames.push(appearance.performerName);
        conflicts.set(key, merged);
      }
      // A long item can overlap several that follow it.
      if (appearance.end >= previous.end) previous = appearance;
    }
  }
  return [...conflicts.values()].sort((one, other) =>
    compareStarts(one.first, other.first),
  );
}

/** By performer id, in order of start. A heading is left out: it gives no time of its own. */
function groupAppearances(
  items: ScheduleItem[],
  ownEntries: OwnEntries,
): Map<string, Group<Appearance>> {
  const groups = new Map<string, Group<Appearance>>();
  const ownItems = items.filter(
    (item) => item.kind !== "section" && ownEntries.has(item.id),
  );
  for (const item of ownItems.sort(compareStarts)) {
    for (const entry of ownEntries.get(item.id) ?? []) {
      const durationSeconds =
        item.durationSeconds ?? entry.section.timeLimitSeconds ?? 0;
      const end = Date.parse(item.currentStart) + durationSeconds * 1000;
      for (const { id, name } of entry.performers) {
        appendToGroup(groups, id, { item, entry, performerName: name, end });
      }
    }
  }
  return groups;
}

function compareAppearances(
  first: Appearance,
  second: Appearance,
): Conflict | null {
  const gapMinutes = Math.floor(
    (Date.parse(second.item.currentStart) - first.end) / 60_000,
  );
  // A rehearsal and the performance of one entry need no change of costume.
  const minimumGap = first.entry === second.entry ? 0 : MIN_CHANGE_MINUTES;
  if (gapMinutes >= minimumGap) return null;
  const startTogether = first.item.currentStart === second.item.currentStart;
  return {
    first: first.item,
    second: second.item,
    gapMinutes: startTogether ? Math.min(gapMinutes, -1) : gapMinutes,
    performerNames: [],
  };
}

/** `Mia has 4 min to change` or `Mia has two items that overlap` */
export function describeConflict({
  performerNames,
  gapMinutes,
}: Conflict): string {
  const names =
    performerNames.length > MAX_LISTED_NAME_COUNT
      ? `${performerNames.length} performers`
      : formatList(performerNames.map(getFirstName));
  const subject = `${names} ${performerNames.length > 1 ? "have" : "has"}`;
  if (gapMinutes < 0) return `${subject} two items that overlap`;
  return `${subject} ${gapMinutes === 0 ? "no time" : `${gapMinutes} min`} to change`;
}

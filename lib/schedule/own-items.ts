import type { Schemas } from "@/lib/api/types";
import { isEntered } from "@/lib/entries/readiness";
import { formatList } from "@/lib/text";
import {
  appendToGroup,
  compareStarts,
  type Group,
  type ScheduleItem,
} from "./items";

type Entry = Schemas["Entry"];

/** The user's entries that take part in each item, by item id. Other items have no key. */
export type OwnEntries = Map<string, Entry[]>;

/**
 * An entry takes part in its own items and its section's rehearsals. Where the host has given it
 * no time of its own, its section's heading stands for its performance.
 */
export function findOwnEntries(
  items: ScheduleItem[],
  entries: Entry[],
): OwnEntries {
  const entriesById = new Map(
    entries.filter(isEntered).map((entry) => [entry.id, entry]),
  );
  const entriesBySection = new Map<string, Group<Entry>>();
  for (const entry of entriesById.values())
    appendToGroup(entriesBySection, entry.sectionId, entry);
  const timedEntryIds = new Set(
    items
      .filter((item) => item.kind === "competitor")
      .map((item) => item.entryId),
  );

  function getParticipants({
    kind,
    entryId,
    sectionId,
  }: ScheduleItem): Entry[] {
    if (entryId !== null) {
      const entry = entriesById.get(entryId);
      return entry ? [entry] : [];
    }
    const sectionEntries = entriesBySection.get(sectionId ?? "") ?? [];
    return sectionEntries.filter(
      ({ id }) => kind === "rehearsal" || !timedEntryIds.has(id),
    );
  }

  const ownEntries: OwnEntries = new Map();
  for (const item of items) {
    const participants = getParticipants(item);
    if (participants.length > 0) ownEntries.set(item.id, participants);
  }
  return ownEntries;
}

/** Each entry's earliest item that is neither a rehearsal nor scratched, by entry id. */
export function findPerformances(
  items: ScheduleItem[],
  entries: Entry[],
): Map<string, ScheduleItem> {
  const ownEntries = findOwnEntries(items, entries);
  const latestFirst = items
    .filter(
      ({ id, kind, status }) =>
        ownEntries.has(id) && kind !== "rehearsal" && status !== "cancelled",
    )
    .sort((first, second) => compareStarts(second, first));
  return new Map(
    latestFirst.flatMap((item) =>
      (ownEntries.get(item.id) ?? []).map(({ id }) => [id, item] as const),
    ),
  );
}

/** The full names, which only the entry's owner sees. */
export function getOwnName(entry: Entry): string {
  return formatList(entry.profiles.map((profile) => profile.name));
}

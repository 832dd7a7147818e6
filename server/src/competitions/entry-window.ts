import type { Competition, EntryWindowState } from "./schemas.ts";

type EntryWindowInstants = Pick<
  Competition,
  "entriesOpenAt" | "entriesCloseAt" | "lateCloseAt" | "endsAt"
>;

/** Each window includes its first instant and excludes its last. None outlasts the competition. */
export function getEntryWindow(
  competition: EntryWindowInstants,
  now: Date | string,
): { entryWindowState: EntryWindowState; entryWindowChangesAt: string | null } {
  const instant = typeof now === "string" ? now : now.toISOString();
  const { endsAt } = competition;
  const windowEnds: [EntryWindowState, string | null][] = [
    ["not_open", competition.entriesOpenAt],
    ["open", competition.entriesCloseAt],
    ["late", competition.lateCloseAt],
  ];
  for (const [entryWindowState, windowEnd] of windowEnds) {
    if (windowEnd === null) continue;
    const entryWindowChangesAt = windowEnd < endsAt ? windowEnd : endsAt;
    if (instant < entryWindowChangesAt)
      return { entryWindowState, entryWindowChangesAt };
  }
  return { entryWindowState: "closed", entryWindowChangesAt: null };
}

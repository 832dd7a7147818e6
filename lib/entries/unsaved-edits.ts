import { useAtom } from "jotai";
import { createStoredAtom } from "@/lib/storage/stored-atom";
import type { Entry } from "./queries";

/** Only the fields that were typed in, so that saving cannot undo a change made elsewhere. */
interface EntryEdits {
  title?: string;
  answers?: Record<string, string>;
}

const editsByEntryAtom = createStoredAtom<
  Record<string, EntryEdits | undefined>
>("user", "entry-edits", {});

/** Typed text that outlives its sheet, an expired token and a restart, until it is saved or discarded. */
export function useUnsavedEdits(
  entryId: string,
): [EntryEdits, (edits: EntryEdits | undefined) => void] {
  const [editsByEntry, setEditsByEntry] = useAtom(editsByEntryAtom);
  return [
    editsByEntry[entryId] ?? {},
    (edits) => setEditsByEntry((stored) => ({ ...stored, [entryId]: edits })),
  ];
}

export function hasUnsavedTitle(entry: Entry, { title }: EntryEdits): boolean {
  return title !== undefined && title.trim() !== (entry.title ?? "");
}

export function hasUnsavedAnswers(
  entry: Entry,
  { answers = {} }: EntryEdits,
): boolean {
  return Object.entries(answers).some(
    ([questionId, text]) => text.trim() !== (entry.answers[questionId] ?? ""),
  );
}

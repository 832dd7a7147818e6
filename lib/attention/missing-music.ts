import type { Entry } from "@/lib/entries/queries";
import type { AttentionItem } from "./queries";

/** An upload updates its entry at once, but `items` only at their next fetch. */
export function findMissingMusicItems(
  items: AttentionItem[],
  entries: Entry[],
): Extract<AttentionItem, { kind: "music" }>[] {
  const entryIdsWithMusic = new Set(
    entries.filter(({ music }) => music).map(({ id }) => id),
  );
  return items
    .filter((item) => item.kind === "music")
    .filter(({ entryId }) => !entryIdsWithMusic.has(entryId));
}

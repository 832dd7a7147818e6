import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useAtom } from "jotai";
import { useEffect, useState } from "react";
import { createStoredAtom } from "@/lib/storage/stored-atom";

const MAX_STORED_ENTRY_COUNT = 1000;

const revealedEntryIdsAtom = createStoredAtom<string[]>(
  "user",
  "celebrated-entry-ids",
  [],
);

/** True for as long as the first showing of an entry's result stays mounted, which also gives a haptic. */
export function useFirstReveal(entryId: string): boolean {
  const [revealedEntryIds, setRevealedEntryIds] = useAtom(revealedEntryIdsAtom);
  const [isFirstReveal] = useState(() => !revealedEntryIds.includes(entryId));

  useEffect(() => {
    if (!isFirstReveal) return;
    setRevealedEntryIds((entryIds) =>
      [...entryIds, entryId].slice(-MAX_STORED_ENTRY_COUNT),
    );
    void notificationAsync(NotificationFeedbackType.Success);
  }, [isFirstReveal, entryId, setRevealedEntryIds]);

  return isFirstReveal;
}

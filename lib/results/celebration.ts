import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useAtom } from "jotai";
import { useEffect, useState } from "react";
import { createStoredAtom } from "@/lib/storage/stored-atom";

const MAX_REMEMBERED_ENTRY_COUNT = 1000;

const celebratedEntryIdsAtom = createStoredAtom<string[]>(
  "user",
  "celebrated-entry-ids",
  [],
);

/** True for as long as the first showing of an entry's result stays mounted, which also gives a haptic. */
export function useFirstReveal(entryId: string): boolean {
  const [celebratedEntryIds, setCelebratedEntryIds] = useAtom(
    celebratedEntryIdsAtom,
  );
  const [isFirstReveal] = useState(() => !celebratedEntryIds.includes(entryId));

  useEffect(() => {
    if (!isFirstReveal) return;
    setCelebratedEntryIds((entryIds) =>
      [...entryIds, entryId].slice(-MAX_REMEMBERED_ENTRY_COUNT),
    );
    void notificationAsync(NotificationFeedbackType.Success);
  }, [isFirstReveal, entryId, setCelebratedEntryIds]);

  return isFirstReveal;
}

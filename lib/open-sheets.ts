import { atom, useAtom, useAtomValue } from "jotai";
import { useEffect, useId } from "react";

/** In order of opening, so the last is on top. */
const openSheetIdsAtom = atom<string[]>([]);
const isSheetOpenAtom = atom((get) => get(openSheetIdsAtom).length > 0);

/** Lists the calling sheet while it is mounted. `isCovered` is true while a later one is open. */
export function useRegisterOpenSheet(): { isCovered: boolean } {
  const id = useId();
  const [openSheetIds, setOpenSheetIds] = useAtom(openSheetIdsAtom);
  useEffect(() => {
    setOpenSheetIds((ids) => [...ids, id]);
    return () => setOpenSheetIds((ids) => ids.filter((other) => other !== id));
  }, [id, setOpenSheetIds]);
  return { isCovered: openSheetIds.slice(0, -1).includes(id) };
}

export function useIsSheetOpen(): boolean {
  return useAtomValue(isSheetOpenAtom);
}

import { atom, useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";

const openSheetCountAtom = atom(0);

export function useRegisterOpenSheet(): void {
  const setOpenSheetCount = useSetAtom(openSheetCountAtom);
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}

export function useIsSheetOpen(): boolean {
  return useAtomValue(openSheetCountAtom) > 0;
}

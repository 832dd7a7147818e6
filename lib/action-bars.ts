import { useIsFocused } from "expo-router";
import { atom, useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";

const totalHeightAtom = atom(0);

/** Counts `height` while the calling screen is focused. */
export function useRegisterActionBar(height: number): void {
  const setTotalHeight = useSetAtom(totalHeightAtom);
  const visibleHeight = useIsFocused() ? Math.ceil(height) : 0;
  useEffect(() => {
    setTotalHeight((total) => total + visibleHeight);
    return () => setTotalHeight((total) => total - visibleHeight);
  }, [setTotalHeight, visibleHeight]);
}

export function useActionBarHeight(): number {
  return useAtomValue(totalHeightAtom);
}

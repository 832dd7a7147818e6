import { atom, useAtomValue } from "jotai";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useRuntime, type Runtime } from "@/lib/runtime";
import type { Coordinates } from "./distance";
import type { PositionResult } from "./location-adapter";

/** Kept in memory only. */
const positionAtom = atom<Coordinates | null>(null);

async function updatePosition(
  { adapters, store }: Runtime,
  canPrompt: boolean,
): Promise<PositionResult> {
  const result = await adapters.location.getPosition({ canPrompt });
  if (result.status === "found") store.set(positionAtom, result.coordinates);
  if (result.status === "denied") store.set(positionAtom, null);
  return result;
}

/** The device's position once location is permitted. It never prompts. */
export function usePosition(): Coordinates | null {
  const runtime = useRuntime();
  useEffect(() => {
    void updatePosition(runtime, false);
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void updatePosition(runtime, false);
    });
    return () => subscription.remove();
  }, [runtime]);
  return useAtomValue(positionAtom);
}

/** Returns a function that asks for permission where needed, then reads the position. */
export function useRequestPosition(): () => Promise<PositionResult> {
  const runtime = useRuntime();
  return () => updatePosition(runtime, true);
}

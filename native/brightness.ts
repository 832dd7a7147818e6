import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from "expo-brightness";
import { Platform } from "react-native";
import type { BrightnessAdapter } from "@/lib/tickets/brightness-adapter";

export function createBrightness(): BrightnessAdapter {
  let savedLevel: number | null = null;
  let lastTask = Promise.resolve();

  /** Without a queue, a quick exit could restore before the level has been read. */
  function enqueueTask(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask.then(task, task);
    return lastTask;
  }

  async function setMaximum(): Promise<void> {
    savedLevel ??= await getBrightnessAsync();
    await setBrightnessAsync(1);
  }

  async function restoreLevel(): Promise<void> {
    if (savedLevel === null) return;
    // Android overrides the window's level, and setting the old one would keep automatic
    // brightness off. iOS changes the system's level, and has no override to remove.
    if (Platform.OS === "android") await restoreSystemBrightnessAsync();
    else await setBrightnessAsync(savedLevel);
    savedLevel = null;
  }

  return {
    setMaximum: () => enqueueTask(setMaximum),
    restore: () => enqueueTask(restoreLevel),
  };
}

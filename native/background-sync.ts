import { BackgroundTaskResult } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import type { Adapters } from "@/lib/adapters";
import { runBackgroundSync } from "@/lib/notifications/background-sync";
import { getRuntime } from "@/lib/runtime";

export const BACKGROUND_SYNC_TASK_NAME = "background-sync";

/** Call at module scope: the system can start the task with no component mounted. */
export function defineBackgroundSync(adapters: Adapters): void {
  defineTask(BACKGROUND_SYNC_TASK_NAME, async () => {
    try {
      await runBackgroundSync(getRuntime(adapters));
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn("runBackgroundSync failed", error);
      return BackgroundTaskResult.Failed;
    }
  });
}

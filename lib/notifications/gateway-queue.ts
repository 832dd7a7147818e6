import type { Runtime } from "@/lib/runtime";
import type { PushGateway } from "./push-gateway";

const lastTasks = new WeakMap<Runtime, Promise<void>>();

/**
 * Runs tasks one at a time, so that none schedules a reminder before permission is answered or
 * after sign-out has cancelled the rest. A failure is logged, and the next sync repairs it.
 */
export function enqueueGatewayTask(
  runtime: Runtime,
  task: (gateway: PushGateway) => Promise<void>,
): Promise<void> {
  const lastTask = (lastTasks.get(runtime) ?? Promise.resolve())
    .then(() => task(runtime.adapters.pushGateway))
    .catch((error: unknown) =>
      console.warn("A pushGateway task failed", error),
    );
  lastTasks.set(runtime, lastTask);
  return lastTask;
}

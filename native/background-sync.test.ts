import { BackgroundTaskResult } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { runBackgroundSync } from "@/lib/notifications/background-sync";
import { createSignedInRuntime } from "@/test/support/runtime";
import { defineBackgroundSync } from "./background-sync";

jest.mock("expo-background-task", () =>
  jest.requireActual("expo-background-task/build/BackgroundTask.types"),
);
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("@/lib/notifications/background-sync", () => ({
  runBackgroundSync: jest.fn(),
}));

function arrangeTask() {
  const runtime = createSignedInRuntime();
  defineBackgroundSync(runtime.adapters);
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;
  return { runtime, runTask };
}

test("the task syncs the runtime that the screens use", async () => {
  const { runtime, runTask } = arrangeTask();

  await runTask();

  expect(jest.mocked(runBackgroundSync).mock.lastCall[0]).toBe(runtime);
});

test("the task reports a failed sync to the system", async () => {
  const { runTask } = arrangeTask();
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  jest
    .mocked(runBackgroundSync)
    .mockRejectedValueOnce(new Error("storage is full"));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});

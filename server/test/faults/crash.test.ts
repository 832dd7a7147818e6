import { expect, onTestFinished, test } from "vitest";
import { runCleanups } from "../../bench/support/cleanup.ts";
import { runCrashCycles } from "../../bench/workload/crash-cycles.ts";

test(
  "20 kills during orders, payments and uploads lose no acknowledged write",
  { timeout: 600_000 },
  async () => {
    onTestFinished(runCleanups);

    const { violations } = await runCrashCycles(20);

    expect(violations).toEqual([]);
  },
);

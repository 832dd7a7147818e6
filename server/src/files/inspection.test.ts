import { writeFileSync } from "node:fs";
import path from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { createTemporaryDirectory } from "../../test/support/server.ts";
import { inspectFile } from "./inspection.ts";

test("audio that is still being parsed after 15 seconds is refused", async () => {
  const filePath = path.join(createTemporaryDirectory(), "noise.mp3");
  // Every 0xFF byte starts a candidate frame, so a full parse would outlast the test's timeout.
  writeFileSync(filePath, Buffer.alloc(50 * 1_048_576, 0xff));
  const shortTimeout = AbortSignal.timeout(100);
  const timeoutSpy = vi
    .spyOn(AbortSignal, "timeout")
    .mockReturnValue(shortTimeout);
  onTestFinished(() => timeoutSpy.mockRestore());

  await expect(inspectFile(filePath, "music")).rejects.toMatchObject({
    code: "file_not_audio",
  });

  expect(timeoutSpy).toHaveBeenCalledWith(15_000);
  expect(shortTimeout.aborted).toBe(true);
});

import { expect, test, vi } from "vitest";
import { z } from "zod";
import { createResponseCache } from "./response-cache.ts";

function createOptions(build, version = 1) {
  return { key: "schedule", version, schema: z.string(), build };
}

test("requests that arrive during a build share it", async () => {
  const cache = createResponseCache();
  const build = vi.fn(() => "first");

  await Promise.all([1, 2, 3].map(() => cache.get(createOptions(build))));

  expect(build).toHaveBeenCalledTimes(1);
});

test("a newer version does not receive the build of an older one", async () => {
  const cache = createResponseCache();

  const [older, newer] = await Promise.all([
    cache.get(createOptions(() => "first", 1)),
    cache.get(createOptions(() => "second", 2)),
  ]);

  expect(newer).not.toEqual(older);
});

test("a failed build is not cached", async () => {
  const cache = createResponseCache();
  await expect(cache.get(createOptions(() => 7))).rejects.toThrow("string");
  const build = vi.fn(() => "first");

  await cache.get(createOptions(build));

  expect(build).toHaveBeenCalledTimes(1);
});

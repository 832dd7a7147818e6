import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,dev,test}/**/*.test.ts"],
    // Every test builds its own app and database, so files can share a module cache.
    isolate: false,
    // The default of one second fails on a busy machine.
    expect: { poll: { timeout: 30_000 } },
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});

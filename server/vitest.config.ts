import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,dev,test}/**/*.test.ts"],
    // Every test builds its own app and database, so files can share a module cache.
    isolate: false,
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});

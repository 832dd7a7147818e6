import { defineConfig } from "vitest/config";
import { BaseSequencer, type TestSpecification } from "vitest/node";

const SLOW_FILE_PATTERN = /(crash|invalid-input|production|demo-data)\.test/;

/** Without timings from an earlier run, Vitest starts large files first, but the slowest are short. */
class SlowFirstSequencer extends BaseSequencer {
  override async sort(
    files: TestSpecification[],
  ): Promise<TestSpecification[]> {
    const isSlow = (file: TestSpecification): boolean =>
      SLOW_FILE_PATTERN.test(file.moduleId);
    const sortedFiles = await super.sort(files);
    return [
      ...sortedFiles.filter(isSlow),
      ...sortedFiles.filter((file) => !isSlow(file)),
    ];
  }
}

export default defineConfig({
  test: {
    include: ["{src,dev,test}/**/*.test.ts"],
    // Every test builds its own app and database, so files can share a module cache.
    isolate: false,
    sequence: { sequencer: SlowFirstSequencer },
    // The default of one second fails on a busy machine.
    expect: { poll: { timeout: 30_000 } },
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});

import { execSync } from "node:child_process";
import { defineConfig } from "@playwright/test";

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync(
      "command -v chromium || command -v chromium-browser || command -v google-chrome",
    )
      .toString()
      .trim()
  );
}

export default defineConfig({
  globalSetup: "./test/support/global-setup.ts",
  timeout: 300_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-NZ",
    timezoneId: "Pacific/Auckland",
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "browser", testDir: "test/browser" },
    { name: "screenshots", testDir: "test/screenshots" },
  ],
});

import path from "node:path";
import type { Page } from "@playwright/test";
import { expect, findAccessibilityViolations } from "./fixtures";
import { runWithTextScale } from "./text-scale";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../../screenshots");
const RENDER_DELAY_MS = 250;

/**
 * Each changes one setting, since React Native Web can miss a new scheme during a resize.
 * The last is the tests' own, which the page keeps afterwards.
 */
const VARIANTS = [
  { colorScheme: "light", width: 320, height: 640 },
  { colorScheme: "dark", width: 320, height: 640 },
  { colorScheme: "dark", width: 390, height: 844 },
  { colorScheme: "light", width: 390, height: 844 },
] as const;

async function saveScreenshot(page: Page, fileName: string) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
}

/**
 * Saves `<name>.<scheme>-<width>.png` for each variant and `<name>.large-text.png` at 200% text,
 * and checks both schemes with axe.
 */
export async function captureState(page: Page, name: string) {
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await saveScreenshot(page, `${name}.${colorScheme}-${width}.png`);
    if (width === 390)
      expect
        .soft(
          await findAccessibilityViolations(page),
          `${name}, ${colorScheme}`,
        )
        .toEqual([]);
  }
  await runWithTextScale(page, 2, () =>
    saveScreenshot(page, `${name}.large-text.png`),
  );
}

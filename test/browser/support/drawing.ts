import type { Page } from "@playwright/test";

/** Draws a looping stroke across the page's canvas. */
export async function drawSignature(page: Page) {
  const canvas = page.locator("canvas");
  await canvas.hover();
  const { x, y, width, height } = await canvas.boundingBox();
  await page.mouse.move(x + 40, y + height / 2);
  await page.mouse.down();
  for (let step = 1; step <= 40; step++) {
    const offsetX =
      40 + ((width - 100) * step) / 40 + 18 * Math.sin(step * 0.9);
    await page.mouse.move(
      x + offsetX,
      y + height / 2 + (44 - step) * Math.cos(step * 0.9),
    );
  }
  await page.mouse.up();
}

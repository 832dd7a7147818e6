import type { Page } from "@playwright/test";
import { captureState } from "../../browser/support/screenshots";

/** Returns a function that waits for `text`, scrolls to it, and captures `<directory>/<name>`. */
export function createTextCapture(directory: string) {
  return async (page: Page, text: string | RegExp, name: string) => {
    const element = page.getByText(text).filter({ visible: true }).first();
    await element.scrollIntoViewIfNeeded();
    await captureState(page, `${directory}/${name}`);
  };
}

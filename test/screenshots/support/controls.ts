import type { Page } from "@playwright/test";
import { getUploadFixturePath } from "../../support/upload-fixtures";

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).first().click();
}

export async function closeSheet(page: Page) {
  await clickButton(page, "Close");
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  fixture: string,
) {
  const chooser = page.waitForEvent("filechooser");
  await clickButton(page, buttonName);
  await (await chooser).setFiles(getUploadFixturePath(fixture));
}

import { expect, type Page } from "@playwright/test";
import { TEST_CARD_NUMBERS } from "../../../dev/fake-card-tokenizer";
import { createEmailAddress, waitForEmailCode } from "../../support/factories";

export function clickControl(
  page: Page,
  name: string | RegExp,
  role: "button" | "radio" | "checkbox" = "button",
) {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export async function fillCard(
  page: Page,
  number = TEST_CARD_NUMBERS.approved,
) {
  await page.getByLabel("Card number").pressSequentially(number);
  await page.getByLabel("Expiry date").pressSequentially("1249");
  await page.getByLabel("Security code").pressSequentially("123");
}

/** Waits for each step's heading in turn, and taps Continue on it. */
export async function continueThrough(page: Page, ...headings: string[]) {
  for (const name of headings) {
    await page.getByRole("heading", { name }).waitFor();
    await clickControl(page, "Continue");
  }
}

export async function addPerformer(page: Page, name: string) {
  await clickControl(page, "Add performer");
  await page.getByLabel("Full name").pressSequentially(name);
  await clickControl(page, "Save performer");
  await expect(page.getByLabel("Full name")).toBeHidden();
}

/** Creates an account on the open Sign In screen. */
export async function signUp(page: Page, server: { url: string }) {
  const email = createEmailAddress();
  await page.getByLabel("Email", { exact: true }).fill(email);
  await clickControl(page, "Email me a code");
  await page
    .getByLabel("6-digit code")
    .fill(await waitForEmailCode(server, email));
}

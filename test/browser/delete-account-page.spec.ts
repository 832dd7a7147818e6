import type { Page } from "@playwright/test";
import {
  createEmailAddress,
  createUser,
  waitForEmailCode,
} from "../support/factories";
import { expect, test } from "./support/fixtures";

async function requestCode(page: Page, server: { url: string }, email: string) {
  await page.goto(`${server.url}/delete-account`);
  await page.getByLabel("Your account’s email").fill(email);
  await page.getByRole("button", { name: "Email me a code" }).click();
}

async function submitCode(page: Page, code: string) {
  await page.getByLabel("6-digit code").fill(code);
  await page.getByRole("button", { name: "Delete my account" }).click();
}

test("an emailed code deletes the account", async ({ page, server }) => {
  const user = await createUser(server);
  const signInCode = await waitForEmailCode(server, user.email);
  await requestCode(page, server, user.email);
  await expect
    .poll(() => waitForEmailCode(server, user.email))
    .not.toBe(signInCode);

  await submitCode(page, await waitForEmailCode(server, user.email));

  await expect(
    page.getByRole("heading", { name: "Your account has been deleted" }),
  ).toBeVisible();
  await expect(user.client.get("/me")).rejects.toThrow("401");
});

test("an address without an account is told so", async ({
  page,
  server,
  allowHttpError,
}) => {
  allowHttpError(404, /account-deletions$/);
  const email = createEmailAddress();
  await requestCode(page, server, email);

  await submitCode(page, await waitForEmailCode(server, email));

  await expect(page.getByRole("alert")).toHaveText(
    "There’s no Sidestage account for this email address.",
  );
});

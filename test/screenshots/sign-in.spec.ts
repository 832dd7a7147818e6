import { expect, test } from "../browser/support/fixtures";
import { captureState } from "../browser/support/screenshots";
import { createEmailAddress } from "../support/factories";

test("code", async ({ page, openApp, allowHttpError }) => {
  allowHttpError(400, /sessions$/);
  await openApp("/sign-in");
  await expect(page.getByText("Continue with Google")).toBeVisible();
  await captureState(page, "sign-in/start");

  await page.getByLabel("Email", { exact: true }).fill("hana@");
  await page.getByRole("button", { name: "Email me a code" }).click();
  await captureState(page, "sign-in/invalid-email");

  await page.getByLabel("Email", { exact: true }).fill(createEmailAddress());
  await page.getByRole("button", { name: "Email me a code" }).click();
  await page.getByLabel("6-digit code").pressSequentially("4821");
  await captureState(page, "sign-in/code");

  await page.getByLabel("6-digit code").pressSequentially("00");
  await expect(page.getByText("4 tries left")).toBeVisible();
  await captureState(page, "sign-in/wrong-code");
});

test("password", async ({ page, openApp, allowHttpError }) => {
  allowHttpError(400, /sessions$/);
  await openApp("/sign-in");
  await page.getByRole("button", { name: "Use a password instead" }).click();
  await page.getByLabel("Email", { exact: true }).fill(createEmailAddress());
  await page.getByLabel("Password", { exact: true }).fill("not the password");
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await expect(page.getByText("don’t match")).toBeVisible();
  await captureState(page, "sign-in/wrong-password");

  await page.getByRole("button", { name: "Forgot password?" }).click();
  await expect(page.getByText("Choose a new password")).toBeVisible();
  await captureState(page, "sign-in/password-reset");
});

test("provider that needs a code", async ({
  page,
  openApp,
  allowHttpError,
}) => {
  allowHttpError(409, /sessions$/);
  await openApp("/sign-in");
  await page.getByRole("button", { name: "Continue with Facebook" }).click();
  await expect(page.getByText("Confirm your email")).toBeVisible();
  await captureState(page, "sign-in/confirm-email");
});

test("offline", async ({ page, context, openApp }) => {
  await openApp("/sign-in");
  await page.getByLabel("Email", { exact: true }).fill("hana@example.com");
  await context.setOffline(true);
  await page.getByRole("button", { name: "Email me a code" }).click();
  await expect(page.getByText("We can’t reach Sidestage")).toBeVisible();
  await captureState(page, "sign-in/offline");
});

test("expired session", async ({ page, openApp, allowHttpError }) => {
  allowHttpError(401, /./);
  await openApp("/account", { id: "user", token: "expired" });
  await expect(page.getByText("Sign in again")).toBeVisible();
  await captureState(page, "sign-in/expired");
});

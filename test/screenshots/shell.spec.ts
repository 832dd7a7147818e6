import { expect, test } from "../browser/support/fixtures";
import { captureState } from "../browser/support/screenshots";
import {
  createPublishedCompetition,
  createSection,
} from "../support/factories";

test("not found", async ({ page, openApp }) => {
  await openApp("/no-such-screen");
  await expect(page.getByText("Nothing on this stage")).toBeVisible();
  await captureState(page, "shell/not-found");
});

test("a rendering error", async ({ page, context, server, openApp }) => {
  // React logs the error that this test provokes.
  context.removeAllListeners("console");
  await page.route(`${server.url}/competitions`, (route) =>
    route.fulfill({ json: { items: [null] } }),
  );
  await openApp();
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await captureState(page, "shell/error");
});

test("a toast above an action bar", async ({ page, server, openApp }) => {
  const { id } = await createPublishedCompetition(server);
  await createSection(server, id);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await openApp(`/competitions/${id}`);
  await page.getByRole("button", { name: /^Share/ }).click();
  await expect(page.getByText("Sharing isn’t available")).toBeVisible();
  await captureState(page, "shell/toast");
});

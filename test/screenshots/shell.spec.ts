import { expect, test } from "../browser/support/fixtures";
import { captureState } from "../browser/support/screenshots";

test("not found", async ({ page, openApp }) => {
  await openApp("/no-such-screen");
  await expect(page.getByText("Nothing on this stage")).toBeVisible();
  await captureState(page, "shell/not-found");
});

import { buildPerformance, createFestival } from "../support/festival";
import { expect, findAccessibilityViolations, test } from "./support/fixtures";

test("the page of a published schedule has no accessibility violations", async ({
  page,
  server,
}) => {
  const { competition, entry, getStart, publishSchedule } =
    await createFestival(server);
  await publishSchedule([buildPerformance(entry, getStart("10:00"))]);

  await page.goto(`${server.url}/c/${competition.id}`);

  await expect(page.getByText("Mia T.")).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

import type { Locator, Page } from "@playwright/test";
import { createPublishedCompetition, createUser } from "../support/factories";
import { createEntrant } from "../support/messages";
import { expect, test } from "./support/fixtures";

async function dragRow(page: Page, row: Locator, distance: number) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, {
    steps: 12,
  });
  await page.mouse.up();
}

test.describe("with one unread message", () => {
  let row: Locator;

  test.beforeEach(async ({ page, server, openApp }) => {
    const { user, sendHostMessage } = await createEntrant(server);
    await sendHostMessage("Parking");
    await openApp("/inbox", user);
    row = page.getByRole("button", { name: /Parking/ });
    await expect(row).toBeVisible();
  });

  test("each swipe to the right toggles read", async ({ page }) => {
    await dragRow(page, row, 150);
    await expect(page.getByText("All caught up")).toBeVisible();
    await row.hover();

    await dragRow(page, row, 150);

    await expect(page.getByText("1 unread")).toBeVisible();
  });

  test("a swipe to the left deletes, and Undo restores", async ({ page }) => {
    await dragRow(page, row, -150);
    await expect(page.getByText("No messages")).toBeVisible();

    await page.getByRole("button", { name: "Undo" }).click();

    await expect(row).toBeInViewport({ ratio: 0.99 });
  });

  test("a short swipe changes nothing and opens nothing", async ({ page }) => {
    await dragRow(page, row, -60);
    await row.hover();

    await expect(page.getByText("1 unread")).toBeVisible();
  });

  test("opening it clears the badge", async ({ page }) => {
    await row.click();

    await expect(
      page.getByRole("tab", { name: "Inbox", exact: true }),
    ).toBeVisible();
  });

  test("its Mark unread button returns to the list, unread", async ({
    page,
  }) => {
    await row.click();

    await page.getByRole("button", { name: "Mark unread" }).click();

    await expect(row).toHaveAccessibleName(/^Unread/);
  });

  test("its Delete button returns to an empty list", async ({ page }) => {
    await row.click();

    await page.getByRole("button", { name: "Delete" }).click();

    await expect(page.getByText("No messages")).toBeVisible();
  });

  test("it links to its competition", async ({ page }) => {
    await row.click();

    await page.getByRole("button", { name: "View competition" }).click();

    await expect(page).toHaveURL(/\/competitions\//);
  });

  test("Mark all read clears the count", async ({ page }) => {
    await page.getByRole("button", { name: "Mark all read" }).click();

    await expect(page.getByText("All caught up")).toBeVisible();
  });
});

test("a region chosen from the Browse pill brings an alert", async ({
  page,
  server,
  openApp,
}) => {
  await openApp("/", await createUser(server));
  await page.getByRole("button", { name: "Alerts off" }).click();
  await page.getByRole("button", { name: /^Country:/ }).click();
  await page.getByRole("radio", { name: "New Zealand" }).click();
  await page.getByRole("checkbox", { name: "Otago" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(
    page.getByRole("button", { name: "Alerts on: Otago region" }),
  ).toBeVisible();

  await createPublishedCompetition(server, { region: "otago" });

  await expect(page.getByRole("tab", { name: /^Inbox, 1/ })).toBeVisible();
});

test("leaving Alert Setup with an unsaved choice asks first", async ({
  page,
  server,
  openApp,
}) => {
  await openApp("/", await createUser(server));
  await page.getByRole("button", { name: "Alerts off" }).click();
  await page.getByRole("radio", { name: "Country" }).click();

  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByText("Discard your changes?")).toBeVisible();
});

test("a radius in miles is saved in kilometres", async ({
  page,
  server,
  openApp,
}) => {
  const user = await createUser(server);
  await user.client.patch("/me", { distanceUnit: "mi" });
  await openApp("/alert-setup", user);
  await page.getByRole("radio", { name: "Distance" }).click();
  await page.getByRole("radio", { name: /^100\smi/ }).click();
  await page.getByRole("button", { name: "Use my location" }).click();

  await page.getByRole("button", { name: "Save" }).click();

  await expect
    .poll(async () => (await user.client.get("/alert-area")).area?.radiusKm)
    .toBe(160.9);
});

test("a second tap on the Inbox tab scrolls to the top", async ({
  page,
  server,
  openApp,
}) => {
  const { user, sendHostMessage } = await createEntrant(server);
  for (let index = 1; index <= 12; index++)
    await sendHostMessage(`Notice ${index}`);
  await openApp("/inbox", user);
  const newestRow = page.getByRole("button", { name: /Notice 12/ });
  await newestRow.hover();
  await page.mouse.wheel(0, 400);
  await expect(newestRow).not.toBeInViewport();

  await page.getByRole("tab", { name: /Inbox/ }).click();

  await expect(newestRow).toBeInViewport();
});

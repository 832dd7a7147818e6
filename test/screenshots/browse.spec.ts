import { expect, test } from "../browser/support/fixtures";
import { captureState } from "../browser/support/screenshots";
import {
  createPublishedCompetition,
  createSection,
} from "../support/factories";
import { captureLoadingAndError } from "./support/capture";

const LIST_URL = /\/competitions$/;
const DETAIL_URL = /\/competitions\/[\w-]+$/;

test.use({ hasDemoData: true });

/** In a browser, FlashList throws if rows are removed before their first layout is reported. */
async function searchCompetitions(page, text) {
  await page.getByTestId("competition-card").first().hover();
  await page.getByLabel("Search competitions").fill(text);
}

async function openCompetition(page, name) {
  await searchCompetitions(page, name);
  await page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
  await expect(page.getByRole("heading", { name })).toBeVisible();
}

test("Browse", async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByText(/\d+ coming up/)).toBeVisible();
  await captureState(page, "browse/list");
  await page.getByRole("radio", { name: "Nearest" }).click();
  await page.getByRole("button", { name: "Country: any" }).click();
  await captureState(page, "browse/filter");
  await page.getByRole("radio", { name: /New Zealand/ }).click();
  await captureState(page, "browse/nearest");
  await page.getByLabel("Search competitions").fill("tuba");
  await captureState(page, "browse/empty");
  await page.getByRole("button", { name: "Clear filters" }).click();
  await page.getByRole("checkbox", { name: "Finished" }).click();
  await expect(page.getByText(/\d+ finished/)).toBeVisible();
  await captureState(page, "browse/finished");
});

test("Browse while loading, then failed", async ({ page, openApp }) => {
  await captureLoadingAndError(page, LIST_URL, "browse/list", openApp);
});

test("Competition Detail", async ({ page, openApp }) => {
  await openApp();
  await openCompetition(page, "Harbour Dance Festival");
  await captureState(page, "competition/about");
  await page.getByText("Contact the host").scrollIntoViewIfNeeded();
  await captureState(page, "competition/terms");
  await page.getByRole("radio", { name: /^Sections/ }).click();
  await captureState(page, "competition/sections");
  await page.getByLabel("Search sections").fill("tuba");
  await captureState(page, "competition/no-sections-match");
  await page.getByRole("radio", { name: "Extras" }).click();
  await captureState(page, "competition/extras");
  await page.getByRole("button", { name: "View the whole poster" }).click();
  await captureState(page, "competition/poster");
});

test("offline, before entries open", async ({ page, context, openApp }) => {
  await openApp();
  await openCompetition(page, "River City Music Awards");
  await captureState(page, "competition/not-open");
  await context.setOffline(true);
  await expect(
    page.getByText("You’re offline. Connect to enter."),
  ).toBeVisible();
  await captureState(page, "competition/offline");
  await page.getByRole("button", { name: "Back" }).click();
  await captureState(page, "browse/offline");
  await openCompetition(page, "Bath Piano Festival");
  await captureState(page, "competition/offline-from-list");
});

test("Competition Detail while loading, failed, then not found", async ({
  page,
  openApp,
  allowHttpError,
}) => {
  allowHttpError(404, DETAIL_URL);
  await captureLoadingAndError(page, DETAIL_URL, "competition/detail", () =>
    openApp("/c/removed"),
  );
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText("This competition isn’t listed")).toBeVisible();
  await captureState(page, "competition/not-found");
});

test("long names without posters", async ({ page, server, openApp }) => {
  const name =
    "The Greater Manawatū-Whanganui Combined Schools Performing Arts Championships";
  const venueName = "Te Whare Tapere o Papaioea and Memorial Concert Chamber";
  for (const type of ["dance", "music", "speech", "drama"]) {
    const { id } = await createPublishedCompetition(server, {
      name: `${name} in ${type}`,
      type,
      venueName,
      region: "Manawatū-Whanganui",
    });
    await createSection(server, id, {
      name: "Own Choice Performance with Spoken Introduction, Restricted",
      sectionNumber: "112B",
      capacity: 0,
    });
  }
  await openApp();
  await searchCompetitions(page, "manawatu");
  await captureState(page, "browse/long-names");
  await openCompetition(page, `${name} in speech`);
  await page.getByRole("radio", { name: /^Sections/ }).click();
  await captureState(page, "competition/long-names");
});

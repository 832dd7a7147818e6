import { drawSignature } from "../browser/support/drawing";
import { expect, test } from "../browser/support/fixtures";
import {
  createHostClient,
  createPaidEntry,
  createPerformer,
  createSection,
} from "../support/factories";
import {
  buildPerformance,
  createFestival,
  getInstantInMinutes,
} from "../support/festival";
import { WAIVER_TEXT } from "../support/preparation";
import { createTextCapture } from "./support/capture-text";
import { chooseFile, clickButton } from "./support/controls";

const captureText = createTextCapture("family");
const STYLES = "Ballet Jazz Tap Contemporary Character Hip-Hop Acro Improv";

/** Mia and Ana have 17 paid entries, of which 16 need music and an answer. */
async function arrangeFamily(server) {
  const festival = await createFestival(server, { waiverText: WAIVER_TEXT });
  const { user, competition, performer: mia } = festival;
  const ana = await createPerformer(user, { name: "Ana Tane" });
  const entries = [festival.entry];
  for (const style of STYLES.split(" ")) {
    const section = await createSection(server, competition.id, {
      name: `${style} Solo`,
      requiresMusic: true,
      questions: [{ id: "teacher", text: "Teacher’s name", required: true }],
    });
    for (const { id } of [mia, ana])
      entries.push(await createPaidEntry(user, section, { profileIds: [id] }));
  }
  return { ...festival, entries };
}

function openTab(page, label) {
  return page.getByRole("tab", { name: label }).click();
}

function waitForClosedSheet(page) {
  return page.getByRole("dialog").waitFor({ state: "detached" });
}

/** Restarts the app with no network. Only its own files still load, as they would on a phone. */
async function restartOffline(page, appUrl, storedQueryName) {
  await page.waitForFunction(
    (name) => Object.keys(localStorage).some((key) => key.includes(name)),
    storedQueryName,
  );
  await page.route(`${appUrl}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  await page.goto(appUrl);
}

/** Chromium lets only a page that came from loopback reach the server, so the fulfilled one is closed first. */
async function restartOnline(page, url) {
  await page.goto("about:blank");
  await page.unrouteAll();
  await page.context().setOffline(false);
  await page.goto(url);
}

test("preparing 17 entries", async ({ page, server, openApp }) => {
  await openApp("/my-comps", (await arrangeFamily(server)).user);
  await captureText(page, "Show all 34", "to-do");

  await clickButton(page, "Show all 34");
  await clickButton(page, /Add .* music/);
  for (let remainingCount = 15; remainingCount > 0; remainingCount--) {
    if (remainingCount === 14) {
      await clickButton(page, "Use an earlier upload");
      await captureText(page, /^0:02 · /, "earlier-uploads");
    }
    await chooseFile(page, "Choose from this phone", "audio/pcm.wav");
    if (remainingCount === 15) await captureText(page, "Replace", "next-track");
    await clickButton(page, `Next track (${remainingCount} to go)`);
  }
  await chooseFile(page, "Choose from this phone", "audio/pcm.wav");
  await clickButton(page, "Done");

  for (let index = 0; index < 16; index++) {
    await expect(
      page.getByRole("tab", { name: `My Comps, ${18 - index} to do` }),
    ).toBeVisible();
    await clickButton(page, /Answer 1 question/);
    if (index === 0) await page.getByLabel("Teacher’s name").fill("Ms Rua");
    else await page.getByRole("radio", { name: "Ms Rua" }).click();
    if (index === 1) await captureText(page, "Save", "earlier-answer");
    await clickButton(page, "Save");
    await waitForClosedSheet(page);
  }

  for (const name of ["Mia", "Ana"]) {
    await clickButton(page, `Sign ${name}’s waiver`);
    await clickButton(page, "Sign now");
    await page.getByLabel("Your full name").fill("Hana Tane");
    await drawSignature(page);
    await clickButton(page, "Agree and sign");
    await waitForClosedSheet(page);
  }
  await captureText(page, "You’re all set", "ready");
});

test("the event day offline", async ({ page, server, openApp, appUrl }) => {
  const { user, entries, publishSchedule } = await arrangeFamily(server);
  await publishSchedule(
    entries.map((entry, index) =>
      buildPerformance(entry, getInstantInMinutes(20 + index * 15), {
        competitorNumber: String(40 + index),
      }),
    ),
  );
  await openApp("/", user);
  await restartOffline(page, appUrl, '"schedule"');

  await openTab(page, "Schedule");
  await captureText(page, "Connect to check in", "offline-schedule");
  await clickButton(page, /^41 · Mia Tane/);
  await captureText(page, "see the host’s desk", "offline-entry");
  await openTab(page, "My Comps");
  await clickButton(page, "On now");
  await captureText(page, "Your entries", "offline-entries");
  await openTab(page, "Schedule");
  await expect(page.getByText("see the host’s desk")).toBeVisible();
  await clickButton(page, "Back");
  await expect(page.getByText("41 · Mia Tane")).toBeInViewport();

  await page.getByRole("checkbox", { name: "Favourite Ballet Solo" }).click();
  await restartOnline(page, `${appUrl}/schedule`);
  await expect(page.getByText("● Live", { exact: true })).toBeVisible();
  await expect
    .poll(async () => (await user.client.get("/favourites")).items)
    .toMatchObject([{ targetType: "section" }]);
});

test("the results offline", async ({ page, server, openApp, appUrl }) => {
  const { user, entries } = await arrangeFamily(server);
  const host = createHostClient(server);
  await openApp("/inbox", user);
  for (const [index, { id }] of entries.entries()) {
    await host.patch(`/host/entries/${id}/result`, {
      placing: (index % 5) + 1,
      judgeScores: [{ judgeName: "A. Whitford", score: 95 - index }],
    });
  }
  await host.post(
    `/host/competitions/${entries[0].competitionId}/results/release`,
  );
  await page.getByText("Results are in").waitFor();
  await restartOffline(page, appUrl, '"placings"');

  await openTab(page, "Inbox");
  await clickButton(page, /Results are in/);
  await clickButton(page, "View results");
  await captureText(page, "Your results", "offline-placings");
  await clickButton(page, /Lyrical Solo/);
  await captureText(page, "A. Whitford", "offline-result");
});

import { expect, test } from "../browser/support/fixtures";
import { captureState } from "../browser/support/screenshots";
import {
  createPaidEntry,
  createPerformer,
  createSection,
} from "../support/factories";
import {
  buildBreakItem,
  buildPerformance,
  createFestival,
  enterOtherFamily,
  getInstantInMinutes,
} from "../support/festival";
import { clickButton, closeSheet } from "./support/controls";

const LONG_NAME = "Anastasia-Wilhelmina Te Rangihīroa Featherstonehaugh";

/** Two stages, under way; the main stage runs 25 minutes late, and Mia is two performers away. */
async function createRunningFestival(server) {
  const festival = await createFestival(server);
  const { competition, section, user, performer, entry, getStart } = festival;
  const duoSection = await createSection(server, competition.id, {
    name: "Jazz Duo, under 14",
    sectionNumber: "15",
    kind: "duo",
    minSize: 2,
    maxSize: 2,
  });
  const sister = await createPerformer(user, { name: "Ana Tane" });
  const ownDuo = await createPaidEntry(user, duoSection, {
    profileIds: [performer.id, sister.id],
    title: "Side by Side",
  });
  const otherDuo = await enterOtherFamily(
    server,
    duoSection,
    ["Zoë Walker", "Tui Ngata"],
    "Double Trouble",
  );
  const soloists = [
    ["Leah Brown", "First Light"],
    ["Ruby Chen", "Paper Boats"],
    ["Aria Patel", "Northern Lights"],
    ["Isla Moore", "Featherweight"],
    ["Eve King", "Undertow"],
  ];
  const solos = await Promise.all(
    soloists.map(([name, title]) =>
      enterOtherFamily(server, section, [name], title),
    ),
  );
  solos.splice(3, 0, entry);

  const items = await festival.publishSchedule([
    {
      kind: "section",
      refId: section.id,
      currentStart: getInstantInMinutes(-29),
    },
    ...solos.map((solo, index) =>
      buildPerformance(solo, getInstantInMinutes(index * 3 - 29), {
        competitorNumber: String(40 + index),
      }),
    ),
    buildBreakItem("Afternoon tea", getInstantInMinutes(-10), {
      durationSeconds: 1200,
    }),
    ...[otherDuo, ownDuo].map((duo, index) =>
      buildPerformance(duo, getInstantInMinutes(index * 3 + 50), {
        competitorNumber: String(51 + index),
        stageName: "Studio",
      }),
    ),
    buildPerformance(ownDuo, getInstantInMinutes(35), {
      kind: "rehearsal",
      stageName: "Studio",
    }),
    buildBreakItem("Awards", getStart("16:00", 2)),
    buildBreakItem("Gala", getStart("18:00", 3)),
  ]);
  await festival.shiftStage(items[0], 25);
  await festival.editItem(items[1], { status: "finished" });
  await festival.editItem(items[2], { status: "on_stage" });
  await festival.editItem(items[6], { status: "cancelled" });
  await user.client.put(
    `/favourites/competitor/${items[3].competitors[0].id}`,
    { competitionId: competition.id },
  );
  return {
    ...festival,
    ownDuoItem: items.find((item) => item.competitorNumber === "52"),
  };
}

test("not published, and no schedules", async ({ page, server, openApp }) => {
  await openApp("/schedule");
  await expect(
    page.getByText(/No schedules yet|Published schedules/),
  ).toBeVisible();
  await captureState(page, "schedule/none");

  const { user } = await createFestival(server);
  await openApp("/schedule", user);
  await expect(page.getByText("Schedule not yet published")).toBeVisible();
  await captureState(page, "schedule/not-published");
});

test("event day", async ({ page, server, openApp }) => {
  const { user, entry, editItem, ownDuoItem } =
    await createRunningFestival(server);
  await openApp("/schedule", user);
  await expect(page.getByText("● Live", { exact: true })).toBeVisible();
  await captureState(page, "schedule/live");

  await clickButton(page, "Check in");
  await page
    .getByRole("checkbox", { name: "Favourite Zoë W. and Tui N." })
    .click();
  await captureState(page, "schedule/duo-hearts");
  await closeSheet(page);

  await page.getByRole("checkbox", { name: "My Schedule Only" }).click();
  await editItem(ownDuoItem, { currentStart: getInstantInMinutes(13) });
  await expect(page.getByRole("button", { name: /^Mia has/ })).toBeVisible();
  await captureState(page, "schedule/mine-with-conflict");
  await clickButton(page, /^Mia has/);
  await captureState(page, "schedule/conflicts");
  await closeSheet(page);

  await clickButton(page, "Download the schedule");
  await captureState(page, "schedule/downloads");
  for (const name of [/Full schedule/, /PDF of your own times/]) {
    const download = page.waitForEvent("download");
    await clickButton(page, name);
    expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
  }
  await closeSheet(page);

  await page.context().setOffline(true);
  await page.getByRole("radio").last().click();
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await expect(page.getByRole("button", { name: "Jump to now" })).toBeHidden();
  await captureState(page, "schedule/offline-nothing-of-yours");
  await page.context().setOffline(false);

  await openApp(`/(my-comps)/entries/${entry.id}`, user);
  await expect(page.getByText("Checked in")).toBeVisible();
  await captureState(page, "schedule/entry-detail");
});

test("guest", async ({ page, server, openApp }) => {
  await createRunningFestival(server);
  await openApp("/schedule");
  await expect(page.getByText("Published schedules")).toBeVisible();
  await captureState(page, "schedule/guest-picker");

  await page
    .getByRole("button", { name: /Harbour Dance Festival/ })
    .last()
    .click();
  await clickButton(page, /Switch competition/);
  await captureState(page, "schedule/switcher");
  await closeSheet(page);

  await page.getByRole("checkbox", { name: "Rehearsals" }).click();
  await captureState(page, "schedule/rehearsals");
  await clickButton(page, /^Stage/);
  await captureState(page, "schedule/stages");
  await closeSheet(page);

  await clickButton(page, "Search the schedule");
  await page.getByRole("textbox").fill("light");
  await captureState(page, "schedule/search");
  await page.getByRole("textbox").fill("xylophone");
  await captureState(page, "schedule/search-no-match");
});

test("long names and many days", async ({ page, server, openApp }) => {
  const festival = await createFestival(server, {
    name: "The Royal Aotearoa International Performing Arts Championships",
  });
  const { user, performer, entry, section, getStart } = festival;
  await user.client.patch(`/profiles/${performer.id}`, { name: LONG_NAME });
  const otherEntry = await enterOtherFamily(
    server,
    section,
    [LONG_NAME],
    "Variations on a Theme of Paganini, for Two Left Feet",
  );
  const items = await festival.publishSchedule([
    ...[otherEntry, entry].map((solo, index) =>
      buildPerformance(solo, getStart(`10:0${index * 3}`, 3), {
        competitorNumber: `104${index}`,
      }),
    ),
    ...[-1, 0, 1, 2, 4].map((dayOffset) =>
      buildBreakItem("Lunch", getStart("12:00", dayOffset)),
    ),
  ]);
  await festival.shiftStage(
    items.find(({ kind }) => kind === "competitor"),
    -10,
  );
  await openApp(
    `${festival.url}&itemId=${items.find(({ entryId }) => entryId === entry.id).id}`,
    user,
  );
  await expect(page.getByText("Yours")).toBeVisible();
  await captureState(page, "schedule/long-names");
});

test("a blocked socket, loading and error", async ({
  page,
  server,
  openApp,
}) => {
  const { url, publishSchedule, getStart } = await createFestival(server);
  await publishSchedule([buildBreakItem("Lunch", getStart("12:00"))]);
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await openApp(url);
  await expect(page.getByText(/^Reconnecting/)).toBeVisible();
  await captureState(page, "schedule/reconnecting");

  await page.route(`${server.url}/competitions/*/schedule`, () => undefined);
  await openApp(url);
  await expect(page.getByText(/Times in/)).toBeVisible();
  await captureState(page, "schedule/loading");

  await page.route(`${server.url}/competitions/*/schedule`, (route) =>
    route.abort(),
  );
  await openApp(url);
  await expect(page.getByText("That didn’t load")).toBeVisible();
  await captureState(page, "schedule/error");
});

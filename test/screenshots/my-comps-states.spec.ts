import { test } from "../browser/support/fixtures";
import { captureState } from "../browser/support/screenshots";
import {
  createHostClient,
  createPerformer,
  createPublishedCompetition,
  createSection,
  createUser,
} from "../support/factories";

const LONG_NAME = "Te Aroha Wiremu-Featherstonehaugh o Ngāti Whātua";

/** A studio with 30 performers, whose entries are held and not yet paid for. */
async function arrangeStudio(server) {
  const user = await createUser(server);
  const competition = await createPublishedCompetition(server, {
    name: "The Greater Wellington and Wairarapa Performing Arts Competitions Society Festival",
  });
  const section = await createSection(server, competition.id, {
    name: "Restricted Contemporary or Neo-Classical Solo, 14 and under 16 years",
    capacity: 50,
    requiresMusic: true,
  });
  await createHostClient(server).post(
    `/host/competitions/${competition.id}/extras`,
    { name: "Programme", priceMinor: 1000 },
  );
  const names = [
    LONG_NAME,
    ...Array.from({ length: 29 }, (_, index) => `Dancer ${index + 1}`),
  ];
  const entries = [];
  for (const name of names) {
    const performer = await createPerformer(user, { name });
    entries.push({ sectionId: section.id, profileIds: [performer.id] });
  }
  await user.client.post("/orders", { competitionId: competition.id, entries });
  return user;
}

test("a studio with long names", async ({ page, server, openApp }) => {
  await openApp("/my-comps", await arrangeStudio(server));
  await page.getByText("Show all 31").waitFor();
  await captureState(page, "preparation/studio");
  await page.getByRole("button", { name: "Next competition" }).click();
  await page.getByLabel("Name, title or section").fill("aroha");
  await captureState(page, "preparation/studio-search");
  await page.getByRole("button", { name: LONG_NAME }).click();
  await page.getByText("Ready for the day").waitFor();
  await captureState(page, "preparation/studio-entry");
});

test("loading, error and a missing entry", async ({
  page,
  server,
  openApp,
}) => {
  const user = await createUser(server);
  await openApp("/(my-comps)/entries/unknown", user);
  await page.getByText("We couldn’t find that entry").waitFor();
  await captureState(page, "preparation/entry-missing");
  await openApp("/(my-comps)/entries/unknown");
  await page.getByText("Sign in to see this").waitFor();
  await captureState(page, "preparation/entry-guest");
  await page.route(`${server.url}/entries`, () => {});
  await openApp("/(my-comps)/entries/unknown", user);
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await captureState(page, "preparation/entry-loading");
  await openApp("/my-comps", user);
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await captureState(page, "preparation/my-comps-loading");
  await page.route(`${server.url}/entries`, (route) => route.abort());
  await openApp("/my-comps", user);
  await page.getByText("That didn’t load").waitFor();
  await captureState(page, "preparation/my-comps-error");
});

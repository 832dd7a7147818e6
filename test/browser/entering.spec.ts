import { arrangeFamily, createHeldOrder, DUO } from "../support/entering";
import {
  createPublishedCompetition,
  createSection,
} from "../support/factories";
import { expect, test } from "./support/fixtures";
import { addPerformer, clickControl, fillCard, signUp } from "./support/wizard";

async function enterTitle(page, title: string) {
  await page.getByLabel("Performance title").pressSequentially(title);
  await clickControl(page, "Continue");
}

test("a guest signs in, enters two performers in three sections, pays and finds them in My Comps", async ({
  page,
  server,
  openApp,
}) => {
  const competition = await createPublishedCompetition(server, {
    name: "Tasman Dance Awards",
  });
  await createSection(server, competition.id);
  await createSection(server, competition.id, { name: "Tap Solo" });
  await createSection(server, competition.id, { ...DUO, feeMinor: 3600 });
  await openApp();

  await clickControl(page, /^Tasman Dance Awards/);
  await clickControl(page, "Enter");
  await signUp(page, server);

  await clickControl(page, /^Jazz Duo/);
  await addPerformer(page, "Mia Tane");
  await addPerformer(page, "Ana Tane");
  await clickControl(page, "Continue");
  await enterTitle(page, "Side by Side");
  await clickControl(page, "Continue");
  for (const [section, performer, title] of [
    [/^Lyrical Solo/, /^Mia Tane/, "River Song"],
    [/^Tap Solo/, /^Ana Tane/, "Puttin’ On"],
  ] as const) {
    await clickControl(page, "Add another entry");
    await clickControl(page, section);
    await clickControl(page, performer, "radio");
    await enterTitle(page, title);
  }
  await clickControl(page, "Choose how to pay");
  await fillCard(page);
  await clickControl(page, "Pay $86.00");
  await clickControl(page, "Go to My Comps");
  await clickControl(page, /Tasman Dance Awards.*3 entries/);

  for (const title of ["Side by Side", "River Song", "Puttin’ On"]) {
    await expect(page.getByRole("button", { name: title })).toBeVisible();
  }
});

test("approving on the instalment provider's page confirms the order", async ({
  page,
  server,
  openApp,
}) => {
  const { user, mia, section } = await arrangeFamily(server);
  const order = await createHeldOrder(user, section, { profileIds: [mia.id] });
  await openApp(`/orders/${order.id}`, user);
  await clickControl(page, "Pay now");
  await clickControl(page, /^Instalments/, "radio");

  const popup = page.waitForEvent("popup");
  await clickControl(page, "Continue to instalments");
  const providerPage = await popup;
  await providerPage.getByRole("button", { name: "Approve" }).click();
  await providerPage.getByText("Approved").waitFor();
  await providerPage.close();

  await expect(page.getByText("1 entry confirmed")).toBeVisible();
});

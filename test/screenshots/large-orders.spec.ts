import { expect, test } from "../browser/support/fixtures";
import {
  addPerformer,
  clickControl,
  continueThrough,
  fillCard,
  signUp,
} from "../browser/support/wizard";
import {
  createExtra,
  FAMILY_FEE,
  listSeventeenSections,
  runAsVatHost,
  UK_COMPETITION,
} from "../support/entering";
import {
  createPublishedCompetition,
  createSection,
  createUser,
} from "../support/factories";
import { captureOnText } from "./support/capture";

const PUPIL_NAMES = ["Amelia", "Isla", "Oscar", "Siân"].flatMap((firstName) =>
  ["Evans", "Khan", "Wright"].map((lastName) => `${firstName} ${lastName}`),
);

async function selectSection(page, name: string) {
  await page.getByLabel("Search sections").fill(name);
  await clickControl(page, new RegExp(`^${name}`));
}

test("a new parent pays for 17 entries by card", async ({
  page,
  server,
  openApp,
}) => {
  const competition = await createPublishedCompetition(server);
  const sections = [];
  for (const fields of listSeventeenSections().reverse())
    sections.push(await createSection(server, competition.id, fields));
  await createExtra(server, competition.id, FAMILY_FEE);
  await openApp();
  await clickControl(page, /^Harbour Dance Festival/);
  await clickControl(page, "Enter");
  await signUp(page, server);

  await clickControl(page, /^Open Group/);
  await captureOnText(
    page,
    /^Add each performer once/,
    "large-orders/no-performers",
  );
  await addPerformer(page, "Mia Tane");
  await addPerformer(page, "Ana Tane");
  await continueThrough(
    page,
    "Who’s performing?",
    "Title and details",
    "Have a code?",
  );
  for (const { name, kind } of sections.slice(1)) {
    await clickControl(page, "Add another entry");
    await selectSection(page, name);
    await clickControl(
      page,
      /^Mia Tane/,
      kind === "solo" ? "radio" : "checkbox",
    );
    if (kind !== "solo") {
      await clickControl(page, /^Ana Tane/, "checkbox");
      await clickControl(page, "Continue");
    }
    await continueThrough(page, "Title and details");
  }
  await captureOnText(page, "$176.00", "large-orders/17-entries");
  await clickControl(page, "Choose how to pay");
  await fillCard(page);
  await clickControl(page, "Pay $176.00");
  await clickControl(page, "Go to My Comps");

  await expect(
    page.getByRole("tab", { name: "My Comps", selected: true }),
  ).toBeVisible();
  await page.getByRole("tab", { name: "Browse" }).click();
  await expect(
    page.getByRole("button", { name: /Your entries.*17 entries/ }),
  ).toBeVisible();
});

test("a teacher adds 12 pupils and gets one invoice in GBP", ({
  page,
  server,
  openApp,
}) =>
  runAsVatHost(server, async () => {
    const competition = await createPublishedCompetition(server, {
      ...UK_COMPETITION,
      paymentMethods: ["invoice"],
    });
    await createSection(server, competition.id, {
      name: "Piano Solo, Grade 3",
      feeMinor: 900,
    });
    await openApp("/account", await createUser(server));
    await clickControl(page, "Add performer");
    await page.getByLabel(/^School/).fill("Widcombe Piano Studio");
    for (const name of PUPIL_NAMES) {
      await page.getByLabel("Full name").fill(name);
      await clickControl(page, "Save and add another");
      await page.getByText(`${name} saved`).waitFor();
    }
    await clickControl(page, "Back");
    await expect(page.getByText("See all 12")).toBeVisible();

    await page.getByRole("tab", { name: "Browse" }).click();
    await clickControl(page, /^Bath Piano Festival/);
    await clickControl(page, "Enter");
    await clickControl(page, /^Piano Solo/);
    for (const [index, name] of PUPIL_NAMES.entries()) {
      if (index > 0)
        await clickControl(page, "Enter someone else in this section");
      if (index === 9)
        await captureOnText(
          page,
          /already has an entry/,
          "large-orders/12-pupils",
        );
      await clickControl(page, new RegExp(`^${name}`), "radio");
    }
    await continueThrough(page, "Title and details");
    await clickControl(page, "Choose how to pay");
    await captureOnText(
      page,
      "Your name (optional)",
      "large-orders/invoice-name",
    );
    await clickControl(page, "Get an invoice");
    await captureOnText(page, "£108.00 to pay", "large-orders/invoice-gbp");
  }));

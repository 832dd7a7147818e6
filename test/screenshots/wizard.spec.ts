import { TEST_CARD_NUMBERS } from "../../dev/fake-card-tokenizer";
import { test } from "../browser/support/fixtures";
import {
  clickControl,
  continueThrough,
  fillCard,
} from "../browser/support/wizard";
import {
  arrangeFamily,
  createCode,
  createExtra,
  DUO,
  LATE_WINDOW,
  occupySection,
} from "../support/entering";
import {
  createPerformer,
  createSection,
  getInstantInDays,
} from "../support/factories";
import { captureLoadingAndError, captureOnText } from "./support/capture";

async function arrangeFestival(server) {
  const family = await arrangeFamily(server, {
    competition: { waiverText: "I accept the rules." },
    section: {
      name: "Lyrical Solo, 10 and under 14",
      sectionNumber: "14",
      minAge: 10,
      maxAge: 13,
      requiresMusic: true,
      timeLimitSeconds: 150,
      questions: [
        { id: "start", text: "Do you start on or off stage?", required: true },
      ],
    },
  });
  const { user, competition } = family;
  await createPerformer(user, {
    name: "Wiremu Featherstonehaugh-Ngatai",
    dateOfBirth: "2008-02-01",
  });
  await createSection(server, competition.id, {
    ...DUO,
    sectionNumber: "15",
    feeMinor: 3600,
  });
  const fullSection = await createSection(server, competition.id, {
    name: "Tap Solo",
    sectionNumber: "16",
    capacity: 1,
  });
  await createSection(server, competition.id, {
    name: "Championship Contemporary and Neo-Classical Solo, Restricted Novice",
    sectionNumber: "17A",
  });
  await occupySection(server, fullSection);
  await createExtra(server, competition.id);
  await createExtra(server, competition.id, {
    name: "Professional video of the performance",
    priceMinor: 2500,
  });
  await createExtra(server, competition.id, {
    name: "Family fee",
    priceMinor: 1500,
    chargeMode: "per_account",
  });
  await createCode(server, competition.id);
  return family;
}

test("every step", async ({ page, server, openApp, allowHttpError }) => {
  allowHttpError(400, /code-checks$/);
  allowHttpError(402, /payments$/);
  const { user, competition } = await arrangeFestival(server);
  await openApp(`/c/${competition.id}`, user);
  await clickControl(page, "Enter");
  await captureOnText(page, "Tap Solo", "wizard/01-section");
  await clickControl(page, /Lyrical Solo/);
  await captureOnText(page, /date of birth/, "wizard/02-performers");
  await clickControl(page, /^Ana Tane/);
  await captureOnText(page, "Add a date of birth", "wizard/03-birth-date");
  await clickControl(page, "Close");
  await clickControl(page, /^Mia Tane/, "radio");
  await page.getByLabel("Performance title").fill("River Song");
  await captureOnText(page, "Performance title", "wizard/04-details");
  await clickControl(page, "Continue");
  await clickControl(page, "Add one Printed programme");
  await captureOnText(page, "Add extras", "wizard/05-extras");
  await clickControl(page, "Continue");
  await page.getByLabel("Code", { exact: true }).fill("studio1");
  await clickControl(page, "Apply code");
  await captureOnText(page, /don’t recognise/, "wizard/06-code");
  await page.getByLabel("Code", { exact: true }).fill("studio10");
  await clickControl(page, "Apply code");

  await clickControl(page, "Add another entry");
  await clickControl(page, /Jazz Duo/);
  await clickControl(page, /^Mia Tane/, "checkbox");
  await captureOnText(page, /Choose two/, "wizard/07-duo");
  await clickControl(page, /^Ana Tane/, "checkbox");
  await continueThrough(page, "Who’s performing?", "Title and details");
  await clickControl(page, "Add another entry");
  await clickControl(page, /Tap Solo/);
  await captureOnText(page, /This section is full/, "wizard/08-full-section");
  await clickControl(page, /^Ana Tane/, "radio");
  await continueThrough(page, "Title and details");
  await captureOnText(page, "Total (NZD)", "wizard/09-summary");

  await clickControl(page, "Choose how to pay");
  await clickControl(page, /^Pay \$/);
  await captureOnText(page, /long number/, "wizard/10-card-errors");
  await fillCard(page, TEST_CARD_NUMBERS.declined);
  await captureOnText(page, "Card number", "wizard/11-payment");
  await clickControl(page, /^Pay \$/);
  await captureOnText(page, /still held/, "wizard/12-declined");
  await clickControl(page, "Choose how to pay");
  await fillCard(page);
  await clickControl(page, /^Pay \$/);
  await captureOnText(page, "1st in line", "wizard/13-confirmation");
});

test("a draft before entries open", async ({ page, server, openApp }) => {
  const { user, competition } = await arrangeFamily(server, {
    competition: { entriesOpenAt: getInstantInDays(2) },
  });
  await openApp(`/c/${competition.id}`, user);
  await clickControl(page, "Prepare entries");
  await clickControl(page, /Lyrical Solo/);
  await clickControl(page, /^Mia Tane/, "radio");
  await continueThrough(page, "Title and details", "Have a code?");
  await captureOnText(page, "Total (NZD)", "wizard/14-not-open");
  await clickControl(page, "Close");
  await page.getByRole("tab", { name: "My Comps" }).click();
  await captureOnText(page, "Not entered yet", "wizard/15-draft-list");
  await clickControl(page, /draft entry/);
  await page.context().setOffline(true);
  await captureOnText(page, /Connect to (enter|pay)/, "wizard/16-offline");
  await clickControl(page, /Lyrical Solo/);
  await clickControl(page, "Remove entry");
  await captureOnText(page, "No entries yet", "wizard/17-empty");
});

test("a section that has just filled", async ({
  page,
  server,
  openApp,
  allowHttpError,
}) => {
  allowHttpError(409, /quote$/);
  const { user, competition, section } = await arrangeFamily(server, {
    section: { capacity: 1 },
  });
  await openApp(`/c/${competition.id}`, user);
  await clickControl(page, "Enter");
  await clickControl(page, /Lyrical Solo/);
  await clickControl(page, /^Mia Tane/, "radio");
  await occupySection(server, section);
  await continueThrough(page, "Title and details", "Have a code?");
  await captureOnText(page, /has just filled/, "wizard/18-just-filled");
  await clickControl(page, "Move to waitlist");
  await clickControl(page, "Join waitlist");
  await captureOnText(page, "1st in line", "wizard/19-waitlisted");
  const { items } = await user.client.get("/entries");
  await openApp(`/entries/${items[0].id}`, user);
  await captureOnText(
    page,
    "1st on the waitlist",
    "wizard/20-entry-waitlisted",
  );
});

test("loading, failed and signed out", async ({
  page,
  server,
  openApp,
  allowHttpError,
}) => {
  allowHttpError(401, /./);
  const { user, competition } = await arrangeFamily(server);
  await captureLoadingAndError(
    page,
    /\/profiles$/,
    "wizard/21-performers",
    async () => {
      await openApp(`/c/${competition.id}`, user);
      await clickControl(page, "Enter");
      await clickControl(page, /Lyrical Solo/);
    },
  );
  await clickControl(page, "Retry");
  await clickControl(page, /^Mia Tane/, "radio");
  await page.route(/\/quote$/, () => undefined);
  await continueThrough(page, "Title and details", "Have a code?");
  await captureOnText(page, "Check your entries", "wizard/22-pricing");

  await user.client.delete("/auth/sessions/current");
  await clickControl(page, "Keep browsing as a guest");
  await captureOnText(page, "Sign in to carry on", "wizard/23-guest");
});

test("a late entry, left as a draft", async ({
  page,
  server,
  openApp,
  allowHttpError,
}) => {
  allowHttpError(409, /quote$/);
  const { user, competition } = await arrangeFamily(server, {
    competition: LATE_WINDOW,
  });
  await openApp(`/c/${competition.id}`, user);
  await clickControl(page, "Enter");
  await clickControl(page, /Lyrical Solo/);
  await clickControl(page, /^Mia Tane/, "radio");
  await continueThrough(page, "Title and details", "Have a code?");
  await captureOnText(page, "Add a code to enter", "wizard/24-late");
  await clickControl(page, "Close");
  await captureOnText(
    page,
    /1 draft entry to finish/,
    "competition/late-with-draft",
  );
});

import { TEST_CARD_NUMBERS } from "../../dev/fake-card-tokenizer";
import { test } from "../browser/support/fixtures";
import { captureState } from "../browser/support/screenshots";
import { clickControl, fillCard } from "../browser/support/wizard";
import {
  arrangeFamily,
  arrangeInvite,
  createCode,
  createExtra,
  createHeldOrder,
  DUO,
  occupySection,
} from "../support/entering";
import {
  advanceClock,
  createHostClient,
  createPaidEntry,
  createPerformer,
  createSection,
  getInstantInDays,
} from "../support/factories";

async function captureText(page, text: string | RegExp, name: string) {
  await page.getByText(text).last().waitFor();
  await captureState(page, `wizard/${name}`);
}

async function continueThrough(page, ...headings: string[]) {
  for (const name of headings) {
    await page.getByRole("heading", { name }).waitFor();
    await clickControl(page, "Continue");
  }
}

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

test("every step", async ({ page, server, openApp }) => {
  const { user, competition } = await arrangeFestival(server);
  await openApp(`/competitions/${competition.id}`, user);
  await clickControl(page, "Enter");
  await captureText(page, "Tap Solo", "01-section");
  await clickControl(page, /Lyrical Solo/);
  await captureText(page, /date of birth/, "02-performers");
  await clickControl(page, /^Ana Tane/);
  await captureText(page, "Add a date of birth", "03-birth-date");
  await clickControl(page, "Close");
  await clickControl(page, /^Mia Tane/, "radio");
  await page.getByLabel("Performance title").fill("River Song");
  await captureText(page, "Performance title", "04-details");
  await clickControl(page, "Continue");
  await clickControl(page, "Add one Printed programme");
  await captureText(page, "Add extras", "05-extras");
  await clickControl(page, "Continue");
  await page.getByLabel("Code", { exact: true }).fill("studio1");
  await clickControl(page, "Apply code");
  await captureText(page, /don’t recognise/, "06-code");
  await page.getByLabel("Code", { exact: true }).fill("studio10");
  await clickControl(page, "Apply code");

  await clickControl(page, "Add another entry");
  await clickControl(page, /Jazz Duo/);
  await clickControl(page, /^Mia Tane/, "checkbox");
  await captureText(page, /Choose two/, "07-duo");
  await clickControl(page, /^Ana Tane/, "checkbox");
  await continueThrough(page, "Who’s performing?", "Title and details");
  await clickControl(page, "Add another entry");
  await clickControl(page, /Tap Solo/);
  await captureText(page, /This section is full/, "08-full-section");
  await clickControl(page, /^Ana Tane/, "radio");
  await continueThrough(page, "Title and details");
  await captureText(page, "Total (NZD)", "09-summary");

  await clickControl(page, "Choose how to pay");
  await clickControl(page, /^Pay \$/);
  await captureText(page, /long number/, "10-card-errors");
  await fillCard(page, TEST_CARD_NUMBERS.declined);
  await captureText(page, "Card number", "11-payment");
  await clickControl(page, /^Pay \$/);
  await captureText(page, /still held/, "12-declined");
  await clickControl(page, "Choose how to pay");
  await fillCard(page);
  await clickControl(page, /^Pay \$/);
  await captureText(page, "1st in line", "13-confirmation");
});

test("a draft before entries open", async ({ page, server, openApp }) => {
  const { user, competition } = await arrangeFamily(server, {
    competition: { entriesOpenAt: getInstantInDays(2) },
  });
  await openApp(`/competitions/${competition.id}`, user);
  await clickControl(page, "Prepare entries");
  await clickControl(page, /Lyrical Solo/);
  await clickControl(page, /^Mia Tane/, "radio");
  await continueThrough(page, "Title and details", "Have a code?");
  await captureText(page, "Total (NZD)", "14-not-open");
  await clickControl(page, "Close");
  await page.getByRole("tab", { name: "My Comps" }).click();
  await captureText(page, "Not entered yet", "15-draft-list");
  await clickControl(page, /draft entry/);
  await page.context().setOffline(true);
  await captureText(page, /Connect to (enter|pay)/, "16-offline");
  await clickControl(page, /Lyrical Solo/);
  await clickControl(page, "Remove entry");
  await captureText(page, "No entries yet", "17-empty");
});

test("a section that has just filled", async ({ page, server, openApp }) => {
  const { user, competition, section } = await arrangeFamily(server, {
    section: { capacity: 1 },
  });
  await openApp(`/competitions/${competition.id}`, user);
  await clickControl(page, "Enter");
  await clickControl(page, /Lyrical Solo/);
  await clickControl(page, /^Mia Tane/, "radio");
  await occupySection(server, section);
  await continueThrough(page, "Title and details", "Have a code?");
  await captureText(page, /has just filled/, "18-just-filled");
  await clickControl(page, "Move to waitlist");
  await clickControl(page, "Join waitlist");
  await captureText(page, "1st in line", "19-waitlisted");
  const { items } = await user.client.get("/entries");
  await openApp(`/entries/${items[0].id}`, user);
  await captureText(page, "1st on the waitlist", "20-entry-waitlisted");
});

test("an order from its hold to its payment", async ({
  page,
  server,
  openApp,
}) => {
  const { user, mia, section } = await arrangeFestival(server);
  const order = await createHeldOrder(user, section, {
    profileIds: [mia.id],
    title: "River Song",
  });
  const payments = `/host/orders/${order.id}/payments`;
  await openApp(`/orders/${order.id}`, user);
  await captureText(page, "Pay now", "21-order-held");
  await clickControl(page, "Pay now");
  await clickControl(page, /^Bank transfer/, "radio");
  await clickControl(page, "Get an invoice");
  await captureText(page, "Invoice issued", "22-invoice-issued");
  await clickControl(page, "Done");
  await createHostClient(server).post(payments, { amountMinor: 1000 });
  await captureText(page, "Still to pay", "23-order-invoiced");
  await createHostClient(server).post(payments, { amountMinor: 3000 });
  await captureText(page, "Paid in full", "24-order-paid");
});

test("an entry's invitation, extras and expired hold", async ({
  page,
  server,
  openApp,
}) => {
  const { user, ana, competition, entry } = await arrangeInvite(server);
  await createExtra(server, competition.id);
  const section = await createSection(server, competition.id, {
    name: "Tap Solo",
  });
  const paidEntry = await createPaidEntry(user, section, {
    profileIds: [ana.id],
  });
  await openApp(`/entries/${paidEntry.id}`, user);
  await clickControl(page, /extras/i);
  await clickControl(page, "Add one Printed programme");
  await captureText(page, "Total (NZD)", "25-add-extras");
  await openApp(`/entries/${entry.id}`, user);
  await captureText(page, "Accept and pay", "26-entry-invited");
  await clickControl(page, "Accept and pay");
  await page.getByLabel("Card number").waitFor();
  await clickControl(page, "Close");
  await captureText(page, "Pay now", "27-entry-held");
  await advanceClock(server, 31);
  await captureText(page, "Enter again", "28-entry-expired");
});

import { test } from "../browser/support/fixtures";
import { clickControl } from "../browser/support/wizard";
import {
  arrangeHeldOrder,
  arrangeInvite,
  createExtra,
  runAsVatHost,
  UK_COMPETITION,
} from "../support/entering";
import {
  advanceClock,
  createHostClient,
  createPaidEntry,
  createSection,
} from "../support/factories";
import { captureLoadingAndError, captureOnText } from "./support/capture";

test("loading, failed and as a guest", async ({ page, server, openApp }) => {
  const { user, order } = await arrangeHeldOrder(server);
  await captureLoadingAndError(
    page,
    `${server.url}/orders/${order.id}`,
    "orders/order",
    () => openApp(`/orders/${order.id}`, user),
  );
  await openApp(`/orders/${order.id}`);
  await captureOnText(page, "Sign in to see this", "orders/guest");
});

test("a VAT invoice with long names", ({ page, server, openApp }) =>
  runAsVatHost(server, async () => {
    const { user, order } = await arrangeHeldOrder(server, {
      competition: {
        ...UK_COMPETITION,
        name: "Llanfairpwllgwyngyll International Eisteddfod of Music, Speech and Drama",
        paymentMethods: ["invoice"],
      },
      section: {
        name: "Concerto with Orchestral Reduction, Diploma Standard and Above",
        feeMinor: 125000,
      },
    });
    await openApp(`/orders/${order.id}`, user);
    await captureOnText(page, "Pay now", "orders/long-names");
    await clickControl(page, "Pay now");
    await clickControl(page, "Get an invoice");
    await captureOnText(page, /^Enter your name/, "orders/billing-address");
  }));

test("an order from its hold to its payment", async ({
  page,
  server,
  openApp,
}) => {
  const { user, order } = await arrangeHeldOrder(server, {
    section: { feeMinor: 4000 },
  });
  const payments = `/host/orders/${order.id}/payments`;
  await openApp(`/orders/${order.id}`, user);
  await captureOnText(page, "Pay now", "orders/held");
  await clickControl(page, "Cancel order");
  await captureOnText(page, "Cancel this order?", "orders/cancel");
  await clickControl(page, "Keep it");
  await clickControl(page, "Pay now");
  await clickControl(page, /^Bank transfer/, "radio");
  await clickControl(page, "Get an invoice");
  await captureOnText(page, "Invoice issued", "orders/invoice-issued");
  await clickControl(page, "Done");
  await createHostClient(server).post(payments, { amountMinor: 1000 });
  await captureOnText(page, "Still to pay", "orders/invoiced");
  await createHostClient(server).post(payments, { amountMinor: 3000 });
  await captureOnText(page, "Paid in full", "orders/paid");
  await page.context().setOffline(true);
  await captureOnText(page, /You’re offline/, "orders/offline");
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
  await captureOnText(page, "Total (NZD)", "orders/add-extras");
  await openApp(`/entries/${entry.id}`, user);
  await captureOnText(page, "Accept and pay", "orders/entry-invited");
  await clickControl(page, "Accept and pay");
  await page.getByLabel("Card number").waitFor();
  await clickControl(page, "Close");
  await captureOnText(page, "Pay now", "orders/entry-held");
  await advanceClock(server, 31);
  await captureOnText(page, "Enter again", "orders/entry-expired");
});

import { expect, test } from "../browser/support/fixtures";
import { captureState } from "../browser/support/screenshots";
import {
  createHostClient,
  createPaidEntry,
  createPerformer,
  createPublishedCompetition,
  createSection,
  createUser,
} from "../support/factories";
import { buyTickets, createTicketSale, holdTickets } from "../support/tickets";
import { captureLoadingAndError, captureOnText } from "./support/capture";

test("history", async ({ page, server, openApp }) => {
  const user = await createUser(server);
  const section = await createSection(
    server,
    (await createPublishedCompetition(server)).id,
  );
  const ukSale = await createTicketSale(server, {
    name: "Llanfairpwllgwyngyll International Eisteddfod of Music, Speech and Drama",
    country: "GB",
    currency: "GBP",
  });
  const australianSale = await createTicketSale(server, {
    name: "Bayside Dance Awards",
    country: "AU",
    currency: "AUD",
  });
  await user.client.post(
    `/orders/${(await holdTickets(user, australianSale, 4)).id}/cancellation`,
  );
  const [{ orderId }] = await buyTickets(user, australianSale, 2);
  await createHostClient(server).post(`/host/orders/${orderId}/cancellation`);
  await createPaidEntry(user, section, {
    profileIds: [(await createPerformer(user)).id],
  });
  await user.client.post(
    `/orders/${(await holdTickets(user, ukSale, 3)).id}/payments`,
    { method: "invoice" },
  );

  await openApp("/payments", user);
  await expect(page.getByText("Refund due")).toBeVisible();
  await captureState(page, "payments/history");

  await page.context().setOffline(true);
  await captureOnText(page, /You’re offline/, "payments/offline");
});

test("empty, loading and failed", async ({ page, server, openApp }) => {
  const user = await createUser(server);
  await openApp("/payments", user);
  await expect(page.getByText("No payments yet")).toBeVisible();
  await captureState(page, "payments/empty");

  await captureLoadingAndError(
    page,
    `${server.url}/orders`,
    "payments/list",
    () => openApp("/payments", user),
  );
});

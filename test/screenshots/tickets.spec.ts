import { expect, test } from "../browser/support/fixtures";
import { captureState } from "../browser/support/screenshots";
import {
  createHostClient,
  createPublishedCompetition,
  createUser,
} from "../support/factories";
import {
  buyTickets,
  createTicketSale,
  createTicketType,
  holdTickets,
} from "../support/tickets";
import { captureLoadingAndError } from "./support/capture";

const LONG_NAME =
  "Llanfairpwllgwyngyll International Eisteddfod of Music, Speech and Drama";

test("buying", async ({ page, server, openApp }) => {
  const { competitionId } = await createTicketSale(server);
  await createTicketType(server, competitionId, {
    name: "Child, 5 to 15",
    priceMinor: 500,
    capacity: 4,
  });
  await createTicketType(server, competitionId, {
    name: "Championship evening with reserved seating in the circle",
    priceMinor: 4500,
    capacity: 0,
  });
  await openApp(
    `/competitions/${competitionId}/tickets`,
    await createUser(server),
  );
  await expect(page.getByText("Sold out")).toBeVisible();
  await captureState(page, "tickets/buy");

  await page.getByRole("button", { name: "Add one Adult day pass" }).click();
  await page.getByRole("button", { name: "Add one Child" }).click();
  await page.context().setOffline(true);
  await expect(
    page.getByText("You’re offline. Connect to buy tickets."),
  ).toBeVisible();
  await captureState(page, "tickets/buy-offline");

  await page.context().setOffline(false);
  await page.getByRole("button", { name: "Choose how to pay" }).click();
  await expect(page.getByLabel("Card number")).toBeVisible();
  await captureState(page, "tickets/buy-payment");
});

test("not on sale", async ({ page, server, openApp }) => {
  await openApp(
    `/competitions/${(await createPublishedCompetition(server)).id}/tickets`,
  );
  await expect(page.getByText("No tickets on sale")).toBeVisible();
  await captureState(page, "tickets/not-on-sale");
});

test("list and Ticket View", async ({ page, server, openApp }) => {
  const user = await createUser(server);
  const ticketType = await createTicketSale(server);
  const tickets = await buyTickets(user, ticketType, 2);
  await buyTickets(
    user,
    await createTicketSale(server, { name: LONG_NAME, type: "music" }),
    1,
  );
  await holdTickets(user, ticketType, 3);
  await createHostClient(server).post(
    `/host/competitions/${ticketType.competitionId}/ticket-redemptions`,
    {
      qrPayload: tickets[1].qrPayload,
    },
  );
  await openApp("/tickets", user);
  await expect(page.getByText("Waiting for payment")).toBeVisible();
  await captureState(page, "tickets/list");

  await page.getByRole("button", { name: /Ticket 1 of 2/ }).click();
  await expect(page.getByText("Show this at the door")).toBeVisible();
  await captureState(page, "tickets/view");

  await page.getByRole("button", { name: "Next ticket" }).click();
  await page.context().setOffline(true);
  await expect(
    page.getByRole("heading", { name: "Ticket 2 of 2" }),
  ).toBeVisible();
  await captureState(page, "tickets/view-used-offline");
  await expect(
    page.getByRole("heading", { name: "Ticket 2 of 2" }),
  ).toBeVisible();

  await page.getByRole("img", { name: "Ticket QR code" }).hover();
  await page.mouse.wheel(-400, 0);
  await expect(
    page.getByRole("heading", { name: "Ticket 1 of 2" }),
  ).toBeVisible();
});

test("no tickets", async ({ page, server, openApp }) => {
  const user = await createUser(server);
  await openApp("/tickets", user);
  await expect(page.getByText("No tickets yet")).toBeVisible();
  await captureState(page, "tickets/empty");

  await openApp("/tickets/unknown", user);
  await expect(page.getByText("This ticket isn’t available")).toBeVisible();
  await captureState(page, "tickets/unavailable");

  await openApp("/tickets");
  await expect(page.getByText("Sign in to see this")).toBeVisible();
  await captureState(page, "tickets/guest");
});

test("loading and failed", async ({ page, server, openApp }) => {
  const user = await createUser(server);
  await captureLoadingAndError(
    page,
    `${server.url}/tickets`,
    "tickets/list",
    () => openApp("/tickets", user),
  );
  await captureLoadingAndError(page, /\/ticket-types$/, "tickets/buy", () =>
    openApp("/competitions/unknown/tickets", user),
  );
});

test("the development instalment page", async ({ page, server }) => {
  const user = await createUser(server);
  const order = await holdTickets(user, await createTicketSale(server), 2);
  const { redirectUrl } = await user.client.post(
    `/orders/${order.id}/payments`,
    { method: "instalment" },
  );
  await page.goto(redirectUrl);
  await captureState(page, "tickets/instalment-page");
});

import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";
import { getRuntime } from "@/lib/runtime";
import { createUser } from "../support/factories";
import { buyTickets, createTicketSale, holdTickets } from "../support/tickets";
import {
  launchApp,
  openTab,
  pressControl,
  restartApp,
  setUpServer,
} from "./support/app";
import { setAirplaneMode } from "./support/network";
import { signUp } from "./support/session";
import { payByCard } from "./support/wizard";

const server = setUpServer();

async function openTicket() {
  const user = await createUser(server);
  await buyTickets(user, await createTicketSale(server), 2);
  const adapters = await launchApp(server, { user, url: "/(account)/tickets" });
  await pressControl(/Ticket 1 of 2/);
  await screen.findByRole("img", { name: "Ticket QR code" });
  return adapters;
}

/** React Native's Jest preset records AppState's listeners, and never calls them. */
function changeAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  const [, newestListener] = calls.at(-1)!;
  act(() => newestListener(state));
}

test("a ticket is shown at full brightness, which is restored on leaving", async () => {
  const { brightness } = await openTicket();
  await waitFor(() => expect(brightness.level).toBe(1));

  await pressControl("Back");

  await waitFor(() => expect(brightness.level).toBe(0.4));
});

test("brightness is restored on a change of tab", async () => {
  const { brightness } = await openTicket();

  await openTab("Browse");

  await waitFor(() => expect(brightness.level).toBe(0.4));
});

test("brightness is restored while the app is inactive, and raised again on return", async () => {
  const { brightness } = await openTicket();

  changeAppState("inactive");
  const inactiveLevel = brightness.level;
  changeAppState("active");

  expect([inactiveLevel, brightness.level]).toEqual([0.4, 1]);
});

test("Ticket View shares the tickets as a PDF", async () => {
  const { fileTransfer } = await openTicket();

  await pressControl("Download tickets as PDF");

  await waitFor(() =>
    expect(fileTransfer.sharedFiles).toMatchObject([
      {
        name: "Harbour Dance Festival tickets.pdf",
        contentType: "application/pdf",
      },
    ]),
  );
});

test("a ticket that was never opened shows its QR code after an offline restart", async () => {
  const user = await createUser(server);
  const [ticket] = await buyTickets(user, await createTicketSale(server), 1);
  const adapters = await launchApp(server, { user });
  const { queryClient, flushQueries } = getRuntime(adapters);
  await waitFor(() =>
    expect(queryClient.getQueryData(["user", "tickets"])).toHaveLength(1),
  );
  flushQueries();
  setAirplaneMode(true);

  await restartApp(server, adapters, `/(account)/tickets/${ticket.id}`);

  expect(
    await screen.findByRole("img", { name: "Ticket QR code" }),
  ).toBeOnTheScreen();
});

test("two tickets paid by card are listed in Tickets", async () => {
  const { competitionId } = await createTicketSale(server);
  const user = await createUser(server);
  await launchApp(server, {
    user,
    url: `/(browse)/competitions/${competitionId}/tickets`,
  });
  await pressControl("Add one Adult day pass");
  await pressControl("Add one Adult day pass");
  await pressControl("Choose how to pay");

  await payByCard();
  await pressControl("Done");

  expect(await screen.findByText("Ticket 2 of 2")).toBeOnTheScreen();
});

test("a guest chooses tickets first, and keeps them through Sign In", async () => {
  const { competitionId } = await createTicketSale(server);
  await launchApp(server, { url: `/c/${competitionId}` });
  await pressControl("Tickets");
  await pressControl("Add one Adult day pass");

  await pressControl("Choose how to pay");
  await signUp(server);

  expect(
    await screen.findByRole("button", { name: "Pay $15.00" }),
  ).toBeOnTheScreen();
});

test("tickets that sell out while the user chooses give a message", async () => {
  const ticketType = await createTicketSale(server, {}, { capacity: 1 });
  const user = await createUser(server);
  await launchApp(server, {
    user,
    url: `/(browse)/competitions/${ticketType.competitionId}/tickets`,
  });
  await pressControl("Add one Adult day pass");
  await holdTickets(await createUser(server), ticketType, 1);

  await pressControl("Choose how to pay");

  expect(
    await screen.findByText("Adult day pass has just sold out."),
  ).toBeOnTheScreen();
});

test("Payments lists each order in its own currency, with its state", async () => {
  const user = await createUser(server);
  await buyTickets(user, await createTicketSale(server), 1);
  await holdTickets(
    user,
    await createTicketSale(server, { country: "GB", currency: "GBP" }),
    2,
  );

  await launchApp(server, { user, url: "/(account)/payments" });

  expect(
    await screen.findByRole("button", { name: /\$15\.00 NZD, Paid$/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: /£30\.00 GBP, Unpaid$/ }),
  ).toBeOnTheScreen();
});

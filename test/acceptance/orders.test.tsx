import { screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { getRuntime } from "@/lib/runtime";
import {
  arrangeFamily,
  arrangeHeldOrder,
  arrangeInvite,
  createExtra,
  createHeldOrder,
  listEntryStatuses,
} from "../support/entering";
import { advanceClock, createPaidEntry } from "../support/factories";
import {
  launchApp,
  pressControl,
  restartApp,
  setUpServer,
} from "./support/app";
import { setAirplaneMode } from "./support/network";
import { payByCard } from "./support/wizard";

const server = setUpServer();

test("a waitlist invitation is accepted and paid", async () => {
  const { user, entry } = await arrangeInvite(server);
  await launchApp(server, { user, url: `/entries/${entry.id}` });

  await pressControl("Accept and pay");
  await payByCard();
  await screen.findByText("1 entry confirmed");

  expect(await listEntryStatuses(user)).toEqual(["paid"]);
});

test("declining an invitation withdraws the entry", async () => {
  const { user, entry } = await arrangeInvite(server);
  await launchApp(server, { user, url: `/entries/${entry.id}` });

  await pressControl("Decline");
  await pressControl("Yes, decline invitation");

  await waitFor(async () =>
    expect(await listEntryStatuses(user)).toEqual(["withdrawn"]),
  );
});

test("cancelling a held order withdraws its entry", async () => {
  const { user, order } = await arrangeHeldOrder(server);
  await launchApp(server, { user, url: `/orders/${order.id}` });

  await pressControl("Cancel order");
  await pressControl("Yes, cancel it");

  await screen.findByText("There’s nothing left to pay.");
  expect(await listEntryStatuses(user)).toEqual(["withdrawn"]);
});

test("an invoice that was never opened shows its reference after an offline restart", async () => {
  const { user, order } = await arrangeHeldOrder(server);
  const { bankReference } = await user.client.post(
    `/orders/${order.id}/payments`,
    { method: "invoice" },
  );
  const adapters = await launchApp(server, { user, url: "/account" });
  const { queryClient, flushQueries } = getRuntime(adapters);
  await waitFor(() =>
    expect(
      queryClient.getQueryData(["user", "orders", "detail", order.id]),
    ).toBeDefined(),
  );
  flushQueries();
  setAirplaneMode(true);

  await restartApp(server, adapters, `/orders/${order.id}`);

  expect(await screen.findByText(bankReference)).toBeOnTheScreen();
});

test("an extra is added to a paid entry", async () => {
  const { user, mia, competition, section } = await arrangeFamily(server);
  await createExtra(server, competition.id);
  const entry = await createPaidEntry(user, section, { profileIds: [mia.id] });
  await launchApp(server, { user, url: `/entries/${entry.id}` });

  await pressControl(/extras/i);
  await pressControl("Add one Printed programme");
  await pressControl("Continue");
  await payByCard();
  await screen.findByText("1 extra confirmed");

  expect((await user.client.get(`/entries/${entry.id}`)).extras).toMatchObject([
    { qty: 1, isPaid: true },
  ]);
});

test("an entry added to a held order joins that order and keeps its deadline", async () => {
  const family = await arrangeFamily(server);
  const { user, mia, section } = family;
  const heldOrder = await createHeldOrder(user, section, {
    profileIds: [mia.id],
  });
  await launchApp(server, { user, url: "/my-comps" });
  await screen.findByText("Needs Your Attention");
  router.push(`/competitions/${family.competition.id}`);
  await pressControl("Enter");

  await pressControl("Add another entry");
  await pressControl(/^Lyrical Solo/);
  await pressControl(/^Ana Tane/, "radio");
  await screen.findByLabelText("Performance title");
  await pressControl("Continue");
  await pressControl("Choose how to pay");
  await screen.findByLabelText("Card number");

  const { items } = await user.client.get("/orders");
  expect(items.filter(({ state }) => state === "pending")).toMatchObject([
    { itemCount: 2, holdExpiresAt: heldOrder.holdExpiresAt },
  ]);
});

test("Enter again restores an expired hold as a draft", async () => {
  const { user, order } = await arrangeHeldOrder(server);
  await advanceClock(server, 31);
  await launchApp(server, { user, url: `/entries/${order.entries[0].id}` });

  await pressControl("Enter again");

  expect(await screen.findByText("Mia Tane · River Song")).toBeOnTheScreen();
});

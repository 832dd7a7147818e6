import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import { openAuthSessionAsync, WebBrowserResultType } from "expo-web-browser";
import { TEST_CARD_NUMBERS } from "@/dev/fake-card-tokenizer";
import {
  arrangeFamily,
  arrangeInvite,
  createExtra,
  createHeldOrder,
  listEntryStatuses,
} from "../support/entering";
import { advanceClock, createPaidEntry } from "../support/factories";
import {
  createTestAdapters,
  enterText,
  launchApp,
  pressControl,
  setUpServer,
} from "./support/app";
import { interceptRequests, setAirplaneMode } from "./support/network";
import {
  draftFirstSolo,
  loseNextResponse,
  openWizard,
  payByCard,
} from "./support/wizard";

jest.mock("expo-web-browser", () => ({
  ...jest.requireActual("expo-web-browser"),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const server = setUpServer();

async function arrangeHeldOrder() {
  const family = await arrangeFamily(server);
  const order = await createHeldOrder(family.user, family.section, {
    profileIds: [family.mia.id],
    title: "River Song",
  });
  return { ...family, order };
}

async function openPaymentSheet(adapters = createTestAdapters(server)) {
  const { user, order } = await arrangeHeldOrder();
  await launchApp(server, { user, url: `/orders/${order.id}`, adapters });
  await pressControl("Pay now");
  return { user, order };
}

/** Submits `decision` on the provider's page and follows its return link, as Android does. Null only closes the page. */
function answerInstalmentPage(
  orderId: string,
  decision: "approve" | "decline" | null,
) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
    if (decision) {
      await fetch(url, {
        method: "POST",
        headers: { "Content-Type": "application/x-www-form-urlencoded" },
        body: `decision=${decision}`,
      });
      router.navigate(`/payment-return?orderId=${orderId}`);
    }
    return { type: WebBrowserResultType.DISMISS };
  });
}

test("a declined card returns to the summary, and another card pays the same order", async () => {
  const family = await arrangeFamily(server);
  await openWizard(server, family);
  await draftFirstSolo();
  await pressControl("Choose how to pay");

  await payByCard(TEST_CARD_NUMBERS.declined);
  await screen.findByText(/^Your payment was declined.*still held/);
  await pressControl("Choose how to pay");
  await payByCard();
  await screen.findByText("1 entry confirmed");

  expect((await family.user.client.get("/orders")).items).toMatchObject([
    { state: "paid", paidMinor: 2500 },
  ]);
});

test("a payment whose response is lost is confirmed, and charged once", async () => {
  const { user, order } = await openPaymentSheet();
  loseNextResponse(/\/payments$/);

  await payByCard();

  await screen.findByText("1 entry confirmed");
  expect(await user.client.get(`/orders/${order.id}`)).toMatchObject({
    paidMinor: 2500,
    refundDueMinor: 0,
  });
});

test("trying an unanswered payment again sends the same idempotency key", async () => {
  await openPaymentSheet();
  const keys: string[] = [];
  interceptRequests(async (request, sendRequest) => {
    if (request.url.endsWith("/payments")) {
      keys.push(request.headers.get("idempotency-key"));
      if (keys.length === 1) throw new TypeError("Network request failed");
    }
    return sendRequest();
  });

  await payByCard();
  await screen.findByText(/you won’t be charged twice/);
  await pressControl("Pay $25.00");
  await screen.findByText("1 entry confirmed");

  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test("an approved instalment plan is confirmed although the browser reports a dismissal", async () => {
  const { order } = await openPaymentSheet();
  answerInstalmentPage(order.id, "approve");

  await pressControl(/^Instalments/, "radio");
  await pressControl("Continue to instalments");

  expect(await screen.findByText("1 entry confirmed")).toBeOnTheScreen();
});

test("after closing the instalment page, the order can be paid by card", async () => {
  const { user, order } = await openPaymentSheet();
  answerInstalmentPage(order.id, null);
  await pressControl(/^Instalments/, "radio");
  await pressControl("Continue to instalments");
  await screen.findByText(/^Your instalment plan isn’t confirmed yet/);

  await pressControl(/^Card/, "radio");
  await payByCard();
  await screen.findByText("1 entry confirmed");

  expect(await listEntryStatuses(user)).toEqual(["paid"]);
});

test("the payment return link opens the order, and does not pay it", async () => {
  const { user, order } = await arrangeHeldOrder();

  await launchApp(server, { user, url: `/payment-return?orderId=${order.id}` });

  expect(await screen.findByText("$25.00 to pay")).toBeOnTheScreen();
});

test("an issued invoice shows a reference that can be copied", async () => {
  const { user, order } = await openPaymentSheet();

  await pressControl(/^Bank transfer/, "radio");
  await pressControl("Get an invoice");
  await screen.findByText("Invoice issued");
  await pressControl("Copy Reference");

  const { bankReference } = await user.client.get(`/orders/${order.id}`);
  expect(setStringAsync).toHaveBeenCalledWith(bankReference);
});

test("an account with no name is asked for one with its invoice", async () => {
  const { user } = await openPaymentSheet();
  await pressControl(/^Bank transfer/, "radio");

  await enterText("Your name (optional)", "Hana Tane");
  await pressControl("Get an invoice");

  await screen.findByText("Invoice issued");
  expect((await user.client.get("/me")).displayName).toBe("Hana Tane");
});

test("without a card tokenizer, card is not offered", async () => {
  await openPaymentSheet({
    ...createTestAdapters(server),
    cardTokenizer: null,
  });

  await screen.findByRole("radio", { name: /^Bank transfer/ });

  expect(screen.queryByRole("radio", { name: /^Card/ })).toBeNull();
});

test("offline, paying is disabled with a message", async () => {
  await openPaymentSheet();
  await screen.findByLabelText("Card number");

  setAirplaneMode(true);

  await screen.findByText("You’re offline. Connect to pay.");
  expect(screen.getByRole("button", { name: "Pay $25.00" })).toBeDisabled();
});

test("a waitlist invitation is accepted and paid", async () => {
  const { user, entry } = await arrangeInvite(server);
  await launchApp(server, { user, url: `/entries/${entry.id}` });

  await pressControl("Accept and pay");
  await payByCard();
  await screen.findByText("1 entry confirmed");

  expect(await listEntryStatuses(user)).toEqual(["paid"]);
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

test("Enter again restores an expired hold as a draft", async () => {
  const { user, order } = await arrangeHeldOrder();
  await advanceClock(server, 31);
  await launchApp(server, { user, url: `/entries/${order.entries[0].id}` });

  await pressControl("Enter again");

  expect(await screen.findByText("Mia Tane · River Song")).toBeOnTheScreen();
});

test("after a lost order response, trying again holds the entry once", async () => {
  const family = await arrangeFamily(server);
  await openWizard(server, family);
  await draftFirstSolo();
  loseNextResponse(/\/orders$/);

  await pressControl("Choose how to pay");
  await screen.findByText(/^We can’t reach Sidestage to confirm your places/);
  await pressControl("Try again");
  await screen.findByLabelText("Card number");

  expect((await family.user.client.get("/orders")).items).toMatchObject([
    { state: "pending", itemCount: 1 },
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

import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import { openAuthSessionAsync, WebBrowserResultType } from "expo-web-browser";
import { Linking } from "react-native";
import { TEST_CARD_NUMBERS } from "@/dev/fake-card-tokenizer";
import {
  arrangeFamily,
  arrangeHeldOrder,
  listEntryStatuses,
  runAsVatHost,
  UK_COMPETITION,
} from "../support/entering";
import {
  createTestAdapters,
  enterText,
  launchApp,
  pressControl,
  setUpServer,
} from "./support/app";
import { interceptRequests, setAirplaneMode } from "./support/network";
import { loseNextResponse, openSummary, payByCard } from "./support/wizard";

jest.mock("expo-web-browser", () => ({
  ...jest.requireActual("expo-web-browser"),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const server = setUpServer();

async function openPaymentSheet(adapters = createTestAdapters(server)) {
  const { user, order } = await arrangeHeldOrder(server);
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
  await openSummary(server, family);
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

test("a declined instalment plan says so, and leaves the entry on hold", async () => {
  const { user, order } = await openPaymentSheet();
  answerInstalmentPage(order.id, "decline");

  await pressControl(/^Instalments/, "radio");
  await pressControl("Continue to instalments");

  await screen.findByText(/payment was declined/);
  expect(await listEntryStatuses(user)).toEqual(["unpaid"]);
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
  const { user, order } = await arrangeHeldOrder(server);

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

test("a VAT invoice above £250 is issued only with a billing address", () =>
  runAsVatHost(server, async () => {
    const { user, order } = await arrangeHeldOrder(server, {
      competition: { ...UK_COMPETITION, paymentMethods: ["invoice"] },
      section: { feeMinor: 25001 },
    });
    await launchApp(server, { user, url: `/orders/${order.id}` });
    await pressControl("Pay now");
    await pressControl("Get an invoice");
    await screen.findByText("Enter your name and address for the VAT invoice.");

    await enterText("Name and billing address", "Siân Jones, 1 High St, Bath");
    await pressControl("Get an invoice");

    expect(await screen.findByText("Invoice issued")).toBeOnTheScreen();
  }));

test("a zero total is confirmed without a payment step", async () => {
  const family = await arrangeFamily(server, { section: { feeMinor: 0 } });
  await openSummary(server, family);

  await pressControl("Confirm entries");

  await screen.findByText("There was nothing to pay.");
  expect(await listEntryStatuses(family.user)).toEqual(["paid"]);
});

test("without a card tokenizer, card is not offered", async () => {
  await openPaymentSheet({
    ...createTestAdapters(server),
    cardTokenizer: null,
  });

  await screen.findByRole("radio", { name: /^Bank transfer/ });

  expect(screen.queryByRole("radio", { name: /^Card/ })).toBeNull();
});

test("with no method that this build can use, the host can be emailed", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const { user, order } = await arrangeHeldOrder(server, {
    competition: { paymentMethods: ["card"] },
  });
  const adapters = { ...createTestAdapters(server), cardTokenizer: null };
  await launchApp(server, { user, url: `/orders/${order.id}`, adapters });
  await pressControl("Pay now");

  await pressControl("Contact the host");

  expect(openUrl).toHaveBeenCalledWith(
    "mailto:entries@harbour.example?subject=Harbour%20Dance%20Festival",
  );
});

test("offline, paying is disabled with a message", async () => {
  await openPaymentSheet();
  await screen.findByLabelText("Card number");

  setAirplaneMode(true);

  await screen.findByText("You’re offline. Connect to pay.");
  expect(screen.getByRole("button", { name: "Pay $25.00" })).toBeDisabled();
});

test("after a lost order response, trying again holds the entry once", async () => {
  const family = await arrangeFamily(server);
  await openSummary(server, family);
  loseNextResponse(/\/orders$/);

  await pressControl("Choose how to pay");
  await screen.findByText(/^We can’t reach Sidestage to confirm your places/);
  await pressControl("Try again");
  await screen.findByLabelText("Card number");

  expect((await family.user.client.get("/orders")).items).toMatchObject([
    { state: "pending", itemCount: 1 },
  ]);
});

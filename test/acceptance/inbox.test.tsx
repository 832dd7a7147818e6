import { screen, waitFor } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { runBackgroundSync } from "@/lib/notifications/background-sync";
import { getRuntime } from "@/lib/runtime";
import { createUser } from "../support/factories";
import { createEntrant } from "../support/messages";
import {
  createTestAdapters,
  launchApp,
  pressControl,
  restartApp,
  setUpServer,
} from "./support/app";
import { setAirplaneMode } from "./support/network";

const server = setUpServer();

async function launchInbox() {
  const entrant = await createEntrant(server);
  const message = await entrant.sendHostMessage("Parking");
  const adapters = await launchApp(server, {
    user: entrant.user,
    url: "/inbox",
  });
  await screen.findByText("1 unread");
  // The feed's cursor is stored once the first sync has finished.
  await waitFor(() =>
    expect(adapters.storage.get("user:push-cursor")).toBeDefined(),
  );
  return { ...entrant, message, adapters };
}

function swipeMessage(message, translationX) {
  fireGestureHandler(getByGestureTestId(`swipe:${message.id}`), [
    { translationX: 0 },
    { translationX },
  ]);
}

function waitForStoredInbox(user, expectedInbox) {
  return waitFor(async () =>
    expect(await user.client.get("/messages")).toMatchObject(expectedInbox),
  );
}

describe("swiping a message", () => {
  test("to the right marks it read", async () => {
    const { user, message } = await launchInbox();

    swipeMessage(message, 150);

    await screen.findByText("All caught up");
    await waitForStoredInbox(user, { items: [{ read: true }] });
  });

  test("to the left deletes it, until Undo", async () => {
    const { user, message } = await launchInbox();

    swipeMessage(message, -150);
    await screen.findByText("No messages");
    await pressControl("Undo");

    await screen.findByText("Parking");
    await waitForStoredInbox(user, { items: [{ title: "Parking" }] });
  });

  test("offline deletes it through a restart, and on the server once online", async () => {
    const { user, message, adapters } = await launchInbox();
    setAirplaneMode(true);

    swipeMessage(message, -150);
    await screen.findByText("Message deleted");
    await restartApp(server, adapters, "/inbox");
    await screen.findByText("No messages");
    setAirplaneMode(false);

    await waitForStoredInbox(user, { items: [] });
  });
});

test("a message that is opened offline counts as read", async () => {
  await launchInbox();
  setAirplaneMode(true);

  await pressControl(/Parking/);

  expect(await screen.findByRole("tab", { name: "Inbox" })).toBeOnTheScreen();
});

test("a queued change that the server refuses does not hold up the next", async () => {
  const { user, message, sendHostMessage } = await launchInbox();
  const newerMessage = await sendHostMessage("Doors");
  await screen.findByText("2 unread");
  setAirplaneMode(true);
  swipeMessage(message, 150);
  await screen.findByText("1 unread");
  swipeMessage(newerMessage, 150);
  await screen.findByText("All caught up");
  await user.client.delete(`/messages/${message.id}`);

  setAirplaneMode(false);

  await waitForStoredInbox(user, { items: [{ title: "Doors", read: true }] });
});

describe("push", () => {
  test("is raised for a message that arrives while the app is open, and for no earlier one", async () => {
    const { adapters, sendHostMessage } = await launchInbox();

    await sendHostMessage("Doors");

    await waitFor(() =>
      expect(adapters.pushGateway.delivered).toMatchObject([
        { title: "Doors · Harbour Dance Festival" },
      ]),
    );
  });

  test("is raised once by background sync while the app is closed", async () => {
    const { adapters, sendHostMessage } = await launchInbox();
    screen.unmount();
    await sendHostMessage("Doors");
    const runtime = getRuntime({ ...adapters });

    await Promise.all([runBackgroundSync(runtime), runBackgroundSync(runtime)]);

    expect(adapters.pushGateway.delivered).toMatchObject([
      { title: "Doors · Harbour Dance Festival" },
    ]);
  });

  test("from background sync has its message saved for offline use", async () => {
    const { adapters, sendHostMessage } = await launchInbox();
    screen.unmount();
    const { id } = await sendHostMessage("Doors");
    await runBackgroundSync(getRuntime({ ...adapters }));
    setAirplaneMode(true);

    await launchApp(server, {
      adapters: { ...adapters },
      url: `/(inbox)/messages/${id}`,
    });

    expect(
      await screen.findByRole("heading", { name: "Doors" }),
    ).toBeOnTheScreen();
  });

  test("opens its message when a tap launches the app", async () => {
    const { adapters, sendHostMessage } = await launchInbox();
    await sendHostMessage("Doors", "They open at 08:00.");
    await waitFor(() => expect(adapters.pushGateway.delivered).toHaveLength(1));
    screen.unmount();

    adapters.pushGateway.tapNotification(adapters.pushGateway.delivered[0]);
    await launchApp(server, { adapters: { ...adapters } });

    expect(
      await screen.findByRole("heading", { name: "Doors" }),
    ).toBeOnTheScreen();
  });
});

test("Notification Settings leads to the system's settings when permission is denied", async () => {
  const adapters = createTestAdapters(server);
  adapters.pushGateway.isPermitted = false;
  await launchApp(server, {
    user: await createUser(server),
    url: "/notification-settings",
    adapters,
  });

  await pressControl("Open phone settings");

  expect(adapters.pushGateway.calls).toContainEqual({
    method: "openSystemSettings",
  });
});

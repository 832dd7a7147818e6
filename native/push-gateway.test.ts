import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { startActivityAsync } from "expo-intent-launcher";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createPushGateway } from "./push-gateway";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual(
    "expo-notifications/build/NotificationChannelManager.types",
  ),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock("expo-background-task", () => ({
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({}));
jest.mock("expo-intent-launcher", () => ({
  ActivityAction: {
    REQUEST_SCHEDULE_EXACT_ALARM:
      "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
  },
  startActivityAsync: jest.fn(),
}));
jest.mock("expo-constants", () => ({
  expoConfig: { android: { package: "app.sidestage" } },
}));

const library = jest.mocked(Notifications);
const REMINDER = {
  id: "solo",
  title: "Mia is on at 14:00",
  body: "Main stage",
  url: "/schedule",
  fireAt: 1_815_184_200_000,
};
const TAP = {
  notification: { request: { content: { data: { url: "/schedule" } } } },
};

afterEach(() => jest.clearAllMocks());

test("shows a banner with sound while the app is open", async () => {
  createPushGateway();

  const [[{ handleNotification }]] = library.setNotificationHandler.mock.calls;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test("register creates Android's channels before it asks for permission", async () => {
  let channelIdsAtPrompt;
  library.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelIdsAtPrompt = library.setNotificationChannelAsync.mock.calls.map(
      ([id]) => id,
    );
  });

  await createPushGateway().register("token");

  expect(channelIdsAtPrompt).toEqual(
    Platform.select({ android: ["reminders", "updates"], ios: [] }),
  );
});

test("register starts background sync", async () => {
  await createPushGateway().register("token");

  expect(registerTaskAsync).toHaveBeenCalledWith("background-sync", {
    minimumInterval: 15,
  });
});

test("unregister leaves nothing pending, shown or running", async () => {
  await createPushGateway().unregister();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(unregisterTaskAsync).toHaveBeenCalledWith("background-sync");
});

test.each([
  [{ status: "granted", granted: true }, true],
  [{ status: "denied", granted: true }, false],
  [{ status: "undetermined", granted: false }, false],
])("hasPermission reads %j as %s", async (permissions, expectedResult) => {
  library.getPermissionsAsync.mockResolvedValueOnce(permissions);

  expect(await createPushGateway().hasPermission()).toBe(expectedResult);
});

test("schedule sets a time-sensitive date trigger under the reminder's id", async () => {
  await createPushGateway().schedule(REMINDER);

  expect(library.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    identifier: "solo",
    content: { interruptionLevel: "timeSensitive" },
    trigger: { type: "date", date: 1_815_184_200_000, channelId: "reminders" },
  });
});

test("listPendingReminders returns a reminder as it was scheduled", async () => {
  const gateway = createPushGateway();
  await gateway.schedule(REMINDER);
  library.getAllScheduledNotificationsAsync.mockResolvedValueOnce(
    library.scheduleNotificationAsync.mock.calls[0],
  );

  expect(await gateway.listPendingReminders()).toEqual([REMINDER]);
});

test("cancel removes the reminder by id", async () => {
  await createPushGateway().cancel("solo");

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith("solo");
});

test("present uses the updates channel, with no date", async () => {
  await createPushGateway().present(REMINDER);

  expect(library.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
    channelId: "updates",
  });
});

describe("subscribeToTaps", () => {
  test("reports a tap while the app runs", () => {
    const listener = jest.fn();
    createPushGateway().subscribeToTaps(listener);

    library.addNotificationResponseReceivedListener.mock.calls[0][0](TAP);

    expect(listener.mock.calls).toEqual([["/schedule"]]);
  });

  test("reports the tap that launched the app, once", () => {
    const listener = jest.fn();
    library.getLastNotificationResponse.mockReturnValue(TAP);
    library.clearLastNotificationResponse.mockImplementationOnce(() =>
      library.getLastNotificationResponse.mockReturnValue(null),
    );
    const gateway = createPushGateway();

    gateway.subscribeToTaps(listener);
    gateway.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([["/schedule"]]);
  });
});

describe("openExactAlarmSettings", () => {
  function createGatewayOn(system, version) {
    jest.replaceProperty(Platform, "OS", system);
    jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    return createPushGateway();
  }

  afterEach(() => jest.restoreAllMocks());

  test.each([
    ["ios", "26.0"],
    ["android", 30],
  ])("is null on %s %s", (system, version) => {
    expect(createGatewayOn(system, version).openExactAlarmSettings).toBeNull();
  });

  test("opens the app's own alarm setting from Android 12", async () => {
    await createGatewayOn("android", 31).openExactAlarmSettings();

    expect(startActivityAsync).toHaveBeenCalledWith(
      "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
      { data: "package:app.sidestage" },
    );
  });
});

import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import type {
  LocalNotification,
  PushGateway,
  Reminder,
} from "@/lib/notifications/push-gateway";
import { BACKGROUND_SYNC_TASK_NAME } from "./background-sync";

const REMINDER_CHANNEL_ID = "reminders";
const UPDATE_CHANNEL_ID = "updates";
/** The shortest interval that either system accepts. */
const BACKGROUND_SYNC_INTERVAL_MINUTES = 15;
/** From Android 12, an alarm without the exact-alarm permission can be an hour late. */
const EXACT_ALARM_API_LEVEL = 31;

export function createPushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const needsExactAlarmPermission =
    Platform.OS === "android" && Platform.Version >= EXACT_ALARM_API_LEVEL;
  return {
    register: registerDevice,
    unregister: unregisterDevice,
    hasPermission,
    schedule: scheduleReminder,
    cancel: Notifications.cancelScheduledNotificationAsync,
    listPendingReminders,
    present: presentNotification,
    subscribeToTaps,
    openSystemSettings: () => Linking.openSettings(),
    openExactAlarmSettings: needsExactAlarmPermission
      ? openExactAlarmSettings
      : null,
  };
}

/** Local notifications involve no server, so the session token is not needed. */
async function registerDevice(): Promise<void> {
  // Android 13 shows its permission prompt only once a channel exists.
  if (Platform.OS === "android") await createChannels();
  await Notifications.requestPermissionsAsync();
  await registerTaskAsync(BACKGROUND_SYNC_TASK_NAME, {
    minimumInterval: BACKGROUND_SYNC_INTERVAL_MINUTES,
  });
}

async function createChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: "Reminders",
    description: "Before you’re on stage, and before entries open",
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(UPDATE_CHANNEL_ID, {
    name: "Messages and updates",
    description: "Host messages, schedules, results and new competitions",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function unregisterDevice(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  await unregisterTaskAsync(BACKGROUND_SYNC_TASK_NAME);
}

async function hasPermission(): Promise<boolean> {
  // On Android, `granted` ignores the app's notification switch, and `status` does not.
  const { status } = await Notifications.getPermissionsAsync();
  return status === "granted";
}

async function scheduleReminder({
  id,
  title,
  body,
  url,
  fireAt,
}: Reminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      // iOS reports a date trigger as an interval, so `fireAt` is read back from here.
      data: { url, fireAt },
      sound: true,
      interruptionLevel: "timeSensitive",
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: REMINDER_CHANNEL_ID,
    },
  });
}

async function listPendingReminders(): Promise<Reminder[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    title: content.title ?? "",
    body: content.body ?? "",
    url: String(content.data?.url),
    fireAt: Number(content.data?.fireAt),
  }));
}

async function presentNotification({
  id,
  title,
  body,
  url,
}: LocalNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { url }, sound: true },
    trigger: { channelId: UPDATE_CHANNEL_ID },
  });
}

function subscribeToTaps(listener: (url: string) => void): () => void {
  function handleResponse(
    response: Notifications.NotificationResponse | null,
  ): void {
    const url = response?.notification.request.content.data?.url;
    if (typeof url !== "string") return;
    // An uncleared response would be reported again to the next subscriber.
    Notifications.clearLastNotificationResponse();
    listener(url);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}

import type {
  LocalNotification,
  PushGateway,
  Reminder,
} from "@/lib/notifications/push-gateway";

interface RecordedCall {
  method: keyof PushGateway;
  argument?: string | LocalNotification;
}

export interface FakePushGateway extends PushGateway {
  /** Every call that changes the device, in order. */
  calls: RecordedCall[];
  /** The notifications that the user has been shown, in order. */
  delivered: LocalNotification[];
  isPermitted: boolean;
  /** Delivers the reminders that are due at `now`, as the system would. */
  deliverDueReminders(now: number): void;
  tapNotification(notification: LocalNotification): void;
}

export function createFakePushGateway(): FakePushGateway {
  const pendingReminders = new Map<string, Reminder>();
  let tapListener: ((url: string) => void) | undefined;
  let launchUrl: string | undefined;

  const gateway: FakePushGateway = {
    calls: [],
    delivered: [],
    isPermitted: true,
    async register(token) {
      gateway.calls.push({ method: "register", argument: token });
    },
    async unregister() {
      gateway.calls.push({ method: "unregister" });
      pendingReminders.clear();
    },
    hasPermission: async () => gateway.isPermitted,
    async schedule(reminder) {
      gateway.calls.push({ method: "schedule", argument: reminder });
      pendingReminders.set(reminder.id, reminder);
    },
    async cancel(id) {
      gateway.calls.push({ method: "cancel", argument: id });
      pendingReminders.delete(id);
    },
    listPendingReminders: async () => [...pendingReminders.values()],
    async present(notification) {
      gateway.calls.push({ method: "present", argument: notification });
      gateway.delivered.push(notification);
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchUrl) listener(launchUrl);
      launchUrl = undefined;
      return () => {
        tapListener = undefined;
      };
    },
    async openSystemSettings() {
      gateway.calls.push({ method: "openSystemSettings" });
    },
    openExactAlarmSettings: null,
    deliverDueReminders(now) {
      for (const reminder of pendingReminders.values()) {
        if (reminder.fireAt > now) continue;
        pendingReminders.delete(reminder.id);
        gateway.delivered.push(reminder);
      }
    },
    tapNotification({ url }) {
      if (tapListener) tapListener(url);
      else launchUrl = url;
    },
  };
  return gateway;
}

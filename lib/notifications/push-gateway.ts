export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  url: string;
}

export interface Reminder extends LocalNotification {
  /** Epoch milliseconds. */
  fireAt: number;
}

export interface PushGateway {
  /**
   * Prepares the device for the session that `token` identifies: creates the channels, starts
   * background sync and asks for permission.
   */
  register(token: string): Promise<void>;
  /** Stops background sync, and removes every pending and delivered notification. */
  unregister(): Promise<void>;
  hasPermission(): Promise<boolean>;
  /** `reminder.fireAt` must be in the future. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  listPendingReminders(): Promise<Reminder[]>;
  /** Shows the notification now. */
  present(notification: LocalNotification): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (url: string) => void): () => void;
  openSystemSettings(): Promise<void>;
  /** Null where reminders are punctual without a further permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

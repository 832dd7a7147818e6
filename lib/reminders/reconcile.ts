import type { PushGateway, Reminder } from "@/lib/notifications/push-gateway";

/** iOS truncates a trigger to whole seconds, and throws for one that is then not in the future. */
const MIN_DELAY_MS = 2000;

function isSameReminder(first: Reminder, second: Reminder): boolean {
  return (
    first.fireAt === second.fireAt &&
    first.title === second.title &&
    first.body === second.body
  );
}

/**
 * Makes the device's pending reminders equal to `plannedReminders`. `isForced` also schedules the
 * unchanged ones: Android drops alarms on a force stop, and keeps old ones inexact after the
 * exact-alarm permission is granted, while it still lists both as pending.
 */
export async function reconcileReminders(
  gateway: PushGateway,
  plannedReminders: Reminder[],
  isForced: boolean,
): Promise<void> {
  const pendingReminders = await gateway.listPendingReminders();
  const plannedIds = new Set(plannedReminders.map(({ id }) => id));

  for (const { id, fireAt } of pendingReminders) {
    // An overdue reminder is an inexact alarm that has yet to fire.
    if (!plannedIds.has(id) && fireAt > Date.now()) await gateway.cancel(id);
  }
  for (const reminder of plannedReminders) {
    const isPending = pendingReminders.some(
      (pending) =>
        pending.id === reminder.id && isSameReminder(pending, reminder),
    );
    if (isPending && !isForced) continue;
    await gateway.schedule({
      ...reminder,
      fireAt: Math.max(reminder.fireAt, Date.now() + MIN_DELAY_MS),
    });
  }
}

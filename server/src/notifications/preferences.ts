import type { Context } from "../context.ts";
import { findChannels, replacePreference } from "./preference-repository.ts";
import {
  notificationTypeSchema,
  type Channels,
  type NotificationType,
  type Preference,
} from "./schemas.ts";

export function getPreference(
  context: Context,
  userId: string,
  type: NotificationType,
): Preference {
  // A family can have dozens of on-stage reminders a day, which would flood an inbox.
  const isOnByDefault = type !== "on_stage";
  const channels = findChannels(context.database, userId, type) ?? {
    push: true,
    email: isOnByDefault,
    inApp: isOnByDefault,
  };
  return { type, ...channels };
}

export function getPreferences(context: Context, userId: string): Preference[] {
  return notificationTypeSchema.options.map((type) =>
    getPreference(context, userId, type),
  );
}

export function editPreference(
  context: Context,
  userId: string,
  type: NotificationType,
  changes: Partial<Channels>,
): Preference {
  return context.database.transaction(() => {
    const preference = { ...getPreference(context, userId, type), ...changes };
    replacePreference(context.database, userId, preference);
    context.realtime.invalidateUser(userId, ["account"]);
    return preference;
  });
}

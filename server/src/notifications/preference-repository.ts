import type { Database } from "../database/database.ts";
import type { Row } from "../database/row.ts";
import type { Channels, NotificationType, Preference } from "./schemas.ts";

export function findChannels(
  database: Database,
  userId: string,
  type: NotificationType,
): Channels | undefined {
  const row = database.get<Row<Channels>>(
    `SELECT push, email, inApp FROM notification_preferences
     WHERE userId = :userId AND type = :type`,
    { userId, type },
  );
  return (
    row && {
      push: Boolean(row.push),
      email: Boolean(row.email),
      inApp: Boolean(row.inApp),
    }
  );
}

export function replacePreference(
  database: Database,
  userId: string,
  preference: Preference,
): void {
  database.run(
    `INSERT OR REPLACE INTO notification_preferences (userId, type, push, email, inApp)
     VALUES (:userId, :type, :push, :email, :inApp)`,
    { ...preference, userId },
  );
}

export function deletePreferences(database: Database, userId: string): void {
  database.run("DELETE FROM notification_preferences WHERE userId = :userId", {
    userId,
  });
}

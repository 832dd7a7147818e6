import { deleteAlertData } from "../alerts/service.ts";
import { consumeEmailCode } from "../auth/email-codes.ts";
import { deleteIdentityData } from "../auth/revocations.ts";
import { deleteUserData, getUser, getUserByEmail } from "../auth/service.ts";
import type { Context } from "../context.ts";
import { deleteFavouritesData } from "../favourites/service.ts";
import { deleteFileData } from "../files/service.ts";
import { deleteNotificationData } from "../notifications/service.ts";
import { deleteProfileData } from "../profiles/service.ts";

/** Keeps payment records, and past entries without their names. */
export function deleteAccount(context: Context, userId: string): void {
  context.database.transaction(() => {
    const user = getUser(context, userId);
    deleteProfileData(context, userId);
    deleteFavouritesData(context, userId);
    deleteAlertData(context, userId);
    deleteNotificationData(context, userId);
    deleteFileData(context, userId);
    deleteIdentityData(context, userId);
    deleteUserData(context, user);
  });
  // The write-ahead log holds earlier versions of the deleted rows until it is truncated.
  context.database.connection.pragma("wal_checkpoint(TRUNCATE)");
}

export function deleteAccountWithCode(
  context: Context,
  email: string,
  code: string,
): void {
  consumeEmailCode(context, email, code);
  deleteAccount(context, getUserByEmail(context, email).id);
}

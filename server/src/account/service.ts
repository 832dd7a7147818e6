import { deleteAlertData } from "../alerts/service.ts";
import { consumeEmailCode } from "../auth/email-codes.ts";
import { deleteIdentityData } from "../auth/revocations.ts";
import { deleteUserData, getUser, getUserByEmail } from "../auth/service.ts";
import type { Context } from "../context.ts";
import { deleteEntryData } from "../entries/service.ts";
import { deleteFavouritesData } from "../favourites/service.ts";
import { deleteFileData } from "../files/service.ts";
import { deleteMailData } from "../mail/outbox.ts";
import { deleteNotificationData } from "../notifications/service.ts";
import { deleteOrderData } from "../orders/service.ts";
import { withdrawFutureEntries } from "../orders/withdrawals.ts";
import { deletePreparationData } from "../preparation/pairing.ts";
import { deleteProfileData } from "../profiles/service.ts";
import { deleteResultData } from "../results/service.ts";
import { deleteScheduleData } from "../schedule/service.ts";
import { deleteWaiverData } from "../waivers/service.ts";

/** Keeps payment records, and past entries without their names. */
export function deleteAccount(context: Context, userId: string): void {
  context.database.transaction(() => {
    const user = getUser(context, userId);
    // Withdrawing can store messages and mail, so it comes before their deletion.
    withdrawFutureEntries(context, userId);
    deleteOrderData(context, userId);
    deleteResultData(context, userId);
    deleteScheduleData(context, userId);
    deletePreparationData(context, userId);
    deleteWaiverData(context, userId);
    deleteEntryData(context, userId);
    // Entries and waivers no longer refer to the files.
    deleteFileData(context, userId);
    deleteProfileData(context, userId);
    deleteFavouritesData(context, userId);
    deleteAlertData(context, userId);
    deleteNotificationData(context, userId);
    deleteMailData(context, userId, user.email);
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

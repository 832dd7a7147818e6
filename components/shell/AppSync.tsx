import { useDeviceStateSync, useSocketSync } from "@/lib/api/connectivity";
import { useFavouriteSync } from "@/lib/favourites/sync";
import { useFileCleanup } from "@/lib/files/cleanup";
import { useNotificationSync } from "@/lib/notifications/sync";
import { useScheduleSync } from "@/lib/schedule/sync";
import { useSignInOnExpiry } from "@/lib/session/hooks";
import { useTicketPrefetch } from "@/lib/tickets/prefetch";

/** Work that continues whichever screen is open. */
export default function AppSync(): null {
  useDeviceStateSync();
  useSocketSync();
  useSignInOnExpiry();
  useFavouriteSync();
  useScheduleSync();
  useNotificationSync();
  useTicketPrefetch();
  useFileCleanup();
  return null;
}

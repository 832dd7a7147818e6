import { useDeviceStateSync, useSocketSync } from "@/lib/api/connectivity";
import { useFavouriteSync } from "@/lib/favourites/sync";
import { useFileCleanup } from "@/lib/files/cleanup";
import { useNotificationSync } from "@/lib/notifications/sync";
import { useOfflinePrefetch } from "@/lib/offline-prefetch";
import { useScheduleSync } from "@/lib/schedule/sync";
import { useSignInOnExpiry } from "@/lib/session/hooks";

/** Work that continues whichever screen is open. */
export default function AppSync(): null {
  useDeviceStateSync();
  useSocketSync();
  useSignInOnExpiry();
  useFavouriteSync();
  useScheduleSync();
  useNotificationSync();
  useOfflinePrefetch();
  useFileCleanup();
  return null;
}

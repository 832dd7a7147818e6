import { useChangeQueue } from "@/lib/api/change-queue";
import { useDeviceStateSync, useSocketSync } from "@/lib/api/connectivity";
import { favouriteQueue } from "@/lib/favourites/queue";
import { useFileCleanup } from "@/lib/files/cleanup";
import { inboxQueue } from "@/lib/inbox/queue";
import { useNotificationSync } from "@/lib/notifications/sync";
import { useOfflinePrefetch } from "@/lib/offline-prefetch";
import { useScheduleSync } from "@/lib/schedule/sync";
import { useSignInOnExpiry } from "@/lib/session/hooks";

/** Work that continues whichever screen is open. */
export default function AppSync(): null {
  useDeviceStateSync();
  useSocketSync();
  useSignInOnExpiry();
  useChangeQueue(favouriteQueue);
  useChangeQueue(inboxQueue);
  useScheduleSync();
  useNotificationSync();
  useOfflinePrefetch();
  useFileCleanup();
  return null;
}

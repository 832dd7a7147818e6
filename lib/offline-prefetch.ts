import { useOrderPrefetch } from "@/lib/orders/prefetch";
import { useProfiles } from "@/lib/profiles/queries";
import { useResultSync } from "@/lib/results/sync";
import { useTickets } from "@/lib/tickets/queries";

/** Keeps the account's lists stored on the phone, so that they open offline without ever having been viewed. */
export function useOfflinePrefetch(): void {
  useTickets();
  useProfiles();
  useOrderPrefetch();
  useResultSync();
}

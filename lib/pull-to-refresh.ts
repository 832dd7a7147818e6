import { onlineManager } from "@tanstack/react-query";
import { useState } from "react";

interface PullToRefresh {
  refreshing: boolean;
  onRefresh(): void;
}

/** Props for a FlashList or RefreshControl. The spinner shows for a pull, not a background refetch. */
export function usePullToRefresh(
  refresh?: () => Promise<unknown>,
): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);

  async function runRefresh(): Promise<void> {
    setRefreshing(true);
    try {
      // An offline refetch stays paused, and would keep the spinner until the network returns.
      await (onlineManager.isOnline() ? refresh?.() : undefined);
    } finally {
      setRefreshing(false);
    }
  }

  return { refreshing, onRefresh: () => void runRefresh() };
}

import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useNow } from "@/lib/clock";
import { formatCount } from "@/lib/text";
import { formatMinutesAndSeconds } from "@/lib/time";
import { invalidateOrders } from "./queries";

const OVERDUE_REFETCH_SECONDS = 5;

/** Counts down to a hold's or an invite's deadline, then refetches until the server has ended it. */
export function useSecondsUntil(deadline: string): number {
  const queryClient = useQueryClient();
  const remainingSeconds = (Date.parse(deadline) - useNow(1000)) / 1000;
  const refetchIndex =
    remainingSeconds > 0
      ? null
      : Math.floor(-remainingSeconds / OVERDUE_REFETCH_SECONDS);

  useEffect(() => {
    if (refetchIndex !== null) invalidateOrders(queryClient);
  }, [refetchIndex, queryClient]);

  return Math.max(0, remainingSeconds);
}

/** `31 hours` or `1 hour`, and `59:30` within the last hour, each rounded down. */
export function formatTimeLeft(seconds: number): string {
  const hourCount = Math.floor(seconds / 3600);
  return hourCount > 0
    ? formatCount(hourCount, "hour")
    : formatMinutesAndSeconds(Math.floor(seconds));
}

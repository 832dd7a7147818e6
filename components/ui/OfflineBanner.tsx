import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useIsOnline } from "@/lib/api/connectivity";
import { joinParts } from "@/lib/text";
import { formatUpdatedAt } from "@/lib/time";
import Notice from "./Notice";

export type BannerQuery = Pick<
  UseQueryResult,
  "dataUpdatedAt" | "isRefetchError"
>;

/** Marks cached content while the device is offline or the last refresh of `query` failed. */
export default function OfflineBanner({
  query,
}: {
  query?: BannerQuery;
}): ReactElement | null {
  const isOnline = useIsOnline();
  if (isOnline && !query?.isRefetchError) return null;
  const cause = isOnline ? "Can’t refresh" : "You’re offline";
  const age = query?.dataUpdatedAt
    ? formatUpdatedAt(query.dataUpdatedAt)
    : null;
  return (
    <Notice
      isBanner
      tone="warning"
      icon="offline"
      message={joinParts(cause, age)}
    />
  );
}

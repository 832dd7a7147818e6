import { useEffect } from "react";
import { useRuntime, type Runtime } from "@/lib/runtime";
import {
  createOrderQuery,
  useOrders,
  type Order,
  type OrderSummary,
} from "./queries";

const RECENT_ORDER_COUNT = 50;

/** A change to any of these makes a stored order misleading. */
const COMPARED_FIELDS = [
  "state",
  "itemCount",
  "totalMinor",
  "paidMinor",
  "refundDueMinor",
  "refundedMinor",
  "holdExpiresAt",
  "invoiceNumber",
  "isOverdue",
] as const;

/** Fetches, one at a time, each unpaid or recent order whose cached copy is missing or outdated. */
export async function prefetchOrders(
  { api, queryClient }: Runtime,
  summaries: OrderSummary[],
  signal: AbortSignal,
): Promise<void> {
  const selectedSummaries = summaries.filter(
    ({ state }, index) => state === "pending" || index < RECENT_ORDER_COUNT,
  );
  for (const summary of selectedSummaries) {
    if (signal.aborted) return;
    const query = createOrderQuery(api, summary.id);
    const cachedOrder = queryClient.getQueryData<Order>(query.queryKey);
    const isCurrent = COMPARED_FIELDS.every(
      (field) => cachedOrder?.[field] === summary[field],
    );
    if (!isCurrent) await queryClient.prefetchQuery({ ...query, staleTime: 0 });
  }
}

/** Keeps the list of orders and their details stored, so that bank details open offline. */
export function useOrderPrefetch(): void {
  const runtime = useRuntime();
  const { data: summaries, dataUpdatedAt } = useOrders();
  useEffect(() => {
    if (!summaries) return;
    const controller = new AbortController();
    void prefetchOrders(runtime, summaries, controller.signal);
    return () => controller.abort();
    // With `dataUpdatedAt`, a failed prefetch is repeated after the list's next fetch.
  }, [runtime, summaries, dataUpdatedAt]);
}

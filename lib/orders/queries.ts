import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { readResponse, type Api } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useApi, useRuntime, type Runtime } from "@/lib/runtime";
import { useIsSignedIn } from "@/lib/session/hooks";
import { useIdempotentAttempt } from "./idempotency";

export type Order = Schemas["Order"];
export type OrderSummary = Schemas["OrderSummary"];
export type ExtraSelection = Schemas["DraftEntry"]["extras"][number];

const INSTALMENT_POLL_INTERVAL_MS = 5000;

function getOrderQueryKey(
  id: string | null,
): readonly ["user", "orders", ...unknown[]] {
  return ["user", "orders", "detail", id];
}

export function fetchOrder(api: Api, id: string): Promise<Order> {
  return readResponse(api.GET("/orders/{id}", { params: { path: { id } } }));
}

export function createOrderQuery(
  api: Api,
  id: string | null,
): {
  queryKey: ReturnType<typeof getOrderQueryKey>;
  queryFn(): Promise<Order>;
} {
  return {
    queryKey: getOrderQueryKey(id),
    queryFn: () => fetchOrder(api, id ?? ""),
  };
}

/** Newest first. */
export function useOrders(): UseQueryResult<OrderSummary[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["user", "orders", "list"],
    queryFn: async () => (await readResponse(api.GET("/orders"))).items,
    enabled: useIsSignedIn(),
  });
}

export function useOrder(id: string | null): UseQueryResult<Order> {
  const api = useApi();
  return useQuery({
    ...createOrderQuery(api, id),
    enabled: useIsSignedIn() && id !== null,
    // Each read makes the server ask the instalment provider for its decision.
    refetchInterval: ({ state }) =>
      state.data?.redirectUrl ? INSTALMENT_POLL_INTERVAL_MS : false,
  });
}

/** Refetches everything that an order's state affects. */
export function invalidateOrders(queryClient: QueryClient): void {
  for (const resource of ["orders", "entries", "tickets"] as const) {
    void queryClient.invalidateQueries({ queryKey: ["user", resource] });
  }
}

/** Shows a changed order at once, then refetches what depends on it, such as sections' availability. */
export function applyOrderUpdate(queryClient: QueryClient, order: Order): void {
  queryClient.setQueryData(getOrderQueryKey(order.id), order);
  invalidateOrders(queryClient);
  void queryClient.invalidateQueries({
    queryKey: ["public", "competition", order.competitionId],
  });
}

export async function cancelOrder(
  { api, queryClient }: Runtime,
  id: string,
): Promise<void> {
  const order = await readResponse(
    api.POST("/orders/{id}/cancellation", { params: { path: { id } } }),
  );
  applyOrderUpdate(queryClient, order);
}

export function useCancelOrder(
  id: string,
): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: () => cancelOrder(runtime, id) });
}

export function useAcceptInvite(
  entryId: string,
  onAccepted: (order: Order) => void,
): UseMutationResult<Order, Error, void> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () =>
      readResponse(
        api.POST("/entries/{id}/invite/acceptance", {
          params: { path: { id: entryId } },
        }),
      ),
    onSuccess(order) {
      applyOrderUpdate(queryClient, order);
      onAccepted(order);
    },
    onError: () => invalidateOrders(queryClient),
  });
}

export function useOrderExtras(
  entryId: string,
): UseMutationResult<Order, Error, ExtraSelection[]> {
  const { api, queryClient } = useRuntime();
  const runAttempt = useIdempotentAttempt();
  return useMutation({
    mutationFn: (extras: ExtraSelection[]) =>
      runAttempt(
        extras,
        (key) => () =>
          readResponse(
            api.POST("/entries/{id}/extras", {
              params: {
                path: { id: entryId },
                header: { "idempotency-key": key },
              },
              body: { extras },
            }),
          ),
      ),
    onSuccess: (order) => applyOrderUpdate(queryClient, order),
  });
}

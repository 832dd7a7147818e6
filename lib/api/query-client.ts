import { QueryClient } from "@tanstack/react-query";
import { hasErrorCode } from "./errors";
import type { Schemas } from "./types";

declare module "@tanstack/react-query" {
  interface Register {
    /** `user` queries are erased with the session, and `user:invalidate` names their resource. */
    queryKey:
      | readonly ["public", string, ...unknown[]]
      | readonly ["user", Schemas["UserResource"]?, ...unknown[]];
    queryMeta: { isTransient?: boolean };
  }
}

/** TanStack Query pauses an offline fetch, and a retry in the background, until the app opens. */
export const BACKGROUND_FETCH_OPTIONS = {
  staleTime: 0,
  networkMode: "always",
  retry: false,
} as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        // Collecting a query would also remove its stored copy, which offline use depends on.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < 1 &&
          hasErrorCode(error, "server_unreachable", "internal_error"),
      },
      // The default pauses an offline mutation and replays it later, which must never happen to a payment.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

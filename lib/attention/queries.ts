import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { readResponse } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/runtime";
import { useIsSignedIn } from "@/lib/session/hooks";

export type AttentionItem = Schemas["AttentionItem"];

/** Keyed under `entries`, because every change to an item invalidates that resource. */
export function useAttentionItems(): UseQueryResult<AttentionItem[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["user", "entries", "attention"],
    queryFn: async () =>
      (await readResponse(api.GET("/attention-items"))).items,
    enabled: useIsSignedIn(),
  });
}

export function useAttentionCount(): number {
  return useAttentionItems().data?.length ?? 0;
}

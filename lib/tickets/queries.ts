import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { readResponse } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/runtime";
import { useIsSignedIn } from "@/lib/session/hooks";

export type Ticket = Schemas["Ticket"];
export type TicketOffer = Schemas["TicketOffer"];

export function useTickets(): UseQueryResult<Ticket[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["user", "tickets"],
    queryFn: async () => (await readResponse(api.GET("/tickets"))).items,
    enabled: useIsSignedIn(),
  });
}

export function useTicketOffer(
  competitionId: string,
): UseQueryResult<TicketOffer> {
  const api = useApi();
  return useQuery({
    // Under the competition's key, so that a change to an order refreshes what is left.
    queryKey: ["public", "competition", competitionId, "ticket-offer"],
    queryFn: () =>
      readResponse(
        api.GET("/competitions/{id}/ticket-types", {
          params: { path: { id: competitionId } },
        }),
      ),
    staleTime: 0,
  });
}

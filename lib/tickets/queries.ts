import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { readResponse } from "../api/client";
import type { Schemas } from "../api/types";
import { useApi } from "../runtime";
import { useIsSignedIn } from "../session/hooks";

export type Ticket = Schemas["Ticket"];
export type TicketOffer = Schemas["TicketOffer"];

export const TICKETS_QUERY_KEY = ["user", "tickets"] as const;
export const TICKET_OFFERS_QUERY_KEY = ["public", "ticket-offers"] as const;

export function useTickets(): UseQueryResult<Ticket[]> {
  const api = useApi();
  return useQuery({
    queryKey: TICKETS_QUERY_KEY,
    queryFn: async () => (await readResponse(api.GET("/tickets"))).items,
    enabled: useIsSignedIn(),
  });
}

export function useTicketOffer(
  competitionId: string,
): UseQueryResult<TicketOffer> {
  const api = useApi();
  return useQuery({
    queryKey: [...TICKET_OFFERS_QUERY_KEY, competitionId],
    queryFn: () =>
      readResponse(
        api.GET("/competitions/{id}/ticket-types", {
          params: { path: { id: competitionId } },
        }),
      ),
    staleTime: 0,
  });
}

import type { QueryClient, QueryFunctionContext } from "@tanstack/react-query";
import { readResponse, type Api } from "@/lib/api/client";
import {
  createCompetitionQuery,
  type Competition,
} from "@/lib/competitions/queries";
import type { Schedule } from "./items";

interface ScheduleQuery {
  queryKey: readonly ["public", "schedule", string];
  queryFn(context: QueryFunctionContext): Promise<Schedule | null>;
}

/** A publication is permanent, so only a competition that is not known to have one is requested again. */
async function isSchedulePublished(
  api: Api,
  queryClient: QueryClient,
  id: string,
): Promise<boolean> {
  const { queryKey } = createCompetitionQuery(api, id);
  const cached = queryClient.getQueryData<Competition>(queryKey);
  if (cached?.scheduleStatus === "published") return true;
  // `fetchQuery` would share a request that is under way, which can predate the publication.
  const competition = await readResponse(
    api.GET("/competitions/{id}", { params: { path: { id } } }),
  );
  queryClient.setQueryData(queryKey, competition);
  return competition.scheduleStatus === "published";
}

/** The data is null until the host publishes. Its items are in no particular order. */
export function createScheduleQuery(api: Api, id: string): ScheduleQuery {
  return {
    queryKey: ["public", "schedule", id],
    async queryFn({ client, queryKey }) {
      const cachedBefore = client.getQueryData<Schedule | null>(queryKey);
      if (!cachedBefore && !(await isSchedulePublished(api, client, id)))
        return null;
      const fetched = await readResponse(
        api.GET("/competitions/{id}/schedule", { params: { path: { id } } }),
      );
      const cached = client.getQueryData<Schedule | null>(queryKey);
      // An event that was applied during the request can be newer than the response.
      const isSuperseded =
        cached && cached !== cachedBefore && cached.revision > fetched.revision;
      return isSuperseded ? cached : fetched;
    },
  };
}

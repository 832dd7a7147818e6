import type { QueryFunctionContext } from "@tanstack/react-query";
import { readResponse, type Api } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import type { Schedule } from "./items";

interface ScheduleQuery {
  queryKey: readonly ["public", "schedule", string];
  queryFn(context: QueryFunctionContext): Promise<Schedule | null>;
}

async function fetchSchedule(api: Api, id: string): Promise<Schedule | null> {
  try {
    return await readResponse(
      api.GET("/competitions/{id}/schedule", { params: { path: { id } } }),
    );
  } catch (error) {
    if (hasErrorCode(error, "schedule_not_published")) return null;
    throw error;
  }
}

/** The data is null until the host publishes. Its items are in no particular order. */
export function createScheduleQuery(
  api: Api,
  competitionId: string,
): ScheduleQuery {
  return {
    queryKey: ["public", "schedule", competitionId],
    async queryFn({ client, queryKey }) {
      const cachedBefore = client.getQueryData<Schedule | null>(queryKey);
      const fetched = await fetchSchedule(api, competitionId);
      const cached = client.getQueryData<Schedule | null>(queryKey);
      // An event that was applied during the request can be newer than the response.
      const isOvertaken =
        cached &&
        cached !== cachedBefore &&
        cached.revision > (fetched?.revision ?? 0);
      return isOvertaken ? cached : fetched;
    },
  };
}

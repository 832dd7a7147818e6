import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { readResponse, type Api } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { useApi, useRuntime } from "@/lib/runtime";
import { useIsSignedIn } from "@/lib/session/hooks";

export type EntryResult = Schemas["EntryResult"];
export type Result = Schemas["Result"];
export type ResultSummary = Schemas["ResultSummary"];
export type SectionPlacings = Schemas["SectionPlacings"];

interface ResultQuery<Data> {
  queryKey: QueryKey;
  queryFn(): Promise<Data>;
}

export function createEntryResultQuery(
  api: Api,
  entryId: string,
): ResultQuery<EntryResult> {
  return {
    queryKey: ["user", "results", entryId],
    queryFn: () =>
      readResponse(
        api.GET("/results/{entryId}", { params: { path: { entryId } } }),
      ),
  };
}

export function useEntryResult(entryId: string): UseQueryResult<EntryResult> {
  return useQuery({
    ...createEntryResultQuery(useApi(), entryId),
    enabled: useIsSignedIn(),
  });
}

/** The account's released results, newest competition first. */
export function createResultSummariesQuery(
  api: Api,
): ResultQuery<ResultSummary[]> {
  return {
    queryKey: ["user", "results"],
    queryFn: async () => (await readResponse(api.GET("/results"))).items,
  };
}

export function useResultSummaries(): UseQueryResult<ResultSummary[]> {
  return useQuery({
    ...createResultSummariesQuery(useApi()),
    enabled: useIsSignedIn(),
  });
}

export function createPlacingsQuery(
  api: Api,
  competitionId: string,
): ResultQuery<SectionPlacings[]> {
  return {
    queryKey: ["public", "placings", competitionId],
    async queryFn() {
      const params = { path: { id: competitionId } };
      return (
        await readResponse(api.GET("/competitions/{id}/results", { params }))
      ).items;
    },
  };
}

export function usePlacings(
  competitionId: string,
): UseQueryResult<SectionPlacings[]> {
  return useQuery(createPlacingsQuery(useApi(), competitionId));
}

/** Calls `refetch` when the competition's results are released or corrected, and on each reconnect. */
export function useLiveResults(
  competitionId: string | undefined,
  refetch: () => Promise<unknown>,
): void {
  const { liveConnection } = useRuntime();

  useEffect(() => {
    if (!competitionId) return;
    function handleRelease(event: Schemas["ResultsReleasedEvent"]): void {
      if (event.competitionId === competitionId) void refetch();
    }

    const leaveRoom = liveConnection.joinCompetition(
      competitionId,
      () => void refetch(),
    );
    liveConnection.socket.on("results:released", handleRelease);
    return () => {
      liveConnection.socket.off("results:released", handleRelease);
      leaveRoom();
    };
  }, [liveConnection, competitionId, refetch]);
}

import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect, useMemo } from "react";
import { useNow } from "@/lib/clock";
import { useCompetitions } from "@/lib/competitions/queries";
import { useEntries } from "@/lib/entries/queries";
import { useFavourites } from "@/lib/favourites/queries";
import { useRuntime } from "@/lib/runtime";
import type { Schedule } from "./items";
import { createScheduleQuery } from "./queries";
import { liveSchedulesAtom, subscribeToSchedule } from "./subscription";
import { getTrackedCompetitionIds } from "./tracked-competitions";

/** Some venue networks allow HTTP but block sockets. */
const POLL_INTERVAL_MS = 30_000;
const TRACKING_INTERVAL_MS = 10 * 60_000;

export function useIsScheduleLive(competitionId: string): boolean {
  return useAtomValue(liveSchedulesAtom)[competitionId] ?? false;
}

/** Follows the schedule live for as long as the caller is mounted. */
export function useSchedule(
  competitionId: string,
): UseQueryResult<Schedule | null> {
  const runtime = useRuntime();
  const isLive = useIsScheduleLive(competitionId);
  useEffect(
    () => subscribeToSchedule(runtime, competitionId),
    [runtime, competitionId],
  );
  return useQuery({
    ...createScheduleQuery(runtime.api, competitionId),
    refetchInterval: isLive ? false : POLL_INTERVAL_MS,
    // The subscription decides when to fetch.
    refetchOnMount: false,
    refetchOnWindowFocus: false,
  });
}

/** The array keeps its identity until the ids change. */
export function useTrackedCompetitionIds(): string[] {
  const joinedIds = getTrackedCompetitionIds({
    entries: useEntries().data,
    favourites: useFavourites(),
    competitions: useCompetitions().data,
    now: useNow(TRACKING_INTERVAL_MS),
  }).join();
  return useMemo(() => joinedIds.split(",").filter(Boolean), [joinedIds]);
}

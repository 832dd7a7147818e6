import { useQueries } from "@tanstack/react-query";
import { useEffect } from "react";
import { BACKGROUND_FETCH_OPTIONS } from "@/lib/api/query-client";
import { useCheckInWindows } from "@/lib/check-in/queries";
import { getNow } from "@/lib/clock";
import {
  createCompetitionQuery,
  createCompetitionsQuery,
} from "@/lib/competitions/queries";
import { createEntriesQuery } from "@/lib/entries/queries";
import {
  createFavouritesQuery,
  getCachedFavourites,
} from "@/lib/favourites/favourites";
import { useRuntime, type Runtime } from "@/lib/runtime";
import { sessionAtom } from "@/lib/session/session";
import { useTrackedCompetitionIds } from "./hooks";
import { createScheduleQuery } from "./queries";
import { subscribeToSchedule } from "./subscription";
import { getTrackedCompetitionIds } from "./tracked-competitions";

/** Keeps each entered or followed schedule live, and saved for offline use. Mount it once. */
export function useScheduleSync(): void {
  const runtime = useRuntime();
  const competitionIds = useTrackedCompetitionIds();
  useCheckInWindows();
  // A schedule needs its competition's name and time zone, offline too.
  useQueries({
    queries: competitionIds.map((id) =>
      createCompetitionQuery(runtime.api, id),
    ),
    combine: () => null,
  });

  useEffect(() => {
    const unsubscribers = competitionIds.map((id) =>
      subscribeToSchedule(runtime, id),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [runtime, competitionIds]);
}

/** The entered and followed competitions by the cache alone, for code outside React. */
export function getCachedTrackedIds(runtime: Runtime): string[] {
  const { api, queryClient, store } = runtime;
  return getTrackedCompetitionIds({
    entries: queryClient.getQueryData(createEntriesQuery(api).queryKey),
    favourites: getCachedFavourites(runtime),
    competitions: queryClient.getQueryData(
      createCompetitionsQuery(api).queryKey,
    ),
    now: getNow(store),
  });
}

/** Refetches the entries, the favourites and their schedules. A failed request keeps its cached copy. */
export async function refreshSchedules(runtime: Runtime): Promise<void> {
  const { api, queryClient, store } = runtime;
  if (!store.get(sessionAtom)) return;
  await Promise.all([
    queryClient.prefetchQuery({
      ...createEntriesQuery(api),
      ...BACKGROUND_FETCH_OPTIONS,
    }),
    queryClient.prefetchQuery({
      ...createFavouritesQuery(api),
      ...BACKGROUND_FETCH_OPTIONS,
    }),
    queryClient.prefetchQuery({
      ...createCompetitionsQuery(api),
      ...BACKGROUND_FETCH_OPTIONS,
    }),
  ]);
  await Promise.all(
    getCachedTrackedIds(runtime).flatMap((id) => [
      queryClient.prefetchQuery({
        ...createScheduleQuery(api, id),
        ...BACKGROUND_FETCH_OPTIONS,
      }),
      queryClient.prefetchQuery({
        ...createCompetitionQuery(api, id),
        ...BACKGROUND_FETCH_OPTIONS,
      }),
    ]),
  );
}

import { useEffect } from "react";
import { BACKGROUND_FETCH_OPTIONS } from "@/lib/api/query-client";
import { useRuntime, type Runtime } from "@/lib/runtime";
import { sessionAtom } from "@/lib/session/session";
import {
  createEntryResultQuery,
  createPlacingsQuery,
  createResultSummariesQuery,
  useResultSummaries,
  type EntryResult,
  type ResultSummary,
} from "./queries";

/** A studio has thousands of results. An older one is cached when it is opened. */
const MAX_PREFETCHED_RESULT_COUNT = 100;

/** Caches each result as it is released or corrected, so that it opens offline. Mount it once. */
export function useResultSync(): void {
  const runtime = useRuntime();
  const { dataUpdatedAt } = useResultSummaries();
  useEffect(() => {
    void prefetchChangedResults(runtime);
  }, [runtime, dataUpdatedAt]);
}

/** Does the same for a closed app. */
export async function prefetchReleasedResults(runtime: Runtime): Promise<void> {
  await runtime.queryClient.prefetchQuery({
    ...createResultSummariesQuery(runtime.api),
    ...BACKGROUND_FETCH_OPTIONS,
  });
  await prefetchChangedResults(runtime);
}

function isResultCached(
  { api, queryClient }: Runtime,
  { entryId, reportVersion }: ResultSummary,
): boolean {
  const cached = queryClient.getQueryData<EntryResult>(
    createEntryResultQuery(api, entryId).queryKey,
  );
  return cached?.result?.reportVersion === reportVersion;
}

/** Sends one request at a time, and leaves the rest to the next sync after a failure. */
async function prefetchChangedResults(runtime: Runtime): Promise<void> {
  const { api, queryClient, store } = runtime;
  const session = store.get(sessionAtom);
  const summaries =
    queryClient.getQueryData<ResultSummary[]>(
      createResultSummariesQuery(api).queryKey,
    ) ?? [];
  const changedCompetitionIds = new Set<string>();

  for (const summary of summaries.slice(0, MAX_PREFETCHED_RESULT_COUNT)) {
    if (!session || store.get(sessionAtom) !== session) return;
    if (isResultCached(runtime, summary)) continue;
    await queryClient.prefetchQuery({
      ...createEntryResultQuery(api, summary.entryId),
      ...BACKGROUND_FETCH_OPTIONS,
    });
    if (!isResultCached(runtime, summary)) break;
    changedCompetitionIds.add(summary.competitionId);
  }
  // The message about a release opens the placings when the account has several entries.
  for (const competitionId of changedCompetitionIds) {
    await queryClient.prefetchQuery({
      ...createPlacingsQuery(api, competitionId),
      ...BACKGROUND_FETCH_OPTIONS,
    });
  }
}

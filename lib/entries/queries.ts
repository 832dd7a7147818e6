import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useCallback } from "react";
import { readResponse, type Api } from "@/lib/api/client";
import type { operations } from "@/lib/api/schema";
import type { Schemas } from "@/lib/api/types";
import { useApi, useRuntime, type Runtime } from "@/lib/runtime";
import { useIsSignedIn } from "@/lib/session/hooks";

export type Entry = Schemas["Entry"];
type EntryChanges =
  operations["editEntry"]["requestBody"]["content"]["application/json"];

const ENTRIES_QUERY_KEY = ["user", "entries"] as const;

/** All of the account's entries, so that every screen that shows one works offline. */
export function createEntriesQuery(api: Api): {
  queryKey: typeof ENTRIES_QUERY_KEY;
  queryFn(): Promise<Entry[]>;
} {
  return {
    queryKey: ENTRIES_QUERY_KEY,
    queryFn: async () => (await readResponse(api.GET("/entries"))).items,
  };
}

export function useEntries(): UseQueryResult<Entry[]> {
  return useQuery({
    ...createEntriesQuery(useApi()),
    enabled: useIsSignedIn(),
  });
}

/** The data is null when the account has no such entry. */
export function useEntry(entryId: string): UseQueryResult<Entry | null> {
  const select = useCallback(
    (entries: Entry[]) => entries.find(({ id }) => id === entryId) ?? null,
    [entryId],
  );
  return useQuery({
    ...createEntriesQuery(useApi()),
    enabled: useIsSignedIn(),
    select,
  });
}

/** Shows a changed entry at once, then refetches what depends on it, such as a shared waiver. */
export function applyEntryUpdate(queryClient: QueryClient, entry: Entry): void {
  queryClient.setQueryData<Entry[]>(ENTRIES_QUERY_KEY, (entries) =>
    entries?.map((cachedEntry) =>
      cachedEntry.id === entry.id ? entry : cachedEntry,
    ),
  );
  void queryClient.invalidateQueries({ queryKey: ENTRIES_QUERY_KEY });
}

export async function editEntry(
  { api, queryClient }: Runtime,
  entryId: string,
  changes: EntryChanges,
): Promise<void> {
  const entry = await readResponse(
    api.PATCH("/entries/{id}", {
      params: { path: { id: entryId } },
      body: changes,
    }),
  );
  applyEntryUpdate(queryClient, entry);
}

export function useEditEntry(
  entryId: string,
): UseMutationResult<void, Error, EntryChanges> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (changes: EntryChanges) => editEntry(runtime, entryId, changes),
  });
}

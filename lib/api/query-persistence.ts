import type { Query, QueryClient } from "@tanstack/react-query";
import {
  listKeysWithPrefix,
  readJson,
  type KeyValueStorage,
} from "@/lib/storage/key-value-storage";

const KEY_PREFIX = "query:";
/** Raise this when a response changes shape, so that no screen reads the old one. */
const CACHE_VERSION = 1;
const MAX_AGE_MS = 60 * 24 * 60 * 60_000;
const WRITE_DELAY_MS = 1000;

interface StoredQuery {
  version: number;
  queryKey: Query["queryKey"];
  data: unknown;
  updatedAt: number;
}

/**
 * Restores the cache synchronously, then stores each query under its own key. TanStack's persist
 * client rewrites the whole cache on any change, such as one schedule event. Returns a function
 * that writes the pending changes at once.
 */
export function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): () => void {
  restoreQueries(queryClient, storage);

  const changedQueries = new Set<Query>();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function flushQueries(): void {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    for (const { queryHash, queryKey, state } of changedQueries) {
      const stored: StoredQuery = {
        version: CACHE_VERSION,
        queryKey,
        data: state.data,
        updatedAt: state.dataUpdatedAt,
      };
      storage.set(KEY_PREFIX + queryHash, JSON.stringify(stored));
    }
    changedQueries.clear();
  }

  queryClient.getQueryCache().subscribe((event) => {
    const query: Query = event.query;
    if (event.type === "removed") {
      changedQueries.delete(query);
      storage.remove(KEY_PREFIX + query.queryHash);
    } else if (
      event.type === "updated" &&
      event.action.type === "success" &&
      !query.meta?.isTransient
    ) {
      changedQueries.add(query);
      writeTimer ??= setTimeout(flushQueries, WRITE_DELAY_MS);
    }
  });

  return flushQueries;
}

function restoreQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): void {
  for (const key of listKeysWithPrefix(storage, KEY_PREFIX)) {
    const stored = readJson<StoredQuery | null>(storage, key);
    if (
      stored?.version === CACHE_VERSION &&
      Date.now() - stored.updatedAt < MAX_AGE_MS
    ) {
      queryClient.setQueryData(stored.queryKey, stored.data, {
        updatedAt: stored.updatedAt,
      });
    } else {
      storage.remove(key);
    }
  }
  // Events were missed while the app was closed, however recent a stored copy is.
  void queryClient.invalidateQueries();
}

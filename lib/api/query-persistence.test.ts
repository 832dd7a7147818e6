import { createMemoryStorage } from "@/test/acceptance/support/memory-storage";
import { createQueryClient } from "./query-client";
import { persistQueries } from "./query-persistence";

const SCHEDULE_KEY = ["public", "schedule"] as const;
const ENTRIES_KEY = ["user", "entries"] as const;

function openCache(storage = createMemoryStorage()) {
  const queryClient = createQueryClient();
  return {
    storage,
    queryClient,
    flushQueries: persistQueries(queryClient, storage),
  };
}

function arrangeStoredCache() {
  const cache = openCache();
  cache.queryClient.setQueryData(SCHEDULE_KEY, { revision: 1 });
  cache.queryClient.setQueryData(ENTRIES_KEY, ["River Song"]);
  cache.flushQueries();
  return cache;
}

test("stored data is readable as soon as the cache opens", () => {
  const { storage } = arrangeStoredCache();

  const { queryClient } = openCache(storage);

  expect(queryClient.getQueryData(SCHEDULE_KEY)).toEqual({ revision: 1 });
});

test("a change to one query rewrites that query alone", () => {
  const { storage, queryClient, flushQueries } = arrangeStoredCache();
  const setValue = jest.spyOn(storage, "set");

  queryClient.setQueryData(SCHEDULE_KEY, { revision: 2 });
  flushQueries();

  expect(setValue.mock.calls.map(([key]) => key)).toEqual([
    'query:["public","schedule"]',
  ]);
});

test("a failed refetch keeps the stored data", async () => {
  const { storage, queryClient, flushQueries } = arrangeStoredCache();

  await queryClient.prefetchQuery({
    queryKey: SCHEDULE_KEY,
    staleTime: 0,
    queryFn: () => Promise.reject(new Error("offline")),
  });
  flushQueries();

  expect(openCache(storage).queryClient.getQueryData(SCHEDULE_KEY)).toEqual({
    revision: 1,
  });
});

test("a removed query is erased from storage before its pending write", () => {
  const { storage, queryClient, flushQueries } = arrangeStoredCache();
  queryClient.setQueryData(ENTRIES_KEY, ["Paper Boats"]);

  queryClient.removeQueries({ queryKey: ["user"] });
  flushQueries();

  expect(storage.listKeys()).toEqual(['query:["public","schedule"]']);
});

test.each([
  ["truncated", '{"version":1,"queryKey":["pub'],
  ["null", "null"],
  [
    "outdated",
    JSON.stringify({
      version: 0,
      queryKey: SCHEDULE_KEY,
      data: [],
      updatedAt: Date.now(),
    }),
  ],
])(
  "a %s value is dropped, and the others are restored",
  (_description, storedText) => {
    const { storage } = arrangeStoredCache();
    storage.set('query:["public","schedule"]', storedText);

    const { queryClient } = openCache(storage);

    expect(queryClient.getQueriesData({})).toEqual([
      [ENTRIES_KEY, ["River Song"]],
    ]);
  },
);

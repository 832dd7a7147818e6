import { createSignedInRuntime } from "@/test/support/runtime";
import { prefetchReleasedResults } from "./sync";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The server has version 2 of the results of the entries `jazz` and `tap`. */
function arrangeResults({ failingEntryId = null } = {}) {
  const runtime = createSignedInRuntime();
  const requestedEntryIds = [];
  const items = ["jazz", "tap"].map((entryId) => ({
    entryId,
    competitionId: "harbour",
    reportVersion: 2,
  }));
  jest.spyOn(runtime.api, "GET").mockImplementation(async (_path, options) => {
    const entryId = options?.params.path.entryId;
    if (!entryId) return { data: { items } };
    requestedEntryIds.push(entryId);
    if (entryId === failingEntryId) throw new TypeError("Request failed");
    return { data: { result: { reportVersion: 2 } } };
  });
  return { runtime, requestedEntryIds };
}

test("only a result whose cached reportVersion differs is requested", async () => {
  const { runtime, requestedEntryIds } = arrangeResults();
  for (const [entryId, reportVersion] of Object.entries({ jazz: 2, tap: 1 })) {
    runtime.queryClient.setQueryData(["user", "results", entryId], {
      result: { reportVersion },
    });
  }

  await prefetchReleasedResults(runtime);

  expect(requestedEntryIds).toEqual(["tap"]);
});

test("a failed request leaves the remaining results to the next sync", async () => {
  const { runtime, requestedEntryIds } = arrangeResults({
    failingEntryId: "jazz",
  });

  await prefetchReleasedResults(runtime);

  expect(requestedEntryIds).toEqual(["jazz"]);
});

test("a new result also caches its competition's placings", async () => {
  const { runtime } = arrangeResults();

  await prefetchReleasedResults(runtime);

  expect(
    runtime.queryClient.getQueryData(["public", "placings", "harbour"]),
  ).toBeDefined();
});

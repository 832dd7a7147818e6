import { createSignedInRuntime } from "@/test/support/runtime";
import { prefetchOrders } from "./prefetch";

const PAID_ORDER = { id: "paid", state: "paid", paidMinor: 2500 };

/** Returns a function that runs a prefetch, and resolves to the ids that it requested. */
function createPrefetchRunner() {
  const runtime = createSignedInRuntime();
  return async (orders, signal = new AbortController().signal) => {
    const requestedIds = [];
    jest.spyOn(runtime.api, "GET").mockImplementation(async (_, { params }) => {
      requestedIds.push(params.path.id);
      return {
        data: orders.find(({ id }) => id === params.path.id),
        response: { ok: true, status: 200 },
      };
    });
    await prefetchOrders(runtime, orders, signal);
    runtime.flushQueries();
    return requestedIds;
  };
}

test("an unchanged order is not fetched again", async () => {
  const runPrefetch = createPrefetchRunner();
  await runPrefetch([PAID_ORDER]);

  expect(await runPrefetch([PAID_ORDER])).toEqual([]);
});

test("an order that has since been paid is fetched again", async () => {
  const runPrefetch = createPrefetchRunner();
  await runPrefetch([{ ...PAID_ORDER, state: "pending", paidMinor: 0 }]);

  expect(await runPrefetch([PAID_ORDER])).toEqual(["paid"]);
});

test("beyond the newest 50, only unpaid orders are fetched", async () => {
  const recentOrders = Array.from({ length: 50 }, (_, index) => ({
    ...PAID_ORDER,
    id: `recent-${index}`,
  }));

  const requestedIds = await createPrefetchRunner()([
    ...recentOrders,
    PAID_ORDER,
    { id: "unpaid", state: "pending" },
  ]);

  expect(requestedIds.slice(50)).toEqual(["unpaid"]);
});

test("an aborted prefetch sends no request", async () => {
  const controller = new AbortController();
  controller.abort();

  expect(await createPrefetchRunner()([PAID_ORDER], controller.signal)).toEqual(
    [],
  );
});

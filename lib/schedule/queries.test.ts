import { createSignedInRuntime } from "@/test/support/runtime";
import { createScheduleQuery } from "./queries";

const COMPETITION_QUERY_KEY = ["public", "competition", "harbour"];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function fetchSchedule({ cachedStatus, serverStatus }) {
  const { api, queryClient } = createSignedInRuntime();
  queryClient.setQueryData(COMPETITION_QUERY_KEY, {
    scheduleStatus: cachedStatus,
  });
  const sendGet = jest.spyOn(api, "GET").mockImplementation(async (path) => ({
    data: path.endsWith("/schedule")
      ? { revision: 1, items: [] }
      : { scheduleStatus: serverStatus },
  }));
  const schedule = await queryClient.fetchQuery(
    createScheduleQuery(api, "harbour"),
  );
  const paths = sendGet.mock.calls.map(([path]) => path);
  return { schedule, paths, queryClient };
}

test("an unpublished schedule is null, and is not requested", async () => {
  expect(
    await fetchSchedule({ cachedStatus: "none", serverStatus: "none" }),
  ).toMatchObject({ schedule: null, paths: ["/competitions/{id}"] });
});

test("a schedule that is known to be published takes one request", async () => {
  const { paths } = await fetchSchedule({ cachedStatus: "published" });

  expect(paths).toEqual(["/competitions/{id}/schedule"]);
});

test("a publication also reaches the cached competition", async () => {
  const { queryClient } = await fetchSchedule({
    cachedStatus: "none",
    serverStatus: "published",
  });

  expect(queryClient.getQueryData(COMPETITION_QUERY_KEY)).toEqual({
    scheduleStatus: "published",
  });
});

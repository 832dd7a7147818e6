import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import { Provider } from "jotai";
import { AppState } from "react-native";
import { createFakePushGateway } from "@/dev/fakePushGateway";
import { AdaptersContext } from "@/lib/adapters";
import { FAVOURITES_QUERY_KEY } from "@/lib/favourites/favourites";
import { PREFERENCES_QUERY_KEY } from "@/lib/notifications/preferences";
import { USER_QUERY_KEY } from "@/lib/session/session";
import { buildCompetition } from "@/test/support/entry-builder";
import { createSignedInRuntime } from "@/test/support/runtime";
import {
  buildItem,
  buildItemEntry,
  getVenueTimestamp,
} from "@/test/support/schedule-items";
import { useReminderSync } from "./sync";

const SCHEDULE_QUERY_KEY = ["public", "schedule", "harbour"];

beforeEach(() => jest.useFakeTimers({ now: getVenueTimestamp("09:00") }));
afterEach(() => jest.useRealTimers());

/** Mounts the hook over a cache in which Mia is on at 14:00. */
async function renderReminderSync({ isPermitted = true } = {}) {
  const pushGateway = Object.assign(createFakePushGateway(), { isPermitted });
  const { adapters, queryClient, store } = createSignedInRuntime({
    pushGateway,
  });
  const competition = buildCompetition("harbour", "2027-07-10");
  const cachedQueries = [
    [USER_QUERY_KEY, { id: "user", reminderLeadMin: 10 }],
    [PREFERENCES_QUERY_KEY, [{ type: "on_stage", push: true }]],
    [FAVOURITES_QUERY_KEY, []],
    [["user", "entries"], [buildItemEntry("mia", undefined, { competition })]],
    [["public", "competition", "harbour"], competition],
    [SCHEDULE_QUERY_KEY, { items: [buildItem("mia", "14:00")] }],
  ];
  for (const [queryKey, data] of cachedQueries)
    queryClient.setQueryData(queryKey, data);

  renderHook(useReminderSync, {
    wrapper: ({ children }) => (
      <AdaptersContext value={adapters}>
        <Provider store={store}>
          <QueryClientProvider client={queryClient}>
            {children}
          </QueryClientProvider>
        </Provider>
      </AdaptersContext>
    ),
  });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return { pushGateway, queryClient };
}

async function changeAppState(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(state);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

test("a return to the foreground schedules the reminder once permission is granted", async () => {
  const { pushGateway } = await renderReminderSync({ isPermitted: false });
  pushGateway.isPermitted = true;

  await changeAppState("active");

  expect(await pushGateway.listPendingReminders()).toMatchObject([
    { fireAt: getVenueTimestamp("13:50") },
  ]);
});

test("a return to the foreground schedules an unchanged reminder again", async () => {
  const { pushGateway } = await renderReminderSync();
  pushGateway.calls.length = 0;

  await changeAppState("active");

  expect(pushGateway.calls).toMatchObject([
    { method: "schedule", argument: { id: "on_stage:mia" } },
  ]);
});

test("leaving the foreground applies a schedule change without the update delay", async () => {
  const { pushGateway, queryClient } = await renderReminderSync();
  queryClient.setQueryData(SCHEDULE_QUERY_KEY, {
    items: [buildItem("mia", "14:25")],
  });

  await changeAppState("background");

  expect(await pushGateway.listPendingReminders()).toMatchObject([
    { fireAt: getVenueTimestamp("14:15") },
  ]);
});

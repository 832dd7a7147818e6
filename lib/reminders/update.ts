import type { Schemas } from "@/lib/api/types";
import {
  createCompetitionQuery,
  createCompetitionsQuery,
  type Competition,
  type CompetitionSummary,
} from "@/lib/competitions/queries";
import { createEntriesQuery, type Entry } from "@/lib/entries/queries";
import {
  FAVOURITES_QUERY_KEY,
  getCachedFavourites,
} from "@/lib/favourites/favourites";
import { enqueueGatewayTask } from "@/lib/notifications/gateway-queue";
import {
  PREFERENCES_QUERY_KEY,
  type Preference,
} from "@/lib/notifications/preferences";
import type { Runtime } from "@/lib/runtime";
import type { Schedule } from "@/lib/schedule/items";
import { createScheduleQuery } from "@/lib/schedule/queries";
import { getCachedTrackedIds } from "@/lib/schedule/sync";
import { USER_QUERY_KEY } from "@/lib/session/session";
import { planReminders, type ReminderSources } from "./plan";
import { reconcileReminders } from "./reconcile";

/** Brings the device's reminders into line with the cache. See `reconcileReminders` for `isForced`. */
export function updateReminders(
  runtime: Runtime,
  isForced = false,
): Promise<void> {
  return enqueueGatewayTask(runtime, async (gateway) => {
    const isPermitted = await gateway.hasPermission();
    const sources = readReminderSources(runtime);
    if (!sources) return;
    // The system fires a reminder by the device's clock, so the server's offset does not apply.
    const reminders = isPermitted ? planReminders(sources, Date.now()) : [];
    await reconcileReminders(gateway, reminders, isForced);
  });
}

/** Undefined until the account's data has loaded, so that an empty cache cancels nothing. */
function readReminderSources(runtime: Runtime): ReminderSources | undefined {
  const { api, queryClient } = runtime;
  const user = queryClient.getQueryData<Schemas["User"]>(USER_QUERY_KEY);
  const preferences = queryClient.getQueryData<Preference[]>(
    PREFERENCES_QUERY_KEY,
  );
  const entries = queryClient.getQueryData<Entry[]>(
    createEntriesQuery(api).queryKey,
  );
  const hasFavourites =
    queryClient.getQueryData(FAVOURITES_QUERY_KEY) !== undefined;
  if (!user || !preferences || !entries || !hasFavourites) return undefined;

  return {
    preferences,
    entries,
    leadMinutes: user.reminderLeadMin,
    favourites: getCachedFavourites(runtime),
    competitions:
      queryClient.getQueryData<CompetitionSummary[]>(
        createCompetitionsQuery(api).queryKey,
      ) ?? [],
    schedules: getCachedTrackedIds(runtime).flatMap((id) => {
      const competition = queryClient.getQueryData<Competition>(
        createCompetitionQuery(api, id).queryKey,
      );
      const schedule = queryClient.getQueryData<Schedule | null>(
        createScheduleQuery(api, id).queryKey,
      );
      return competition && schedule
        ? [{ competition, items: schedule.items }]
        : [];
    }),
  };
}

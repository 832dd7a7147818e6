import { BACKGROUND_FETCH_OPTIONS } from "@/lib/api/query-client";
import { refreshInbox } from "@/lib/inbox/queries";
import { updateReminders } from "@/lib/reminders/update";
import { prefetchReleasedResults } from "@/lib/results/sync";
import type { Runtime } from "@/lib/runtime";
import { refreshSchedules } from "@/lib/schedule/sync";
import {
  createUserQuery,
  isSessionExpiredAtom,
  restoreSession,
  sessionAtom,
} from "@/lib/session/session";
import { enqueueGatewayTask } from "./gateway-queue";
import { createPreferencesQuery } from "./preferences";
import { presentNewMessages } from "./push-feed";

/** Does for a closed app what the socket does for an open one. */
export async function runBackgroundSync(runtime: Runtime): Promise<void> {
  const { api, queryClient, store } = runtime;
  restoreSession(runtime);
  if (!store.get(sessionAtom)) return;

  await Promise.all([
    presentNewMessages(runtime),
    refreshInbox(runtime),
    refreshSchedules(runtime),
    queryClient.prefetchQuery({
      ...createPreferencesQuery(api),
      ...BACKGROUND_FETCH_OPTIONS,
    }),
    queryClient.prefetchQuery({
      ...createUserQuery(api),
      ...BACKGROUND_FETCH_OPTIONS,
    }),
  ]);
  runtime.flushQueries();
  if (store.get(isSessionExpiredAtom))
    return enqueueGatewayTask(runtime, (gateway) => gateway.unregister());
  await updateReminders(runtime, true);

  // Last, because the system can end the task at any time, and reminders matter more.
  await prefetchReleasedResults(runtime);
  runtime.flushQueries();
}

import { readResponse } from "@/lib/api/client";
import { updateReminders } from "@/lib/reminders/update";
import type { Runtime } from "@/lib/runtime";
import { refreshSchedules } from "@/lib/schedule/sync";
import {
  isSessionExpiredAtom,
  restoreSession,
  sessionAtom,
  USER_QUERY_KEY,
} from "@/lib/session/session";
import { enqueueGatewayTask } from "./gateway-queue";
import { createPreferencesQuery } from "./preferences";
import { presentNewMessages } from "./push-feed";

/** TanStack Query pauses an offline fetch, and a retry in the background, until the app opens. */
const FETCH_OPTIONS = {
  staleTime: 0,
  networkMode: "always",
  retry: false,
} as const;

/** Does for a closed app what the socket does for an open one. */
export async function runBackgroundSync(runtime: Runtime): Promise<void> {
  const { api, queryClient, store } = runtime;
  restoreSession(runtime);
  if (!store.get(sessionAtom)) return;

  await Promise.all([
    presentNewMessages(runtime),
    refreshSchedules(runtime),
    queryClient.prefetchQuery({
      ...createPreferencesQuery(api),
      ...FETCH_OPTIONS,
    }),
    queryClient.prefetchQuery({
      queryKey: USER_QUERY_KEY,
      queryFn: () => readResponse(api.GET("/me")),
      ...FETCH_OPTIONS,
    }),
  ]);
  runtime.flushQueries();
  if (store.get(isSessionExpiredAtom))
    await enqueueGatewayTask(runtime, (gateway) => gateway.unregister());
  else await updateReminders(runtime, true);
}

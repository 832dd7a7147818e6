import { useEffect } from "react";
import { AppState } from "react-native";
import { pendingChangesAtom } from "@/lib/favourites/favourites";
import { usePreferences } from "@/lib/notifications/preferences";
import { useRuntime } from "@/lib/runtime";
import { useIsSignedIn, useUser } from "@/lib/session/hooks";
import { updateReminders } from "./update";

/** Changes within this time, such as the responses at launch, cause one update. */
const UPDATE_DELAY_MS = 200;

/** Updates the reminders after each change to the cache or a favourite, and on each foreground. */
export function useReminderSync(): void {
  const runtime = useRuntime();
  const isSignedIn = useIsSignedIn();
  // Observed so that they stay current. `useScheduleSync` does the same for the other sources.
  useUser();
  usePreferences();

  useEffect(() => {
    if (!isSignedIn) return;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function requestUpdate(): void {
      timer ??= setTimeout(() => {
        timer = undefined;
        void updateReminders(runtime);
      }, UPDATE_DELAY_MS);
    }

    const unsubscribeFromFavourites = runtime.store.sub(
      pendingChangesAtom,
      requestUpdate,
    );
    const unsubscribeFromCache = runtime.queryClient
      .getQueryCache()
      .subscribe((event) => {
        if (event.type === "updated" && event.action.type === "success")
          requestUpdate();
      });
    // On leaving the foreground too, because a suspended app never runs the timer.
    const appStateSubscription = AppState.addEventListener(
      "change",
      (state) => void updateReminders(runtime, state === "active"),
    );
    void updateReminders(runtime, true);

    return () => {
      clearTimeout(timer);
      unsubscribeFromFavourites();
      unsubscribeFromCache();
      appStateSubscription.remove();
    };
  }, [runtime, isSignedIn]);
}

import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { readResponse, type Api } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import { describeError } from "@/lib/api/error-messages";
import { hasErrorCode } from "@/lib/api/errors";
import { useRuntime, type Runtime } from "@/lib/runtime";
import { useIsSignedIn } from "@/lib/session/hooks";
import { sessionAtom } from "@/lib/session/session";
import { toastAtom } from "@/lib/toast";
import {
  applyChanges,
  FAVOURITES_QUERY_KEY,
  pendingChangesAtom,
  type Favourite,
  type FavouriteChange,
} from "./favourites";

const RETRY_INTERVAL_MS = 15_000;

const sendingRuntimes = new WeakSet<Runtime>();

/** Sends pending hearts whenever there are some and the device is online. Mount it once. */
export function useFavouriteSync(): void {
  const runtime = useRuntime();
  const pendingChanges = useAtomValue(pendingChangesAtom);
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    if (pendingChanges.length === 0 || !isOnline || !isSignedIn) return;
    void sendPendingFavourites(runtime);
    const timer = setInterval(
      () => void sendPendingFavourites(runtime),
      RETRY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [runtime, pendingChanges, isOnline, isSignedIn]);
}

/** Sends one change at a time, so that two taps on a heart cannot arrive out of order. */
async function sendPendingFavourites(runtime: Runtime): Promise<void> {
  if (sendingRuntimes.has(runtime)) return;
  sendingRuntimes.add(runtime);
  try {
    while (await sendOldestChange(runtime));
  } finally {
    sendingRuntimes.delete(runtime);
  }
}

/** Returns false when there is nothing to send, or the change must wait for a retry. */
async function sendOldestChange(runtime: Runtime): Promise<boolean> {
  const { api, store } = runtime;
  const session = store.get(sessionAtom);
  const [change] = store.get(pendingChangesAtom);
  if (!session || !change) return false;
  try {
    await sendChange(api, change);
    if (store.get(sessionAtom) !== session) return false;
    storeConfirmedChange(runtime, change);
  } catch (error) {
    if (
      !hasErrorCode(error, "not_found", "limit_exceeded", "validation_failed")
    )
      return false;
    store.set(toastAtom, {
      message: `That favourite wasn’t saved. ${describeError(error)}`,
    });
  }
  store.set(pendingChangesAtom, (changes) =>
    changes.filter((pending) => pending !== change),
  );
  return true;
}

function sendChange(
  api: Api,
  { favourite, isFavourite }: FavouriteChange,
): Promise<unknown> {
  const { competitionId, ...path } = favourite;
  return isFavourite
    ? readResponse(
        api.PUT("/favourites/{targetType}/{targetId}", {
          params: { path },
          body: { competitionId },
        }),
      )
    : readResponse(
        api.DELETE("/favourites/{targetType}/{targetId}", { params: { path } }),
      );
}

function storeConfirmedChange(
  { queryClient, flushQueries }: Runtime,
  change: FavouriteChange,
): void {
  queryClient.setQueryData<Favourite[]>(
    FAVOURITES_QUERY_KEY,
    (favourites = []) => applyChanges(favourites, [change]),
  );
  // The pending change leaves storage at once, so the list that replaces it must not wait.
  flushQueries();
  // This also cancels a fetch that began before the change, and would undo it on screen.
  void queryClient.invalidateQueries({ queryKey: FAVOURITES_QUERY_KEY });
}

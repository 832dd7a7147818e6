import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { atom, useAtomValue, type PrimitiveAtom } from "jotai";
import { useEffect } from "react";
import { useRuntime, type Runtime } from "@/lib/runtime";
import { useIsSignedIn } from "@/lib/session/hooks";
import { sessionAtom } from "@/lib/session/session";
import { toastAtom } from "@/lib/toast";
import type { Api } from "./client";
import { useIsOnline } from "./connectivity";
import { hasErrorCode, type ApiError } from "./errors";

const RETRY_INTERVAL_MS = 15_000;

/** Changes that show at once and are sent when the network allows. Each must be safe to send twice. */
export interface ChangeQueue<Change> {
  /** The changes that the server has not confirmed, oldest first. */
  pendingChangesAtom: PrimitiveAtom<Change[]>;
  /** The prefix of the queries that a change affects. */
  queryKey: QueryKey;
  sendChange(api: Api, change: Change): Promise<unknown>;
  /** Writes a confirmed change into the cached data. */
  applyToCache(queryClient: QueryClient, change: Change): void;
  /** The toast for a change that the server will never accept. Without it, the change is only dropped. */
  describeRefusal?(error: ApiError): string;
}

const activeQueuesAtom = atom(() => new Set<object>());

/** Sends the pending changes whenever there are some and the device is online. Mount it once per queue. */
export function useChangeQueue<Change>(queue: ChangeQueue<Change>): void {
  const runtime = useRuntime();
  const pendingChanges = useAtomValue(queue.pendingChangesAtom);
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    if (pendingChanges.length === 0 || !isOnline || !isSignedIn) return;
    void sendPendingChanges(runtime, queue);
    const timer = setInterval(
      () => void sendPendingChanges(runtime, queue),
      RETRY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [runtime, queue, pendingChanges, isOnline, isSignedIn]);
}

/** Sends one change at a time, so that two changes to one record cannot arrive out of order. */
async function sendPendingChanges<Change>(
  runtime: Runtime,
  queue: ChangeQueue<Change>,
): Promise<void> {
  const activeQueues = runtime.store.get(activeQueuesAtom);
  if (activeQueues.has(queue)) return;
  activeQueues.add(queue);
  try {
    while (await sendOldestChange(runtime, queue));
  } finally {
    activeQueues.delete(queue);
  }
}

/** Returns false when there is nothing to send, or the change must wait for a retry. */
async function sendOldestChange<Change>(
  { api, store, queryClient, flushQueries }: Runtime,
  queue: ChangeQueue<Change>,
): Promise<boolean> {
  const session = store.get(sessionAtom);
  const [change] = store.get(queue.pendingChangesAtom);
  if (!session || !change) return false;
  try {
    await queue.sendChange(api, change);
    if (store.get(sessionAtom) !== session) return false;
    queue.applyToCache(queryClient, change);
    // The pending change leaves storage at once, so the data that replaces it must not wait.
    flushQueries();
  } catch (error) {
    if (
      !hasErrorCode(error, "not_found", "limit_exceeded", "validation_failed")
    )
      return false;
    if (queue.describeRefusal)
      store.set(toastAtom, { message: queue.describeRefusal(error) });
  }
  // This also cancels a fetch that began before the change, and would undo it on screen.
  void queryClient.invalidateQueries({ queryKey: queue.queryKey });
  store.set(queue.pendingChangesAtom, (changes) =>
    changes.filter((pending) => pending !== change),
  );
  return true;
}

import { focusManager } from "@tanstack/react-query";
import { atom } from "jotai";
import type { Schemas } from "@/lib/api/types";
import type { Runtime } from "@/lib/runtime";
import { applyBulkUpdate, applyItemUpdate } from "./events";
import type { Schedule } from "./items";
import { createScheduleQuery } from "./queries";

const RETRY_DELAY_MS = 10_000;
/** Higher than any cached revision, so that only a fetch satisfies it. */
const UNKNOWN_REVISION = Infinity;

type RevisionEvent = Schemas["ScheduleRevisionEvent"];

/** By competition id: true while the socket is in its room and the cached schedule is the server's. */
export const liveSchedulesAtom = atom<Record<string, boolean>>({});

type Subscriptions = Map<string, { subscriberCount: number; stop(): void }>;

const subscriptionsByRuntime = new WeakMap<Runtime, Subscriptions>();

/** Keeps the cached schedule equal to the server's, until every subscriber has called the returned function. */
export function subscribeToSchedule(
  runtime: Runtime,
  competitionId: string,
): () => void {
  const subscriptions: Subscriptions =
    subscriptionsByRuntime.get(runtime) ?? new Map();
  subscriptionsByRuntime.set(runtime, subscriptions);
  const subscription = subscriptions.get(competitionId) ?? {
    subscriberCount: 0,
    stop: startSubscription(runtime, competitionId),
  };
  subscriptions.set(competitionId, subscription);
  subscription.subscriberCount += 1;

  return () => {
    subscription.subscriberCount -= 1;
    if (subscription.subscriberCount > 0) return;
    subscriptions.delete(competitionId);
    subscription.stop();
  };
}

function startSubscription(
  runtime: Runtime,
  competitionId: string,
): () => void {
  const { api, queryClient, store, liveConnection } = runtime;
  const query = createScheduleQuery(api, competitionId);
  /** The highest revision that the server has announced since the last fetch began. */
  let requiredRevision = UNKNOWN_REVISION;
  let confirmedAt = 0;
  let isJoined = false;
  let isFetching = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function getSchedule(): Schedule | null | undefined {
    return queryClient.getQueryData(query.queryKey);
  }

  function isBehind(): boolean {
    return (getSchedule()?.revision ?? 0) < requiredRevision;
  }

  function publishStatus(): void {
    const isLive = isJoined && !isFetching && !isBehind();
    if (isLive) confirmedAt = Date.now();
    if (
      isStopped ||
      isLive === (store.get(liveSchedulesAtom)[competitionId] ?? false)
    )
      return;
    store.set(liveSchedulesAtom, (statuses) => ({
      ...statuses,
      [competitionId]: isLive,
    }));
  }

  async function fetchSchedule(): Promise<void> {
    isFetching = true;
    publishStatus();
    // A request that is already under way can predate the change that prompted this one.
    await queryClient.cancelQueries({ queryKey: query.queryKey });
    requiredRevision = 0;
    const isFetched = await queryClient
      .fetchQuery({ ...query, staleTime: 0 })
      .then(
        () => true,
        () => false,
      );
    isFetching = false;
    if (isFetched) return refetchIfBehind();
    requiredRevision = UNKNOWN_REVISION;
    if (!isStopped) retryTimer = setTimeout(refetchIfBehind, RETRY_DELAY_MS);
  }

  function refetchIfBehind(): void {
    clearTimeout(retryTimer);
    if (isBehind() && !isFetching && !isStopped) void fetchSchedule();
    else publishStatus();
  }

  function requireRevision(revision: number): void {
    requiredRevision = Math.max(requiredRevision, revision);
    refetchIfBehind();
  }

  /** Only the next revision is applied. An earlier one is a duplicate, and a later one follows a gap. */
  function handleEvent(
    event: RevisionEvent,
    applyEvent?: (schedule: Schedule) => Schedule,
  ): void {
    if (event.competitionId !== competitionId) return;
    const schedule = getSchedule();
    if (schedule && applyEvent && event.revision === schedule.revision + 1) {
      queryClient.setQueryData(query.queryKey, applyEvent(schedule));
    }
    requireRevision(event.revision);
  }

  function handleDisconnect(): void {
    isJoined = false;
    // Heartbeats confirm the cached copy without changing it, and its stated age must show that.
    const state = queryClient.getQueryState(query.queryKey);
    if (state?.data && state.dataUpdatedAt < confirmedAt) {
      queryClient.setQueryData(query.queryKey, state.data, {
        updatedAt: confirmedAt,
      });
    }
    publishStatus();
  }

  const listeners = Object.entries({
    "schedule:update": (event: Schemas["ScheduleUpdateEvent"]) =>
      handleEvent(event, (schedule) => applyItemUpdate(schedule, event)),
    "schedule:bulk-update": (event: Schemas["ScheduleBulkUpdateEvent"]) =>
      handleEvent(event, (schedule) => applyBulkUpdate(schedule, event)),
    "schedule:invalidate": (event: RevisionEvent) => handleEvent(event),
    "schedule:heartbeat": (event: RevisionEvent) => handleEvent(event),
    disconnect: handleDisconnect,
  });
  for (const [eventName, listener] of listeners)
    liveConnection.socket.on(eventName, listener);
  const leaveRoom = liveConnection.joinCompetition(competitionId, () => {
    isJoined = true;
    requireRevision(UNKNOWN_REVISION);
  });
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) requireRevision(UNKNOWN_REVISION);
  });
  // A connected socket fetches on joining. Without one, HTTP can still bring a newer copy.
  if (!liveConnection.socket.connected) refetchIfBehind();

  return () => {
    for (const [eventName, listener] of listeners)
      liveConnection.socket.off(eventName, listener);
    leaveRoom();
    unsubscribeFromFocus();
    clearTimeout(retryTimer);
    handleDisconnect();
    isStopped = true;
  };
}

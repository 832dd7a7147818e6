import { useLocalSearchParams } from "expo-router";
import { useRoute } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useIsSignedIn } from "@/lib/session/hooks";
import { selectRows, type ScheduleFilters } from "./filters";
import type { ScheduleItem } from "./items";
import type { ScheduleOverview } from "./overview";
import type { ScheduleRow } from "./rows";

interface ViewState {
  filters: ScheduleFilters;
  targetRowKey: string | null;
  /** True when the user asked for a row, and false after a change of filters. */
  isScrollRequested: boolean;
  /** Changes with every action, each of which opens the list at a new position. */
  listKey: number;
}

interface ScheduleView extends ViewState {
  rows: ScheduleRow[];
  nowRowKey: string | undefined;
  changeFilters(changes: Partial<ScheduleFilters>): void;
  /** Clears the filters that hide `item`, and scrolls to it. */
  revealItem(item: ScheduleItem): void;
  jumpToNow(): void;
}

const DEFAULT_FILTERS = {
  stageName: null,
  isOwnOnly: false,
  isRehearsalsOnly: false,
  searchText: null,
};

/** The day under way; otherwise that of the user's, or anyone's, next performance; otherwise the last. */
function getInitialDay({
  runningDay,
  upNext,
  stageDays,
  position,
}: ScheduleOverview): string {
  const nextStageDay = stageDays.find(({ items }) =>
    items.some(
      (item) => item.kind !== "rehearsal" && position.remainingIds.has(item.id),
    ),
  );
  return (
    runningDay ??
    (upNext?.item ?? nextStageDay ?? stageDays.at(-1))?.eventDay ??
    ""
  );
}

/** Drops a filter whose day, stage or account no longer exists. */
function normaliseFilters(
  filters: ScheduleFilters,
  overview: ScheduleOverview,
  isSignedIn: boolean,
): ScheduleFilters {
  return {
    ...filters,
    eventDay: overview.eventDays.includes(filters.eventDay)
      ? filters.eventDay
      : getInitialDay(overview),
    stageName:
      overview.stageNames.find((name) => name === filters.stageName) ?? null,
    isOwnOnly: filters.isOwnOnly && isSignedIn,
  };
}

/** The filters, their rows and the scroll target. The route's `itemId` parameter reveals that item. */
export function useScheduleView(
  items: ScheduleItem[],
  overview: ScheduleOverview,
  followedIds: Set<string>,
): ScheduleView {
  const { stageDays, ownEntries, position, runningDay } = overview;
  const [state, setState] = useState<ViewState>(() => ({
    filters: { ...DEFAULT_FILTERS, eventDay: getInitialDay(overview) },
    targetRowKey: null,
    isScrollRequested: false,
    listKey: 0,
  }));
  const isSignedIn = useIsSignedIn();
  const filters = useMemo(
    () => normaliseFilters(state.filters, overview, isSignedIn),
    [state.filters, overview, isSignedIn],
  );
  const rows = useMemo(
    () => selectRows(stageDays, filters, { ownEntries, followedIds }),
    [stageDays, filters, ownEntries, followedIds],
  );

  function updateView(
    changes: Partial<ScheduleFilters>,
    scroll?: Pick<ViewState, "targetRowKey">,
  ): void {
    setState((previous) => ({
      filters: { ...previous.filters, ...changes },
      targetRowKey: scroll?.targetRowKey ?? null,
      isScrollRequested: scroll !== undefined,
      listKey: previous.listKey + 1,
    }));
  }

  function revealItem(item: ScheduleItem): void {
    const isListed =
      filters.searchText === null && rows.some((row) => row.key === item.id);
    const changes = {
      ...DEFAULT_FILTERS,
      eventDay: item.eventDay,
      isRehearsalsOnly: item.kind === "rehearsal",
    };
    updateView(isListed ? {} : changes, { targetRowKey: item.id });
  }

  useLinkedItem(items, revealItem);

  const isOnRunningDay =
    filters.searchText === null && filters.eventDay === runningDay;
  const findRow = (itemIds: Set<string>): ScheduleRow | undefined =>
    rows.find((row) => itemIds.has(row.key));
  const nowRow = isOnRunningDay
    ? (findRow(position.currentIds) ??
      findRow(position.remainingIds) ??
      rows.at(-1))
    : undefined;

  return {
    ...state,
    filters,
    rows,
    nowRowKey: nowRow?.key,
    changeFilters: (changes) => updateView(changes),
    revealItem,
    jumpToNow: () =>
      updateView(
        { eventDay: runningDay ?? filters.eventDay },
        { targetRowKey: null },
      ),
  };
}

/** Waits for the item to arrive, since the cached copy can predate it. */
function useLinkedItem(
  items: ScheduleItem[],
  onLink: (item: ScheduleItem) => void,
): void {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  // Each navigation gives a new object, so a second tap on the same reminder is a change too.
  const { params } = useRoute();
  const linkedItem = itemId
    ? items.find((item) => item.id === itemId)
    : undefined;
  const isItemLoaded = linkedItem !== undefined;

  const handleLink = useEffectEvent(() => linkedItem && onLink(linkedItem));
  useEffect(() => {
    handleLink();
  }, [params, isItemLoaded]);
}

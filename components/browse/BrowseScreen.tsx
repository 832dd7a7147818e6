import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useIsFocused, useScrollToTop } from "expo-router";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import SegmentedControl from "@/components/ui/SegmentedControl";
import { useDistanceUnit } from "@/lib/account/distance-unit";
import { describeResultCount, useCriteria } from "@/lib/browse/criteria";
import { useBrowseResults } from "@/lib/browse/results";
import { useSortOrder, type SortOrder } from "@/lib/browse/sort-order";
import { useNow } from "@/lib/clock";
import type { CompetitionSummary } from "@/lib/competitions/queries";
import { calculateDistanceKm, formatDistance } from "@/lib/location/distance";
import { usePosition } from "@/lib/location/hooks";
import { usePullToRefresh } from "@/lib/pull-to-refresh";
import { spacing } from "@/lib/theme";
import BrowseEmptyState from "./BrowseEmptyState";
import CardSkeletons from "./CardSkeletons";
import CompetitionCard from "./CompetitionCard";
import FilterBar from "./FilterBar";

const SORT_OPTIONS: { value: SortOrder; label: string }[] = [
  { value: "date", label: "Date" },
  { value: "nearest", label: "Nearest" },
];

/** Under a link that opened a competition, the list and its posters wait until Back reveals them. */
export default function BrowseScreen(): ReactElement | null {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused ? <BrowseList /> : null;
}

function BrowseList(): ReactElement {
  const now = useNow();
  const position = usePosition();
  const distanceUnit = useDistanceUnit();
  const [criteria, changeCriteria] = useCriteria();
  const { sortOrder, isLocating, changeSortOrder } = useSortOrder(position);
  const { query, candidates, competitions, isLoadingMore, loadMore } =
    useBrowseResults(criteria, sortOrder === "nearest" ? position : null);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const listRef = useRef<FlashListRef<CompetitionSummary>>(null);
  useScrollToTop(listRef);

  function selectSortOrder(selectedOrder: SortOrder): void {
    listRef.current?.scrollToTop();
    void changeSortOrder(selectedOrder);
  }

  const countLabel =
    query.data && describeResultCount(competitions.length, criteria);

  return (
    <Screen
      isTabRoot
      title="Browse"
      subtitle={isLocating ? "Finding you…" : countLabel}
      query={query}
      actions={
        <SegmentedControl
          label="Sort by"
          options={SORT_OPTIONS}
          value={sortOrder}
          onChange={selectSortOrder}
        />
      }
    >
      <FlashList
        ref={listRef}
        {...pullToRefresh}
        data={competitions}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CompetitionCard
            competition={item}
            distance={
              position &&
              formatDistance(calculateDistanceKm(position, item), distanceUnit)
            }
            now={now}
          />
        )}
        ListHeaderComponent={
          <FilterBar
            criteria={criteria}
            candidates={candidates}
            onChange={changeCriteria}
          />
        }
        ListEmptyComponent={
          <QueryBoundary
            query={query}
            isInline
            skeleton={<CardSkeletons cardCount={3} />}
          >
            {() =>
              !isLoadingMore && (
                <BrowseEmptyState
                  criteria={criteria}
                  onChange={changeCriteria}
                />
              )
            }
          </QueryBoundary>
        }
        ListFooterComponent={
          isLoadingMore ? <CardSkeletons cardCount={1} /> : null
        }
        onEndReached={loadMore}
        // The default keeps the first visible card in view, which scrolls a re-sorted list.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

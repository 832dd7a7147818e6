import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useNow } from "@/lib/clock";
import { describeConflict } from "@/lib/schedule/conflicts";
import { useFollowActions } from "@/lib/schedule/follow-actions";
import { isItemFollowed } from "@/lib/schedule/followed-items";
import type { ScheduleItem } from "@/lib/schedule/items";
import { useScheduleOverview } from "@/lib/schedule/overview";
import type { ScheduleRow } from "@/lib/schedule/rows";
import { useScheduleView } from "@/lib/schedule/view";
import { joinParts } from "@/lib/text";
import { spacing } from "@/lib/theme";
import { formatDate } from "@/lib/time";
import CompetitorsSheet from "./CompetitorsSheet";
import ConflictsSheet from "./ConflictsSheet";
import ConflictWarning from "./ConflictWarning";
import ItemRow from "./ItemRow";
import NoRowsState from "./NoRowsState";
import ScheduleControls from "./ScheduleControls";
import ScheduleList from "./ScheduleList";
import SectionRow from "./SectionRow";
import UpNextCard from "./UpNextCard";

/** On a shorter screen, or with larger text, a pinned Up next card would leave the list no room. */
const MIN_PINNED_HEIGHT = 660;

interface ScheduleContentProps {
  /** At least one. */
  items: ScheduleItem[];
  timeZone: string;
  onRefresh(): Promise<unknown>;
}

export default function ScheduleContent({
  items,
  timeZone,
  onRefresh,
}: ScheduleContentProps): ReactElement {
  const now = useNow();
  const { height, fontScale } = useWindowDimensions();
  const overview = useScheduleOverview(items, timeZone, now);
  const following = useFollowActions();
  const view = useScheduleView(items, overview, following.followedIds);
  const [isConflictsSheetOpen, setIsConflictsSheetOpen] = useState(false);
  const { upNext, conflicts, ownEntries, position, stageNames } = overview;
  const { filters } = view;
  const isSearching = filters.searchText !== null;
  const isPinned = height / fontScale >= MIN_PINNED_HEIGHT;

  function describeLocation(item: ScheduleItem): string {
    const isStageAmbiguous =
      stageNames.length > 1 && (isSearching || filters.stageName === null);
    return joinParts(
      isSearching && formatDate(item.eventDay, "EEE d MMM"),
      isStageAmbiguous && item.stageName,
    );
  }

  function renderRow({
    key,
    type,
    item,
    isFirst,
    isLast,
  }: ScheduleRow): ReactElement {
    const sharedProps = {
      item,
      timeZone,
      isFirst,
      isLast,
      isTarget: key === view.targetRowKey,
    };
    if (type === "heading") {
      return (
        <SectionRow
          {...sharedProps}
          location={describeLocation(item)}
          competitorCount={overview.competitorCounts.get(item.sectionId) ?? 0}
          isOwn={item.kind === "section" && ownEntries.has(item.id)}
          isCurrent={isLast && position.currentIds.has(item.id)}
          isFollowed={following.followedIds.has(item.sectionId ?? "")}
          onFollow={following.followSection}
        />
      );
    }
    const conflict = conflicts.find(({ second }) => second.id === item.id);
    return (
      <ItemRow
        {...sharedProps}
        location={item.kind === "competitor" ? "" : describeLocation(item)}
        ownEntry={ownEntries.get(item.id)?.[0]}
        warning={conflict && describeConflict(conflict)}
        isCurrent={position.currentIds.has(item.id)}
        isFollowed={isItemFollowed(item, following.followedIds)}
        onFollow={following.followItem}
      />
    );
  }

  const hasSummary = !isSearching && (upNext !== null || conflicts.length > 0);
  const summary = hasSummary ? (
    <View style={styles.summary}>
      {upNext && (
        <UpNextCard
          upNext={upNext}
          timeZone={timeZone}
          now={now}
          hasSeveralStages={stageNames.length > 1}
          onPress={() => view.revealItem(upNext.item)}
        />
      )}
      <ConflictWarning
        conflicts={conflicts}
        timeZone={timeZone}
        onPress={() => setIsConflictsSheetOpen(true)}
      />
    </View>
  ) : null;
  // An unpinned summary must be in view on opening, so the list then waits to be asked to scroll.
  const opensAtTop = hasSummary && !isPinned && !view.isScrollRequested;

  return (
    <>
      <View style={styles.top}>
        <ScheduleControls
          eventDays={overview.eventDays}
          stageNames={stageNames}
          filters={filters}
          onChange={view.changeFilters}
        />
        {isPinned && summary}
      </View>
      <ScheduleList
        key={view.listKey}
        rows={view.rows}
        initialRowKey={
          opensAtTop ? undefined : (view.targetRowKey ?? view.nowRowKey)
        }
        nowRowKey={view.nowRowKey}
        onJumpToNow={
          overview.runningDay && !isSearching ? view.jumpToNow : undefined
        }
        onRefresh={onRefresh}
        renderRow={renderRow}
        describeLocation={describeLocation}
        header={isPinned ? null : summary}
        emptyState={
          <NoRowsState filters={filters} onChange={view.changeFilters} />
        }
      />
      {isConflictsSheetOpen && (
        <ConflictsSheet
          conflicts={conflicts}
          timeZone={timeZone}
          onSelectItem={view.revealItem}
          onClose={() => setIsConflictsSheetOpen(false)}
        />
      )}
      {following.sharedItem && (
        <CompetitorsSheet
          item={following.sharedItem}
          followedIds={following.followedIds}
          onClose={following.clearSharedItem}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  summary: { gap: spacing.sm },
});

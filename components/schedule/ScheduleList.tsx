import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePullToRefresh } from "@/lib/pull-to-refresh";
import type { ScheduleItem } from "@/lib/schedule/items";
import type { ScheduleRow } from "@/lib/schedule/rows";
import { spacing } from "@/lib/theme";
import JumpToNowButton, { JUMP_BUTTON_CLEARANCE } from "./JumpToNowButton";
import SectionCaption from "./SectionCaption";

const VIEWABILITY_CONFIG = {
  minimumViewTime: 0,
  itemVisiblePercentThreshold: 50,
};

interface ScheduleListProps {
  rows: ScheduleRow[];
  /** The row to open on. Mount the list under a new key to scroll to it again. */
  initialRowKey: string | undefined;
  /** The row that Jump to now leads to, when it is in `rows`. */
  nowRowKey: string | undefined;
  /** Omitted when the competition is not running. */
  onJumpToNow?(): void;
  onRefresh(): Promise<unknown>;
  renderRow(row: ScheduleRow): ReactElement;
  describeLocation(item: ScheduleItem): string;
  header: ReactElement | null;
  emptyState: ReactElement;
}

export default function ScheduleList({
  rows,
  initialRowKey,
  nowRowKey,
  onJumpToNow,
  onRefresh,
  renderRow,
  describeLocation,
  header,
  emptyState,
}: ScheduleListProps): ReactElement {
  const pullToRefresh = usePullToRefresh(onRefresh);
  const [initialIndex] = useState(() => getInitialIndex(rows, initialRowKey));
  const [visibleIndices, setVisibleIndices] = useState<number[] | null>(null);
  const topRow = rows[visibleIndices?.[0] ?? initialIndex];
  const hasCaption =
    topRow?.type === "item" &&
    topRow.item.kind === "competitor" &&
    !topRow.isLast;
  const uncoveredIndices = visibleIndices?.slice(hasCaption ? 1 : 0);
  // Until the list reports its visible rows, it is taken to show the row that it opened on.
  const isNowVisible =
    nowRowKey !== undefined &&
    (uncoveredIndices?.some((index) => rows[index]?.key === nowRowKey) ?? true);

  return (
    <View style={styles.container}>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => renderRow(item)}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        // Anchoring to a row would drag the view along when the host moves that row.
        maintainVisibleContentPosition={{ disabled: true }}
        onViewableItemsChanged={({ viewableItems }) =>
          setVisibleIndices(viewableItems.flatMap(({ index }) => index ?? []))
        }
        viewabilityConfig={VIEWABILITY_CONFIG}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={header ? styles.header : undefined}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...pullToRefresh}
      />
      {hasCaption && (
        <SectionCaption
          item={topRow.item}
          location={describeLocation(topRow.item)}
        />
      )}
      {onJumpToNow && rows.length > 0 && !isNowVisible && (
        <JumpToNowButton onPress={onJumpToNow} />
      )}
    </View>
  );
}

/** Opens one row early inside a card, since the caption covers the top row. */
function getInitialIndex(
  rows: ScheduleRow[],
  rowKey: string | undefined,
): number {
  const index = rows.findIndex((row) => row.key === rowKey);
  return Math.max(0, rows[index]?.isFirst ? index : index - 1);
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    paddingHorizontal: spacing.lg,
    paddingBottom: JUMP_BUTTON_CLEARANCE,
  },
  header: { marginBottom: spacing.md },
});

import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePullToRefresh } from "@/lib/pull-to-refresh";
import type { ScheduleRow } from "@/lib/schedule/rows";
import { spacing } from "@/lib/theme";
import JumpToNowButton, { JUMP_BUTTON_CLEARANCE } from "./JumpToNowButton";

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
  header,
  emptyState,
}: ScheduleListProps): ReactElement {
  const pullToRefresh = usePullToRefresh(onRefresh);
  const [visibleKeys, setVisibleKeys] = useState([initialRowKey]);
  // The row before stays in view, so that the list does not seem to begin there.
  const [initialIndex] = useState(
    () => rows.findIndex((row) => row.key === initialRowKey) - 1,
  );
  const isNowVisible =
    nowRowKey !== undefined && visibleKeys.includes(nowRowKey);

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
          setVisibleKeys(viewableItems.map(({ key }) => key))
        }
        ListHeaderComponent={header}
        ListHeaderComponentStyle={header ? styles.header : undefined}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...pullToRefresh}
      />
      {onJumpToNow && !isNowVisible && (
        <JumpToNowButton onPress={onJumpToNow} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    paddingHorizontal: spacing.lg,
    paddingBottom: JUMP_BUTTON_CLEARANCE,
  },
  header: { marginBottom: spacing.md },
});

import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useScrollToTop } from "expo-router";
import { useMemo, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import BrowseButton from "@/components/browse/BrowseButton";
import Button from "@/components/ui/Button";
import CardSegment from "@/components/ui/CardSegment";
import EmptyState from "@/components/ui/EmptyState";
import SectionHeading from "@/components/ui/SectionHeading";
import Text from "@/components/ui/Text";
import type { Schemas } from "@/lib/api/types";
import { useNow } from "@/lib/clock";
import { buildInboxRows, type InboxRow } from "@/lib/inbox/rows";
import { usePullToRefresh } from "@/lib/pull-to-refresh";
import { spacing } from "@/lib/theme";
import MessageRow from "./MessageRow";

interface MessageListProps {
  messages: Schemas["Message"][];
  query: UseInfiniteQueryResult;
}

export default function MessageList({
  messages,
  query,
}: MessageListProps): ReactElement {
  const now = useNow();
  const rows = useMemo(() => buildInboxRows(messages, now), [messages, now]);
  const listRef = useRef<FlashListRef<InboxRow>>(null);
  useScrollToTop(listRef);
  const pullToRefresh = usePullToRefresh(query.refetch);

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      {...pullToRefresh}
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.kind}
      // Holding the position would put a new message out of sight, above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      contentContainerStyle={styles.content}
      ListEmptyComponent={query.hasNextPage ? null : <EmptyInbox />}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.hasNextPage && (
            <Button
              label="Show older messages"
              variant="plain"
              isLoading={query.isFetchingNextPage}
              onPress={loadNextPage}
            />
          )}
          {!query.hasNextPage && rows.length > 0 && (
            <Text variant="caption" color="muted" isCentered>
              Swipe right to mark read, or left to delete.
            </Text>
          )}
        </View>
      }
    />
  );
}

function renderRow({ item: row }: { item: InboxRow }): ReactElement {
  if (row.kind === "heading") {
    return (
      <View style={styles.heading}>
        <SectionHeading title={row.title} />
      </View>
    );
  }
  // The key keeps a recycled cell from inheriting another message's swipe.
  return (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
      <MessageRow
        key={row.id}
        message={row.message}
        sentLabel={row.sentLabel}
      />
    </CardSegment>
  );
}

function EmptyInbox(): ReactElement {
  return (
    <View style={styles.empty}>
      <EmptyState
        icon="inbox"
        title="No messages"
        message="Messages from hosts, schedule changes and results arrive here once you enter or favourite a competition."
      >
        <BrowseButton />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  heading: { paddingVertical: spacing.sm },
  empty: { paddingTop: spacing.lg },
  footer: { paddingVertical: spacing.lg },
});

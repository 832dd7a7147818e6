import { useRef, type ReactElement } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import IconButton from "@/components/ui/IconButton";
import Text from "@/components/ui/Text";
import { spacing } from "@/lib/theme";
import type { Ticket } from "@/lib/tickets/queries";
import TicketCard from "./TicketCard";

interface TicketPagerProps {
  tickets: Ticket[];
  index: number;
  onChange(ticket: Ticket): void;
}

/** One ticket fills the width, so that a scanner never sees two codes. */
export default function TicketPager({
  tickets,
  index,
  onChange,
}: TicketPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<Ticket>>(null);

  function selectIndex(nextIndex: number): void {
    if (nextIndex !== index && tickets[nextIndex]) onChange(tickets[nextIndex]);
  }

  function jumpToIndex(nextIndex: number): void {
    selectIndex(nextIndex);
    listRef.current?.scrollToIndex({ index: nextIndex, animated: false });
  }

  return (
    <>
      <FlatList
        // The scroll offset is in points, so it is set again when the pages change.
        key={`${width}:${tickets.length}`}
        ref={listRef}
        data={tickets}
        extraData={index}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={index}
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: width * itemIndex,
        })}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
          selectIndex(Math.round(contentOffset.x / layoutMeasurement.width))
        }
        scrollEventThrottle={32}
        style={styles.list}
        renderItem={({ item, index: itemIndex }) => (
          <View
            aria-hidden={itemIndex !== index}
            style={[styles.page, { width }]}
          >
            <TicketCard ticket={item} />
          </View>
        )}
      />
      {tickets.length > 1 && (
        <View style={styles.controls}>
          <View style={styles.mirrored}>
            <IconButton
              icon="chevronRight"
              label="Previous ticket"
              isDisabled={index === 0}
              onPress={() => jumpToIndex(index - 1)}
            />
          </View>
          <Text variant="caption" color="muted" isCentered style={styles.hint}>
            Swipe for your other tickets
          </Text>
          <IconButton
            icon="chevronRight"
            label="Next ticket"
            isDisabled={index === tickets.length - 1}
            onPress={() => jumpToIndex(index + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  page: { paddingHorizontal: spacing.lg },
  controls: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  mirrored: { transform: [{ scaleX: -1 }] },
  hint: { flex: 1 },
});

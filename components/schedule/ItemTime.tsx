import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  type SharedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import Badge from "@/components/ui/Badge";
import Text from "@/components/ui/Text";
import { getDelayMinutes, type ScheduleItem } from "@/lib/schedule/items";
import { formatOriginalStart } from "@/lib/schedule/labels";
import { createThemedStyles, spacing } from "@/lib/theme";
import { formatClockTime } from "@/lib/time";

/** Both times side by side, and one above the other where the screen is narrow for its text size. */
const COLUMN_WIDTH = 88;
const STACKED_COLUMN_WIDTH = 72;
const MIN_SIDE_BY_SIDE_WIDTH = 350;
const MAX_FONT_SCALE = 1.4;

interface ItemTimeProps {
  item: ScheduleItem;
  timeZone: string;
  isCurrent: boolean;
}

export default function ItemTime({
  item,
  timeZone,
  isCurrent,
}: ItemTimeProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth =
    width / fontScale < MIN_SIDE_BY_SIDE_WIDTH
      ? STACKED_COLUMN_WIDTH
      : COLUMN_WIDTH;
  const highlightOpacity = useHighlightOpacity(item);
  const isOnStage = isCurrent && item.status === "on_stage";

  return (
    <View
      style={[
        styles.column,
        {
          minWidth: columnWidth,
          maxWidth: columnWidth * Math.min(fontScale, MAX_FONT_SCALE),
        },
      ]}
    >
      <Animated.View
        style={[styles.highlight, { opacity: highlightOpacity }]}
      />
      {isOnStage ? (
        <Badge
          label={item.kind === "break" ? "Now" : "On stage"}
          tone="success"
        />
      ) : (
        <Times item={item} timeZone={timeZone} isCurrent={isCurrent} />
      )}
    </View>
  );
}

function Times({ item, timeZone, isCurrent }: ItemTimeProps): ReactElement {
  const styles = useStyles();
  const textProps = { isTabular: true, maxFontSizeMultiplier: MAX_FONT_SCALE };
  if (item.status === "cancelled") {
    return (
      <Text {...textProps} variant="label" color="muted">
        Scratched
      </Text>
    );
  }
  const delayMinutes = getDelayMinutes(item);
  const movedColor = delayMinutes === 0 ? "text" : "warning";
  return (
    <>
      {delayMinutes !== 0 && (
        <Text
          {...textProps}
          variant="caption"
          color="muted"
          style={styles.struck}
        >
          {formatOriginalStart(item, timeZone)}
        </Text>
      )}
      <Text
        {...textProps}
        variant="bodyStrong"
        color={item.status === "finished" ? "muted" : movedColor}
      >
        {formatClockTime(item.currentStart, timeZone)}
      </Text>
      {delayMinutes < 0 && (
        <Text {...textProps} variant="badge" color="warning">
          early
        </Text>
      )}
      {isCurrent && <Badge label="Now" tone="success" />}
    </>
  );
}

/** Flashes once when the item's start changes, but not when a recycled row gets another item. */
function useHighlightOpacity({
  id,
  currentStart,
}: ScheduleItem): SharedValue<number> {
  const opacity = useSharedValue(0);
  const previous = useRef({ id, currentStart });

  useEffect(() => {
    if (previous.current.id !== id) opacity.set(0);
    else if (previous.current.currentStart !== currentStart) {
      opacity.set(
        withSequence(
          withTiming(1, { duration: 150 }),
          withTiming(0, { duration: 2500 }),
        ),
      );
    }
    previous.current = { id, currentStart };
  }, [id, currentStart, opacity]);

  return opacity;
}

const useStyles = createThemedStyles((colors) => ({
  column: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.xs,
  },
  highlight: {
    ...StyleSheet.absoluteFill,
    margin: -spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.warningTint,
  },
  struck: { textDecorationLine: "line-through" },
}));

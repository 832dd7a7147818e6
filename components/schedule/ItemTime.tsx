import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Badge from "@/components/ui/Badge";
import Text from "@/components/ui/Text";
import { useIsLargeText } from "@/lib/accessibility";
import { getDelayMinutes, type ScheduleItem } from "@/lib/schedule/items";
import { formatOriginalStart } from "@/lib/schedule/labels";
import { MAX_FIXED_TEXT_SCALE, spacing } from "@/lib/theme";
import { formatClockTime } from "@/lib/time";
import ChangeHighlight from "./ChangeHighlight";

/** Both times side by side, and one above the other where the screen is narrow for its text size. */
const COLUMN_WIDTH = 88;
const STACKED_COLUMN_WIDTH = 72;
const MIN_SIDE_BY_SIDE_WIDTH = 350;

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
  const { width, fontScale } = useWindowDimensions();
  const columnWidth =
    width / fontScale < MIN_SIDE_BY_SIDE_WIDTH
      ? STACKED_COLUMN_WIDTH
      : COLUMN_WIDTH;
  const columnStyle = {
    minWidth: columnWidth,
    maxWidth: columnWidth * Math.min(fontScale, MAX_FIXED_TEXT_SCALE),
  };
  // At large text the times have a line of their own.
  const isLargeText = useIsLargeText();
  const isOnStage = isCurrent && item.status === "on_stage";

  return (
    <View style={[styles.column, !isLargeText && columnStyle]}>
      <ChangeHighlight itemId={item.id} value={item.currentStart} />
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
  const textProps = {
    isTabular: true,
    maxFontSizeMultiplier: MAX_FIXED_TEXT_SCALE,
  };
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

const styles = StyleSheet.create({
  column: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.xs,
  },
  struck: { textDecorationLine: "line-through" },
});

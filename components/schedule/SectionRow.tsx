import { memo, type ReactElement } from "react";
import { View } from "react-native";
import HeartButton from "@/components/ui/HeartButton";
import Text from "@/components/ui/Text";
import type { ScheduleItem } from "@/lib/schedule/items";
import { describeTime } from "@/lib/schedule/labels";
import { formatCount, joinParts } from "@/lib/text";
import { createThemedStyles, spacing } from "@/lib/theme";
import ItemTime from "./ItemTime";
import RowFrame, { type RowPosition } from "./RowFrame";
import RowLayout from "./RowLayout";

interface SectionRowProps extends RowPosition {
  /** The section's heading, or its first competitor where the host wrote none. */
  item: ScheduleItem;
  timeZone: string;
  location: string;
  competitorCount: number;
  isOwn: boolean;
  isCurrent: boolean;
  isFollowed: boolean;
  onFollow(item: ScheduleItem, isFollowed: boolean): void;
}

function SectionRow({
  item,
  timeZone,
  location,
  competitorCount,
  isOwn,
  isCurrent,
  isFollowed,
  onFollow,
  ...position
}: SectionRowProps): ReactElement {
  const styles = useStyles();
  // No competitor follows to show when the section starts.
  const hasTime = position.isLast;
  const name = item.sectionName ?? "";
  const overline = joinParts(
    item.sectionNumber && `Section ${item.sectionNumber}`,
    competitorCount > 0 && formatCount(competitorCount, "competitor"),
  );
  const label = [
    name,
    overline,
    location,
    hasTime && describeTime(item, timeZone, isCurrent),
    isOwn && "yours",
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <RowFrame {...position} style={styles.row}>
      <View accessible role="heading" aria-label={label} style={styles.content}>
        <RowLayout
          time={
            hasTime && (
              <ItemTime item={item} timeZone={timeZone} isCurrent={isCurrent} />
            )
          }
          isOwn={isOwn}
        >
          {overline ? (
            <Text variant="overline" color="accent">
              {overline}
            </Text>
          ) : null}
          <Text variant="subheading">{name}</Text>
          {location ? (
            <Text variant="caption" color="muted">
              {location}
            </Text>
          ) : null}
        </RowLayout>
      </View>
      <HeartButton
        subject={name}
        isPlain
        isSelected={isFollowed}
        onPress={() => onFollow(item, !isFollowed)}
      />
    </RowFrame>
  );
}

export default memo(SectionRow);

const useStyles = createThemedStyles((colors) => ({
  row: { paddingRight: spacing.xs, backgroundColor: colors.header },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
}));

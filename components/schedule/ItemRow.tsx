import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import HeartButton from "@/components/ui/HeartButton";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import type { Schemas } from "@/lib/api/types";
import { formatEntrants } from "@/lib/entries/labels";
import { getItemFavourites } from "@/lib/schedule/followed-items";
import { getItemName, type ScheduleItem } from "@/lib/schedule/items";
import { describeItem, describeTime } from "@/lib/schedule/labels";
import { joinParts } from "@/lib/text";
import { createThemedStyles, spacing } from "@/lib/theme";
import ItemTime from "./ItemTime";
import RowFrame, { type RowPosition } from "./RowFrame";
import RowLayout from "./RowLayout";

/** Primitives and stable references only, so that a row renders again only when it changes. */
interface ItemRowProps extends RowPosition {
  item: ScheduleItem;
  timeZone: string;
  /** The day or stage, where neither the filters nor a heading show it. */
  location: string;
  ownEntry: Schemas["Entry"] | undefined;
  warning: string | undefined;
  isCurrent: boolean;
  isFollowed: boolean;
  onFollow(item: ScheduleItem, isFollowed: boolean): void;
}

function ItemRow({
  item,
  timeZone,
  location,
  ownEntry,
  warning,
  isCurrent,
  isFollowed,
  onFollow,
  ...position
}: ItemRowProps): ReactElement {
  const styles = useStyles();
  const name =
    ownEntry && item.entryId ? formatEntrants(ownEntry) : getItemName(item);
  const title = joinParts(item.competitorNumber, name);
  const subtitle = joinParts(describeItem(item), location);
  const hasEnded = item.status === "finished" || item.status === "cancelled";
  const label = [
    title,
    subtitle,
    describeTime(item, timeZone, isCurrent),
    ownEntry && "yours",
    warning,
  ]
    .filter(Boolean)
    .join(", ");

  const content = (
    <RowLayout
      time={<ItemTime item={item} timeZone={timeZone} isCurrent={isCurrent} />}
      isOwn={ownEntry !== undefined}
    >
      <Text
        variant="bodyStrong"
        color={hasEnded ? "muted" : "text"}
        style={item.status === "cancelled" && styles.struck}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      ) : null}
      {warning ? (
        <View style={styles.warning}>
          <Icon name="warning" color="warning" size={16} />
          <Text variant="label" color="warning" style={styles.text}>
            {warning}
          </Text>
        </View>
      ) : null}
    </RowLayout>
  );

  if (ownEntry) {
    return (
      <RowFrame {...position}>
        <Touchable
          aria-label={label}
          onPress={() => router.push(`/entries/${ownEntry.id}`)}
          style={[styles.content, styles.own]}
        >
          {content}
        </Touchable>
      </RowFrame>
    );
  }
  return (
    <RowFrame {...position} style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={label}
        style={[styles.content, styles.text]}
      >
        {content}
      </View>
      {getItemFavourites(item).length > 0 && (
        <HeartButton
          subject={name}
          isPlain
          isSelected={isFollowed}
          onPress={() => onFollow(item, !isFollowed)}
        />
      )}
    </RowFrame>
  );
}

export default memo(ItemRow);

const useStyles = createThemedStyles((colors) => ({
  row: { paddingRight: spacing.xs },
  content: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  own: {
    flex: 1,
    paddingRight: spacing.md,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
  warning: { flexDirection: "row", gap: spacing.xs, paddingTop: 2 },
  struck: { textDecorationLine: "line-through" },
}));

import { useState, type ReactElement } from "react";
import CardList from "@/components/ui/CardList";
import Icon from "@/components/ui/Icon";
import ListRow from "@/components/ui/ListRow";
import ScrollContent from "@/components/ui/ScrollContent";
import SectionHeading from "@/components/ui/SectionHeading";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { describeConflict, type Conflict } from "@/lib/schedule/conflicts";
import type { ScheduleItem } from "@/lib/schedule/items";
import { joinParts } from "@/lib/text";
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from "@/lib/theme";
import { formatClockTime, formatDate } from "@/lib/time";

interface ConflictWarningProps {
  /** In order of start. */
  conflicts: Conflict[];
  timeZone: string;
  onSelectItem(item: ScheduleItem): void;
}

/** States the next conflict, and opens a sheet with them all. */
export default function ConflictWarning({
  conflicts,
  timeZone,
  onSelectItem,
}: ConflictWarningProps): ReactElement | null {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [nextConflict, ...laterConflicts] = conflicts;
  if (!nextConflict) return null;

  const { eventDay, currentStart } = nextConflict.first;
  const summary = joinParts(
    describeConflict(nextConflict),
    `${formatDate(eventDay, "EEE")}\u00a0${formatClockTime(currentStart, timeZone)}`,
    laterConflicts.length > 0 && `${laterConflicts.length} more`,
  );

  function selectItem(item: ScheduleItem): void {
    setIsSheetOpen(false);
    onSelectItem(item);
  }

  return (
    <>
      <Touchable
        aria-label={summary}
        onPress={() => setIsSheetOpen(true)}
        style={styles.warning}
      >
        <Icon name="warning" color="warning" size={18} />
        <Text variant="label" color="warning" style={styles.summary}>
          {summary}
        </Text>
        <Icon name="chevronRight" color="warning" size={16} />
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title="Clashes and quick changes"
          onClose={() => setIsSheetOpen(false)}
        >
          <ScrollContent>
            <Text color="muted">
              Tell the host or stage manager early. They can often change the
              running order.
            </Text>
            {conflicts.map((conflict) => (
              <ConflictCard
                key={conflict.first.id + conflict.second.id}
                conflict={conflict}
                timeZone={timeZone}
                onSelectItem={selectItem}
              />
            ))}
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}

function ConflictCard({
  conflict,
  timeZone,
  onSelectItem,
}: Omit<ConflictWarningProps, "conflicts"> & {
  conflict: Conflict;
}): ReactElement {
  return (
    <>
      <SectionHeading title={describeConflict(conflict)} />
      <CardList>
        {[conflict.first, conflict.second].map((item) => (
          <ListRow
            key={item.id}
            title={joinParts(
              formatClockTime(item.currentStart, timeZone),
              item.sectionName,
            )}
            subtitle={joinParts(
              item.kind === "rehearsal" && "Rehearsal",
              formatDate(item.eventDay, "EEE d MMM"),
              item.stageName,
            )}
            onPress={() => onSelectItem(item)}
          />
        ))}
      </CardList>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  warning: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.warningTint,
  },
  summary: { flex: 1 },
}));

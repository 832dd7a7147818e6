import type { ReactElement } from "react";
import CardList from "@/components/ui/CardList";
import ListRow from "@/components/ui/ListRow";
import ScrollContent from "@/components/ui/ScrollContent";
import SectionHeading from "@/components/ui/SectionHeading";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { describeConflict, type Conflict } from "@/lib/schedule/conflicts";
import type { ScheduleItem } from "@/lib/schedule/items";
import { joinParts } from "@/lib/text";
import { formatClockTime, formatDate } from "@/lib/time";

interface ConflictsSheetProps {
  conflicts: Conflict[];
  timeZone: string;
  onSelectItem(item: ScheduleItem): void;
  onClose(): void;
}

export default function ConflictsSheet({
  conflicts,
  timeZone,
  onSelectItem,
  onClose,
}: ConflictsSheetProps): ReactElement {
  function selectItem(item: ScheduleItem): void {
    onClose();
    onSelectItem(item);
  }

  return (
    <Sheet title="Clashes and quick changes" onClose={onClose}>
      <ScrollContent>
        <Text color="muted">
          {conflicts.length > 0
            ? "Tell the host or stage manager early. They can often change the running order."
            : "There are none left."}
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
  );
}

function ConflictCard({
  conflict,
  timeZone,
  onSelectItem,
}: Pick<ConflictsSheetProps, "timeZone" | "onSelectItem"> & {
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

import { router } from "expo-router";
import { Fragment, useMemo, type ReactElement } from "react";
import CheckInRow from "@/components/check-in/CheckInRow";
import Badge, { type BadgeProps } from "@/components/ui/Badge";
import Divider from "@/components/ui/Divider";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import { useEntry } from "@/lib/entries/queries";
import { isEntered } from "@/lib/entries/readiness";
import { useIsScheduleLive, useSchedule } from "@/lib/schedule/hooks";
import {
  compareStarts,
  getDelayMinutes,
  type ScheduleItem,
} from "@/lib/schedule/items";
import { formatOriginalStart } from "@/lib/schedule/labels";
import { findOwnEntries } from "@/lib/schedule/own-items";
import { joinParts } from "@/lib/text";
import { formatDateTime, formatUpdatedAt } from "@/lib/time";

const KIND_LABELS: Partial<Record<ScheduleItem["kind"], string>> = {
  rehearsal: "Rehearsal",
  section: "Section starts",
};

const STATUS_BADGES: Partial<Record<ScheduleItem["status"], BadgeProps>> = {
  on_stage: { label: "On stage", tone: "success" },
  cancelled: { label: "Scratched", tone: "neutral" },
};

interface EntryScheduleRowsProps {
  entryId: string;
  competitionId: string;
}

/** Rows for a card on Entry Detail, each preceded by a divider: the entry's times, then check-in. */
export default function EntryScheduleRows({
  entryId,
  competitionId,
}: EntryScheduleRowsProps): ReactElement | null {
  const entry = useEntry(entryId).data;
  const { data: schedule, dataUpdatedAt } = useSchedule(competitionId);
  const isLive = useIsScheduleLive(competitionId);
  const ownItems = useMemo(() => {
    if (!entry || !schedule) return [];
    const ownEntries = findOwnEntries(schedule.items, [entry]);
    return schedule.items
      .filter((item) => ownEntries.has(item.id))
      .sort(compareStarts);
  }, [entry, schedule]);
  if (!entry || !isEntered(entry) || schedule === undefined) return null;

  return (
    <>
      {ownItems.length === 0 && (
        <>
          <Divider />
          <ListRow
            title="No time yet"
            subtitle={
              schedule
                ? "The host hasn’t scheduled this entry"
                : "Schedule not yet published"
            }
            leading={<IconTile icon="clock" tone="neutral" />}
          />
        </>
      )}
      {ownItems.map((item) => (
        <Fragment key={item.id}>
          <Divider />
          <EntryTimeRow
            item={item}
            timeZone={entry.competition.timeZone}
            updatedAt={isLive ? null : dataUpdatedAt}
          />
        </Fragment>
      ))}
      <CheckInRow entry={entry} />
    </>
  );
}

interface EntryTimeRowProps {
  item: ScheduleItem;
  timeZone: string;
  /** Null while the schedule is live. */
  updatedAt: number | null;
}

function EntryTimeRow({
  item,
  timeZone,
  updatedAt,
}: EntryTimeRowProps): ReactElement {
  const badge = STATUS_BADGES[item.status];
  const hasMoved = getDelayMinutes(item) !== 0;
  return (
    <ListRow
      title={formatDateTime(item.currentStart, timeZone, "EEE d MMM")}
      titleColor={hasMoved ? "warning" : undefined}
      subtitle={joinParts(
        KIND_LABELS[item.kind],
        item.competitorNumber && `No. ${item.competitorNumber}`,
        item.stageName,
        hasMoved && `was ${formatOriginalStart(item, timeZone)}`,
        updatedAt !== null && formatUpdatedAt(updatedAt, timeZone),
      )}
      leading={
        <IconTile icon={item.kind === "rehearsal" ? "timer" : "clock"} />
      }
      trailing={badge && <Badge {...badge} />}
      onPress={() =>
        router.push(
          `/competitions/${item.competitionId}/schedule?itemId=${item.id}`,
        )
      }
    />
  );
}

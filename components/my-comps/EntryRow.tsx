import { router } from "expo-router";
import type { ReactElement } from "react";
import EntrantTile from "@/components/entry/EntrantTile";
import PlacingBadge from "@/components/results/PlacingBadge";
import Badge from "@/components/ui/Badge";
import ListRow from "@/components/ui/ListRow";
import { hasFinished } from "@/lib/competitions/entry-window";
import {
  formatEntrants,
  getEntryHeading,
  getEntryBadge,
} from "@/lib/entries/labels";
import type { Entry } from "@/lib/entries/queries";
import { getReadiness } from "@/lib/entries/readiness";
import type { ScheduleItem } from "@/lib/schedule/items";
import { joinParts } from "@/lib/text";
import { formatDateTime } from "@/lib/time";

interface EntryRowProps {
  entry: Entry;
  /** The entry's item in the published schedule. */
  performance?: ScheduleItem;
  now: number;
}

export default function EntryRow({
  entry,
  performance,
  now,
}: EntryRowProps): ReactElement {
  const time =
    performance &&
    joinParts(
      formatDateTime(
        performance.currentStart,
        entry.competition.timeZone,
        "EEE d MMM",
      ),
      performance.stageName,
    );
  const lines = [
    formatEntrants(entry),
    entry.title && entry.section.name,
    time,
  ];
  return (
    <ListRow
      title={getEntryHeading(entry)}
      subtitle={lines.filter(Boolean).join("\n")}
      leading={<EntrantTile entry={entry} />}
      trailing={
        <PlacingBadge
          entryIds={[entry.id]}
          fallback={<EntryBadge entry={entry} now={now} />}
        />
      }
      onPress={() => router.push(`/entries/${entry.id}`)}
    />
  );
}

function EntryBadge({ entry, now }: EntryRowProps): ReactElement {
  if (entry.status !== "paid" || hasFinished(entry.competition, now)) {
    return <Badge {...getEntryBadge(entry)} />;
  }
  const { doneCount, stepCount } = getReadiness(entry);
  if (doneCount < stepCount)
    return <Badge label={`${stepCount - doneCount} to do`} tone="warning" />;
  return (
    <Badge
      label={entry.checkedInAt ? "Checked in" : "Ready"}
      tone="success"
      icon="check"
    />
  );
}

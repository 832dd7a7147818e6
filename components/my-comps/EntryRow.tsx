import { router } from "expo-router";
import type { ReactElement } from "react";
import EntrantTile from "@/components/entry/EntrantTile";
import PlacingBadge from "@/components/results/PlacingBadge";
import Badge from "@/components/ui/Badge";
import ListRow from "@/components/ui/ListRow";
import {
  formatEntrants,
  getEntryHeading,
  getStatusBadge,
} from "@/lib/entries/labels";
import type { Entry } from "@/lib/entries/queries";
import { getReadiness, hasFinished } from "@/lib/entries/readiness";

interface EntryRowProps {
  entry: Entry;
  now: number;
}

export default function EntryRow({ entry, now }: EntryRowProps): ReactElement {
  return (
    <ListRow
      title={getEntryHeading(entry)}
      subtitle={
        entry.title
          ? `${formatEntrants(entry)}\n${entry.section.name}`
          : formatEntrants(entry)
      }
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
    return <Badge {...getStatusBadge(entry)} />;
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

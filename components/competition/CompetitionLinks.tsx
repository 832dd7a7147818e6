import { router } from "expo-router";
import type { ReactElement } from "react";
import CardList from "@/components/ui/CardList";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import type { Competition } from "@/lib/competitions/queries";
import { useEntries } from "@/lib/entries/queries";
import { formatCount } from "@/lib/text";

interface CompetitionLinksProps {
  competition: Competition;
  /** For the screen that lists the entries itself. */
  isEntriesLinkHidden?: boolean;
}

export default function CompetitionLinks({
  competition,
  isEntriesLinkHidden,
}: CompetitionLinksProps): ReactElement | null {
  const { id, hasPublicResults, scheduleStatus } = competition;
  const entries = useEntries().data ?? [];
  const entryCount = entries.filter(
    (entry) => entry.competitionId === id && entry.status !== "withdrawn",
  ).length;
  const hasEntriesLink = entryCount > 0 && !isEntriesLinkHidden;
  if (!hasEntriesLink && scheduleStatus === "none" && !hasPublicResults)
    return null;
  return (
    <CardList>
      {hasEntriesLink && (
        <ListRow
          leading={<IconTile icon="checkCircle" tone="success" />}
          title="Your entries"
          subtitle={formatCount(entryCount, "entry", "entries")}
          onPress={() => router.push(`/competitions/${id}/entries`)}
        />
      )}
      {scheduleStatus === "published" && (
        <ListRow
          leading={<IconTile icon="clock" />}
          title="Schedule"
          subtitle="Who is on, and when"
          onPress={() => router.push(`/competitions/${id}/schedule`)}
        />
      )}
      {hasPublicResults && (
        <ListRow
          leading={<IconTile icon="trophy" tone="warning" />}
          title="Results"
          subtitle="Placings and awards"
          onPress={() => router.push(`/competitions/${id}/results`)}
        />
      )}
    </CardList>
  );
}

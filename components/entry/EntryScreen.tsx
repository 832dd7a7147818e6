import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import EntryPaymentCard from "@/components/orders/EntryPaymentCard";
import EntryResultRow from "@/components/results/EntryResultRow";
import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import EmptyState from "@/components/ui/EmptyState";
import ListSkeleton from "@/components/ui/ListSkeleton";
import Notice from "@/components/ui/Notice";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import ScrollContent from "@/components/ui/ScrollContent";
import SectionHeading from "@/components/ui/SectionHeading";
import Text from "@/components/ui/Text";
import FileCard from "@/components/uploads/FileCard";
import { useIsOnline } from "@/lib/api/connectivity";
import { useNow } from "@/lib/clock";
import {
  formatEntrants,
  getEntryHeading,
  getEntryBadge,
} from "@/lib/entries/labels";
import { useEntry, type Entry } from "@/lib/entries/queries";
import { canPrepare, isEntered } from "@/lib/entries/readiness";
import {
  describeWithdrawnEntry,
  getWithdrawalLabel,
} from "@/lib/entries/withdrawal";
import { useOpenTab } from "@/lib/navigation";
import { useResultSummaries } from "@/lib/results/queries";
import { formatDate, getDateInZone } from "@/lib/time";
import EntryDetailsCard from "./EntryDetailsCard";
import EntrySummaryCard from "./EntrySummaryCard";
import EntryTaskSheet, { type EntryTask } from "./EntryTaskSheet";

export default function EntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEntry(id);
  const entry = query.data;
  // A link can name an entry that is newer than the cached list.
  const isAwaitingEntry =
    entry === null && (query.isFetching || query.isPaused);

  return (
    <Screen
      title={entry ? getEntryHeading(entry) : "Entry"}
      subtitle={
        entry && (entry.title ? entry.section.name : formatEntrants(entry))
      }
      actions={entry && <Badge {...getEntryBadge(entry)} />}
      query={query}
    >
      <QueryBoundary
        query={isAwaitingEntry ? { ...query, data: undefined } : query}
        skeleton={<EntrySkeleton />}
      >
        {(data) => (
          <ScrollContent onRefresh={query.refetch}>
            {data ? <EntryContent entry={data} /> : <MissingEntry />}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function EntryContent({ entry }: { entry: Entry }): ReactElement {
  const now = useNow();
  const isOnline = useIsOnline();
  const [task, setTask] = useState<EntryTask | null>(null);
  const isOpen = canPrepare(entry, now);
  const hasStarted = Date.parse(entry.competition.startsAt) <= now;
  const withdrawnMessage = describeWithdrawnEntry(entry);
  // Until the result is out, the time on stage and check-in come first.
  const hasResult = useResultSummaries().data?.some(
    ({ entryId }) => entryId === entry.id,
  );
  const resultCard = (
    <Card>
      <EntryResultRow entryId={entry.id} />
    </Card>
  );

  return (
    <>
      {withdrawnMessage && <Notice message={withdrawnMessage} />}
      <EntryPaymentCard entryId={entry.id} />
      {hasResult && resultCard}
      <EntrySummaryCard entry={entry} now={now} />
      {!hasResult && hasStarted && isEntered(entry) && resultCard}
      {(entry.music || (isOpen && entry.section.requiresMusic)) && (
        <>
          <SectionHeading
            title="Music"
            trailing={!entry.music && <MusicDueDate entry={entry} now={now} />}
          />
          <FileCard entry={entry} purpose="music" />
        </>
      )}
      {entry.sheetMusic && (
        <>
          <SectionHeading title="Sheet music" />
          <FileCard entry={entry} purpose="sheet_music" />
        </>
      )}
      <SectionHeading title="Details" />
      <EntryDetailsCard entry={entry} isOpen={isOpen} onOpenTask={setTask} />
      {/* An invitation is declined from its own card. */}
      {entry.isWithdrawable && entry.status !== "invited" && (
        <Button
          label={getWithdrawalLabel(entry)}
          variant="plainDanger"
          disabledReason={
            isOnline ? null : "You’re offline. Connect to withdraw."
          }
          onPress={() => setTask("withdrawal")}
        />
      )}
      {task && (
        <EntryTaskSheet
          entryId={entry.id}
          task={task}
          onClose={() => setTask(null)}
        />
      )}
    </>
  );
}

function MusicDueDate({
  entry,
  now,
}: {
  entry: Entry;
  now: number;
}): ReactElement | null {
  const { musicDueAt, timeZone } = entry.competition;
  if (!musicDueAt) return null;
  const isOverdue = Date.parse(musicDueAt) <= now;
  return (
    <Text variant="label" color={isOverdue ? "danger" : "accent"}>
      {isOverdue ? "Was due" : "Due"}{" "}
      {formatDate(getDateInZone(musicDueAt, timeZone))}
    </Text>
  );
}

function MissingEntry(): ReactElement {
  const openMyComps = useOpenTab("(my-comps)");
  return (
    <EmptyState
      icon="search"
      title="We couldn’t find that entry"
      message="It may have been replaced, or it belongs to another account."
    >
      <Button label="Go to My Comps" onPress={openMyComps} />
    </EmptyState>
  );
}

function EntrySkeleton(): ReactElement {
  return (
    <>
      <ListSkeleton rowCount={2} />
      <ListSkeleton rowCount={4} />
    </>
  );
}

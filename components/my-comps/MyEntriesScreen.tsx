import { FlashList } from "@shopify/flash-list";
import { router, useLocalSearchParams } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import CompetitionLinks from "@/components/competition/CompetitionLinks";
import Button from "@/components/ui/Button";
import CalendarTile from "@/components/ui/CalendarTile";
import Card from "@/components/ui/Card";
import CardSegment from "@/components/ui/CardSegment";
import EmptyState from "@/components/ui/EmptyState";
import ListRow from "@/components/ui/ListRow";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import SearchField from "@/components/ui/SearchField";
import SectionHeading from "@/components/ui/SectionHeading";
import { useNow } from "@/lib/clock";
import { useCompetition } from "@/lib/competitions/queries";
import { useEntries } from "@/lib/entries/queries";
import { createEntrySearch } from "@/lib/my-comps/entry-search";
import { filterByProfile, summariseEntries } from "@/lib/my-comps/season";
import { usePullToRefresh } from "@/lib/pull-to-refresh";
import { useLiveResults } from "@/lib/results/queries";
import { useSchedule } from "@/lib/schedule/hooks";
import { findPerformances } from "@/lib/schedule/own-items";
import { spacing } from "@/lib/theme";
import { formatDateRange } from "@/lib/time";
import EntryRow from "./EntryRow";

const MIN_SEARCHABLE_ENTRY_COUNT = 9;

/** The account's entries in one competition, optionally of one profile. */
export default function MyEntriesScreen(): ReactElement {
  const { id: competitionId, profileId } = useLocalSearchParams<{
    id: string;
    profileId?: string;
  }>();
  const entriesQuery = useEntries();
  const pullToRefresh = usePullToRefresh(entriesQuery.refetch);
  const now = useNow();
  const [searchText, setSearchText] = useState("");
  const entries = useMemo(
    () =>
      filterByProfile(entriesQuery.data ?? [], profileId ?? null).filter(
        (entry) => entry.competitionId === competitionId,
      ),
    [entriesQuery.data, profileId, competitionId],
  );
  const { data: competitionDetails, refetch: refetchCompetition } =
    useCompetition(competitionId);
  useLiveResults(
    competitionDetails?.hasPublicResults ? undefined : competitionId,
    refetchCompetition,
  );
  const scheduleItems = useSchedule(competitionId).data?.items;
  const performances = useMemo(
    () => findPerformances(scheduleItems ?? [], entries),
    [scheduleItems, entries],
  );
  const searchEntries = useMemo(
    () => createEntrySearch(entries, performances),
    [entries, performances],
  );
  const matches = useMemo(
    () => searchEntries(searchText),
    [searchEntries, searchText],
  );
  const competition = entries[0]?.competition;
  const profileName = entries
    .flatMap((entry) => [...entry.profiles, ...entry.performers])
    .find(({ id }) => id === profileId)?.name;

  function openCompetition(): void {
    router.push(`/competitions/${competitionId}`);
  }

  const header = competition && (
    <View style={styles.header}>
      <Card>
        <ListRow
          title={formatDateRange(competition.startDate, competition.endDate)}
          subtitle={`${competition.venueName}\nCompetition details`}
          leading={<CalendarTile date={competition.startDate} />}
          onPress={openCompetition}
        />
      </Card>
      {competitionDetails && (
        <CompetitionLinks
          competition={competitionDetails}
          isEntriesLinkHidden
        />
      )}
      <SectionHeading
        title={profileName ? `Entries for ${profileName}` : "Your entries"}
      />
      {entries.length >= MIN_SEARCHABLE_ENTRY_COUNT && (
        <SearchField
          label="Name, title or section"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </View>
  );
  const emptyState = competition ? (
    <EmptyState
      icon="search"
      title="No entries match"
      message="Try a performer’s name, a title or a section."
    >
      <Button
        label="Clear search"
        variant="secondary"
        onPress={() => setSearchText("")}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="trophy"
      title="No entries here"
      message="You haven’t entered this competition."
    >
      <Button label="View competition" onPress={openCompetition} />
    </EmptyState>
  );

  return (
    <Screen
      title={competition?.name ?? "Your entries"}
      subtitle={competition && summariseEntries({ competition, entries }, now)}
      query={entriesQuery}
    >
      <QueryBoundary query={entriesQuery}>
        {() => (
          <FlashList
            {...pullToRefresh}
            data={matches}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <CardSegment
                isFirst={index === 0}
                isLast={index === matches.length - 1}
              >
                <EntryRow
                  entry={item}
                  performance={performances.get(item.id)}
                  now={now}
                />
              </CardSegment>
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});

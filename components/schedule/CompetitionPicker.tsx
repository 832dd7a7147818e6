import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Badge from "@/components/ui/Badge";
import CalendarTile from "@/components/ui/CalendarTile";
import CardSegment from "@/components/ui/CardSegment";
import EmptyState from "@/components/ui/EmptyState";
import Icon from "@/components/ui/Icon";
import ListRow from "@/components/ui/ListRow";
import SearchField from "@/components/ui/SearchField";
import SectionHeading from "@/components/ui/SectionHeading";
import { useNow } from "@/lib/clock";
import { usePullToRefresh } from "@/lib/pull-to-refresh";
import {
  buildPickerRows,
  type PickerGroup,
  type PickerRow,
} from "@/lib/schedule/picker";
import { spacing } from "@/lib/theme";
import { formatDateRange } from "@/lib/time";

const MIN_SEARCHABLE_COUNT = 7;

interface CompetitionPickerProps {
  groups: PickerGroup[];
  selectedId?: string;
  onSelect(competitionId: string): void;
  onRefresh?(): Promise<unknown>;
}

export default function CompetitionPicker({
  groups,
  selectedId,
  onSelect,
  onRefresh,
}: CompetitionPickerProps): ReactElement {
  const now = useNow();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const [searchText, setSearchText] = useState("");
  const isSearchable =
    groups.flatMap((group) => group.competitions).length >=
    MIN_SEARCHABLE_COUNT;

  function renderRow({
    heading,
    competition,
    isLast,
  }: PickerRow): ReactElement {
    const { id, name, startDate, endDate, startsAt, endsAt, venueName } =
      competition;
    const isRunning = Date.parse(startsAt) <= now && now < Date.parse(endsAt);
    const runningBadge = isRunning ? (
      <Badge label="On now" tone="success" />
    ) : undefined;
    return (
      <View style={styles.row}>
        {heading !== null && <SectionHeading title={heading} />}
        <CardSegment
          isFirst={heading !== null}
          isLast={isLast}
          style={isLast && styles.lastSegment}
        >
          <ListRow
            title={name}
            subtitle={`${formatDateRange(startDate, endDate)}\n${venueName}`}
            leading={<CalendarTile date={startDate} />}
            trailing={id === selectedId ? <Icon name="check" /> : runningBadge}
            onPress={() => onSelect(id)}
          />
        </CardSegment>
      </View>
    );
  }

  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField
            label="Search competitions"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <FlashList
        data={buildPickerRows(groups, searchText)}
        keyExtractor={(row) => row.competition.id}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No competitions match"
            message="Only competitions with a published schedule are listed here."
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        {...(onRefresh && pullToRefresh)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { gap: spacing.md },
  lastSegment: { marginBottom: spacing.md },
});

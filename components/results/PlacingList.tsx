import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import SearchField from "@/components/ui/SearchField";
import { usePullToRefresh } from "@/lib/pull-to-refresh";
import { createPlacingSearch } from "@/lib/results/placing-rows";
import {
  useResultSummaries,
  type SectionPlacings,
} from "@/lib/results/queries";
import { spacing } from "@/lib/theme";
import PlacingListItem from "./PlacingListItem";
import UnreleasedResults from "./UnreleasedResults";

interface PlacingListProps {
  competitionId: string;
  sections: SectionPlacings[];
  /** Narrows the list to one section. */
  sectionId?: string;
  hasReleasedResults: boolean;
  onRefresh(): Promise<unknown>;
}

export default function PlacingList({
  competitionId,
  sections,
  sectionId,
  hasReleasedResults,
  onRefresh,
}: PlacingListProps): ReactElement {
  const [searchText, setSearchText] = useState("");
  const summaries = useResultSummaries().data;
  const pullToRefresh = usePullToRefresh(onRefresh);
  const searchPlacings = useMemo(() => {
    const ownSummaries =
      summaries?.filter((summary) => summary.competitionId === competitionId) ??
      [];
    return createPlacingSearch(sections, ownSummaries);
  }, [sections, summaries, competitionId]);
  const rows = useMemo(
    () => searchPlacings({ searchText, sectionId }),
    [searchPlacings, searchText, sectionId],
  );

  function renderEmptyState(): ReactElement {
    if (searchText.trim() !== "") {
      return (
        <EmptyState
          icon="search"
          title="No placings match"
          message="Try a first name, a competitor number or a section."
        >
          <Button
            label="Show all placings"
            variant="secondary"
            onPress={() => setSearchText("")}
          />
        </EmptyState>
      );
    }
    if (!hasReleasedResults && !sectionId)
      return <UnreleasedResults subject="Each section’s placings and awards" />;
    return (
      <EmptyState
        icon="trophy"
        title="No placings to show"
        message="The host hasn’t listed any placings or awards here. If they add some, they will appear straight away."
      />
    );
  }

  return (
    <>
      {sections.length > 0 && !sectionId && (
        <View style={styles.search}>
          <SearchField
            label="Name or section"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <FlashList
        {...pullToRefresh}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => <PlacingListItem row={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <View style={styles.spaced}>{renderEmptyState()}</View>
        }
        ListFooterComponent={
          sectionId ? (
            <Button
              label="Show all sections"
              variant="secondary"
              style={styles.spaced}
              onPress={() => router.setParams({ sectionId: "" })}
            />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  spaced: { marginTop: spacing.md },
});

import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import SectionFilters from "@/components/competition/SectionFilters";
import SectionRow from "@/components/competition/SectionRow";
import type { BadgeProps } from "@/components/ui/Badge";
import CardSegment from "@/components/ui/CardSegment";
import Notice from "@/components/ui/Notice";
import type { Schemas } from "@/lib/api/types";
import { useSectionSearch } from "@/lib/competitions/section-search";
import { useEntries } from "@/lib/entries/queries";
import { isEntered } from "@/lib/entries/readiness";
import { useProfiles } from "@/lib/profiles/queries";
import { spacing } from "@/lib/theme";
import {
  filterSectionsByAge,
  listFilterPerformers,
} from "@/lib/wizard/age-filter";
import type { Wizard } from "@/lib/wizard/wizard-state";
import PerformerFilter from "./PerformerFilter";

export default function SectionStep({
  wizard,
}: {
  wizard: Wizard;
}): ReactElement {
  const { competition, draft, progress, showStep } = wizard;
  const performers = listFilterPerformers(
    competition,
    useProfiles().data ?? [],
  );
  const dateOfBirth =
    performers.find(({ id }) => id === progress.filterPerformerId)
      ?.dateOfBirth ?? null;
  const sections = useMemo(
    () => filterSectionsByAge(competition, dateOfBirth),
    [competition, dateOfBirth],
  );
  const search = useSectionSearch(sections);
  const draftSectionIds = new Set(
    draft.entries.map(({ sectionId }) => sectionId),
  );
  const enteredSectionIds = new Set(
    useEntries()
      .data?.filter(isEntered)
      .map(({ sectionId }) => sectionId),
  );

  const listRef = useRef<FlashListRef<Schemas["Section"]>>(null);

  // A new search starts at the top of its results.
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [search.kind, search.searchText, dateOfBirth]);

  function getBadge({
    id,
    isFull,
  }: Schemas["Section"]): BadgeProps | undefined {
    if (draftSectionIds.has(id)) return { label: "Added", icon: "check" };
    if (isFull) return { label: "Join waitlist", tone: "warning" };
    return enteredSectionIds.has(id)
      ? { label: "Entered", tone: "success" }
      : undefined;
  }

  function selectSection(sectionId: string): void {
    Keyboard.dismiss();
    showStep("performers", { sectionId });
  }

  return (
    <>
      <View style={styles.filters}>
        <PerformerFilter
          performers={performers}
          selectedId={progress.filterPerformerId}
          onChange={(filterPerformerId) =>
            showStep("section", { filterPerformerId })
          }
        />
        {sections.length === 0 && dateOfBirth !== null ? (
          <Notice message="No section here is for that performer’s age." />
        ) : (
          <SectionFilters search={search} />
        )}
      </View>
      <FlashList
        ref={listRef}
        data={search.matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === search.matches.length - 1}
          >
            <SectionRow
              section={item}
              competition={competition}
              badge={getBadge(item)}
              onPress={() => selectSection(item.id)}
            />
          </CardSegment>
        )}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

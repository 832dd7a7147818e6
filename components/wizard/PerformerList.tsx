import { FlashList } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/ui/Button";
import CardSegment from "@/components/ui/CardSegment";
import EmptyState from "@/components/ui/EmptyState";
import ListSkeleton from "@/components/ui/ListSkeleton";
import Notice from "@/components/ui/Notice";
import ScrollContent from "@/components/ui/ScrollContent";
import SearchField from "@/components/ui/SearchField";
import Text from "@/components/ui/Text";
import type { Schemas } from "@/lib/api/types";
import { describeSection } from "@/lib/competitions/labels";
import {
  MIN_SEARCHABLE_PROFILE_COUNT,
  searchProfiles,
  sortProfiles,
} from "@/lib/profiles/profile-list";
import type { Profile } from "@/lib/profiles/queries";
import { spacing } from "@/lib/theme";
import { describeWaitlist } from "@/lib/wizard/headings";
import PerformerRow from "./PerformerRow";

interface PerformerListProps {
  section: Schemas["Section"];
  profiles: Profile[];
  eligibility: UseQueryResult<Schemas["Eligibility"]>;
  selectedIds: string[];
  joinsWaitlist: boolean;
  onToggle(profileId: string): void;
  onOpenForm(kind: Profile["kind"], profile?: Profile): void;
}

export default function PerformerList({
  section,
  profiles,
  eligibility,
  selectedIds,
  joinsWaitlist,
  onToggle,
  onOpenForm,
}: PerformerListProps): ReactElement {
  const [searchText, setSearchText] = useState("");
  const isSolo = section.maxSize === 1;
  const problemsById = useMemo(
    () =>
      new Map(
        eligibility.data?.profiles.map(({ profileId, problem }) => [
          profileId,
          problem,
        ]),
      ),
    [eligibility.data],
  );
  const candidates = useMemo(
    () =>
      sortProfiles(
        profiles.filter(({ kind }) => kind === "performer" || !isSolo),
      ),
    [profiles, isSolo],
  );
  const isBlocked = ({ id }: Profile): boolean => {
    const problem = problemsById.get(id);
    return Boolean(problem) && problem?.code !== "birth_date_required";
  };
  // In a studio's long list, those who can enter come first.
  const matches = eligibility.isLoading
    ? []
    : searchProfiles(candidates, searchText).sort(
        (first, second) => Number(isBlocked(first)) - Number(isBlocked(second)),
      );

  const header = (
    <View style={styles.header}>
      <View>
        <Text variant="subheading">{section.name}</Text>
        <Text variant="caption" color="muted">
          {describeSection(section)}
        </Text>
      </View>
      {joinsWaitlist && (
        <Notice
          tone="warning"
          icon="hourglass"
          message={describeWaitlist(section)}
        />
      )}
      {candidates.length >= MIN_SEARCHABLE_PROFILE_COUNT && (
        <SearchField
          label="Search performers"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </View>
  );

  if (candidates.length === 0) {
    return (
      <ScrollContent>
        {header}
        <EmptyState
          icon="personAdd"
          title="No performers yet"
          message="Add each performer once, and they’re ready for every competition."
        >
          <Button
            label="Add performer"
            onPress={() => onOpenForm("performer")}
          />
        </EmptyState>
      </ScrollContent>
    );
  }

  const emptyContent = eligibility.isLoading ? (
    <ListSkeleton rowCount={Math.min(candidates.length, 4)} />
  ) : (
    <Notice icon="person" message="No performers match." />
  );

  return (
    <FlashList
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === matches.length - 1}
        >
          <PerformerRow
            profile={item}
            problem={problemsById.get(item.id) ?? null}
            role={isSolo ? "radio" : "checkbox"}
            isSelected={selectedIds.includes(item.id)}
            onToggle={() => onToggle(item.id)}
            onAddBirthDate={(performerId) =>
              onOpenForm(
                "performer",
                profiles.find(({ id }) => id === performerId),
              )
            }
          />
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.listHeader}
      ListEmptyComponent={emptyContent}
      ListFooterComponent={
        <View style={styles.footer}>
          <Button
            label="Add performer"
            icon="personAdd"
            variant="secondary"
            onPress={() => onOpenForm("performer")}
          />
          {!isSolo && candidates.length > 1 && (
            <Button
              label="Add group"
              icon="group"
              variant="plain"
              onPress={() => onOpenForm("group")}
            />
          )}
        </View>
      }
      contentContainerStyle={styles.list}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  header: { gap: spacing.md },
  listHeader: { paddingBottom: spacing.md },
  footer: { gap: spacing.xs, paddingTop: spacing.md },
});

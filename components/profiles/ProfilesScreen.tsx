import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/ui/Button";
import CardSegment from "@/components/ui/CardSegment";
import EmptyState from "@/components/ui/EmptyState";
import IconButton from "@/components/ui/IconButton";
import QueryBoundary from "@/components/ui/QueryBoundary";
import Screen from "@/components/ui/Screen";
import SearchField from "@/components/ui/SearchField";
import { searchProfiles, sortProfiles } from "@/lib/profiles/profile-list";
import { useProfiles, type Profile } from "@/lib/profiles/queries";
import { usePullToRefresh } from "@/lib/pull-to-refresh";
import { spacing } from "@/lib/theme";
import ProfileRow from "./ProfileRow";

export default function ProfilesScreen(): ReactElement {
  const profilesQuery = useProfiles();
  return (
    <Screen
      title="Performers and groups"
      query={profilesQuery}
      actions={
        <IconButton
          icon="personAdd"
          label="Add performer"
          onPress={() => router.push("/profiles/new")}
        />
      }
    >
      <QueryBoundary query={profilesQuery}>
        {(profiles) => (
          <ProfileList profiles={profiles} onRefresh={profilesQuery.refetch} />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function ProfileList({
  profiles,
  onRefresh,
}: {
  profiles: Profile[];
  onRefresh(): Promise<unknown>;
}): ReactElement {
  const [searchText, setSearchText] = useState("");
  const pullToRefresh = usePullToRefresh(onRefresh);
  const sortedProfiles = useMemo(() => sortProfiles(profiles), [profiles]);
  const matches = searchProfiles(sortedProfiles, searchText);

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search performers"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        {...pullToRefresh}
        data={matches}
        keyExtractor={(profile) => profile.id}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === matches.length - 1}
          >
            <ProfileRow profile={item} />
          </CardSegment>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No one matches"
            message="Try another name or school."
          >
            <Button
              label="Show everyone"
              variant="secondary"
              onPress={() => setSearchText("")}
            />
          </EmptyState>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { padding: spacing.lg, paddingBottom: spacing.md },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

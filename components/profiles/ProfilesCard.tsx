import { router } from "expo-router";
import type { ReactElement } from "react";
import Button from "@/components/ui/Button";
import CardList from "@/components/ui/CardList";
import EmptyState from "@/components/ui/EmptyState";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import { sortProfiles } from "@/lib/profiles/profile-list";
import type { Profile } from "@/lib/profiles/queries";
import ProfileRow from "./ProfileRow";

const MAX_ROW_COUNT = 6;

function openNewProfile(kind: Profile["kind"]): void {
  router.push({ pathname: "/profiles/new", params: { kind } });
}

/** The first few profiles, and the actions that add one. */
export default function ProfilesCard({
  profiles,
}: {
  profiles: Profile[];
}): ReactElement {
  if (profiles.length === 0) {
    return (
      <EmptyState
        icon="personAdd"
        title="Who’s performing?"
        message="Add each performer once, then enter them in any competition."
      >
        <Button
          label="Add performer"
          onPress={() => openNewProfile("performer")}
        />
      </EmptyState>
    );
  }
  return (
    <CardList>
      {sortProfiles(profiles)
        .slice(0, MAX_ROW_COUNT)
        .map((profile) => (
          <ProfileRow key={profile.id} profile={profile} />
        ))}
      {profiles.length > MAX_ROW_COUNT && (
        <ListRow
          title={`See all ${profiles.length}`}
          leading={<IconTile icon="search" />}
          onPress={() => router.push("/profiles")}
        />
      )}
      <ListRow
        title="Add performer"
        titleColor="accent"
        leading={<IconTile icon="add" tone="neutral" />}
        onPress={() => openNewProfile("performer")}
      />
      <ListRow
        title="Add group"
        titleColor="accent"
        leading={<IconTile icon="add" tone="neutral" />}
        onPress={() => openNewProfile("group")}
      />
    </CardList>
  );
}

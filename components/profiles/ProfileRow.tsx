import { router } from "expo-router";
import type { ReactElement } from "react";
import ListRow from "@/components/ui/ListRow";
import { describeProfile } from "@/lib/profiles/profile-list";
import type { Profile } from "@/lib/profiles/queries";
import { useToday } from "@/lib/profiles/today";
import ProfileTile from "./ProfileTile";

export default function ProfileRow({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const today = useToday();
  return (
    <ListRow
      title={profile.name}
      subtitle={describeProfile(profile, today)}
      leading={<ProfileTile profile={profile} />}
      onPress={() => router.push(`/profiles/${profile.id}`)}
    />
  );
}

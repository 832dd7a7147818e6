import type { ReactElement } from "react";
import ProfileTile from "@/components/profiles/ProfileTile";
import IconTile from "@/components/ui/IconTile";
import type { Profile } from "@/lib/profiles/queries";

export default function RosterTile({
  profiles,
}: {
  profiles: Profile[];
}): ReactElement {
  const [profile] = profiles;
  return profile && profiles.length === 1 ? (
    <ProfileTile profile={profile} />
  ) : (
    <IconTile icon="group" />
  );
}

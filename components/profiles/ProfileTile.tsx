import type { ReactElement } from "react";
import IconTile from "@/components/ui/IconTile";
import type { Profile } from "@/lib/profiles/queries";
import { getInitials } from "@/lib/text";

export default function ProfileTile({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  return profile.kind === "group" ? (
    <IconTile icon="group" />
  ) : (
    <IconTile initials={getInitials(profile.name)} />
  );
}

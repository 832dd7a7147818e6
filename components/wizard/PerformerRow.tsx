import type { ReactElement } from "react";
import ProfileTile from "@/components/profiles/ProfileTile";
import ChoiceRow from "@/components/ui/ChoiceRow";
import Icon from "@/components/ui/Icon";
import ListRow from "@/components/ui/ListRow";
import { describeProfile } from "@/lib/profiles/profile-list";
import type { Profile } from "@/lib/profiles/queries";
import { useToday } from "@/lib/profiles/today";
import { describeRosterProblem, type RosterProblem } from "@/lib/wizard/roster";

interface PerformerRowProps {
  profile: Profile;
  problem: RosterProblem | null;
  role: "radio" | "checkbox";
  isSelected: boolean;
  onToggle(): void;
  onAddBirthDate(performerId: string | null): void;
}

export default function PerformerRow({
  profile,
  problem,
  role,
  isSelected,
  onToggle,
  onAddBirthDate,
}: PerformerRowProps): ReactElement {
  const today = useToday();
  const rowProps = {
    title: profile.name,
    subtitle: problem
      ? describeRosterProblem(problem)
      : describeProfile(profile, today),
    leading: <ProfileTile profile={profile} />,
  };
  if (problem?.code === "birth_date_required") {
    return (
      <ListRow
        {...rowProps}
        subtitleColor="accent"
        onPress={() => onAddBirthDate(problem.performerId)}
      />
    );
  }
  // A selected performer stays a control, so that it can be deselected.
  const canDeselect = role === "checkbox" && isSelected;
  if (problem && !canDeselect) {
    return (
      <ListRow
        {...rowProps}
        titleColor="muted"
        trailing={<Icon name="blocked" color="muted" size={24} />}
      />
    );
  }
  return (
    <ChoiceRow
      {...rowProps}
      role={role}
      isSelected={isSelected}
      onPress={onToggle}
    />
  );
}

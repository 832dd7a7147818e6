import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import ProfileTile from "@/components/profiles/ProfileTile";
import PlacingBadge from "@/components/results/PlacingBadge";
import CalendarTile from "@/components/ui/CalendarTile";
import Icon from "@/components/ui/Icon";
import ListRow from "@/components/ui/ListRow";
import type { Schemas } from "@/lib/api/types";
import {
  summariseEntries,
  type CompetitionEntries,
} from "@/lib/my-comps/season";
import { formatDateRange } from "@/lib/time";

interface SeasonCompetitionRowProps {
  group: CompetitionEntries;
  profileId: string | null;
  now: number;
}

export function SeasonCompetitionRow({
  group,
  profileId,
  now,
}: SeasonCompetitionRowProps): ReactElement {
  const { id, name, startDate, endDate } = group.competition;
  return (
    <ListRow
      title={name}
      subtitle={`${formatDateRange(startDate, endDate)}\n${summariseEntries(group, now)}`}
      leading={<CalendarTile date={startDate} />}
      trailing={
        <PlacingBadge
          entryIds={group.entries.map((entry) => entry.id)}
          fallback={<Icon name="chevronRight" color="muted" size={18} />}
        />
      }
      onPress={() =>
        router.push({
          pathname: "/competitions/[id]/entries",
          params: { id, ...(profileId && { profileId }) },
        })
      }
    />
  );
}

export function EmptyProfileRow({
  profile,
}: {
  profile: Schemas["Profile"];
}): ReactElement {
  return (
    <ListRow
      title={profile.name}
      subtitle="No entries yet"
      leading={
        <View style={styles.tile}>
          <ProfileTile profile={profile} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // As wide as the calendar tiles in the same card.
  tile: { width: 48, alignItems: "center" },
});

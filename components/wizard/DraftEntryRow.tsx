import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Badge from "@/components/ui/Badge";
import Icon from "@/components/ui/Icon";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import Text from "@/components/ui/Text";
import { formatPrice } from "@/lib/competitions/labels";
import type { Competition } from "@/lib/competitions/queries";
import type { Profile } from "@/lib/profiles/queries";
import { formatCount, joinParts } from "@/lib/text";
import { spacing } from "@/lib/theme";
import { countExtras, type DraftEntry } from "@/lib/wizard/draft";
import { formatRoster } from "@/lib/wizard/roster";
import RosterTile from "./RosterTile";

interface DraftEntryRowProps {
  entry: DraftEntry;
  competition: Competition;
  profiles: Profile[];
  hasProblem: boolean;
  onPress?(): void;
}

export default function DraftEntryRow({
  entry,
  competition,
  profiles,
  hasProblem,
  onPress,
}: DraftEntryRowProps): ReactElement {
  const section = competition.sections.find(({ id }) => id === entry.sectionId);
  const extraCount = countExtras(entry);
  return (
    <ListRow
      title={section?.name ?? "Section removed by the host"}
      titleColor={hasProblem ? "danger" : "text"}
      subtitle={joinParts(
        formatRoster(profiles),
        entry.title?.trim(),
        extraCount > 0 && formatCount(extraCount, "extra"),
        entry.joinsWaitlist && "nothing to pay yet",
      )}
      leading={
        hasProblem ? (
          <IconTile icon="error" tone="danger" />
        ) : (
          <RosterTile profiles={profiles} />
        )
      }
      trailing={
        <View style={styles.trailing}>
          {entry.joinsWaitlist && <Badge label="Waitlist" tone="warning" />}
          {!entry.joinsWaitlist && section && (
            <Text variant="bodyStrong" isTabular>
              {formatPrice(section.feeMinor, competition.currency)}
            </Text>
          )}
          <Icon name="chevronRight" color="muted" size={16} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginRight: -spacing.xs,
  },
});

import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import HighlightCard from "@/components/ui/HighlightCard";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import {
  describeCountdown,
  type CompetitionEntries,
} from "@/lib/my-comps/season";
import { formatCount, joinParts } from "@/lib/text";
import { spacing } from "@/lib/theme";
import { formatDateRange } from "@/lib/time";

export default function CountdownCard({
  group,
  now,
}: {
  group: CompetitionEntries;
  now: number;
}): ReactElement {
  const { competition, entries } = group;
  const { overline, headline, unit } = describeCountdown(competition, now);

  return (
    <Touchable
      onPress={() => router.push(`/competitions/${competition.id}/entries`)}
    >
      <HighlightCard>
        <Text variant="overline" color="onHighlightMuted">
          {overline}
        </Text>
        <View style={styles.countdown}>
          <Text variant="display" color="onHighlight">
            {headline}
          </Text>
          <Text variant="subheading" color="onHighlight">
            {unit}
          </Text>
        </View>
        <Text variant="heading" color="onHighlight">
          {competition.name}
        </Text>
        <View style={styles.footer}>
          <Text
            variant="caption"
            color="onHighlightMuted"
            style={styles.summary}
          >
            {joinParts(
              formatDateRange(competition.startDate, competition.endDate),
              formatCount(entries.length, "entry", "entries"),
            )}
          </Text>
          <Icon name="chevronRight" color="onHighlight" size={18} />
        </View>
      </HighlightCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  summary: { flex: 1 },
});

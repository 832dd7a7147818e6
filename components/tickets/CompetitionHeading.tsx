import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import CalendarTile from "@/components/ui/CalendarTile";
import Text from "@/components/ui/Text";
import type { Schemas } from "@/lib/api/types";
import { joinParts } from "@/lib/text";
import { spacing } from "@/lib/theme";
import { formatDateRange } from "@/lib/time";

interface CompetitionHeadingProps {
  competition: Schemas["CompetitionReference"];
  overline?: string;
}

export default function CompetitionHeading({
  competition,
  overline,
}: CompetitionHeadingProps): ReactElement {
  const { name, startDate, endDate, venueName } = competition;
  return (
    <View style={styles.heading}>
      <CalendarTile date={startDate} />
      <View style={styles.text}>
        {overline ? (
          <Text variant="overline" color="accent">
            {overline}
          </Text>
        ) : null}
        <Text variant="heading">{name}</Text>
        <Text variant="caption" color="muted">
          {joinParts(formatDateRange(startDate, endDate), venueName)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
  },
  text: { flex: 1, gap: 1 },
});

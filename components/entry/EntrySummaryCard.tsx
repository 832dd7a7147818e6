import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import EntryScheduleRows from "@/components/schedule/EntryScheduleRows";
import Card from "@/components/ui/Card";
import Divider from "@/components/ui/Divider";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import ProgressBar from "@/components/ui/ProgressBar";
import Text from "@/components/ui/Text";
import { hasFinished } from "@/lib/competitions/entry-window";
import { formatEntrants } from "@/lib/entries/labels";
import type { Entry } from "@/lib/entries/queries";
import { getReadiness, isEntered } from "@/lib/entries/readiness";
import { formatCount, joinParts } from "@/lib/text";
import { spacing } from "@/lib/theme";
import { formatDateRange } from "@/lib/time";
import EntrantTile from "./EntrantTile";

export default function EntrySummaryCard({
  entry,
  now,
}: {
  entry: Entry;
  now: number;
}): ReactElement {
  const { competition, section, performers } = entry;
  const isUpcoming = isEntered(entry) && !hasFinished(competition, now);

  return (
    <Card>
      <ListRow
        title={formatEntrants(entry)}
        subtitle={joinParts(
          section.sectionNumber
            ? `Section ${section.sectionNumber}`
            : section.name,
          performers.length > 1 && formatCount(performers.length, "performer"),
        )}
        leading={<EntrantTile entry={entry} />}
      />
      <Divider />
      <ListRow
        title={competition.name}
        subtitle={joinParts(
          formatDateRange(competition.startDate, competition.endDate),
          competition.venueName,
        )}
        leading={<IconTile icon="calendar" />}
        onPress={() => router.push(`/competitions/${competition.id}`)}
      />
      {isUpcoming && (
        <EntryScheduleRows entryId={entry.id} competitionId={competition.id} />
      )}
      {isUpcoming && <Readiness entry={entry} />}
    </Card>
  );
}

function Readiness({ entry }: { entry: Entry }): ReactElement {
  const { doneCount, stepCount } = getReadiness(entry);
  const isReady = doneCount === stepCount;
  return (
    <>
      <Divider />
      <View style={styles.readiness}>
        <View style={styles.labels}>
          <Text variant="caption" color="muted">
            Ready for the day
          </Text>
          <Text variant="label" color={isReady ? "success" : "muted"} isTabular>
            {isReady ? "All done" : `${doneCount} of ${stepCount}`}
          </Text>
        </View>
        <ProgressBar
          label="Ready for the day"
          fraction={isReady ? 1 : doneCount / stepCount}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  readiness: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});

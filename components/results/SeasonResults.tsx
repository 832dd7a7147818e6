import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/ui/Button";
import CardList from "@/components/ui/CardList";
import SectionHeading from "@/components/ui/SectionHeading";
import Text from "@/components/ui/Text";
import { formatStanding } from "@/lib/results/labels";
import { useResultSummaries, type ResultSummary } from "@/lib/results/queries";
import { spacing } from "@/lib/theme";
import ResultSummaryRow from "./ResultSummaryRow";

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_INCREMENT = 20;

function SeasonTally({
  summaries,
}: {
  summaries: ResultSummary[];
}): ReactElement {
  const tallies = [
    {
      singular: "Win",
      count: summaries.filter(({ placing }) => placing === 1).length,
    },
    {
      singular: "Placing",
      count: summaries.filter(
        ({ placing, placingLabel }) => placing ?? placingLabel,
      ).length,
    },
    {
      singular: "Award",
      count: summaries.flatMap(({ awards }) => awards).length,
    },
  ];
  // A row of zeros would be an unkind summary of a season.
  return (
    <View style={styles.tally}>
      {tallies
        .filter(({ count }) => count > 0)
        .map(({ singular, count }) => (
          <View key={singular} accessible style={styles.tallyItem}>
            <Text variant="headline" isTabular>
              {count}
            </Text>
            <Text variant="overline" color="muted" isCentered>
              {count === 1 ? singular : `${singular}s`}
            </Text>
          </View>
        ))}
    </View>
  );
}

/** A performer's season includes their duos and groups. A null `profileId` covers the account. */
export default function SeasonResults({
  profileId,
}: {
  profileId: string | null;
}): ReactElement | null {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const summaries = (useResultSummaries().data ?? []).filter(
    ({ profileIds, performerIds }) =>
      profileId === null ||
      profileIds.includes(profileId) ||
      performerIds.includes(profileId),
  );
  if (summaries.length === 0) return null;

  return (
    <View style={styles.season}>
      <SectionHeading title="Placings and awards" />
      <CardList>
        {summaries.some((summary) => formatStanding(summary) !== "") && (
          <SeasonTally summaries={summaries} />
        )}
        {summaries.slice(0, rowCount).map((summary) => (
          <ResultSummaryRow
            key={summary.entryId}
            summary={summary}
            showsCompetition
          />
        ))}
        {summaries.length > rowCount && (
          <Button
            label="Show more results"
            variant="plain"
            isCompact
            onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
          />
        )}
      </CardList>
    </View>
  );
}

const styles = StyleSheet.create({
  season: { gap: spacing.md },
  tally: { flexDirection: "row", padding: spacing.md },
  tallyItem: { flex: 1, alignItems: "center" },
});

import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/ui/Button";
import CardList from "@/components/ui/CardList";
import SectionHeading from "@/components/ui/SectionHeading";
import Text from "@/components/ui/Text";
import { filterByProfile } from "@/lib/my-comps/season";
import { formatStanding } from "@/lib/results/labels";
import { useResultSummaries, type ResultSummary } from "@/lib/results/queries";
import { MAX_FIXED_TEXT_SCALE, spacing } from "@/lib/theme";
import ResultSummaryRow from "./ResultSummaryRow";

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_INCREMENT = 20;

function SeasonTotals({
  summaries,
}: {
  summaries: ResultSummary[];
}): ReactElement {
  const totals = [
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
  // A count of 0 is omitted, so that a season with few placings does not read as a failure.
  return (
    <View style={styles.totals}>
      {totals
        .filter(({ count }) => count > 0)
        .map(({ singular, count }) => (
          <View key={singular} accessible style={styles.total}>
            <Text variant="headline" isTabular>
              {count}
            </Text>
            <Text
              variant="overline"
              color="muted"
              isCentered
              maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
            >
              {count === 1 ? singular : `${singular}s`}
            </Text>
          </View>
        ))}
    </View>
  );
}

/** A null `profileId` covers the account. */
export default function SeasonResults({
  profileId,
}: {
  profileId: string | null;
}): ReactElement | null {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const summaries = filterByProfile(useResultSummaries().data ?? [], profileId);
  if (summaries.length === 0) return null;

  return (
    <View style={styles.season}>
      <SectionHeading title="Placings and awards" />
      <CardList>
        {summaries.some((summary) => formatStanding(summary) !== "") && (
          <SeasonTotals summaries={summaries} />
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
  totals: { flexDirection: "row", padding: spacing.md },
  total: { flex: 1, alignItems: "center" },
});

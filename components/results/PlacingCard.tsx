import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import HighlightCard from "@/components/ui/HighlightCard";
import Text from "@/components/ui/Text";
import { listPlacingParts } from "@/lib/results/labels";
import type { EntryResult, Result } from "@/lib/results/queries";
import { formatList } from "@/lib/text";
import { spacing } from "@/lib/theme";
import MedalSpotlight from "./MedalSpotlight";

export default function PlacingCard({
  entryResult,
  result,
}: {
  entryResult: EntryResult;
  result: Result;
}): ReactElement {
  const {
    entryId,
    competitionName,
    profileNames,
    sectionName,
    competitorCount,
  } = entryResult;
  const isAmongOthers = result.placing !== null && competitorCount > 1;
  const unplacedHeadline =
    result.awards.length > 0 ? "Award winner" : "Well done";
  const [headline = unplacedHeadline, secondLine] = listPlacingParts(result);

  return (
    <HighlightCard accessible aria-live="polite" style={styles.card}>
      <Text variant="overline" color="onHighlightMuted" isCentered>
        {competitionName}
      </Text>
      <MedalSpotlight
        key={entryId}
        entryId={entryId}
        placing={result.placing}
      />
      <View style={styles.text}>
        <Text variant="headline" color="onHighlight" isCentered>
          {headline}
        </Text>
        {secondLine ? (
          <Text variant="heading" color="onHighlight" isCentered>
            {secondLine}
          </Text>
        ) : null}
        <Text variant="subheading" color="onHighlight" isCentered>
          {formatList(profileNames)}
        </Text>
        <Text variant="caption" color="onHighlightMuted" isCentered>
          {sectionName}
        </Text>
        {isAmongOthers && (
          <Text variant="caption" color="onHighlightMuted" isCentered>
            {competitorCount} competitors
          </Text>
        )}
      </View>
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.xl },
  text: { alignSelf: "stretch", gap: 2 },
});

import { router } from "expo-router";
import type { ReactElement } from "react";
import CardSegment from "@/components/ui/CardSegment";
import Text from "@/components/ui/Text";
import type { PlacingListRow } from "@/lib/results/placing-rows";
import { formatList, joinParts } from "@/lib/text";
import { createThemedStyles, spacing } from "@/lib/theme";
import ResultSummaryRow from "./ResultSummaryRow";
import StandingRow from "./StandingRow";

export default function PlacingListItem({
  row,
}: {
  row: PlacingListRow;
}): ReactElement {
  const styles = useStyles();

  if (row.kind === "heading") {
    return (
      <CardSegment isFirst isLast={false} style={styles.heading}>
        {row.overline ? (
          <Text variant="overline" color="accent">
            {row.overline}
          </Text>
        ) : null}
        <Text role="heading" variant="subheading">
          {row.title}
        </Text>
      </CardSegment>
    );
  }
  if (row.kind === "own") {
    return (
      <CardSegment isFirst={false} isLast={row.isLast}>
        <ResultSummaryRow summary={row.summary} />
      </CardSegment>
    );
  }
  const { placing, ownSummary } = row;
  return (
    <CardSegment
      isFirst={false}
      isLast={row.isLast}
      style={ownSummary && styles.own}
    >
      <StandingRow
        standing={placing}
        title={formatList(ownSummary?.profileNames ?? placing.publicNames)}
        subtitle={joinParts(
          placing.competitorNumber && `No. ${placing.competitorNumber}`,
          placing.title,
        )}
        isTied={row.isTied}
        isOwn={ownSummary !== undefined}
        onPress={
          ownSummary &&
          (() => router.push(`/entries/${placing.entryId}/results`))
        }
      />
    </CardSegment>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: {
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.header,
  },
  own: { backgroundColor: colors.accentTint },
}));

import { router } from "expo-router";
import type { ReactElement } from "react";
import { formatList, joinParts } from "@/lib/text";
import type { ResultSummary } from "@/lib/results/queries";
import StandingRow from "./StandingRow";

interface ResultSummaryRowProps {
  summary: ResultSummary;
  /** For a list that spans competitions. */
  showsCompetition?: boolean;
}

export default function ResultSummaryRow({
  summary,
  showsCompetition,
}: ResultSummaryRowProps): ReactElement {
  return (
    <StandingRow
      standing={summary}
      title={summary.sectionName}
      subtitle={joinParts(
        formatList(summary.profileNames),
        showsCompetition ? summary.competitionName : summary.title,
      )}
      onPress={() => router.push(`/entries/${summary.entryId}/results`)}
    />
  );
}

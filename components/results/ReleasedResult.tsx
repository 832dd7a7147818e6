import type { ReactElement } from "react";
import Card from "@/components/ui/Card";
import CardList from "@/components/ui/CardList";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import Notice from "@/components/ui/Notice";
import SectionHeading from "@/components/ui/SectionHeading";
import { createScoreFormatter } from "@/lib/results/labels";
import type { EntryResult, Result } from "@/lib/results/queries";
import FeedbackBlock from "./FeedbackBlock";
import PlacingCard from "./PlacingCard";
import ReportButton from "./ReportButton";

export default function ReleasedResult({
  entryResult,
  result,
}: {
  entryResult: EntryResult;
  result: Result;
}): ReactElement {
  const { awards, judgeScores, reportVersion } = result;
  const formatScore = createScoreFormatter(
    judgeScores.map(({ score }) => score),
  );

  return (
    <>
      <PlacingCard entryResult={entryResult} result={result} />
      {reportVersion > 1 && (
        <Notice
          icon="history"
          message={`The host updated this result. You’re seeing version ${reportVersion}.`}
        />
      )}
      {awards.length > 0 && (
        <CardList>
          {awards.map(({ name, special }, index) => (
            <ListRow
              key={index}
              title={name}
              subtitle={special ? "Special award" : "Award"}
              leading={
                <IconTile
                  icon={special ? "award" : "trophy"}
                  tone={special ? "warning" : "accent"}
                />
              }
            />
          ))}
        </CardList>
      )}
      {judgeScores.length > 0 && (
        <>
          <SectionHeading
            title={judgeScores.length === 1 ? "Judge" : "Judges"}
          />
          <CardList>
            {judgeScores.map((judge) => (
              <FeedbackBlock
                key={judge.judgeName}
                judgeName={judge.judgeName}
                score={judge.score === null ? null : formatScore(judge.score)}
                feedback={judge}
              />
            ))}
          </CardList>
        </>
      )}
      {(result.feedbackText ?? result.audioFileId) !== null && (
        <>
          <SectionHeading title="Feedback" />
          <Card>
            <FeedbackBlock feedback={result} />
          </Card>
        </>
      )}
      <ReportButton entryResult={entryResult} />
    </>
  );
}

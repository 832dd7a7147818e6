import type { Response } from "express";
import { formatNames, joinParts } from "../common/text.ts";
import { formatFullDateRange } from "../competitions/date-range.ts";
import { getPublishedCompetition } from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { sendFile } from "../files/download.ts";
import { getFile } from "../files/service.ts";
import { ApiError } from "../http/errors.ts";
import type { PdfBlock, PdfFact } from "../pdf/content.ts";
import { getPageSize, renderPdf, sendPdf } from "../pdf/render.ts";
import type { Result } from "./schemas.ts";
import type { JudgedPerformance } from "./service.ts";

const ORDINAL_SUFFIXES: Partial<Record<Intl.LDMLPluralRule, string>> = {
  one: "st",
  two: "nd",
  few: "rd",
};
const ordinalRules = new Intl.PluralRules("en-GB", { type: "ordinal" });

function describePlacing(result: Result, competitorCount: number): PdfBlock[] {
  const { placing, placingLabel, isTied } = result;
  if (placing === null) {
    if (!placingLabel) return [];
    return [{ kind: "highlight", label: "Result", value: placingLabel }];
  }
  const suffix = ORDINAL_SUFFIXES[ordinalRules.select(placing)] ?? "th";
  const details = [
    placingLabel,
    competitorCount > 1 && `${competitorCount} competitors`,
  ];
  return [
    {
      kind: "highlight",
      label: "Placing",
      value: `${placing}${suffix} ${isTied ? "equal" : "place"}`,
      detail: joinParts(details),
    },
  ];
}

function describeAwards({ awards }: Result): PdfBlock[] {
  if (awards.length === 0) return [];
  const lines = awards.map(({ name, special }) =>
    special ? `${name} (special award)` : name,
  );
  return [
    { kind: "heading", text: "Awards" },
    { kind: "paragraph", text: lines.join("\n") },
  ];
}

function describeFeedback(
  heading: { text: string; aside?: string },
  feedback: Pick<Result, "feedbackText" | "audioFileId">,
): PdfBlock[] {
  const blocks: PdfBlock[] = [
    { kind: "divider" },
    { kind: "heading", ...heading },
  ];
  if (feedback.feedbackText) {
    blocks.push({ kind: "paragraph", text: feedback.feedbackText });
  }
  if (feedback.audioFileId) {
    const text = "Recorded feedback is in the Sidestage app.";
    blocks.push({ kind: "paragraph", text, isMuted: true });
  }
  return blocks;
}

/** Every score has the same number of decimals, as in the app: `92.5`, `90.0`. */
function describeJudges({ judgeScores }: Result): PdfBlock[] {
  const decimalCount = Math.max(
    ...judgeScores.map(({ score }) => String(score).split(".")[1]?.length ?? 0),
  );
  return judgeScores.flatMap((judge) =>
    describeFeedback(
      { text: judge.judgeName, aside: judge.score?.toFixed(decimalCount) },
      judge,
    ),
  );
}

function renderReport(
  context: Context,
  performance: JudgedPerformance,
  result: Result,
): Promise<Buffer> {
  const competition = getPublishedCompetition(
    context,
    performance.competitionId,
  );
  const { sectionNumber, sectionName } = performance;
  const facts: PdfFact[] = [
    { label: "Performed by", value: formatNames(performance.profileNames) },
    {
      label: "Section",
      value: joinParts([sectionNumber, sectionName]),
    },
    { label: "Title", value: performance.title ?? "" },
    { label: "Competitor number", value: performance.competitorNumber ?? "" },
    { label: "Venue", value: competition.venueName },
    {
      label: "When",
      value: formatFullDateRange(competition),
    },
  ];
  const hasGeneralFeedback = result.feedbackText ?? result.audioFileId;
  return renderPdf({
    title: "Report sheet",
    subtitle: competition.name,
    footer: `${competition.name} · Report version ${result.reportVersion}`,
    pageSize: getPageSize(competition.country),
    blocks: [
      { kind: "facts", facts: facts.filter(({ value }) => value !== "") },
      ...describePlacing(result, performance.competitorCount),
      ...describeAwards(result),
      ...describeJudges(result),
      ...(hasGeneralFeedback
        ? describeFeedback({ text: "Feedback" }, result)
        : []),
    ],
  });
}

/** Sends the host's uploaded sheet, or one generated from the result as it is now. */
export async function sendReport(
  context: Context,
  response: Response,
  performance: JudgedPerformance,
): Promise<void> {
  const { entryId, result, releasedAt } = performance;
  if (!result) {
    throw releasedAt
      ? new ApiError("not_found", `Entry ${entryId} has no result`)
      : new ApiError(
          "results_not_released",
          `Entry ${entryId} has no released result`,
        );
  }
  if (result.reportPdfId) {
    return sendFile(context, response, getFile(context, result.reportPdfId));
  }
  const pdf = await renderReport(context, performance, result);
  sendPdf(response, `Report sheet - ${performance.sectionName}`, pdf);
}

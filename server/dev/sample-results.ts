import type { z } from "zod";
import type { resultItemInputSchema } from "../src/results/schemas.ts";

export type SampleResult = z.input<typeof resultItemInputSchema>;

const JUDGES = [
  {
    judgeName: "Alison Whitford",
    comments: [
      "Lovely musicality and a real sense of story. Keep the supporting leg strong through the final turn.",
      "Beautifully placed arms and a calm, open face. Now travel further in the middle section: the stage is yours.",
      "Neat, clean footwork throughout. Breathe through the slow phrases and let each one finish.",
    ],
  },
  {
    judgeName: "Leota Faleolo",
    comments: [
      "Confident use of the whole stage, and you never dropped your focus.",
      "Great energy from the first count. Land your jumps a little more softly.",
      "You clearly love this piece, and so did we. Lift your eyes to the back row.",
      "Strong, controlled and right on the music. Hold the ending for one more beat.",
    ],
  },
];
const PLACING_COUNT = 3;
const TOP_SCORE = 92.5;

/** One section's results. The first of `rankedEntryIds` wins. */
export function createSampleResults(rankedEntryIds: string[]): SampleResult[] {
  return rankedEntryIds.map((entryId, rankIndex) => ({
    entryId,
    placing: rankIndex < PLACING_COUNT ? rankIndex + 1 : null,
    placingLabel: rankIndex === PLACING_COUNT ? "Highly Commended" : null,
    judgeScores: JUDGES.map(({ judgeName, comments }, judgeIndex) => ({
      judgeName,
      score: TOP_SCORE - 1.5 * rankIndex - 2.5 * judgeIndex,
      feedbackText: comments[rankIndex % comments.length],
    })),
  }));
}

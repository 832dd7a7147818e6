import type { Schemas } from "@/lib/api/types";
import { formatList, formatOrdinal, joinParts } from "@/lib/text";
import type { EntryResult } from "./queries";

export type Standing = Pick<
  Schemas["Placing"],
  "placing" | "placingLabel" | "awards"
>;

type Rank = Omit<Standing, "awards"> & { isTied?: boolean };

/** The placing and its label, each where present: `["2nd equal", "Honours"]`. */
export function listPlacingParts({
  placing,
  placingLabel,
  isTied,
}: Rank): string[] {
  const parts = placingLabel === null ? [] : [placingLabel];
  if (placing === null) return parts;
  return [`${formatOrdinal(placing)} ${isTied ? "equal" : "place"}`, ...parts];
}

/** `1st place`, `2nd equal · Honours` or `Highly Commended`; empty for an unplaced entry. */
export function formatPlacing(rank: Rank): string {
  return joinParts(...listPlacingParts(rank));
}

/** The placing and every award in one line; empty when there is neither. */
export function formatStanding(standing: Standing): string {
  return joinParts(
    formatPlacing(standing),
    ...standing.awards.map(({ name }) => name),
  );
}

/** Returns a formatter that gives every judge's score the same number of decimals: `92.5`, `90.0`. */
export function createScoreFormatter(
  scores: (number | null)[],
): (score: number) => string {
  const decimalCounts = scores.map(
    (score) => String(score).split(".")[1]?.length ?? 0,
  );
  const decimalCount = Math.min(3, Math.max(0, ...decimalCounts));
  return (score) => score.toFixed(decimalCount);
}

/** Holds no score or feedback, which a family may not mean to pass on. */
export function formatShareMessage(
  entryResult: EntryResult,
  standing: Standing,
): string {
  const { profileNames, sectionName, competitionName } = entryResult;
  return `${formatList(profileNames)}: ${formatStanding(standing)} in ${sectionName} at ${competitionName}`;
}

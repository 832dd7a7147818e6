import type { Schemas } from "@/lib/api/types";
import { createSearchMatcher, normaliseSearchText } from "@/lib/text";
import type { ResultSummary, SectionPlacings } from "./queries";

type Placing = Schemas["Placing"];

export type PlacingListRow = { key: string } & (
  | { kind: "heading"; overline: string | null; title: string }
  | { kind: "own"; summary: ResultSummary; isLast: boolean }
  | {
      kind: "placing";
      placing: Placing;
      ownSummary?: ResultSummary;
      isTied: boolean;
      isLast: boolean;
    }
);

function getSearchText(
  section: SectionPlacings,
  summariesByEntryId: Map<string, ResultSummary>,
): string {
  const placingWords = section.placings.flatMap((placing) => [
    placing.competitorNumber,
    placing.title,
    ...placing.publicNames,
    ...(summariesByEntryId.get(placing.entryId)?.profileNames ?? []),
    ...placing.awards.map(({ name }) => name),
  ]);
  return normaliseSearchText(
    [section.sectionNumber, section.sectionName, ...placingWords].join(" "),
  );
}

function buildOwnRows(summaries: ResultSummary[]): PlacingListRow[] {
  if (summaries.length === 0) return [];
  return [
    { kind: "heading", key: "own", overline: null, title: "Your results" },
    ...summaries.map((summary, index) => ({
      kind: "own" as const,
      key: `own:${summary.entryId}`,
      summary,
      isLast: index === summaries.length - 1,
    })),
  ];
}

function buildSectionRows(
  { sectionId, sectionNumber, sectionName, placings }: SectionPlacings,
  summariesByEntryId: Map<string, ResultSummary>,
): PlacingListRow[] {
  const overline = sectionNumber && `Section ${sectionNumber}`;
  return [
    { kind: "heading", key: sectionId, overline, title: sectionName },
    ...placings.map((placing, index) => ({
      kind: "placing" as const,
      key: placing.entryId,
      placing,
      ownSummary: summariesByEntryId.get(placing.entryId),
      // The server sorts by placing, so tied entries are adjacent.
      isTied:
        placing.placing !== null &&
        [placings[index - 1], placings[index + 1]].some(
          (other) => other?.placing === placing.placing,
        ),
      isLast: index === placings.length - 1,
    })),
  ];
}

/**
 * Returns a function that filters the rows. The account's own results lead the unfiltered list, and
 * a search keeps each matching section whole.
 */
export function createPlacingSearch(
  sections: SectionPlacings[],
  ownSummaries: ResultSummary[],
): (filters: { searchText: string; sectionId?: string }) => PlacingListRow[] {
  const summariesByEntryId = new Map(
    ownSummaries.map((summary) => [summary.entryId, summary]),
  );
  const searchIndex = sections.map((section) => ({
    id: section.sectionId,
    text: getSearchText(section, summariesByEntryId),
    rows: buildSectionRows(section, summariesByEntryId),
  }));

  return ({ searchText, sectionId }) => {
    const isMatch = createSearchMatcher(searchText);
    const sectionRows = searchIndex
      .filter(
        ({ id, text }) => (!sectionId || id === sectionId) && isMatch(text),
      )
      .flatMap(({ rows }) => rows);
    if (searchText.trim() !== "" || sectionId) return sectionRows;
    return [...buildOwnRows(ownSummaries), ...sectionRows];
  };
}

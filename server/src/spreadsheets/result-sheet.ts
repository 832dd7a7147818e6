import type { Competition } from "../competitions/schemas.ts";
import type { Context } from "../context.ts";
import { getHostResults, replaceResults } from "../results/recording.ts";
import {
  MAX_RESULTS_PER_WRITE,
  resultItemInputSchema,
  type ResultRecord,
} from "../results/schemas.ts";
import { mapInBatches } from "./batches.ts";
import {
  createGroupReader,
  getGroupColumn,
  listGroupColumns,
  writeGroups,
} from "./column-groups.ts";
import { ReferenceIndex, REFERENCE_COLUMNS } from "./reference-index.ts";
import { importTable } from "./import.ts";
import type { SheetLayout } from "./layout.ts";
import { parseText, type CellParser, type RowReader } from "./row-reader.ts";
import type { ImportReport, Sheet, SheetRecord } from "./schemas.ts";
import { readTable } from "./table.ts";
import {
  formatYesOrNo,
  parseInteger,
  parseScore,
  parseYesOrNo,
} from "./value-cells.ts";

const COLUMNS = {
  ...REFERENCE_COLUMNS,
  placing: "Placing",
  placingLabel: "Placing label",
  feedbackText: "Comments",
};
const JUDGE_COLUMNS = {
  judgeName: "Judge #",
  score: "Score #",
  feedbackText: "Feedback #",
};
const AWARD_COLUMNS = { name: "Award #", special: "Award # special" };
const TEMPLATE_JUDGE_COUNT = 2;

const LAYOUT: SheetLayout = {
  columns: Object.values(COLUMNS),
  requiredColumns: [COLUMNS.placing],
  numberedColumns: [
    ...Object.values(JUDGE_COLUMNS),
    ...Object.values(AWARD_COLUMNS),
  ],
  maxRowCount: MAX_RESULTS_PER_WRITE,
};

/** Reads `2`, `2nd`, and the ties `=2`, `2=` and `2nd equal`. */
const parsePlacing: CellParser<number> = (text, table) =>
  parseInteger(
    text.replace(/(?<=\d)(st|nd|rd|th)|=|equal/gi, "").trim(),
    table,
  );

export async function importResults(
  context: Context,
  competition: Competition,
  content: Buffer,
  dryRun: boolean,
): Promise<ImportReport> {
  const table = await readTable(content, LAYOUT);
  const references = new ReferenceIndex(context, competition.id);
  const resultsByEntry = getResultsByEntry(context, competition);
  const readJudgeScores = createGroupReader(
    table,
    JUDGE_COLUMNS,
    (row, columns) => ({
      judgeName: row.readRequired(columns.judgeName, parseText),
      score: row.read(columns.score, parseScore),
      feedbackText: row.read(columns.feedbackText, parseText),
    }),
  );
  const readAwards = createGroupReader(
    table,
    AWARD_COLUMNS,
    (row, columns) => ({
      name: row.readRequired(columns.name, parseText),
      special: row.read(columns.special, parseYesOrNo) ?? false,
    }),
  );

  /** A column that the sheet lacks keeps its stored value. */
  function readRow(row: RowReader): object {
    const entryId = references.readEntry(row)?.id;
    const stored = resultsByEntry.get(entryId);
    return fillUndefined(
      {
        entryId,
        placing: row.read(COLUMNS.placing, parsePlacing),
        placingLabel: row.read(COLUMNS.placingLabel, parseText),
        feedbackText: row.read(COLUMNS.feedbackText, parseText),
        awards: readAwards(row),
        judgeScores: readJudgeScores(row)?.map((judge) =>
          fillUndefined(
            judge,
            stored?.judgeScores.find(
              ({ judgeName }) => judgeName === judge.judgeName,
            ),
          ),
        ),
      },
      stored,
    );
  }

  return importTable(
    table,
    {
      itemSchema: resultItemInputSchema,
      readRow,
      getColumn,
      replaceItems: (input) =>
        replaceResults(context, competition.hostId, competition.id, input),
      describeRecord: (result) => ({
        ...references.writeEntry(result.entryId),
        ...writeResult(result),
      }),
    },
    dryRun,
  );
}

/** One row for each confirmed entry, and for any other entry that has a result. */
export async function exportResults(
  context: Context,
  competition: Competition,
): Promise<Sheet> {
  const references = new ReferenceIndex(context, competition.id);
  const resultsByEntry = getResultsByEntry(context, competition);
  const results = [...resultsByEntry.values()];
  const entryIds = new Set([
    ...references.sections.flatMap(({ id }) =>
      references.getConfirmedEntries(id).map((entry) => entry.id),
    ),
    ...results.map((result) => result.entryId),
  ]);
  return {
    columns: [
      ...LAYOUT.columns,
      ...listGroupColumns(
        JUDGE_COLUMNS,
        results.map((result) => result.judgeScores),
        TEMPLATE_JUDGE_COUNT,
      ),
      ...listGroupColumns(
        AWARD_COLUMNS,
        results.map((result) => result.awards),
      ),
    ],
    records: await mapInBatches([...entryIds], (entryId) => {
      const result = resultsByEntry.get(entryId);
      return {
        ...references.writeEntry(entryId),
        ...(result && writeResult(result)),
      };
    }),
  };
}

function getResultsByEntry(
  context: Context,
  { hostId, id }: Competition,
): Map<string | undefined, ResultRecord> {
  return new Map(
    getHostResults(context, hostId, id).map((result) => [
      result.entryId,
      result,
    ]),
  );
}

function fillUndefined(
  fields: object,
  stored: Record<string, unknown> = {},
): object {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      value === undefined ? stored[name] : value,
    ]),
  );
}

function getColumn([field, ...path]: string[]): string | undefined {
  if (field === "judgeScores") return getGroupColumn(JUDGE_COLUMNS, path);
  if (field === "awards") return getGroupColumn(AWARD_COLUMNS, path);
  return COLUMNS[field as keyof typeof COLUMNS];
}

function writeResult(result: ResultRecord): SheetRecord {
  return {
    [COLUMNS.placing]: result.placing,
    [COLUMNS.placingLabel]: result.placingLabel,
    [COLUMNS.feedbackText]: result.feedbackText,
    ...writeGroups(JUDGE_COLUMNS, result.judgeScores),
    ...writeGroups(
      AWARD_COLUMNS,
      result.awards.map(({ name, special }) => ({
        name,
        special: formatYesOrNo(special),
      })),
    ),
  };
}

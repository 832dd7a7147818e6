import {
  sectionChangesSchema,
  type Competition,
  type Section,
} from "../competitions/schemas.ts";
import { replaceSections } from "../competitions/section-replacement.ts";
import {
  MAX_SECTIONS_PER_COMPETITION,
  SIZE_BY_KIND,
} from "../competitions/section-service.ts";
import { getSections } from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { inviteWaitlistedEntries } from "../entries/waitlist.ts";
import {
  createGroupReader,
  getGroupColumn,
  listGroupColumns,
  writeGroups,
} from "./column-groups.ts";
import { importTable } from "./import.ts";
import type { SheetLayout } from "./layout.ts";
import { parseText, type RowReader } from "./row-reader.ts";
import type { ImportReport, Sheet, SheetRecord } from "./schemas.ts";
import { readTable } from "./table.ts";
import {
  createChoiceParser,
  createMoneyParser,
  formatMinutes,
  formatYesOrNo,
  parseInteger,
  parseMinutes,
  parseYesOrNo,
} from "./value-cells.ts";

const COLUMNS = {
  sectionNumber: "Number",
  name: "Name",
  kind: "Kind",
  minSize: "Min size",
  maxSize: "Max size",
  capacity: "Capacity",
  feeMinor: "Fee",
  minAge: "Min age",
  maxAge: "Max age",
  groupAgeRule: "Group age rule",
  requiresMusic: "Requires music",
  acceptsSheetMusic: "Accepts sheet music",
  timeLimitSeconds: "Time limit (minutes)",
};
const QUESTION_COLUMNS = {
  text: "Question #",
  required: "Question # required",
};

const LAYOUT: SheetLayout = {
  columns: Object.values(COLUMNS),
  requiredColumns: [
    "Number",
    "Name",
    "Kind",
    "Min size",
    "Max size",
    "Capacity",
    "Fee",
  ],
  numberedColumns: Object.values(QUESTION_COLUMNS),
  maxRowCount: MAX_SECTIONS_PER_COMPETITION,
};

const parseKind = createChoiceParser<Section["kind"]>({
  solo: "solo",
  duo: "duo",
  duet: "duo",
  trio: "trio",
  group: "group",
});
const parseGroupAgeRule = createChoiceParser({
  oldest: "oldest",
  average: "average",
});

export async function importSections(
  context: Context,
  competition: Competition,
  content: Buffer,
  dryRun: boolean,
): Promise<ImportReport> {
  const table = await readTable(content, LAYOUT);
  const readQuestions = createGroupReader(
    table,
    QUESTION_COLUMNS,
    (row, columns) => ({
      text: row.readRequired(columns.text, parseText),
      required: row.read(columns.required, parseYesOrNo) ?? false,
    }),
  );
  return importTable(
    table,
    {
      itemSchema: sectionChangesSchema,
      readRow: (row) => ({
        ...readSection(row, competition),
        questions: readQuestions(row),
      }),
      getColumn: ([field, ...path]) =>
        field === "questions"
          ? getGroupColumn(QUESTION_COLUMNS, path)
          : COLUMNS[field as keyof typeof COLUMNS],
      replaceItems: (input) =>
        context.database.transaction(() => {
          const difference = replaceSections(
            context,
            competition.hostId,
            competition.id,
            input,
          );
          if (input.dryRun) return difference;
          for (const { after } of difference.changed)
            inviteWaitlistedEntries(context, after.id);
          return difference;
        }),
      describeRecord: writeSection,
    },
    dryRun,
  );
}

export function exportSections(
  context: Context,
  competition: Competition,
): Sheet {
  const sections = getSections(context, competition.id);
  const questionLists = sections.map((section) => section.questions);
  return {
    columns: [
      ...LAYOUT.columns,
      ...listGroupColumns(QUESTION_COLUMNS, questionLists),
    ],
    records: sections.map(writeSection),
  };
}

function readSection(row: RowReader, { currency }: Competition): object {
  const kind = row.readRequired(COLUMNS.kind, parseKind);
  return {
    sectionNumber: row.read(COLUMNS.sectionNumber, parseText),
    name: row.readRequired(COLUMNS.name, parseText),
    kind,
    minSize: readSize(row, COLUMNS.minSize, kind),
    maxSize: readSize(row, COLUMNS.maxSize, kind),
    capacity: row.readRequired(COLUMNS.capacity, parseInteger),
    feeMinor: row.readRequired(COLUMNS.feeMinor, createMoneyParser(currency)),
    minAge: row.read(COLUMNS.minAge, parseInteger),
    maxAge: row.read(COLUMNS.maxAge, parseInteger),
    groupAgeRule: row.readWithDefault(
      COLUMNS.groupAgeRule,
      parseGroupAgeRule,
      "oldest",
    ),
    requiresMusic: row.readWithDefault(
      COLUMNS.requiresMusic,
      parseYesOrNo,
      false,
    ),
    acceptsSheetMusic: row.readWithDefault(
      COLUMNS.acceptsSheetMusic,
      parseYesOrNo,
      false,
    ),
    timeLimitSeconds: row.read(COLUMNS.timeLimitSeconds, parseMinutes),
  };
}

/** The size of a solo, a duo or a trio may be left empty. */
function readSize(
  row: RowReader,
  column: string,
  kind: Section["kind"] | undefined,
): number | undefined {
  if (kind === "group") return row.readRequired(column, parseInteger);
  return row.read(column, parseInteger) ?? (kind && SIZE_BY_KIND[kind]);
}

function writeSection(section: Section): SheetRecord {
  return {
    [COLUMNS.sectionNumber]: section.sectionNumber,
    [COLUMNS.name]: section.name,
    [COLUMNS.kind]: section.kind,
    [COLUMNS.minSize]: section.minSize,
    [COLUMNS.maxSize]: section.maxSize,
    [COLUMNS.capacity]: section.capacity,
    [COLUMNS.feeMinor]: section.feeMinor / 100,
    [COLUMNS.minAge]: section.minAge,
    [COLUMNS.maxAge]: section.maxAge,
    [COLUMNS.groupAgeRule]: section.groupAgeRule,
    [COLUMNS.requiresMusic]: formatYesOrNo(section.requiresMusic),
    [COLUMNS.acceptsSheetMusic]: formatYesOrNo(section.acceptsSheetMusic),
    [COLUMNS.timeLimitSeconds]: formatMinutes(section.timeLimitSeconds),
    ...writeGroups(
      QUESTION_COLUMNS,
      section.questions.map(({ text, required }) => ({
        text,
        required: formatYesOrNo(required),
      })),
    ),
  };
}

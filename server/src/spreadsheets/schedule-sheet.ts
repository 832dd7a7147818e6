import type { Competition } from "../competitions/schemas.ts";
import type { Context } from "../context.ts";
import { formatVenueDate, getVenueDate } from "../http/format.ts";
import {
  MAX_SCHEDULE_ITEMS,
  scheduleItemInputSchema,
  type ScheduleRecord,
} from "../schedule/schemas.ts";
import { getHostSchedule, replaceSchedule } from "../schedule/service.ts";
import { mapInBatches } from "./batches.ts";
import { ReferenceIndex, REFERENCE_COLUMNS } from "./reference-index.ts";
import { importTable } from "./import.ts";
import type { SheetLayout } from "./layout.ts";
import { parseText, type RowReader } from "./row-reader.ts";
import type { ImportReport, Sheet, SheetRecord } from "./schemas.ts";
import { readTable } from "./table.ts";
import {
  createDateParser,
  createVenueTimeConverter,
  formatTimeCell,
  parseTime,
} from "./time-cells.ts";
import {
  createChoiceParser,
  formatMinutes,
  parseMinutes,
} from "./value-cells.ts";

type Kind = ScheduleRecord["kind"];

const COLUMNS = {
  date: "Date",
  time: "Time",
  stageName: "Stage",
  kind: "Kind",
  durationSeconds: "Minutes",
  ...REFERENCE_COLUMNS,
};

const COLUMN_BY_FIELD: Record<string, string> = {
  ...COLUMNS,
  currentStart: COLUMNS.date,
  eventDay: COLUMNS.date,
  refId: COLUMNS.entryId,
};

const LAYOUT: SheetLayout = {
  columns: Object.values(COLUMNS),
  requiredColumns: [COLUMNS.date, COLUMNS.time],
  numberedColumns: [],
  maxRowCount: MAX_SCHEDULE_ITEMS,
};

const parseKind = createChoiceParser<Kind>({
  section: "section",
  competitor: "competitor",
  break: "break",
  rehearsal: "rehearsal",
});

export async function importSchedule(
  context: Context,
  competition: Competition,
  content: Buffer,
  dryRun: boolean,
): Promise<ImportReport> {
  const table = await readTable(content, LAYOUT);
  const references = new ReferenceIndex(context, competition.id);
  const parseDate = createDateParser(competition.country);
  const convertVenueTime = createVenueTimeConverter(competition.timeZone);

  function readRow(row: RowReader): object | null {
    // The export lists entries that have no time yet, and may come back with some still empty.
    if (!row.hasValue(COLUMNS.date) && !row.hasValue(COLUMNS.time)) return null;
    const date = row.readRequired(COLUMNS.date, parseDate);
    const kind = row.hasValue(COLUMNS.kind)
      ? row.read(COLUMNS.kind, parseKind)
      : inferKind(row);
    return {
      currentStart: row.readRequired(COLUMNS.time, (text) => {
        const time = parseTime(text);
        return date && convertVenueTime(date, time);
      }),
      kind,
      ...(kind && readSubject(row, kind, references)),
      stageName: row.read(COLUMNS.stageName, parseText) ?? undefined,
      competitorNumber: row.read(COLUMNS.competitorNumber, parseText),
      durationSeconds: row.read(COLUMNS.durationSeconds, parseMinutes),
    };
  }

  return importTable(
    table,
    {
      itemSchema: scheduleItemInputSchema,
      readRow,
      getColumn: ([field = ""]) => COLUMN_BY_FIELD[field],
      replaceItems: (input) =>
        replaceSchedule(context, competition.hostId, competition.id, input),
      describeRecord: (record) => ({
        ...writeItem(record, competition, references),
        [COLUMNS.date]: formatVenueDate(
          record.currentStart,
          competition.timeZone,
        ),
      }),
    },
    dryRun,
  );
}

/** The schedule, then each section and confirmed entry that is not in it, without a time. */
export async function exportSchedule(
  context: Context,
  competition: Competition,
): Promise<Sheet> {
  const references = new ReferenceIndex(context, competition.id);
  const { items } = getHostSchedule(
    context,
    competition.hostId,
    competition.id,
  );
  const scheduledIds = new Set(
    items.filter((item) => item.kind !== "rehearsal").map((item) => item.refId),
  );
  const records = await mapInBatches(items, (item) =>
    writeItem(item, competition, references),
  );
  for (const section of references.sections) {
    const entries = references
      .getConfirmedEntries(section.id)
      .filter((entry) => !scheduledIds.has(entry.id));
    if (entries.length > 0 && !scheduledIds.has(section.id))
      records.push({
        [COLUMNS.kind]: "section",
        ...references.writeSection(section.id),
      });
    for (const entry of entries) {
      records.push({
        [COLUMNS.kind]: "competitor",
        [COLUMNS.durationSeconds]: formatMinutes(section.timeLimitSeconds),
        ...references.writeEntry(entry.id),
      });
    }
  }
  return { columns: LAYOUT.columns, records };
}

function inferKind(row: RowReader): Kind {
  const { entryId, performers, competitorNumber, section } = COLUMNS;
  if (
    [entryId, performers, competitorNumber].some((column) =>
      row.hasValue(column),
    )
  )
    return "competitor";
  return row.hasValue(section) ? "section" : "break";
}

/** A rehearsal is for an entry, for a section, or for everyone, by the cells that it fills. */
function readSubject(
  row: RowReader,
  kind: Kind,
  references: ReferenceIndex,
): { refId?: string; title?: string | null } {
  const subjectKind = kind === "rehearsal" ? inferKind(row) : kind;
  if (subjectKind === "competitor")
    return { refId: references.readEntry(row)?.id };
  const title = row.read(COLUMNS.title, parseText);
  if (subjectKind === "section")
    return { refId: references.readSection(row)?.id, title };
  return { title };
}

function writeItem(
  item: ScheduleRecord,
  { timeZone }: Competition,
  references: ReferenceIndex,
): SheetRecord {
  return {
    [COLUMNS.date]: getVenueDate(item.currentStart, timeZone),
    [COLUMNS.time]: formatTimeCell(item.currentStart, timeZone),
    [COLUMNS.stageName]: item.stageName,
    [COLUMNS.kind]: item.kind,
    [COLUMNS.durationSeconds]: formatMinutes(item.durationSeconds),
    ...references.writeSection(item.sectionId),
    [COLUMNS.title]: item.title,
    ...references.writeEntry(item.entryId),
    [COLUMNS.competitorNumber]: item.competitorNumber,
  };
}

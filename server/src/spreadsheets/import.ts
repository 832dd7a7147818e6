import { setImmediate } from "node:timers/promises";
import type { z } from "zod";
import type { Difference } from "../common/replacement.ts";
import { ApiError, type FieldIssue } from "../http/errors.ts";
import { mapInBatches, ROWS_PER_BATCH } from "./batches.ts";
import {
  createFileError,
  createImportError,
  type SheetIssue,
} from "./issues.ts";
import { RowReader } from "./row-reader.ts";
import type { ImportReport, SheetRecord } from "./schemas.ts";
import type { Table } from "./table.ts";

/** Maps a sheet onto the schema and the service of the JSON API, which hold every rule. */
interface Importer<Item, Stored> {
  itemSchema: z.ZodType<Item>;
  /** Returns the row as input for `itemSchema`, or null to skip it. */
  readRow(row: RowReader): object | null;
  /** The column that holds the field at `path` of an item. */
  getColumn(path: string[]): string | undefined;
  replaceItems(input: { items: Item[]; dryRun: boolean }): Difference<Stored>;
  describeRecord(record: Stored): SheetRecord;
}

interface ReadResult<Item> {
  items: Item[];
  /** The row number of each item. */
  rowNumbers: number[];
  skippedRows: number[];
  issues: SheetIssue[];
}

export async function importTable<Item, Stored>(
  table: Table,
  importer: Importer<Item, Stored>,
  dryRun: boolean,
): Promise<ImportReport> {
  const { items, rowNumbers, skippedRows, issues } = await readItems(
    table,
    importer,
  );
  if (items.length === 0 && issues.length === 0)
    throw createFileError("The sheet has no rows to import");

  let difference: Difference<Stored>;
  try {
    // The valid rows of an invalid sheet are still checked, so that one answer lists every issue.
    difference = importer.replaceItems({
      items,
      dryRun: dryRun || issues.length > 0,
    });
  } catch (error) {
    const isValidationError =
      error instanceof ApiError && error.code === "validation_failed";
    if (!isValidationError) throw error;
    const ruleIssues = (error.details?.issues as FieldIssue[])
      .map(({ path, message }) => {
        const [, itemIndex, ...fieldPath] = path.split(".");
        const row = rowNumbers[Number(itemIndex)] ?? null;
        return { row, column: importer.getColumn(fieldPath) ?? null, message };
      })
      // What the sheet leaves out is unknown while some of its rows are unreadable.
      .filter(({ row }) => row !== null || issues.length === 0);
    throw createImportError([...issues, ...ruleIssues]);
  }
  if (issues.length > 0) throw createImportError(issues);

  const describeRecord = (record: Stored): SheetRecord =>
    removeEmptyCells(importer.describeRecord(record));
  return {
    dryRun,
    added: await mapInBatches(difference.added, describeRecord),
    changed: await mapInBatches(difference.changed, ({ before, after }) =>
      describeChange(describeRecord(before), describeRecord(after)),
    ),
    removed: await mapInBatches(difference.removed, describeRecord),
    unchangedCount: difference.unchangedCount,
    ignoredColumns: table.ignoredColumns,
    skippedRows,
  };
}

async function readItems<Item>(
  table: Table,
  importer: Pick<
    Importer<Item, unknown>,
    "itemSchema" | "readRow" | "getColumn"
  >,
): Promise<ReadResult<Item>> {
  const result: ReadResult<Item> = {
    items: [],
    rowNumbers: [],
    skippedRows: [],
    issues: [],
  };
  for (const [index, row] of table.rows.entries()) {
    if (index % ROWS_PER_BATCH === 0) await setImmediate();
    const reader = new RowReader(table, row);
    const input = importer.readRow(reader);
    if (input === null) {
      result.skippedRows.push(row.number);
      continue;
    }
    const definedFields = Object.entries(input).filter(
      ([, value]) => value !== undefined,
    );
    const parsed = importer.itemSchema.safeParse(
      Object.fromEntries(definedFields),
    );
    const hasInvalidCell = reader.issues.length > 0;
    for (const { code, path, message } of parsed.error?.issues ?? []) {
      // An invalid cell leaves its field undefined, which the schema would report a second time.
      if (
        hasInvalidCell &&
        (code === "invalid_type" || code === "invalid_value")
      )
        continue;
      reader.addIssue(importer.getColumn(path.map(String)) ?? null, message);
    }
    result.issues.push(...reader.issues);
    if (!parsed.success || hasInvalidCell) continue;
    result.items.push(parsed.data);
    result.rowNumbers.push(row.number);
  }
  return result;
}

function removeEmptyCells(record: SheetRecord): SheetRecord {
  return Object.fromEntries(
    Object.entries(record).filter(([, value]) => value !== null),
  );
}

function describeChange(
  before: SheetRecord,
  after: SheetRecord,
): ImportReport["changed"][number] {
  const changedColumns = Object.keys({ ...before, ...after }).filter(
    (column) => before[column] !== after[column],
  );
  return {
    before: Object.fromEntries(
      changedColumns.map((column) => [column, before[column] ?? null]),
    ),
    after,
  };
}

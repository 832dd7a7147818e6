import { assertWithinLimit } from "../http/errors.ts";
import { readCsv } from "./csv.ts";
import {
  createFileError,
  createImportError,
  type SheetIssue,
} from "./issues.ts";
import {
  findColumn,
  findHeader,
  type SheetLayout,
  type SheetRow,
} from "./layout.ts";
import { isWorkbook, readWorkbook } from "./workbook.ts";

export const ENCODING_MESSAGE =
  "The text encoding is not UTF-8. Save the sheet as CSV UTF-8 or .xlsx";

export interface Table {
  /** The rows below the header. */
  rows: SheetRow[];
  cellIndexByColumn: Map<string, number>;
  headerCellCount: number;
  ignoredColumns: string[];
  /** Spreadsheets write semicolons where the comma is the decimal separator. */
  mayUseDecimalComma: boolean;
}

export function hasEncodingError(text: string): boolean {
  return text.includes("\uFFFD") || text.includes("\0");
}

export async function readTable(
  content: Buffer,
  layout: SheetLayout,
): Promise<Table> {
  const { rows, delimiter } = isWorkbook(content)
    ? { rows: await readMatchingSheet(content, layout), delimiter: null }
    : readCsv(content, layout);
  const header = findHeader(layout, rows);
  assertReadableHeader(header ?? rows[0]);
  if (!header) {
    throw createFileError(
      `The file has no header row with the columns ${layout.columns.join(", ")}`,
    );
  }
  const cellIndexByColumn = indexColumns(header, layout);
  // A sheet laid out for printing repeats its header.
  const headerText = header.cells.join();
  const dataRows = rows.filter(
    (row) => row.number > header.number && row.cells.join() !== headerText,
  );
  assertWithinLimit("rowsPerSheet", dataRows.length, layout.maxRowCount);
  return {
    rows: dataRows,
    cellIndexByColumn,
    headerCellCount: header.cells.length,
    ignoredColumns: header.cells.filter(
      (cell) => cell && !findColumn(layout, cell),
    ),
    mayUseDecimalComma: delimiter === ";",
  };
}

/** Importing one of several matching sheets would silently remove what the others hold. */
async function readMatchingSheet(
  content: Buffer,
  layout: SheetLayout,
): Promise<SheetRow[]> {
  const sheets = await readWorkbook(content);
  const matchingSheets = sheets.filter(({ rows }) => {
    const header = findHeader(layout, rows);
    return header && findMissingColumns(header, layout).length === 0;
  });
  if (matchingSheets.length > 1) {
    const names = matchingSheets.map(({ name }) => `"${name}"`).join(", ");
    throw createFileError(
      `The sheets ${names} all have the columns to import. Keep the rows on one sheet`,
    );
  }
  return (matchingSheets[0] ?? sheets[0])?.rows ?? [];
}

function assertReadableHeader(row: SheetRow | undefined): void {
  const cellIndex = row?.cells.findIndex(hasEncodingError) ?? -1;
  if (!row || cellIndex === -1) return;
  throw createImportError([
    {
      row: row.number,
      column: String(cellIndex + 1),
      message: ENCODING_MESSAGE,
    },
  ]);
}

function findMissingColumns(header: SheetRow, layout: SheetLayout): string[] {
  const columns = header.cells.map((cell) => findColumn(layout, cell));
  return layout.requiredColumns.filter((column) => !columns.includes(column));
}

function indexColumns(
  header: SheetRow,
  layout: SheetLayout,
): Map<string, number> {
  const row = header.number;
  const issues: SheetIssue[] = findMissingColumns(header, layout).map(
    (column) => ({
      row,
      column,
      message: "The header must have this column",
    }),
  );
  const cellIndexByColumn = new Map<string, number>();
  for (const [cellIndex, cell] of header.cells.entries()) {
    const column = findColumn(layout, cell);
    if (column === undefined) continue;
    if (cellIndexByColumn.has(column))
      issues.push({ row, column, message: "The header has this column twice" });
    cellIndexByColumn.set(column, cellIndex);
  }
  if (issues.length > 0) throw createImportError(issues);
  return cellIndexByColumn;
}

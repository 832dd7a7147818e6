export interface SheetLayout {
  /** In export order. */
  columns: string[];
  requiredColumns: string[];
  /** Columns that repeat, with `#` for the number: `Judge #` is `Judge 1`, `Judge 2` and so on. */
  numberedColumns: string[];
  maxRowCount: number;
}

/** A row that is not empty. `number` is the row number that a spreadsheet shows. */
export interface SheetRow {
  number: number;
  cells: string[];
}

/** A title, notes and empty rows may precede the header. */
export const MAX_HEADER_ROW_COUNT = 50;

/** Ignores case, accents, spaces and punctuation. */
export function createMatchKey(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[^\p{L}\p{N}]/gu, "")
    .toLowerCase();
}

export function getNumberedColumn(column: string, number: number): string {
  return column.replace("#", String(number));
}

/** Returns the layout's spelling of a header cell. `Judge` alone is `Judge 1`. */
export function findColumn(
  layout: SheetLayout,
  heading: string,
): string | undefined {
  const key = createMatchKey(heading);
  const column = layout.columns.find((name) => createMatchKey(name) === key);
  if (column) return column;
  const number = /[1-9]\d?/.exec(key)?.[0] ?? "";
  const numberedColumn = layout.numberedColumns.find(
    (name) => createMatchKey(name) === key.replace(number, ""),
  );
  return (
    numberedColumn && getNumberedColumn(numberedColumn, Number(number || 1))
  );
}

/** The first of the leading rows that names the most columns. */
export function findHeader<Row extends Pick<SheetRow, "cells">>(
  layout: SheetLayout,
  rows: Row[],
): Row | undefined {
  let header: Row | undefined;
  let maxColumnCount = 0;
  for (const row of rows.slice(0, MAX_HEADER_ROW_COUNT)) {
    const columns = new Set(
      row.cells.flatMap((cell) => findColumn(layout, cell) ?? []),
    );
    if (columns.size <= maxColumnCount) continue;
    header = row;
    maxColumnCount = columns.size;
  }
  return header;
}

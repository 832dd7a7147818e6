import Papa from "papaparse";
import { createImportError } from "./issues.ts";
import {
  findHeader,
  MAX_HEADER_ROW_COUNT,
  type SheetLayout,
  type SheetRow,
} from "./layout.ts";
import type { Sheet } from "./schemas.ts";

/** Papa Parse's own pattern misses a formula that spans lines. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
const BYTE_ORDER_MARK = "\uFEFF";

/** Bytes that are not UTF-8 become U+FFFD, which the row reader reports with its cell. */
export function readCsv(
  content: Buffer,
  layout: SheetLayout,
): { rows: SheetRow[]; delimiter: string } {
  const text = new TextDecoder().decode(content).replace(/\r\n?/g, "\n");
  const delimiter = findDelimiter(text, layout);
  const rows: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    fastMode: false,
    step({ data, errors }, parser) {
      number += 1;
      if (errors.length > 0) {
        const message = "A quotation mark opens a cell, but none closes it";
        throw createImportError([{ row: number, column: null, message }]);
      }
      const cells = data.map(unescapeFormula);
      if (cells.some(Boolean)) rows.push({ number, cells });
      // The caller refuses a sheet of this length, so the rest need not be read.
      if (rows.length > layout.maxRowCount + MAX_HEADER_ROW_COUNT)
        parser.abort();
    },
  });
  return { rows, delimiter };
}

/** Without a byte order mark, Excel reads UTF-8 as a legacy encoding. */
export function writeCsv({ columns, records }: Sheet): Buffer {
  const rows = records.map((record) => columns.map((column) => record[column]));
  const text = Papa.unparse([columns, ...rows], {
    escapeFormulae: FORMULA_PATTERN,
  });
  return Buffer.from(`${BYTE_ORDER_MARK}${text}\r\n`);
}

/** Papa Parse guesses from the header line alone: a title or decimal commas would mislead it. */
function findDelimiter(text: string, layout: SheetLayout): string {
  const lines = text.split("\n", MAX_HEADER_ROW_COUNT).map((line) => {
    const { data, meta } = Papa.parse<string[]>(line);
    return { cells: data[0] ?? [], delimiter: meta.delimiter };
  });
  return findHeader(layout, lines)?.delimiter ?? ",";
}

function unescapeFormula(cell: string): string {
  const text = cell.trim();
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}

import { CellError, type SheetIssue } from "./issues.ts";
import type { SheetRow } from "./layout.ts";
import { ENCODING_MESSAGE, hasEncodingError, type Table } from "./table.ts";

const FORMULA_ERROR_PATTERN =
  /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|DIV\/0|SPILL|CALC|FIELD|BLOCKED|CONNECT|BUSY|UNKNOWN|ERROR)!)$/;

/** Returns the value of a cell that is not empty, or throws a `CellError`. */
export type CellParser<Value> = (
  text: string,
  table: Pick<Table, "mayUseDecimalComma">,
) => Value;

export function parseText(text: string): string {
  return text;
}

/** Reads a row's cells and collects their issues, so that one pass reports them all. */
export class RowReader {
  readonly issues: SheetIssue[] = [];

  constructor(
    private readonly table: Table,
    private readonly row: SheetRow,
  ) {
    if (row.cells.slice(table.headerCellCount).some(Boolean)) {
      this.addIssue(
        null,
        "The row has more cells than the header. Put quotation marks around text that holds a separator",
      );
    }
  }

  hasValue(column: string): boolean {
    return Boolean(this.getText(column));
  }

  /** Null for an empty cell. Undefined for a column that the sheet lacks, and for an invalid cell. */
  read<Value>(
    column: string,
    parse: CellParser<Value>,
  ): Value | null | undefined {
    const text = this.getText(column);
    if (text === undefined) return undefined;
    if (text === "") return null;
    if (hasEncodingError(text)) return this.addIssue(column, ENCODING_MESSAGE);
    if (FORMULA_ERROR_PATTERN.test(text))
      return this.addIssue(column, `Holds the formula error ${text}`);
    try {
      // Text pasted from a document brings no-break spaces and decomposed accents.
      return parse(text.replaceAll("\u00A0", " ").normalize(), this.table);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      return this.addIssue(column, `${error.message}, received "${text}"`);
    }
  }

  readRequired<Value>(
    column: string,
    parse: CellParser<Value>,
  ): Value | undefined {
    if (!this.hasValue(column))
      return this.addIssue(column, "Must not be empty");
    return this.read(column, parse) ?? undefined;
  }

  /** An empty cell reads as `emptyValue`. A column that the sheet lacks stays undefined. */
  readWithDefault<Value>(
    column: string,
    parse: CellParser<Value>,
    emptyValue: Value,
  ): Value | undefined {
    const value = this.read(column, parse);
    return value === null ? emptyValue : value;
  }

  /** Keeps the first issue of each cell. */
  addIssue(column: string | null, message: string): undefined {
    if (this.issues.some((issue) => issue.column === column)) return;
    this.issues.push({ row: this.row.number, column, message });
  }

  private getText(column: string): string | undefined {
    const cellIndex = this.table.cellIndexByColumn.get(column);
    return cellIndex === undefined
      ? undefined
      : (this.row.cells[cellIndex] ?? "");
  }
}

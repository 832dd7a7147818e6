import { ApiError } from "../http/errors.ts";

const MAX_SUMMARISED_ISSUE_COUNT = 5;

/** `row` is the number that a spreadsheet shows. Null means the whole file, or the whole row. */
export interface SheetIssue {
  row: number | null;
  column: string | null;
  message: string;
}

/** Thrown by a cell parser. The row reader adds the row and the column. */
export class CellError extends Error {}

export function createImportError(issues: SheetIssue[]): ApiError {
  const sortedIssues = issues.toSorted(
    (first, second) => (first.row ?? 0) - (second.row ?? 0),
  );
  const summary = sortedIssues
    .slice(0, MAX_SUMMARISED_ISSUE_COUNT)
    .map(formatIssue);
  if (issues.length > summary.length)
    summary.push(`${issues.length - summary.length} more in details.issues`);
  return new ApiError(
    "import_invalid",
    `Nothing was imported. ${summary.join("; ")}`,
    { issues: sortedIssues },
  );
}

export function createFileError(message: string): ApiError {
  return createImportError([{ row: null, column: null, message }]);
}

function formatIssue({ row, column, message }: SheetIssue): string {
  if (row === null) return message;
  return `Row ${row}${column === null ? "" : `, column ${column}`}: ${message}`;
}

import Sqlite from "better-sqlite3";
import { ApiError } from "../http/errors.ts";

export interface FieldIssue {
  path: string;
  message: string;
}

/** Reports rules that span fields in the same shape as a schema failure. */
export function assertNoIssues(issues: FieldIssue[]): void {
  if (issues.length === 0) return;
  const summary = issues.map(({ path, message }) => `${path}: ${message}`);
  throw new ApiError("validation_failed", summary.join("; "), { issues });
}

/** The foreign keys decide whether a record is in use, so a new referring table needs no check here. */
export function deleteUnlessReferenced(
  description: string,
  deleteRow: () => void,
): void {
  try {
    deleteRow();
  } catch (error) {
    const isReferenced =
      error instanceof Sqlite.SqliteError &&
      error.code === "SQLITE_CONSTRAINT_FOREIGNKEY";
    if (!isReferenced) throw error;
    throw new ApiError(
      "record_in_use",
      `${description} cannot be deleted, because other records refer to it`,
    );
  }
}

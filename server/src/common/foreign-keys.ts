import Sqlite from "better-sqlite3";
import { ApiError } from "../http/errors.ts";

export function isForeignKeyError(error: unknown): boolean {
  return (
    error instanceof Sqlite.SqliteError &&
    error.code === "SQLITE_CONSTRAINT_FOREIGNKEY"
  );
}

/** The foreign keys decide whether a record is in use, so a new referring table needs no check here. */
export function deleteUnlessReferenced(
  description: string,
  deleteRow: () => void,
): void {
  try {
    deleteRow();
  } catch (error) {
    if (!isForeignKeyError(error)) throw error;
    throw new ApiError(
      "record_in_use",
      `${description} cannot be deleted, because other records refer to it`,
    );
  }
}

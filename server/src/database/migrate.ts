import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import type Sqlite from "better-sqlite3";

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "../../migrations");

/** Applies each pending file in its own transaction. `user_version` counts the applied files. */
export function applyMigrations(
  connection: Sqlite.Database,
  directory = MIGRATIONS_DIRECTORY,
): void {
  const fileNames = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".sql"))
    .sort();
  const appliedCount = connection.pragma("user_version", {
    simple: true,
  }) as number;
  if (appliedCount > fileNames.length) {
    throw new Error(
      `Database user_version is ${appliedCount}, but this server supports at most ${fileNames.length}`,
    );
  }

  // Rebuilding a table requires foreign keys off, which cannot change inside a transaction.
  connection.pragma("foreign_keys = OFF");
  for (const [index, fileName] of fileNames.entries()) {
    if (index < appliedCount) continue;
    connection
      .transaction(() => {
        connection.exec(readFileSync(path.join(directory, fileName), "utf8"));
        const violations = connection.pragma("foreign_key_check") as unknown[];
        if (violations.length > 0) {
          throw new Error(
            `${fileName} violates ${violations.length} foreign keys`,
          );
        }
        connection.pragma(`user_version = ${index + 1}`);
      })
      .immediate();
  }
  connection.pragma("foreign_keys = ON");
}

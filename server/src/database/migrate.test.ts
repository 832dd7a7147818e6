import { writeFileSync } from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { expect, test } from "vitest";
import { createTemporaryDirectory } from "../../test/support/server.ts";
import { applyMigrations } from "./migrate.ts";

function writeMigrations(...scripts: string[]) {
  const directory = createTemporaryDirectory();
  scripts.forEach((sql, index) =>
    writeFileSync(path.join(directory, `00${index + 1}.sql`), sql),
  );
  return directory;
}

test("only the new files run on an existing database", () => {
  const connection = new Sqlite(":memory:");
  const firstScript =
    "CREATE TABLE names (name TEXT); INSERT INTO names VALUES ('Mia');";
  applyMigrations(connection, writeMigrations(firstScript));

  applyMigrations(
    connection,
    writeMigrations(firstScript, "INSERT INTO names VALUES ('Ana');"),
  );

  expect(connection.prepare("SELECT name FROM names").pluck().all()).toEqual([
    "Mia",
    "Ana",
  ]);
});

test("a file that breaks a foreign key leaves nothing behind", () => {
  const connection = new Sqlite(":memory:");
  const directory = writeMigrations(
    "CREATE TABLE a (id INTEGER PRIMARY KEY); CREATE TABLE b (aId REFERENCES a); INSERT INTO b VALUES (1);",
  );

  expect(() => applyMigrations(connection, directory)).toThrow(
    "001.sql violates 1 foreign keys",
  );

  expect(connection.prepare("SELECT name FROM sqlite_schema").all()).toEqual(
    [],
  );
});

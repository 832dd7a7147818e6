import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import Sqlite from "better-sqlite3";
import { describe, expect, onTestFinished, test } from "vitest";
import { createTestUser } from "../../test/support/factories.ts";
import {
  createTemporaryDirectory,
  startTestServer,
} from "../../test/support/server.ts";
import { DATABASE_FILE_NAME, openDatabase } from "./database.ts";

/** Each file was written by a release: one family with a paid, a waitlisted and a second paid entry. */
const FIXTURE_DIRECTORY = path.join(
  import.meta.dirname,
  "../../test/fixtures/databases",
);

function extractFixture(fileName: string) {
  const dataDirectory = createTemporaryDirectory();
  const content = gunzipSync(
    readFileSync(path.join(FIXTURE_DIRECTORY, fileName)),
  );
  writeFileSync(path.join(dataDirectory, DATABASE_FILE_NAME), content);
  return dataDirectory;
}

function readTables(connection: Sqlite.Database) {
  const tableNames = connection
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all();
  return Object.fromEntries(
    tableNames.map((name) => [
      name,
      connection.prepare(`SELECT * FROM ${name}`).all(),
    ]),
  );
}

describe.each(readdirSync(FIXTURE_DIRECTORY))("%s", (fileName) => {
  test("keeps every value through the migrations", () => {
    const dataDirectory = extractFixture(fileName);
    const releasedConnection = new Sqlite(
      path.join(dataDirectory, DATABASE_FILE_NAME),
    );
    const releasedTables = readTables(releasedConnection);
    releasedConnection.close();

    const { connection } = openDatabase(dataDirectory);
    onTestFinished(() => void connection.close());

    expect(readTables(connection)).toMatchObject(releasedTables);
  });

  test("serves its family's entries", async () => {
    const server = await startTestServer({
      dataDirectory: extractFixture(fileName),
    });
    const { email } = server.context.database.get("SELECT email FROM users");

    const response = await createTestUser(server, email).client.get("/entries");

    expect(response.body.items.map((entry) => entry.status).sort()).toEqual([
      "paid",
      "paid",
      "waitlisted",
    ]);
  });
});

import { expect, onTestFinished, test } from "vitest";
import { createTemporaryDirectory } from "../../test/support/server.ts";
import { openDatabase } from "./database.ts";
import { runWithGroupCommit } from "./group-commit.ts";

function arrangeTable() {
  const database = openDatabase(createTemporaryDirectory());
  onTestFinished(() => void database.connection.close());
  database.connection.exec("CREATE TABLE notes (text TEXT)");
  return {
    database,
    insertNote: (text: string) =>
      database.run("INSERT INTO notes VALUES (:text)", { text }),
    listNotes: () =>
      database
        .all<{ text: string }>("SELECT text FROM notes")
        .map(({ text }) => text),
    async runTogether(...works: (() => unknown)[]) {
      const outcomes = await Promise.allSettled(
        works.map((work) => runWithGroupCommit(database, work)),
      );
      return outcomes.map(({ status }) => status);
    },
  };
}

test("a task that throws is rolled back alone", async () => {
  const { insertNote, listNotes, runTogether } = arrangeTable();

  const statuses = await runTogether(
    () => insertNote("first"),
    () => {
      insertNote("second");
      throw new Error("Refused");
    },
    () => insertNote("third"),
  );

  expect(statuses).toEqual(["fulfilled", "rejected", "fulfilled"]);
  expect(listNotes()).toEqual(["first", "third"]);
});

test("a full disk acknowledges no task whose write was lost", async () => {
  const { database, insertNote, listNotes, runTogether } = arrangeTable();
  // SQLite raises this limit to the current size.
  database.connection.pragma("max_page_count = 1");

  const statuses = await runTogether(
    () => insertNote("first"),
    () => insertNote("a".repeat(1_000_000)),
    () => insertNote("third"),
  );

  expect(statuses).toEqual(["rejected", "rejected", "rejected"]);
  expect(listNotes()).toEqual([]);
});

test("more tasks than one commit takes all run", async () => {
  const { insertNote, listNotes, runTogether } = arrangeTable();

  await runTogether(...Array(250).fill(() => insertNote("note")));

  expect(listNotes()).toHaveLength(250);
});

import { mkdirSync } from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { applyMigrations } from "./migrate.ts";

/** Values for `:name` placeholders. Booleans bind as 0 or 1, arrays and objects as JSON. */
type Parameters = object;

export interface Database {
  /** The underlying connection, for pragmas, backup and closing. */
  connection: Sqlite.Database;
  get<Row>(sql: string, parameters?: Parameters): Row | undefined;
  all<Row>(sql: string, parameters?: Parameters): Row[];
  /** Returns the number of changed rows. */
  run(sql: string, parameters?: Parameters): number;
  /** Runs synchronous `work` under `BEGIN IMMEDIATE`, or under a savepoint when nested. */
  transaction<Result>(work: () => Result): Result;
  /** Runs `callback` after the open transaction commits, or at once when none is open. */
  afterCommit(callback: () => void): void;
}

export const DATABASE_FILE_NAME = "sidestage.sqlite";

export function openDatabase(dataDirectory: string): Database {
  mkdirSync(dataDirectory, { recursive: true });
  const connection = new Sqlite(path.join(dataDirectory, DATABASE_FILE_NAME));
  connection.pragma("journal_mode = WAL");
  // better-sqlite3 defaults to NORMAL under WAL, where a power loss can undo a commit.
  connection.pragma("synchronous = FULL");
  // Without this, a deleted account's rows stay readable in the file's free pages.
  connection.pragma("secure_delete = ON");
  // A savepoint's journal would otherwise spill to a temporary file.
  connection.pragma("temp_store = MEMORY");
  applyMigrations(connection);
  return wrapConnection(connection);
}

function wrapConnection(connection: Sqlite.Database): Database {
  const statements = new Map<string, Sqlite.Statement<[object]>>();
  const commitCallbacks: (() => void)[] = [];
  const sqliteTransaction = connection.transaction((work: () => unknown) =>
    work(),
  );

  function getStatement(sql: string): Sqlite.Statement<[object]> {
    const statement = statements.get(sql) ?? connection.prepare<[object]>(sql);
    statements.set(sql, statement);
    return statement;
  }

  function runCommitCallbacks(): void {
    if (connection.inTransaction) return;
    for (const callback of commitCallbacks.splice(0)) callback();
  }

  function runTransaction<Result>(work: () => Result): Result {
    const outerCallbackCount = commitCallbacks.length;
    let result: Result;
    try {
      result = sqliteTransaction.immediate(work) as Result;
    } catch (error) {
      commitCallbacks.splice(outerCallbackCount);
      throw error;
    }
    runCommitCallbacks();
    return result;
  }

  return {
    connection,
    get: <Row>(sql: string, parameters = {}) =>
      getStatement(sql).get(encodeParameters(parameters)) as Row | undefined,
    all: <Row>(sql: string, parameters = {}) =>
      getStatement(sql).all(encodeParameters(parameters)) as Row[],
    run: (sql, parameters = {}) =>
      getStatement(sql).run(encodeParameters(parameters)).changes,
    transaction: runTransaction,
    afterCommit(callback) {
      commitCallbacks.push(callback);
      runCommitCallbacks();
    },
  };
}

function encodeParameters(parameters: Parameters): object {
  const encoded: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(parameters)) {
    encoded[name] = encodeValue(value);
  }
  return encoded;
}

function encodeValue(value: unknown): unknown {
  if (typeof value === "boolean") return Number(value);
  if (typeof value !== "object" || value === null) return value;
  return Buffer.isBuffer(value) ? value : JSON.stringify(value);
}

import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import Sqlite from "better-sqlite3";
import supertest from "supertest";
import { onTestFinished } from "vitest";
import { startDevServer, type DevServerOptions } from "../../dev/dev-server.ts";
import { DATABASE_FILE_NAME } from "../../src/database/database.ts";
import { applyMigrations } from "../../src/database/migrate.ts";

/** The test clock stands still at this instant until a test moves it. */
export const TEST_NOW = "2027-05-10T00:00:00.000Z";

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type Client = ReturnType<typeof createClient>;

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "sidestage-"));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

function buildEmptyDatabase() {
  const connection = new Sqlite(":memory:");
  applyMigrations(connection);
  return connection.serialize();
}

/** Copying this is several times cheaper than applying the migrations for each test. */
const EMPTY_DATABASE = buildEmptyDatabase();

function createDataDirectory() {
  const directory = createTemporaryDirectory();
  writeFileSync(path.join(directory, DATABASE_FILE_NAME), EMPTY_DATABASE);
  return directory;
}

export function createClient(url: string, token?: string) {
  const agent = supertest.agent(url);
  return token ? agent.auth(token, { type: "bearer" }) : agent;
}

/** Starts the app on loopback with an empty database, and stops it when the test ends. */
export async function startTestServer(options: Partial<DevServerOptions> = {}) {
  const server = await startDevServer({
    port: 0,
    hostname: "127.0.0.1",
    baseClock: { now: () => new Date(TEST_NOW) },
    ...options,
    dataDirectory: options.dataDirectory ?? createDataDirectory(),
  });
  // Flushing guards against power loss, which no test can cause.
  server.context.database.connection.pragma("synchronous = OFF");
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= server.stop());
  onTestFinished(stop);

  return {
    ...server,
    stop,
    guest: createClient(server.url),
    /** Moves the clock, then runs every job, mail delivery included. */
    async advanceClock(minutes: number) {
      server.clock.advance(minutes);
      await server.context.jobRunner.runAllJobs();
    },
    /** Runs every job, then returns the mail that reached `to` over SMTP, newest first. */
    async readMail(to?: string) {
      await server.context.jobRunner.runAllJobs();
      return server.inbox.listMail(to);
    },
  };
}

import { once } from "node:events";
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { request as createRequest } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { DEMO_EMAIL, DEMO_PASSWORD, DEV_HOST_KEY } from "../dev/logins.ts";
import { createBackup } from "../src/database/backup.ts";
import { openDatabase } from "../src/database/database.ts";
import { storeFile } from "../src/files/creation.ts";
import { deleteFile, getUserFiles } from "../src/files/service.ts";
import { getFilePath } from "../src/files/storage.ts";
import { buildServer } from "./support/build.ts";
import {
  createEnvironment,
  runScript,
  startBuiltServer,
} from "./support/built-server.ts";
import { createTestHost, createTestUser } from "./support/factories.ts";
import {
  createClient,
  createTemporaryDirectory,
  startTestServer,
  type TestServer,
} from "./support/server.ts";

const SCORE = readFileSync(
  new URL("fixtures/uploads/documents/score.pdf", import.meta.url),
);
const buildDirectory = mkdtempSync(path.join(tmpdir(), "sidestage-build-"));

beforeAll(() => buildServer(buildDirectory, "production"));
afterAll(() => rmSync(buildDirectory, { recursive: true }));

function runBuiltScript(name: string, args: string[], env: NodeJS.ProcessEnv) {
  return runScript(path.join(buildDirectory, "dist", name), args, env);
}

describe("the built server", () => {
  test("starts on an empty directory with nothing from development", async () => {
    const { url, guest } = await startBuiltServer(
      buildDirectory,
      await createEnvironment(),
    );

    const demoSignIn = await guest
      .post("/auth/sessions")
      .send({ method: "password", email: DEMO_EMAIL, password: DEMO_PASSWORD });
    const devHost = createClient(url, DEV_HOST_KEY);
    expect({
      health: (await guest.get("/health")).status,
      webPage: (await guest.get("/delete-account")).status,
      competitions: (await guest.get("/competitions")).body.items,
      providers: (await guest.get("/auth/providers")).body.items,
      demoSignIn: demoSignIn.body.code,
      devHost: (await devHost.post("/host/competitions")).status,
      devMail: (await guest.get("/dev/mail.json")).status,
      devClock: (await guest.post("/dev/clock")).status,
    }).toEqual({
      health: 200,
      webPage: 200,
      competitions: [],
      providers: [],
      demoSignIn: "credentials_incorrect",
      devHost: 401,
      devMail: 404,
      devClock: 404,
    });
  });

  test("refuses to start without a required variable, and names it", async () => {
    const environment = { ...(await createEnvironment()), MAIL_FROM: "" };

    await expect(
      runBuiltScript("main.js", [], environment),
    ).rejects.toMatchObject({
      code: 1,
      stderr: "Invalid configuration:\n  MAIL_FROM: Required\n",
    });
  });

  test("refuses a database from a later version", async () => {
    const environment = await createEnvironment();
    const { connection } = openDatabase(environment.DATA_DIRECTORY);
    connection.pragma("user_version = 999");
    connection.close();

    await expect(runBuiltScript("main.js", [], environment)).rejects.toThrow(
      "Database user_version is 999",
    );
  });

  test("finishes a request in progress on SIGTERM, then exits", async () => {
    const server = await startBuiltServer(
      buildDirectory,
      await createEnvironment(),
    );
    const request = createRequest(`${server.url}/auth/email-codes`, {
      method: "POST",
      headers: { "Content-Type": "application/json", Expect: "100-continue" },
    });
    await once(request, "continue");

    server.child.kill("SIGTERM");
    await server.waitForLogEntry("stopping");
    request.end(JSON.stringify({ email: "hana@example.com" }));

    const [response] = await once(request, "response");
    expect(response.statusCode).toBe(204);
    expect(await server.exit).toEqual([0, null]);
  });

  test("accepts the key that create-host prints", async () => {
    const environment = await createEnvironment();
    const { stdout } = await runBuiltScript(
      "commands/create-host.js",
      [
        ...["--name", "Harbour Society", "--email", "entries@harbour.example"],
        ...["--address", "14 Quay Street", "--country", "NZ"],
      ],
      environment,
    );
    const { url } = await startBuiltServer(buildDirectory, environment);

    const key = stdout.trim().split("\n").at(-1);
    const response = await createClient(url, key).get("/host/competitions");

    expect(response.status).toBe(200);
  });
});

test("replace-host-key ends a host's key on a running server, and prints a new one", async () => {
  const environment = await createEnvironment();
  const server = await startTestServer({
    dataDirectory: environment.DATA_DIRECTORY,
  });
  const host = createTestHost(server);

  const { stdout } = await runBuiltScript(
    "commands/replace-host-key.js",
    ["--id", host.id],
    environment,
  );

  const key = stdout.trim().split("\n").at(-1);
  await createClient(server.url, key).get("/host").expect(200);
  await host.client.get("/host").expect(401);
});

describe("backup", () => {
  function storeScore(server: TestServer, userId: string) {
    return storeFile(server.context, {
      owner: { userId },
      purpose: "sheet_music",
      name: "score.pdf",
      content: SCORE,
    });
  }

  test("a backup taken under writes restores whole", async () => {
    const environment = await createEnvironment();
    const server = await startTestServer({
      dataDirectory: environment.DATA_DIRECTORY,
    });
    const user = createTestUser(server);
    const earlierFile = await storeScore(server, user.id);
    const outputDirectory = path.join(createTemporaryDirectory(), "backup");

    let isBackupRunning = true;
    const backup = runBuiltScript(
      "commands/backup.js",
      ["--output", outputDirectory],
      environment,
    ).finally(() => (isBackupRunning = false));
    while (isBackupRunning) {
      const temporaryFile = await storeScore(server, user.id);
      await storeScore(server, user.id);
      deleteFile(server.context, temporaryFile.id);
    }
    await backup;

    const restored = await startTestServer({ dataDirectory: outputDirectory });
    const client = createClient(restored.url, user.token);
    const files = getUserFiles(restored.context, user.id, "sheet_music");
    const damagedFiles = files.filter(
      ({ id }) =>
        !readFileSync(getFilePath(restored.context, id)).equals(SCORE),
    );
    expect(
      restored.context.database.connection.pragma("integrity_check"),
    ).toEqual([{ integrity_check: "ok" }]);
    expect((await client.get(`/files/${earlierFile.id}`)).status).toBe(200);
    expect(files.length).toBeGreaterThan(1);
    expect(damagedFiles).toEqual([]);
  });

  test("a stored file that is missing fails the backup", async () => {
    const server = await startTestServer();
    const file = await storeScore(server, createTestUser(server).id);
    rmSync(getFilePath(server.context, file.id));
    const outputDirectory = path.join(createTemporaryDirectory(), "backup");

    await expect(
      createBackup(server.context.config.dataDirectory, outputDirectory),
    ).rejects.toThrow(`lacks files ${file.id}`);
    expect(existsSync(outputDirectory)).toBe(false);
  });
});

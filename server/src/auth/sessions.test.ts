import { expect, test } from "vitest";
import { getSessionStatus, requestEmailCode } from "../../test/support/auth.ts";
import { createTestUser, postJson } from "../../test/support/factories.ts";
import { startTestServer, type TestServer } from "../../test/support/server.ts";

const MINUTES_PER_DAY = 24 * 60;

function countRows(server: TestServer, table: string) {
  return server.context.database.all(`SELECT * FROM ${table}`).length;
}

test("signing out ends only the current session", async () => {
  const server = await startTestServer();
  const phone = createTestUser(server);
  const tablet = createTestUser(server, phone.email);

  await phone.client.delete("/auth/sessions/current");

  expect(await getSessionStatus(server, phone.token)).toBe(401);
  expect(await getSessionStatus(server, tablet.token)).toBe(200);
});

test.each([
  [179, 200],
  [180, 401],
])(
  "after %i idle days a session gets status %i",
  async (days, expectedStatus) => {
    const server = await startTestServer();
    const { token } = createTestUser(server);

    server.clock.advance(days * MINUTES_PER_DAY);

    expect(await getSessionStatus(server, token)).toBe(expectedStatus);
  },
);

test("use renews a session until its 365th day", async () => {
  const server = await startTestServer();
  const { token } = createTestUser(server);
  const statuses = [];

  for (const days of [170, 170, 24, 1]) {
    server.clock.advance(days * MINUTES_PER_DAY);
    statuses.push(await getSessionStatus(server, token));
  }

  expect(statuses).toEqual([200, 200, 200, 401]);
});

test("a session that cannot be renewed still reads", async () => {
  const server = await startTestServer({
    environment: { LOG_LEVEL: "silent" },
  });
  const { token } = createTestUser(server);
  server.clock.advance(2 * MINUTES_PER_DAY);

  server.context.database.connection.pragma("query_only = ON");

  expect(await getSessionStatus(server, token)).toBe(200);
});

test("the cleanup job deletes expired sessions and keeps active ones", async () => {
  const server = await startTestServer();
  createTestUser(server);
  server.clock.advance(MINUTES_PER_DAY);
  createTestUser(server);

  await server.advanceClock(179 * MINUTES_PER_DAY);

  expect(countRows(server, "sessions")).toBe(1);
});

test("the cleanup job deletes expired codes and nonces", async () => {
  const server = await startTestServer();
  await requestEmailCode(server);
  await postJson(server.guest, "/auth/nonces");

  await server.advanceClock(30);

  expect(countRows(server, "email_codes")).toBe(0);
  expect(countRows(server, "identity_nonces")).toBe(0);
});

test("PATCH /me keeps the settings that the body omits", async () => {
  const { client } = createTestUser(await startTestServer());
  await client.patch("/me").send({ distanceUnit: "mi" });

  const response = await client.patch("/me").send({ displayName: " Hana " });

  expect(response.body).toMatchObject({
    displayName: "Hana",
    distanceUnit: "mi",
  });
});

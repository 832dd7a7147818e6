import { pino } from "pino";
import { expect, test } from "vitest";
import { createTestUser } from "../../test/support/factories.ts";
import { startTestServer } from "../../test/support/server.ts";

const MEGABYTE = 1024 * 1024;

function postProfileText(user, text: string) {
  return user.client.post("/profiles").type("json").send(text);
}

test("malformed JSON is a 400 in the error shape", async () => {
  const user = createTestUser(await startTestServer());

  const response = await postProfileText(user, '{"name":');

  expect([response.status, response.body.code]).toEqual([
    400,
    "validation_failed",
  ]);
});

test("an invalid field is named by its path", async () => {
  const user = createTestUser(await startTestServer());

  const response = await user.client
    .post("/profiles")
    .send({ kind: "group", name: "Juniors", memberProfileIds: [7] });

  expect(response.body.details.issues).toMatchObject([
    { path: "memberProfileIds.0" },
  ]);
});

test.each([
  [MEGABYTE, 201],
  [MEGABYTE + 1, 413],
])(
  "a JSON body of %i bytes gets status %i",
  async (byteCount, expectedStatus) => {
    const user = createTestUser(await startTestServer());

    const response = await postProfileText(
      user,
      '{"kind":"performer","name":"Mia"}'.padEnd(byteCount),
    );

    expect(response.status).toBe(expectedStatus);
  },
);

test.each([
  ["*/*", "application/json"],
  ["text/html,*/*;q=0.8", "text/html"],
])(
  "an unknown path answers Accept %s with a 404 in %s",
  async (accept, expectedType) => {
    const server = await startTestServer();

    const response = await server.guest.get("/piar").accept(accept);

    expect([response.status, response.type]).toEqual([404, expectedType]);
  },
);

test("the request log holds route patterns, and no token or name", async () => {
  const logLines: string[] = [];
  const server = await startTestServer({
    overrides: {
      logger: pino({}, { write: (line) => void logLines.push(line) }),
    },
  });
  const user = createTestUser(server);

  await postProfileText(user, '{"name":"Mia Tane"');
  await user.client.get("/waivers/link-secret");

  await expect.poll(() => logLines.join()).toContain("/waivers/:token");
  expect(logLines.join()).not.toMatch(
    new RegExp(`link-secret|Mia Tane|${user.token}`),
  );
});

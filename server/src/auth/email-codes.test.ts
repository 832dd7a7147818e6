import { expect, test } from "vitest";
import {
  EMAIL,
  getWrongCode,
  requestEmailCode,
  signIn,
} from "../../test/support/auth.ts";
import { createTestUser } from "../../test/support/factories.ts";
import { startTestServer } from "../../test/support/server.ts";

async function arrangeCode() {
  const server = await startTestServer();
  return {
    server,
    code: await requestEmailCode(server),
    submitCode: (code: string, email = EMAIL) =>
      signIn(server, { method: "email_code", email, code }),
  };
}

test("the first sign-in creates the account", async () => {
  const { code, submitCode } = await arrangeCode();

  const response = await submitCode(code);

  expect(response.body.user).toMatchObject({
    email: "hana@example.com",
    distanceUnit: "km",
    hasPassword: false,
  });
});

test("ignores the case of the address and separators in the code", async () => {
  const { server, code, submitCode } = await arrangeCode();
  const user = createTestUser(server, EMAIL);

  const response = await submitCode(
    `${code.slice(0, 3)} ${code.slice(3)}`,
    " Hana@Example.com ",
  );

  expect(response.body.user.id).toBe(user.id);
});

test("a wrong code reports the remaining attempts", async () => {
  const { code, submitCode } = await arrangeCode();

  const response = await submitCode(getWrongCode(code));

  expect(response.body).toMatchObject({
    code: "email_code_incorrect",
    details: { remainingAttemptCount: 4 },
  });
});

test.each([
  [4, 201],
  [5, 400],
])(
  "after %i wrong attempts the right code gets status %i",
  async (wrongAttemptCount, expectedStatus) => {
    const { code, submitCode } = await arrangeCode();
    for (let attempt = 0; attempt < wrongAttemptCount; attempt++) {
      await submitCode(getWrongCode(code));
    }

    const response = await submitCode(code);

    expect(response.status).toBe(expectedStatus);
  },
);

test.each([
  [9, 201],
  [10, 400],
])(
  "after %i minutes the code gets status %i",
  async (minutes, expectedStatus) => {
    const { server, code, submitCode } = await arrangeCode();
    server.clock.advance(minutes);

    const response = await submitCode(code);

    expect(response.status).toBe(expectedStatus);
  },
);

test("a code works once", async () => {
  const { code, submitCode } = await arrangeCode();
  await submitCode(code);

  const response = await submitCode(code);

  expect(response.body.code).toBe("email_code_expired");
});

test("a code works only for the address that received it", async () => {
  const { code, submitCode } = await arrangeCode();

  const response = await submitCode(code, "ana@example.com");

  expect(response.body.code).toBe("email_code_expired");
});

test("an address gets 10 codes an hour, without limiting other addresses", async () => {
  const server = await startTestServer();
  const statuses = [];

  for (const email of [...Array(11).fill(EMAIL), "ana@example.com"]) {
    const response = await server.guest
      .post("/auth/email-codes")
      .send({ email });
    statuses.push(response.status);
  }

  expect(statuses.slice(9)).toEqual([204, 429, 204]);
});

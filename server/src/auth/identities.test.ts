import { expect, test } from "vitest";
import {
  EMAIL,
  getWrongCode,
  requestEmailCode,
  signIn,
  signInWithProvider,
} from "../../test/support/auth.ts";
import { createTestUser, postJson } from "../../test/support/factories.ts";
import { startTestServer } from "../../test/support/server.ts";

const TOKEN = "subject=1&email=hana@example.com&name=Hana Tane";
const TOKEN_WITHOUT_EMAIL = "subject=1";

async function arrangeChallenge() {
  const server = await startTestServer();
  const user = createTestUser(server, EMAIL);
  const challenge = await signInWithProvider(server, "facebook", TOKEN);
  const { linkToken } = challenge.body.details;
  return {
    server,
    user,
    challenge,
    submitCode: (code: string) =>
      signIn(server, { method: "email_code", email: EMAIL, code, linkToken }),
  };
}

test("an authoritative address creates a named account", async () => {
  const server = await startTestServer();

  const response = await signInWithProvider(server, "google", TOKEN);

  expect(response.body.user).toMatchObject({
    email: "hana@example.com",
    displayName: "Hana Tane",
  });
});

test("an authoritative address joins its account and keeps the chosen name", async () => {
  const server = await startTestServer();
  const user = createTestUser(server, EMAIL);
  await user.client.patch("/me").send({ displayName: "Mum" });

  const response = await signInWithProvider(server, "google", TOKEN);

  expect(response.body.user).toMatchObject({ id: user.id, displayName: "Mum" });
});

test("a known identity keeps its account when its address changes", async () => {
  const server = await startTestServer();
  await signInWithProvider(server, "apple", TOKEN);

  const response = await signInWithProvider(
    server,
    "apple",
    "subject=1&email=ana@example.com",
  );

  expect(response.body.user.email).toBe("hana@example.com");
});

test("the same subject at another provider is another identity", async () => {
  const server = await startTestServer();
  await signInWithProvider(server, "apple", TOKEN);

  const response = await signInWithProvider(
    server,
    "google",
    TOKEN_WITHOUT_EMAIL,
  );

  expect(response.body).toMatchObject({
    code: "email_verification_required",
    details: { email: null },
  });
});

test("an address that is not authoritative needs an emailed code", async () => {
  const { challenge } = await arrangeChallenge();

  expect(challenge.body).toMatchObject({
    code: "email_verification_required",
    details: { email: "hana@example.com" },
  });
});

test("the emailed code links the identity for later sign-ins", async () => {
  const { server, user, submitCode } = await arrangeChallenge();
  await submitCode(await requestEmailCode(server));

  const response = await signInWithProvider(server, "facebook", TOKEN);

  expect(response.body.user.id).toBe(user.id);
});

test("a wrong code links nothing", async () => {
  const { server, submitCode } = await arrangeChallenge();
  await submitCode(getWrongCode(await requestEmailCode(server)));

  const response = await signInWithProvider(server, "facebook", TOKEN);

  expect(response.status).toBe(409);
});

test("the owner's own sign-in links no pending identity", async () => {
  const { server } = await arrangeChallenge();
  const code = await requestEmailCode(server);
  await signIn(server, { method: "email_code", email: EMAIL, code });

  const response = await signInWithProvider(server, "facebook", TOKEN);

  expect(response.status).toBe(409);
});

test("a link token expires after 30 minutes", async () => {
  const { server, submitCode } = await arrangeChallenge();
  server.clock.advance(30);

  const response = await submitCode(await requestEmailCode(server));

  expect(response.body.code).toBe("identity_token_invalid");
});

test("a nonce works once", async () => {
  const server = await startTestServer();
  const { nonce } = await postJson(server.guest, "/auth/nonces");
  await signIn(server, { method: "google", token: TOKEN, nonce });

  const response = await signIn(server, {
    method: "google",
    token: TOKEN,
    nonce,
  });

  expect(response.body.code).toBe("identity_token_invalid");
});

test("a provider that is not configured is refused", async () => {
  const server = await startTestServer({
    overrides: { identityVerifiers: {} },
  });

  const response = await signInWithProvider(server, "google", TOKEN);

  expect(response.body.code).toBe("identity_provider_disabled");
});

import { jwtVerify } from "jose";
import { expect, test } from "vitest";
import { EMAIL, signIn } from "../../test/support/auth.ts";
import { postJson } from "../../test/support/factories.ts";
import {
  APPLE_TEAM_KEY,
  signIdToken,
  startIdentityProvider,
} from "../../test/support/identity-provider.ts";
import {
  createClient,
  startTestServer,
  TEST_NOW,
} from "../../test/support/server.ts";

const APPLE_RESPONSES = {
  "/auth/token": { refresh_token: "refresh-1" },
  "/auth/revoke": {},
};

async function arrangeAppleUser(
  responses: Record<string, object> = APPLE_RESPONSES,
) {
  const { state: apple, verifiers } = await startIdentityProvider();
  apple.responses = responses;
  const server = await startTestServer({
    environment: { LOG_LEVEL: "silent" },
    overrides: { identityVerifiers: verifiers },
  });
  const { nonce } = await postJson(server.guest, "/auth/nonces");
  const { body: session } = await signIn(server, {
    method: "apple",
    token: await signIdToken("apple", {
      nonce,
      email: EMAIL,
      email_verified: "true",
    }),
    nonce,
    authorizationCode: "code-1",
    displayName: "Hana Tane",
  });
  const client = createClient(server.url, session.token);
  return { apple, server, session, client };
}

test("stores the name that Apple gives the app", async () => {
  const { session } = await arrangeAppleUser();

  expect(session.user.displayName).toBe("Hana Tane");
});

test("exchanges the authorization code with a secret signed by the team's key", async () => {
  const { apple } = await arrangeAppleUser();

  const { client_secret, ...fields } = apple.requests["/auth/token"];

  expect(fields).toEqual({
    grant_type: "authorization_code",
    code: "code-1",
    client_id: "app.sidestage",
  });
  await expect(
    jwtVerify(client_secret, APPLE_TEAM_KEY.publicKey, {
      currentDate: new Date(TEST_NOW),
    }),
  ).resolves.toMatchObject({
    protectedHeader: { alg: "ES256", kid: "KEY1234567" },
    payload: {
      iss: "TEAM123456",
      sub: "app.sidestage",
      aud: "https://appleid.apple.com",
    },
  });
});

test("deleting the account revokes the refresh token", async () => {
  const { apple, server, client } = await arrangeAppleUser();

  await client.delete("/me");

  await server.advanceClock(0);
  expect(apple.requests["/auth/revoke"]).toMatchObject({
    token: "refresh-1",
    token_type_hint: "refresh_token",
  });
});

test("retries a revocation that an outage prevented", async () => {
  const { apple, server, client } = await arrangeAppleUser();
  apple.isReachable = false;
  await client.delete("/me").expect(204);
  await server.advanceClock(0);

  apple.isReachable = true;
  await server.advanceClock(15);

  expect(apple.requests["/auth/revoke"].token).toBe("refresh-1");
});

test("an account whose code exchange failed can be deleted", async () => {
  const { client } = await arrangeAppleUser({});

  const response = await client.delete("/me");

  expect(response.status).toBe(204);
});

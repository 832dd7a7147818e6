import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import express from "express";
import { SignJWT } from "jose";
import { onTestFinished } from "vitest";
import { createAppleVerifier } from "../../src/identity/apple.ts";
import { createFacebookVerifier } from "../../src/identity/facebook.ts";
import { createGoogleVerifier } from "../../src/identity/google.ts";
import { TEST_NOW } from "./server.ts";

export const NOW_SECONDS = Date.parse(TEST_NOW) / 1000;
export const NONCE = "nonce-1";

function createSigningKey(kid: string) {
  return { kid, ...generateKeyPairSync("rsa", { modulusLength: 2048 }) };
}

const FIRST_KEY = createSigningKey("first");
export const SECOND_KEY = createSigningKey("second");
export const APPLE_TEAM_KEY = generateKeyPairSync("ec", {
  namedCurve: "P-256",
});

const CLAIMS_BY_PROVIDER = {
  apple: { iss: "https://appleid.apple.com", aud: "app.sidestage" },
  google: { iss: "https://accounts.google.com", aud: "web-client" },
  facebook: { iss: "https://www.facebook.com", aud: "1234" },
};

export function signIdToken(
  provider: keyof typeof CLAIMS_BY_PROVIDER,
  claims: object = {},
  key = FIRST_KEY,
) {
  return new SignJWT({
    ...CLAIMS_BY_PROVIDER[provider],
    sub: "subject-1",
    nonce: NONCE,
    exp: NOW_SECONDS + 600,
    ...claims,
  })
    .setProtectedHeader({ alg: "RS256", kid: key.kid })
    .sign(key.privateKey);
}

/** Starts a loopback stand-in for all three providers, with the real verifiers pointed at it. */
export async function startIdentityProvider() {
  const state = {
    publishedKey: FIRST_KEY,
    isReachable: true,
    /** The JSON that each path answers with. Any other path gets a 400. */
    responses: {} as Record<string, object>,
    /** The query or form fields of the last request that reached each path. */
    requests: {} as Record<string, Record<string, string>>,
  };

  const app = express();
  app.use(express.urlencoded(), (request, _response, next) =>
    state.isReachable ? next() : request.socket.destroy(),
  );
  app.get("/keys", (_request, response) => {
    const { kid, publicKey } = state.publishedKey;
    response.json({ keys: [{ kid, ...publicKey.export({ format: "jwk" }) }] });
  });
  app.use((request, response) => {
    state.requests[request.path] = { ...request.query, ...request.body };
    const body = state.responses[request.path];
    response
      .status(body ? 200 : 400)
      .json(body ?? { error: "invalid_request" });
  });
  const listener = app.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => void listener.close());

  const apiUrl = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const options = {
    apiUrl,
    keysUrl: `${apiUrl}/keys`,
    clock: { now: () => new Date(TEST_NOW) },
  };
  const verifiers = {
    apple: createAppleVerifier({
      ...options,
      teamId: "TEAM123456",
      bundleId: "app.sidestage",
      keyId: "KEY1234567",
      privateKey: APPLE_TEAM_KEY.privateKey,
    }),
    google: createGoogleVerifier({
      ...options,
      clientIds: ["ios-client", "web-client"],
    }),
    facebook: createFacebookVerifier({
      ...options,
      appId: "1234",
      appSecret: "app-secret",
    }),
  };
  return { state, verifiers };
}

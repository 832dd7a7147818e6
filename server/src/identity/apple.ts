import type { KeyObject } from "node:crypto";
import { SignJWT } from "jose";
import { z } from "zod";
import type { Clock } from "../clock.ts";
import { personClaimsSchema } from "./claims.ts";
import { createIdTokenVerifier } from "./id-token.ts";
import { createUnavailableError, fetchFromProvider } from "./provider-api.ts";
import type { IdentityVerifier } from "./verifier.ts";

const ISSUER = "https://appleid.apple.com";
const CLIENT_SECRET_LIFETIME_SECONDS = 300;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

interface AppleOptions {
  apiUrl: string;
  keysUrl: string;
  teamId: string;
  bundleId: string;
  keyId: string;
  privateKey: KeyObject;
  clock: Clock;
}

export function createAppleVerifier(options: AppleOptions): IdentityVerifier {
  const verifyIdToken = createIdTokenVerifier({
    keysUrl: options.keysUrl,
    issuers: [ISSUER],
    audiences: [options.bundleId],
    clock: options.clock,
  });
  return {
    async verifyToken({ token, nonce }) {
      const payload = await verifyIdToken(token, nonce);
      return {
        ...personClaimsSchema.parse(payload),
        subject: payload.sub,
        // Apple sends this claim as a boolean or as a string.
        isEmailAuthoritative:
          payload.email_verified === true || payload.email_verified === "true",
      };
    },
    refreshTokens: {
      async exchangeCode(code) {
        const body = await postForm(options, "/auth/token", {
          grant_type: "authorization_code",
          code,
        });
        return tokenResponseSchema.parse(JSON.parse(body)).refresh_token;
      },
      async revokeToken(token) {
        await postForm(options, "/auth/revoke", {
          token,
          token_type_hint: "refresh_token",
        });
      },
    },
  };
}

async function postForm(
  options: AppleOptions,
  path: string,
  fields: Record<string, string>,
): Promise<string> {
  const url = options.apiUrl + path;
  const { status, body } = await fetchFromProvider(url, {
    method: "POST",
    body: new URLSearchParams({
      ...fields,
      client_id: options.bundleId,
      client_secret: await createClientSecret(options),
    }),
  });
  if (status !== 200) {
    throw createUnavailableError(url, `status ${status}, body ${body}`);
  }
  return body;
}

function createClientSecret(options: AppleOptions): Promise<string> {
  const nowSeconds = Math.floor(options.clock.now().getTime() / 1000);
  return new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: options.keyId })
    .setIssuer(options.teamId)
    .setSubject(options.bundleId)
    .setAudience(ISSUER)
    .setIssuedAt(nowSeconds)
    .setExpirationTime(nowSeconds + CLIENT_SECRET_LIFETIME_SECONDS)
    .sign(options.privateKey);
}

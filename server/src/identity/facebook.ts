import { createHmac } from "node:crypto";
import { z } from "zod";
import type { Clock } from "../clock.ts";
import { personClaimsSchema } from "./claims.ts";
import { createIdTokenVerifier, createInvalidTokenError } from "./id-token.ts";
import { fetchFromProvider } from "./provider-api.ts";
import type { IdentityVerifier } from "./verifier.ts";

const tokenInspectionSchema = z.object({
  data: z.object({
    is_valid: z.literal(true),
    app_id: z.string(),
    user_id: z.string(),
  }),
});

interface FacebookOptions {
  apiUrl: string;
  keysUrl: string;
  appId: string;
  appSecret: string;
  clock: Clock;
}

/** Accepts a Limited Login ID token, which iOS sends, and an access token, which Android sends. */
export function createFacebookVerifier(
  options: FacebookOptions,
): IdentityVerifier {
  const verifyIdToken = createIdTokenVerifier({
    keysUrl: options.keysUrl,
    issuers: ["https://www.facebook.com"],
    audiences: [options.appId],
    clock: options.clock,
  });
  return {
    async verifyToken({ token, nonce }) {
      const isJwt = token.split(".").length === 3;
      const payload = isJwt
        ? await verifyIdToken(token, nonce)
        : await verifyAccessToken(options, token);
      return {
        ...personClaimsSchema.parse(payload),
        subject: payload.sub,
        // Facebook makes no statement about who controls the address.
        isEmailAuthoritative: false,
      };
    },
  };
}

/** An access token carries no nonce. Facebook checks its expiry, and this checks its app. */
async function verifyAccessToken(
  options: FacebookOptions,
  token: string,
): Promise<{ sub: string }> {
  const inspection = tokenInspectionSchema.safeParse(
    await fetchFromGraph(options, "/debug_token", {
      input_token: token,
      access_token: `${options.appId}|${options.appSecret}`,
    }),
  );
  if (inspection.data?.data.app_id !== options.appId) {
    throw createInvalidTokenError(
      `debug_token reports no valid user token for app ${options.appId}`,
    );
  }
  const person = await fetchFromGraph(options, "/me", {
    fields: "name,email",
    access_token: token,
    appsecret_proof: createHmac("sha256", options.appSecret)
      .update(token)
      .digest("hex"),
  });
  return { ...person, sub: inspection.data.data.user_id };
}

async function fetchFromGraph(
  options: FacebookOptions,
  path: string,
  query: Record<string, string>,
): Promise<object> {
  const url = `${options.apiUrl}${path}?${new URLSearchParams(query)}`;
  const { status, body } = await fetchFromProvider(url);
  if (status !== 200) {
    throw createInvalidTokenError(`${path} returned status ${status}`);
  }
  return JSON.parse(body);
}

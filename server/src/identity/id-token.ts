import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTPayload,
  type JWTVerifyGetKey,
} from "jose";
import type { Clock } from "../clock.ts";
import { ApiError } from "../http/errors.ts";
import { createUnavailableError } from "./provider-api.ts";

const CLOCK_TOLERANCE_SECONDS = 60;

type IdTokenPayload = JWTPayload & { sub: string };

/** Returns a function that checks an ID token's signature, issuer, audience, expiry and nonce. */
export function createIdTokenVerifier(options: {
  keysUrl: string;
  issuers: string[];
  audiences: string[];
  clock: Clock;
}): (token: string, nonce: string) => Promise<IdTokenPayload> {
  const getKey = createKeyResolver(options.keysUrl);
  return async (token, nonce) => {
    const { payload } = await jwtVerify<{ sub: string }>(token, getKey, {
      algorithms: ["RS256"],
      issuer: options.issuers,
      audience: options.audiences,
      requiredClaims: ["sub", "exp"],
      currentDate: options.clock.now(),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error: unknown) => {
      if (!(error instanceof errors.JOSEError)) throw error;
      throw createInvalidTokenError(error.message);
    });
    if (payload.nonce !== nonce) {
      throw createInvalidTokenError('"nonce" claim does not match nonce');
    }
    return payload;
  };
}

export function createInvalidTokenError(reason: string): ApiError {
  return new ApiError("identity_token_invalid", `token is invalid: ${reason}`);
}

/** jose caches the key set, and fetches it again when a token names an unknown key. */
function createKeyResolver(keysUrl: string): JWTVerifyGetKey {
  const getRemoteKey = createRemoteJWKSet(new URL(keysUrl));
  return (header, token) =>
    getRemoteKey(header, token).catch((error: Error) => {
      const isTokenFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokenFault
        ? error
        : createUnavailableError(keysUrl, error.message);
    });
}

import { randomBytes } from "node:crypto";
import { getInstant } from "../clock.ts";
import type { Context } from "../context.ts";
import { createToken, hashToken } from "../database/tokens.ts";
import { ApiError } from "../http/errors.ts";
import type { IdentityVerifier } from "../identity/verifier.ts";
import { consumeEmailCode } from "./email-codes.ts";
import {
  deleteActiveNonce,
  deletePendingIdentities,
  findIdentityOwnerId,
  findPendingIdentity,
  insertNonce,
  insertPendingIdentity,
  upsertIdentity,
  type StoredIdentity,
} from "./identity-repository.ts";
import type { IdentityCredentials, Session } from "./schemas.ts";
import { editUser, getOrCreateUser, getUser, startSession } from "./service.ts";

/** Long enough to recover a forgotten password at the provider. */
const NONCE_LIFETIME_MINUTES = 30;
const LINK_TOKEN_LIFETIME_MINUTES = 30;

export function createNonce(context: Context): string {
  // Google's sign-in library documents its nonce as 64 hexadecimal digits.
  const nonce = randomBytes(32).toString("hex");
  insertNonce(context.database, {
    nonceHash: hashToken(nonce),
    expiresAt: getInstant(context.clock, NONCE_LIFETIME_MINUTES),
  });
  return nonce;
}

/**
 * A new identity joins an account only through an address for which its provider is authoritative.
 * Otherwise this throws `email_verification_required`, whose `linkToken` goes with an emailed code.
 */
export async function startSessionWithIdentity(
  context: Context,
  credentials: IdentityCredentials,
): Promise<Session> {
  const provider = credentials.method;
  const verifier = context.identityVerifiers[provider];
  if (!verifier) {
    throw new ApiError(
      "identity_provider_disabled",
      `method ${provider} is not configured on this server`,
    );
  }
  consumeNonce(context, credentials.nonce);
  const claims = await verifier.verifyToken(credentials);
  const identity: StoredIdentity = {
    provider,
    subject: claims.subject,
    displayName: claims.name ?? credentials.displayName ?? null,
    refreshToken: await fetchRefreshToken(context, verifier, credentials),
  };

  const session = context.database.transaction(() => {
    const ownerId = findIdentityOwnerId(context.database, identity);
    if (ownerId) return linkIdentity(context, identity, ownerId);
    if (!claims.email || !claims.isEmailAuthoritative) return undefined;
    const user = getOrCreateUser(context, claims.email);
    return linkIdentity(context, identity, user.id);
  });
  if (session) return session;

  throw new ApiError(
    "email_verification_required",
    `${provider} gave no authoritative email address; send details.linkToken with an emailed code`,
    { linkToken: createLinkToken(context, identity), email: claims.email },
  );
}

export function startSessionWithPendingIdentity(
  context: Context,
  proof: { email: string; code: string; linkToken: string },
): Session {
  const identity = findPendingIdentity(
    context.database,
    hashToken(proof.linkToken),
    getInstant(context.clock),
  );
  if (!identity) {
    throw new ApiError(
      "identity_token_invalid",
      `linkToken is unknown, used, or older than ${LINK_TOKEN_LIFETIME_MINUTES} minutes`,
    );
  }
  consumeEmailCode(context, proof.email, proof.code);
  return context.database.transaction(() =>
    linkIdentity(context, identity, getOrCreateUser(context, proof.email).id),
  );
}

function consumeNonce(context: Context, nonce: string): void {
  const now = getInstant(context.clock);
  if (deleteActiveNonce(context.database, hashToken(nonce), now)) return;
  throw new ApiError(
    "identity_token_invalid",
    `nonce is unknown, used, or older than ${NONCE_LIFETIME_MINUTES} minutes`,
  );
}

async function fetchRefreshToken(
  context: Context,
  verifier: IdentityVerifier,
  { authorizationCode }: IdentityCredentials,
): Promise<string | null> {
  if (!verifier.refreshTokens || !authorizationCode) return null;
  try {
    return await verifier.refreshTokens.exchangeCode(authorizationCode);
  } catch (error) {
    // The identity is already verified, and the next sign-in brings another code.
    context.logger.error({ err: error }, "authorization code exchange failed");
    return null;
  }
}

function createLinkToken(context: Context, identity: StoredIdentity): string {
  const linkToken = createToken();
  insertPendingIdentity(context.database, {
    ...identity,
    linkTokenHash: hashToken(linkToken),
    expiresAt: getInstant(context.clock, LINK_TOKEN_LIFETIME_MINUTES),
  });
  return linkToken;
}

function linkIdentity(
  context: Context,
  identity: StoredIdentity,
  userId: string,
): Session {
  upsertIdentity(context.database, { ...identity, userId });
  deletePendingIdentities(context.database, identity);
  if (identity.displayName && !getUser(context, userId).displayName) {
    editUser(context, userId, { displayName: identity.displayName });
  }
  return startSession(context, userId);
}

export const IDENTITY_PROVIDERS = ["apple", "google", "facebook"] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

interface IdentityClaims {
  /** The provider's stable id for the person. */
  subject: string;
  name: string | null;
  email: string | null;
  /** Whether the provider vouches that the person controls `email` now. */
  isEmailAuthoritative: boolean;
}

export interface IdentityVerifier {
  /** Rejects with `identity_token_invalid` or `identity_provider_unavailable`. */
  verifyToken(credentials: {
    token: string;
    nonce: string;
  }): Promise<IdentityClaims>;
  /** Present for a provider that requires revocation when an account is deleted. */
  refreshTokens?: {
    exchangeCode(authorizationCode: string): Promise<string>;
    revokeToken(refreshToken: string): Promise<void>;
  };
}

/** A provider that is not configured has no entry. */
export type IdentityVerifiers = Partial<
  Record<IdentityProvider, IdentityVerifier>
>;

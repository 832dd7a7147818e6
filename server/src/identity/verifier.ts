export type IdentityProvider = "apple" | "google" | "facebook";

/** A provider that is not configured has no entry. */
export type IdentityVerifiers = Partial<Record<IdentityProvider, object>>;

import type { IdentityVerifiers } from "../src/identity/verifier.ts";

export function createFakeIdentityVerifiers(): IdentityVerifiers {
  return {};
}

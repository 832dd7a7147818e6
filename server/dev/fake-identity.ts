import { z } from "zod";
import { personClaimsSchema } from "../src/identity/claims.ts";
import { createInvalidTokenError } from "../src/identity/id-token.ts";
import type {
  IdentityVerifier,
  IdentityVerifiers,
} from "../src/identity/verifier.ts";

const fakeClaimsSchema = personClaimsSchema.extend({ subject: z.string() });

/** A fake token is its claims as a query string: `subject=1&email=hana@example.com&name=Hana`. */
function createFakeVerifier(isEmailAuthoritative: boolean): IdentityVerifier {
  return {
    async verifyToken({ token }) {
      const claims = fakeClaimsSchema.safeParse(
        Object.fromEntries(new URLSearchParams(token)),
      );
      if (!claims.success) throw createInvalidTokenError("subject is missing");
      return { ...claims.data, isEmailAuthoritative };
    },
  };
}

export function createFakeIdentityVerifiers(): IdentityVerifiers {
  return {
    apple: createFakeVerifier(true),
    google: createFakeVerifier(true),
    facebook: createFakeVerifier(false),
  };
}

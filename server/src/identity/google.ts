import type { Clock } from "../clock.ts";
import { personClaimsSchema } from "./claims.ts";
import { createIdTokenVerifier } from "./id-token.ts";
import type { IdentityVerifier } from "./verifier.ts";

export function createGoogleVerifier(options: {
  keysUrl: string;
  clientIds: string[];
  clock: Clock;
}): IdentityVerifier {
  const verifyIdToken = createIdTokenVerifier({
    keysUrl: options.keysUrl,
    issuers: ["https://accounts.google.com", "accounts.google.com"],
    audiences: options.clientIds,
    clock: options.clock,
  });
  return {
    async verifyToken({ token, nonce }) {
      const payload = await verifyIdToken(token, nonce);
      const { name, email } = personClaimsSchema.parse(payload);
      // Any other mailbox can have changed owner since Google verified it. `hd` marks Workspace.
      const isHostedByGoogle =
        Boolean(email?.endsWith("@gmail.com")) || Boolean(payload.hd);
      return {
        subject: payload.sub,
        name,
        email,
        isEmailAuthoritative:
          isHostedByGoogle && payload.email_verified === true,
      };
    },
  };
}

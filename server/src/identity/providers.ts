import type { Clock } from "../clock.ts";
import type { Config } from "../config.ts";
import { createAppleVerifier } from "./apple.ts";
import { createFacebookVerifier } from "./facebook.ts";
import { createGoogleVerifier } from "./google.ts";
import type { IdentityVerifiers } from "./verifier.ts";

export function createIdentityVerifiers(
  { iosApp, appleSignIn, googleSignIn, facebookSignIn }: Config,
  clock: Clock,
): IdentityVerifiers {
  const verifiers: IdentityVerifiers = {};
  if (iosApp && appleSignIn) {
    verifiers.apple = createAppleVerifier({
      ...iosApp,
      ...appleSignIn,
      apiUrl: "https://appleid.apple.com",
      keysUrl: "https://appleid.apple.com/auth/keys",
      clock,
    });
  }
  if (googleSignIn) {
    verifiers.google = createGoogleVerifier({
      ...googleSignIn,
      keysUrl: "https://www.googleapis.com/oauth2/v3/certs",
      clock,
    });
  }
  if (facebookSignIn) {
    verifiers.facebook = createFacebookVerifier({
      ...facebookSignIn,
      apiUrl: "https://graph.facebook.com",
      keysUrl: "https://limited.facebook.com/.well-known/oauth/openid/jwks/",
      clock,
    });
  }
  return verifiers;
}

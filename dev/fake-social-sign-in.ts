import type {
  IdentityProvider,
  SocialSignIn,
} from "@/lib/sign-in/social-sign-in";
import FakeAppleButton from "./FakeAppleButton";

interface FakeSocialSignIn extends SocialSignIn {
  /** In the format of server/dev/fake-identity.ts. Null makes that provider's user cancel. */
  tokens: Record<IdentityProvider, string | null>;
}

/** Apple makes a new account, Google opens the demo family, and Facebook needs an emailed code. */
export function createFakeSocialSignIn(): FakeSocialSignIn {
  const tokens: FakeSocialSignIn["tokens"] = {
    apple: "subject=apple-1&email=relay@example.com&name=Tui Parata",
    google: "subject=google-1&email=hana@example.com&name=Hana Tane",
    facebook: "subject=facebook-1&email=hana@example.com&name=Hana Tane",
  };
  return {
    tokens,
    providers: ["apple", "google", "facebook"],
    AppleButton: FakeAppleButton,
    async requestToken(provider) {
      const token = tokens[provider];
      return token === null ? null : { token };
    },
  };
}

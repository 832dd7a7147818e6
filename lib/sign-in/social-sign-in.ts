import type { ComponentType } from "react";
import type { Schemas } from "@/lib/api/types";

export type IdentityProvider = Schemas["IdentityProvider"];
export type ProviderToken = Omit<
  Schemas["IdentityCredentials"],
  "method" | "nonce"
>;

export const PROVIDER_NAMES: Record<IdentityProvider, string> = {
  apple: "Apple",
  google: "Google",
  facebook: "Facebook",
};

export interface SocialSignIn {
  /** The providers that this build supports on this platform. */
  providers: IdentityProvider[];
  /** Shows the provider's own sign-in. Resolves to null when the user cancels. */
  requestToken(
    provider: IdentityProvider,
    nonce: string,
  ): Promise<ProviderToken | null>;
  /** Fills its parent. App Review expects Apple's own artwork, which only the system draws. */
  AppleButton: ComponentType<{ onPress(): void }>;
}

/** App Review allows another provider only beside Apple, so on iOS none is offered without it. */
export function getOfferedProviders(
  buildProviders: IdentityProvider[],
  serverProviders: IdentityProvider[],
): IdentityProvider[] {
  if (buildProviders.includes("apple") && !serverProviders.includes("apple"))
    return [];
  return buildProviders.filter((provider) =>
    serverProviders.includes(provider),
  );
}

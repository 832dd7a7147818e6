import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useAdapters } from "@/lib/adapters";
import { readResponse } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/runtime";
import { getOfferedProviders, type IdentityProvider } from "./social-sign-in";

export type NewSession = Schemas["Session"];

/** A provider's identity that joins an account once an emailed code proves the address. */
export interface PendingIdentity {
  provider: IdentityProvider;
  linkToken: string;
  email: string | null;
}

type ProviderOutcome =
  | { kind: "signed_in"; session: NewSession }
  | { kind: "email_required"; identity: PendingIdentity }
  | { kind: "cancelled" };

export function useOfferedProviders(): IdentityProvider[] {
  const api = useApi();
  const { socialSignIn } = useAdapters();
  const { data: serverProviders = [] } = useQuery({
    queryKey: ["public", "identity-providers"],
    queryFn: async () => (await readResponse(api.GET("/auth/providers"))).items,
  });
  return getOfferedProviders(socialSignIn.providers, serverProviders);
}

export function useSendEmailCode(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) =>
      readResponse(api.POST("/auth/email-codes", { body: { email } })),
  });
}

export function useCreateSession(): UseMutationResult<
  NewSession,
  Error,
  Schemas["Credentials"]
> {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas["Credentials"]) =>
      readResponse(api.POST("/auth/sessions", { body })),
  });
}

export function useResetPassword(
  email: string,
): UseMutationResult<NewSession, Error, { code: string; password: string }> {
  const api = useApi();
  return useMutation({
    mutationFn: (fields: { code: string; password: string }) =>
      readResponse(
        api.POST("/auth/password-resets", { body: { ...fields, email } }),
      ),
  });
}

export function useProviderSignIn(): UseMutationResult<
  ProviderOutcome,
  Error,
  IdentityProvider
> {
  const api = useApi();
  const { socialSignIn } = useAdapters();

  async function signInWithProvider(
    provider: IdentityProvider,
  ): Promise<ProviderOutcome> {
    const { nonce } = await readResponse(api.POST("/auth/nonces"));
    const providerToken = await socialSignIn.requestToken(provider, nonce);
    if (!providerToken) return { kind: "cancelled" };
    try {
      const body = { ...providerToken, method: provider, nonce };
      return {
        kind: "signed_in",
        session: await readResponse(api.POST("/auth/sessions", { body })),
      };
    } catch (error) {
      if (!hasErrorCode(error, "email_verification_required")) throw error;
      const details = error.details as Omit<PendingIdentity, "provider">;
      return { kind: "email_required", identity: { ...details, provider } };
    }
  }

  return useMutation({ mutationFn: signInWithProvider });
}

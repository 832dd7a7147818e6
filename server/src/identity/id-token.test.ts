import { UnsecuredJWT, decodeJwt } from "jose";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import {
  NONCE,
  NOW_SECONDS,
  SECOND_KEY,
  signIdToken,
  startIdentityProvider,
} from "../../test/support/identity-provider.ts";
import { IDENTITY_PROVIDERS, type IdentityProvider } from "./verifier.ts";

async function arrangeVerifier(provider: IdentityProvider) {
  const { state, verifiers } = await startIdentityProvider();
  return {
    state,
    verifyToken: (token: string) =>
      verifiers[provider].verifyToken({ token, nonce: NONCE }),
  };
}

describe.each(IDENTITY_PROVIDERS)("%s", (provider) => {
  test("accepts a valid token", async () => {
    const { verifyToken } = await arrangeVerifier(provider);
    const token = await signIdToken(provider, { email: "Hana@Example.com" });

    await expect(verifyToken(token)).resolves.toMatchObject({
      subject: "subject-1",
      email: "hana@example.com",
    });
  });

  test.each([
    ["an expiry in the past", { exp: NOW_SECONDS - 61 }, '"exp" claim'],
    ["no expiry", { exp: undefined }, '"exp" claim'],
    ["another audience", { aud: "host.exp.Exponent" }, '"aud" claim'],
    ["another issuer", { iss: "https://issuer.example" }, '"iss" claim'],
    ["another nonce", { nonce: "nonce-2" }, '"nonce" claim'],
    ["no nonce", { nonce: undefined }, '"nonce" claim'],
  ])("refuses a token with %s", async (_name, claims, expectedReason) => {
    const { verifyToken } = await arrangeVerifier(provider);
    const token = await signIdToken(provider, claims);

    await expect(verifyToken(token)).rejects.toMatchObject({
      code: "identity_token_invalid",
      message: expect.stringContaining(expectedReason),
    });
  });

  test("refuses a signature by another key", async () => {
    const { verifyToken } = await arrangeVerifier(provider);
    const token = await signIdToken(
      provider,
      {},
      { ...SECOND_KEY, kid: "first" },
    );

    await expect(verifyToken(token)).rejects.toThrow(
      "token is invalid: signature verification failed",
    );
  });

  test("refuses an unsigned token", async () => {
    const { verifyToken } = await arrangeVerifier(provider);
    const claims = decodeJwt(await signIdToken(provider));

    await expect(
      verifyToken(new UnsecuredJWT(claims).encode()),
    ).rejects.toMatchObject({ code: "identity_token_invalid" });
  });

  test("refuses a key that the provider does not publish", async () => {
    const { verifyToken } = await arrangeVerifier(provider);
    const token = await signIdToken(provider, {}, SECOND_KEY);

    await expect(verifyToken(token)).rejects.toMatchObject({
      code: "identity_token_invalid",
    });
  });

  test("accepts a rotated key", async () => {
    const { state, verifyToken } = await arrangeVerifier(provider);
    await verifyToken(await signIdToken(provider));
    state.publishedKey = SECOND_KEY;
    // jose fetches the key set at most once in 30 seconds.
    vi.setSystemTime(Date.now() + 31_000);
    onTestFinished(() => void vi.useRealTimers());
    const token = await signIdToken(provider, {}, SECOND_KEY);

    await expect(verifyToken(token)).resolves.toMatchObject({
      subject: "subject-1",
    });
  });

  test("reports an unreachable provider", async () => {
    const { state, verifyToken } = await arrangeVerifier(provider);
    state.isReachable = false;
    const token = await signIdToken(provider);

    await expect(verifyToken(token)).rejects.toMatchObject({
      code: "identity_provider_unavailable",
    });
  });
});

test.each([
  ["apple", { email_verified: true }, true],
  ["apple", { email_verified: "true" }, true],
  ["apple", { email_verified: "false" }, false],
  ["google", { email_verified: true, email: "hana@gmail.com" }, true],
  ["google", { email_verified: true, hd: "example.com" }, true],
  ["google", { email_verified: false, hd: "example.com" }, false],
  ["google", { email_verified: true }, false],
  ["facebook", { email_verified: true }, false],
] as const)(
  "%s with claims %j has isEmailAuthoritative %s",
  async (provider, claims, expected) => {
    const { verifyToken } = await arrangeVerifier(provider);
    const token = await signIdToken(provider, {
      email: "hana@example.com",
      ...claims,
    });

    expect((await verifyToken(token)).isEmailAuthoritative).toBe(expected);
  },
);

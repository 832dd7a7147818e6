import { expect, test } from "vitest";
import {
  NONCE,
  startIdentityProvider,
} from "../../test/support/identity-provider.ts";

async function arrangeAccessToken(inspection: object = {}) {
  const { state, verifiers } = await startIdentityProvider();
  state.responses["/debug_token"] = {
    data: { is_valid: true, app_id: "1234", user_id: "77", ...inspection },
  };
  state.responses["/me"] = { id: "77", name: "Hana Tane" };
  return {
    state,
    verifyToken: () =>
      verifiers.facebook.verifyToken({ token: "EAAB", nonce: NONCE }),
  };
}

test("accepts an access token whose owner shares no address", async () => {
  const { verifyToken } = await arrangeAccessToken();

  await expect(verifyToken()).resolves.toEqual({
    subject: "77",
    name: "Hana Tane",
    email: null,
    isEmailAuthoritative: false,
  });
});

test("inspects the token with the app's credentials", async () => {
  const { state, verifyToken } = await arrangeAccessToken();

  await verifyToken();

  expect(state.requests["/debug_token"]).toEqual({
    input_token: "EAAB",
    access_token: "1234|app-secret",
  });
});

test.each([
  ["an expired or revoked token", { is_valid: false }],
  ["another app's token", { app_id: "5678" }],
  ["a token without a user", { user_id: undefined }],
])("refuses %s", async (_name, inspection) => {
  const { verifyToken } = await arrangeAccessToken(inspection);

  await expect(verifyToken()).rejects.toMatchObject({
    code: "identity_token_invalid",
  });
});

test("reports an unreachable API without quoting the secret", async () => {
  const { state, verifyToken } = await arrangeAccessToken();
  state.isReachable = false;

  await expect(verifyToken()).rejects.toMatchObject({
    code: "identity_provider_unavailable",
    message: expect.not.stringContaining("app-secret"),
  });
});

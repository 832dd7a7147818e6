import { signInAsync } from "expo-apple-authentication";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { LoginManager } from "react-native-fbsdk-next";
import { GoogleOneTapSignIn } from "react-native-nitro-google-signin";
import { createSocialSignIn } from "./social-sign-in";

jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  signInAsync: jest.fn(),
  formatFullName: ({ givenName, familyName }) => `${givenName} ${familyName}`,
}));
jest.mock("react-native-nitro-google-signin", () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock("react-native-fbsdk-next", () => ({
  Settings: { initializeSDK: jest.fn() },
  LoginManager: { logInWithPermissions: jest.fn(), logOut: jest.fn() },
  AuthenticationToken: {
    getAuthenticationTokenIOS: async () => ({
      authenticationToken: "limited-token",
    }),
  },
  AccessToken: {
    getCurrentAccessToken: async () => ({ accessToken: "access-token" }),
  },
}));

const isIos = Platform.OS === "ios";
const CLIENT_IDS = { webClientId: "web-client", iosClientId: "ios-client" };

function createAdapter(
  extra: object = { googleClientIds: CLIENT_IDS, hasFacebookApp: true },
) {
  Constants.expoConfig.extra = extra;
  return createSocialSignIn();
}

afterEach(() => jest.clearAllMocks());

test("an unconfigured build has Apple on iOS, and nothing on Android", () => {
  expect(createAdapter({}).providers).toEqual(isIos ? ["apple"] : []);
});

if (isIos) {
  describe("Apple", () => {
    test("passes the nonce, and returns the token, the code and the name", async () => {
      jest.mocked(signInAsync).mockResolvedValue({
        identityToken: "id-token",
        authorizationCode: "code-1",
        fullName: { givenName: "Hana", familyName: "Tane" },
      });

      const result = await createAdapter().requestToken("apple", "nonce-1");

      expect(signInAsync).toHaveBeenCalledWith(
        expect.objectContaining({ nonce: "nonce-1" }),
      );
      expect(result).toEqual({
        token: "id-token",
        authorizationCode: "code-1",
        displayName: "Hana Tane",
      });
    });

    test("resolves to null on cancel", async () => {
      jest
        .mocked(signInAsync)
        .mockRejectedValue({ code: "ERR_REQUEST_CANCELED" });

      await expect(
        createAdapter().requestToken("apple", "nonce-1"),
      ).resolves.toBeNull();
    });

    test("rejects on any other failure", async () => {
      jest
        .mocked(signInAsync)
        .mockRejectedValue({ code: "ERR_REQUEST_FAILED" });

      await expect(
        createAdapter().requestToken("apple", "nonce-1"),
      ).rejects.toEqual({ code: "ERR_REQUEST_FAILED" });
    });
  });
}

describe("Google", () => {
  test("passes the nonce, returns the ID token, and ends the SDK's session", async () => {
    jest
      .mocked(GoogleOneTapSignIn.presentExplicitSignIn)
      .mockResolvedValue({ type: "success", data: { idToken: "id-token" } });

    const result = await createAdapter().requestToken("google", "nonce-1");

    expect(GoogleOneTapSignIn.configure).toHaveBeenCalledWith({
      ...CLIENT_IDS,
      nonce: "nonce-1",
    });
    expect(result).toEqual({ token: "id-token" });
    expect(GoogleOneTapSignIn.signOut).toHaveBeenCalledTimes(1);
  });

  test("resolves to null on cancel", async () => {
    jest
      .mocked(GoogleOneTapSignIn.presentExplicitSignIn)
      .mockResolvedValue({ type: "cancelled", data: null });

    await expect(
      createAdapter().requestToken("google", "nonce-1"),
    ).resolves.toBeNull();
  });

  test("rejects on a phone without a Google account", async () => {
    jest
      .mocked(GoogleOneTapSignIn.presentExplicitSignIn)
      .mockResolvedValue({ type: "noSavedCredentialFound", data: null });

    await expect(
      createAdapter().requestToken("google", "nonce-1"),
    ).rejects.toThrow("without a token");
  });
});

describe("Facebook", () => {
  test("passes the nonce, returns the platform's kind of token, and ends the SDK's session", async () => {
    jest
      .mocked(LoginManager.logInWithPermissions)
      .mockResolvedValue({ isCancelled: false });

    const result = await createAdapter().requestToken("facebook", "nonce-1");

    expect(LoginManager.logInWithPermissions).toHaveBeenCalledWith(
      ["public_profile", "email"],
      "limited",
      "nonce-1",
    );
    expect(result).toEqual({ token: isIos ? "limited-token" : "access-token" });
    expect(LoginManager.logOut).toHaveBeenCalledTimes(1);
  });

  test("resolves to null on cancel", async () => {
    jest
      .mocked(LoginManager.logInWithPermissions)
      .mockResolvedValue({ isCancelled: true });

    await expect(
      createAdapter().requestToken("facebook", "nonce-1"),
    ).resolves.toBeNull();
  });
});

import {
  AppleAuthenticationScope,
  formatFullName,
  signInAsync,
} from "expo-apple-authentication";
import Constants from "expo-constants";
import { Platform } from "react-native";
import type {
  IdentityProvider,
  ProviderToken,
  SocialSignIn,
} from "@/lib/sign-in/social-sign-in";
import AppleButton from "./AppleButton";

/* eslint-disable @typescript-eslint/no-require-imports -- a build links a provider's SDK only when it is configured, and importing an unlinked one throws */

/** Set by app.config.ts. */
interface SignInSettings {
  googleClientIds?: { webClientId: string; iosClientId: string };
  hasFacebookApp?: boolean;
}

type RequestToken = (nonce: string) => Promise<ProviderToken | null>;

export function createSocialSignIn(): SocialSignIn {
  const { googleClientIds, hasFacebookApp }: SignInSettings =
    Constants.expoConfig?.extra ?? {};
  const requesters = new Map<IdentityProvider, RequestToken>();
  if (Platform.OS === "ios") requesters.set("apple", requestAppleToken);
  if (googleClientIds)
    requesters.set("google", (nonce) =>
      requestGoogleToken({ ...googleClientIds, nonce }),
    );
  if (hasFacebookApp) requesters.set("facebook", requestFacebookToken);

  return {
    providers: [...requesters.keys()],
    AppleButton,
    async requestToken(provider, nonce) {
      const requestProviderToken = requesters.get(provider);
      if (!requestProviderToken)
        throw new Error(`provider ${provider} is not configured in this build`);
      return requestProviderToken(nonce);
    },
  };
}

async function requestAppleToken(nonce: string): Promise<ProviderToken | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce,
      requestedScopes: [
        AppleAuthenticationScope.FULL_NAME,
        AppleAuthenticationScope.EMAIL,
      ],
    });
    return {
      token: requireToken("apple", identityToken),
      authorizationCode: authorizationCode ?? undefined,
      // Apple gives the name on the first sign-in only.
      displayName: fullName ? formatFullName(fullName) : undefined,
    };
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED")
      return null;
    throw error;
  }
}

async function requestGoogleToken(options: {
  webClientId: string;
  iosClientId: string;
  nonce: string;
}): Promise<ProviderToken | null> {
  const {
    GoogleOneTapSignIn,
  }: typeof import("react-native-nitro-google-signin") = require("react-native-nitro-google-signin");
  GoogleOneTapSignIn.configure(options);
  await GoogleOneTapSignIn.checkPlayServices();
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (response.type === "cancelled") return null;
  // The server's session replaces the SDK's, which the phone's next user would otherwise inherit.
  await GoogleOneTapSignIn.signOut();
  return { token: requireToken("google", response.data?.idToken) };
}

async function requestFacebookToken(
  nonce: string,
): Promise<ProviderToken | null> {
  const {
    AccessToken,
    AuthenticationToken,
    LoginManager,
    Settings,
  }: typeof import("react-native-fbsdk-next") = require("react-native-fbsdk-next");
  Settings.initializeSDK();
  // Limited Login needs no tracking consent. Android has no such mode, and ignores the nonce.
  const { isCancelled } = await LoginManager.logInWithPermissions(
    ["public_profile", "email"],
    "limited",
    nonce,
  );
  if (isCancelled) return null;
  const token =
    Platform.OS === "ios"
      ? (await AuthenticationToken.getAuthenticationTokenIOS())
          ?.authenticationToken
      : (await AccessToken.getCurrentAccessToken())?.accessToken;
  LoginManager.logOut();
  return { token: requireToken("facebook", token) };
}

function requireToken(
  provider: IdentityProvider,
  token: string | null | undefined,
): string {
  if (!token)
    throw new Error(`provider ${provider} completed sign-in without a token`);
  return token;
}

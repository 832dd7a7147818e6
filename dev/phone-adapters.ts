import Constants from "expo-constants";
import type { Adapters } from "@/lib/adapters";
import { createNativeAdapters } from "@/native/adapters";
import { defineBackgroundSync } from "@/native/background-sync";
import { createFakeCardTokenizer } from "./fake-card-tokenizer";
import { createFakeSocialSignIn } from "./fake-social-sign-in";
import { getDevServerUrl } from "./server-url";

export function createPhoneAdapters(): Adapters {
  const bundleHostname =
    Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
  const adapters = {
    ...createNativeAdapters(getDevServerUrl(bundleHostname)),
    cardTokenizer: createFakeCardTokenizer(),
    socialSignIn: createFakeSocialSignIn(),
  };
  defineBackgroundSync(adapters);
  return adapters;
}

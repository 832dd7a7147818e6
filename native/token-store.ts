import * as SecureStore from "expo-secure-store";
import type { TokenStore } from "@/lib/session/token-store";

const TOKEN_KEY = "session-token";
/** With the default, WHEN_UNLOCKED, a background sync on a locked iPhone could not read the token. */
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItem(TOKEN_KEY, OPTIONS),
  write: (token) => SecureStore.setItem(TOKEN_KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};

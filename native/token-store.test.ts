import * as SecureStore from "expo-secure-store";
import { tokenStore } from "./token-store";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after-first-unlock",
  setItem: jest.fn(),
}));

test("the token is written so that a background sync can read it on a locked phone", () => {
  tokenStore.write("abc");

  expect(SecureStore.setItem).toHaveBeenCalledWith("session-token", "abc", {
    keychainAccessible: "after-first-unlock",
  });
});

import type { Adapters } from "@/lib/adapters";
import { createFakeBrightness } from "../fake-brightness";
import { createFakeCardTokenizer } from "../fake-card-tokenizer";
import { createFakeLocation } from "../fake-location";
import { createFakeSocialSignIn } from "../fake-social-sign-in";
import { createFakePushGateway } from "../fakePushGateway";
import FakeVenueMap from "../FakeVenueMap";
import { getDevServerUrl } from "../server-url";
import { createBrowserAudio } from "./audio";
import BrowserSignaturePad from "./BrowserSignaturePad";
import { createBrowserFileTransfer } from "./file-transfer";

export function createBrowserAdapters(): Adapters {
  return {
    // The browser tests start a server per worker, and store its address under this key.
    serverUrl:
      localStorage.getItem("server-url") ?? getDevServerUrl(location.hostname),
    storage: {
      get: (key) => localStorage.getItem(key) ?? undefined,
      set: (key, value) => localStorage.setItem(key, value),
      remove: (key) => localStorage.removeItem(key),
      listKeys: () => Object.keys(localStorage),
    },
    tokenStore: {
      read: () => localStorage.getItem("session-token"),
      write: (token) => localStorage.setItem("session-token", token),
      clear: async () => localStorage.removeItem("session-token"),
    },
    pushGateway: Object.assign(createFakePushGateway(), {
      isPermitted: localStorage.getItem("notification-permission") !== "denied",
    }),
    fileTransfer: createBrowserFileTransfer(),
    brightness: createFakeBrightness(),
    location: createFakeLocation(),
    socialSignIn: createFakeSocialSignIn(),
    audio: createBrowserAudio(),
    cardTokenizer: createFakeCardTokenizer(),
    VenueMap: FakeVenueMap,
    SignaturePad: BrowserSignaturePad,
  };
}

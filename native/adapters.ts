import type { Adapters } from "@/lib/adapters";
import { createAudio } from "./audio";
import { createBrightness } from "./brightness";
import { createFileTransfer } from "./file-transfer";
import { createLocation } from "./location";
import { createPushGateway } from "./push-gateway";
import SignaturePad from "./SignaturePad";
import { createSocialSignIn } from "./social-sign-in";
import { createStorage } from "./storage";
import { tokenStore } from "./token-store";
import VenueMap from "./VenueMap";

export function createNativeAdapters(serverUrl: string): Adapters {
  return {
    serverUrl,
    storage: createStorage(),
    tokenStore,
    pushGateway: createPushGateway(),
    fileTransfer: createFileTransfer(),
    brightness: createBrightness(),
    location: createLocation(),
    socialSignIn: createSocialSignIn(),
    audio: createAudio(),
    cardTokenizer: null,
    VenueMap,
    SignaturePad,
  };
}

import { createContext, use, type ComponentType } from "react";
import type { AudioAdapter } from "./audio/audio-adapter";
import type { VenueMapProps } from "./competitions/venue-map";
import type { FileTransfer } from "./files/file-transfer";
import type { LocationAdapter } from "./location/location-adapter";
import type { PushGateway } from "./notifications/push-gateway";
import type { CardTokenizer } from "./orders/card-tokenizer";
import type { TokenStore } from "./session/token-store";
import type { SocialSignIn } from "./sign-in/social-sign-in";
import type { KeyValueStorage } from "./storage/key-value-storage";
import type { BrightnessAdapter } from "./tickets/brightness-adapter";
import type { SignaturePadProps } from "./waivers/signature-pad";

/** Everything that cannot run in Jest or a browser. An entry point passes the implementations in. */
export interface Adapters {
  serverUrl: string;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  pushGateway: PushGateway;
  fileTransfer: FileTransfer;
  brightness: BrightnessAdapter;
  location: LocationAdapter;
  socialSignIn: SocialSignIn;
  audio: AudioAdapter;
  /** Null until a card provider is connected; the app then offers no card payment. */
  cardTokenizer: CardTokenizer | null;
  VenueMap: ComponentType<VenueMapProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters)
    throw new Error("useAdapters requires an AdaptersContext provider");
  return adapters;
}

import {
  configure,
  fireEvent,
  render,
  screen,
} from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { createFakeBrightness } from "@/dev/fake-brightness";
import { createFakeCardTokenizer } from "@/dev/fake-card-tokenizer";
import { createFakeLocation } from "@/dev/fake-location";
import { createFakeSocialSignIn } from "@/dev/fake-social-sign-in";
import { createFakePushGateway } from "@/dev/fakePushGateway";
import FakeVenueMap from "@/dev/FakeVenueMap";
import { AdaptersContext } from "@/lib/adapters";
import { getRuntime } from "@/lib/runtime";
import { startSession } from "@/lib/session/session";
import type { TestUser } from "../../support/factories";
import {
  startServerProcess,
  type ServerProcess,
} from "../../support/server-process";
import { createFakeAudio } from "./fake-audio";
import FakeSignaturePad from "./FakeSignaturePad";
import { createMemoryStorage, createMemoryTokenStore } from "./memory-storage";
import { setAirplaneMode } from "./network";
import { createNodeFileTransfer } from "./node-file-transfer";

export type TestAdapters = ReturnType<typeof createTestAdapters>;

// With a cold cache, the first render also compiles the modules that it imports.
configure({ asyncUtilTimeout: 60_000 });

/** Starts one real server for the calling test file. Its fields are set once the tests run. */
export function setUpServer(options?: { hasDemoData: boolean }) {
  const server = {} as ServerProcess;
  beforeAll(async () => {
    Object.assign(server, await startServerProcess(options));
  });
  afterEach(() => setAirplaneMode(false));
  afterAll(() => server.stop());
  return server;
}

export function createTestAdapters(server: ServerProcess) {
  return {
    serverUrl: server.url,
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    pushGateway: createFakePushGateway(),
    fileTransfer: createNodeFileTransfer(),
    brightness: createFakeBrightness(),
    location: createFakeLocation(),
    socialSignIn: createFakeSocialSignIn(),
    audio: createFakeAudio(),
    cardTokenizer: createFakeCardTokenizer(),
    VenueMap: FakeVenueMap,
    SignaturePad: FakeSignaturePad,
  };
}

/** Renders the whole app, as a guest unless `user` is given, and returns its adapters. */
export async function launchApp(
  server: ServerProcess,
  options: { user?: TestUser; url?: string; adapters?: TestAdapters } = {},
) {
  const { user, url = "/", adapters = createTestAdapters(server) } = options;
  if (user) {
    const { token, client, ...userFields } = user;
    startSession(getRuntime(adapters), { token, user: userFields });
  }
  // renderRouter would turn on fake timers, and a real server needs real ones.
  process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
  render(
    <AdaptersContext value={adapters}>
      <ExpoRoot context={getMockContext("./app")} location={url} />
    </AdaptersContext>,
  );
  // Responses and socket events arrive outside act, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return adapters;
}

/** Closes the app, then launches it with an empty memory and the same device storage. */
export function restartApp(
  server: ServerProcess,
  adapters: TestAdapters,
  url?: string,
) {
  screen.unmount();
  return launchApp(server, { adapters: { ...adapters }, url });
}

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function openTab(label: string) {
  return pressControl(new RegExp(`^${label}`), "tab");
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

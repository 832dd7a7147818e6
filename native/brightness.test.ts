import { Platform } from "react-native";
import { createBrightness } from "./brightness";

/** As in expo-brightness: iOS sets the system's level, and Android overrides the window's. */
const mockScreen = { systemLevel: 0, windowLevel: null as number | null };
const mockIsAndroid = Platform.OS === "android";

jest.mock("expo-brightness", () => ({
  getBrightnessAsync: async () =>
    mockScreen.windowLevel ?? mockScreen.systemLevel,
  async setBrightnessAsync(level: number) {
    mockScreen[mockIsAndroid ? "windowLevel" : "systemLevel"] = level;
  },
  async restoreSystemBrightnessAsync() {
    mockScreen.windowLevel = null;
  },
}));

beforeEach(() => {
  Object.assign(mockScreen, { systemLevel: 0.3, windowLevel: null });
});

test("setMaximum gives full brightness", async () => {
  await createBrightness().setMaximum();

  expect(mockScreen.windowLevel ?? mockScreen.systemLevel).toBe(1);
});

test("restore leaves the system's level with no override, also after two calls of setMaximum", async () => {
  const brightness = createBrightness();
  await brightness.setMaximum();
  await brightness.setMaximum();

  await brightness.restore();

  expect(mockScreen).toEqual({ systemLevel: 0.3, windowLevel: null });
});

test("restore works while setMaximum is still running", async () => {
  const brightness = createBrightness();

  await Promise.all([brightness.setMaximum(), brightness.restore()]);

  expect(mockScreen).toEqual({ systemLevel: 0.3, windowLevel: null });
});

test("a second restore keeps a level that the user has chosen since", async () => {
  const brightness = createBrightness();
  await brightness.setMaximum();
  await brightness.restore();
  mockScreen.systemLevel = 0.6;

  await brightness.restore();

  expect(mockScreen.systemLevel).toBe(0.6);
});

import * as Location from "expo-location";
import { createLocation } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  library.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  library.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  library.getLastKnownPositionAsync.mockResolvedValue(null);
});

test("does not prompt unless it may", async () => {
  const result = await createLocation().getPosition({ canPrompt: false });

  expect(result).toEqual({ status: "denied" });
  expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("returns a new fix when there is no recent one", async () => {
  library.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: -36.85, longitude: 174.76 },
  });

  const result = await createLocation().getPosition({ canPrompt: true });

  expect(result).toEqual({
    status: "found",
    coordinates: { lat: -36.85, lng: 174.76 },
  });
});

test("is unavailable when location services are off", async () => {
  library.getCurrentPositionAsync.mockRejectedValue(
    new Error("Location services are disabled"),
  );

  expect(await createLocation().getPosition({ canPrompt: true })).toEqual({
    status: "unavailable",
  });
});

test("is unavailable when no fix arrives within the timeout", async () => {
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = createLocation().getPosition({ canPrompt: true });

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: "unavailable" });
});

import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from "expo-location";
import type { LocationAdapter } from "@/lib/location/location-adapter";

const MAX_POSITION_AGE_MS = 10 * 60_000;
/** expo-location has no timeout of its own, and a fix may never come inside a building. */
const FIX_TIMEOUT_MS = 15_000;

export function createLocation(): LocationAdapter {
  return {
    async getPosition({ canPrompt }) {
      try {
        const { granted } = await (canPrompt
          ? requestForegroundPermissionsAsync()
          : getForegroundPermissionsAsync());
        if (!granted) return { status: "denied" };
        const position =
          (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
          (await waitForFix(canPrompt));
        if (!position) return { status: "unavailable" };
        return {
          status: "found",
          coordinates: {
            lat: position.coords.latitude,
            lng: position.coords.longitude,
          },
        };
      } catch {
        // The library rejects when location services are switched off.
        return { status: "unavailable" };
      }
    },
  };
}

function waitForFix(
  mayShowUserSettingsDialog: boolean,
): Promise<LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    getCurrentPositionAsync({
      accuracy: Accuracy.Low,
      mayShowUserSettingsDialog,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

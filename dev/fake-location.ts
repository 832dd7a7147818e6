import type {
  LocationAdapter,
  PositionResult,
} from "@/lib/location/location-adapter";

const CENTRAL_AUCKLAND = { lat: -36.8485, lng: 174.7633 };

export interface FakeLocation extends LocationAdapter {
  /** What the device answers once the app has prompted. */
  result: PositionResult;
  hasPrompted: boolean;
}

export function createFakeLocation(): FakeLocation {
  const location: FakeLocation = {
    result: { status: "found", coordinates: CENTRAL_AUCKLAND },
    hasPrompted: false,
    async getPosition({ canPrompt }) {
      location.hasPrompted ||= canPrompt;
      return location.hasPrompted ? location.result : { status: "denied" };
    },
  };
  return location;
}

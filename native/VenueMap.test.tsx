import { render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform, Text } from "react-native";
import VenueMap from "./VenueMap";

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
}));

function renderMap(hasGoogleMapsKey) {
  Constants.expoConfig.extra.hasGoogleMapsKey = hasGoogleMapsKey;
  render(
    <VenueMap
      coordinates={{ lat: -36.85, lng: 174.76 }}
      fallback={<Text>Venue card</Text>}
    />,
  );
}

test("centres the map on the venue", () => {
  renderMap(true);

  expect(screen.getByTestId("venue-map").props.initialRegion).toMatchObject({
    latitude: -36.85,
    longitude: 174.76,
  });
});

test("shows the fallback without a Google Maps key on Android only", () => {
  renderMap(false);

  expect(screen.queryAllByText("Venue card")).toHaveLength(
    Platform.select({ android: 1, ios: 0 }),
  );
});

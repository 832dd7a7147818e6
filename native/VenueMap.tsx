import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Platform, StyleSheet, useColorScheme } from "react-native";
import MapView, { Marker } from "react-native-maps";
import type { VenueMapProps } from "@/lib/competitions/venue-map";
import { useColors } from "@/lib/theme";

/** About a kilometre from top to bottom. */
const SPAN_DEGREES = 0.01;

export default function VenueMap({
  coordinates,
  fallback,
}: VenueMapProps): ReactNode {
  const colors = useColors();
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  // Google Maps crashes the app when it mounts without a key. Apple Maps needs none.
  if (
    Platform.OS === "android" &&
    !Constants.expoConfig?.extra?.hasGoogleMapsKey
  )
    return fallback;

  const coordinate = { latitude: coordinates.lat, longitude: coordinates.lng };
  return (
    <MapView
      // Android reads the style and the initial region only when the view is created.
      key={`${colorScheme} ${coordinates.lat} ${coordinates.lng}`}
      testID="venue-map"
      initialRegion={{
        ...coordinate,
        latitudeDelta: SPAN_DEGREES,
        longitudeDelta: SPAN_DEGREES,
      }}
      userInterfaceStyle={colorScheme}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      <Marker coordinate={coordinate} pinColor={colors.highlightEnd} />
    </MapView>
  );
}

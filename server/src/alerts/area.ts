import type { Country } from "../http/fields.ts";
import { getRegionKey } from "./regions.ts";
import type { AlertArea } from "./schemas.ts";

const EARTH_RADIUS_KM = 6371;

interface Coordinates {
  lat: number;
  lng: number;
}

interface Venue extends Coordinates {
  country: Country;
  region: string;
}

export function isVenueInArea(venue: Venue, area: AlertArea): boolean {
  if (area.mode === "radius") return isWithinRadius(venue, area);
  if (area.country !== venue.country) return false;
  if (area.mode === "country") return true;
  const venueKey = getRegionKey(venue.country, venue.region);
  return area.regions.some(
    (region) => getRegionKey(area.country, region) === venueKey,
  );
}

function isWithinRadius(
  venue: Coordinates,
  { radiusKm, centerLat: lat, centerLng: lng }: AlertArea,
): boolean {
  if (radiusKm === null || lat === null || lng === null) return false;
  return calculateDistanceKm(venue, { lat, lng }) <= radiusKm;
}

/** The haversine formula. */
function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const radiansPerDegree = Math.PI / 180;
  const haversine =
    Math.sin(((to.lat - from.lat) * radiansPerDegree) / 2) ** 2 +
    Math.cos(from.lat * radiansPerDegree) *
      Math.cos(to.lat * radiansPerDegree) *
      Math.sin(((to.lng - from.lng) * radiansPerDegree) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export type DistanceUnit = "km" | "mi";

const EARTH_RADIUS_KM = 6371;
const KM_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609 };
const RADIANS_PER_DEGREE = Math.PI / 180;

const distanceFormat = new Intl.NumberFormat("en-GB", {
  maximumFractionDigits: 0,
});

/** The great-circle distance, by the haversine formula. */
export function calculateDistanceKm(
  from: Coordinates,
  to: Coordinates,
): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function convertToKm(distance: number, unit: DistanceUnit): number {
  return distance * KM_PER_UNIT[unit];
}

export function convertFromKm(distanceKm: number, unit: DistanceUnit): number {
  return distanceKm / KM_PER_UNIT[unit];
}

/** `6 km`, `1,340 mi` or `under 1 km` */
export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  const distance = convertFromKm(distanceKm, unit);
  return distance < 1
    ? `under 1\u00A0${unit}`
    : `${distanceFormat.format(distance)}\u00A0${unit}`;
}

/** `36.788° S, 174.771° E` */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${Math.abs(lat).toFixed(3)}° ${lat < 0 ? "S" : "N"}, ${Math.abs(lng).toFixed(3)}° ${lng < 0 ? "W" : "E"}`;
}

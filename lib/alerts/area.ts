import type { Schemas } from "@/lib/api/types";
import { COUNTRY_NAMES } from "@/lib/competitions/labels";
import {
  convertFromKm,
  convertToKm,
  formatDistance,
  type Coordinates,
  type DistanceUnit,
} from "@/lib/location/distance";

export type AlertArea = Schemas["AlertArea"];
type Country = Schemas["Country"];

/** In the user's unit. */
const RADIUS_CHOICES = [25, 50, 100, 250];
const DEFAULT_RADIUS = 50;
const COUNTRY_BY_TIME_ZONE_PREFIX: [string, Country][] = [
  ["Australia/", "AU"],
  ["Europe/", "GB"],
  ["America/", "US"],
  ["Pacific/Honolulu", "US"],
];

/** The form's first values: the saved area, or else the country that `timeZone` suggests. */
export function createAreaDraft(
  savedArea: AlertArea | null,
  unit: DistanceUnit,
  timeZone: string,
): AlertArea {
  return {
    enabled: true,
    mode: "regions",
    country:
      COUNTRY_BY_TIME_ZONE_PREFIX.find(([prefix]) =>
        timeZone.startsWith(prefix),
      )?.[1] ?? "NZ",
    regions: [],
    centerLat: null,
    centerLng: null,
    ...savedArea,
    radiusKm: savedArea?.radiusKm ?? convertToKm(DEFAULT_RADIUS, unit),
  };
}

/** Two decimals are about a kilometre: enough for a radius, and too coarse to locate a home. */
export function roundCenter({
  lat,
  lng,
}: Coordinates): Pick<AlertArea, "centerLat" | "centerLng"> {
  return {
    centerLat: Number(lat.toFixed(2)),
    centerLng: Number(lng.toFixed(2)),
  };
}

/** In kilometres. Includes `currentKm`, which is off the scale after a change of unit. */
export function listRadiusChoices(
  currentKm: number | null,
  unit: DistanceUnit,
): number[] {
  const current = currentKm === null ? [] : [currentKm];
  const roundedCurrent =
    currentKm === null ? null : Math.round(convertFromKm(currentKm, unit));
  const standard = RADIUS_CHOICES.filter(
    (radius) => radius !== roundedCurrent,
  ).map((radius) => convertToKm(radius, unit));
  return [...standard, ...current].sort((first, second) => first - second);
}

/** What the user has still to choose before `area` can be saved, or null. */
export function describeMissingChoice({
  enabled,
  mode,
  regions,
  centerLat,
}: AlertArea): string | null {
  if (!enabled) return null;
  if (mode === "regions" && regions.length === 0)
    return "Choose at least one region.";
  if (mode === "radius" && centerLat === null)
    return "Use your location to set the centre.";
  return null;
}

/** `Alerts on: Auckland region`, `Alerts on: within 50 km`, `Alerts off` */
export function describeAlertStatus(
  area: AlertArea | null,
  unit: DistanceUnit,
): string {
  return area?.enabled
    ? `Alerts on: ${describeArea(area, unit)}`
    : "Alerts off";
}

function describeArea(
  { mode, country, regions, radiusKm }: AlertArea,
  unit: DistanceUnit,
): string {
  if (mode === "country") return COUNTRY_NAMES[country];
  if (mode === "radius") return `within ${formatDistance(radiusKm ?? 0, unit)}`;
  if (regions.length > 1) return `${regions.length} regions`;
  // Only New Zealand calls them regions; elsewhere they are states and nations.
  return country === "NZ" ? `${regions[0]} region` : `${regions[0]}`;
}

import { calculateDistanceKm, formatDistance } from "./distance";

test.each([
  ["a quarter of the equator", { lat: 0, lng: 0 }, { lat: 0, lng: 90 }, 10_008],
  [
    "one degree across the date line",
    { lat: 0, lng: 179.5 },
    { lat: 0, lng: -179.5 },
    111,
  ],
  [
    "antipodes",
    { lat: -36.85, lng: 174.76 },
    { lat: 36.85, lng: -5.24 },
    20_015,
  ],
])("measures %s", (_description, from, to, expectedKm) => {
  expect(Math.round(calculateDistanceKm(from, to))).toBe(expectedKm);
});

test.each([
  [0.4, "km", "under 1\u00A0km"],
  [2156.4, "km", "2,156\u00A0km"],
  [160.9, "mi", "100\u00A0mi"],
])("formats %d km in %s", (distanceKm, unit, expectedText) => {
  expect(formatDistance(distanceKm, unit)).toBe(expectedText);
});

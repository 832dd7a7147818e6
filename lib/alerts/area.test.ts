import {
  createAreaDraft,
  describeAlertStatus,
  listRadiusChoices,
  roundCenter,
} from "./area";

const AREA = createAreaDraft(null, "km", "Pacific/Auckland");

test.each([
  ["Pacific/Auckland", "NZ"],
  ["Australia/Perth", "AU"],
  ["Europe/London", "GB"],
  ["America/Chicago", "US"],
])("a first draft in %s starts in %s", (timeZone, expectedCountry) => {
  expect(createAreaDraft(null, "km", timeZone).country).toBe(expectedCountry);
});

test("converts the choices in miles at 1.609 km each", () => {
  expect(listRadiusChoices(80.45, "mi")).toEqual([
    40.225, 80.45, 160.9, 402.25,
  ]);
});

test("offers a saved radius that is not a standard choice", () => {
  expect(listRadiusChoices(80.45, "km")).toEqual([25, 50, 80.45, 100, 250]);
});

test("rounds the centre to two decimals", () => {
  expect(roundCenter({ lat: -36.8485, lng: 174.7633 })).toEqual({
    centerLat: -36.85,
    centerLng: 174.76,
  });
});

test.each([
  [{ regions: ["Auckland"] }, "km", "Alerts on: Auckland region"],
  [{ country: "US", regions: ["Ohio"] }, "mi", "Alerts on: Ohio"],
  [{ regions: ["Auckland", "Otago"] }, "km", "Alerts on: 2 regions"],
  [{ mode: "country" }, "km", "Alerts on: New Zealand"],
  [{ mode: "radius", radiusKm: 80.45 }, "mi", "Alerts on: within 50\u00A0mi"],
  [{ enabled: false }, "km", "Alerts off"],
])("describes %j in %s as %s", (overrides, unit, expectedStatus) => {
  expect(describeAlertStatus({ ...AREA, ...overrides }, unit)).toBe(
    expectedStatus,
  );
});

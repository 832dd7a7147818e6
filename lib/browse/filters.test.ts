import {
  changeFilter,
  filterCompetitions,
  indexCompetitions,
  listFilterOptions,
  NO_FILTERS,
  searchCompetitions,
} from "./filters";

const INDEX = indexCompetitions(
  [
    [
      "Kōwhai Dance Festival",
      "dance",
      "NZ",
      "Auckland",
      "2027-07-30",
      "2027-08-02",
    ],
    [
      "Harbour Piano Prize",
      "music",
      "NZ",
      "auckland",
      "2027-08-14",
      "2027-08-14",
    ],
    [
      "Bath Piano Festival",
      "music",
      "GB",
      "South West",
      "2028-01-08",
      "2028-01-09",
    ],
  ].map(([name, type, country, region, startDate, endDate]) => ({
    name,
    type,
    country,
    region,
    startDate,
    endDate,
    venueName: "Town Hall",
  })),
);

function listNames(index, filters = {}) {
  return filterCompetitions(index, { ...NO_FILTERS, ...filters }).map(
    ({ name }) => name,
  );
}

test.each([
  ["KOWHAI", ["Kōwhai Dance Festival"]],
  [" festival  piano ", ["Bath Piano Festival"]],
  ["south west", ["Bath Piano Festival"]],
  ["(", []],
])("searching for %j finds %j", (searchText, expectedNames) => {
  expect(listNames(searchCompetitions(INDEX, searchText))).toEqual(
    expectedNames,
  );
});

test.each([
  [{ month: "2027-08" }, ["Kōwhai Dance Festival", "Harbour Piano Prize"]],
  [{ region: "Auckland" }, ["Kōwhai Dance Festival", "Harbour Piano Prize"]],
  [{ type: "music", country: "NZ" }, ["Harbour Piano Prize"]],
])("filtering by %j finds %j", (filters, expectedNames) => {
  expect(listNames(INDEX, filters)).toEqual(expectedNames);
});

test("changing the country clears the region", () => {
  const filters = { ...NO_FILTERS, country: "NZ", region: "Auckland" };

  expect(changeFilter(filters, "country", "GB")).toEqual({
    ...NO_FILTERS,
    country: "GB",
  });
});

test("month options are in date order, and count matches under the other filters", () => {
  const options = listFilterOptions(
    INDEX,
    { ...NO_FILTERS, type: "music" },
    "month",
  );

  expect(options).toMatchObject([
    { label: "July 2027", matchCount: 0 },
    { label: "August 2027", matchCount: 1 },
    { label: "January 2028", matchCount: 1 },
  ]);
});

test("region options are those of the chosen country, once each", () => {
  const options = listFilterOptions(
    INDEX,
    { ...NO_FILTERS, country: "NZ", region: "Auckland" },
    "region",
  );

  expect(options).toEqual([
    { value: "Auckland", label: "Auckland", matchCount: 2 },
  ]);
});

import type { Schemas } from "@/lib/api/types";
import { COUNTRY_NAMES, TYPE_NAMES } from "@/lib/competitions/labels";
import type { CompetitionSummary } from "@/lib/competitions/queries";
import { calculateDistanceKm, type Coordinates } from "@/lib/location/distance";
import { createSearchMatcher, normaliseSearchText } from "@/lib/text";
import { formatDate } from "@/lib/time";

export type FilterName = "month" | "type" | "country" | "region";

/** Null matches everything. `month` is `YYYY-MM`. */
export type Filters = Record<FilterName, string | null>;

export const NO_FILTERS: Filters = {
  month: null,
  type: null,
  country: null,
  region: null,
};

/** A competition with its text normalised once, so that a keystroke only compares strings. */
export interface IndexedCompetition {
  competition: CompetitionSummary;
  searchText: string;
  regionKey: string;
}

interface FilterOption {
  value: string;
  label: string;
  matchCount: number;
}

export function indexCompetitions(
  competitions: CompetitionSummary[],
): IndexedCompetition[] {
  return competitions.map((competition) => ({
    competition,
    searchText: normaliseSearchText(
      `${competition.name} ${competition.venueName} ${competition.region}`,
    ),
    regionKey: normaliseSearchText(competition.region),
  }));
}

export function searchCompetitions(
  index: IndexedCompetition[],
  searchText: string,
): IndexedCompetition[] {
  const isMatch = createSearchMatcher(searchText);
  return index.filter((indexed) => isMatch(indexed.searchText));
}

export function filterCompetitions(
  index: IndexedCompetition[],
  { month, type, country, region }: Filters,
): CompetitionSummary[] {
  const regionKey = region && normaliseSearchText(region);
  return index
    .filter(
      ({ competition, ...keys }) =>
        (month === null ||
          (getMonth(competition.startDate) <= month &&
            month <= getMonth(competition.endDate))) &&
        (type === null || competition.type === type) &&
        (country === null || competition.country === country) &&
        (regionKey === null || keys.regionKey === regionKey),
    )
    .map(({ competition }) => competition);
}

/** Competitions at the same distance keep their date order. */
export function sortByDistance(
  competitions: CompetitionSummary[],
  position: Coordinates,
): CompetitionSummary[] {
  return competitions
    .map((competition) => ({
      competition,
      distanceKm: calculateDistanceKm(position, competition),
    }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ competition }) => competition);
}

/** A region belongs to a country, so changing the country clears it. */
export function changeFilter(
  filters: Filters,
  name: FilterName,
  value: string | null,
): Filters {
  const isCountryChanged = name === "country" && value !== filters.country;
  return {
    ...filters,
    ...(isCountryChanged && { region: null }),
    [name]: value,
  };
}

export function formatFilterValue(name: FilterName, value: string): string {
  switch (name) {
    case "month":
      return formatDate(`${value}-01`, "MMMM yyyy");
    case "type":
      return TYPE_NAMES[value as Schemas["CompetitionType"]];
    case "country":
      return COUNTRY_NAMES[value as Schemas["Country"]];
    case "region":
      return value;
  }
}

/** Each option counts the competitions that choosing it would show. */
export function listFilterOptions(
  index: IndexedCompetition[],
  filters: Filters,
  name: FilterName,
): FilterOption[] {
  return listFilterValues(index, filters, name).map((value) => ({
    value,
    label: formatFilterValue(name, value),
    matchCount: filterCompetitions(index, changeFilter(filters, name, value))
      .length,
  }));
}

function listFilterValues(
  index: IndexedCompetition[],
  filters: Filters,
  name: FilterName,
): string[] {
  if (name === "type") return Object.keys(TYPE_NAMES);
  if (name === "country") return Object.keys(COUNTRY_NAMES);
  const values = filterCompetitions(index, {
    ...NO_FILTERS,
    country: filters.country,
  }).flatMap(({ startDate, endDate, region }) =>
    name === "region" ? region : [getMonth(startDate), getMonth(endDate)],
  );
  // The current choice comes last, so that it stays listed, in its own spelling.
  const valuesByKey = new Map(
    values
      .concat(filters[name] ?? [])
      .map((value) => [normaliseSearchText(value), value]),
  );
  return [...valuesByKey.keys()]
    .sort()
    .map((key) => valuesByKey.get(key) as string);
}

function getMonth(date: string): string {
  return date.slice(0, 7);
}

import type { Country } from "../http/fields.ts";
import { STANDARD_REGIONS } from "./standard-regions.ts";

/** Drops case, accents, spaces, punctuation and a trailing "region". */
function normaliseName(name: string): string {
  return name
    .normalize("NFD")
    .toLowerCase()
    .replaceAll("&", "and")
    .replace(/\s+region\s*$/, "")
    .replace(/[^\p{Lu}\p{Ll}\p{Lo}\p{N}]/gu, "");
}

/** Maps `country:alias` to the normalised standard name. */
const keysByAlias = new Map<string, string>();
for (const [country, regions] of Object.entries(STANDARD_REGIONS)) {
  for (const [name, aliases] of Object.entries(regions)) {
    for (const alias of aliases) {
      keysByAlias.set(
        `${country}:${normaliseName(alias)}`,
        normaliseName(name),
      );
    }
  }
}

/** Equal for two spellings of one region, such as "NSW" and "new south wales". */
export function getRegionKey(country: Country, name: string): string {
  const normalisedName = normaliseName(name);
  return keysByAlias.get(`${country}:${normalisedName}`) ?? normalisedName;
}

/** The standard regions and `hostRegions`, sorted, with one spelling of each. */
export function mergeRegions(
  country: Country,
  hostRegions: string[],
): string[] {
  const names = [...hostRegions, ...Object.keys(STANDARD_REGIONS[country])];
  const namesByKey = new Map(
    names.map((name) => [getRegionKey(country, name), name]),
  );
  return [...namesByKey.values()].sort((first, second) =>
    first.localeCompare(second, "en"),
  );
}

import { describe, expect, test } from "vitest";
import { getRegionKey, mergeRegions } from "./regions.ts";

describe("getRegionKey", () => {
  test.each([
    ["NZ", " AUCKLAND  Region", "auckland"],
    ["NZ", "Manawatū-Whanganui", "manawatuwhanganui"],
    ["NZ", "manawatu / whanganui", "manawatuwhanganui"],
    ["NZ", "Hawke's Bay", "hawkesbay"],
    ["GB", "Yorkshire & the Humber", "yorkshireandthehumber"],
    ["AU", "N.S.W.", "newsouthwales"],
    ["AU", "WA", "westernaustralia"],
    ["US", "WA", "washington"],
  ] as const)("in %s reads %j as %s", (country, name, expectedKey) => {
    expect(getRegionKey(country, name)).toBe(expectedKey);
  });
});

describe("mergeRegions", () => {
  test("keeps the standard spelling of a region", () => {
    const regions = mergeRegions("AU", ["nsw"]);

    expect(regions.slice(0, 3)).toEqual([
      "Australian Capital Territory",
      "New South Wales",
      "Northern Territory",
    ]);
  });

  test("sorts another region among the standard ones", () => {
    const regions = mergeRegions("GB", ["Kent"]);

    expect(regions.slice(1, 4)).toEqual(["East of England", "Kent", "London"]);
  });
});

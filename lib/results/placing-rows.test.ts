import { createPlacingSearch } from "./placing-rows";
import type { ResultSummary } from "./queries";

function buildPlacing(
  entryId: string,
  publicName: string,
  placing: number | null,
) {
  return {
    entryId,
    publicNames: [publicName],
    placing,
    placingLabel: null,
    awards: [],
    competitorNumber: null,
    title: null,
  };
}

const SECTIONS = [
  {
    sectionId: "lyrical",
    sectionNumber: "1",
    sectionName: "Lyrical Solo",
    placings: [
      buildPlacing("mia", "Mia T.", 1),
      buildPlacing("maia", "Māia K.", 2),
      buildPlacing("ruby", "Ruby C.", 2),
    ],
  },
  {
    sectionId: "jazz",
    sectionNumber: "2",
    sectionName: "Jazz Solo",
    placings: [
      buildPlacing("isla", "Isla M.", null),
      buildPlacing("zoe", "Zoe L.", null),
    ],
  },
];
const OWN_SUMMARIES = [
  { entryId: "mia", profileNames: ["Mia Tane"] },
] as ResultSummary[];

function listKeys(filter: { searchText?: string; sectionId?: string }) {
  return createPlacingSearch(
    SECTIONS,
    OWN_SUMMARIES,
  )({
    searchText: "",
    ...filter,
  }).map(({ key }) => key);
}

test("own results come before the sections", () => {
  expect(listKeys({}).slice(0, 3)).toEqual(["own", "own:mia", "lyrical"]);
});

test("a search for a name without its macron keeps that whole section", () => {
  expect(listKeys({ searchText: "maia" })).toEqual([
    "lyrical",
    "mia",
    "maia",
    "ruby",
  ]);
});

test("a search finds an own performer by full name", () => {
  expect(listKeys({ searchText: "Tane" })).toContain("mia");
});

test("sectionId keeps one section", () => {
  expect(listKeys({ sectionId: "jazz" })).toEqual(["jazz", "isla", "zoe"]);
});

test("only entries that share a placing are tied", () => {
  const rows = createPlacingSearch(SECTIONS, [])({ searchText: "" });

  const tiedKeys = rows
    .filter((row) => row.kind === "placing" && row.isTied)
    .map(({ key }) => key);

  expect(tiedKeys).toEqual(["maia", "ruby"]);
});

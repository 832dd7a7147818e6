import { buildEntry } from "@/test/support/entry-builder";
import { buildAttentionRows, buildSeasonRows } from "./rows";

const NOW = Date.parse("2027-06-27T00:00:00Z");
const PROFILES = [{ id: "mia" }, { id: "ana" }];

test.each([
  [6, false, 6],
  [17, false, 5],
  [17, true, 17],
])(
  "of %i attention items with isExpanded %s, %i are shown",
  (itemCount, isExpanded, expectedCount) => {
    const items = Array.from({ length: itemCount }, (_, index) => ({
      id: String(index),
    }));

    const rows = buildAttentionRows(items, isExpanded);

    expect(rows.filter(({ type }) => type === "attention")).toHaveLength(
      expectedCount,
    );
  },
);

test.each([
  [null, ["harbour", "ana"]],
  ["mia", ["harbour"]],
  ["ana", ["ana"]],
])("the season of profileId %s lists %j", (profileId, expectedKeys) => {
  const [, ...rows] = buildSeasonRows([buildEntry()], PROFILES, profileId, NOW);

  expect(rows.map(({ key }) => key)).toEqual(expectedKeys);
});

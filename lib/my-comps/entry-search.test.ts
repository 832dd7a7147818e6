import { buildEntry } from "@/test/support/entry-builder";
import { createEntrySearch } from "./entry-search";

test("matches words across name and title, ignoring accents", () => {
  const searchEntries = createEntrySearch([
    buildEntry({ id: "first", title: "Pōkarekare" }),
    buildEntry({ id: "second" }),
  ]);

  expect(searchEntries("mia pokare").map(({ id }) => id)).toEqual(["first"]);
});

test("lists invited entries first and withdrawn ones last", () => {
  const searchEntries = createEntrySearch(
    ["withdrawn", "paid", "invited"].map((status) => buildEntry({ status })),
  );

  expect(searchEntries("").map(({ status }) => status)).toEqual([
    "invited",
    "paid",
    "withdrawn",
  ]);
});

test("lists entries in order of performance, and those with no time last", () => {
  const searchEntries = createEntrySearch(
    ["untimed", "afternoon", "morning"].map((id) => buildEntry({ id })),
    new Map([
      ["afternoon", { currentStart: "2027-07-09T14:00:00.000Z" }],
      ["morning", { currentStart: "2027-07-09T09:00:00.000Z" }],
    ]),
  );

  expect(searchEntries("").map(({ id }) => id)).toEqual([
    "morning",
    "afternoon",
    "untimed",
  ]);
});

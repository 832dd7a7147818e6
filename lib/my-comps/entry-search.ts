import type { Entry } from "@/lib/entries/queries";
import { createSearchMatcher, normaliseSearchText } from "@/lib/text";

/** What needs an answer or a payment comes first, and what is withdrawn comes last. */
const STATUS_ORDER: Entry["status"][] = [
  "invited",
  "unpaid",
  "paid",
  "waitlisted",
  "withdrawn",
];

/** Sorts and indexes `entries` once, and returns a function that filters them for each query. */
export function createEntrySearch(
  entries: Entry[],
): (query: string) => Entry[] {
  const searchIndex = STATUS_ORDER.flatMap((status) =>
    entries.filter((entry) => entry.status === status),
  ).map((entry) => {
    const names = [...entry.profiles, ...entry.performers].map(
      ({ name }) => name,
    );
    const text = [
      entry.title,
      entry.section.sectionNumber,
      entry.section.name,
      ...names,
    ].join(" ");
    return { entry, text: normaliseSearchText(text) };
  });
  return (query) => {
    const isMatch = createSearchMatcher(query);
    return searchIndex
      .filter(({ text }) => isMatch(text))
      .map(({ entry }) => entry);
  };
}

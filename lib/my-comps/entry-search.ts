import type { Entry } from "@/lib/entries/queries";
import type { ScheduleItem } from "@/lib/schedule/items";
import { createSearchMatcher, normaliseSearchText } from "@/lib/text";

/** What needs an answer or a payment comes first, and what is withdrawn comes last. */
const STATUS_ORDER: Entry["status"][] = [
  "invited",
  "unpaid",
  "paid",
  "waitlisted",
  "withdrawn",
];

/** Sorts `entries` by status and then by their time in `performances`, and returns a function that filters them. */
export function createEntrySearch(
  entries: Entry[],
  performances = new Map<string, Pick<ScheduleItem, "currentStart">>(),
): (searchText: string) => Entry[] {
  function getStartTime({ id }: Entry): number {
    const start = performances.get(id)?.currentStart;
    return start ? Date.parse(start) : Number.MAX_SAFE_INTEGER;
  }

  const earliestFirst = [...entries].sort(
    (first, second) => getStartTime(first) - getStartTime(second),
  );
  const searchIndex = STATUS_ORDER.flatMap((status) =>
    earliestFirst.filter((entry) => entry.status === status),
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
  return (searchText) => {
    const isMatch = createSearchMatcher(searchText);
    return searchIndex
      .filter(({ text }) => isMatch(text))
      .map(({ entry }) => entry);
  };
}

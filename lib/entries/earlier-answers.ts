import { normaliseSearchText } from "@/lib/text";
import type { Entry } from "./queries";

const MAX_SUGGESTION_COUNT = 3;

/**
 * The distinct answers that the account gave to `questionText` in other entries of the same
 * competition, those of `entry`'s own performers first. Hosts repeat a question in every section.
 */
export function findEarlierAnswers(
  entries: Entry[],
  entry: Entry,
  questionText: string,
): string[] {
  const normalisedText = normaliseSearchText(questionText);
  const otherEntries = entries.filter(
    ({ id, competitionId }) =>
      id !== entry.id && competitionId === entry.competitionId,
  );
  const samePerformerEntries = otherEntries.filter(({ performerIds }) =>
    performerIds.some((id) => entry.performerIds.includes(id)),
  );
  const earlierAnswers = [...samePerformerEntries, ...otherEntries].flatMap(
    ({ section, answers }) =>
      section.questions
        .filter(({ text }) => normaliseSearchText(text) === normalisedText)
        .flatMap(({ id }) => answers[id] || []),
  );
  return [...new Set(earlierAnswers)].slice(0, MAX_SUGGESTION_COUNT);
}

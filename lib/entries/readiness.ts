import { hasFinished } from "@/lib/competitions/entry-window";
import type { Entry } from "./queries";

/** True for an entry that has a place in its section. */
export function isEntered({ status }: Entry): boolean {
  return status === "paid" || status === "unpaid";
}

/** Music, sheet music and the waiver can be changed until the competition ends. */
export function canPrepare(entry: Entry, now: number): boolean {
  return entry.status !== "withdrawn" && !hasFinished(entry.competition, now);
}

export function hasRequiredAnswers({ section, answers }: Entry): boolean {
  return section.questions.every(
    ({ id, required }) => !required || Boolean(answers[id]),
  );
}

/** Counts the steps that this entry asks for. Payment is a step only while it is outstanding. */
export function getReadiness(entry: Entry): {
  doneCount: number;
  stepCount: number;
} {
  const { section, waiver } = entry;
  const steps = [
    { applies: entry.status === "unpaid", isDone: false },
    { applies: section.requiresMusic, isDone: entry.music !== null },
    {
      applies: section.questions.some(({ required }) => required),
      isDone: hasRequiredAnswers(entry),
    },
    { applies: waiver !== null, isDone: waiver?.state === "signed" },
  ].filter(({ applies }) => applies);
  return {
    doneCount: steps.filter(({ isDone }) => isDone).length,
    stepCount: steps.length,
  };
}

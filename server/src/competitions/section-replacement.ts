import { isDeepStrictEqual } from "node:util";
import type { Difference } from "../common/replacement.ts";
import type { Context } from "../context.ts";
import {
  assertNoIssues,
  assertWithinLimit,
  type FieldIssue,
} from "../http/errors.ts";
import { invalidateEntrants } from "./host-service.ts";
import {
  sectionInputSchema,
  type Section,
  type SectionInput,
} from "./schemas.ts";
import {
  clearSectionNumber,
  deleteSectionRow,
  hasAnswers,
  hasEntries,
  upsertSection,
} from "./section-repository.ts";
import {
  buildSection,
  findSectionIssues,
  MAX_SECTIONS_PER_COMPETITION,
} from "./section-service.ts";
import { getHostCompetition, getSections } from "./service.ts";

/** An omitted field keeps its stored value, or takes its default in a new section. */
type SectionReplacement = Partial<SectionInput>;

/**
 * Replaces all of a competition's sections, atomically. A section that continues a stored one
 * keeps its id. Invalid items throw `validation_failed` with paths such as `items.3.maxSize`.
 */
export function replaceSections(
  context: Context,
  hostId: string,
  competitionId: string,
  { items, dryRun }: { items: SectionReplacement[]; dryRun: boolean },
): Difference<Section> {
  assertWithinLimit(
    "sectionsPerCompetition",
    items.length,
    MAX_SECTIONS_PER_COMPETITION,
  );
  return context.database.transaction(() => {
    getHostCompetition(context, hostId, competitionId);
    const storedSections = getSections(context, competitionId);
    const matches = matchStoredSections(items, storedSections);
    const keptSections = new Set(matches.values());
    const removed = storedSections.filter(
      (section) => !keptSections.has(section),
    );
    const pairs = items.map((item) => {
      const before = matches.get(item);
      return {
        before,
        input: sectionInputSchema.parse({ ...before, ...item }),
      };
    });
    assertNoIssues([
      ...findItemIssues(pairs.map(({ input }) => input)),
      ...pairs.flatMap(({ before, input }, index) =>
        findQuestionIssues(context, before, input, index),
      ),
      ...findRemovalIssues(context, removed),
    ]);

    const difference: Difference<Section> = {
      added: [],
      changed: [],
      removed,
      unchangedCount: 0,
    };
    for (const { before, input } of pairs) {
      const after = buildSection(competitionId, input, before);
      if (!before) difference.added.push(after);
      else if (isDeepStrictEqual(before, after)) difference.unchangedCount += 1;
      else difference.changed.push({ before, after });
    }
    if (!dryRun) applyDifference(context, competitionId, difference);
    return difference;
  });
}

function getNumberKey(section: SectionReplacement): string | undefined {
  return section.sectionNumber?.toLowerCase();
}

function getNameKey(section: SectionReplacement): string | undefined {
  return section.name?.toLowerCase();
}

function getFullKey(section: SectionReplacement): string {
  return `${getNumberKey(section)}\n${getNameKey(section)}`;
}

/** Names are tried before numbers, so that renumbering moves no entry to another section. */
function matchStoredSections(
  items: SectionReplacement[],
  storedSections: Section[],
): Map<SectionReplacement, Section> {
  const matches = new Map<SectionReplacement, Section>();
  const unmatchedSections = new Set(storedSections);
  for (const getKey of [getFullKey, getNameKey, getNumberKey]) {
    const sectionsByKey = new Map(
      [...unmatchedSections].map((section) => [getKey(section), section]),
    );
    sectionsByKey.delete(undefined);
    for (const item of items) {
      if (matches.has(item)) continue;
      const section = sectionsByKey.get(getKey(item));
      if (section && unmatchedSections.delete(section))
        matches.set(item, section);
    }
  }
  return matches;
}

function findItemIssues(inputs: SectionInput[]): FieldIssue[] {
  const seenKeys = new Set<string>();
  return inputs.flatMap((input, index) => {
    const issues = findSectionIssues(input);
    const key = getNumberKey(input) ?? getFullKey(input);
    if (seenKeys.has(key)) {
      issues.push({
        path: input.sectionNumber === null ? "name" : "sectionNumber",
        message: `Must not repeat an earlier section, received ${input.sectionNumber ?? input.name}`,
      });
    }
    seenKeys.add(key);
    return issues.map(({ path, message }) => ({
      path: `items.${index}.${path}`,
      message,
    }));
  });
}

/** Items name questions by text alone, so rewording one would detach its answers. */
function findQuestionIssues(
  context: Context,
  stored: Section | undefined,
  input: SectionInput,
  itemIndex: number,
): FieldIssue[] {
  if (!stored) return [];
  return stored.questions.flatMap(({ id, text }, questionIndex) => {
    const isKept = input.questions.some((question) => question.text === text);
    if (isKept || !hasAnswers(context.database, stored.id, id)) return [];
    return {
      path: `items.${itemIndex}.questions.${questionIndex}.text`,
      message: `"${text}" has answers. Reword or remove it with PATCH /host/sections/${stored.id}, where its id is ${id}`,
    };
  });
}

function findRemovalIssues(context: Context, removed: Section[]): FieldIssue[] {
  return removed
    .filter((section) => hasEntries(context.database, section.id))
    .map((section) => ({
      path: "items",
      message: `Section "${section.name}" has entries, so it cannot be left out`,
    }));
}

function applyDifference(
  context: Context,
  competitionId: string,
  { added, changed, removed }: Difference<Section>,
): void {
  const { database } = context;
  for (const { id } of removed) deleteSectionRow(database, id);
  // Numbers are unique, and two sections may exchange theirs.
  for (const { before, after } of changed) {
    if (before.sectionNumber !== after.sectionNumber)
      clearSectionNumber(database, before.id);
  }
  for (const { after } of changed) upsertSection(database, after);
  for (const section of added) upsertSection(database, section);
  if (changed.length > 0) invalidateEntrants(context, competitionId);
}

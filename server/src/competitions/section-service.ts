import { deleteUnlessReferenced } from "../common/foreign-keys.ts";
import type { Context } from "../context.ts";
import { createId } from "../database/id.ts";
import {
  ApiError,
  assertNoIssues,
  assertWithinLimit,
  requireFound,
  type FieldIssue,
} from "../http/errors.ts";
import { invalidateEntrants } from "./host-service.ts";
import { findCompetition } from "./repository.ts";
import type { Question, Section, SectionInput } from "./schemas.ts";
import {
  countSections,
  deleteSectionRow,
  findSection,
  isSectionNumberTaken,
  upsertSection,
} from "./section-repository.ts";
import { getHostCompetition } from "./service.ts";

export const MAX_SECTIONS_PER_COMPETITION = 2000;

export const SIZE_BY_KIND = { solo: 1, duo: 2, trio: 3 };

function getHostSection(context: Context, hostId: string, id: string): Section {
  const section = findSection(context.database, id);
  const competition =
    section && findCompetition(context.database, section.competitionId);
  return requireFound(
    competition?.hostId === hostId ? section : undefined,
    "Section",
    id,
  );
}

export function createSection(
  context: Context,
  hostId: string,
  competitionId: string,
  input: SectionInput,
): Section {
  return context.database.transaction(() => {
    getHostCompetition(context, hostId, competitionId);
    assertWithinLimit(
      "sectionsPerCompetition",
      countSections(context.database, competitionId) + 1,
      MAX_SECTIONS_PER_COMPETITION,
    );
    return saveSection(context, buildSection(competitionId, input));
  });
}

export function editSection(
  context: Context,
  hostId: string,
  id: string,
  changes: Partial<SectionInput>,
): Section {
  return context.database.transaction(() => {
    const stored = getHostSection(context, hostId, id);
    invalidateEntrants(context, stored.competitionId);
    return saveSection(
      context,
      buildSection(stored.competitionId, { ...stored, ...changes }, stored),
    );
  });
}

export function deleteSection(
  context: Context,
  hostId: string,
  id: string,
): void {
  context.database.transaction(() => {
    const { name } = getHostSection(context, hostId, id);
    deleteUnlessReferenced(`Section "${name}"`, () =>
      deleteSectionRow(context.database, id),
    );
  });
}

/** The rules that span a section's fields. */
export function findSectionIssues(section: SectionInput): FieldIssue[] {
  const { kind, minSize, maxSize, minAge, maxAge, questions } = section;
  const issues: FieldIssue[] = [];
  if (maxSize < minSize) {
    issues.push({
      path: "maxSize",
      message: `Must be at least the minimum size ${minSize}, received ${maxSize}`,
    });
  } else if (!isSizeRangeOfKind(section)) {
    issues.push({
      path: "kind",
      message: `A ${kind} cannot have a size of ${minSize} to ${maxSize}`,
    });
  }
  if (minAge !== null && maxAge !== null && maxAge < minAge) {
    issues.push({
      path: "maxAge",
      message: `Must be at least the minimum age ${minAge}, received ${maxAge}`,
    });
  }
  const ids = questions.flatMap((question) => question.id ?? []);
  const texts = questions.map((question) => question.text);
  if (new Set(ids).size < ids.length || new Set(texts).size < texts.length) {
    issues.push({
      path: "questions",
      message: "Each question must have its own id and text",
    });
  }
  return issues;
}

/** A duo or trio may span a range, because syllabuses often have one "Duo or Trio" section. */
function isSizeRangeOfKind({ kind, minSize, maxSize }: SectionInput): boolean {
  if (kind === "group") return true;
  if (kind === "solo") return maxSize === SIZE_BY_KIND.solo;
  return minSize <= SIZE_BY_KIND[kind] && SIZE_BY_KIND[kind] <= maxSize;
}

export function buildSection(
  competitionId: string,
  input: SectionInput,
  stored?: Section,
): Section {
  assertNoIssues(findSectionIssues(input));
  return {
    ...input,
    id: stored?.id ?? createId(),
    competitionId,
    questions: assignQuestionIds(input.questions, stored?.questions ?? []),
  };
}

/** Answers are keyed by question id, so an unchanged question must keep its id. */
function assignQuestionIds(
  questions: SectionInput["questions"],
  storedQuestions: Question[],
): Question[] {
  const reusableQuestions = storedQuestions.filter(
    (stored) => !questions.some((question) => question.id === stored.id),
  );
  return questions.map(({ id, text, required }) => ({
    id:
      id ??
      reusableQuestions.find((stored) => stored.text === text)?.id ??
      createId(),
    text,
    required,
  }));
}

function saveSection(context: Context, section: Section): Section {
  if (isSectionNumberTaken(context.database, section)) {
    throw new ApiError(
      "duplicate_record",
      `sectionNumber ${section.sectionNumber} is already used in this competition`,
    );
  }
  upsertSection(context.database, section);
  return section;
}

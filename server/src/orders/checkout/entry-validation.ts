import { getInstant } from "../../clock.ts";
import { joinNames } from "../../common/text.ts";
import type { Section } from "../../competitions/schemas.ts";
import { getSection } from "../../competitions/service.ts";
import type { Context } from "../../context.ts";
import { createId } from "../../database/id.ts";
import type { EntryRecord } from "../../entries/repository.ts";
import {
  assertRosterValid,
  expandRoster,
  getAgeReferenceDate,
} from "../../entries/roster.ts";
import type { EntryInput } from "../../entries/schemas.ts";
import { cleanAnswers } from "../../entries/service.ts";
import { ApiError, requireFound } from "../../http/errors.ts";
import type { Profile } from "../../profiles/schemas.ts";
import type { OrderLine } from "../schemas.ts";
import type { Checkout } from "./checkout.ts";
import { createEntryLine, createExtraLines } from "./entry-lines.ts";

interface RequestedEntry {
  record: EntryRecord;
  section: Section;
  performers: Profile[];
  lines: OrderLine[];
  /** False for an entry that a replaced order already holds. */
  isNew: boolean;
}

function getRosterKey(sectionId: string, performerIds: string[]): string {
  return `${sectionId}:${performerIds.join()}`;
}

/** Adds `entryIndex` to a refusal, so that the app can show it beside that entry. */
function runForEntry<Result>(entryIndex: number, work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw new ApiError(error.code, error.message, {
      ...error.details,
      entryIndex,
    });
  }
}

/** An input with the section and roster of one of `heldEntries` keeps that entry's id and files. */
export function resolveEntries(
  context: Context,
  checkout: Checkout,
  inputs: EntryInput[],
  heldEntries: EntryRecord[],
): RequestedEntry[] {
  const { userId, competition, extras, profilesById } = checkout;
  const createdAt = getInstant(context.clock);
  const sectionsById = new Map<string, Section>();
  const heldIdsByRoster = new Map(
    heldEntries.map((entry) => [
      getRosterKey(entry.sectionId, entry.performerIds),
      entry.id,
    ]),
  );

  function loadSection(sectionId: string): Section {
    const section =
      sectionsById.get(sectionId) ?? getSection(context, sectionId);
    sectionsById.set(sectionId, section);
    return requireFound(
      section.competitionId === competition.id ? section : undefined,
      "Section",
      sectionId,
    );
  }

  function resolveEntry(input: EntryInput, entryIndex: number): RequestedEntry {
    const section = loadSection(input.sectionId);
    const profileIds = [...new Set(input.profileIds)];
    const performers = expandRoster(profilesById, profileIds);
    const performerIds = performers.map(({ id }) => id);
    const heldId = heldIdsByRoster.get(getRosterKey(section.id, performerIds));
    const record: EntryRecord = {
      id: heldId ?? createId(),
      competitionId: competition.id,
      sectionId: section.id,
      userId,
      orderId: null,
      profileIds,
      performerIds,
      title: input.title || null,
      answers: cleanAnswers(section.questions, input.answers),
      status: "unpaid",
      withdrawalReason: null,
      holdExpiresAt: null,
      createdAt,
    };
    const names = joinNames(
      profileIds.flatMap((id) => profilesById.get(id) ?? []),
    );
    const lines = [
      createEntryLine(record, section, names),
      ...createExtraLines(extras, input.extras, { entryId: record.id, names }),
    ].map((line) => ({ ...line, entryIndex }));
    return { record, section, performers, lines, isNew: heldId === undefined };
  }

  return inputs.map((input, entryIndex) =>
    runForEntry(entryIndex, () => resolveEntry(input, entryIndex)),
  );
}

export function groupPerformerIdsBySection(
  entries: EntryRecord[],
): Map<string, Set<string>> {
  const idsBySectionId = new Map<string, Set<string>>();
  for (const { sectionId, performerIds } of entries) {
    const ids = idsBySectionId.get(sectionId) ?? new Set();
    for (const id of performerIds) ids.add(id);
    idsBySectionId.set(sectionId, ids);
  }
  return idsBySectionId;
}

/** Checks size, age, and that no performer is in a section twice, counting `otherEntries`. */
export function assertRostersValid(
  checkout: Checkout,
  entries: RequestedEntry[],
  otherEntries: EntryRecord[],
): void {
  const ageReferenceDate = getAgeReferenceDate(checkout.competition);
  const idsBySectionId = groupPerformerIdsBySection(otherEntries);
  for (const [entryIndex, { section, performers }] of entries.entries()) {
    const enteredPerformerIds = idsBySectionId.get(section.id) ?? new Set();
    runForEntry(entryIndex, () =>
      assertRosterValid(
        { section, ageReferenceDate, enteredPerformerIds },
        performers,
      ),
    );
    for (const { id } of performers) enteredPerformerIds.add(id);
    idsBySectionId.set(section.id, enteredPerformerIds);
  }
}

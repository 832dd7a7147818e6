import type { Competition, Section } from "../../competitions/schemas.ts";
import {
  getEntryWindowState,
  getSectionAvailability,
} from "../../competitions/service.ts";
import { getInstant } from "../../clock.ts";
import type { Context } from "../../context.ts";
import type { EntryRecord } from "../../entries/repository.ts";
import { ApiError } from "../../http/errors.ts";
import type { AppliedCode } from "../codes/schemas.ts";

export function assertEntryWindowOpen(
  context: Context,
  competition: Competition,
  codes: AppliedCode[],
): void {
  const { entriesOpenAt, entriesCloseAt, lateCloseAt } = competition;
  const state = getEntryWindowState(competition, context.clock.now());
  const codeKinds = codes.map(({ kind }) => kind);
  if (state === "not_open" && !codeKinds.includes("early")) {
    throw new ApiError(
      "entries_not_open",
      `Entries open at ${entriesOpenAt}; until then codes must include an early code`,
      { entriesOpenAt },
    );
  }
  if (state === "late" && !codeKinds.includes("late")) {
    throw new ApiError(
      "late_code_required",
      `Entries closed at ${entriesCloseAt}; until ${lateCloseAt} codes must include a late code`,
      { entriesCloseAt, lateCloseAt },
    );
  }
  if (state === "closed") {
    const closedAt = lateCloseAt ?? entriesCloseAt;
    throw new ApiError("entries_closed", `Entries closed at ${closedAt}`, {
      closedAt,
    });
  }
}

/**
 * `sections` has one item per requested entry. The capacity that `releasedEntries` hold stays
 * with the account, ahead of any waitlist.
 */
export function assertSectionsHaveCapacity(
  context: Context,
  sections: Section[],
  releasedEntries: EntryRecord[],
): void {
  const remainingBySectionId = new Map(
    [...new Set(sections)].map((section) => [
      section.id,
      getSectionAvailability(context, section).remainingCapacity,
    ]),
  );
  // A hold that lapsed a moment ago is already part of the remaining capacity.
  const now = getInstant(context.clock);
  for (const { sectionId, holdExpiresAt } of releasedEntries) {
    if (holdExpiresAt === null || holdExpiresAt <= now) continue;
    const remainingCount = remainingBySectionId.get(sectionId) ?? 0;
    remainingBySectionId.set(sectionId, remainingCount + 1);
  }

  const refusals: { entryIndex: number; section: Section }[] = [];
  for (const [entryIndex, section] of sections.entries()) {
    const remainingCount = remainingBySectionId.get(section.id) ?? 0;
    if (remainingCount <= 0) refusals.push({ entryIndex, section });
    remainingBySectionId.set(section.id, remainingCount - 1);
  }
  const [refusal] = refusals;
  if (!refusal) return;
  const { entryIndex, section } = refusal;
  throw new ApiError(
    "section_full",
    `Section ${section.name} (${section.id}) has no remaining capacity for entries.${entryIndex}`,
    {
      entryIndex,
      sectionId: section.id,
      sectionName: section.name,
      entryIndexes: refusals.map((item) => item.entryIndex),
    },
  );
}

import { groupBy } from "../common/group-by.ts";
import type { Section } from "../competitions/schemas.ts";
import { getSections } from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { CellError } from "./issues.ts";
import { createMatchKey } from "./layout.ts";
import { listSheetEntries, type SheetEntry } from "./repository.ts";
import type { RowReader } from "./row-reader.ts";
import type { SheetRecord } from "./schemas.ts";

/** The columns by which schedule and result rows refer to a section and an entry. */
export const REFERENCE_COLUMNS = {
  section: "Section",
  sectionName: "Section name",
  competitorNumber: "Number",
  performers: "Performers",
  title: "Title",
  entryId: "Entry ID",
};

/** Translates between a competition's ids and the numbers and names that volunteers write. */
export class ReferenceIndex {
  readonly sections: Section[];
  private readonly sectionsById: Map<string | null, Section>;
  private readonly sectionsByNumber: Map<string, Section[]>;
  private readonly sectionsByName: Map<string, Section[]>;
  private readonly entriesById: Map<string | null, SheetEntry>;
  private readonly confirmedEntriesBySection: Map<string, SheetEntry[]>;
  private readonly confirmedEntriesByNames: Map<string, SheetEntry[]>;
  private readonly confirmedEntriesByNumber: Map<string, SheetEntry[]>;

  constructor(context: Context, competitionId: string) {
    const sections = getSections(context, competitionId);
    const entries = listSheetEntries(context.database, competitionId);
    const confirmedEntries = entries.filter((entry) => entry.isConfirmed);
    this.sections = sections;
    this.sectionsById = new Map(
      sections.map((section) => [section.id, section]),
    );
    this.sectionsByNumber = groupBy(
      sections,
      (section) => section.sectionNumber?.toLowerCase() ?? "",
    );
    this.sectionsByName = groupBy(sections, (section) =>
      createMatchKey(section.name),
    );
    this.entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    this.confirmedEntriesBySection = groupBy(
      confirmedEntries,
      (entry) => entry.sectionId,
    );
    this.confirmedEntriesByNames = groupBy(confirmedEntries, (entry) =>
      createNamesKey(entry.sectionId, entry.performerNames),
    );
    this.confirmedEntriesByNumber = groupBy(confirmedEntries, (entry) =>
      createNumberKey(entry.sectionId, entry.competitorNumber ?? ""),
    );
  }

  getEntry(id: string | null): SheetEntry | undefined {
    return this.entriesById.get(id);
  }

  getSection(id: string | null): Section | undefined {
    return this.sectionsById.get(id);
  }

  getConfirmedEntries(sectionId: string): SheetEntry[] {
    return this.confirmedEntriesBySection.get(sectionId) ?? [];
  }

  readSection(row: RowReader): Section | undefined {
    return row.readRequired(REFERENCE_COLUMNS.section, (text) =>
      requireSingleMatch(
        this.sectionsByNumber.get(text.toLowerCase()) ??
          this.sectionsByName.get(createMatchKey(text)),
        "the number or name of a section",
      ),
    );
  }

  /** By Entry ID where the row has one; otherwise by Section, with Performers or with Number. */
  readEntry(row: RowReader): SheetEntry | undefined {
    const { entryId, performers, competitorNumber } = REFERENCE_COLUMNS;
    if (row.hasValue(entryId)) {
      return row.readRequired(entryId, (text) => {
        const entry = this.getEntry(text.toLowerCase());
        return requireSingleMatch(
          entry && [entry],
          "an entry of this competition",
        );
      });
    }
    const section = this.readSection(row);
    if (!section) return undefined;
    if (row.hasValue(performers) || !row.hasValue(competitorNumber)) {
      return row.readRequired(performers, (text) =>
        requireSingleMatch(
          this.confirmedEntriesByNames.get(createNamesKey(section.id, text)),
          `the performers of an entry in "${section.name}"`,
        ),
      );
    }
    return row.readRequired(competitorNumber, (text) =>
      requireSingleMatch(
        this.confirmedEntriesByNumber.get(createNumberKey(section.id, text)),
        `the number of a scheduled competitor in "${section.name}"`,
      ),
    );
  }

  writeSection(sectionId: string | null): SheetRecord {
    const section = this.getSection(sectionId);
    return {
      [REFERENCE_COLUMNS.section]:
        section?.sectionNumber ?? section?.name ?? null,
      [REFERENCE_COLUMNS.sectionName]: section?.name ?? null,
    };
  }

  writeEntry(entryId: string | null): SheetRecord {
    const entry = this.getEntry(entryId);
    if (!entry) return {};
    return {
      ...this.writeSection(entry.sectionId),
      [REFERENCE_COLUMNS.competitorNumber]: entry.competitorNumber,
      [REFERENCE_COLUMNS.performers]: entry.performerNames,
      [REFERENCE_COLUMNS.title]: entry.title,
      [REFERENCE_COLUMNS.entryId]: entry.id,
    };
  }
}

/** Ignores the order of the names, and whether a comma, `&` or `and` joins them. */
function createNamesKey(sectionId: string, names: string): string {
  const nameKeys = names.split(/[,&]|\sand\s/i).map(createMatchKey);
  return `${sectionId} ${nameKeys.filter(Boolean).sort().join()}`;
}

function createNumberKey(sectionId: string, competitorNumber: string): string {
  return `${sectionId} ${competitorNumber.toLowerCase()}`;
}

function requireSingleMatch<Match>(
  matches: Match[] = [],
  description: string,
): Match {
  const [match] = matches;
  if (match === undefined) throw new CellError(`Must be ${description}`);
  if (matches.length > 1)
    throw new CellError(
      `Is ambiguous: it has ${matches.length} matches as ${description}`,
    );
  return match;
}

import type { Section } from "../../../src/competitions/schemas.ts";
import type { Context } from "../../../src/context.ts";
import type { Entry } from "../../../src/entries/schemas.ts";
import type { SeededCompetition } from "../create-competition.ts";
import { createDanceSyllabus, type SectionDefinition } from "../syllabuses.ts";
import type { Performer, Siblings } from "./families.ts";
import { orderEntries, type EntryRequest } from "./orders.ts";

export const CATEGORIES = [
  "Solo, 8 and under 10",
  "Solo, 10 and under 12",
  "Solo, 12 and under 14",
  "Solo, 14 and under 16",
  "Duo, under 14",
  "Duo, 14 and over",
];

const TITLES = [
  "Paper Boats",
  "Northern Lights",
  "Featherweight",
  "Clockwork",
  "Wildflower",
  "Midnight Train",
  "The Lighthouse",
  "Sugar Rush",
  "Homeward",
  "Firefly",
  "Rooftops",
  "Pōhutukawa",
  "Little Wonders",
  "Snow Globe",
  "Carousel",
  "After the Rain",
  "Spellbound",
];

/** The sections of each style that the seeded families can fill. */
export function createFestivalSyllabus(styles: string[]): SectionDefinition[] {
  return createDanceSyllabus(styles, {
    soloFeeMinor: 1800,
    duoFeeMinor: 2600,
    groupFeeMinor: 4500,
  }).filter(({ name }) =>
    CATEGORIES.some((category) => name.endsWith(category)),
  );
}

function listEligibleRosters(
  { kind, minAge, maxAge }: Section,
  siblings: Siblings,
): Performer[][] {
  const rosters =
    kind === "duo" ? [siblings] : siblings.map((child) => [child]);
  return rosters.filter((roster) => {
    const oldestAge = Math.max(...roster.map(({ age }) => age));
    return oldestAge >= (minAge ?? 0) && oldestAge <= (maxAge ?? Infinity);
  });
}

function chooseEntries(
  sections: Section[],
  siblings: Siblings,
  familyIndex: number,
): EntryRequest[] {
  return sections.flatMap((section, sectionIndex) => {
    // Each family skips different sections, so that no two line-ups are the same.
    if ((familyIndex + sectionIndex) % 5 === 0) return [];
    return listEligibleRosters(section, siblings).map((roster) => ({
      sectionName: section.name,
      profiles: roster.map(({ profile }) => profile),
      title: TITLES[(familyIndex + 3 * sectionIndex) % TITLES.length],
    }));
  });
}

/** Each family pays for one order. */
export async function enterOtherFamilies(
  context: Context,
  festival: SeededCompetition,
  families: Siblings[],
): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const [familyIndex, siblings] of families.entries()) {
    const requests = chooseEntries(festival.sections, siblings, familyIndex);
    const { userId } = siblings[0].profile;
    entries.push(
      ...(await orderEntries(context, festival, userId, { requests })),
    );
  }
  return entries;
}

/** A running order that differs between sections, with `ownEntries` next to last. */
export function arrangeRunningOrder(
  section: Section,
  otherEntries: Entry[],
  ownEntries: Entry[],
): Entry[] {
  const isInSection = (entry: Entry): boolean => entry.sectionId === section.id;
  const entries = otherEntries.filter(isInSection);
  const rotation = Number(section.sectionNumber) % entries.length;
  return [...entries.slice(rotation), ...entries.slice(0, rotation)].toSpliced(
    -1,
    0,
    ...ownEntries.filter(isInSection),
  );
}

import type { z } from "zod";
import type { sectionInputSchema } from "../../src/competitions/schemas.ts";

export type SectionDefinition = z.input<typeof sectionInputSchema>;

const SOLO = { kind: "solo", minSize: 1, maxSize: 1, capacity: 24 } as const;
const DUO = { kind: "duo", minSize: 2, maxSize: 2, capacity: 16 } as const;
const TRIO = { kind: "trio", minSize: 3, maxSize: 3, capacity: 12 } as const;
const GROUP = {
  kind: "group",
  minSize: 4,
  maxSize: 40,
  capacity: 12,
  groupAgeRule: "average",
} as const;

const SOLO_AGE_BANDS = [
  { label: "8 and under 10", minAge: 8, maxAge: 9 },
  { label: "10 and under 12", minAge: 10, maxAge: 11 },
  { label: "12 and under 14", minAge: 12, maxAge: 13 },
  { label: "14 and under 16", minAge: 14, maxAge: 15 },
  { label: "16 and over", minAge: 16 },
];
const ENSEMBLE_AGE_BANDS = [
  { label: "under 14", maxAge: 13 },
  { label: "14 and over", minAge: 14 },
];

/** Ten sections for each style. */
export function createDanceSyllabus(
  styles: string[],
  fees: { soloFeeMinor: number; duoFeeMinor: number; groupFeeMinor: number },
): SectionDefinition[] {
  return styles.flatMap((style) =>
    [
      ...splitByAge(SOLO_AGE_BANDS, {
        ...SOLO,
        name: `${style} Solo`,
        feeMinor: fees.soloFeeMinor,
        timeLimitSeconds: 150,
      }),
      ...splitByAge(ENSEMBLE_AGE_BANDS, {
        ...DUO,
        name: `${style} Duo`,
        feeMinor: fees.duoFeeMinor,
        timeLimitSeconds: 180,
      }),
      {
        ...TRIO,
        name: `${style} Trio, any age`,
        feeMinor: fees.groupFeeMinor,
        timeLimitSeconds: 180,
      },
      ...splitByAge(ENSEMBLE_AGE_BANDS, {
        ...GROUP,
        name: `${style} Group`,
        feeMinor: fees.groupFeeMinor,
        timeLimitSeconds: 300,
      }),
    ].map((section) => ({ ...section, requiresMusic: true })),
  );
}

export function createMusicSyllabus(
  classNames: string[],
  feeMinor: number,
): SectionDefinition[] {
  return createLiveSyllabus(classNames, ["Duet", "Ensemble"], {
    feeMinor,
    acceptsSheetMusic: true,
    timeLimitSeconds: 360,
    questions: [
      { text: "Composer", required: true },
      { text: "Accompanist, if you bring your own" },
    ],
  });
}

export function createSpokenSyllabus(
  classNames: string[],
  feeMinor: number,
): SectionDefinition[] {
  return createLiveSyllabus(classNames, ["Duologue", "Group Performance"], {
    feeMinor,
    timeLimitSeconds: 240,
    questions: [{ text: "Author of your piece", required: true }],
  });
}

export function createChoirSyllabus(
  classNames: string[],
  feeMinor: number,
): SectionDefinition[] {
  return classNames.map((name) => ({
    ...GROUP,
    name,
    feeMinor,
    maxSize: 120,
    acceptsSheetMusic: true,
    timeLimitSeconds: 600,
    questions: [{ text: "Conductor", required: true }],
  }));
}

function createLiveSyllabus(
  classNames: string[],
  [duoName, groupName]: [string, string],
  shared: Partial<SectionDefinition> & { feeMinor: number },
): SectionDefinition[] {
  return [
    ...classNames.flatMap((name) =>
      splitByAge(SOLO_AGE_BANDS, { ...SOLO, ...shared, name }),
    ),
    ...splitByAge(ENSEMBLE_AGE_BANDS, {
      ...DUO,
      ...shared,
      name: duoName,
      feeMinor: shared.feeMinor * 1.5,
    }),
    {
      ...GROUP,
      ...shared,
      name: `${groupName}, any age`,
      feeMinor: shared.feeMinor * 2,
    },
  ];
}

function splitByAge(
  ageBands: { label: string; minAge?: number; maxAge?: number }[],
  section: SectionDefinition,
): SectionDefinition[] {
  return ageBands.map(({ label, ...ages }) => ({
    ...section,
    ...ages,
    name: `${section.name}, ${label}`,
  }));
}

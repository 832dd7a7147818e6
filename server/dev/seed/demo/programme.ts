import type { z } from "zod";
import type { Section } from "../../../src/competitions/schemas.ts";
import type { Entry } from "../../../src/entries/schemas.ts";
import type { scheduleItemInputSchema } from "../../../src/schedule/schemas.ts";
import type { SeededCompetition } from "../create-competition.ts";
import { CATEGORIES, arrangeRunningOrder } from "./line-up.ts";
import { getSectionByName } from "./orders.ts";

export type ItemDefinition = z.input<typeof scheduleItemInputSchema>;

export const MAIN_STAGE = "Main stage";
export const STUDIO = "Studio";

/** Indexes into CATEGORIES. The two orders never put one age group on both stages at once. */
const CATEGORY_ORDER_BY_STAGE = {
  [MAIN_STAGE]: [0, 1, 2, 3, 4, 5],
  [STUDIO]: [2, 3, 0, 1, 5, 4],
};
const SECTION_COUNT_BEFORE_INTERVAL = 3;
const PERFORMANCE_MINUTES = 3;
const ADJUDICATION_MINUTES = 6;
const INTERVAL_MINUTES = 20;

/** One style on one stage on one day. */
export interface StageSession {
  style: string;
  stageName: keyof typeof CATEGORY_ORDER_BY_STAGE;
  eventDay: string;
  startsAt: Date;
}

export interface Programme {
  items: ItemDefinition[];
  runningOrders: { section: Section; eventDay: string; entries: Entry[] }[];
}

export function buildProgramme(
  festival: SeededCompetition,
  sessions: StageSession[],
  { otherEntries, ownEntries }: { otherEntries: Entry[]; ownEntries: Entry[] },
): Programme {
  const programme: Programme = { items: [], runningOrders: [] };
  let competitorNumber = 0;

  for (const { style, stageName, eventDay, startsAt } of sessions) {
    let startTime = startsAt.getTime();
    function addItem(
      item: Omit<ItemDefinition, "currentStart">,
      minutes: number,
    ): void {
      programme.items.push({
        ...item,
        stageName,
        eventDay,
        currentStart: new Date(startTime).toISOString(),
        durationSeconds: minutes === 0 ? null : minutes * 60,
      });
      startTime += minutes * 60_000;
    }

    CATEGORY_ORDER_BY_STAGE[stageName].forEach((categoryIndex, index) => {
      if (index === SECTION_COUNT_BEFORE_INTERVAL) {
        addItem({ kind: "break", title: "Interval" }, INTERVAL_MINUTES);
      }
      const section = getSectionByName(
        festival,
        `${style} ${CATEGORIES[categoryIndex]}`,
      );
      const entries = arrangeRunningOrder(section, otherEntries, ownEntries);
      programme.runningOrders.push({ section, eventDay, entries });
      addItem({ kind: "section", refId: section.id }, 0);
      for (const { id } of entries) {
        competitorNumber += 1;
        addItem(
          {
            kind: "competitor",
            refId: id,
            competitorNumber: String(competitorNumber),
          },
          PERFORMANCE_MINUTES,
        );
      }
      startTime += ADJUDICATION_MINUTES * 60_000;
    });
  }
  return programme;
}

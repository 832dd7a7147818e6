import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { getInstant } from "../../../src/clock.ts";
import type { Competition } from "../../../src/competitions/schemas.ts";
import type { Context } from "../../../src/context.ts";
import type { Entry } from "../../../src/entries/schemas.ts";
import { replaceResults } from "../../../src/results/recording.ts";
import { resultItemInputSchema } from "../../../src/results/schemas.ts";
import {
  scheduleItemInputSchema,
  type ScheduleItem,
} from "../../../src/schedule/schemas.ts";
import {
  getHostSchedule,
  replaceSchedule,
} from "../../../src/schedule/service.ts";
import {
  createSampleResults,
  type SampleResult,
} from "../../sample-results.ts";
import type { ItemDefinition } from "./programme.ts";

/** How one of the demo family's entries does. */
interface Outcome {
  /** 0 wins. */
  rankIndex: number;
  awards?: SampleResult["awards"];
  audioFileId?: string;
}

export function getVenueTime(
  { timeZone }: Competition,
  date: string,
  time: string,
): Date {
  return fromZonedTime(`${date}T${time}`, timeZone);
}

export function writeSchedule(
  context: Context,
  { id, hostId }: Competition,
  items: ItemDefinition[],
): void {
  replaceSchedule(context, hostId, id, {
    items: items.map((item) => scheduleItemInputSchema.parse(item)),
    dryRun: false,
  });
}

function getStatusAt(item: ScheduleItem, now: string): ScheduleItem["status"] {
  if (item.kind === "section" || item.status === "cancelled")
    return item.status;
  if (item.currentStart > now) return "scheduled";
  const endTime =
    Date.parse(item.currentStart) + (item.durationSeconds ?? 0) * 1000;
  return endTime > Date.parse(now) ? "on_stage" : "finished";
}

/** Marks each item finished or on stage by the clock, as a stage manager would have by now. */
export function updateStatuses(
  context: Context,
  competition: Competition,
): void {
  const now = getInstant(context.clock);
  const { items } = getHostSchedule(
    context,
    competition.hostId,
    competition.id,
  );
  writeSchedule(
    context,
    competition,
    items.map((item) => ({
      ...item,
      title: item.entryId ? null : item.title,
      status: getStatusAt(item, now),
    })),
  );
}

function judgeSection(
  runningOrder: Entry[],
  outcomesByTitle: Record<string, Outcome>,
): SampleResult[] {
  const ownEntry = runningOrder.find(
    ({ title }) => title && outcomesByTitle[title],
  );
  const outcome = outcomesByTitle[ownEntry?.title ?? ""];
  const entryIds = runningOrder
    .filter((entry) => entry !== ownEntry)
    .sort((first, second) =>
      String(first.title).localeCompare(String(second.title)),
    )
    .map(({ id }) => id);
  if (!ownEntry || !outcome) return createSampleResults(entryIds);

  const { rankIndex, awards, audioFileId } = outcome;
  return createSampleResults(entryIds.toSpliced(rankIndex, 0, ownEntry.id)).map(
    (result) => {
      if (result.entryId !== ownEntry.id) return result;
      const judgeScores = result.judgeScores?.map((judge, judgeIndex) =>
        judgeIndex === 0 ? { ...judge, audioFileId } : judge,
      );
      return { ...result, awards, judgeScores };
    },
  );
}

/** `outcomesByTitle` decides the demo family's entries; the others rank by title. */
export function writeResults(
  context: Context,
  { id, hostId }: Competition,
  runningOrders: { entries: Entry[] }[],
  outcomesByTitle: Record<string, Outcome>,
): void {
  const items = runningOrders
    .flatMap(({ entries }) => judgeSection(entries, outcomesByTitle))
    .map((item) => resultItemInputSchema.parse(item));
  replaceResults(context, hostId, id, { items, dryRun: false });
}

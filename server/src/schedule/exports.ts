import { setImmediate } from "node:timers/promises";
import ical, { ICalEventStatus } from "ical-generator";
import { LRUCache } from "lru-cache";
import { getInstant } from "../clock.ts";
import { joinParts } from "../common/text.ts";
import { addSeconds } from "../common/time.ts";
import type { Competition } from "../competitions/schemas.ts";
import { getPublishedCompetition } from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { renderPdf } from "../pdf/render.ts";
import { listUserItems } from "./entrant-repository.ts";
import { getOwnLabel, getSectionLabel } from "./labels.ts";
import {
  buildFullScheduleContent,
  buildOwnScheduleContent,
} from "./pdf-content.ts";
import { listPublicItems } from "./repository.ts";
import { getPublishedRevision } from "./service.ts";

const DEFAULT_EVENT_SECONDS = 5 * 60;

interface ScheduleFile {
  /** Without an extension. */
  fileName: string;
  content: Buffer;
}

/** A whole theatre downloads the same PDF, so concurrent and later requests share one rendering. */
const fullPdfCache = new LRUCache<string, Buffer, () => Promise<Buffer>>({
  max: 20,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stalePdf, { context: render }) => render(),
});

export async function exportFullPdf(
  context: Context,
  competitionId: string,
): Promise<ScheduleFile> {
  const revision = getPublishedRevision(context, competitionId);
  const competition = getPublishedCompetition(context, competitionId);
  const { name, venueName, timeZone } = competition;
  const key = [competitionId, revision, name, venueName, timeZone].join();
  const content = await fullPdfCache.forceFetch(key, {
    context: () => renderFullPdf(context, competition),
  });
  return { fileName: `${name} schedule`, content };
}

/** Yields between the steps, since each takes tens of milliseconds on a large schedule. */
async function renderFullPdf(
  context: Context,
  competition: Competition,
): Promise<Buffer> {
  const items = listPublicItems(context.database, competition.id);
  await setImmediate();
  const content = buildFullScheduleContent(
    competition,
    items,
    getInstant(context.clock),
  );
  await setImmediate();
  return renderPdf(content);
}

export async function exportOwnPdf(
  context: Context,
  userId: string,
  competitionId: string,
): Promise<ScheduleFile> {
  getPublishedRevision(context, competitionId);
  const competition = getPublishedCompetition(context, competitionId);
  const content = await renderPdf(
    buildOwnScheduleContent(
      competition,
      listUserItems(context.database, userId, competitionId),
      getInstant(context.clock),
    ),
  );
  return { fileName: `My schedule for ${competition.name}`, content };
}

/** Events keep their ids and carry the revision, so importing a later file updates them. */
export function exportOwnCalendar(
  context: Context,
  userId: string,
  competitionId: string,
): string {
  const revision = getPublishedRevision(context, competitionId);
  const competition = getPublishedCompetition(context, competitionId);
  const items = listUserItems(context.database, userId, competitionId);
  // No time zone is set: ical-generator then writes UTC, which every calendar converts correctly.
  const calendar = ical({
    name: competition.name,
    prodId: { company: "Sidestage", product: "Schedule" },
    events: items.map((item) => ({
      id: `${item.id}-${item.entryId}`,
      sequence: revision,
      stamp: context.clock.now(),
      start: item.currentStart,
      end: addSeconds(
        item.currentStart,
        item.durationSeconds || DEFAULT_EVENT_SECONDS,
      ),
      summary: getOwnLabel(item),
      location: `${item.stageName}, ${competition.venueName}`,
      description: [
        competition.name,
        joinParts([
          getSectionLabel(item),
          item.competitorNumber && `No. ${item.competitorNumber}`,
          item.title,
        ]),
        "Times can change on the day. Sidestage shows the live schedule.",
      ].join("\n"),
      status:
        item.status === "cancelled"
          ? ICalEventStatus.CANCELLED
          : ICalEventStatus.CONFIRMED,
    })),
  });
  return calendar.toString();
}

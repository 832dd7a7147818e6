import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import type { z } from "zod";
import { getInstant } from "../../src/clock.ts";
import { addCalendarDays } from "../../src/common/time.ts";
import { formatDateRange } from "../../src/competitions/date-range.ts";
import { createExtra } from "../../src/competitions/extra-service.ts";
import {
  createCompetition,
  publishCompetition,
} from "../../src/competitions/host-service.ts";
import { setPoster } from "../../src/competitions/poster-service.ts";
import {
  competitionInputSchema,
  extraInputSchema,
  sectionInputSchema,
  type Competition,
  type CompetitionInput,
  type Extra,
  type Section,
} from "../../src/competitions/schemas.ts";
import { createSection } from "../../src/competitions/section-service.ts";
import type { Context } from "../../src/context.ts";
import { getVenueDate } from "../../src/http/format.ts";
import { createCode } from "../../src/orders/codes/host-service.ts";
import { codeInputSchema } from "../../src/orders/codes/schemas.ts";
import type { TicketTypeInput } from "../../src/tickets/schemas.ts";
import { createTicketType } from "../../src/tickets/type-service.ts";
import type { DevServer } from "../dev-server.ts";
import { renderPoster } from "./posters/render.ts";
import type { PosterDesign } from "./posters/svg.ts";
import type { SectionDefinition } from "./syllabuses.ts";
import type { Venue } from "./venues.ts";

/** Day offsets count from today at the venue, and may be negative. */
export interface CompetitionDefinition {
  name: string;
  type: Competition["type"];
  description: string;
  poster: PosterDesign;
  venue: Venue;
  startInDays: number;
  dayCount: number;
  entriesOpenInDays: number;
  entriesCloseInDays: number;
  lateCloseInDays?: number;
  musicDueInDays?: number;
  details?: Partial<CompetitionInput>;
  sections: SectionDefinition[];
  extras?: z.input<typeof extraInputSchema>[];
  codes?: z.input<typeof codeInputSchema>[];
  ticketTypes?: TicketTypeInput[];
}

export interface SeededCompetition {
  competition: Competition;
  sections: Section[];
  extras: Extra[];
}

export async function seedCompetition(
  { context }: DevServer,
  hostId: string,
  definition: CompetitionDefinition,
): Promise<SeededCompetition> {
  const input = createCompetitionInput(context, definition);
  const { id } = createCompetition(context, hostId, input);
  const seeded = context.database.transaction(() => ({
    sections: definition.sections.map((section, index) =>
      createSection(
        context,
        hostId,
        id,
        sectionInputSchema.parse({
          sectionNumber: String(index + 1),
          ...section,
        }),
      ),
    ),
    extras: (definition.extras ?? []).map((extra) =>
      createExtra(context, hostId, id, extraInputSchema.parse(extra)),
    ),
  }));
  for (const code of definition.codes ?? [])
    createCode(context, hostId, id, codeInputSchema.parse(code));
  for (const ticketType of definition.ticketTypes ?? [])
    createTicketType(context, hostId, id, ticketType);
  const caption = `${formatDateRange(input.startDate, input.endDate)}  ·  ${input.venueName}`;
  const poster = await renderPoster(definition.poster, input.name, caption);
  await setPoster(context, hostId, id, poster);
  const { competition } = publishCompetition(context, hostId, id);
  return { ...seeded, competition };
}

function createCompetitionInput(
  context: Context,
  definition: CompetitionDefinition,
): CompetitionInput {
  const { timeZone } = definition.venue;

  function getDate(offsetDays: number): string {
    const today = getVenueDate(getInstant(context.clock), timeZone);
    return addCalendarDays(today, offsetDays);
  }

  function getVenueInstant(
    offsetDays: number | undefined,
    time: string,
  ): string | null {
    if (offsetDays === undefined) return null;
    return fromZonedTime(
      `${getDate(offsetDays)}T${time}`,
      timeZone,
    ).toISOString();
  }

  return competitionInputSchema.parse({
    name: definition.name,
    type: definition.type,
    description: definition.description,
    ...definition.venue,
    startDate: getDate(definition.startInDays),
    endDate: getDate(definition.startInDays + definition.dayCount - 1),
    entriesOpenAt: getVenueInstant(definition.entriesOpenInDays, "19:00"),
    entriesCloseAt: getVenueInstant(definition.entriesCloseInDays, "17:00"),
    lateCloseAt: getVenueInstant(definition.lateCloseInDays, "17:00"),
    musicDueAt: getVenueInstant(definition.musicDueInDays, "17:00"),
    paymentMethods: ["card", "instalment", "invoice"],
    ticketsEnabled: definition.ticketTypes !== undefined,
    ...definition.details,
  });
}

import { getInstant } from "../../../src/clock.ts";
import { MINUTES_PER_DAY } from "../../../src/common/time.ts";
import type { Competition } from "../../../src/competitions/schemas.ts";
import type { Context } from "../../../src/context.ts";
import type { Entry } from "../../../src/entries/schemas.ts";
import { addFavourite } from "../../../src/favourites/service.ts";
import { getVenueDate } from "../../../src/http/format.ts";
import { releaseSection } from "../../../src/results/release.ts";
import { shiftStage } from "../../../src/schedule/live-changes.ts";
import {
  getHostSchedule,
  publishSchedule,
} from "../../../src/schedule/service.ts";
import type { DevServer } from "../../dev-server.ts";
import {
  seedCompetition,
  type CompetitionDefinition,
  type SeededCompetition,
} from "../create-competition.ts";
import { SPOTLIGHT_POSTER } from "../posters/celebration.ts";
import { VENUES } from "../venues.ts";
import type { DemoAccounts, DemoFamily } from "./families.ts";
import {
  getVenueTime,
  updateStatuses,
  writeResults,
  writeSchedule,
} from "./festival.ts";
import { createFestivalSyllabus, enterOtherFamilies } from "./line-up.ts";
import { attachMusic } from "./media.ts";
import { buyTickets, orderEntries } from "./orders.ts";
import {
  buildProgramme,
  MAIN_STAGE,
  STUDIO,
  type ItemDefinition,
  type Programme,
  type StageSession,
} from "./programme.ts";
import { runInPast } from "./timeline.ts";

interface RunningFestival {
  competition: Competition;
  today: string;
  runningOrders: Programme["runningOrders"];
  ownEntries: Entry[];
}

const DEFINITION: CompetitionDefinition = {
  name: "Auckland Spotlight Championships",
  type: "dance",
  description:
    "Six styles over three days, on the Main stage and in the Studio. Results are released after each section.\n\nCheck in on your phone when you arrive, and be side of stage three numbers before your own.",
  poster: SPOTLIGHT_POSTER,
  venue: VENUES.aotea,
  startInDays: -1,
  dayCount: 3,
  entriesOpenInDays: -60,
  entriesCloseInDays: -14,
  sections: createFestivalSyllabus([
    "Ballet",
    "Tap",
    "Lyrical",
    "Jazz",
    "Contemporary",
    "Hip Hop",
  ]),
  ticketTypes: [
    { name: "Adult season pass", priceMinor: 3000, capacity: 300 },
    { name: "Child season pass", priceMinor: 1000, capacity: 300 },
  ],
};

/** With the delay, this puts the Main stage two or three performers ahead of Mia. */
const ELAPSED_SESSION_MINUTES = 52;
const DELAY_MINUTES = 15;

/** Today's sessions began a little before now, whatever the hour, though never before midnight. */
function planSessions(
  context: Context,
  competition: Competition,
  today: string,
): StageSession[] {
  const currentMinute = Math.floor(context.clock.now().getTime() / 60_000);
  const todayStartTime = Math.max(
    (currentMinute - ELAPSED_SESSION_MINUTES) * 60_000,
    getVenueTime(competition, today, "00:00").getTime(),
  );
  function planDay(
    eventDay: string,
    [mainStyle, studioStyle]: [string, string],
    startsAt = getVenueTime(competition, eventDay, "09:00"),
  ): StageSession[] {
    return [
      { eventDay, startsAt, style: mainStyle, stageName: MAIN_STAGE },
      { eventDay, startsAt, style: studioStyle, stageName: STUDIO },
    ];
  }
  return [
    ...planDay(competition.startDate, ["Ballet", "Tap"]),
    ...planDay(today, ["Lyrical", "Jazz"], new Date(todayStartTime)),
    ...planDay(competition.endDate, ["Contemporary", "Hip Hop"]),
  ];
}

/** An open stage before the first and last days, and a spacing call after today's sessions. */
function planRehearsals(
  sessions: StageSession[],
  today: string,
): ItemDefinition[] {
  return sessions.map(({ eventDay, stageName, startsAt, style }) => {
    const offsetMinutes = eventDay === today ? 240 : -45;
    return {
      kind: "rehearsal",
      title:
        eventDay === today
          ? "Spacing call for tomorrow"
          : `Open stage: ${style}`,
      eventDay,
      stageName,
      currentStart: new Date(
        startsAt.getTime() + offsetMinutes * 60_000,
      ).toISOString(),
      durationSeconds: 30 * 60,
    };
  });
}

async function enterDemoFamily(
  context: Context,
  festival: SeededCompetition,
  { userId, mia, ana, sisters }: DemoFamily,
): Promise<Entry[]> {
  const entries = await orderEntries(context, festival, userId, {
    requests: [
      {
        sectionName: "Ballet Solo, 10 and under 12",
        profiles: [mia],
        title: "The Music Box",
      },
      {
        sectionName: "Tap Solo, 12 and under 14",
        profiles: [ana],
        title: "Puddle Jumping",
      },
      {
        sectionName: "Lyrical Solo, 10 and under 12",
        profiles: [mia],
        title: "River Song",
      },
      {
        sectionName: "Lyrical Solo, 12 and under 14",
        profiles: [ana],
        title: "Letters Home",
      },
      {
        sectionName: "Jazz Duo, under 14",
        profiles: [sisters],
        title: "Double Trouble",
      },
      {
        sectionName: "Contemporary Solo, 10 and under 12",
        profiles: [mia],
        title: "Driftwood",
      },
    ],
  });
  for (const entry of entries) await attachMusic(context, entry);
  return entries;
}

/** Delays the Main stage, and has the demo family follow the performer before Mia and the interval. */
function startLiveDay(
  context: Context,
  competition: Competition,
  today: string,
  ownEntries: Entry[],
): void {
  const { id: competitionId, hostId } = competition;
  const items = getHostSchedule(context, hostId, competitionId).items.filter(
    ({ eventDay, stageName }) => eventDay === today && stageName === MAIN_STAGE,
  );
  const ownIndex = items.findIndex(({ entryId }) =>
    ownEntries.some(({ id }) => id === entryId),
  );
  const [userId, friend, firstDelayedItem, interval] = [
    ownEntries[0]?.userId,
    items[ownIndex - 1]?.competitors[0],
    items[3],
    items.find(({ kind }) => kind === "break"),
  ];
  if (!userId || !friend || !firstDelayedItem || !interval) {
    throw new Error(`The ${MAIN_STAGE} programme of ${today} is incomplete`);
  }
  shiftStage(context, hostId, firstDelayedItem.id, DELAY_MINUTES);
  updateStatuses(context, competition);
  addFavourite(context, userId, {
    competitionId,
    targetType: "competitor",
    targetId: friend.id,
  });
  addFavourite(context, userId, {
    competitionId,
    targetType: "break",
    targetId: interval.id,
  });
}

/** Takes entries for the three-day festival, and publishes its schedule ten days ago. */
export async function prepareRunningFestival(
  server: DevServer,
  hostId: string,
  { family, otherFamilies }: DemoAccounts,
): Promise<RunningFestival> {
  const { context } = server;
  const festival = await seedCompetition(server, hostId, DEFINITION);
  const { competition } = festival;
  const today = getVenueDate(getInstant(context.clock), competition.timeZone);
  const sessions = planSessions(context, competition, today);

  const entries = await runInPast(server, 35 * MINUTES_PER_DAY, async () => ({
    otherEntries: await enterOtherFamilies(context, festival, otherFamilies),
    ownEntries: await enterDemoFamily(context, festival, family),
  }));
  const { items, runningOrders } = buildProgramme(festival, sessions, entries);

  await runInPast(server, 10 * MINUTES_PER_DAY, async () => {
    writeSchedule(context, competition, [
      ...items,
      ...planRehearsals(sessions, today),
    ]);
    publishSchedule(context, hostId, competition.id);
    await buyTickets(context, competition, family.userId, {
      "Adult season pass": 2,
      "Child season pass": 1,
    });
  });
  return { competition, today, runningOrders, ownEntries: entries.ownEntries };
}

/** Releases the first day's results yesterday evening, and brings the second day up to now. */
export async function startRunningFestival(
  server: DevServer,
  { competition, today, runningOrders, ownEntries }: RunningFestival,
): Promise<void> {
  const { context } = server;
  const firstDayOrders = runningOrders.filter(
    ({ eventDay }) => eventDay === competition.startDate,
  );
  const firstEvening = getVenueTime(
    competition,
    competition.startDate,
    "17:00",
  );
  const ageMinutes =
    (context.clock.now().getTime() - firstEvening.getTime()) / 60_000;
  await runInPast(server, Math.round(ageMinutes), () => {
    writeResults(context, competition, firstDayOrders, {
      "The Music Box": { rankIndex: 2 },
      "Puddle Jumping": {
        rankIndex: 0,
        awards: [{ name: "Fletcher Tap Cup" }],
      },
    });
    for (const { section } of firstDayOrders)
      releaseSection(context, competition.hostId, section.id);
  });
  startLiveDay(context, competition, today, ownEntries);
}

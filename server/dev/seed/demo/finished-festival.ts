import { MINUTES_PER_DAY } from "../../../src/common/time.ts";
import { releaseCompetition } from "../../../src/results/release.ts";
import { publishSchedule } from "../../../src/schedule/service.ts";
import type { DevServer } from "../../dev-server.ts";
import {
  seedCompetition,
  type CompetitionDefinition,
} from "../create-competition.ts";
import { LAUREL_POSTER } from "../posters/celebration.ts";
import { VENUES } from "../venues.ts";
import type { DemoAccounts } from "./families.ts";
import {
  getVenueTime,
  updateStatuses,
  writeResults,
  writeSchedule,
} from "./festival.ts";
import { createFestivalSyllabus, enterOtherFamilies } from "./line-up.ts";
import { storeJudgeAudio } from "./media.ts";
import { orderEntries } from "./orders.ts";
import { buildProgramme, MAIN_STAGE, STUDIO } from "./programme.ts";
import { runInPast } from "./timeline.ts";

const DEFINITION: CompetitionDefinition = {
  name: "Bay of Plenty Dance Awards",
  type: "dance",
  description:
    "One day, two stages and the Bay’s best young dancers. Every performer receives a report sheet from both adjudicators.",
  poster: LAUREL_POSTER,
  venue: VENUES.baycourt,
  startInDays: -45,
  dayCount: 1,
  entriesOpenInDays: -100,
  entriesCloseInDays: -60,
  sections: createFestivalSyllabus(["Lyrical", "Jazz"]),
};

/** A competition that ended six weeks ago, with every result released. */
export async function seedFinishedFestival(
  server: DevServer,
  hostId: string,
  { family, otherFamilies }: DemoAccounts,
): Promise<void> {
  const { context } = server;
  const { userId, mia, ana, sisters } = family;
  const festival = await seedCompetition(server, hostId, DEFINITION);
  const { competition } = festival;

  const entries = await runInPast(server, 70 * MINUTES_PER_DAY, async () => ({
    otherEntries: await enterOtherFamilies(context, festival, otherFamilies),
    ownEntries: await orderEntries(context, festival, userId, {
      requests: [
        {
          sectionName: "Lyrical Solo, 10 and under 12",
          profiles: [mia],
          title: "River Song",
        },
        {
          sectionName: "Jazz Solo, 10 and under 12",
          profiles: [mia],
          title: "Showstopper",
        },
        {
          sectionName: "Jazz Solo, 12 and under 14",
          profiles: [ana],
          title: "City Lights",
        },
        {
          sectionName: "Lyrical Duo, under 14",
          profiles: [sisters],
          title: "Two Tides",
        },
      ],
    }),
  }));

  const eventDay = competition.startDate;
  const startsAt = getVenueTime(competition, eventDay, "09:00");
  const { items, runningOrders } = buildProgramme(
    festival,
    [
      { style: "Lyrical", stageName: MAIN_STAGE, eventDay, startsAt },
      { style: "Jazz", stageName: STUDIO, eventDay, startsAt },
    ],
    entries,
  );
  await runInPast(server, 52 * MINUTES_PER_DAY, () => {
    writeSchedule(context, competition, items);
    publishSchedule(context, hostId, competition.id);
  });

  await runInPast(server, 44 * MINUTES_PER_DAY, async () => {
    updateStatuses(context, competition);
    writeResults(context, competition, runningOrders, {
      "River Song": {
        rankIndex: 0,
        awards: [{ name: "Most Promising Junior", special: true }],
        audioFileId: await storeJudgeAudio(context, hostId),
      },
      Showstopper: { rankIndex: 5 },
      "City Lights": { rankIndex: 3 },
      "Two Tides": { rankIndex: 1, awards: [{ name: "Best Costume" }] },
    });
    releaseCompetition(context, hostId, competition.id);
  });
}

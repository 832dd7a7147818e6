import { announceCompetition, setAlertArea } from "../../src/alerts/service.ts";
import { MINUTES_PER_DAY } from "../../src/common/time.ts";
import type { Competition } from "../../src/competitions/schemas.ts";
import type { Context } from "../../src/context.ts";
import { addFavourite } from "../../src/favourites/service.ts";
import { sendHostMessage } from "../../src/notifications/host-messages.ts";
import { getMessages, markInboxRead } from "../../src/notifications/inbox.ts";
import { withdrawEntry } from "../../src/orders/withdrawals.ts";
import type { DevServer } from "../dev-server.ts";
import { seedCompetitions } from "./competitions.ts";
import {
  seedDemoFamily,
  seedEmptyAccount,
  seedOtherFamilies,
} from "./demo/families.ts";
import { seedFinishedFestival } from "./demo/finished-festival.ts";
import {
  prepareRunningFestival,
  startRunningFestival,
} from "./demo/running-festival.ts";
import { runInPast } from "./demo/timeline.ts";
import {
  enterDanceFestival,
  enterSpeechCompetition,
  joinWaitlists,
} from "./demo/upcoming-entries.ts";

const PARKING_MESSAGE = {
  title: "Parking and dressing rooms",
  body: "The Civic car park is the closest, and opens at 7am. Please use the stage door on Mayoral Drive.\n\nDressing rooms 1 to 3 are for under 12s, with one adult each. No hairspray or glitter backstage, please.",
};
const DELAY_MESSAGE = {
  title: "The Main stage is running 15 minutes late",
  body: "We had a problem with the sound desk, which is now fixed. The schedule shows the new times. The Studio is on time.\n\nThank you for your patience.",
};

function messageEntrants(
  context: Context,
  { id, hostId }: Competition,
  message: { title: string; body: string },
): void {
  sendHostMessage(context, hostId, {
    ...message,
    competitionId: id,
    sectionId: null,
    idempotencyKey: null,
  });
}

function followAuckland(context: Context, userId: string): void {
  setAlertArea(context, userId, {
    enabled: true,
    mode: "regions",
    country: "NZ",
    regions: ["Auckland"],
    radiusKm: null,
    centerLat: null,
    centerLng: null,
  });
}

function readInbox(context: Context, userId: string): void {
  const [newestMessage] = getMessages(context, userId, { limit: 1 }).items;
  if (newestMessage) markInboxRead(context, userId, newestMessage.id);
}

/** Replays the demo family's season through the services, oldest event first. */
export async function seedDemoData(server: DevServer): Promise<void> {
  const { context } = server;
  const [{ harbour, hibiscus, riverCity, wellingtonSpeech }, family] =
    await Promise.all([
      seedCompetitions(server),
      seedDemoFamily(context),
      seedEmptyAccount(context),
    ]);
  const accounts = { family, otherFamilies: seedOtherFamilies(context) };
  const { userId } = family;
  const { hostId } = harbour.competition;

  await seedFinishedFestival(server, hostId, accounts);
  const festival = await prepareRunningFestival(server, hostId, accounts);

  const rivalEntries = await runInPast(
    server,
    8 * MINUTES_PER_DAY,
    async () => {
      await enterDanceFestival(context, harbour, family);
      followAuckland(context, userId);
      announceCompetition(context, hibiscus.competition.id);
      const competitionId = riverCity.competition.id;
      addFavourite(context, userId, {
        competitionId,
        targetType: "competition",
        targetId: competitionId,
      });
      return joinWaitlists(context, harbour, accounts);
    },
  );
  await runInPast(server, 3 * MINUTES_PER_DAY + 200, async () => {
    await enterSpeechCompetition(context, wellingtonSpeech, family);
    messageEntrants(context, festival.competition, PARKING_MESSAGE);
  });
  readInbox(context, userId);

  await startRunningFestival(server, festival);
  const [withdrawnEntry] = rivalEntries;
  if (withdrawnEntry)
    withdrawEntry(context, withdrawnEntry.userId, withdrawnEntry.id);
  messageEntrants(context, festival.competition, DELAY_MESSAGE);
  await context.jobRunner.runAllJobs();
}

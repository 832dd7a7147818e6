import { fromZonedTime } from "date-fns-tz";
import {
  createHostClient,
  createPaidEntry,
  createPerformer,
  createPublishedCompetition,
  createSection,
  createUser,
  getDateInDays,
} from "./factories";

type Server = { url: string };

/**
 * A running competition in Auckland, in which the user has entered Mia Tane. `getStart` gives
 * instants on a later day of it, so that they are in the future whenever a test runs.
 */
export async function createFestival(server: Server, overrides: object = {}) {
  const competition = await createPublishedCompetition(server, {
    startDate: getDateInDays(-1),
    endDate: getDateInDays(4),
    ...overrides,
  });
  const section = await createSection(server, competition.id, {
    sectionNumber: "14",
  });
  const user = await createUser(server);
  const performer = await createPerformer(user);
  const entry = await createPaidEntry(user, section, {
    profileIds: [performer.id],
    title: "River Song",
  });
  const host = createHostClient(server);
  const schedulePath = `/host/competitions/${competition.id}/schedule`;

  return {
    ...{ competition, section, user, performer, entry },
    url: `/schedule?competitionId=${competition.id}`,
    getStart: (time: string, dayOffset = 2) =>
      fromZonedTime(
        `${getDateInDays(dayOffset)}T${time}`,
        competition.timeZone,
      ).toISOString(),
    /** Returns the published items, in order of start. */
    async publishSchedule(items: object[]) {
      await host.put(schedulePath, { items });
      return (await host.post(`${schedulePath}/publication`)).items;
    },
    editItem: (item: { id: string }, changes: object) =>
      host.patch(`/host/schedule-items/${item.id}`, changes),
    shiftStage: (item: { id: string }, minutes: number) =>
      host.post(`/host/schedule-items/${item.id}/shift`, { minutes }),
  };
}

/** Enters performers of a new account in `section`, together. */
export async function enterOtherFamily(
  server: Server,
  section: { id: string; competitionId: string },
  names: string[],
  title?: string,
) {
  const user = await createUser(server);
  const performers = await Promise.all(
    names.map((name) => createPerformer(user, { name })),
  );
  return createPaidEntry(user, section, {
    profileIds: performers.map(({ id }) => id),
    title,
  });
}

export function buildPerformance(
  entry: { id: string },
  currentStart: string,
  overrides: object = {},
) {
  return {
    kind: "competitor",
    refId: entry.id,
    currentStart,
    durationSeconds: 180,
    ...overrides,
  };
}

export function buildBreakItem(
  title: string,
  currentStart: string,
  overrides: object = {},
) {
  return { kind: "break", title, currentStart, ...overrides };
}

export function getInstantInMinutes(minutes: number) {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

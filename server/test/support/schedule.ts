import { io } from "socket.io-client";
import { onTestFinished } from "vitest";
import type { ScheduleItem } from "../../src/schedule/schemas.ts";
import {
  createPaidEntry,
  createPerformer,
  createPublishedCompetition,
  createSection,
  createTestHost,
  createTestUser,
  postJson,
} from "./factories.ts";
import { startTestServer, type TestServer } from "./server.ts";

export type Festival = Awaited<ReturnType<typeof arrangeFestival>>;

/** The instant of an Auckland clock time on a day of the test competition. */
export function getVenueInstant(time: string, date = "2027-07-10") {
  return new Date(`${date}T${time}+12:00`).toISOString();
}

export function buildBreak(time: string, overrides: object = {}) {
  return {
    kind: "break",
    title: "Morning tea",
    currentStart: getVenueInstant(time),
    ...overrides,
  };
}

export function buildCompetitor(
  entry: { id: string },
  time: string,
  overrides: object = {},
) {
  return {
    kind: "competitor",
    refId: entry.id,
    currentStart: getVenueInstant(time),
    ...overrides,
  };
}

export function buildHeading(section: { id: string }, time: string) {
  return {
    kind: "section",
    refId: section.id,
    currentStart: getVenueInstant(time),
  };
}

/** A competition with one section, in which the user has entered Mia Tane. It has no schedule. */
export async function arrangeFestival() {
  const server = await startTestServer();
  const host = createTestHost(server);
  const competition = await createPublishedCompetition(host);
  const section = await createSection(host, competition.id, {
    sectionNumber: "14",
  });
  const user = createTestUser(server);
  const performer = await createPerformer(user, {
    dateOfBirth: "2017-03-04",
    school: "Kōwhai Dance Studio",
  });
  const entry = await createPaidEntry(user, section, {
    profileIds: [performer.id],
    title: "River Song",
  });
  const hostPath = `/host/competitions/${competition.id}/schedule`;
  const publicPath = `/competitions/${competition.id}/schedule`;

  function writeSchedule(items: object[], query = "") {
    return host.client.put(hostPath + query).send({ items });
  }

  return {
    ...{ server, host, competition, section, user, performer, entry },
    ...{ hostPath, publicPath, writeSchedule },
    /** Returns the published items, in running order. */
    async publishSchedule(items: object[]): Promise<ScheduleItem[]> {
      await writeSchedule(items).expect(200);
      return (await postJson(host.client, `${hostPath}/publication`)).items;
    },
    async readItems(): Promise<ScheduleItem[]> {
      return (await server.guest.get(publicPath).expect(200)).body.items;
    },
    editItem: (item: { id: string }, changes: object) =>
      host.client.patch(`/host/schedule-items/${item.id}`).send(changes),
    shiftStage: (item: { id: string }, minutes: number) =>
      host.client
        .post(`/host/schedule-items/${item.id}/shift`)
        .send({ minutes }),
    /** Enters a performer of another account in the section. */
    async enterOtherFamily(name: string) {
      const otherUser = createTestUser(server);
      const { id } = await createPerformer(otherUser, { name });
      return createPaidEntry(otherUser, section, { profileIds: [id] });
    },
  };
}

/** Joins the competition's room, and records each event that the socket then receives. */
export async function recordEvents(
  server: TestServer,
  competitionId: string,
  token?: string,
) {
  const socket = io(server.url, { transports: ["websocket"], auth: { token } });
  onTestFinished(() => void socket.disconnect());
  const room = `competition:${competitionId}`;
  await socket.emitWithAck("join", room);
  const events: { name: string; payload: Record<string, unknown> }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));

  // The acknowledgement arrives after every event that the server emitted before it.
  return async function readEvents() {
    await socket.emitWithAck("join", room);
    return events;
  };
}

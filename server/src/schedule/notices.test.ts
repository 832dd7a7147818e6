import { describe, expect, test } from "vitest";
import { createTestUser, type TestUser } from "../../test/support/factories.ts";
import {
  arrangeFestival,
  buildBreak,
  buildCompetitor,
  buildHeading,
  getVenueInstant,
  type Festival,
} from "../../test/support/schedule.ts";

/** Runs the jobs, then returns the account's messages of one type, newest first. */
async function readMessages(
  { server }: Festival,
  user: TestUser,
  type: string,
) {
  await server.advanceClock(0);
  const { body } = await user.client.get("/messages");
  return body.items.filter((message) => message.type === type);
}

function addFavourite(
  { competition }: Festival,
  user: TestUser,
  target: string,
) {
  return user.client
    .put(`/favourites/${target}`)
    .send({ competitionId: competition.id })
    .expect(200);
}

function enableChannels(user: TestUser, type: string) {
  return user.client
    .patch(`/notification-preferences/${type}`)
    .send({ email: true, inApp: true })
    .expect(200);
}

/** Mia performs at 14:00, as the first competitor of her section. Morning tea is at 15:00. */
async function arrangePerformance() {
  const festival = await arrangeFestival();
  const [, item, breakItem] = await festival.publishSchedule([
    buildHeading(festival.section, "14:00"),
    buildCompetitor(festival.entry, "14:00"),
    buildBreak("15:00"),
  ]);
  await festival.server.advanceClock(0);
  return { ...festival, item, breakItem };
}

describe("publication", () => {
  test("notifies an entrant once, however often the host publishes", async () => {
    const festival = await arrangePerformance();

    await festival.host.client.post(`${festival.hostPath}/publication`);

    expect(
      await readMessages(festival, festival.user, "schedule_out"),
    ).toMatchObject([{ title: "The schedule is out" }]);
  });

  test("notifies an account that favourited the competition", async () => {
    const festival = await arrangeFestival();
    const follower = createTestUser(festival.server);
    const target = `competition/${festival.competition.id}`;
    await addFavourite(festival, follower, target);

    await festival.publishSchedule([buildBreak("10:00")]);

    expect(await readMessages(festival, follower, "schedule_out")).toHaveLength(
      1,
    );
  });
});

describe("a move of an own entry", () => {
  async function readMoveBodies(festival: Festival) {
    const messages = await readMessages(
      festival,
      festival.user,
      "schedule_out",
    );
    return messages
      .filter(({ title }) => title !== "The schedule is out")
      .map(({ body }) => body);
  }

  test("is reported in venue time from 10 minutes", async () => {
    const festival = await arrangePerformance();

    await festival.shiftStage(festival.item, 10);

    expect(await readMoveBodies(festival)).toEqual([
      "Mia Tane · Lyrical Solo is now on Saturday 10 July 2027, 14:10 (was 14:00), Main stage.",
    ]);
  });

  test("is not reported below 10 minutes", async () => {
    const festival = await arrangePerformance();

    await festival.shiftStage(festival.item, 9);

    expect(await readMoveBodies(festival)).toEqual([]);
  });

  test("is reported when small moves add up", async () => {
    const festival = await arrangePerformance();
    await festival.shiftStage(festival.item, -6);
    await festival.server.advanceClock(1);

    await festival.shiftStage(festival.item, -6);

    expect(await readMoveBodies(festival)).toEqual([
      expect.stringContaining("13:48 (was 14:00)"),
    ]);
  });

  test.each([
    [14, 1],
    [15, 2],
  ])(
    "%i minutes after a report, a second move makes %i in all",
    async (minutes, expectedCount) => {
      const festival = await arrangePerformance();
      await festival.shiftStage(festival.item, 10);
      await festival.server.advanceClock(0);
      await festival.shiftStage(festival.item, 20);
      await festival.server.advanceClock(0);

      await festival.server.advanceClock(minutes);

      expect(await readMoveBodies(festival)).toHaveLength(expectedCount);
    },
  );
});

describe("an on-stage reminder", () => {
  async function readTitlesAt(
    festival: Festival,
    user: TestUser,
    time: string,
  ) {
    festival.server.clock.setTime(getVenueInstant(time));
    const messages = await readMessages(festival, user, "on_stage");
    return messages.map(({ title }) => title);
  }

  test("is off by default", async () => {
    const festival = await arrangePerformance();

    expect(await readTitlesAt(festival, festival.user, "13:50")).toEqual([]);
  });

  test.each([
    ["13:49", []],
    ["13:50", ["Mia T. is on at 14:00"]],
    ["14:00", []],
  ])("at %s with a lead of 10 minutes is %j", async (time, expectedTitles) => {
    const festival = await arrangePerformance();
    await enableChannels(festival.user, "on_stage");

    const titles = await readTitlesAt(festival, festival.user, time);

    expect(titles).toEqual(expectedTitles);
  });

  test("follows the live start", async () => {
    const festival = await arrangePerformance();
    await enableChannels(festival.user, "on_stage");
    await festival.shiftStage(festival.item, 25);
    await readTitlesAt(festival, festival.user, "13:50");

    const titles = await readTitlesAt(festival, festival.user, "14:15");

    expect(titles).toEqual(["Mia T. is on at 14:25"]);
  });

  test("is not repeated for a drift of a few minutes", async () => {
    const festival = await arrangePerformance();
    await enableChannels(festival.user, "on_stage");
    await readTitlesAt(festival, festival.user, "13:50");
    await festival.shiftStage(festival.item, 3);

    const titles = await readTitlesAt(festival, festival.user, "13:55");

    expect(titles).toEqual(["Mia T. is on at 14:00"]);
  });

  test("is not sent for a scratched item", async () => {
    const festival = await arrangePerformance();
    await enableChannels(festival.user, "on_stage");
    await festival.editItem(festival.item, { status: "cancelled" });

    expect(await readTitlesAt(festival, festival.user, "13:50")).toEqual([]);
  });

  test("is emailed in venue time", async () => {
    const { server, user } = await arrangePerformance();
    await enableChannels(user, "on_stage");
    server.clock.setTime(getVenueInstant("13:50"));

    const [mail] = await server.readMail(user.email);

    expect(mail.subject).toBe("Mia T. is on at 14:00 · Harbour Dance Festival");
  });

  test.each([
    ["competitor", "13:50", "Mia T. is on at 14:00"],
    ["section", "13:50", "Section 14 · Lyrical Solo starts at 14:00"],
    ["break", "14:50", "Morning tea starts at 15:00"],
  ])("reaches the follower of a %s", async (type, time, expectedTitle) => {
    const festival = await arrangePerformance();
    const follower = createTestUser(festival.server);
    await enableChannels(follower, "on_stage");
    const targetIds = {
      competitor: festival.item.competitors[0].id,
      section: festival.section.id,
      break: festival.breakItem.id,
    };
    await addFavourite(festival, follower, `${type}/${targetIds[type]}`);

    const titles = await readTitlesAt(festival, follower, time);

    expect(titles).toEqual([expectedTitle]);
  });
});

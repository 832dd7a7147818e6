import { describe, expect, test } from "vitest";
import { createTestUser, type TestUser } from "../../test/support/factories.ts";
import { readInbox } from "../../test/support/notifications.ts";
import { arrangeJudging, RESULT_INPUT } from "../../test/support/results.ts";
import { buildCompetitor, recordEvents } from "../../test/support/schedule.ts";
import { TEST_NOW, type TestServer } from "../../test/support/server.ts";
import { broadcastJob } from "../notifications/service.ts";
import { notifyAccounts } from "./announcements.ts";
import { listSectionEntries } from "./repository.ts";

async function readResultMessages(server: TestServer, user: TestUser) {
  await server.advanceClock(0);
  const { items } = await readInbox(user);
  return items.filter(({ type }: { type: string }) => type === "results_in");
}

async function arrangeWrittenResult() {
  const judging = await arrangeJudging();
  await judging.writeResult().expect(200);
  return judging;
}

describe("a release", () => {
  test.each(["releaseSection", "releaseCompetition"] as const)(
    "by %s shows the owner the whole result",
    async (release) => {
      const judging = await arrangeWrittenResult();

      await judging[release]();

      expect(await judging.readOwnResult()).toMatchObject({
        releasedAt: TEST_NOW,
        profileNames: ["Mia Tane"],
        result: { ...RESULT_INPUT, isTied: false, reportVersion: 1 },
      });
    },
  );

  test("adds the placing to the owner's season", async () => {
    const { user, performer, releaseSection } = await arrangeWrittenResult();

    await releaseSection();

    expect((await user.client.get("/results")).body.items).toMatchObject([
      {
        placing: 1,
        awards: RESULT_INPUT.awards,
        performerIds: [performer.id],
        reportVersion: 1,
      },
    ]);
  });

  test("emits ids only", async () => {
    const { server, competition, section, releaseSection } =
      await arrangeWrittenResult();
    const readEvents = await recordEvents(server, competition.id);

    await releaseSection();

    expect(await readEvents()).toEqual([
      {
        name: "results:released",
        payload: { competitionId: competition.id, sectionIds: [section.id] },
      },
    ]);
  });

  test("replaces the placings that a guest read before it", async () => {
    const { readPlacings, releaseCompetition } = await arrangeWrittenResult();
    await readPlacings();

    await releaseCompetition();

    expect(await readPlacings()).toHaveLength(1);
  });

  test("sends an account with one entry to its result", async () => {
    const { server, user, entry, releaseSection } =
      await arrangeWrittenResult();

    await releaseSection();

    expect(await readResultMessages(server, user)).toMatchObject([
      {
        title: "Results are in",
        body: "The result for Mia Tane in Lyrical Solo is ready to open.",
        target: { kind: "entry_result", id: entry.id },
      },
    ]);
  });

  test("sends an account with several entries one message", async () => {
    const judging = await arrangeWrittenResult();
    const secondEntry = await judging.enterSecondSection();
    await judging.writeResult(RESULT_INPUT, secondEntry.id);

    await judging.releaseCompetition();

    expect(
      await readResultMessages(judging.server, judging.user),
    ).toMatchObject([
      { target: { kind: "results", id: judging.competition.id } },
    ]);
  });

  test("sends an entrant without a result to the placings", async () => {
    const { server, user, competition, releaseSection } =
      await arrangeJudging();

    await releaseSection();

    expect(await readResultMessages(server, user)).toMatchObject([
      { target: { kind: "results", id: competition.id } },
    ]);
  });

  test("notifies an account that favourited the competition", async () => {
    const { server, competition, releaseCompetition } =
      await arrangeWrittenResult();
    const follower = createTestUser(server);
    await follower.client
      .put(`/favourites/competition/${competition.id}`)
      .send({ competitionId: competition.id });

    await releaseCompetition();

    expect(await readResultMessages(server, follower)).toHaveLength(1);
  });

  test.each([
    ["releaseSection", "releaseSection"],
    ["releaseSection", "releaseCompetition"],
    ["releaseCompetition", "releaseSection"],
    ["releaseCompetition", "releaseCompetition"],
  ] as const)(
    "by %s then %s notifies an entrant once",
    async (first, second) => {
      const judging = await arrangeWrittenResult();
      await judging[first]();

      await judging[second]();

      expect(
        await readResultMessages(judging.server, judging.user),
      ).toHaveLength(1);
    },
  );
});

test("a release to more than 200 accounts queues one shared message for each", async () => {
  const { server, user, entry, competition } = await arrangeWrittenResult();
  const { context } = server;
  const otherUsers = context.database.transaction(() =>
    Array.from({ length: 200 }, () => createTestUser(server)),
  );
  const [judgedEntry] = listSectionEntries(context.database, entry.sectionId);
  const entries = [user, ...otherUsers].map(({ id }) => ({
    ...judgedEntry!,
    userId: id,
  }));

  notifyAccounts(context, {
    kind: "release",
    competitionId: competition.id,
    entries,
  });
  await context.jobRunner.runJob(broadcastJob.name);

  expect((await readInbox(user)).items).toMatchObject([
    { target: { kind: "results", id: competition.id } },
  ]);
});

describe("placings", () => {
  test("are ordered by placing, with labelled entries last", async () => {
    const judging = await arrangeJudging();
    const ruby = await judging.enterOtherFamily("Ruby Chen");
    const isla = await judging.enterOtherFamily("Isla Moore");
    await judging.writeResults([
      { entryId: judging.entry.id, placingLabel: "Highly Commended" },
      { entryId: ruby.id, placing: 2 },
      { entryId: isla.id, placing: 1 },
    ]);

    await judging.releaseSection();

    expect((await judging.readPlacings())[0].placings).toMatchObject([
      { publicNames: ["Isla M."] },
      { publicNames: ["Ruby C."] },
      { publicNames: ["Mia T."], placingLabel: "Highly Commended" },
    ]);
  });

  test("are tied when two entries share one", async () => {
    const judging = await arrangeWrittenResult();
    const ruby = await judging.enterOtherFamily("Ruby Chen");
    await judging.writeResult({ placing: 1 }, ruby.id);

    await judging.releaseSection();

    expect((await judging.readOwnResult()).result.isTied).toBe(true);
  });

  test("count the competitors who were not scratched", async () => {
    const judging = await arrangeWrittenResult();
    await judging.enterOtherFamily("Isla Moore");
    const ruby = await judging.enterOtherFamily("Ruby Chen");

    await judging.publishSchedule([
      buildCompetitor(ruby, "10:00", { status: "cancelled" }),
    ]);

    expect((await judging.readOwnResult()).competitorCount).toBe(2);
  });
});

describe("a correction", () => {
  test("after release raises reportVersion", async () => {
    const judging = await arrangeWrittenResult();
    await judging.releaseSection();

    await judging.writeResult({ ...RESULT_INPUT, placing: 2 });

    expect((await judging.readOwnResult()).result).toMatchObject({
      placing: 2,
      reportVersion: 2,
    });
  });

  test("before release keeps reportVersion 1", async () => {
    const judging = await arrangeWrittenResult();

    await judging.writeResult({ ...RESULT_INPUT, placing: 2 });

    expect(await judging.readHostResults()).toMatchObject([
      { reportVersion: 1 },
    ]);
  });

  test("notifies the owner", async () => {
    const judging = await arrangeWrittenResult();
    await judging.releaseSection();

    await judging.writeResult({ ...RESULT_INPUT, placing: 2 });

    expect(
      await readResultMessages(judging.server, judging.user),
    ).toMatchObject([
      { title: "Results updated" },
      { title: "Results are in" },
    ]);
  });

  test("of another entry does not make a first result a correction", async () => {
    const judging = await arrangeJudging();
    const otherEntry = await judging.enterOtherFamily("Isla Moore");
    await judging.writeResult({ placing: 1 }, otherEntry.id);
    await judging.releaseSection();

    await judging.writeResults([
      { entryId: judging.entry.id, placing: 1 },
      { entryId: otherEntry.id, placing: 2 },
    ]);

    const messages = await readResultMessages(judging.server, judging.user);
    expect(messages).toMatchObject([
      { title: "Results are in" },
      { title: "Results are in" },
    ]);
  });

  test("that changes nothing notifies no one", async () => {
    const judging = await arrangeWrittenResult();
    await judging.releaseSection();

    await judging.writeResult();

    expect(await readResultMessages(judging.server, judging.user)).toHaveLength(
      1,
    );
  });
});

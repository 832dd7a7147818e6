import { describe, expect, test } from "vitest";
import {
  createTestHost,
  createTestUser,
} from "../../test/support/factories.ts";
import { readInboxTitles } from "../../test/support/notifications.ts";
import { arrangeJudging, RESULT_INPUT } from "../../test/support/results.ts";
import { buildCompetitor, recordEvents } from "../../test/support/schedule.ts";
import { deleteResultData } from "./service.ts";

async function arrangeResultWithFiles() {
  const judging = await arrangeJudging();
  const audioFileId = await judging.uploadAudio();
  const reportPdfId = await judging.uploadReport();
  await judging
    .writeResult({
      ...RESULT_INPUT,
      reportPdfId,
      judgeScores: [{ judgeName: "A. Whitford", score: 92.5, audioFileId }],
    })
    .expect(200);
  return { ...judging, audioFileId, reportPdfId };
}

describe("before release", () => {
  test("the owner's result is null", async () => {
    const { readOwnResult } = await arrangeResultWithFiles();

    expect(await readOwnResult()).toMatchObject({
      releasedAt: null,
      result: null,
    });
  });

  test("the owner's season lists no result", async () => {
    const { user } = await arrangeResultWithFiles();

    await user.client.get("/results").expect(200, { items: [] });
  });

  test("the public placings are empty", async () => {
    const { readPlacings } = await arrangeResultWithFiles();

    expect(await readPlacings()).toEqual([]);
  });

  test("the report is refused", async () => {
    const { user, reportPath } = await arrangeResultWithFiles();

    const response = await user.client.get(reportPath).expect(404);

    expect(response.body.code).toBe("results_not_released");
  });

  test.each(["audioFileId", "reportPdfId"] as const)(
    "the owner cannot download %s by its id",
    async (field) => {
      const judging = await arrangeResultWithFiles();

      await judging.user.client.get(`/files/${judging[field]}`).expect(404);
    },
  );

  test("a write emits no event", async () => {
    const { server, competition, user, writeResult } = await arrangeJudging();
    const readEvents = await recordEvents(server, competition.id, user.token);

    await writeResult().expect(200);

    expect(await readEvents()).toEqual([]);
  });

  test("a write sends no message", async () => {
    const { server, user, writeResult } = await arrangeJudging();
    const earlierTitles = await readInboxTitles(server, user);

    await writeResult().expect(200);

    expect(await readInboxTitles(server, user)).toEqual(earlierTitles);
  });

  test("releasing another section reveals nothing of this one", async () => {
    const judging = await arrangeResultWithFiles();
    const otherEntry = await judging.enterSecondSection();

    await judging.releaseSection(otherEntry.sectionId);

    expect((await judging.readOwnResult()).result).toBeNull();
    expect(await judging.readPlacings()).toEqual([]);
    await judging.user.client.get(`/files/${judging.audioFileId}`).expect(404);
  });
});

describe("after release", () => {
  async function arrangeReleasedResult() {
    const judging = await arrangeResultWithFiles();
    await judging.releaseSection();
    return judging;
  }

  test("a guest reads only the public name, number, title, placing and awards", async () => {
    const { entry, section, publishSchedule, readPlacings } =
      await arrangeReleasedResult();
    await publishSchedule([
      buildCompetitor(entry, "10:00", { competitorNumber: "43" }),
    ]);

    expect(await readPlacings()).toEqual([
      {
        sectionId: section.id,
        sectionNumber: "14",
        sectionName: "Lyrical Solo",
        placings: [
          {
            entryId: entry.id,
            publicNames: ["Mia T."],
            competitorNumber: "43",
            title: "River Song",
            placing: 1,
            placingLabel: null,
            awards: [{ name: "Most Promising Junior", special: true }],
          },
        ],
      },
    ]);
  });

  test("a number from an unpublished schedule stays hidden", async () => {
    const { entry, writeSchedule, readPlacings } =
      await arrangeReleasedResult();
    await writeSchedule([
      buildCompetitor(entry, "10:00", { competitorNumber: "43" }),
    ]).expect(200);

    expect(await readPlacings()).toMatchObject([
      { placings: [{ competitorNumber: null }] },
    ]);
  });

  test("a changed public name replaces the cached one at once", async () => {
    const { user, performer, readPlacings } = await arrangeReleasedResult();
    await readPlacings();

    await user.client
      .patch(`/profiles/${performer.id}`)
      .send({ publicName: "M." });

    expect(await readPlacings()).toMatchObject([
      { placings: [{ publicNames: ["M."] }] },
    ]);
  });

  test("an unplaced entry is not listed", async () => {
    const { writeResult, releaseSection, readPlacings } =
      await arrangeJudging();
    await writeResult({ feedbackText: "Keep going." }).expect(200);

    await releaseSection();

    expect(await readPlacings()).toEqual([]);
  });

  test("the owner downloads the judge's audio", async () => {
    const { user, audioFileId } = await arrangeReleasedResult();

    const response = await user.client.get(`/files/${audioFileId}`).expect(200);

    expect(response.type).toMatch(/^audio\//);
  });

  test.each([
    "/results/:entryId",
    "/results/:entryId/report",
    "/files/:audioFileId",
  ])("another account gets 404 from %s", async (route) => {
    const { server, entry, audioFileId } = await arrangeReleasedResult();
    const path = route
      .replace(":entryId", entry.id)
      .replace(":audioFileId", audioFileId);

    await createTestUser(server).client.get(path).expect(404);
  });

  test("deleting an account's data keeps the placing and removes the feedback", async () => {
    const { server, user, readHostResults } = await arrangeReleasedResult();

    deleteResultData(server.context, user.id);

    expect(await readHostResults()).toMatchObject([
      { placing: 1, judgeScores: [], feedbackText: null, reportPdfId: null },
    ]);
  });

  test("deleting an account's data removes the judge's audio", async () => {
    const { server, user, host, audioFileId } = await arrangeReleasedResult();

    deleteResultData(server.context, user.id);

    await host.client.get(`/host/files/${audioFileId}`).expect(404);
  });
});

test.each([
  ["get", "/host/competitions/:competitionId/results"],
  ["put", "/host/competitions/:competitionId/results"],
  ["post", "/host/competitions/:competitionId/results/release"],
  ["post", "/host/sections/:sectionId/results/release"],
  ["put", "/host/entries/:entryId/result"],
  ["patch", "/host/entries/:entryId/result"],
  ["delete", "/host/entries/:entryId/result"],
  ["get", "/host/entries/:entryId/result/report"],
] as const)("another host gets 404 from %s %s", async (method, route) => {
  const { server, entry, writeResult } = await arrangeJudging();
  await writeResult().expect(200);
  const path = route
    .replace(":competitionId", entry.competitionId)
    .replace(":sectionId", entry.sectionId)
    .replace(":entryId", entry.id);

  const { client } = createTestHost(server);
  const response = await client[method](path).send({ items: [] }).expect(404);

  expect(response.body.code).toBe("not_found");
});

import { describe, expect, test } from "vitest";
import { createTestHost, postJson } from "../../test/support/factories.ts";
import { arrangeJudging, RESULT_INPUT } from "../../test/support/results.ts";
import { uploadFixture } from "../../test/support/uploads.ts";

describe("a bulk write", () => {
  test("reports what it adds, changes and removes", async () => {
    const { entry, enterOtherFamily, writeResults } = await arrangeJudging();
    const ruby = await enterOtherFamily("Ruby Chen");
    const isla = await enterOtherFamily("Isla Moore");
    await writeResults([
      { entryId: entry.id, placing: 1 },
      { entryId: ruby.id, placing: 2 },
    ]);

    const response = await writeResults([
      { entryId: entry.id, placing: 2 },
      { entryId: isla.id, placing: 1 },
    ]);

    expect(response.body).toMatchObject({
      added: [{ entryId: isla.id }],
      changed: [{ before: { placing: 1 }, after: { placing: 2 } }],
      removed: [{ entryId: ruby.id }],
      unchangedCount: 0,
    });
  });

  test("stores nothing in a dry run", async () => {
    const { entry, writeResults, readHostResults } = await arrangeJudging();

    const response = await writeResults(
      [{ entryId: entry.id, placing: 1 }],
      "?dryRun=true",
    );

    expect(response.body.added).toHaveLength(1);
    expect(await readHostResults()).toEqual([]);
  });

  test("changes nothing when repeated", async () => {
    const { entry, writeResults } = await arrangeJudging();
    const items = [{ entryId: entry.id, ...RESULT_INPUT }];
    await writeResults(items);

    await writeResults(items).expect(200, {
      added: [],
      changed: [],
      removed: [],
      unchangedCount: 1,
    });
  });

  test("leaves a section that it does not mention", async () => {
    const judging = await arrangeJudging();
    const jazzEntry = await judging.enterSecondSection();
    await judging.writeResult();

    await judging.writeResults([{ entryId: jazzEntry.id, placing: 3 }]);

    expect(await judging.readHostResults()).toMatchObject([
      { placing: 1 },
      { placing: 3 },
    ]);
  });

  test("treats a blank item as no result", async () => {
    const { entry, writeResult, writeResults, readHostResults } =
      await arrangeJudging();
    await writeResult();

    await writeResults([{ entryId: entry.id, feedbackText: "  " }]).expect(200);

    expect(await readHostResults()).toEqual([]);
  });

  test("names every invalid item and stores none of the valid ones", async () => {
    const { entry, writeResults, readHostResults } = await arrangeJudging();

    const response = await writeResults([
      { entryId: entry.id, placing: 1 },
      { entryId: "unknown", placing: 2 },
      { entryId: entry.id, placing: 3 },
    ]).expect(400);

    expect(response.body.details.issues).toEqual([
      {
        path: "items.1.entryId",
        message: "Must be an entry of this competition",
      },
      { path: "items.2.entryId", message: "Must not repeat an earlier entry" },
    ]);
    expect(await readHostResults()).toEqual([]);
  });
});

describe("files", () => {
  async function arrangeJudgeAudio() {
    const judging = await arrangeJudging();
    const audioFileId = await judging.uploadAudio();
    await judging.writeResult({
      judgeScores: [{ judgeName: "A. Whitford", audioFileId }],
    });
    return { ...judging, audioFileId };
  }

  test("a judge's audio stays when a later write omits it", async () => {
    const { writeResult, readHostResults, audioFileId } =
      await arrangeJudgeAudio();

    await writeResult();

    expect(await readHostResults()).toMatchObject([
      { judgeScores: [{ score: 92.5, audioFileId }, { audioFileId: null }] },
    ]);
  });

  test("null removes a judge's audio", async () => {
    const { writeResult, readHostResults } = await arrangeJudgeAudio();

    await writeResult({
      judgeScores: [{ judgeName: "A. Whitford", audioFileId: null }],
    });

    expect(await readHostResults()).toMatchObject([
      { judgeScores: [{ audioFileId: null }] },
    ]);
  });

  test("attaching a report sheet keeps the rest of the result", async () => {
    const judging = await arrangeJudging();
    await judging.writeResult();
    const reportPdfId = await judging.uploadReport();

    await judging.host.client
      .patch(`/host/entries/${judging.entry.id}/result`)
      .send({ reportPdfId });

    expect(await judging.readHostResults()).toMatchObject([
      { ...RESULT_INPUT, reportPdfId },
    ]);
  });

  test("another host's audio is refused", async () => {
    const { server, writeResult } = await arrangeJudging();
    const { client } = createTestHost(server);
    const upload = await uploadFixture(
      client,
      "judge_audio",
      "audio/pcm.wav",
      "/host/files",
    );

    await writeResult({ audioFileId: upload.body.id }).expect(404);
  });

  test("audio is refused as a report sheet", async () => {
    const { writeResult, uploadAudio } = await arrangeJudging();

    await writeResult({ reportPdfId: await uploadAudio() }).expect(400);
  });
});

test("a withdrawn entry cannot be given a result", async () => {
  const { user, entry, writeResult } = await arrangeJudging();
  await postJson(user.client, `/entries/${entry.id}/withdrawal`);

  const response = await writeResult().expect(409);

  expect(response.body.message).toContain("its status is withdrawn");
});

test("a judge cannot score one entry twice", async () => {
  const { writeResult } = await arrangeJudging();
  const judge = { judgeName: "A. Whitford", score: 90 };

  const response = await writeResult({ judgeScores: [judge, judge] });

  expect(response.body.message).toBe(
    "judgeScores: Each judgeName must appear once",
  );
});

test("deleting a result removes it from the public placings", async () => {
  const judging = await arrangeJudging();
  await judging.writeResult();
  await judging.releaseSection();
  await judging.readPlacings();

  await judging.host.client
    .delete(`/host/entries/${judging.entry.id}/result`)
    .expect(204);

  expect(await judging.readPlacings()).toEqual([]);
});

describe("a result that is removed and added again", () => {
  test("after release continues from its last reportVersion", async () => {
    const judging = await arrangeJudging();
    await judging.writeResult();
    await judging.releaseSection();
    await judging.writeResult({ placing: 2 });
    await judging.writeResult({});

    await judging.writeResult({ placing: 3 });

    expect((await judging.readOwnResult()).result.reportVersion).toBe(3);
  });

  test("before release keeps reportVersion 1", async () => {
    const judging = await arrangeJudging();
    await judging.writeResult();
    await judging.writeResult({});

    await judging.writeResult({ placing: 3 });

    expect(await judging.readHostResults()).toMatchObject([
      { reportVersion: 1 },
    ]);
  });
});

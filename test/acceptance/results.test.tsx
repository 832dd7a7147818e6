import { readFileSync } from "node:fs";
import { screen, waitFor } from "@testing-library/react-native";
import { arrangeJudgedEntry } from "../support/results";
import { getUploadFixturePath } from "../support/upload-fixtures";
import {
  launchApp,
  pressControl,
  restartApp,
  setUpServer,
  type TestAdapters,
} from "./support/app";
import { setAirplaneMode } from "./support/network";
import { createNodeFileTransfer } from "./support/node-file-transfer";

const server = setUpServer();

const JUDGE = {
  judgeName: "A. Whitford",
  score: 92.5,
  feedbackText: "Lovely musicality.",
};

async function uploadHostFile(purpose: string, fixture: string) {
  const fileTransfer = createNodeFileTransfer();
  fileTransfer.chooseFixture(fixture);
  const { body } = await fileTransfer.uploadFile({
    url: `${server.url}/host/files`,
    headers: { Authorization: "Bearer dev-host-key" },
    fields: { purpose },
    file: await fileTransfer.pickFile(),
    signal: new AbortController().signal,
    onProgress() {},
  });
  return JSON.parse(body).id;
}

async function openReportSheet({ fileTransfer }: TestAdapters) {
  const earlierCount = fileTransfer.sharedFiles.length;
  await pressControl("Open report sheet");
  await waitFor(() =>
    expect(fileTransfer.sharedFiles).toHaveLength(earlierCount + 1),
  );
  return Buffer.from(fileTransfer.sharedFiles[earlierCount].content);
}

async function arrangeReleasedResult() {
  const judging = await arrangeJudgedEntry(server);
  await judging.editResult({ placing: 1, judgeScores: [JUDGE] });
  await judging.releaseSection();
  return judging;
}

test("unreleased results show a placeholder; after release, scores, audio and the PDF are available", async () => {
  const { user, resultUrl, editResult, releaseSection } =
    await arrangeJudgedEntry(server);
  const audioFileId = await uploadHostFile("judge_audio", "audio/pcm.wav");
  await editResult({
    placing: 1,
    judgeScores: [{ ...JUDGE, audioFileId }],
    awards: [{ name: "Most Promising Junior", special: true }],
  });
  const adapters = await launchApp(server, { user, url: resultUrl });
  expect(await screen.findByText("Results not yet released")).toBeOnTheScreen();

  await releaseSection();

  for (const text of [
    "1st place",
    "92.5",
    "Lovely musicality.",
    "Most Promising Junior",
    "Special award",
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  await pressControl("Play A. Whitford’s feedback");
  const [{ source, isPlaying }] = adapters.audio.playbacks;
  const audioResponse = await fetch(source.url, { headers: source.headers });
  expect({ isPlaying, status: audioResponse.status }).toEqual({
    isPlaying: true,
    status: 200,
  });
  expect((await openReportSheet(adapters)).toString("latin1", 0, 5)).toBe(
    "%PDF-",
  );
});

test("a corrected report replaces the one that was downloaded", async () => {
  const { user, resultUrl, editResult } = await arrangeReleasedResult();
  const adapters = await launchApp(server, { user, url: resultUrl });
  await openReportSheet(adapters);

  await editResult({
    reportPdfId: await uploadHostFile("report", "documents/score.pdf"),
  });

  expect(await screen.findByText(/You’re seeing version 2/)).toBeOnTheScreen();
  expect(await openReportSheet(adapters)).toEqual(
    readFileSync(getUploadFixturePath("documents/score.pdf")),
  );
});

test("a guest sees a section's placings arrive, under public names", async () => {
  const { placingsUrl, editResult, releaseSection } =
    await arrangeJudgedEntry(server);
  await editResult({ placing: 1, judgeScores: [JUDGE] });
  await launchApp(server, { url: placingsUrl });
  await screen.findByText("Results not yet released");

  await releaseSection();

  expect(
    await screen.findByLabelText("1st place · Mia T. · River Song"),
  ).toBeOnTheScreen();
});

test("a result that was never opened opens offline after a restart", async () => {
  const { user, resultUrl } = await arrangeReleasedResult();
  const adapters = await launchApp(server, { user, url: "/inbox" });
  await waitFor(() =>
    expect(adapters.storage.listKeys().join()).toContain('"placings"'),
  );
  setAirplaneMode(true);

  await restartApp(server, adapters, resultUrl);

  expect(await screen.findByText("Lovely musicality.")).toBeOnTheScreen();
  expect(
    await screen.findByText(
      "You’re offline. Connect to get the latest report sheet.",
    ),
  ).toBeOnTheScreen();
});

test("the link to the results appears when a section is released", async () => {
  const { user, editResult, releaseSection } = await arrangeJudgedEntry(server);
  await editResult({ placing: 1 });
  await launchApp(server, { user, url: "/my-comps" });
  await pressControl(/^Next competition/);
  await screen.findByText("River Song");

  await releaseSection();

  expect(await screen.findByText("Placings and awards")).toBeOnTheScreen();
});

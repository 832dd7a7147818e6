import { expect, test } from "vitest";
import { extractPdfText } from "../../test/support/pdf.ts";
import { arrangeJudging, RESULT_INPUT } from "../../test/support/results.ts";
import { readFixture } from "../../test/support/uploads.ts";

async function arrangeReport(input: object = RESULT_INPUT) {
  const judging = await arrangeJudging();
  await judging.writeResult(input).expect(200);
  await judging.releaseSection();

  async function downloadReport() {
    const request = judging.user.client.get(judging.reportPath);
    return (await request.expect(200).expect("Content-Type", /pdf/)).body;
  }
  const readReportText = async () => extractPdfText(await downloadReport());
  return { ...judging, downloadReport, readReportText };
}

test("a generated report holds the placing, awards, scores and feedback", async () => {
  const { readReportText } = await arrangeReport();

  expect(await readReportText()).toContain(
    "PLACING 1st place Awards Most Promising Junior (special award) " +
      "A. Whitford 92.5 Lovely lines. L. Faleolo 90.0 Feedback A moving performance.",
  );
});

test("a generated report prints names in any script", async () => {
  const names = "Māia Tāne Siân Glyndŵr 陈美玲 김하늘";
  const { user, performer, readReportText } = await arrangeReport();
  await user.client.patch(`/profiles/${performer.id}`).send({ name: names });

  expect(await readReportText()).toContain(names);
});

test("the report follows a correction", async () => {
  const { writeResult, readReportText } = await arrangeReport();
  await readReportText();

  await writeResult({ ...RESULT_INPUT, placing: 12 });

  expect(await readReportText()).toMatch(/12th place .* Report version 2/);
});

test("an uploaded report replaces the generated one", async () => {
  const { writeResult, uploadReport, downloadReport } = await arrangeReport();

  await writeResult({ ...RESULT_INPUT, reportPdfId: await uploadReport() });

  expect(await downloadReport()).toEqual(readFixture("documents/score.pdf"));
});

test("no cache may keep a report", async () => {
  const { user, reportPath } = await arrangeReport();

  await user.client.get(reportPath).expect("Cache-Control", "no-store");
});

test("the host previews a report before release", async () => {
  const { host, entry, writeResult } = await arrangeJudging();
  await writeResult();

  const response = await host.client.get(
    `/host/entries/${entry.id}/result/report`,
  );

  expect(await extractPdfText(response.body)).toContain("1st place");
});

test("a released entry without a result has no report", async () => {
  const { user, reportPath } = await arrangeReport({});

  const response = await user.client.get(reportPath).expect(404);

  expect(response.body.code).toBe("not_found");
});

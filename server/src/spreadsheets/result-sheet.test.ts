import { expect, test } from "vitest";
import { postJson } from "../../test/support/factories.ts";
import { arrangeEntries } from "../../test/support/spreadsheets.ts";

const SHEET = [
  "Section;Performers;Placing;Judge 1;Score 1;Feedback 1;Judge 2;Score 2;Award;Award special",
  "1;Mia Tane;1st;Ana Roy;88,5;Lovely lines;Ben Ito;90;Most Promising;Yes",
];

test("reads placings, judges and awards", async () => {
  const { mia, importSheet, listItems } = await arrangeEntries();

  await importSheet("results", SHEET).expect(200);

  expect(await listItems("results")).toMatchObject([
    {
      entryId: mia.entry.id,
      placing: 1,
      judgeScores: [
        { judgeName: "Ana Roy", score: 88.5, feedbackText: "Lovely lines" },
        { judgeName: "Ben Ito", score: 90, feedbackText: null },
      ],
      awards: [{ name: "Most Promising", special: true }],
    },
  ]);
});

test("finds an entry by its competitor number", async () => {
  const { sian, importSheet, listItems } = await arrangeEntries();
  await importSheet("schedule", [
    "Date,Time,Number,Entry ID",
    `9/7/2027,9:00,102,${sian.entry.id}`,
  ]).expect(200);

  await importSheet("results", ["Section,Number,Placing", "1,102,2nd equal"]);

  expect(await listItems("results")).toMatchObject([
    { entryId: sian.entry.id, placing: 2 },
  ]);
});

test("keeps scores and awards when the sheet has only placings", async () => {
  const { importSheet } = await arrangeEntries();
  await importSheet("results", SHEET);

  const { body } = await importSheet("results", [
    "Section,Performers,Placing",
    "1,Mia Tane,2",
  ]);

  expect(body.changed.map(({ before }) => before)).toEqual([{ Placing: 1 }]);
});

test("refuses a score without a judge, and a repeated entry", async () => {
  const { importSheet } = await arrangeEntries();

  const { body } = await importSheet("results", [
    "Section,Performers,Placing,Judge 1,Score 1",
    "1,Siân Glyndŵr,3,,80",
    "1,Mia Tane,1,,",
    "1,Mia Tane,2,,",
  ]);

  expect(body.details.issues).toMatchObject([
    { row: 2, column: "Judge 1" },
    { row: 4, column: "Entry ID" },
  ]);
});

test("notifies no one when the same file is imported after release", async () => {
  const { server, host, path, mia, importSheet } = await arrangeEntries();
  await importSheet("results", SHEET);
  await postJson(host.client, `${path}/results/release`);
  await server.advanceClock(60);
  const messages = (await mia.user.client.get("/messages").expect(200)).body
    .items;

  await importSheet("results", SHEET).expect(200);

  await server.advanceClock(60);
  expect((await mia.user.client.get("/messages")).body.items).toEqual(messages);
});

import { expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { postJson } from "../../test/support/factories.ts";
import {
  arrangeEntries,
  arrangeSheets,
} from "../../test/support/spreadsheets.ts";

const HEADER = "Date,Time,Section,Performers,Title";

test("reads 14:05 and 2:05 pm as the same venue time", async () => {
  const { importSheet, listItems } = await arrangeSheets();

  await importSheet("schedule", [
    HEADER,
    "9/7/2027,14:05,,,Tea",
    "9/7/2027,2:05 pm,,,Raffle",
  ]);

  expect(await listItems("schedule")).toMatchObject([
    { kind: "break", currentStart: "2027-07-09T02:05:00.000Z" },
    { kind: "break", currentStart: "2027-07-09T02:05:00.000Z" },
  ]);
});

test("refuses 2.05 by row and column, and writes nothing", async () => {
  const { importSheet, listItems } = await arrangeSheets();

  const { body } = await importSheet("schedule", [
    HEADER,
    "9/7/2027,14:05,,,Tea",
    "9/7/2027,2.05,,,Raffle",
  ]);

  expect(body.details.issues).toEqual([
    {
      row: 3,
      column: "Time",
      message: 'Must be a time such as 14:05 or 2:05 pm, received "2.05"',
    },
  ]);
  expect(await listItems("schedule")).toEqual([]);
});

test("reads the date and time cells of a workbook", async () => {
  const { importSheet, listItems } = await arrangeSheets();
  const workbook = await writeExcelFile([
    ["Date", "Time", "Title"],
    [
      { value: new Date("2027-07-09"), format: "dd/mm/yyyy" },
      { value: 0.586805555555555, format: "hh:mm" },
      "Tea",
    ],
  ]).toBuffer();

  await importSheet("schedule", workbook).expect(200);

  expect(await listItems("schedule")).toMatchObject([
    { currentStart: "2027-07-09T02:05:00.000Z" },
  ]);
});

test("spells out dates in a dry run", async () => {
  const { importSheet } = await arrangeSheets();

  const { body } = await importSheet(
    "schedule",
    [HEADER, "10/7/27,9:00,,,Tea"],
    { dryRun: true },
  );

  expect(body.added).toMatchObject([
    { Date: "Saturday 10 July 2027", Time: "09:00" },
  ]);
});

test("reports unknown names together with a date outside the competition", async () => {
  const { importSheet } = await arrangeEntries();

  const { body } = await importSheet("schedule", [
    HEADER,
    "7/9/2027,9:00,1,Mia Tane,",
    "9/7/2027,9:05,1,Mya Tane,",
    "9/7/2027,9:10,2,,",
  ]);

  expect(body.details.issues).toMatchObject([
    { row: 2, column: "Date" },
    { row: 3, column: "Performers" },
    { row: 4, column: "Section" },
  ]);
});

test("finds an entry by names typed without accents or capitals", async () => {
  const { sian, importSheet, listItems } = await arrangeEntries();

  await importSheet("schedule", [
    HEADER,
    "9/7/2027,9:00,lyrical solo,sian glyndwr,",
  ]);

  expect(await listItems("schedule")).toMatchObject([
    { kind: "competitor", refId: sian.entry.id },
  ]);
});

test("skips and lists rows that have no date and time", async () => {
  const { importSheet } = await arrangeEntries();

  const { body } = await importSheet("schedule", [
    HEADER,
    "9/7/2027,9:00,1,,",
    ",,1,Mia Tane,",
  ]);

  expect(body).toMatchObject({
    added: [{ Kind: "section" }],
    skippedRows: [3],
  });
});

test("changes one of 550 re-sorted rows, and keeps favourites, check-ins and original starts", async () => {
  const { server, host, id, path, mia, importSheet, listItems } =
    await arrangeEntries();
  const breakRows = Array.from(
    { length: 549 },
    (_, index) =>
      `10/7/2027,${9 + Math.floor(index / 60)}:${String(index % 60).padStart(2, "0")},,,Break ${index % 7}`,
  );
  await importSheet("schedule", [
    HEADER,
    "9/7/2027,10:00,1,Mia Tane,",
    ...breakRows,
  ]).expect(200);
  await postJson(host.client, `${path}/schedule/publication`);
  const [miaItem, firstBreak] = await listItems("schedule");
  await mia.user.client
    .put(`/favourites/break/${firstBreak.id}`)
    .send({ competitionId: id })
    .expect(200);
  server.clock.advance(
    (Date.parse("2027-07-09T09:00+12:00") - server.clock.now().getTime()) /
      60_000,
  );
  await postJson(mia.user.client, `/entries/${mia.entry.id}/check-in`);

  const { body } = await importSheet("schedule", [
    HEADER,
    ...breakRows.reverse(),
    "9/7/2027,10:25,1,Mia Tane,",
  ]);

  expect(body).toMatchObject({
    added: [],
    changed: [{ before: { Time: "10:00" } }],
    removed: [],
    unchangedCount: 549,
  });
  expect((await listItems("schedule")).slice(0, 2)).toMatchObject([
    {
      id: miaItem.id,
      originalStart: "2027-07-08T22:00:00.000Z",
      currentStart: "2027-07-08T22:25:00.000Z",
    },
    { id: (await mia.user.client.get("/favourites")).body.items[0].targetId },
  ]);
  expect(
    (await mia.user.client.get(`/entries/${mia.entry.id}`)).body.checkedInAt,
  ).toBe("2027-07-08T21:00:00.000Z");
});

import { readFileSync } from "node:fs";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { readSheet } from "read-excel-file/node";
import { describe, expect, test } from "vitest";
import yauzl from "yauzl";
import {
  arrangeEntries,
  parseCsv,
  SECTIONS_HEADER,
} from "../../test/support/spreadsheets.ts";

const AWKWARD_TITLE = 'Pō, "Atarau"\nreprise';
const AUDIO = readFileSync(
  new URL("../../test/fixtures/uploads/audio/pcm.wav", import.meta.url),
);

async function readArchive(content) {
  const archive = await promisify(yauzl.fromBuffer)(content);
  const entries = [];
  archive.on("entry", (entry) => entries.push(entry));
  await new Promise((resolve) => archive.on("end", resolve));
  const files = {};
  for (const entry of entries)
    files[entry.fileName] = await buffer(
      await promisify(archive.openReadStream.bind(archive))(entry),
    );
  return files;
}

async function attachMusic({ user, entry }) {
  const { body } = await user.client
    .post("/files")
    .field("purpose", "music")
    .attach("file", AUDIO, "track.wav");
  await user.client
    .patch(`/entries/${entry.id}`)
    .send({ musicFileId: body.id })
    .expect(200);
}

describe("text", () => {
  test("keeps a comma, a quotation mark, a newline and a macron in CSV", async () => {
    const { exportSheet } = await arrangeEntries({ title: AWKWARD_TITLE });

    const [row] = parseCsv(await exportSheet("entries"));

    expect(row.Title).toBe(AWKWARD_TITLE);
  });

  test.each([AWKWARD_TITLE, "=1+1"])(
    "keeps %j as text in a workbook",
    async (title) => {
      const { exportSheet } = await arrangeEntries({ title });

      const [header, row] = await readSheet(
        await exportSheet("entries", { format: "xlsx" }),
      );

      expect(row[header.indexOf("Title")]).toBe(title);
    },
  );

  test.each(["=1+1", "+64 21", "-1", "@SUM(A1)", "=A1\n+A2"])(
    "never writes %j as a formula in CSV",
    async (title) => {
      const { exportSheet } = await arrangeEntries({ title });

      const [row] = parseCsv(await exportSheet("entries"));

      expect(row.Title).toBe(`'${title}`);
    },
  );
});

describe.each(["csv", "xlsx"])("importing an export in %s", (format) => {
  const quotedTitle = `"${AWKWARD_TITLE.replaceAll('"', '""')}"`;

  test.each([
    [
      "sections",
      [
        `${SECTIONS_HEADER},Max age,Time limit (minutes),Question 1,Question 2,Question 2 required`,
        `1,${quotedTitle},solo,1,1,20,12.55,11,1.67,Teacher,=Costume?,Yes`,
        ",Troupe,group,4,40,5,0,,,,,",
      ],
    ],
    [
      "schedule",
      [
        "Date,Time,Kind,Section,Performers,Title,Minutes",
        "9/7/2027,9:00:30,,1,Mia Tane,,2.5",
        `9/7/2027,12:00,,,,${quotedTitle},`,
        "8/7/2027,16:00,rehearsal,1,,Spacing,",
        "10/7/2027,01:15,,1,,,",
      ],
    ],
    [
      "results",
      [
        "Section,Performers,Placing,Comments,Judge,Score,Award",
        `1,Mia Tane,1,${quotedTitle},Ana Roy,88.125,-Cup-`,
      ],
    ],
  ])("changes nothing in the %s", async (sheetName, lines) => {
    const { importSheet, exportSheet } = await arrangeEntries();
    await importSheet(sheetName, lines).expect(200);

    const { body } = await importSheet(
      sheetName,
      await exportSheet(sheetName, { format }),
    );

    expect(body).toMatchObject({
      added: [],
      changed: [],
      removed: [],
      unchangedCount: lines.length - 1,
      ignoredColumns: [],
    });
  });
});

test("lists entries with their answers", async () => {
  const { exportSheet } = await arrangeEntries();

  const rows = parseCsv(await exportSheet("entries"));

  expect(rows).toMatchObject([
    {
      Section: "1",
      Performers: "Mia Tane",
      Status: "paid",
      "Answer: Teacher": "Ms Rangi",
    },
    { Performers: "Siân Glyndŵr", "Answer: Teacher": "" },
  ]);
});

test("lists payments in major units", async () => {
  const { exportSheet } = await arrangeEntries();

  const [row] = parseCsv(await exportSheet("payments"));

  expect(row).toMatchObject({
    State: "paid",
    Method: "card",
    Total: "25",
    Paid: "25",
    Outstanding: "0",
  });
});

test("prefills an empty schedule from the entries", async () => {
  const { exportSheet } = await arrangeEntries();

  const rows = parseCsv(await exportSheet("schedule"));

  expect(rows).toMatchObject([
    { Time: "", Kind: "section", "Section name": "Lyrical Solo" },
    { Time: "", Kind: "competitor", Performers: "Mia Tane" },
    { Time: "", Kind: "competitor", Performers: "Siân Glyndŵr" },
  ]);
});

describe("the music archive", () => {
  test("names files in running order, with safe characters", async () => {
    const { mia, sian, importSheet, exportSheet } = await arrangeEntries({
      title: "../AC/DC: Live?",
    });
    await attachMusic(mia);
    await attachMusic(sian);
    await importSheet("schedule", [
      "Date,Time,Section,Number,Performers",
      "9/7/2027,9:05,1,101,Mia Tane",
      "9/7/2027,9:00,1,102,Siân Glyndŵr",
    ]);

    const files = await readArchive(await exportSheet("music"));

    expect(Object.keys(files)).toEqual([
      "Missing music.csv",
      "2027-07-09 Main stage/001 - Section 1 - No 102 - Siân Glyndŵr.wav",
      "2027-07-09 Main stage/002 - Section 1 - No 101 - Mia Tane - .. AC DC Live.wav",
    ]);
  });

  test("holds the uploaded bytes", async () => {
    const { mia, exportSheet } = await arrangeEntries();
    await attachMusic(mia);

    const files = await readArchive(await exportSheet("music"));

    expect(
      files["Not scheduled/001 - Section 1 - Mia Tane.wav"].equals(AUDIO),
    ).toBe(true);
  });

  test("lists the entries whose music is missing", async () => {
    const { mia, sian, exportSheet } = await arrangeEntries();
    await attachMusic(mia);

    const files = await readArchive(await exportSheet("music"));

    expect(parseCsv(files["Missing music.csv"])).toMatchObject([
      { Performers: "Siân Glyndŵr", Email: sian.user.email },
    ]);
  });
});

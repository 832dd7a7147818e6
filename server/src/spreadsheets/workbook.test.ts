import { buffer } from "node:stream/consumers";
import { expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { fromBufferPromise } from "yauzl";
import { ZipFile } from "yazl";
import {
  arrangeSheets,
  SECTIONS_HEADER,
} from "../../test/support/spreadsheets.ts";
import { prepareWorkbook } from "./workbook-archive.ts";

const MAX_UNPACKED_BYTES = 150 * 1024 * 1024;

function packParts(parts: [string, Buffer][]) {
  const archive = new ZipFile();
  for (const [path, content] of parts)
    archive.addBuffer(content, path, { compressionLevel: 1 });
  archive.end();
  return buffer(archive.outputStream);
}

/** A sheet of one section, in which the cell at `address` holds a formula that gave `errorText`. */
async function createWorkbookWithError(address: string, errorText: string) {
  const workbook = await writeExcelFile([
    [...SECTIONS_HEADER.split(","), "Max age", "Notes"],
    ["12A", "Māori Song", "solo", 1, 1, 20, 12.5, 12, 0],
  ]).toBuffer();
  const cellPattern = new RegExp(`<c r="${address}".*?</c>`);
  const errorCell = `<c r="${address}" t="e"><f>Ages!A1</f><v>${errorText}</v></c>`;
  const archive = await fromBufferPromise(workbook);
  const parts: [string, Buffer][] = [];
  for await (const entry of archive.eachEntry()) {
    const xml = await buffer(await archive.openReadStreamPromise(entry));
    const editedXml = xml.toString().replace(cellPattern, errorCell);
    parts.push([entry.fileName, Buffer.from(editedXml)]);
  }
  return packParts(parts);
}

function createWorkbookOfSize(byteCount: number) {
  return packParts([["xl/worksheets/sheet1.xml", Buffer.alloc(byteCount)]]);
}

test.each(["#REF!", "#N/A", "#SPILL!"])(
  "a cell with the formula error %s is refused by row and column",
  async (errorText) => {
    const { importSheet } = await arrangeSheets();
    const workbook = await createWorkbookWithError("H2", errorText);

    const { body } = await importSheet("sections", workbook);

    expect(body.details.issues).toEqual([
      {
        row: 2,
        column: "Max age",
        message: `Holds the formula error ${errorText}`,
      },
    ]);
  },
);

test("a formula error in an ignored column leaves the other cells intact", async () => {
  const { importSheet, listItems } = await arrangeSheets();

  await importSheet("sections", await createWorkbookWithError("I2", "#REF!"));

  expect(await listItems("sections")).toMatchObject([
    { name: "Māori Song", maxAge: 12 },
  ]);
});

test("a workbook that unpacks to 150 MB passes the size check", async () => {
  const workbook = await createWorkbookOfSize(MAX_UNPACKED_BYTES);

  expect(await prepareWorkbook(workbook)).toBe(workbook);
});

test("a workbook that unpacks to more than 150 MB is refused with the limit", async () => {
  const { importSheet } = await arrangeSheets();
  const workbook = await createWorkbookOfSize(MAX_UNPACKED_BYTES + 1);

  const { body } = await importSheet("sections", workbook);

  expect(body).toMatchObject({
    code: "limit_exceeded",
    details: { limitName: "unpackedWorkbookBytes", limit: 157_286_400 },
  });
});

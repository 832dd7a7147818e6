import { describe, expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import {
  createPerformer,
  createTestHost,
  createTestUser,
  postJson,
} from "../../test/support/factories.ts";
import {
  arrangeEntries,
  arrangeSheets,
  SECTIONS_HEADER as HEADER,
} from "../../test/support/spreadsheets.ts";

const ROW = "12A,Māori Song,solo,1,1,20,12.50";
const HEADER_CELLS = HEADER.split(",");
const ROW_CELLS = ["12A", "Māori Song", "solo", 1, 1, 20, 12.5];

describe("a sheet as people save it", () => {
  test.each([
    ["a byte order mark", `\uFEFF${HEADER}\n${ROW}`],
    ["CRLF", `${HEADER}\r\n${ROW}\r\n`],
    [
      "semicolons and decimal commas",
      `${HEADER_CELLS.join(";")}\n12A;Māori Song;solo;1;1;20;12,50`,
    ],
    ["tabs", `${HEADER}\n${ROW}`.replaceAll(",", "\t")],
    [
      "headers in another case and order",
      "FEE,kind,NAME,number,max_size,MinSize,capacity\n12.50,Solo,Māori Song,12A,1,1,20",
    ],
    ["extra columns", `Notes,${HEADER}\nAsk Jo,${ROW}`],
    [
      "a title above the header",
      `Harbour Festival; syllabus; 2027\n\n${HEADER}\n${ROW}`,
    ],
    ["empty rows", `\n${HEADER}\n,,,,,,\n${ROW}\n\n`],
    ["padded cells", `${HEADER}\n${ROW}`.replaceAll(",", " , ")],
    ["a no-break space", `${HEADER}\n${ROW.replace(" ", "\u00A0")}`],
    ["a currency symbol", `${HEADER}\n12A,Māori Song,solo,1,1,20,$12.50`],
    ["empty sizes for a solo", `${HEADER}\n12A,Māori Song,solo,,,20,12.50`],
    [
      "the .xlsx format",
      writeExcelFile([["Syllabus"], [], HEADER_CELLS, ROW_CELLS]).toBuffer(),
    ],
  ])("gives the clean result with %s", async (_form, content) => {
    const { importSheet, listItems } = await arrangeSheets();

    await importSheet("sections", await content).expect(200);

    expect(await listItems("sections")).toMatchObject([
      {
        sectionNumber: "12A",
        name: "Māori Song",
        kind: "solo",
        minSize: 1,
        maxSize: 1,
        capacity: 20,
        feeMinor: 1250,
      },
    ]);
  });
});

describe("a sheet that is refused", () => {
  test("lists every issue by row and column, and writes nothing", async () => {
    const { importSheet, listItems } = await arrangeSheets();

    const { body } = await importSheet("sections", [
      HEADER,
      ROW,
      "",
      "2,Tap,quartet,1,1,lots,5",
      "3,Troupe,group,8,4,10,5",
      "12a,Jazz,solo,1,1,10,5",
      "5,,solo,1,1,10,9999999",
    ]);

    expect(body.details.issues.map(({ row, column }) => [row, column])).toEqual(
      [
        [4, "Kind"],
        [4, "Capacity"],
        [5, "Max size"],
        [6, "Number"],
        [7, "Name"],
        [7, "Fee"],
      ],
    );
    expect(await listItems("sections")).toEqual([]);
  });

  test.each([
    [
      "Windows-1252 text",
      Buffer.from(`${HEADER}\n1,Pliés,solo,1,1,9,5`, "latin1"),
      "Row 2, column Name: The text encoding",
    ],
    [
      "UTF-16 text",
      Buffer.from(`\uFEFF${HEADER}\n${ROW}`, "utf16le"),
      "Row 1, column 1: The text encoding",
    ],
    [
      "a missing column",
      "Number,Name,Kind,Min size,Max size,Fee\n1,Tap,solo,1,1,5",
      "Row 1, column Capacity",
    ],
    ["a repeated column", `${HEADER},fee\n${ROW},9`, "has this column twice"],
    [
      "an unquoted decimal comma",
      `${HEADER}\n1,Tap,solo,1,1,9,12,50`,
      "Row 2: The row has more cells",
    ],
    [
      "an unclosed quotation mark",
      `${HEADER}\n1,"Tap,solo,1,1,9,5`,
      "Row 2: A quotation mark",
    ],
    [
      "a formula error",
      `${HEADER}\n1,#REF!,solo,1,1,9,5`,
      "formula error #REF!",
    ],
    ["no rows", HEADER, "no rows"],
    ["no content", "", "no header row"],
    ["a damaged workbook", "PK\x03\x04 and no more", "damaged"],
    [
      "two matching worksheets",
      writeExcelFile(
        ["Friday", "Saturday"].map((sheet) => ({
          sheet,
          data: [HEADER_CELLS, ROW_CELLS],
        })),
      ).toBuffer(),
      '"Friday", "Saturday"',
    ],
  ])("names the cause for %s", async (_form, content, expectedCause) => {
    const { importSheet } = await arrangeSheets();

    const { body } = await importSheet("sections", await content);

    expect(body).toMatchObject({
      code: "import_invalid",
      message: expect.stringContaining(expectedCause),
    });
  });

  test.each([
    [2000, 200],
    [2001, 400],
  ])("answers %i sections with status %i", async (rowCount, expectedStatus) => {
    const { importSheet } = await arrangeSheets();
    const rows = Array.from(
      { length: rowCount },
      (_, index) => `${index},Solo ${index},solo,1,1,9,5`,
    );

    const { status } = await importSheet("sections", [HEADER, ...rows]);

    expect(status).toBe(expectedStatus);
  });

  test("keeps a section that has entries", async () => {
    const { importSheet } = await arrangeEntries();

    const { body } = await importSheet("sections", [HEADER, ROW]);

    expect(body.message).toContain('"Lyrical Solo" has entries');
  });

  test("keeps a question that has answers", async () => {
    const { importSheet } = await arrangeEntries();

    const { body } = await importSheet("sections", [
      `${HEADER},Question 1`,
      "1,Lyrical Solo,solo,1,1,20,25,Studio",
    ]);

    expect(body.message).toContain(
      'Row 2, column Question 1: "Teacher" has answers',
    );
  });

  test("belongs to another host's competition", async () => {
    const { server, path } = await arrangeSheets();
    const { client } = createTestHost(server);

    const responses = await Promise.all([
      ...["sections", "schedule", "results"].map((name) =>
        client.post(`${path}/${name}/import`).send(HEADER),
      ),
      ...[
        "sections",
        "schedule",
        "results",
        "entries",
        "payments",
        "music",
      ].map((name) => client.get(`${path}/${name}/export`)),
    ]);

    expect(new Set(responses.map(({ status }) => status))).toEqual(
      new Set([404]),
    );
  });
});

describe("importing over stored sections", () => {
  test("reports the difference in a dry run, and writes nothing", async () => {
    const { importSheet, listItems } = await arrangeSheets();
    await importSheet("sections", [
      HEADER,
      "1,Tap,solo,1,1,9,5",
      "2,Jazz,solo,1,1,9,5",
    ]);
    const storedSections = await listItems("sections");

    const { body } = await importSheet(
      "sections",
      [`${HEADER},Notes`, "1,Tap,solo,1,1,9,6", "3,Ballet,solo,1,1,9,5"],
      { dryRun: true },
    );

    expect(body).toMatchObject({
      added: [{ Name: "Ballet" }],
      changed: [{ before: { Fee: 5 }, after: { Name: "Tap", Fee: 6 } }],
      removed: [{ Name: "Jazz" }],
      ignoredColumns: ["Notes"],
    });
    expect(await listItems("sections")).toEqual(storedSections);
  });

  test("keeps each section's id when two exchange numbers", async () => {
    const { importSheet, listItems } = await arrangeSheets();
    await importSheet("sections", [
      HEADER,
      "1,Tap,solo,1,1,9,5",
      "2,Jazz,solo,1,1,9,5",
    ]);
    const [tap, jazz] = await listItems("sections");

    await importSheet("sections", [
      HEADER,
      "1,Jazz,solo,1,1,9,5",
      "2,Tap,solo,1,1,9,5",
    ]);

    expect(await listItems("sections")).toMatchObject([
      { id: jazz.id },
      { id: tap.id },
    ]);
  });

  test("keeps the fields of columns that the sheet lacks", async () => {
    const { importSheet } = await arrangeEntries();

    const { body } = await importSheet("sections", [
      HEADER,
      "1,Lyrical Solo,solo,1,1,20,25",
    ]);

    expect(body).toMatchObject({ changed: [], unchangedCount: 1 });
  });

  test("offers added capacity to the waitlist", async () => {
    const { server, section, importSheet } = await arrangeEntries();
    await importSheet("sections", [HEADER, "1,Lyrical Solo,solo,1,1,2,25"]);
    const user = createTestUser(server);
    const profileIds = [(await createPerformer(user)).id];
    const entry = await postJson(
      user.client,
      `/sections/${section.id}/waitlist`,
      { profileIds },
    );

    await importSheet("sections", [HEADER, "1,Lyrical Solo,solo,1,1,3,25"]);

    expect((await user.client.get(`/entries/${entry.id}`)).body.status).toBe(
      "invited",
    );
  });
});

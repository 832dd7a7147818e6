import { expect, test } from "vitest";
import { sectionInputSchema } from "../src/competitions/schemas.ts";
import { replaceSections } from "../src/competitions/section-replacement.ts";
import { profileInputSchema } from "../src/profiles/schemas.ts";
import { createProfile } from "../src/profiles/service.ts";
import {
  createTestUser,
  SECTION_INPUT,
  type TestUser,
} from "./support/factories.ts";
import { arrangeCompetition } from "./support/orders.ts";
import { arrangeFestival, buildBreak } from "./support/schedule.ts";
import { startTestServer, type TestServer } from "./support/server.ts";
import { arrangeSheets } from "./support/spreadsheets.ts";

const MAX_BULK_BYTES = 30 * 1_048_576;

function createPerformerIds(server: TestServer, user: TestUser, count: number) {
  const input = profileInputSchema.parse({ kind: "performer", name: "Mia" });
  return server.context.database.transaction(() =>
    Array.from(
      { length: count },
      () => createProfile(server.context, user.id, input).id,
    ),
  );
}

test.each([
  [1000, undefined],
  [1001, { limitName: "profilesPerAccount", limit: 1000 }],
])("profile number %i gives the details %o", async (count, expectedDetails) => {
  const server = await startTestServer();
  const user = createTestUser(server);
  createPerformerIds(server, user, count - 1);

  const { body } = await user.client
    .post("/profiles")
    .send({ kind: "performer", name: "Ana Tane" });

  expect(body.details).toEqual(expectedDetails);
});

test.each([
  [200, 201],
  [201, 400],
])("a group of %i members gets status %i", async (count, expectedStatus) => {
  const server = await startTestServer();
  const user = createTestUser(server);
  const memberProfileIds = createPerformerIds(server, user, count);

  const { status } = await user.client
    .post("/profiles")
    .send({ kind: "group", name: "Harbour Troupe", memberProfileIds });

  expect(status).toBe(expectedStatus);
});

test.each([
  [200, 201],
  [201, 400],
])("a name of %i characters gets status %i", async (length, expectedStatus) => {
  const user = createTestUser(await startTestServer());

  const { status } = await user.client
    .post("/profiles")
    .send({ kind: "performer", name: "M".repeat(length) });

  expect(status).toBe(expectedStatus);
});

test.each([
  [2000, undefined],
  [2001, { limitName: "sectionsPerCompetition", limit: 2000 }],
])("section number %i gives the details %o", async (count, expectedDetails) => {
  const { server, host, id, path } = await arrangeSheets();
  const items = Array.from({ length: count - 1 }, (_, index) =>
    sectionInputSchema.parse({ ...SECTION_INPUT, name: `Solo ${index}` }),
  );
  replaceSections(server.context, host.id, id, { items, dryRun: false });

  const { body } = await host.client
    .post(`${path}/sections`)
    .send(SECTION_INPUT);

  expect(body.details).toEqual(expectedDetails);
});

test("a schedule takes 60,000 items", async () => {
  const { writeSchedule } = await arrangeFestival();
  const items = Array(60_000).fill(buildBreak("10:00"));

  const { body } = await writeSchedule(items, "?dryRun=true");

  expect(body.added).toHaveLength(60_000);
});

test.each([
  [MAX_BULK_BYTES, 200],
  [MAX_BULK_BYTES + 1, 413],
])(
  "a bulk write of %i bytes gets status %i",
  async (byteCount, expectedStatus) => {
    const { host, path } = await arrangeSheets();

    const { status } = await host.client
      .put(`${path}/schedule`)
      .type("json")
      .send('{"items":[]}'.padEnd(byteCount));

    expect(status).toBe(expectedStatus);
  },
);

test.each([
  [MAX_BULK_BYTES, "import_invalid"],
  [MAX_BULK_BYTES + 1, "body_too_large"],
])(
  "a damaged workbook of %i bytes gets %s",
  async (byteCount, expectedCode) => {
    const { importSheet } = await arrangeSheets();

    const { body } = await importSheet(
      "sections",
      "PK\x03\x04".padEnd(byteCount),
    );

    expect(body.code).toBe(expectedCode);
  },
);

test("a competition allows 200 unpaid entries and 50 unpaid tickets by default", async () => {
  const { competition } = await arrangeCompetition();

  expect(competition).toMatchObject({
    maxUnpaidEntries: 200,
    maxUnpaidTickets: 50,
  });
});

import Papa from "papaparse";
import {
  createPaidEntry,
  createPerformer,
  createPublishedCompetition,
  createTestHost,
  createTestUser,
} from "./factories.ts";
import { startTestServer } from "./server.ts";

export const SECTIONS_HEADER =
  "Number,Name,Kind,Min size,Max size,Capacity,Fee";

export function parseCsv(content: Buffer) {
  return Papa.parse<Record<string, string>>(new TextDecoder().decode(content), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

/** A published competition, with its host's import and export calls. */
export async function arrangeSheets(competitionOverrides = {}) {
  const server = await startTestServer();
  const host = createTestHost(server);
  const { id } = await createPublishedCompetition(host, competitionOverrides);
  const path = `/host/competitions/${id}`;

  function importSheet(
    sheetName: string,
    content: string[] | string | Buffer,
    query = {},
  ) {
    return host.client
      .post(`${path}/${sheetName}/import`)
      .query(query)
      .type("application/octet-stream")
      .send(Buffer.from(Array.isArray(content) ? content.join("\n") : content));
  }

  async function exportSheet(sheetName: string, query = {}): Promise<Buffer> {
    const response = await host.client
      .get(`${path}/${sheetName}/export`)
      .query(query)
      .responseType("blob")
      .expect(200);
    return response.body;
  }

  async function listItems(resource: string) {
    return (await host.client.get(`${path}/${resource}`).expect(200)).body
      .items;
  }

  return { server, host, id, path, importSheet, exportSheet, listItems };
}

/** Section 1 with paid entries for Mia Tane and Siân Glyndŵr, who have separate accounts. */
export async function arrangeEntries(entryOverrides = {}) {
  const sheets = await arrangeSheets();
  await sheets
    .importSheet("sections", [
      `${SECTIONS_HEADER},Requires music,Question 1`,
      "1,Lyrical Solo,solo,1,1,20,25,Yes,Teacher",
    ])
    .expect(200);
  const [section] = await sheets.listItems("sections");

  async function enterPerformer(name: string, overrides = {}) {
    const user = createTestUser(sheets.server);
    const performer = await createPerformer(user, { name });
    const entry = await createPaidEntry(user, section, {
      profileIds: [performer.id],
      ...overrides,
    });
    return { user, entry };
  }

  const mia = await enterPerformer("Mia Tane", {
    answers: { [section.questions[0].id]: "Ms Rangi" },
    ...entryOverrides,
  });
  return {
    ...sheets,
    section,
    mia,
    sian: await enterPerformer("Siân Glyndŵr"),
  };
}

import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import {
  createPaidEntry,
  createPerformer,
  createTestHost,
  createTestUser,
  postJson,
} from "../../test/support/factories.ts";
import { startTestServer } from "../../test/support/server.ts";

function readSample(fileName) {
  return readFileSync(
    new URL(`../../../docs/samples/${fileName}`, import.meta.url),
  );
}

async function enterFamily(server, section, name) {
  const user = createTestUser(server);
  const performer = await createPerformer(user, {
    name,
    dateOfBirth: "2020-03-01",
  });
  const entry = await createPaidEntry(user, section, {
    profileIds: [performer.id],
  });
  return { user, entry };
}

test("a host takes the documented samples from creation to released results", async () => {
  const server = await startTestServer();
  const { client } = createTestHost(server);
  const { id } = await postJson(
    client,
    "/host/competitions",
    JSON.parse(readSample("competition.json").toString()),
  );
  const path = `/host/competitions/${id}`;
  const importSample = (name) =>
    client
      .post(`${path}/${name}/import`)
      .type("text/csv")
      .send(readSample(`${name}.csv`))
      .expect(200);

  await client
    .put(`${path}/poster`)
    .attach("file", readSample("poster.jpg"), "poster.jpg")
    .expect(200);
  await importSample("sections");
  await postJson(client, `${path}/publication`);
  const { sections } = (await server.guest.get(`/competitions/${id}`)).body;
  const mia = await enterFamily(server, sections[0], "Mia Tane");
  await enterFamily(server, sections[0], "Zoë Walker");
  await importSample("schedule");
  await postJson(client, `${path}/schedule/publication`);
  await importSample("results");
  await postJson(client, `${path}/results/release`);

  const schedule = (await server.guest.get(`/competitions/${id}/schedule`))
    .body;
  expect(schedule.items[2]).toMatchObject({
    refId: mia.entry.id,
    currentStart: "2030-10-04T20:00:00.000Z",
  });
  const results = (await server.guest.get(`/competitions/${id}/results`)).body;
  expect(results.items[0].placings).toMatchObject([
    { publicNames: ["Mia T."], competitorNumber: "101", placing: 1 },
    { publicNames: ["Zoë W."], placingLabel: "Highly Commended" },
  ]);
});

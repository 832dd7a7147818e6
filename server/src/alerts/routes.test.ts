import { describe, expect, test } from "vitest";
import {
  createPublishedCompetition,
  createTestHost,
  createTestUser,
  postJson,
} from "../../test/support/factories.ts";
import {
  readInbox,
  readInboxTitles,
} from "../../test/support/notifications.ts";
import { startTestServer } from "../../test/support/server.ts";

const COUNTRY_AREA = { enabled: true, mode: "country", country: "NZ" };
const REGIONS_AREA = { ...COUNTRY_AREA, mode: "regions" };
/** One degree south of the test competition's venue, which is 111.195 km or 69.1 miles. */
const RADIUS_AREA = {
  ...COUNTRY_AREA,
  mode: "radius",
  centerLat: -37.85,
  centerLng: 174.76,
};

async function arrangeArea(area?: object) {
  const server = await startTestServer();
  const user = createTestUser(server);
  if (area) await user.client.put("/alert-area").send(area).expect(200);
  return { server, user, host: createTestHost(server) };
}

describe("publishing a competition in Auckland", () => {
  test.each([
    ["the country", COUNTRY_AREA],
    ["the region", { ...REGIONS_AREA, regions: ["Otago", "auckland"] }],
    ["a radius just beyond the venue", { ...RADIUS_AREA, radiusKm: 111.2 }],
    ["a radius of 70 miles", { ...RADIUS_AREA, radiusKm: 70 * 1.609 }],
    [
      "a radius saved under another country",
      { ...RADIUS_AREA, country: "AU", radiusKm: 200 },
    ],
  ])("alerts an account that chose %s", async (_, area) => {
    const { server, user, host } = await arrangeArea(area);

    await createPublishedCompetition(host);

    expect(await readInboxTitles(server, user)).toEqual([
      "New dance competition in Auckland",
    ]);
  });

  test.each([
    ["no area", undefined],
    ["to turn alerts off", { ...COUNTRY_AREA, enabled: false }],
    ["another country", { ...COUNTRY_AREA, country: "AU" }],
    ["another region", { ...REGIONS_AREA, regions: ["Otago"] }],
    [
      "the same region name in another country",
      { ...REGIONS_AREA, country: "GB", regions: ["Auckland"] },
    ],
    ["a radius just short of the venue", { ...RADIUS_AREA, radiusKm: 111.19 }],
    ["a radius of 69 miles", { ...RADIUS_AREA, radiusKm: 69 * 1.609 }],
  ])("skips an account that chose %s", async (_, area) => {
    const { server, user, host } = await arrangeArea(area);

    await createPublishedCompetition(host);

    expect(await readInboxTitles(server, user)).toEqual([]);
  });

  test("states when entries close, in venue time", async () => {
    const { server, user, host } = await arrangeArea(COUNTRY_AREA);

    await createPublishedCompetition(host);
    await server.advanceClock(0);

    expect((await readInbox(user)).items[0].body).toBe(
      "It starts on Friday 9 July 2027 at Kōwhai Theatre. Entries close on Friday 4 June 2027, 17:00, venue time.",
    );
  });

  test("alerts once when it is repeated", async () => {
    const { server, user, host } = await arrangeArea(COUNTRY_AREA);
    const { id } = await createPublishedCompetition(host);

    await postJson(host.client, `/host/competitions/${id}/publication`);

    expect(await readInboxTitles(server, user)).toHaveLength(1);
  });

  test("alerts nobody once the competition has ended", async () => {
    const { server, user, host } = await arrangeArea(COUNTRY_AREA);
    server.clock.setTime("2027-07-12T00:00:00Z");

    await createPublishedCompetition(host);

    expect(await readInboxTitles(server, user)).toEqual([]);
  });
});

describe("/alert-area", () => {
  test("is null for an account that has set none", async () => {
    const { server } = await arrangeArea(COUNTRY_AREA);

    const response = await createTestUser(server).client.get("/alert-area");

    expect(response.body).toEqual({ area: null });
  });

  test("keeps the regions of an area that is turned off", async () => {
    const { user } = await arrangeArea({
      ...REGIONS_AREA,
      regions: ["Otago"],
      enabled: false,
    });

    const response = await user.client.get("/alert-area");

    expect(response.body.area).toMatchObject({ regions: ["Otago"] });
  });

  test.each([
    ["regions mode without regions", REGIONS_AREA],
    ["radius mode without radiusKm", RADIUS_AREA],
    ["a radius above the limit", { ...RADIUS_AREA, radiusKm: 2001 }],
  ])("refuses %s", async (_, area) => {
    const { user } = await arrangeArea();

    const response = await user.client.put("/alert-area").send(area);

    expect(response.body.code).toBe("validation_failed");
  });
});

test("GET /countries/:country/regions includes a region that a host typed", async () => {
  const { server, host } = await arrangeArea();
  await createPublishedCompetition(host, { region: "Wairarapa" });

  const response = await server.guest.get("/countries/NZ/regions");

  expect(response.body.items).toContain("Wairarapa");
});

import { describe, expect, test } from "vitest";
import { MINUTES_PER_DAY } from "../common/time.ts";
import { invoiceOnlyGateway } from "../payments/invoice-only-gateway.ts";
import {
  COMPETITION_INPUT,
  createPaidEntry,
  createPerformer,
  createPublishedCompetition,
  createSection,
  createTestHost,
  createTestUser,
  postJson,
} from "../../test/support/factories.ts";
import { startTestServer } from "../../test/support/server.ts";

async function arrangeHost(options = {}) {
  const server = await startTestServer(options);
  return {
    server,
    host: createTestHost(server),
    listCompetitions: async (query = {}) =>
      (await server.guest.get("/competitions").query(query).expect(200)).body,
    getCompetition: async (id) =>
      (await server.guest.get(`/competitions/${id}`).expect(200)).body,
  };
}

describe("GET /competitions", () => {
  test("lists published competitions by start date, without drafts", async () => {
    const { host, listCompetitions } = await arrangeHost();
    await createPublishedCompetition(host, { name: "July" });
    await createPublishedCompetition(host, {
      name: "June",
      startDate: "2027-06-20",
    });
    await postJson(host.client, "/host/competitions", COMPETITION_INPUT);

    const { items } = await listCompetitions();

    expect(items.map((item) => item.name)).toEqual(["June", "July"]);
  });

  test("shows an edit that follows a cached response", async () => {
    const { host, listCompetitions } = await arrangeHost();
    const { id } = await createPublishedCompetition(host);
    await listCompetitions();

    await host.client.patch(`/host/competitions/${id}`).send({ name: "Gala" });

    expect((await listCompetitions()).items[0].name).toBe("Gala");
  });

  test("drops a deleted competition from a cached response", async () => {
    const { host, listCompetitions } = await arrangeHost();
    const { id } = await createPublishedCompetition(host);
    await listCompetitions();

    await host.client.delete(`/host/competitions/${id}`).expect(204);

    expect((await listCompetitions()).items).toEqual([]);
  });

  test("follows the entry window as the clock advances", async () => {
    const { server, host, listCompetitions } = await arrangeHost();
    await createPublishedCompetition(host, {
      entriesOpenAt: "2027-05-10T00:02:00Z",
      entriesCloseAt: "2027-05-10T00:04:00Z",
      lateCloseAt: "2027-05-10T00:05:00Z",
    });

    const states = [];
    for (let minute = 0; minute <= 5; minute++) {
      states.push((await listCompetitions()).items[0].entryWindowState);
      server.clock.advance(1);
    }

    expect(states).toEqual([
      "not_open",
      "not_open",
      "open",
      "open",
      "late",
      "closed",
    ]);
  });

  test("moves a competition to the past at midnight in the venue's zone", async () => {
    const { server, host, listCompetitions } = await arrangeHost();
    await createPublishedCompetition(host, {
      startDate: "2027-05-10",
      endDate: "2027-05-10",
    });
    server.clock.advance(MINUTES_PER_DAY / 2 - 1);
    expect((await listCompetitions()).items).toHaveLength(1);

    server.clock.advance(1);

    expect((await listCompetitions()).items).toEqual([]);
    expect((await listCompetitions({ period: "past" })).items).toMatchObject([
      { endsAt: "2027-05-10T12:00:00.000Z", entryWindowState: "closed" },
    ]);
  });

  test("pages finished competitions, newest first", async () => {
    const { host, listCompetitions } = await arrangeHost();
    for (const endDate of ["2027-03-01", "2027-04-01", "2027-02-01"])
      await createPublishedCompetition(host, { startDate: endDate, endDate });

    const firstPage = await listCompetitions({ period: "past", limit: 2 });
    const lastPage = await listCompetitions({
      period: "past",
      cursor: firstPage.nextCursor,
    });

    expect(
      [...firstPage.items, ...lastPage.items].map((item) => item.endDate),
    ).toEqual(["2027-04-01", "2027-03-01", "2027-02-01"]);
  });
});

describe("GET /competitions/:id", () => {
  test("hides a draft", async () => {
    const { server, host } = await arrangeHost();
    const { id } = await postJson(
      host.client,
      "/host/competitions",
      COMPETITION_INPUT,
    );

    const response = await server.guest.get(`/competitions/${id}`);

    expect(response.status).toBe(404);
  });

  test("orders sections as a syllabus numbers them", async () => {
    const { host, getCompetition } = await arrangeHost();
    const { id } = await createPublishedCompetition(host);
    for (const sectionNumber of [null, "10A", "2", "10"])
      await createSection(host, id, { sectionNumber });

    const { sections } = await getCompetition(id);

    expect(sections.map((section) => section.sectionNumber)).toEqual([
      "2",
      "10",
      "10A",
      null,
    ]);
  });

  test("reports a section as full once its capacity is paid for", async () => {
    const { server, host, getCompetition } = await arrangeHost();
    const { id } = await createPublishedCompetition(host);
    const section = await createSection(host, id, { capacity: 1 });
    const user = createTestUser(server);
    const performer = await createPerformer(user);

    await createPaidEntry(user, section, { profileIds: [performer.id] });

    expect((await getCompetition(id)).sections).toMatchObject([
      { remainingCapacity: 0, waitlistCount: 0, isFull: true },
    ]);
  });

  test("offers only the payment methods that the gateway supports", async () => {
    const { host, getCompetition } = await arrangeHost({
      overrides: { paymentGateway: invoiceOnlyGateway },
    });
    const { id } = await createPublishedCompetition(host);

    const { paymentMethods } = await getCompetition(id);

    expect(paymentMethods).toEqual(["invoice"]);
  });

  test("offers no invoice for a host without bank details", async () => {
    const { server, getCompetition } = await arrangeHost();
    const host = createTestHost(server, { bankAccount: null });
    const { id } = await createPublishedCompetition(host);

    const { paymentMethods } = await getCompetition(id);

    expect(paymentMethods).toEqual(["card", "instalment"]);
  });

  test.each([
    ["NZ", "pacific/auckland", "2027-07-09", "Auckland (NZST)"],
    ["NZ", "Pacific/Auckland", "2027-04-03", "Auckland (NZDT/NZST)"],
    ["AU", "Australia/Sydney", "2027-07-09", "Sydney (AEST)"],
    ["GB", "Europe/London", "2027-07-09", "London (BST)"],
    ["US", "America/New_York", "2027-07-09", "New York (EDT)"],
  ])(
    "labels the zone of a competition in %s, %s, from %s",
    async (country, timeZone, startDate, expectedLabel) => {
      const { host, getCompetition } = await arrangeHost();
      const { id } = await createPublishedCompetition(host, {
        country,
        timeZone,
        startDate,
      });

      const { timeZoneLabel } = await getCompetition(id);

      expect(timeZoneLabel).toBe(expectedLabel);
    },
  );
});

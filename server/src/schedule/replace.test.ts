import { describe, expect, test } from "vitest";
import {
  createPublishedCompetition,
  createSection,
  createTestHost,
} from "../../test/support/factories.ts";
import {
  arrangeFestival,
  buildBreak,
  buildCompetitor,
  buildHeading,
  getVenueInstant,
  recordEvents,
} from "../../test/support/schedule.ts";
import { MAX_SCHEDULE_ITEMS } from "./schemas.ts";

describe("PUT /host/competitions/:id/schedule", () => {
  test("reports one change among 550 re-sorted rows", async () => {
    const { publishSchedule, writeSchedule } = await arrangeFestival();
    const rows = Array.from({ length: 550 }, (_, index) =>
      buildBreak("09:00", {
        title: `Item ${index}`,
        currentStart: new Date(
          Date.parse(getVenueInstant("09:00")) + index * 60_000,
        ).toISOString(),
      }),
    );
    await publishSchedule(rows);

    const { body } = await writeSchedule(
      rows.with(0, buildBreak("09:30", { title: "Item 0" })).reverse(),
    );

    expect(body).toMatchObject({ added: [], removed: [], unchangedCount: 549 });
    expect(body.changed).toHaveLength(1);
  });

  test("keeps the id, status and originalStart of a moved item", async () => {
    const { entry, publishSchedule, writeSchedule, readItems } =
      await arrangeFestival();
    const [item] = await publishSchedule([
      buildCompetitor(entry, "10:00", { status: "on_stage" }),
    ]);

    await writeSchedule([buildCompetitor(entry, "10:25")]);

    expect(await readItems()).toMatchObject([
      {
        id: item.id,
        status: "on_stage",
        originalStart: "2027-07-09T22:00:00.000Z",
        currentStart: "2027-07-09T22:25:00.000Z",
      },
    ]);
  });

  test("moves originalStart with currentStart before publication", async () => {
    const { publishSchedule, writeSchedule } = await arrangeFestival();
    await writeSchedule([buildBreak("10:00")]);

    const [item] = await publishSchedule([buildBreak("11:00")]);

    expect(item.originalStart).toBe("2027-07-09T23:00:00.000Z");
  });

  test("matches a repeated break by its day", async () => {
    const { publishSchedule, writeSchedule, readItems } =
      await arrangeFestival();
    const [, saturdayBreak] = await publishSchedule([
      buildBreak("10:00", {
        currentStart: getVenueInstant("10:00", "2027-07-09"),
      }),
      buildBreak("10:00"),
    ]);

    await writeSchedule([buildBreak("10:30")]);

    expect(await readItems()).toMatchObject([{ id: saturdayBreak.id }]);
  });

  test("keeps an item that slips past midnight on its event day", async () => {
    const { publishSchedule, writeSchedule, readItems } =
      await arrangeFestival();
    await publishSchedule([buildBreak("23:45")]);
    const currentStart = getVenueInstant("00:20", "2027-07-11");

    await writeSchedule([buildBreak("23:45", { currentStart })]);

    expect(await readItems()).toMatchObject([{ eventDay: "2027-07-10" }]);
  });

  test("keeps the written order of items that start together", async () => {
    const { section, entry, enterOtherFamily, publishSchedule } =
      await arrangeFestival();
    const otherEntry = await enterOtherFamily("Ruby Chen");

    const items = await publishSchedule([
      buildCompetitor(otherEntry, "10:00"),
      buildCompetitor(entry, "10:00"),
      buildHeading(section, "10:00"),
    ]);

    expect(items.map((item) => item.refId)).toEqual([
      section.id,
      otherEntry.id,
      entry.id,
    ]);
  });

  test("treats stage names that differ by case as one stage", async () => {
    const { publishSchedule } = await arrangeFestival();

    const items = await publishSchedule([
      buildBreak("10:00", { stageName: "Studio" }),
      buildBreak("11:00", { stageName: " studio " }),
    ]);

    expect(items.map((item) => item.stageName)).toEqual(["Studio", "Studio"]);
  });

  test("refuses a misspelt dryRun instead of writing", async () => {
    const { writeSchedule } = await arrangeFestival();

    const response = await writeSchedule([buildBreak("12:00")], "?dryrun=true");

    expect(response.body.code).toBe("validation_failed");
  });

  test("writes nothing in a dry run", async () => {
    const { publishSchedule, writeSchedule, readItems } =
      await arrangeFestival();
    const items = await publishSchedule([buildBreak("10:00")]);

    const { body } = await writeSchedule(
      [buildBreak("12:00", { title: "Lunch" })],
      "?dryRun=true",
    );

    expect(body).toMatchObject({
      added: [{ title: "Lunch" }],
      removed: [{ title: "Morning tea" }],
    });
    expect(await readItems()).toEqual(items);
  });

  test("emits nothing when the host writes back what it read", async () => {
    const { server, competition, section, entry, ...festival } =
      await arrangeFestival();
    const items = await festival.publishSchedule([
      buildHeading(section, "10:00"),
      buildCompetitor(entry, "10:00"),
      buildCompetitor(entry, "08:00", { kind: "rehearsal" }),
    ]);
    const readEvents = await recordEvents(server, competition.id);

    await festival.writeSchedule(items).expect(200);

    expect(await readEvents()).toEqual([]);
  });

  test("emits schedule:invalidate after a change", async () => {
    const { server, competition, publishSchedule, writeSchedule } =
      await arrangeFestival();
    await publishSchedule([buildBreak("10:00")]);
    const readEvents = await recordEvents(server, competition.id);

    await writeSchedule([buildBreak("10:30")]);

    expect(await readEvents()).toEqual([
      {
        name: "schedule:invalidate",
        payload: { competitionId: competition.id, revision: 3 },
      },
    ]);
  });

  test("names every invalid item at once", async () => {
    const { host, section, writeSchedule } = await arrangeFestival();
    const otherCompetition = await createPublishedCompetition(host);
    const otherSection = await createSection(host, otherCompetition.id);

    const { status, body } = await writeSchedule([
      buildHeading(otherSection, "09:00"),
      buildCompetitor(section, "09:00"),
      buildBreak("10:00", { title: null }),
      buildBreak("10:00", { currentStart: "2027-10-07T00:00:00Z" }),
      buildBreak("10:00", { eventDay: "2027-07-11" }),
    ]);

    expect(status).toBe(400);
    expect(body.details.issues.map(({ path }) => path)).toEqual([
      "items.0.refId",
      "items.1.refId",
      "items.2.title",
      "items.3.currentStart",
      "items.4.eventDay",
    ]);
  });

  test("keeps the stored schedule when one item is invalid", async () => {
    const { publishSchedule, writeSchedule, readItems } =
      await arrangeFestival();
    const items = await publishSchedule([buildBreak("10:00")]);

    await writeSchedule([
      buildBreak("11:00"),
      buildCompetitor({ id: "missing" }, "11:30"),
    ]).expect(400);

    expect(await readItems()).toEqual(items);
  });

  test("refuses more items than the limit", async () => {
    const { writeSchedule } = await arrangeFestival();

    const { body } = await writeSchedule(
      Array(MAX_SCHEDULE_ITEMS + 1).fill(buildBreak("10:00")),
    );

    expect(body.message).toContain("60000");
  });
});

describe("another host", () => {
  test("gets a 404 from every schedule route", async () => {
    const { server, competition, hostPath, publishSchedule } =
      await arrangeFestival();
    const [item] = await publishSchedule([buildBreak("10:00")]);
    const { client } = createTestHost(server);

    const responses = await Promise.all([
      client.get(hostPath),
      client.put(hostPath).send({ items: [] }),
      client.post(`${hostPath}/publication`),
      client.patch(`/host/schedule-items/${item.id}`).send({ title: "Lunch" }),
      client.post(`/host/schedule-items/${item.id}/shift`).send({ minutes: 5 }),
      client.get(`/host/competitions/${competition.id}/check-ins`),
    ]);

    expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(404));
  });
});

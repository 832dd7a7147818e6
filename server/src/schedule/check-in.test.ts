import { describe, expect, test } from "vitest";
import {
  createPaidEntry,
  createPerformer,
  createSection,
  createTestUser,
} from "../../test/support/factories.ts";
import {
  arrangeFestival,
  buildCompetitor,
  buildHeading,
  getVenueInstant,
  recordEvents,
  type Festival,
} from "../../test/support/schedule.ts";

async function arrangePerformance(time = "10:00") {
  const festival = await arrangeFestival();
  const [item] = await festival.publishSchedule([
    buildCompetitor(festival.entry, time, {
      competitorNumber: "43",
      durationSeconds: 180,
    }),
  ]);
  return { ...festival, item };
}

function checkInAt({ server, user, entry }: Festival, instant: string) {
  server.clock.setTime(instant);
  return user.client.post(`/entries/${entry.id}/check-in`);
}

async function readWindows({ user }: Festival) {
  return (await user.client.get("/check-in-windows")).body.items;
}

describe("GET /check-in-windows", () => {
  test("runs from two hours before the performance to the end of its day", async () => {
    const festival = await arrangePerformance();

    expect(await readWindows(festival)).toEqual([
      {
        entryId: festival.entry.id,
        opensAt: "2027-07-09T20:00:00.000Z",
        closesAt: "2027-07-10T12:00:00.000Z",
      },
    ]);
  });

  test.each([
    ["the same day", "2027-07-10", "06:00"],
    ["an earlier day", "2027-07-09", "08:00"],
  ])("with a rehearsal on %s", async (_label, date, expectedTime) => {
    const festival = await arrangeFestival();
    const currentStart = getVenueInstant("08:00", date);
    await festival.publishSchedule([
      { kind: "rehearsal", refId: festival.section.id, currentStart },
      buildCompetitor(festival.entry, "10:00"),
    ]);

    expect(await readWindows(festival)).toMatchObject([
      { opensAt: getVenueInstant(expectedTime) },
    ]);
  });

  test.each([
    [60, "08:00"],
    [-30, "07:30"],
  ])("after a shift of %i minutes opens at %s", async (minutes, time) => {
    const festival = await arrangePerformance();

    await festival.shiftStage(festival.item, minutes);

    expect(await readWindows(festival)).toMatchObject([
      { opensAt: getVenueInstant(time) },
    ]);
  });

  test("follows a performance that moves to the next day", async () => {
    const festival = await arrangePerformance();

    await festival.editItem(festival.item, {
      currentStart: getVenueInstant("14:00", "2027-07-11"),
    });

    expect(await readWindows(festival)).toMatchObject([
      { opensAt: getVenueInstant("12:00", "2027-07-11") },
    ]);
  });

  test("stays open for a performance that slips past midnight", async () => {
    const festival = await arrangePerformance("23:45");

    await festival.shiftStage(festival.item, 35);

    expect(await readWindows(festival)).toMatchObject([
      { closesAt: getVenueInstant("00:23", "2027-07-11") },
    ]);
  });

  test("uses the section's start when the entry has no time of its own", async () => {
    const festival = await arrangeFestival();

    await festival.publishSchedule([buildHeading(festival.section, "13:00")]);

    expect(await readWindows(festival)).toMatchObject([
      { opensAt: getVenueInstant("11:00") },
    ]);
  });

  test("has none for a draft schedule", async () => {
    const festival = await arrangeFestival();

    await festival.writeSchedule([buildCompetitor(festival.entry, "10:00")]);

    expect(await readWindows(festival)).toEqual([]);
  });

  test.each([
    [-30, ["schedule:bulk-update", "user:invalidate"]],
    [30, ["schedule:bulk-update"]],
  ])("a shift of %i minutes emits %j", async (minutes, expectedNames) => {
    const { server, competition, user, item, shiftStage } =
      await arrangePerformance();
    await server.advanceClock(0);
    const readEvents = await recordEvents(server, competition.id, user.token);

    await shiftStage(item, minutes);

    expect((await readEvents()).map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe("POST /entries/:id/check-in", () => {
  test("says when a closed window opens", async () => {
    const festival = await arrangePerformance();

    const { body } = await checkInAt(festival, getVenueInstant("07:59:59"));

    expect(body).toMatchObject({
      code: "check_in_not_open",
      details: { opensAt: "2027-07-09T20:00:00.000Z" },
    });
  });

  test("records the time from the instant that the window opens", async () => {
    const festival = await arrangePerformance();

    await checkInAt(festival, getVenueInstant("08:00"));

    const { body } = await festival.user.client.get(
      `/entries/${festival.entry.id}`,
    );
    expect(body.checkedInAt).toBe("2027-07-09T20:00:00.000Z");
  });

  test("is refused once the event day has ended", async () => {
    const festival = await arrangePerformance();

    const { body } = await checkInAt(
      festival,
      getVenueInstant("00:00", "2027-07-11"),
    );

    expect(body.code).toBe("check_in_not_open");
  });

  test("is refused for a scratched performance", async () => {
    const festival = await arrangePerformance();
    await festival.editItem(festival.item, { status: "cancelled" });

    const { body } = await checkInAt(festival, getVenueInstant("09:00"));

    expect(body.code).toBe("check_in_not_open");
  });

  test("is refused a second time", async () => {
    const festival = await arrangePerformance();
    await checkInAt(festival, getVenueInstant("09:00"));

    const { body } = await checkInAt(festival, getVenueInstant("09:01"));

    expect(body.code).toBe("already_checked_in");
  });

  test("includes only the same performer's entries whose window is open", async () => {
    const festival = await arrangeFestival();
    const { host, competition, user, performer, entry } = festival;
    const sister = await createPerformer(user, { name: "Ana Tane" });
    const [openEntry, laterEntry, sisterEntry] = await Promise.all(
      [performer, performer, sister].map(async ({ id }) =>
        createPaidEntry(user, await createSection(host, competition.id), {
          profileIds: [id],
        }),
      ),
    );
    await festival.publishSchedule([
      buildCompetitor(entry, "10:00"),
      buildCompetitor(sisterEntry, "10:15"),
      buildCompetitor(openEntry, "10:30"),
      buildCompetitor(laterEntry, "15:00"),
    ]);

    const { body } = await checkInAt(festival, getVenueInstant("09:00"));

    expect(body.entryIds).toEqual([entry.id, openEntry.id]);
  });

  test("is a 404 for another account", async () => {
    const festival = await arrangePerformance();
    const user = createTestUser(festival.server);

    const { status } = await checkInAt(
      { ...festival, user },
      getVenueInstant("09:00"),
    );

    expect(status).toBe(404);
  });

  test("shows in the host's list", async () => {
    const festival = await arrangePerformance();
    await checkInAt(festival, getVenueInstant("09:00"));

    const { body } = await festival.host.client.get(
      `/host/competitions/${festival.competition.id}/check-ins`,
    );

    expect(body.items).toMatchObject([
      {
        competitorNumber: "43",
        profileNames: ["Mia Tane"],
        checkedInAt: "2027-07-09T21:00:00.000Z",
      },
    ]);
  });
});

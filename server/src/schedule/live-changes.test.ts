import { describe, expect, test } from "vitest";
import {
  arrangeFestival,
  buildBreak,
  buildCompetitor,
  buildHeading,
  getVenueInstant,
  recordEvents,
} from "../../test/support/schedule.ts";
import { formatVenueTime } from "../http/format.ts";
import type { ScheduleItem } from "./schemas.ts";

function describeStarts(items: ScheduleItem[]) {
  return items.map(
    (item) =>
      `${formatVenueTime(item.currentStart, "Pacific/Auckland")} ${item.title}`,
  );
}

/** Items A, B and C on the main stage, ten minutes apart, and D in the studio. */
async function arrangeTwoStages() {
  const festival = await arrangeFestival();
  const [itemA, itemB, itemC, itemD] = await festival.publishSchedule([
    buildBreak("10:00", { title: "A" }),
    buildBreak("10:10", { title: "B" }),
    buildBreak("10:20", { title: "C" }),
    buildBreak("11:00", { title: "D", stageName: "Studio" }),
  ]);
  return { ...festival, itemA, itemB, itemC, itemD };
}

describe("PATCH /host/schedule-items/:id", () => {
  test("emits the item with both starts and the next revision", async () => {
    const { server, competition, itemA, editItem } = await arrangeTwoStages();
    const readEvents = await recordEvents(server, competition.id);

    await editItem(itemA, { currentStart: "2027-07-10T10:25:00+12:00" });

    expect(await readEvents()).toEqual([
      {
        name: "schedule:update",
        payload: {
          ...itemA,
          originalStart: "2027-07-09T22:00:00.000Z",
          currentStart: "2027-07-09T22:25:00.000Z",
          revision: 3,
        },
      },
    ]);
  });

  test("emits nothing for a draft", async () => {
    const { server, competition, writeSchedule, editItem } =
      await arrangeFestival();
    const { body } = await writeSchedule([buildBreak("10:00")]);
    const readEvents = await recordEvents(server, competition.id);

    await editItem(body.added[0], { title: "Lunch" }).expect(200);

    expect(await readEvents()).toEqual([]);
  });

  test("finishes the item that held the same stage", async () => {
    const { itemA, itemB, itemD, editItem, readItems } =
      await arrangeTwoStages();
    await editItem(itemA, { status: "on_stage" });
    await editItem(itemD, { status: "on_stage" });

    await editItem(itemB, { status: "on_stage" });

    expect((await readItems()).map((item) => item.status)).toEqual([
      "finished",
      "on_stage",
      "scheduled",
      "on_stage",
    ]);
  });

  test("moves an item to the event day of its new start", async () => {
    const { itemA, editItem } = await arrangeTwoStages();

    const { body } = await editItem(itemA, {
      currentStart: getVenueInstant("09:00", "2027-07-11"),
    });

    expect(body.eventDay).toBe("2027-07-11");
  });

  test("refuses a start outside the competition", async () => {
    const { itemA, editItem } = await arrangeTwoStages();

    const { body } = await editItem(itemA, {
      currentStart: getVenueInstant("09:00", "2027-07-12"),
    });

    expect(body.details.issues).toMatchObject([{ path: "currentStart" }]);
  });
});

describe("POST /host/schedule-items/:id/shift", () => {
  test("delays one stage from the item onward", async () => {
    const { itemB, shiftStage, readItems } = await arrangeTwoStages();

    await shiftStage(itemB, 20);

    expect(describeStarts(await readItems())).toEqual([
      "10:00 A",
      "10:30 B",
      "10:40 C",
      "11:00 D",
    ]);
  });

  test("emits one schedule:bulk-update", async () => {
    const { server, competition, itemB, itemC, shiftStage } =
      await arrangeTwoStages();
    const readEvents = await recordEvents(server, competition.id);

    await shiftStage(itemB, 20);

    expect(await readEvents()).toEqual([
      {
        name: "schedule:bulk-update",
        payload: {
          competitionId: competition.id,
          revision: 3,
          items: [
            { id: itemB.id, currentStart: "2027-07-09T22:30:00.000Z" },
            { id: itemC.id, currentStart: "2027-07-09T22:40:00.000Z" },
          ],
        },
      },
    ]);
  });

  test("keeps the running order when an advance overtakes earlier items", async () => {
    const { itemC, shiftStage, readItems } = await arrangeTwoStages();

    await shiftStage(itemC, -15);

    expect(describeStarts(await readItems())).toEqual([
      "10:00 A",
      "10:04 B",
      "10:05 C",
      "11:00 D",
    ]);
  });

  test("moves a section's heading with its first competitor", async () => {
    const { section, entry, publishSchedule, shiftStage } =
      await arrangeFestival();
    const [heading, performance] = await publishSchedule([
      buildHeading(section, "10:00"),
      buildCompetitor(entry, "10:00"),
    ]);

    const { body } = await shiftStage(performance, 5);

    expect(body.items).toMatchObject([
      { id: heading.id },
      { id: performance.id },
    ]);
  });

  test("leaves the next day in place, and a slip past midnight on its own day", async () => {
    const { publishSchedule, shiftStage, readItems } = await arrangeFestival();
    const sundayStart = getVenueInstant("09:00", "2027-07-11");
    const [awards] = await publishSchedule([
      buildBreak("23:45", { title: "Awards" }),
      buildBreak("09:00", { currentStart: sundayStart }),
    ]);

    await shiftStage(awards, 35);

    expect(await readItems()).toMatchObject([
      { eventDay: "2027-07-10", currentStart: "2027-07-10T12:20:00.000Z" },
      { eventDay: "2027-07-11", currentStart: sundayStart },
    ]);
  });
});

describe("the heartbeat", () => {
  test("carries the revision of a running competition", async () => {
    const { server, competition } = await arrangeTwoStages();
    const readEvents = await recordEvents(server, competition.id);
    server.clock.setTime(getVenueInstant("08:00"));

    await server.advanceClock(0);

    expect(await readEvents()).toEqual([
      {
        name: "schedule:heartbeat",
        payload: { competitionId: competition.id, revision: 2 },
      },
    ]);
  });
});

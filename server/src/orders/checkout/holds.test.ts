import { describe, expect, test } from "vitest";
import { postJson } from "../../../test/support/factories.ts";
import {
  arrangeCompetition,
  createEntrant,
  createHeldOrder,
  createPaidOrder,
  joinWaitlist,
  payOrder,
  readEntry,
  readOrder,
  readSection,
  requestOrder,
} from "../../../test/support/orders.ts";

describe("a hold", () => {
  test("still accepts a payment after 29 minutes", async () => {
    const { server, entrant, section } = await arrangeCompetition();
    const order = await createHeldOrder(entrant, [section]);
    await server.advanceClock(29);

    expect((await payOrder(entrant, order)).state).toBe("paid");
  });

  test("fails its order and withdraws its entries after 30 minutes", async () => {
    const { server, entrant, section } = await arrangeCompetition();
    const order = await createHeldOrder(entrant, [section]);

    await server.advanceClock(30);

    expect(await readOrder(entrant, order)).toMatchObject({
      state: "failed",
      entries: [{ status: "withdrawn", withdrawalReason: "hold_expired" }],
    });
  });

  test("refuses a payment once it is due, before any job has run", async () => {
    const { server, entrant, section } = await arrangeCompetition();
    const order = await createHeldOrder(entrant, [section]);
    server.clock.advance(30);

    await expect(payOrder(entrant, order)).rejects.toThrow("hold_expired");
  });

  test("leaves a draft that can be entered again", async () => {
    const { server, competition, entrant, section, addExtra } =
      await arrangeCompetition();
    const extras = [{ extraId: (await addExtra({})).id, qty: 2 }];
    const order = await createHeldOrder(entrant, [section], {
      entry: { title: "River Song", extras },
    });
    await server.advanceClock(30);

    const newOrder = await postJson(entrant.client, "/orders", {
      competitionId: competition.id,
      entries: (await readOrder(entrant, order)).draftEntries,
      replacesOrderId: order.id,
    });

    expect(newOrder).toMatchObject({
      totalMinor: 4500,
      entries: [{ title: "River Song" }],
    });
  });

  test("releases its capacity when the user cancels the order", async () => {
    const { server, entrant, section } = await arrangeCompetition({
      section: { capacity: 1 },
    });
    const order = await createHeldOrder(entrant, [section]);

    await postJson(entrant.client, `/orders/${order.id}/cancellation`);

    expect((await readSection(server, section)).remainingCapacity).toBe(1);
  });
});

describe("replacing a held order", () => {
  test("keeps the deadline and the ids of unchanged entries", async () => {
    const { server, entrant, section, addSection } = await arrangeCompetition();
    const order = await createHeldOrder(entrant, [section]);
    await server.advanceClock(20);

    const newOrder = await createHeldOrder(
      entrant,
      [section, await addSection()],
      {
        replacesOrderId: order.id,
      },
    );

    expect(newOrder.holdExpiresAt).toBe("2027-05-10T00:30:00.000Z");
    expect(newOrder.entries[0].id).toBe(order.entries[0].id);
  });

  test("lists neither the old order nor its dropped entry", async () => {
    const { entrant, section, addSection } = await arrangeCompetition();
    const order = await createHeldOrder(entrant, [section]);

    const newOrder = await createHeldOrder(entrant, [await addSection()], {
      replacesOrderId: order.id,
    });

    expect((await entrant.client.get("/orders")).body.items).toMatchObject([
      { id: newOrder.id },
    ]);
    expect((await entrant.client.get("/entries")).body.items).toMatchObject([
      { orderId: newOrder.id },
    ]);
  });

  test("keeps its capacity ahead of the waitlist", async () => {
    const { server, entrant, section } = await arrangeCompetition({
      section: { capacity: 1 },
    });
    const order = await createHeldOrder(entrant, [section]);
    const waitingEntrant = await createEntrant(server);
    const waitingEntry = await joinWaitlist(waitingEntrant, section);

    await createHeldOrder(entrant, [section], {
      replacesOrderId: order.id,
      entry: { title: "Encore" },
    });

    expect((await readEntry(waitingEntrant, waitingEntry)).status).toBe(
      "waitlisted",
    );
  });

  test("leaves the old order held when the new one is refused", async () => {
    const { entrant, section, addSection } = await arrangeCompetition();
    const order = await createHeldOrder(entrant, [section]);

    await requestOrder(entrant, [await addSection({ capacity: 0 })], {
      replacesOrderId: order.id,
    }).expect(409);

    expect((await readOrder(entrant, order)).entries[0].status).toBe("unpaid");
  });

  test("can change held entries after entries close", async () => {
    const { server, entrant, section } = await arrangeCompetition({
      competition: { entriesCloseAt: "2027-05-10T00:10:00.000Z" },
    });
    const order = await createHeldOrder(entrant, [section]);
    await server.advanceClock(15);

    const response = await requestOrder(entrant, [section], {
      replacesOrderId: order.id,
    });

    expect(response.status).toBe(201);
  });

  test("is refused once the order is paid", async () => {
    const { entrant, section, addSection } = await arrangeCompetition();
    const order = await createPaidOrder(entrant, [section]);

    const response = await requestOrder(entrant, [await addSection()], {
      replacesOrderId: order.id,
    });

    expect(response.body.code).toBe("invalid_state");
  });

  test("returns 404 for another account's order", async () => {
    const { server, entrant, section } = await arrangeCompetition();
    const order = await createHeldOrder(await createEntrant(server), [section]);

    const response = await requestOrder(entrant, [section], {
      replacesOrderId: order.id,
    });

    expect(response.status).toBe(404);
  });
});

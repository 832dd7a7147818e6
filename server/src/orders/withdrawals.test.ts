import { describe, expect, test } from "vitest";
import { postJson } from "../../test/support/factories.ts";
import {
  arrangeCompetition,
  createHeldOrder,
  createInvoicedOrder,
  createPaidOrder,
  joinWaitlist,
  payOrder,
  readEntry,
  readOrder,
  withdrawEntry,
  type Entrant,
} from "../../test/support/orders.ts";

const COMPETITION_START = "2027-07-08T12:00:00.000Z";

async function readPreview(entrant: Entrant, entry: { id: string }) {
  return (
    await entrant.client.get(`/entries/${entry.id}/withdrawal`).expect(200)
  ).body;
}

describe("the preview", () => {
  test("of a paid entry gives its share of the discounted total, and withdraws nothing", async () => {
    const { entrant, addSections, addCode } = await arrangeCompetition();
    await addCode({ percentOff: 10 });
    const { entries } = await createPaidOrder(entrant, await addSections(2), {
      codes: ["STUDIO10"],
    });

    const preview = await readPreview(entrant, entries[0]);

    expect(preview).toMatchObject({
      consequence: "refund_at_host_discretion",
      amountMinor: 2250,
    });
    expect((await readEntry(entrant, entries[0])).status).toBe("paid");
  });

  test.each([
    [
      1,
      { consequence: "cancels_order", amountMinor: 2500, outstandingMinor: 0 },
    ],
    [
      3,
      {
        consequence: "reduces_order",
        amountMinor: 2500,
        outstandingMinor: 5000,
      },
    ],
  ])(
    "of one of %i invoiced entries is %o",
    async (entryCount, expectedPreview) => {
      const { entrant, addSections } = await arrangeCompetition();
      const { entries } = await createInvoicedOrder(
        entrant,
        await addSections(entryCount),
      );

      expect(await readPreview(entrant, entries[0])).toMatchObject(
        expectedPreview,
      );
    },
  );

  test("of a waitlisted entry involves no money", async () => {
    const { entrant, section } = await arrangeCompetition({
      section: { capacity: 0 },
    });

    const preview = await readPreview(
      entrant,
      await joinWaitlist(entrant, section),
    );

    expect(preview).toMatchObject({
      consequence: "leaves_waitlist",
      amountMinor: 0,
    });
  });
});

describe("withdrawing", () => {
  test("is refused once the competition has started", async () => {
    const { server, entrant, section } = await arrangeCompetition();
    const { entries } = await createPaidOrder(entrant, [section]);
    server.clock.setTime(COMPETITION_START);

    await expect(withdrawEntry(entrant, entries[0])).rejects.toThrow(
      "competition_started",
    );
  });

  test("from a held order lowers what is charged", async () => {
    const { entrant, addSections } = await arrangeCompetition();
    const order = await createHeldOrder(entrant, await addSections(2));

    await withdrawEntry(entrant, order.entries[0]);

    expect(await payOrder(entrant, order)).toMatchObject({
      paidMinor: 2500,
      entries: [{ status: "withdrawn" }, { status: "paid" }],
    });
  });

  test("a paid entry twice lists it for the host once, with no refund due", async () => {
    const { host, competition, entrant, addSections } =
      await arrangeCompetition();
    const { entries } = await createPaidOrder(entrant, await addSections(2));

    await withdrawEntry(entrant, entries[0]);
    await withdrawEntry(entrant, entries[0]);

    const response = await host.client.get(
      `/host/competitions/${competition.id}/refunds`,
    );
    expect(response.body.items).toMatchObject([
      {
        withdrawnEntryIds: [entries[0].id],
        withdrawnMinor: 2500,
        refundDueMinor: 0,
      },
    ]);
  });
});

describe("a refund", () => {
  async function requestRefund(amountMinor: number) {
    const { host, entrant, section } = await arrangeCompetition();
    const order = await createPaidOrder(entrant, [section]);
    return (
      await host.client
        .post(`/host/orders/${order.id}/refunds`)
        .send({ amountMinor })
    ).body;
  }

  test("of part leaves the order paid", async () => {
    expect(await requestRefund(1000)).toMatchObject({
      state: "paid",
      refundedMinor: 1000,
    });
  });

  test("of everything makes the order refunded", async () => {
    expect((await requestRefund(2500)).state).toBe("refunded");
  });

  test("of more than was paid is refused", async () => {
    expect((await requestRefund(2501)).message).toBe(
      "amountMinor must be at most 2500, received 2501",
    );
  });
});

describe("extras added later", () => {
  async function arrangeExtras(createOrder: typeof createPaidOrder) {
    const { entrant, section, addExtra } = await arrangeCompetition();
    const extra = await addExtra({ name: "Video", priceMinor: 1500 });
    const [entry] = (await createOrder(entrant, [section])).entries;
    const orderExtras = () =>
      postJson(entrant.client, `/entries/${entry.id}/extras`, {
        extras: [{ extraId: extra.id, qty: 2 }],
      });
    return { entrant, entry, orderExtras };
  }

  test("are paid as their own order and listed on the entry", async () => {
    const { entrant, entry, orderExtras } =
      await arrangeExtras(createPaidOrder);

    const order = await payOrder(entrant, await orderExtras());

    expect(order).toMatchObject({ kind: "extras", paidMinor: 3000 });
    expect((await readEntry(entrant, entry)).extras).toMatchObject([
      { name: "Video", qty: 2, isPaid: true },
    ]);
  });

  test("are no longer owed once the entry is withdrawn", async () => {
    const { entrant, entry, orderExtras } =
      await arrangeExtras(createPaidOrder);
    const order = await payOrder(entrant, await orderExtras(), {
      method: "invoice",
    });

    await withdrawEntry(entrant, entry);

    expect(await readOrder(entrant, order)).toMatchObject({
      state: "failed",
      outstandingMinor: 0,
    });
  });

  test("are refused for an entry that is only held", async () => {
    const { orderExtras } = await arrangeExtras(createHeldOrder);

    await expect(orderExtras()).rejects.toThrow("invalid_state");
  });
});

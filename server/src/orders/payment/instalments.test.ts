import { describe, expect, test, vi } from "vitest";
import {
  arrangeCompetition,
  createEntrant,
  createHeldOrder,
  createPaidOrder,
  decideInstalment,
  listChargeAmounts,
  payOrder,
  readMessages,
  readOrder,
  requestOrder,
} from "../../../test/support/orders.ts";

const INSTALMENT = { method: "instalment" };

async function startInstalment(...input: Parameters<typeof createHeldOrder>) {
  return payOrder(input[0], await createHeldOrder(...input), INSTALMENT);
}

async function arrangeInstalment(
  ...overrides: Parameters<typeof arrangeCompetition>
) {
  const arranged = await arrangeCompetition(...overrides);
  return {
    ...arranged,
    order: await startInstalment(arranged.entrant, [arranged.section]),
  };
}

describe("within the hold", () => {
  test("opening the provider's page pays nothing", async () => {
    const { entrant, order } = await arrangeInstalment();

    await fetch(order.redirectUrl);

    expect(await readOrder(entrant, order)).toMatchObject({
      state: "pending",
      lastPaymentState: "pending",
    });
  });

  test("an approval pays the order when it is next read", async () => {
    const { entrant, order } = await arrangeInstalment();

    await decideInstalment(order, "approve");

    expect(await readOrder(entrant, order)).toMatchObject({
      state: "paid",
      method: "instalment",
      redirectUrl: null,
    });
  });

  test("an approval pays the order without the app", async () => {
    const { server, entrant, order } = await arrangeInstalment();
    await decideInstalment(order, "approve");

    await server.advanceClock(1);

    expect((await entrant.client.get("/entries")).body.items[0].status).toBe(
      "paid",
    );
  });

  test("a decline restarts the hold", async () => {
    const { server, entrant, order } = await arrangeInstalment();
    await server.advanceClock(10);

    await decideInstalment(order, "decline");

    expect(await readOrder(entrant, order)).toMatchObject({
      lastPaymentState: "declined",
      holdExpiresAt: "2027-05-10T00:40:00.000Z",
    });
  });

  test("an approval that the app has not seen stops an edit", async () => {
    const { entrant, section, order } = await arrangeInstalment();
    await decideInstalment(order, "approve");

    const response = await requestOrder(entrant, [section], {
      replacesOrderId: order.id,
    });

    expect(response.body.details.state).toBe("paid");
  });

  test("the order can still be read while the gateway is down", async () => {
    const { server, entrant, order } = await arrangeInstalment();
    vi.spyOn(server.payments, "getPaymentStatus").mockRejectedValue(
      new Error("ECONNRESET"),
    );

    expect((await readOrder(entrant, order)).state).toBe("pending");
  });
});

describe("after the browser is closed", () => {
  test("the hold expires on time", async () => {
    const { server, entrant, order } = await arrangeInstalment();

    await server.advanceClock(30);

    expect((await readOrder(entrant, order)).failureReason).toBe(
      "hold_expired",
    );
  });

  test("a card payment works, and the instalment can no longer be approved", async () => {
    const { server, entrant, order } = await arrangeInstalment();

    const paidOrder = await payOrder(entrant, order);
    await decideInstalment(order, "approve");

    expect(paidOrder.method).toBe("card");
    expect(listChargeAmounts(server)).toEqual([2500]);
  });

  test("a card is not charged when the instalment was already approved", async () => {
    const { server, entrant, order } = await arrangeInstalment();
    await decideInstalment(order, "approve");

    const paidOrder = await payOrder(entrant, order);

    expect(paidOrder.method).toBe("instalment");
    expect(listChargeAmounts(server)).toEqual([2500]);
  });

  test("money that still arrives twice is a refund due", async () => {
    const { server, entrant, order } = await arrangeInstalment();
    vi.spyOn(server.payments, "cancelPayment").mockResolvedValueOnce("pending");
    await payOrder(entrant, order);

    await decideInstalment(order, "approve");

    expect(await readOrder(entrant, order)).toMatchObject({
      paidMinor: 5000,
      refundDueMinor: 2500,
    });
  });
});

describe("an approval after the hold has expired", () => {
  test("confirms the two entries that fit, owes a refund for the third, and says so", async () => {
    const { server, entrant, addSections, addSection } =
      await arrangeCompetition();
    const smallSection = await addSection({ name: "Tap Solo", capacity: 1 });
    const order = await startInstalment(entrant, [
      ...(await addSections(2)),
      smallSection,
    ]);
    await server.advanceClock(31);
    await createPaidOrder(await createEntrant(server), [smallSection]);
    await decideInstalment(order, "approve");

    await server.advanceClock(1);

    expect(await readOrder(entrant, order)).toMatchObject({
      state: "paid",
      totalMinor: 5000,
      paidMinor: 7500,
      refundDueMinor: 2500,
      entries: [
        { status: "paid" },
        { status: "paid" },
        { status: "withdrawn" },
      ],
    });
    const [message] = await readMessages(entrant);
    expect(message.body).toMatch(
      /No longer available: Tap Solo.*refund of \$25\.00/,
    );
    expect(await server.readMail(entrant.email)).toHaveLength(1);
  });

  test("is all a refund due when the performer has entered again", async () => {
    const { server, entrant, section, order } = await arrangeInstalment();
    await server.advanceClock(31);
    await createPaidOrder(entrant, [section]);

    await decideInstalment(order, "approve");

    expect(await readOrder(entrant, order)).toMatchObject({
      state: "failed",
      refundDueMinor: 2500,
    });
  });

  test("does not charge a compulsory fee that another order has charged since", async () => {
    const { server, entrant, section, addSection, addExtra } =
      await arrangeCompetition();
    await addExtra({ priceMinor: 1000, chargeMode: "per_account" });
    const order = await startInstalment(entrant, [section]);
    await server.advanceClock(31);
    await createPaidOrder(entrant, [await addSection()]);

    await decideInstalment(order, "approve");

    expect(await readOrder(entrant, order)).toMatchObject({
      totalMinor: 2500,
      refundDueMinor: 1000,
    });
  });

  test("is all a refund due when its code has no use left", async () => {
    const { server, entrant, section, addCode } = await arrangeCompetition();
    const codes = [(await addCode({ percentOff: 10, maxUses: 1 })).code];
    const order = await startInstalment(entrant, [section], { codes });
    await server.advanceClock(31);
    await createPaidOrder(await createEntrant(server), [section], { codes });

    await decideInstalment(order, "approve");

    expect(await readOrder(entrant, order)).toMatchObject({
      state: "failed",
      refundDueMinor: 2250,
    });
  });

  test("is no longer possible after a day", async () => {
    const { server, order } = await arrangeInstalment();
    await server.advanceClock(24 * 60);

    await decideInstalment(order, "approve");

    expect(listChargeAmounts(server)).toEqual([]);
  });
});

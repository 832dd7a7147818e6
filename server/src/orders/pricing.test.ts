import { describe, expect, test } from "vitest";
import { createPerformer, postJson } from "../../test/support/factories.ts";
import {
  arrangeCompetition,
  createHeldOrder,
  createInvoicedOrder,
  createOrderBody,
  createPaidOrder,
  listChargeAmounts,
  payOrder,
  readOrder,
  requestOrder,
  withdrawEntry,
} from "../../test/support/orders.ts";
import { extractPdfText } from "../../test/support/pdf.ts";

const FAMILY_FEE = {
  name: "Family fee",
  priceMinor: 2500,
  chargeMode: "per_account",
};

describe("discounts", () => {
  test.each([
    [{ percentOff: 10 }, 3150, [3150], "$31.50"],
    [{ amountOffMinor: 3000 }, 500, [500], "$5.00"],
    [{ amountOffMinor: 5000 }, 0, [], "$0.00"],
  ])(
    "%o off a fee of 2500 and an extra of 1000 is %i in the quote, the charge and the receipt",
    async (reduction, expectedTotal, expectedCharges, expectedText) => {
      const { server, entrant, section, addExtra, addCode } =
        await arrangeCompetition();
      const extra = await addExtra({ priceMinor: 1000 });
      await addCode(reduction);
      const body = createOrderBody(entrant, [section], {
        entry: { extras: [{ extraId: extra.id, qty: 1 }] },
        codes: ["STUDIO10"],
      });

      const quote = await postJson(entrant.client, "/orders/quote", body);
      const order = await payOrder(
        entrant,
        await postJson(entrant.client, "/orders", body),
      );

      const receipt = await entrant.client.get(
        `/orders/${order.id}/receipt.pdf`,
      );
      expect(quote.totalMinor).toBe(expectedTotal);
      expect(listChargeAmounts(server)).toEqual(expectedCharges);
      expect(await extractPdfText(receipt.body)).toContain(
        `Total (NZD) ${expectedText}`,
      );
    },
  );

  test("rounds a percentage once, half up, and reports the included tax", async () => {
    const { entrant, addSections, addCode } = await arrangeCompetition();
    const sections = await addSections(3, { feeMinor: 1245 });
    await addCode({ percentOff: 10 });

    const order = await createHeldOrder(entrant, sections, {
      codes: ["STUDIO10"],
    });

    expect(order).toMatchObject({
      discountMinor: 374,
      totalMinor: 3361,
      taxMinor: 438,
      taxLabel: "GST",
    });
  });

  test("a zero total is paid at once", async () => {
    const { entrant, section } = await arrangeCompetition({
      section: { feeMinor: 0 },
    });

    const order = await createHeldOrder(entrant, [section]);

    expect(order).toMatchObject({
      state: "paid",
      entries: [{ status: "paid" }],
    });
  });
});

test("a host without a tax number shows no tax", async () => {
  const { entrant, section } = await arrangeCompetition({
    host: { taxNumber: null },
  });

  const order = await createHeldOrder(entrant, [section]);

  expect(order).toMatchObject({ taxMinor: 0, taxLabel: null });
});

test("a later change of fee does not change an order", async () => {
  const { host, entrant, section } = await arrangeCompetition();
  const order = await createHeldOrder(entrant, [section]);

  await host.client
    .patch(`/host/sections/${section.id}`)
    .send({ feeMinor: 9900 })
    .expect(200);

  expect((await readOrder(entrant, order)).totalMinor).toBe(2500);
});

describe("compulsory fees", () => {
  test("a festival order of 17 entries and a family fee totals 17600", async () => {
    const { entrant, addSections, addExtra } = await arrangeCompetition();
    await addExtra(FAMILY_FEE);
    const sister = await createPerformer(entrant, { name: "Ana Tane" });
    const pair = { minSize: 2, maxSize: 2 };
    const body = createOrderBody(
      entrant,
      await addSections(14, { feeMinor: 800 }),
    );
    const sharedSections = [
      ...(await addSections(2, { ...pair, kind: "duo", feeMinor: 1200 })),
      ...(await addSections(1, { ...pair, kind: "group", feeMinor: 1500 })),
    ];
    for (const { id } of sharedSections) {
      body.entries.push({
        sectionId: id,
        profileIds: [entrant.performer.id, sister.id],
      });
    }

    const order = await postJson(entrant.client, "/orders", body);

    expect(order).toMatchObject({ itemCount: 17, totalMinor: 17600 });
  });

  test("a later order has no family fee", async () => {
    const { entrant, section, addSection, addExtra } =
      await arrangeCompetition();
    await addExtra(FAMILY_FEE);
    await createPaidOrder(entrant, [section]);

    const order = await createHeldOrder(entrant, [
      await addSection({ feeMinor: 800 }),
    ]);

    expect(order.totalMinor).toBe(800);
  });

  test("a performer's fee is charged only for a performer who has not paid it", async () => {
    const { entrant, section, addSection, addExtra } =
      await arrangeCompetition();
    await addExtra({ priceMinor: 500, chargeMode: "per_performer" });
    await createPaidOrder(entrant, [section]);
    const sister = await createPerformer(entrant, { name: "Ana Tane" });
    const duo = await addSection({ kind: "duo", minSize: 2, maxSize: 2 });

    const order = await createHeldOrder(entrant, [duo], {
      entry: { profileIds: [entrant.performer.id, sister.id] },
    });

    expect(order.lines).toMatchObject([
      { kind: "entry" },
      { kind: "compulsory_fee", detail: "Ana Tane", amountMinor: 500 },
    ]);
  });

  test("further entries join the held order that carries the fee", async () => {
    const { entrant, section, addSection, addExtra } =
      await arrangeCompetition();
    await addExtra(FAMILY_FEE);
    const firstOrder = await createHeldOrder(entrant, [section]);

    const order = await createHeldOrder(entrant, [
      await addSection({ feeMinor: 800 }),
    ]);

    expect(order).toMatchObject({ itemCount: 2, totalMinor: 5800 });
    expect((await readOrder(entrant, firstOrder)).failureReason).toBe(
      "replaced",
    );
  });

  test("an expired order's fee is charged by the next order", async () => {
    const { server, entrant, section, addExtra } = await arrangeCompetition();
    await addExtra(FAMILY_FEE);
    await createHeldOrder(entrant, [section]);
    await server.advanceClock(30);

    const order = await createHeldOrder(entrant, [section]);

    expect(order.totalMinor).toBe(5000);
  });

  test("an invoice keeps its fee while the account has an entry in another order", async () => {
    const { entrant, section, addSection, addExtra } =
      await arrangeCompetition();
    await addExtra(FAMILY_FEE);
    const invoice = await createInvoicedOrder(entrant, [section]);
    await createPaidOrder(entrant, [await addSection()]);

    await withdrawEntry(entrant, invoice.entries[0]);

    expect((await readOrder(entrant, invoice)).lines).toMatchObject([
      { description: "Family fee" },
    ]);
  });

  test("a compulsory fee cannot be selected as an extra", async () => {
    const { entrant, section, addExtra } = await arrangeCompetition();
    const fee = await addExtra(FAMILY_FEE);

    const response = await requestOrder(entrant, [section], {
      entry: { extras: [{ extraId: fee.id, qty: 1 }] },
    });

    expect(response.body).toMatchObject({
      code: "validation_failed",
      details: { entryIndex: 0 },
    });
  });
});

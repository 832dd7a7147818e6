import { setTimeout } from "node:timers/promises";
import { describe, expect, test, vi } from "vitest";
import {
  APPROVED_CARD,
  arrangeCompetition,
  createHeldOrder,
  DECLINED_CARD,
  listChargeAmounts,
  payOrder,
  readOrder,
  requestOrder,
} from "../../../test/support/orders.ts";
import {
  createClient,
  startTestServer,
  type TestServer,
} from "../../../test/support/server.ts";
import { invoiceOnlyGateway } from "../../payments/invoice-only-gateway.ts";

async function arrangeOrder(
  ...overrides: Parameters<typeof arrangeCompetition>
) {
  const arranged = await arrangeCompetition(...overrides);
  const order = await createHeldOrder(arranged.entrant, [arranged.section]);
  return {
    ...arranged,
    order,
    requestPayment: (body: object, key = "key") =>
      arranged.entrant.client
        .post(`/orders/${order.id}/payments`)
        .set("Idempotency-Key", key)
        .send(body),
  };
}

/** The gateway's next call never answers, either before or after it takes the money. */
function simulateTimeout(
  { context, payments }: TestServer,
  { isCharged }: { isCharged: boolean },
) {
  const { createPayment } = payments;
  payments.timeoutMs = 50;
  context.logger.level = "silent";
  vi.spyOn(payments, "createPayment").mockImplementationOnce(
    async (...input) => {
      if (isCharged) await createPayment(...input);
      return new Promise(() => {});
    },
  );
}

describe("an approved card", () => {
  test("pays the order and its entries", async () => {
    const { requestPayment } = await arrangeOrder();

    const response = await requestPayment(APPROVED_CARD);

    expect(response.body).toMatchObject({
      state: "paid",
      method: "card",
      paidMinor: 2500,
      receiptNumber: "REC-000001",
      entries: [{ status: "paid", holdExpiresAt: null }],
    });
  });

  test("is confirmed by email", async () => {
    const { server, entrant, requestPayment } = await arrangeOrder();

    await requestPayment(APPROVED_CARD);

    const [mail] = await server.readMail(entrant.email);
    expect(mail?.text).toContain("Lyrical Solo · Mia Tane: $25.00");
  });

  test("is charged once for four taps with one key and a fifth from another phone", async () => {
    const { server, requestPayment } = await arrangeOrder();
    const { createPayment } = server.payments;
    // The delay makes all five requests overlap the first charge.
    vi.spyOn(server.payments, "createPayment").mockImplementation(
      async (...input) => {
        await setTimeout(100);
        return createPayment(...input);
      },
    );

    const responses = await Promise.all(
      ["a", "a", "a", "a", "b"].map((key) =>
        requestPayment(APPROVED_CARD, key),
      ),
    );

    expect(responses.map(({ body }) => body.state)).toEqual(
      Array(5).fill("paid"),
    );
    expect(listChargeAmounts(server)).toEqual([2500]);
  });
});

describe("a declined card", () => {
  test("restarts the hold once", async () => {
    const { server, requestPayment } = await arrangeOrder();
    await server.advanceClock(20);
    await requestPayment(DECLINED_CARD, "first");
    await server.advanceClock(20);

    const response = await requestPayment(DECLINED_CARD, "second");

    expect(response.body).toMatchObject({
      code: "payment_declined",
      details: { holdExpiresAt: "2027-05-10T00:50:00.000Z" },
    });
  });

  test("can be followed by another card", async () => {
    const { requestPayment } = await arrangeOrder();
    await requestPayment(DECLINED_CARD, "first");

    expect((await requestPayment(APPROVED_CARD, "second")).body.state).toBe(
      "paid",
    );
  });

  test("is declined again for the same key, without a second call", async () => {
    const { server, requestPayment } = await arrangeOrder();
    await requestPayment(DECLINED_CARD);
    const createPayment = vi.spyOn(server.payments, "createPayment");

    const response = await requestPayment(DECLINED_CARD);

    expect(response.status).toBe(402);
    expect(createPayment).not.toHaveBeenCalled();
  });

  test("keeps its key from being used for another card", async () => {
    const { requestPayment } = await arrangeOrder();
    await requestPayment(DECLINED_CARD);

    expect((await requestPayment(APPROVED_CARD)).body.code).toBe(
      "idempotency_key_reused",
    );
  });
});

describe("a gateway that times out", () => {
  test("gives a clear error and keeps the hold", async () => {
    const { server, entrant, order, requestPayment } = await arrangeOrder();
    simulateTimeout(server, { isCharged: false });

    const response = await requestPayment(APPROVED_CARD);

    expect(response.body.code).toBe("payment_gateway_unavailable");
    expect((await readOrder(entrant, order)).entries[0].status).toBe("unpaid");
  });

  test.each([
    [true, "key"],
    [true, "new key"],
    [false, "key"],
    [false, "new key"],
  ])(
    "with isCharged %s, charges once after a retry with the %s",
    async (isCharged, retryKey) => {
      const { server, requestPayment } = await arrangeOrder();
      simulateTimeout(server, { isCharged });
      await requestPayment(APPROVED_CARD, "key");

      const response = await requestPayment(APPROVED_CARD, retryKey);

      expect(response.body.state).toBe("paid");
      expect(listChargeAmounts(server)).toEqual([2500]);
    },
  );

  test("blocks another charge and an edit while the outcome stays unknown", async () => {
    const { server, entrant, section, order, requestPayment } =
      await arrangeOrder();
    simulateTimeout(server, { isCharged: false });
    vi.spyOn(server.payments, "cancelPayment").mockResolvedValue("pending");
    await requestPayment(APPROVED_CARD, "first");

    const payment = await requestPayment(APPROVED_CARD, "second");
    const edit = await requestOrder(entrant, [section], {
      replacesOrderId: order.id,
    });

    expect([payment.body.code, edit.body.code]).toEqual([
      "payment_in_progress",
      "payment_in_progress",
    ]);
  });
});

test("a server that stops between the charge and its commit records one payment after a restart", async () => {
  const { server, host, order, requestPayment } = await arrangeOrder();
  simulateTimeout(server, { isCharged: true });
  await requestPayment(APPROVED_CARD);
  await server.stop();

  const restarted = await startTestServer({
    dataDirectory: server.context.config.dataDirectory,
  });
  await restarted.advanceClock(1);

  const response = await createClient(restarted.url, host.key).get(
    `/host/orders/${order.id}`,
  );
  expect(response.body).toMatchObject({
    state: "paid",
    receiptNumber: "REC-000001",
    payments: [{ state: "succeeded", amountMinor: 2500 }],
  });
  expect(listChargeAmounts(restarted)).toEqual([2500]);
});

describe("offered methods", () => {
  const production = {
    server: { overrides: { paymentGateway: invoiceOnlyGateway } },
  };

  test("the production gateway offers invoices alone", async () => {
    const { order } = await arrangeOrder(production);

    expect(order.offeredMethods).toEqual(["invoice"]);
  });

  test.each([APPROVED_CARD, { method: "instalment" }])(
    "the production gateway refuses %o",
    async (body) => {
      const { requestPayment } = await arrangeOrder(production);

      expect((await requestPayment(body)).body.code).toBe(
        "payment_method_unavailable",
      );
    },
  );

  test("the production gateway issues an invoice", async () => {
    const { entrant, order } = await arrangeOrder(production);

    expect(
      (await payOrder(entrant, order, { method: "invoice" })).invoiceNumber,
    ).toBe("INV-000001");
  });

  test("a method that the host does not allow is refused", async () => {
    const { requestPayment } = await arrangeOrder({
      competition: { paymentMethods: ["invoice"] },
    });

    expect((await requestPayment(APPROVED_CARD)).body.details).toEqual({
      offeredMethods: ["invoice"],
    });
  });

  test("a card payment needs a token", async () => {
    const { requestPayment } = await arrangeOrder();

    const response = await requestPayment({ method: "card" });

    expect(response.body.message).toBe(
      "cardToken is required when method is card",
    );
  });
});

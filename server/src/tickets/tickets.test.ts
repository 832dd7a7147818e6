import { describe, expect, test } from "vitest";
import {
  createTestHost,
  createTestUser,
  postJson,
  type TestUser,
} from "../../test/support/factories.ts";
import {
  arrangeCompetition,
  decideInstalment,
  payOrder,
  readOrder,
} from "../../test/support/orders.ts";
import { extractPdfPages } from "../../test/support/pdf.ts";

async function arrangeTickets(
  overrides: { ticketType?: object; competition?: object } = {},
) {
  const arranged = await arrangeCompetition({
    competition: { ticketsEnabled: true, ...overrides.competition },
  });
  const { server, host, competition, entrant } = arranged;
  const ticketType = await arranged.addTicketType(overrides.ticketType);

  function requestTickets(
    qty: number,
    user: TestUser = entrant,
    replacesOrderId?: string,
  ) {
    return user.client.post("/ticket-orders").send({
      competitionId: competition.id,
      tickets: [{ ticketTypeId: ticketType.id, qty }],
      replacesOrderId,
    });
  }

  return {
    ...arranged,
    ticketType,
    requestTickets,
    buyTickets: async (qty: number) =>
      payOrder(entrant, (await requestTickets(qty)).body),
    listTickets: async () => (await entrant.client.get("/tickets")).body.items,
    readOffer: async () =>
      (await server.guest.get(`/competitions/${competition.id}/ticket-types`))
        .body,
    redeem: (qrPayload: string, client = host.client) =>
      client
        .post(`/host/competitions/${competition.id}/ticket-redemptions`)
        .send({ qrPayload }),
  };
}

describe("buying", () => {
  test("payment issues one ticket with its own code for each admission", async () => {
    const { buyTickets, listTickets } = await arrangeTickets();

    const order = await buyTickets(2);

    const tickets = await listTickets();
    expect(order).toMatchObject({
      kind: "tickets",
      itemCount: 2,
      paidMinor: 3000,
    });
    expect(tickets).toMatchObject([
      { type: "Adult day pass" },
      { type: "Adult day pass" },
    ]);
    expect(tickets[0].qrPayload).not.toBe(tickets[1].qrPayload);
  });

  test("an invoice issues nothing until the host records its payment", async () => {
    const { host, entrant, requestTickets, listTickets } =
      await arrangeTickets();
    const order = await payOrder(entrant, (await requestTickets(1)).body, {
      method: "invoice",
    });
    const unpaidTickets = await listTickets();

    await postJson(host.client, `/host/orders/${order.id}/payments`);

    expect([unpaidTickets.length, (await listTickets()).length]).toEqual([
      0, 1,
    ]);
  });

  test("20 concurrent orders of 2 against a capacity of 11 give 5 holds", async () => {
    const { server, requestTickets, readOffer } = await arrangeTickets({
      ticketType: { capacity: 11 },
    });

    const responses = await Promise.all(
      Array.from({ length: 20 }, () =>
        requestTickets(2, createTestUser(server)),
      ),
    );

    expect(
      responses.filter(({ body }) => body.code === "tickets_sold_out"),
    ).toHaveLength(15);
    expect((await readOffer()).items[0].remainingCapacity).toBe(1);
  });

  test("an expired hold returns its capacity", async () => {
    const { server, requestTickets, readOffer } = await arrangeTickets();
    await requestTickets(5);

    await server.advanceClock(30);

    expect((await readOffer()).items[0].remainingCapacity).toBe(100);
  });

  test("a replacement can take the capacity that its order holds", async () => {
    const { entrant, requestTickets } = await arrangeTickets({
      ticketType: { capacity: 3 },
    });
    const order = (await requestTickets(2)).body;

    expect((await requestTickets(3, entrant, order.id)).body.itemCount).toBe(3);
  });

  test.each([
    [0, { state: "paid", refundDueMinor: 0 }],
    [1, { state: "failed", refundDueMinor: 3000 }],
  ])(
    "a late payment for 2 of 2 tickets, after %i was taken, gives %o",
    async (takenCount, expectedOrder) => {
      const { server, entrant, requestTickets } = await arrangeTickets({
        ticketType: { capacity: 2 },
      });
      const order = await payOrder(entrant, (await requestTickets(2)).body, {
        method: "instalment",
      });
      await server.advanceClock(31);
      if (takenCount > 0)
        await requestTickets(takenCount, createTestUser(server));

      await decideInstalment(order, "approve");

      expect(await readOrder(entrant, order)).toMatchObject(expectedOrder);
    },
  );

  test("a late payment of a deleted account is all a refund due", async () => {
    const { server, host, entrant, requestTickets } = await arrangeTickets();
    const order = await payOrder(entrant, (await requestTickets(2)).body, {
      method: "instalment",
    });
    await server.advanceClock(31);
    await entrant.client.delete("/me");

    await decideInstalment(order, "approve");

    await server.advanceClock(0);
    const { body } = await host.client.get(`/host/orders/${order.id}`);
    expect(body).toMatchObject({ state: "failed", refundDueMinor: 3000 });
  });

  test.each([
    [50, undefined],
    [51, { limitName: "unpaidTickets", limit: 50 }],
  ])(
    "holding %i tickets gives the details %o",
    async (ticketCount, expectedDetails) => {
      const { requestTickets } = await arrangeTickets();
      await requestTickets(30);

      expect((await requestTickets(ticketCount - 30)).body.details).toEqual(
        expectedDetails,
      );
    },
  );

  test("is refused where tickets are not enabled", async () => {
    const { requestTickets } = await arrangeTickets({
      competition: { ticketsEnabled: false },
    });

    expect((await requestTickets(1)).body.code).toBe("tickets_unavailable");
  });

  test("is refused after the competition has ended", async () => {
    const { server, competition, requestTickets } = await arrangeTickets();
    server.clock.setTime(competition.endsAt);

    expect((await requestTickets(1)).body.code).toBe("tickets_unavailable");
  });
});

describe("redeeming", () => {
  async function arrangeTicket() {
    const arranged = await arrangeTickets();
    const order = await arranged.buyTickets(1);
    const [{ qrPayload }] = await arranged.listTickets();
    return { ...arranged, order, qrPayload };
  }

  test("two concurrent redemptions of one ticket admit it once", async () => {
    const { redeem, qrPayload } = await arrangeTicket();

    const responses = await Promise.all([redeem(qrPayload), redeem(qrPayload)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("a typed code ignores case and spaces", async () => {
    const { redeem, qrPayload } = await arrangeTicket();

    const response = await redeem(
      qrPayload.toLowerCase().replace(/.{4}/g, "$& "),
    );

    expect(response.body.usedAt).toBe("2027-05-10T00:00:00.000Z");
  });

  test("a fully refunded ticket is not admitted", async () => {
    const { host, order, redeem, qrPayload } = await arrangeTicket();
    await postJson(host.client, `/host/orders/${order.id}/refunds`, {
      amountMinor: 1500,
    });

    expect((await redeem(qrPayload)).status).toBe(404);
  });

  test("another host gets a 404", async () => {
    const { server, redeem, qrPayload } = await arrangeTicket();

    expect(
      (await redeem(qrPayload, createTestHost(server).client)).status,
    ).toBe(404);
  });
});

describe("PATCH /host/ticket-types/:id", () => {
  test.each([
    [2, 200],
    [1, 409],
  ])(
    "with 2 sold, a capacity of %i gives status %i",
    async (capacity, expectedStatus) => {
      const { host, ticketType, buyTickets } = await arrangeTickets();
      await buyTickets(2);

      const response = await host.client
        .patch(`/host/ticket-types/${ticketType.id}`)
        .send({ capacity });

      expect(response.status).toBe(expectedStatus);
    },
  );

  test("returns 404 to another host", async () => {
    const { server, ticketType } = await arrangeTickets();

    const response = await createTestHost(server)
      .client.patch(`/host/ticket-types/${ticketType.id}`)
      .send({});

    expect(response.status).toBe(404);
  });
});

describe("GET /competitions/:id/tickets.pdf", () => {
  test("has a page for each ticket, with the buyer's name in any script", async () => {
    const displayName = "Māia Tāne, Siân Glyndŵr, 陈美玲, 김하늘";
    const { entrant, competition, buyTickets } = await arrangeTickets();
    await entrant.client.patch("/me").send({ displayName }).expect(200);
    await buyTickets(2);

    const response = await entrant.client.get(
      `/competitions/${competition.id}/tickets.pdf`,
    );

    const expectedPage = expect.stringContaining(displayName);
    expect(await extractPdfPages(response.body)).toEqual([
      expectedPage,
      expectedPage,
    ]);
  });

  test("returns 404 to another account", async () => {
    const { server, competition, buyTickets } = await arrangeTickets();
    await buyTickets(1);

    const response = await createTestUser(server).client.get(
      `/competitions/${competition.id}/tickets.pdf`,
    );

    expect(response.status).toBe(404);
  });
});

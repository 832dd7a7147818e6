import fc from "fast-check";
import { expect, test } from "vitest";
import { listOrderViolations } from "../../test/support/order-invariants.ts";
import {
  APPROVED_CARD,
  arrangeCompetition,
  createEntrant,
  createPaidOrder,
  decideInstalment,
  DECLINED_CARD,
  requestOrder,
} from "../../test/support/orders.ts";

const ENTRANT_COUNT = 4;
const SECTION_COUNT = 3;

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...([
      "order",
      "order",
      "order",
      "replace",
      "pay",
      "pay",
      "pay",
      "decide",
    ] as const),
    ...([
      "waitlist",
      "waitlist",
      "accept",
      "accept",
      "withdraw",
      "transfer",
      "cancel",
      "wait",
    ] as const),
  ),
  entrantIndex: fc.nat(ENTRANT_COUNT - 1),
  sectionIndexes: fc.uniqueArray(fc.nat(SECTION_COUNT - 1), {
    minLength: 1,
    maxLength: 2,
  }),
  choice: fc.nat(59),
});
type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function arrangeScenario() {
  const { server, host, addSections, addCode, addExtra } =
    await arrangeCompetition({
      competition: {
        startDate: "2027-10-09",
        endDate: "2027-10-11",
        entriesCloseAt: "2027-10-01T00:00:00Z",
      },
    });
  await addCode({ percentOff: 15, maxUses: 2 });
  await addExtra({ priceMinor: 500, chargeMode: "per_account" });
  return {
    server,
    host,
    sections: await addSections(SECTION_COUNT, { capacity: 1, feeMinor: 1245 }),
    entrants: await Promise.all(
      Array.from({ length: ENTRANT_COUNT }, () => createEntrant(server)),
    ),
    redirectedOrders: [] as { redirectUrl: string }[],
  };
}

/** Returns the response, or nothing when the step has no record to act on. */
async function runStep(
  scenario: Awaited<ReturnType<typeof arrangeScenario>>,
  step: Step,
) {
  const { server, host, redirectedOrders } = scenario;
  const entrant = scenario.entrants[step.entrantIndex]!;
  const { client } = entrant;
  const sections = step.sectionIndexes.map((index) => scenario.sections[index]);
  const choose = <Item>(items: Item[]) => items[step.choice % items.length];
  const codes = choose([[], ["STUDIO10"]]);

  async function chooseRecord(
    path: string,
    isSuitable: (record: Record<string, string>) => boolean,
  ) {
    return choose<{ id: string }>(
      (await client.get(path)).body.items.filter(isSuitable),
    );
  }
  const choosePendingOrder = () =>
    chooseRecord("/orders", ({ state }) => state === "pending");

  switch (step.action) {
    case "order":
      return requestOrder(entrant, sections, { codes });
    case "replace": {
      const order = await choosePendingOrder();
      return (
        order &&
        requestOrder(entrant, sections, { codes, replacesOrderId: order.id })
      );
    }
    case "pay": {
      const order = await choosePendingOrder();
      if (!order) return undefined;
      const instalment = { method: "instalment" };
      const response = await client
        .post(`/orders/${order.id}/payments`)
        .send(
          choose([
            APPROVED_CARD,
            instalment,
            instalment,
            DECLINED_CARD,
            { method: "invoice" },
          ]),
        );
      if (response.body.redirectUrl) redirectedOrders.push(response.body);
      return response;
    }
    case "decide": {
      const order = redirectedOrders.shift();
      if (!order) return undefined;
      await server.advanceClock(choose([0, 31])!);
      await decideInstalment(
        order,
        choose(["approve", "approve", "decline"] as const)!,
      );
      return server.advanceClock(0);
    }
    case "waitlist":
      return client
        .post(`/sections/${sections[0].id}/waitlist`)
        .send({ profileIds: [entrant.performer.id], codes });
    case "accept": {
      const entry = await chooseRecord(
        "/entries",
        ({ status }) => status === "invited",
      );
      return entry && client.post(`/entries/${entry.id}/invite/acceptance`);
    }
    case "withdraw": {
      const entry = await chooseRecord(
        "/entries",
        ({ status }) => status !== "withdrawn",
      );
      return entry && client.post(`/entries/${entry.id}/withdrawal`);
    }
    case "transfer": {
      const order = await chooseRecord(
        "/orders",
        ({ invoiceNumber }) => invoiceNumber !== null,
      );
      return (
        order &&
        host.client
          .post(`/host/orders/${order.id}/payments`)
          .send({ amountMinor: choose([900, 1745, 4000]) })
      );
    }
    case "cancel": {
      const order = await chooseRecord(
        "/orders",
        ({ state }) => state !== "failed",
      );
      return order && host.client.post(`/host/orders/${order.id}/cancellation`);
    }
    case "wait":
      return server.advanceClock(choose([10, 31, 49 * 60])!);
  }
}

test("random orders, payments, withdrawals, invites and clock jumps break no rule", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: 80,
    maxLength: 80,
  });

  await fc.assert(
    fc.asyncProperty(fc.noBias(stepsArbitrary), async (steps) => {
      const scenario = await arrangeScenario();
      for (const step of steps) {
        const response = await runStep(scenario, step);
        expect(response?.status ?? 200).toBeLessThan(500);
        expect(listOrderViolations(scenario.server)).toEqual([]);
      }
      await scenario.server.stop();
    }),
    { seed: 20270709, numRuns: 8, endOnFailure: true },
  );
});

test("the rules detect an oversold section and an unrecorded charge", async () => {
  const { server, entrant, section } = await arrangeCompetition();
  await createPaidOrder(entrant, [section]);

  server.context.database.connection.exec(
    "UPDATE sections SET capacity = 0; DELETE FROM payments",
  );

  expect(listOrderViolations(server)).toEqual([
    "occupied capacity exceeds capacity",
    "payments do not sum to paidMinor",
    "gateway charges differ from recorded payments",
  ]);
});

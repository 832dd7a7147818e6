import { describe, expect, test } from "vitest";
import { createTestHost, postJson } from "../../../test/support/factories.ts";
import {
  arrangeCompetition,
  createEntrant,
  createHeldOrder,
  createOrderBody,
  requestOrder,
} from "../../../test/support/orders.ts";
import { TEST_NOW } from "../../../test/support/server.ts";

const LATE_CLOSE_AT = "2027-06-11T05:00:00.000Z";

describe("the entry window", () => {
  test.each([
    ["2027-05-01T06:59:59.999Z", [], "entries_not_open"],
    ["2027-05-01T06:59:59.999Z", ["LATE"], "entries_not_open"],
    ["2027-05-01T06:59:59.999Z", ["EARLY"], undefined],
    ["2027-05-01T07:00:00.000Z", [], undefined],
    ["2027-06-04T05:00:00.000Z", [], "late_code_required"],
    ["2027-06-04T05:00:00.000Z", ["LATE"], undefined],
    [LATE_CLOSE_AT, ["LATE"], "entries_closed"],
  ])(
    "at %s with codes %j gives the error %s",
    async (instant, codes, expectedCode) => {
      const { server, entrant, section, addCode } = await arrangeCompetition({
        competition: { lateCloseAt: LATE_CLOSE_AT },
      });
      await addCode({ code: "EARLY", kind: "early" });
      await addCode({ code: "LATE", kind: "late" });
      server.clock.setTime(instant);

      const response = await requestOrder(entrant, [section], { codes });

      expect(response.body.code).toBe(expectedCode);
    },
  );

  test.each([
    ["/orders/quote", 200],
    ["/orders", 409],
  ])(
    "%s with ignoreEntryWindow gives status %i before entries open",
    async (path, expectedStatus) => {
      const { server, entrant, section } = await arrangeCompetition();
      server.clock.setTime("2027-04-30T00:00:00.000Z");

      const response = await entrant.client
        .post(path)
        .send(createOrderBody(entrant, [section], { ignoreEntryWindow: true }));

      expect(response.status).toBe(expectedStatus);
    },
  );

  test("editing a held order cannot drop the code that admitted it", async () => {
    const { server, entrant, section, addCode } = await arrangeCompetition();
    await addCode({ code: "EARLY", kind: "early", maxUses: 1 });
    server.clock.setTime("2027-04-30T00:00:00.000Z");
    const order = await createHeldOrder(entrant, [section], {
      codes: ["EARLY"],
    });

    const newOrder = await createHeldOrder(entrant, [section], {
      replacesOrderId: order.id,
    });

    expect(newOrder.codes).toMatchObject([{ code: "EARLY" }]);
  });
});

describe("POST /competitions/:id/code-checks", () => {
  async function checkCodes(hostCodes: object[], codes: string[]) {
    const { competition, entrant, addCode } = await arrangeCompetition();
    for (const hostCode of hostCodes) await addCode(hostCode);
    const response = await entrant.client
      .post(`/competitions/${competition.id}/code-checks`)
      .send({ codes });
    return response.body;
  }

  test("ignores case, surrounding spaces and repeats", async () => {
    const body = await checkCodes(
      [{ code: "Studio10", percentOff: 10 }],
      [" studio10 ", "STUDIO10"],
    );

    expect(body.items).toMatchObject([{ code: "STUDIO10", percentOff: 10 }]);
  });

  test.each([
    [{ code: "OTHER" }, "code_invalid"],
    [{ validTo: TEST_NOW }, "code_expired"],
    [{ validFrom: "2027-05-11T00:00:00Z" }, "code_expired"],
    [{ maxUses: 0 }, "code_exhausted"],
  ])(
    "refuses STUDIO10, given the code %o, with %s",
    async (hostCode, expectedCode) => {
      const body = await checkCodes([hostCode], ["STUDIO10"]);

      expect(body).toMatchObject({
        code: expectedCode,
        details: { code: "STUDIO10" },
      });
    },
  );

  test.each([
    [{ kind: "early" }, { kind: "discount", percentOff: 10 }, undefined],
    [{ kind: "early" }, { kind: "late" }, "two_access_codes"],
    [{ percentOff: 5 }, { percentOff: 10 }, "two_discount_codes"],
    [
      { kind: "early", amountOffMinor: 100 },
      { percentOff: 10 },
      "two_reductions",
    ],
  ])(
    "%o with %o gives the reason %s",
    async (first, second, expectedReason) => {
      const body = await checkCodes(
        [
          { code: "A", ...first },
          { code: "B", ...second },
        ],
        ["A", "B"],
      );

      expect(body.details?.reason).toBe(expectedReason);
    },
  );
});

test("an account that guesses 200 wrong codes is rate-limited", async () => {
  const { competition, entrant } = await arrangeCompetition();
  const guessCode = () =>
    entrant.client
      .post(`/competitions/${competition.id}/code-checks`)
      .send({ codes: ["GUESS"] });
  for (let index = 0; index < 200; index += 1) await guessCode().expect(400);

  expect((await guessCode()).status).toBe(429);
});

describe("a code with one use", () => {
  const codes = ["STUDIO10"];

  async function arrangeSingleUse() {
    const arranged = await arrangeCompetition();
    await arranged.addCode({ percentOff: 10, maxUses: 1 });
    return arranged;
  }

  test("goes to one of ten concurrent orders", async () => {
    const { server, section } = await arrangeSingleUse();
    const entrants = await Promise.all(
      Array.from({ length: 10 }, () => createEntrant(server)),
    );

    const responses = await Promise.all(
      entrants.map((entrant) => requestOrder(entrant, [section], { codes })),
    );

    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
  });

  test("is returned when the hold expires", async () => {
    const { server, entrant, section } = await arrangeSingleUse();
    await createHeldOrder(await createEntrant(server), [section], { codes });
    await server.advanceClock(30);

    expect(
      (await createHeldOrder(entrant, [section], { codes })).totalMinor,
    ).toBe(2250);
  });

  test("passes to the order that replaces its own", async () => {
    const { host, competition, entrant, section } = await arrangeSingleUse();
    const order = await createHeldOrder(entrant, [section], { codes });

    await createHeldOrder(entrant, [section], {
      codes,
      replacesOrderId: order.id,
    });

    const response = await host.client.get(
      `/host/competitions/${competition.id}/codes`,
    );
    expect(response.body.items[0].useCount).toBe(1);
  });
});

describe("the host's codes", () => {
  test.each([
    [{ code: " studio10" }, "duplicate_record"],
    [{ code: "B", percentOff: 10, amountOffMinor: 100 }, "validation_failed"],
    [
      { code: "B", validFrom: TEST_NOW, validTo: TEST_NOW },
      "validation_failed",
    ],
  ])("%o is refused with %s", async (input, expectedCode) => {
    const { addCode } = await arrangeCompetition();
    await addCode({ code: "STUDIO10" });

    await expect(addCode(input)).rejects.toThrow(expectedCode);
  });

  test("a host can end a code", async () => {
    const { host, entrant, section, addCode } = await arrangeCompetition();
    const code = await addCode({ percentOff: 10 });

    await host.client
      .patch(`/host/codes/${code.id}`)
      .send({ validTo: TEST_NOW })
      .expect(200);

    const response = await requestOrder(entrant, [section], {
      codes: ["STUDIO10"],
    });
    expect(response.body.code).toBe("code_expired");
  });

  test("another host can neither list, add nor change them", async () => {
    const { server, competition, addCode } = await arrangeCompetition();
    const code = await addCode({});
    const { client } = createTestHost(server);
    const path = `/host/competitions/${competition.id}/codes`;

    await client.get(path).expect(404);
    await client.patch(`/host/codes/${code.id}`).send({}).expect(404);
    await expect(
      postJson(client, path, { code: "B", kind: "late" }),
    ).rejects.toThrow("404");
  });
});

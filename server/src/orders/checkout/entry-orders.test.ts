import { describe, expect, test } from "vitest";
import {
  createPublishedCompetition,
  createSection,
  postJson,
} from "../../../test/support/factories.ts";
import {
  APPROVED_CARD,
  arrangeCompetition,
  createEntrant,
  createHeldOrder,
  createOrderBody,
  createPaidOrder,
  listChargeAmounts,
  readSection,
  requestOrder,
  withdrawEntry,
} from "../../../test/support/orders.ts";

describe("capacity", () => {
  test("50 concurrent checkouts for a capacity of 10 give 10 orders, and charge only those", async () => {
    const { server, section } = await arrangeCompetition({
      section: { capacity: 10 },
    });
    const entrants = await Promise.all(
      Array.from({ length: 50 }, () => createEntrant(server)),
    );

    const outcomes = await Promise.all(
      entrants.map(async (entrant) => {
        const { ok, body } = await requestOrder(entrant, [section]);
        if (!ok) return body.code;
        const payment = await entrant.client
          .post(`/orders/${body.id}/payments`)
          .send(APPROVED_CARD);
        return payment.body.state;
      }),
    );

    expect(outcomes.filter((outcome) => outcome === "paid")).toHaveLength(10);
    expect(
      outcomes.filter((outcome) => outcome === "section_full"),
    ).toHaveLength(40);
    expect(listChargeAmounts(server)).toHaveLength(10);
  });

  test("a full section is named, and nothing of the order is held", async () => {
    const { entrant, section, addSection } = await arrangeCompetition();
    const fullSection = await addSection({ name: "Tap Solo", capacity: 0 });

    const response = await requestOrder(entrant, [section, fullSection]);

    expect(response.status).toBe(409);
    expect(response.body.details).toMatchObject({
      entryIndex: 1,
      sectionName: "Tap Solo",
    });
    expect((await entrant.client.get("/entries")).body.items).toEqual([]);
  });

  test("a quote holds nothing", async () => {
    const { server, entrant, section } = await arrangeCompetition();

    await postJson(
      entrant.client,
      "/orders/quote",
      createOrderBody(entrant, [section]),
    );

    expect((await readSection(server, section)).remainingCapacity).toBe(20);
  });
});

describe("performers", () => {
  test("a roster of the wrong size is refused with the expected size", async () => {
    const { entrant, section } = await arrangeCompetition({
      section: { kind: "duo", minSize: 2, maxSize: 2 },
    });

    const response = await requestOrder(entrant, [section]);

    expect(response.body.message).toBe(
      "profileIds.length must be between 2 and 2, received 1",
    );
  });

  test("an ineligible performer is named with the entry, section and age", async () => {
    const { entrant, section, addSection } = await arrangeCompetition({
      competition: { ageReferenceDate: "2027-01-01" },
      profile: { dateOfBirth: "2014-03-01" },
    });
    const juniorSection = await addSection({ name: "Under 12", maxAge: 11 });

    const response = await requestOrder(entrant, [section, juniorSection]);

    expect(response.body).toMatchObject({
      code: "performer_ineligible",
      details: {
        entryIndex: 1,
        sectionName: "Under 12",
        performerName: "Mia Tane",
        age: 12,
      },
    });
  });

  test("a performer cannot be in one section twice in an order", async () => {
    const { entrant, section } = await arrangeCompetition();

    const response = await requestOrder(entrant, [section, section]);

    expect(response.body).toMatchObject({
      code: "performer_already_entered",
      details: { entryIndex: 1 },
    });
  });

  test("a group counts as its members", async () => {
    const { entrant, section } = await arrangeCompetition();
    await createPaidOrder(entrant, [section]);
    const group = await postJson(entrant.client, "/profiles", {
      kind: "group",
      name: "Juniors",
      memberProfileIds: [entrant.performer.id],
    });

    const response = await requestOrder(entrant, [section], {
      entry: { profileIds: [group.id] },
    });

    expect(response.body.code).toBe("performer_already_entered");
  });

  test("a withdrawn entry does not count", async () => {
    const { entrant, section } = await arrangeCompetition();
    await withdrawEntry(
      entrant,
      (await createPaidOrder(entrant, [section])).entries[0],
    );

    expect((await requestOrder(entrant, [section])).status).toBe(201);
  });

  test("another account's performer is not found", async () => {
    const { server, entrant, section } = await arrangeCompetition();
    const { performer } = await createEntrant(server);

    const response = await requestOrder(entrant, [section], {
      entry: { profileIds: [performer.id] },
    });

    expect(response.status).toBe(404);
  });
});

test("another competition's section is not found", async () => {
  const { host, entrant, section } = await arrangeCompetition();
  const otherSection = await createSection(
    host,
    (await createPublishedCompetition(host)).id,
  );

  const response = await requestOrder(entrant, [section, otherSection]);

  expect(response.body).toMatchObject({
    code: "not_found",
    details: { entryIndex: 1 },
  });
});

describe("questions", () => {
  const questions = [{ id: "props", text: "Any props?", required: true }];

  test("a required question may be left for later", async () => {
    const { entrant, section } = await arrangeCompetition({
      section: { questions },
    });

    const order = await createHeldOrder(entrant, [section], {
      entry: { answers: { props: " " } },
    });

    expect(order.entries[0].answers).toEqual({});
  });

  test("an answer to an unknown question is refused", async () => {
    const { entrant, section } = await arrangeCompetition({
      section: { questions },
    });

    const response = await requestOrder(entrant, [section], {
      entry: { answers: { other: "Yes" } },
    });

    expect(response.body.details).toEqual({
      questionId: "other",
      entryIndex: 0,
    });
  });
});

describe("Idempotency-Key", () => {
  test("concurrent requests with one key create one order", async () => {
    const { entrant, section } = await arrangeCompetition();

    const responses = await Promise.all(
      [1, 2, 3].map(() =>
        requestOrder(entrant, [section]).set("Idempotency-Key", "key"),
      ),
    );

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect((await entrant.client.get("/orders")).body.items).toHaveLength(1);
  });

  test("the same key with a different body is refused", async () => {
    const { entrant, section, addSection } = await arrangeCompetition();
    await requestOrder(entrant, [section]).set("Idempotency-Key", "key");

    const response = await requestOrder(entrant, [await addSection()]).set(
      "Idempotency-Key",
      "key",
    );

    expect(response.body.code).toBe("idempotency_key_reused");
  });

  test("two accounts can use the same key", async () => {
    const { server, entrant, section } = await arrangeCompetition();
    await requestOrder(await createEntrant(server), [section]).set(
      "Idempotency-Key",
      "key",
    );

    const response = await requestOrder(entrant, [section]).set(
      "Idempotency-Key",
      "key",
    );

    expect(response.body.userId).toBe(entrant.id);
  });
});

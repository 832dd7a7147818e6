import { expect, test } from "vitest";
import {
  arrangeCompetition,
  createHeldOrder,
  requestOrder,
} from "../../../test/support/orders.ts";

test("an order takes 200 entries", async () => {
  const { entrant, addSections } = await arrangeCompetition();

  const order = await createHeldOrder(entrant, await addSections(200));

  expect(order.entries).toHaveLength(200);
});

test("an order of 201 entries is refused with the limit", async () => {
  const { entrant, section } = await arrangeCompetition();

  const response = await requestOrder(entrant, Array(201).fill(section));

  expect(response.body.message).toMatch(/^entries: .*200/);
});

test.each([
  [2, undefined],
  [3, { limitName: "unpaidEntries", limit: 2 }],
])(
  "with maxUnpaidEntries 2, holding %i entries gives the details %o",
  async (count, expectedDetails) => {
    const { entrant, section, addSections } = await arrangeCompetition({
      competition: { maxUnpaidEntries: 2 },
    });
    await createHeldOrder(entrant, [section]);

    const response = await requestOrder(entrant, await addSections(count - 1));

    expect(response.body.details).toEqual(expectedDetails);
  },
);

test.each([
  [200, 201],
  [201, 400],
])(
  "a title of %i characters gives status %i",
  async (length, expectedStatus) => {
    const { entrant, section } = await arrangeCompetition();

    const response = await requestOrder(entrant, [section], {
      entry: { title: "a".repeat(length) },
    });

    expect(response.status).toBe(expectedStatus);
  },
);

test.each([
  [20_000, 201],
  [20_001, 400],
])(
  "an answer of %i characters gives status %i",
  async (length, expectedStatus) => {
    const { entrant, section } = await arrangeCompetition({
      section: { questions: [{ id: "notes", text: "Notes" }] },
    });

    const response = await requestOrder(entrant, [section], {
      entry: { answers: { notes: "a".repeat(length) } },
    });

    expect(response.status).toBe(expectedStatus);
  },
);

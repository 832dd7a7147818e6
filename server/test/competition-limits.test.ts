import { expect, test } from "vitest";
import { insertFavourite } from "../src/favourites/repository.ts";
import { SECTION_INPUT } from "./support/factories.ts";
import { arrangeCompetition } from "./support/orders.ts";

test.each([
  ["extrasPerCompetition", "addExtra"],
  ["ticketTypesPerCompetition", "addTicketType"],
] as const)("%s allows 100 and refuses the next", async (limitName, add) => {
  const arranged = await arrangeCompetition();
  await Promise.all(Array.from({ length: 100 }, () => arranged[add]({})));

  await expect(arranged[add]({})).rejects.toThrow(
    `${limitName} must be at most 100, received 101`,
  );
});

test.each([
  [50, 201],
  [51, 400],
])(
  "a section of %i questions gets status %i",
  async (count, expectedStatus) => {
    const { host, competition } = await arrangeCompetition();
    const questions = Array.from({ length: count }, (_, index) => ({
      text: `Question ${index}`,
    }));

    const { status } = await host.client
      .post(`/host/competitions/${competition.id}/sections`)
      .send({ ...SECTION_INPUT, questions });

    expect(status).toBe(expectedStatus);
  },
);

test.each([
  [1000, 200],
  [1001, 400],
])("a page of %i items gets status %i", async (limit, expectedStatus) => {
  const { host } = await arrangeCompetition();

  const { status } = await host.client
    .get("/host/competitions")
    .query({ limit });

  expect(status).toBe(expectedStatus);
});

test.each([
  [10_000, undefined],
  [10_001, { limitName: "favouritesPerAccount", limit: 10_000 }],
])(
  "favourite number %i gives the details %o",
  async (count, expectedDetails) => {
    const { server, entrant, competition } = await arrangeCompetition();
    const { database } = server.context;
    const competitionId = competition.id;
    database.transaction(() => {
      for (let index = 1; index < count; index += 1) {
        insertFavourite(database, entrant.id, {
          competitionId,
          targetType: "competitor",
          targetId: String(index),
        });
      }
    });

    const response = await entrant.client
      .put(`/favourites/competition/${competitionId}`)
      .send({ competitionId });

    expect([response.ok, response.body.details]).toEqual([
      !expectedDetails,
      expectedDetails,
    ]);
  },
);

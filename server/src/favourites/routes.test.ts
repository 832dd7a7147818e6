import { describe, expect, test } from "vitest";
import {
  createPublishedCompetition,
  createSection,
  createTestHost,
  createTestUser,
} from "../../test/support/factories.ts";
import { startTestServer } from "../../test/support/server.ts";

async function arrangeCompetition() {
  const server = await startTestServer();
  const host = createTestHost(server);
  const { id: competitionId } = await createPublishedCompetition(host);
  const user = createTestUser(server);
  return {
    server,
    host,
    user,
    competitionId,
    addFavourite: (targetType, targetId) =>
      user.client
        .put(`/favourites/${targetType}/${targetId}`)
        .send({ competitionId }),
    listFavourites: async () =>
      (await user.client.get("/favourites")).body.items,
  };
}

describe("PUT /favourites/:targetType/:targetId", () => {
  test("stores a repeated favourite once", async () => {
    const { competitionId, addFavourite, listFavourites } =
      await arrangeCompetition();
    await addFavourite("competition", competitionId);

    await addFavourite("competition", competitionId).expect(200);

    expect(await listFavourites()).toEqual([
      { targetType: "competition", targetId: competitionId, competitionId },
    ]);
  });

  test("refuses a section of another competition", async () => {
    const { host, addFavourite } = await arrangeCompetition();
    const otherCompetition = await createPublishedCompetition(host);
    const section = await createSection(host, otherCompetition.id);

    const response = await addFavourite("section", section.id);

    expect(response.status).toBe(404);
  });
});

describe("DELETE /favourites/:targetType/:targetId", () => {
  test("removes the favourite", async () => {
    const { user, addFavourite, listFavourites } = await arrangeCompetition();
    await addFavourite("competitor", "competitor-1");

    await user.client.delete("/favourites/competitor/competitor-1").expect(204);

    expect(await listFavourites()).toEqual([]);
  });

  test("leaves another user's favourite of the same target", async () => {
    const { server, addFavourite, listFavourites } = await arrangeCompetition();
    await addFavourite("break", "break-1");

    await createTestUser(server)
      .client.delete("/favourites/break/break-1")
      .expect(204);

    expect(await listFavourites()).toHaveLength(1);
  });
});

test("deleting a section removes its favourites", async () => {
  const { host, competitionId, addFavourite, listFavourites } =
    await arrangeCompetition();
  const section = await createSection(host, competitionId);
  await addFavourite("section", section.id).expect(200);

  await host.client.delete(`/host/sections/${section.id}`).expect(204);

  expect(await listFavourites()).toEqual([]);
});

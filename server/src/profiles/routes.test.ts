import { describe, expect, test } from "vitest";
import {
  createPerformer,
  createTestUser,
  postJson,
} from "../../test/support/factories.ts";
import {
  arrangeCompetition,
  createPaidOrder,
  withdrawEntry,
} from "../../test/support/orders.ts";
import { startTestServer } from "../../test/support/server.ts";

async function arrangeUser() {
  const server = await startTestServer();
  return { server, user: createTestUser(server) };
}

describe("POST /profiles", () => {
  test.each([
    ["Mia Tane", "Mia T."],
    ["  Siân   ap Glyndŵr ", "Siân G."],
    ["陈美玲", "陈"],
  ])("derives the public name of %s", async (name, expectedPublicName) => {
    const { user } = await arrangeUser();

    const profile = await createPerformer(user, { name });

    expect(profile.publicName).toBe(expectedPublicName);
  });

  test("refuses a group member that belongs to another account", async () => {
    const { server, user } = await arrangeUser();
    const otherPerformer = await createPerformer(createTestUser(server));

    const response = await user.client.post("/profiles").send({
      kind: "group",
      name: "Juniors",
      memberProfileIds: [otherPerformer.id],
    });

    expect(response.status).toBe(404);
  });

  test("refuses a birth date in the future", async () => {
    const { user } = await arrangeUser();

    const response = await user.client
      .post("/profiles")
      .send({ kind: "performer", name: "Mia Tane", dateOfBirth: "2030-01-01" });

    expect(response.body.message).toBe(
      "dateOfBirth must not be in the future, received 2030-01-01",
    );
  });
});

describe("PATCH /profiles/:id", () => {
  test("keeps the fields that the body omits", async () => {
    const { user } = await arrangeUser();
    const profile = await createPerformer(user, { school: "Bay Ballet" });

    const response = await user.client
      .patch(`/profiles/${profile.id}`)
      .send({ name: "Mia Rata" });

    expect(response.body).toMatchObject({
      school: "Bay Ballet",
      publicName: "Mia R.",
    });
  });

  test("keeps a chosen public name when the name changes", async () => {
    const { user } = await arrangeUser();
    const profile = await createPerformer(user, { publicName: "Mimi" });

    const response = await user.client
      .patch(`/profiles/${profile.id}`)
      .send({ name: "Mia Rata" });

    expect(response.body.publicName).toBe("Mimi");
  });

  test("returns 404 for another account's profile", async () => {
    const { server, user } = await arrangeUser();
    const profile = await createPerformer(user);

    const response = await createTestUser(server)
      .client.patch(`/profiles/${profile.id}`)
      .send({ name: "Ana" });

    expect(response.status).toBe(404);
  });
});

describe("DELETE /profiles/:id", () => {
  test("refuses a performer with a paid entry", async () => {
    const { entrant, section } = await arrangeCompetition();
    await createPaidOrder(entrant, [section]);

    const response = await entrant.client.delete(
      `/profiles/${entrant.performer.id}`,
    );

    expect(response.body).toMatchObject({
      code: "profile_has_entries",
      details: { statuses: ["paid"] },
    });
  });

  test("accepts a performer whose entries are withdrawn", async () => {
    const { entrant, section } = await arrangeCompetition();
    const order = await createPaidOrder(entrant, [section]);
    await withdrawEntry(entrant, order.entries[0]);

    const response = await entrant.client.delete(
      `/profiles/${entrant.performer.id}`,
    );

    expect(response.status).toBe(204);
  });

  test("returns 404 for another account's profile", async () => {
    const { server, user } = await arrangeUser();
    const profile = await createPerformer(user);

    const response = await createTestUser(server).client.delete(
      `/profiles/${profile.id}`,
    );

    expect(response.status).toBe(404);
  });

  test("removes the performer from its groups", async () => {
    const { user } = await arrangeUser();
    const performer = await createPerformer(user);
    await postJson(user.client, "/profiles", {
      kind: "group",
      name: "Juniors",
      memberProfileIds: [performer.id],
    });

    await user.client.delete(`/profiles/${performer.id}`);

    const response = await user.client.get("/profiles");
    expect(response.body.items).toMatchObject([
      { name: "Juniors", memberProfileIds: [] },
    ]);
  });
});

import { describe, expect, test } from "vitest";
import {
  createPerformer,
  createTestHost,
  createTestUser,
  postJson,
} from "../../test/support/factories.ts";
import {
  arrangeCompetition,
  createEntrant,
  createHeldOrder,
  createPaidOrder,
} from "../../test/support/orders.ts";

describe("GET /entries", () => {
  test("lists an entry with its performers, section, extras and waiver", async () => {
    const { entrant, section, addExtra } = await arrangeCompetition({
      competition: { waiverText: "I accept the risks." },
      section: { requiresMusic: true },
    });
    const extra = await addExtra({ name: "Video" });
    await createPaidOrder(entrant, [section], {
      entry: { title: " River Song ", extras: [{ extraId: extra.id, qty: 2 }] },
    });

    const response = await entrant.client.get("/entries");

    expect(response.body.items).toMatchObject([
      {
        status: "paid",
        title: "River Song",
        performers: [{ name: "Mia Tane" }],
        competition: { name: "Harbour Dance Festival" },
        section: { name: "Lyrical Solo", requiresMusic: true },
        extras: [{ name: "Video", qty: 2, isPaid: true }],
        waiver: { state: "pending", text: "I accept the risks." },
        music: null,
      },
    ]);
  });

  test("an entry keeps its roster when its group changes", async () => {
    const { entrant, section } = await arrangeCompetition();
    const group = await postJson(entrant.client, "/profiles", {
      kind: "group",
      name: "Juniors",
      memberProfileIds: [entrant.performer.id],
    });
    await createPaidOrder(entrant, [section], {
      entry: { profileIds: [group.id] },
    });

    await entrant.client
      .patch(`/profiles/${group.id}`)
      .send({ memberProfileIds: [] })
      .expect(200);

    const response = await entrant.client.get("/entries");
    expect(response.body.items[0].performerIds).toEqual([entrant.performer.id]);
  });
});

test("GET /entries/:id returns 404 for another account's entry", async () => {
  const { server, entrant, section } = await arrangeCompetition();
  const order = await createPaidOrder(entrant, [section]);

  const response = await createTestUser(server).client.get(
    `/entries/${order.entries[0].id}`,
  );

  expect(response.status).toBe(404);
});

describe("POST /sections/:id/eligibility", () => {
  test("says why each profile cannot enter", async () => {
    const { entrant, section } = await arrangeCompetition({
      section: { maxAge: 12 },
      profile: { dateOfBirth: "2016-03-01" },
    });
    await createPerformer(entrant, { dateOfBirth: "2012-03-01" });
    await createPerformer(entrant, { dateOfBirth: null });

    const eligibility = await postJson(
      entrant.client,
      `/sections/${section.id}/eligibility`,
    );

    expect(eligibility.profiles).toMatchObject([
      { age: 11, problem: null },
      { age: 15, problem: { code: "performer_ineligible", maxAge: 12 } },
      { age: null, problem: { code: "birth_date_required" } },
    ]);
  });

  test("reports a selection of the wrong size", async () => {
    const { entrant, section } = await arrangeCompetition({
      section: { kind: "duo", minSize: 2, maxSize: 2 },
    });

    const eligibility = await postJson(
      entrant.client,
      `/sections/${section.id}/eligibility`,
      {
        profileIds: [entrant.performer.id],
      },
    );

    expect(eligibility.selection.problem.code).toBe("roster_size_invalid");
  });

  test("counts the draft's other entries as entered", async () => {
    const { entrant, section } = await arrangeCompetition();

    const eligibility = await postJson(
      entrant.client,
      `/sections/${section.id}/eligibility`,
      {
        draftProfileIds: [entrant.performer.id],
      },
    );

    expect(eligibility.profiles[0].problem.code).toBe(
      "performer_already_entered",
    );
  });

  test("does not count the held order that is being edited", async () => {
    const { entrant, section } = await arrangeCompetition();
    const order = await createHeldOrder(entrant, [section]);

    const eligibility = await postJson(
      entrant.client,
      `/sections/${section.id}/eligibility`,
      {
        replacesOrderId: order.id,
      },
    );

    expect(eligibility.profiles[0].problem).toBeNull();
  });
});

describe("GET /host/competitions/:id/entries", () => {
  test("pages through the entries with their contact details", async () => {
    const { server, host, competition, entrant, section } =
      await arrangeCompetition();
    const secondEntrant = await createEntrant(server, { school: "Bay Ballet" });
    await createPaidOrder(entrant, [section]);
    await createHeldOrder(secondEntrant, [section]);
    const path = `/host/competitions/${competition.id}/entries`;
    const firstPage = await host.client.get(path).query({ limit: 1 });

    const response = await host.client
      .get(path)
      .query({ cursor: firstPage.body.nextCursor });

    expect(response.body.items).toMatchObject([
      {
        status: "unpaid",
        contactEmail: secondEntrant.email,
        performers: [{ school: "Bay Ballet" }],
      },
    ]);
  });

  test("returns 404 to another host", async () => {
    const { server, competition } = await arrangeCompetition();

    const response = await createTestHost(server).client.get(
      `/host/competitions/${competition.id}/entries`,
    );

    expect(response.status).toBe(404);
  });
});

import sharp from "sharp";
import { describe, expect, test } from "vitest";
import {
  COMPETITION_INPUT,
  createPaidEntry,
  createPerformer,
  createPublishedCompetition,
  createSection,
  createTestHost,
  createTestUser,
  postJson,
  SECTION_INPUT,
} from "../../test/support/factories.ts";
import { startTestServer } from "../../test/support/server.ts";

const EXTRA_INPUT = { name: "Printed programme", priceMinor: 1000 };

async function arrangeCompetition() {
  const server = await startTestServer();
  const host = createTestHost(server);
  const { id } = await createPublishedCompetition(host);
  return { server, host, id, path: `/host/competitions/${id}` };
}

async function arrangePaidEntry() {
  const arranged = await arrangeCompetition();
  const { server, host, id } = arranged;
  const section = await createSection(host, id, { capacity: 1 });
  const user = createTestUser(server);
  const performer = await createPerformer(user);
  await createPaidEntry(user, section, { profileIds: [performer.id] });
  return { ...arranged, section };
}

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: "navy" } })
    .png()
    .toBuffer();
}

describe("competitions", () => {
  test.each([
    ["endDate", "2027-07-08"],
    ["entriesCloseAt", "2027-05-01T07:00:00Z"],
    ["lateCloseAt", "2027-06-01T00:00:00Z"],
    ["timeZone", "Auckland/Pacific"],
    ["timeZone", "EST"],
    ["posterUrl", "javascript:alert(1)"],
  ])("refuses %s %s, naming the field", async (field, value) => {
    const { host } = await arrangeCompetition();

    const response = await host.client
      .post("/host/competitions")
      .send({ ...COMPETITION_INPUT, [field]: value });

    expect(response.status).toBe(400);
    expect(response.body.details.issues).toMatchObject([{ path: field }]);
  });

  test("keeps the fields that an edit omits", async () => {
    const { host, path } = await arrangeCompetition();
    await host.client.patch(path).send({ waiverText: "I agree" });

    const { body } = await host.client.patch(path).send({ name: "Gala" });

    expect(body).toMatchObject({ name: "Gala", waiverText: "I agree" });
  });

  test("lists only the host's own competitions", async () => {
    const { server, host, id } = await arrangeCompetition();
    await createPublishedCompetition(createTestHost(server));

    const { body } = await host.client.get("/host/competitions");

    expect(body.items).toMatchObject([{ id }]);
  });

  test("keeps the currency once there are orders", async () => {
    const { host, path } = await arrangePaidEntry();

    const { body } = await host.client.patch(path).send({ currency: "AUD" });

    expect(body.code).toBe("record_in_use");
  });

  test("refuses to delete a competition with entries", async () => {
    const { host, path } = await arrangePaidEntry();

    const { body } = await host.client.delete(path);

    expect(body.code).toBe("record_in_use");
  });
});

describe("sections", () => {
  test.each([
    [{ kind: "group", minSize: 5, maxSize: 4 }, "maxSize"],
    [{ kind: "duo", minSize: 3, maxSize: 3 }, "kind"],
    [{ minAge: 12, maxAge: 10 }, "maxAge"],
    [{ questions: [{ text: "Composer" }, { text: "Composer" }] }, "questions"],
  ])("refuses %j, naming %s", async (fields, expectedPath) => {
    const { host, path } = await arrangeCompetition();

    const { body } = await host.client
      .post(`${path}/sections`)
      .send({ ...SECTION_INPUT, ...fields });

    expect(body.details.issues).toMatchObject([{ path: expectedPath }]);
  });

  test("refuses a section number that differs only in case", async () => {
    const { host, id, path } = await arrangeCompetition();
    await createSection(host, id, { sectionNumber: "12A" });

    const { body } = await host.client
      .post(`${path}/sections`)
      .send({ ...SECTION_INPUT, sectionNumber: "12a" });

    expect(body.code).toBe("duplicate_record");
  });

  test("keeps the id of a question whose text is unchanged", async () => {
    const { host, id } = await arrangeCompetition();
    const section = await createSection(host, id, {
      questions: [{ id: "composer", text: "Composer" }],
    });

    const { body } = await host.client
      .patch(`/host/sections/${section.id}`)
      .send({ questions: [{ text: "Accompanist" }, { text: "Composer" }] });

    expect(body.questions[1].id).toBe("composer");
  });

  test("refuses to delete a section with entries", async () => {
    const { host, section } = await arrangePaidEntry();

    const { body } = await host.client.delete(`/host/sections/${section.id}`);

    expect(body.code).toBe("record_in_use");
  });

  test("invites the waitlist when the capacity is raised", async () => {
    const { server, host, section } = await arrangePaidEntry();
    const user = createTestUser(server);
    const performer = await createPerformer(user);
    const entry = await postJson(
      user.client,
      `/sections/${section.id}/waitlist`,
      { profileIds: [performer.id] },
    );

    await host.client
      .patch(`/host/sections/${section.id}`)
      .send({ capacity: 2 });

    const { body } = await user.client.get(`/entries/${entry.id}`);
    expect(body.status).toBe("invited");
  });
});

describe("posters", () => {
  test("serves a large upload to guests as a smaller JPEG", async () => {
    const { server, host, id, path } = await arrangeCompetition();
    await host.client
      .put(`${path}/poster`)
      .attach("file", await createImage(2880, 1600), "poster.png")
      .expect(200);
    const { posterUrl } = (await server.guest.get(`/competitions/${id}`)).body;

    const { body } = await server.guest.get(new URL(posterUrl).pathname);

    expect(await sharp(body).metadata()).toMatchObject({
      format: "jpeg",
      width: 1440,
      height: 800,
    });
  });

  test("keeps an upload when an edit sends its posterUrl back", async () => {
    const { server, host, path } = await arrangeCompetition();
    const { body: competition } = await host.client
      .put(`${path}/poster`)
      .attach("file", await createImage(10, 10), "poster.png");

    await host.client.patch(path).send(competition).expect(200);

    await server.guest.get(new URL(competition.posterUrl).pathname).expect(200);
  });

  test("refuses a truncated image", async () => {
    const { host, path } = await arrangeCompetition();
    const image = (await createImage(800, 800)).subarray(0, 300);

    const { body } = await host.client
      .put(`${path}/poster`)
      .attach("file", image, "poster.png");

    expect(body.code).toBe("file_type_unsupported");
  });

  test("serves no other file as a poster", async () => {
    const { server } = await arrangeCompetition();
    const { body: file } = await createTestUser(server)
      .client.post("/files")
      .field("purpose", "sheet_music")
      .attach("file", await createImage(10, 10), "score.png")
      .expect(201);

    const response = await server.guest.get(`/posters/${file.id}`);

    expect(response.status).toBe(404);
  });
});

test("another host gets a 404 from every route", async () => {
  const { server, host, id, path } = await arrangeCompetition();
  const section = await createSection(host, id);
  const extra = await postJson(host.client, `${path}/extras`, EXTRA_INPUT);
  const { client } = createTestHost(server);

  const responses = await Promise.all([
    client.get(path),
    client.patch(path).send({ name: "Taken" }),
    client.delete(path),
    client.post(`${path}/publication`),
    client.put(`${path}/poster`),
    client.get(`${path}/sections`),
    client.post(`${path}/sections`).send(SECTION_INPUT),
    client.patch(`/host/sections/${section.id}`).send({ capacity: 0 }),
    client.delete(`/host/sections/${section.id}`),
    client.get(`${path}/extras`),
    client.post(`${path}/extras`).send(EXTRA_INPUT),
    client.patch(`/host/extras/${extra.id}`).send({ priceMinor: 0 }),
    client.delete(`/host/extras/${extra.id}`),
  ]);

  expect(new Set(responses.map(({ status }) => status))).toEqual(
    new Set([404]),
  );
});

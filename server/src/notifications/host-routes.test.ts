import { describe, expect, test } from "vitest";
import {
  createPaidEntry,
  createPerformer,
  createPublishedCompetition,
  createSection,
  createTestHost,
  createTestUser,
  postJson,
} from "../../test/support/factories.ts";
import { readInbox } from "../../test/support/notifications.ts";
import { startTestServer } from "../../test/support/server.ts";

const MESSAGE = { title: "Parking", body: "Use the Quay Street car park." };

async function arrangeEntrant() {
  const server = await startTestServer();
  const host = createTestHost(server);
  const competition = await createPublishedCompetition(host);
  const section = await createSection(host, competition.id);
  const user = createTestUser(server);
  const profileIds = [(await createPerformer(user)).id];
  const entry = await createPaidEntry(user, section, { profileIds });
  const path = `/host/competitions/${competition.id}/messages`;
  async function readHostMessages() {
    await server.advanceClock(0);
    const { items } = await readInbox(user);
    return items.filter((message) => message.type === "host_message");
  }
  return { server, host, section, user, entry, path, readHostMessages };
}

describe("POST /host/competitions/:id/messages", () => {
  test("reaches an entrant's inbox with the competition and its host", async () => {
    const { host, path, readHostMessages } = await arrangeEntrant();

    await postJson(host.client, path, MESSAGE);

    expect(await readHostMessages()).toMatchObject([
      {
        title: "Parking",
        competitionName: "Harbour Dance Festival",
        hostName: "Harbour Performing Arts Society",
      },
    ]);
  });

  test("is emailed so that a reply reaches the host", async () => {
    const { server, host, user, path } = await arrangeEntrant();

    await postJson(host.client, path, MESSAGE);

    const mail = await server.readMail(user.email);
    expect(
      mail.find(({ subject }) => subject.startsWith("Parking"))?.replyTo,
    ).toBe(host.email);
  });

  test("counts an account with two entries once", async () => {
    const { host, section, user, path } = await arrangeEntrant();
    const sibling = await createPerformer(user, { name: "Ana Tane" });
    await createPaidEntry(user, section, { profileIds: [sibling.id] });

    const message = await postJson(host.client, path, MESSAGE);

    expect(message.recipientCount).toBe(1);
  });

  test("reaches the entrants of the given section", async () => {
    const { host, section, path, readHostMessages } = await arrangeEntrant();

    await postJson(host.client, path, { ...MESSAGE, sectionId: section.id });

    expect(await readHostMessages()).toHaveLength(1);
  });

  test("skips the entrants of other sections", async () => {
    const { host, section, path, readHostMessages } = await arrangeEntrant();
    const otherSection = await createSection(host, section.competitionId, {
      name: "Tap Solo",
    });

    await postJson(host.client, path, {
      ...MESSAGE,
      sectionId: otherSection.id,
    });

    expect(await readHostMessages()).toEqual([]);
  });

  test("skips an account whose entry is withdrawn", async () => {
    const { host, user, entry, path } = await arrangeEntrant();
    await postJson(user.client, `/entries/${entry.id}/withdrawal`);

    const message = await postJson(host.client, path, MESSAGE);

    expect(message.recipientCount).toBe(0);
  });

  test("sends once when a request is repeated with its key", async () => {
    const { host, path, readHostMessages } = await arrangeEntrant();
    await host.client.post(path).set("Idempotency-Key", "1").send(MESSAGE);

    await host.client.post(path).set("Idempotency-Key", "1").send(MESSAGE);

    expect(await readHostMessages()).toHaveLength(1);
  });

  test("refuses a used key with a different body", async () => {
    const { host, path } = await arrangeEntrant();
    await host.client.post(path).set("Idempotency-Key", "1").send(MESSAGE);

    const response = await host.client
      .post(path)
      .set("Idempotency-Key", "1")
      .send({ ...MESSAGE, title: "Doors" });

    expect(response.body.code).toBe("idempotency_key_reused");
  });

  test("returns 404 for a section of another competition", async () => {
    const { host, path } = await arrangeEntrant();
    const otherCompetition = await createPublishedCompetition(host);
    const { id } = await createSection(host, otherCompetition.id);

    const response = await host.client
      .post(path)
      .send({ ...MESSAGE, sectionId: id });

    expect(response.status).toBe(404);
  });
});

test("GET /host/competitions/:id/messages lists what was sent", async () => {
  const { host, path } = await arrangeEntrant();
  await postJson(host.client, path, MESSAGE);

  const response = await host.client.get(path);

  expect(response.body.items).toMatchObject([
    { title: "Parking", recipientCount: 1 },
  ]);
});

test.each(["get", "post"])("%s is 404 for another host", async (method) => {
  const { server, path } = await arrangeEntrant();
  const { client } = createTestHost(server);

  const response = await client[method](path).send(MESSAGE);

  expect(response.status).toBe(404);
});

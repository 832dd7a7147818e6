import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, expect, test } from "vitest";
import {
  EMAIL,
  getSessionStatus,
  signInWithProvider,
} from "../../test/support/auth.ts";
import {
  createPaidEntry,
  createPerformer,
  createTestUser,
  postJson,
} from "../../test/support/factories.ts";
import {
  arrangeCompetition,
  createEntrant,
  createPaidOrder,
  joinWaitlist,
  payOrder,
  readEntry,
} from "../../test/support/orders.ts";
import {
  advanceClockTo,
  GUARDIAN_EMAIL,
  signInApp,
  WAIVER_TEXT,
} from "../../test/support/preparation.ts";
import { RESULT_INPUT } from "../../test/support/results.ts";
import { buildCompetitor } from "../../test/support/schedule.ts";
import { startTestServer, type TestServer } from "../../test/support/server.ts";
import {
  createMusicFile,
  listStoredContent,
  uploadFixture,
} from "../../test/support/uploads.ts";

const DURING_COMPETITION = "2027-07-10T00:00:00.000Z";

const BUYER_DETAILS = ["Hana Tane", EMAIL];
const OTHER_DETAILS = [
  ...["Mia Tane", "Mia T.", "Ana Tane", "Tane Sisters", "2017-03-04"],
  ...["Bay Ballet", "River Song", "Peanut allergy", "Lovely lines."],
  ...["pcm.wav", "google-subject", "-41.2865", GUARDIAN_EMAIL],
];

/** An account that has used every feature, on the day that it performs. */
async function arrangeSeason() {
  const arrangement = await arrangeCompetition({
    profile: { name: "Isla Brown" },
    competition: { waiverText: WAIVER_TEXT },
    section: {
      requiresMusic: true,
      questions: [{ id: "medical", text: "Medical notes", required: false }],
    },
  });
  const { server, host, competition, section } = arrangement;
  const hostPath = `/host/competitions/${competition.id}`;
  const user = createTestUser(server, EMAIL);
  const { client } = user;

  await signInWithProvider(
    server,
    "google",
    `subject=google-subject&email=${EMAIL}&name=Hana Tane`,
  );
  const mia = await createPerformer(user, {
    dateOfBirth: "2017-03-04",
    school: "Bay Ballet",
  });
  const ana = await createPerformer(user, { name: "Ana Tane" });
  await postJson(client, "/profiles", {
    kind: "group",
    name: "Tane Sisters",
    memberProfileIds: [mia.id, ana.id],
  });
  const entry = await createPaidEntry(user, section, {
    profileIds: [mia.id],
    title: "River Song",
    answers: { medical: "Peanut allergy" },
  });
  const siblingEntry = await createPaidEntry(user, section, {
    profileIds: [ana.id],
  });
  const music = await createMusicFile(client);
  await client
    .patch(`/entries/${entry.id}`)
    .send({ musicFileId: music.id })
    .expect(200);
  await postJson(client, `/entries/${entry.id}/pairing-codes`);
  expect((await signInApp({ ...arrangement, user, entry })).ok).toBe(true);
  await client
    .put(`/favourites/competition/${competition.id}`)
    .send({ competitionId: competition.id });
  await client
    .put("/alert-area")
    .send({
      enabled: true,
      mode: "radius",
      country: "NZ",
      radiusKm: 50,
      centerLat: -41.2865,
      centerLng: 174.7762,
    })
    .expect(200);

  await host.client
    .put(`${hostPath}/schedule`)
    .send({ items: [buildCompetitor(entry, "14:00")] })
    .expect(200);
  await postJson(host.client, `${hostPath}/schedule/publication`);
  await advanceClockTo(server, DURING_COMPETITION);
  const audio = await uploadFixture(
    host.client,
    "judge_audio",
    "audio/pcm.wav",
    "/host/files",
  );
  await host.client
    .put(`/host/entries/${entry.id}/result`)
    .send({ ...RESULT_INPUT, audioFileId: audio.body.id })
    .expect(200);
  await postJson(host.client, `${hostPath}/results/release`);

  // Undelivered mail stays in the outbox with its recipient and its text.
  server.inbox.setRefusal(451);
  await postJson(client, `/entries/${siblingEntry.id}/waiver/requests`, {
    signerEmail: GUARDIAN_EMAIL,
  });
  await postJson(server.guest, "/auth/email-codes", { email: EMAIL });
  await server.advanceClock(0);

  return {
    ...arrangement,
    user,
    hostPath,
    async deleteAccount() {
      await client.delete("/me").expect(204);
      await server.advanceClock(0);
    },
  };
}

function findTablesContaining(server: TestServer, texts: string[]) {
  const { database } = server.context;
  return database
    .all<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
    )
    .map(({ name }) => name)
    .filter((name) => {
      const rows = JSON.stringify(database.all(`SELECT * FROM ${name}`));
      return texts.some((text) => rows.includes(text));
    });
}

describe("after DELETE /me", () => {
  test("no table holds a detail, except the buyer on the orders", async () => {
    const { server, deleteAccount } = await arrangeSeason();
    const absentDetails = OTHER_DETAILS.filter(
      (detail) => findTablesContaining(server, [detail]).length === 0,
    );
    expect(absentDetails).toEqual([]);

    await deleteAccount();

    expect(findTablesContaining(server, OTHER_DETAILS)).toEqual([]);
    expect(findTablesContaining(server, BUYER_DETAILS)).toEqual(["orders"]);
  });

  test("no detail is left in the database's free pages or its log", async () => {
    const { server, deleteAccount } = await arrangeSeason();

    await deleteAccount();

    const { dataDirectory } = server.context.config;
    const bytes = Buffer.concat(
      readdirSync(dataDirectory)
        .filter((name) => name.includes(".sqlite"))
        .map((name) => readFileSync(path.join(dataDirectory, name))),
    );
    expect(OTHER_DETAILS.filter((detail) => bytes.includes(detail))).toEqual(
      [],
    );
  });

  test("the music, the signature and the judge's audio are gone", async () => {
    const { server, deleteAccount } = await arrangeSeason();
    expect(listStoredContent(server)).toHaveLength(3);

    await deleteAccount();

    expect(listStoredContent(server)).toEqual([]);
  });

  test("only anonymised rows and payment records refer to the account", async () => {
    const { server, host, hostPath, user, deleteAccount } =
      await arrangeSeason();

    await deleteAccount();
    await postJson(host.client, `${hostPath}/messages`, {
      title: "Thank you",
      body: "See you next year.",
    });
    await server.advanceClock(1);

    expect(findTablesContaining(server, [user.id])).toEqual([
      "entries",
      "idempotency_keys",
      "mail_outbox",
      "orders",
      "profiles",
      "users",
    ]);
  });

  test.each(["schedule", "results"])(
    "the public %s shows no name or title",
    async (resource) => {
      const { server, competition, deleteAccount } = await arrangeSeason();
      const publicPath = `/competitions/${competition.id}/${resource}`;
      expect((await server.guest.get(publicPath)).text).toContain("Mia T.");

      await deleteAccount();

      const { text } = await server.guest.get(publicPath);
      expect(text).toContain('"Competitor"');
      expect(text).not.toMatch(/Mia T\.|River Song/);
    },
  );

  test("a future entry's capacity goes to the waitlist", async () => {
    const { server, entrant, section } = await arrangeCompetition({
      section: { capacity: 1 },
    });
    await createPaidOrder(entrant, [section]);
    const waitingEntrant = await createEntrant(server);
    const waitingEntry = await joinWaitlist(waitingEntrant, section);

    await entrant.client.delete("/me");

    expect((await readEntry(waitingEntrant, waitingEntry)).status).toBe(
      "invited",
    );
  });

  test("invoiced tickets go back on sale", async () => {
    const { server, entrant, competition, addTicketType } =
      await arrangeCompetition({ competition: { ticketsEnabled: true } });
    const ticketType = await addTicketType({ capacity: 2 });
    const order = await postJson(entrant.client, "/ticket-orders", {
      competitionId: competition.id,
      tickets: [{ ticketTypeId: ticketType.id, qty: 2 }],
    });
    await payOrder(entrant, order, { method: "invoice" });

    await entrant.client.delete("/me");

    const { body } = await server.guest.get(
      `/competitions/${competition.id}/ticket-types`,
    );
    expect(body.items).toMatchObject([{ remainingCapacity: 2 }]);
  });

  test("every session has ended", async () => {
    const server = await startTestServer();
    const phone = createTestUser(server, EMAIL);
    const tablet = createTestUser(server, EMAIL);

    await phone.client.delete("/me");

    expect(await getSessionStatus(server, tablet.token)).toBe(401);
  });

  test("the address starts a new, empty account", async () => {
    const server = await startTestServer();
    const user = createTestUser(server, EMAIL);
    await createPerformer(user);

    await user.client.delete("/me");

    const response = await createTestUser(server, EMAIL).client.get(
      "/profiles",
    );
    expect(response.body.items).toEqual([]);
  });
});

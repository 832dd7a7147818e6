import { expect, test } from "vitest";
import { createTestUser, postJson } from "../../test/support/factories.ts";
import { readEntry } from "../../test/support/orders.ts";
import { arrangePaidEntry } from "../../test/support/preparation.ts";
import { startTestServer } from "../../test/support/server.ts";
import { uploadFixture } from "../../test/support/uploads.ts";

async function arrangePairing(overrides) {
  const arrangement = await arrangePaidEntry(overrides);
  const { code } = await postJson(
    arrangement.user.client,
    `/entries/${arrangement.entry.id}/pairing-codes`,
  );
  return { ...arrangement, code };
}

function uploadByCode(
  { server, code },
  fixture = "audio/pcm.wav",
  purpose = "music",
) {
  const route = `/pairing/${encodeURIComponent(code)}/files`;
  return uploadFixture(server.guest, purpose, fixture, route);
}

test("a code has six characters and no look-alikes", async () => {
  const { code } = await arrangePairing();

  expect(code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
});

test("attaches music to the code's entry", async () => {
  const pairing = await arrangePairing();

  await uploadByCode(pairing);

  expect((await readEntry(pairing.user, pairing.entry)).music.name).toBe(
    "pcm.wav",
  );
});

test("attaches sheet music to the code's entry", async () => {
  const pairing = await arrangePairing({
    section: { acceptsSheetMusic: true },
  });

  await uploadByCode(pairing, "documents/score.pdf", "sheet_music");

  expect((await readEntry(pairing.user, pairing.entry)).sheetMusic.name).toBe(
    "score.pdf",
  );
});

test("ignores case and spaces in the code", async () => {
  const { server, code } = await arrangePairing();
  const typedCode = ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase();

  const response = await uploadByCode({ server, code: typedCode });

  expect(response.status).toBe(201);
});

test("a refused replacement keeps the previous file", async () => {
  const pairing = await arrangePairing();
  await uploadByCode(pairing);

  await uploadByCode(pairing, "not-audio/text.mp3");

  expect((await readEntry(pairing.user, pairing.entry)).music.name).toBe(
    "pcm.wav",
  );
});

test.each([
  [9.9, 200],
  [10, 404],
])("after %d minutes a code gets %i", async (minutes, expectedStatus) => {
  const { server, code } = await arrangePairing();
  await server.advanceClock(minutes);

  const response = await server.guest.get(`/pairing/${code}`);

  expect(response.status).toBe(expectedStatus);
});

test("a new code invalidates the entry's earlier code", async () => {
  const { server, user, entry, code } = await arrangePairing();
  await postJson(user.client, `/entries/${entry.id}/pairing-codes`);

  const response = await uploadByCode({ server, code });

  expect(response.body.code).toBe("pairing_code_invalid");
});

test("a code reveals no performer's name", async () => {
  const { server, code } = await arrangePairing();

  const response = await server.guest.get(`/pairing/${code}`).expect(200);

  expect(response.text).not.toContain("Mia");
});

test("another user cannot create a code for the entry", async () => {
  const { server, entry } = await arrangePaidEntry();

  const response = await createTestUser(server).client.post(
    `/entries/${entry.id}/pairing-codes`,
  );

  expect(response.status).toBe(404);
});

test.each([
  ["get", "/pairing/000000"],
  ["post", "/pairing/000000/files"],
])("%s %s is rate-limited after 500 wrong codes", async (method, route) => {
  const server = await startTestServer();
  for (let attempt = 0; attempt < 500; attempt++) {
    await server.guest[method](route).expect(404);
  }

  const response = await server.guest[method](route);

  expect(response.status).toBe(429);
});

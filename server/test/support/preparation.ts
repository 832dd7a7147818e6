import { createPaidEntry, postJson } from "./factories.ts";
import { arrangeCompetition } from "./orders.ts";
import { TEST_NOW, type TestServer } from "./server.ts";
import { readFixture, uploadFixture } from "./uploads.ts";

export const WAIVER_TEXT = "I consent to my child taking part.";
export const GUARDIAN_EMAIL = "guardian@example.com";

type Arrangement = Awaited<ReturnType<typeof arrangePaidEntry>>;

/** Starts a server with one paid solo. Each option overrides fields of the record that it names. */
export async function arrangePaidEntry(
  overrides: {
    competition?: object;
    section?: object;
    profile?: object;
    entry?: object;
  } = {},
) {
  const arrangement = await arrangeCompetition(overrides);
  const { entrant: user, section } = arrangement;
  const entry = await createPaidEntry(user, section, {
    profileIds: [user.performer.id],
    ...overrides.entry,
  });
  return { ...arrangement, user, entry };
}

/** Moves the clock from TEST_NOW to `instant`. */
export function advanceClockTo(server: TestServer, instant: string) {
  return server.advanceClock(
    (Date.parse(instant) - Date.parse(TEST_NOW)) / 60_000,
  );
}

export async function signInApp(
  { user, entry }: Arrangement,
  overrides: object = {},
) {
  const image = await uploadFixture(
    user.client,
    "signature",
    "documents/signature.png",
  );
  return user.client.post(`/entries/${entry.id}/waiver/signature`).send({
    signedName: "Hana Tane",
    signatureImageId: image.body.id,
    text: WAIVER_TEXT,
    ...overrides,
  });
}

/** Sends the waiver to a guardian, and returns the path of the link in the delivered mail. */
export async function requestWaiverLink(
  { server, user, entry }: Arrangement,
  signerEmail = GUARDIAN_EMAIL,
) {
  await postJson(user.client, `/entries/${entry.id}/waiver/requests`, {
    signerEmail,
  });
  const [mail] = await server.readMail(signerEmail);
  return /\/waivers\/\S+/.exec(mail.text)[0];
}

export async function readTextHash(server: TestServer, linkPath: string) {
  const page = await server.guest.get(linkPath);
  return /name="textHash" value="(\w+)"/.exec(page.text)?.[1] ?? "";
}

/** Opens the guardian's page and submits its form. */
export async function signByLink(
  server: TestServer,
  linkPath: string,
  overrides: object = {},
) {
  const textHash = await readTextHash(server, linkPath);
  return server.guest
    .post(`${linkPath}/signature`)
    .field({ signedName: "Rewi Tane", textHash, ...overrides })
    .attach("file", readFixture("documents/signature.png"), "signature.png");
}

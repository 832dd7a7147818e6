import { expect, test } from "vitest";
import { readEntry } from "../../test/support/orders.ts";
import {
  advanceClockTo,
  arrangePaidEntry,
  GUARDIAN_EMAIL,
  readTextHash,
  requestWaiverLink,
  signByLink,
  signInApp,
  WAIVER_TEXT,
} from "../../test/support/preparation.ts";
import { listStoredContent } from "../../test/support/uploads.ts";

async function arrangeLink(waiverText = WAIVER_TEXT) {
  const arrangement = await arrangePaidEntry({
    competition: { waiverText },
    profile: { school: "Harbour Studio", dateOfBirth: "2017-03-04" },
    entry: { title: "River Song" },
  });
  return { ...arrangement, linkPath: await requestWaiverLink(arrangement) };
}

test("a name with a signature signs the waiver", async () => {
  const link = await arrangeLink();

  await signByLink(link.server, link.linkPath);

  expect((await readEntry(link.user, link.entry)).waiver).toMatchObject({
    state: "signed",
    signedName: "Rewi Tane",
    signerEmail: GUARDIAN_EMAIL,
  });
});

test("the guardian can sign after a mail scanner sends HEAD and GET", async () => {
  const { server, linkPath } = await arrangeLink();
  await server.guest.head(linkPath).expect(200);
  await server.guest.get(linkPath).expect(200);

  const response = await signByLink(server, linkPath);

  expect(response.status).toBe(204);
});

test("the guardian gets a copy of the signed text", async () => {
  const { server, linkPath } = await arrangeLink();

  await signByLink(server, linkPath);

  const [mail] = await server.readMail(GUARDIAN_EMAIL);
  expect(mail.text).toContain(WAIVER_TEXT);
});

test("deleting the account erases a copy that is not yet delivered", async () => {
  const { server, user, linkPath } = await arrangeLink();
  server.inbox.setRefusal(451);
  await signByLink(server, linkPath);
  await server.advanceClock(0);

  await user.client.delete("/me");

  server.inbox.setRefusal(null);
  await server.advanceClock(60);
  expect(await server.readMail(GUARDIAN_EMAIL)).toMatchObject([
    { subject: "Please sign the waiver for Mia Tane" },
  ]);
});

test("of two concurrent signatures, one is stored", async () => {
  const { server, linkPath } = await arrangeLink();

  const responses = await Promise.all([
    signByLink(server, linkPath),
    signByLink(server, linkPath),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test("a blank name signs nothing and stores no image", async () => {
  const { server, linkPath } = await arrangeLink();

  const response = await signByLink(server, linkPath, { signedName: " " });

  expect(response.status).toBe(400);
  await expect.poll(() => listStoredContent(server)).toEqual([]);
});

test("a name without a signature signs nothing", async () => {
  const { server, linkPath } = await arrangeLink();
  const textHash = await readTextHash(server, linkPath);

  const response = await server.guest
    .post(`${linkPath}/signature`)
    .field({ signedName: "Rewi Tane", textHash });

  expect(response.status).toBe(400);
});

test("refuses a signature on text that the host has since changed", async () => {
  const { server, host, competition, linkPath } = await arrangeLink();
  const textHash = await readTextHash(server, linkPath);
  await host.client
    .patch(`/host/competitions/${competition.id}`)
    .send({ waiverText: "New wording" });

  const response = await signByLink(server, linkPath, { textHash });

  expect(response.body.details).toEqual({ reason: "text_changed" });
});

test("resending invalidates the earlier link", async () => {
  const link = await arrangeLink();
  await requestWaiverLink(link, "corrected@example.com");

  const response = await signByLink(link.server, link.linkPath);

  expect(response.body.code).toBe("waiver_link_invalid");
});

test("a link ends with its competition", async () => {
  const { server, entry, linkPath } = await arrangeLink();
  await advanceClockTo(server, entry.competition.endsAt);

  const response = await server.guest.get(linkPath);

  expect(response.status).toBe(404);
});

test("the page says so when the waiver was signed in the app", async () => {
  const link = await arrangeLink();
  await signInApp(link);

  const response = await link.server.guest.get(link.linkPath);

  expect(response.text).toContain("This waiver is already signed");
});

test("the page shows markup in the text as text", async () => {
  const { server, linkPath } = await arrangeLink("<i>I agree</i>");

  const response = await server.guest.get(linkPath);

  expect(response.text).toContain("&lt;i&gt;I agree&lt;/i&gt;");
});

test("the page shows no school, birth date, title or address", async () => {
  const { server, linkPath } = await arrangeLink();

  const response = await server.guest.get(linkPath).expect(200);

  expect(response.text).not.toMatch(/Harbour Studio|2017|River Song|@example/);
});

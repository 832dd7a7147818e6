import { describe, expect, test } from "vitest";
import {
  createPaidEntry,
  createPerformer,
  createSection,
  createTestHost,
  createTestUser,
} from "../../test/support/factories.ts";
import { readEntry } from "../../test/support/orders.ts";
import {
  arrangePaidEntry,
  GUARDIAN_EMAIL,
  requestWaiverLink,
  signInApp,
  WAIVER_TEXT,
} from "../../test/support/preparation.ts";
import { TEST_NOW } from "../../test/support/server.ts";

function arrangeWaiver() {
  return arrangePaidEntry({ competition: { waiverText: WAIVER_TEXT } });
}

function sendRequest({ user, entry }, signerEmail = GUARDIAN_EMAIL) {
  return user.client
    .post(`/entries/${entry.id}/waiver/requests`)
    .send({ signerEmail });
}

describe("signing in the app", () => {
  test("stores the name and the time", async () => {
    const response = await signInApp(await arrangeWaiver());

    expect(response.body.waiver).toMatchObject({
      state: "signed",
      signedName: "Hana Tane",
      signedAt: TEST_NOW,
    });
  });

  test("covers a later entry of the same performer", async () => {
    const arrangement = await arrangeWaiver();
    const { host, user, competition } = arrangement;
    await signInApp(arrangement);

    const entry = await createPaidEntry(
      user,
      await createSection(host, competition.id),
      { profileIds: [user.performer.id] },
    );

    expect(entry.waiver.state).toBe("signed");
  });

  test("does not cover a sibling", async () => {
    const arrangement = await arrangeWaiver();
    const { user, section } = arrangement;
    const sibling = await createPerformer(user, { name: "Ana Tane" });
    await signInApp(arrangement);

    const entry = await createPaidEntry(user, section, {
      profileIds: [sibling.id],
    });

    expect(entry.waiver.state).toBe("pending");
  });

  test("refuses a second signature", async () => {
    const arrangement = await arrangeWaiver();
    await signInApp(arrangement);

    const response = await signInApp(arrangement, { signedName: "Other" });

    expect(response.body.code).toBe("waiver_already_signed");
  });

  test("refuses a signature on text that has since changed", async () => {
    const response = await signInApp(await arrangeWaiver(), {
      text: "Earlier wording",
    });

    expect(response.body.details).toEqual({ reason: "text_changed" });
  });

  test("answers 404 when the competition has no waiver", async () => {
    const response = await signInApp(await arrangePaidEntry());

    expect(response.status).toBe(404);
  });

  test("hides the waiver from another user", async () => {
    const { server, entry } = await arrangeWaiver();

    const response = await signInApp({ user: createTestUser(server), entry });

    expect(response.status).toBe(404);
  });
});

describe("sending to a guardian", () => {
  test("records the normalised address", async () => {
    const response = await sendRequest(
      await arrangeWaiver(),
      " Rewi@Example.com ",
    );

    expect(response.body.waiver).toMatchObject({
      state: "sent",
      signerEmail: "rewi@example.com",
    });
  });

  test("reports mail that the SMTP server refused", async () => {
    const arrangement = await arrangeWaiver();
    arrangement.server.inbox.setRefusal(550);

    await sendRequest(arrangement);
    await arrangement.server.advanceClock(0);

    expect(
      (await readEntry(arrangement.user, arrangement.entry)).waiver
        .hasMailFailed,
    ).toBe(true);
  });

  test("shows markup in a name as text", async () => {
    const arrangement = await arrangePaidEntry({
      competition: { waiverText: WAIVER_TEXT },
      profile: { name: "<b>Mia</b>" },
    });

    await requestWaiverLink(arrangement);

    const [mail] = await arrangement.server.readMail(GUARDIAN_EMAIL);
    expect(mail.html).toContain("waiver for &lt;b&gt;Mia&lt;/b&gt;");
  });

  test("refuses an account's 16th email to one address in an hour", async () => {
    const arrangement = await arrangeWaiver();
    for (let index = 0; index < 15; index++) {
      await sendRequest(arrangement).expect(201);
    }

    const response = await sendRequest(arrangement);

    expect(response.status).toBe(429);
  });

  test("refuses an account's 201st email in an hour", async () => {
    const arrangement = await arrangeWaiver();
    for (let index = 0; index < 200; index++) {
      await sendRequest(arrangement, `family${index}@example.com`).expect(201);
    }

    const response = await sendRequest(arrangement);

    expect(response.status).toBe(429);
  });

  test("hides the waiver from another user", async () => {
    const { server, entry } = await arrangeWaiver();

    const response = await sendRequest({ user: createTestUser(server), entry });

    expect(response.status).toBe(404);
  });
});

describe("the host's access", () => {
  test("returns the signed text after the host edits the waiver", async () => {
    const arrangement = await arrangeWaiver();
    const { host, competition, entry } = arrangement;
    await signInApp(arrangement);
    await host.client
      .patch(`/host/competitions/${competition.id}`)
      .send({ waiverText: "New wording" })
      .expect(200);

    const response = await host.client.get(`/host/entries/${entry.id}/waiver`);

    expect(response.body.text).toBe(WAIVER_TEXT);
  });

  test("includes the signature image", async () => {
    const arrangement = await arrangeWaiver();
    const { waiver } = (await signInApp(arrangement)).body;

    const response = await arrangement.host.client.get(
      `/host/files/${waiver.signatureImageId}`,
    );

    expect(response.type).toBe("image/png");
  });

  test("hides the waiver from another host", async () => {
    const arrangement = await arrangeWaiver();
    await signInApp(arrangement);

    const response = await createTestHost(arrangement.server).client.get(
      `/host/entries/${arrangement.entry.id}/waiver`,
    );

    expect(response.status).toBe(404);
  });
});

import { describe, expect, test } from "vitest";
import { startSmtpInbox } from "../../dev/smtp-inbox.ts";
import {
  createPublishedCompetition,
  createTestHost,
} from "../../test/support/factories.ts";
import {
  arrangeRecipient,
  readInbox,
  readInboxTitles,
} from "../../test/support/notifications.ts";
import { createSmtpMailer } from "../mail/mailer.ts";
import { enqueueMail } from "../mail/outbox.ts";
import { deleteNotificationData, recordMailInInbox } from "./service.ts";

const NO_CHANNELS = { push: false, email: false, inApp: false };

async function countDeliveries({ server, user }) {
  const feed = await user.client.get("/push-feed?after=0");
  return {
    push: feed.body.items.length,
    email: (await server.readMail(user.email)).length,
    inApp: (await readInbox(user)).items.length,
  };
}

describe.each([
  { type: "host_message", feedCount: 1 },
  { type: "schedule_out", feedCount: 1 },
  { type: "results_in", feedCount: 1 },
  { type: "new_comp", feedCount: 1 },
  // The phone schedules these two itself.
  { type: "entries_open", feedCount: 0 },
  { type: "on_stage", feedCount: 0 },
] as const)("$type", ({ type, feedCount }) => {
  test.each([
    ["push", { push: feedCount, email: 0, inApp: 0 }],
    ["email", { push: 0, email: 1, inApp: 0 }],
    ["inApp", { push: 0, email: 0, inApp: 1 }],
  ])("goes out on %s alone", async (channel, expectedCounts) => {
    const recipient = await arrangeRecipient();
    await recipient.user.client
      .patch(`/notification-preferences/${type}`)
      .send({ ...NO_CHANNELS, [channel]: true });

    recipient.sendNotification({ type });

    expect(await countDeliveries(recipient)).toEqual(expectedCounts);
  });
});

describe("notifyUser", () => {
  test.each(["waitlist_invite", "invoice", "payment"] as const)(
    "sends %s on every channel",
    async (type) => {
      const recipient = await arrangeRecipient();

      recipient.sendNotification({ type });

      expect(await countDeliveries(recipient)).toEqual({
        push: 1,
        email: 1,
        inApp: 1,
      });
    },
  );

  test("delivers once per deduplication key", async () => {
    const recipient = await arrangeRecipient();
    recipient.sendNotification({ deduplicationKey: "results_in:1" });

    recipient.sendNotification({ deduplicationKey: "results_in:1" });

    expect(await countDeliveries(recipient)).toEqual({
      push: 1,
      email: 1,
      inApp: 1,
    });
  });

  test("names the competition in the subject of the email", async () => {
    const { server, user, sendNotification } = await arrangeRecipient();
    const { id } = await createPublishedCompetition(createTestHost(server));

    sendNotification({ competitionId: id });

    const [mail] = await server.readMail(user.email);
    expect(mail.subject).toBe("Parking this weekend · Harbour Dance Festival");
  });

  test("writes the body in both the text and the HTML part", async () => {
    const { server, user, sendNotification } = await arrangeRecipient();

    sendNotification({ body: "Doors open <early>" });

    const [mail] = await server.readMail(user.email);
    expect(mail).toMatchObject({
      text: expect.stringContaining("Doors open <early>"),
      html: expect.stringContaining("Doors open &lt;early&gt;"),
    });
  });
});

describe("an email that the SMTP server refuses", () => {
  async function arrangeRefusedMail(responseCode, channels = {}) {
    const recipient = await arrangeRecipient();
    await recipient.user.client
      .patch("/notification-preferences/host_message")
      .send(channels);
    recipient.server.inbox.setRefusal(responseCode);
    recipient.sendNotification();
    await recipient.server.advanceClock(0);
    return recipient;
  }

  test.each([
    [451, "retrying"],
    [550, "failed"],
  ])("with %i is reported as %s", async (responseCode, mailFailure) => {
    const { user } = await arrangeRefusedMail(responseCode);

    const inbox = await readInbox(user);

    expect(inbox.items).toMatchObject([{ mailFailure }]);
  });

  test("loses its failure when a retry succeeds", async () => {
    const { server, user } = await arrangeRefusedMail(451);

    server.inbox.setRefusal(null);
    await server.advanceClock(1);

    expect((await readInbox(user)).items).toMatchObject([
      { mailFailure: null },
    ]);
  });

  test("appears in the inbox even when inApp is off", async () => {
    const { user } = await arrangeRefusedMail(451, { inApp: false });

    const inbox = await readInbox(user);

    expect(inbox).toMatchObject({
      items: [{ mailFailure: "retrying" }],
      unreadCount: 1,
    });
  });
});

test("an email waits as not sent while the SMTP server is down, then goes through", async () => {
  const { server, user, sendNotification } = await arrangeRecipient();
  const stoppedInbox = await startSmtpInbox();
  await stoppedInbox.close();
  const workingMailer = server.context.mailer;
  server.context.mailer = createSmtpMailer(stoppedInbox.url, "a@example.com");
  sendNotification();
  await server.advanceClock(0);
  const [whileDown] = (await readInbox(user)).items;

  server.context.mailer = workingMailer;
  await server.advanceClock(1);

  const [afterwards] = (await readInbox(user)).items;
  expect([whileDown.mailFailure, afterwards.mailFailure]).toEqual([
    "retrying",
    null,
  ]);
});

describe("recordMailInInbox", () => {
  async function arrangeGuardianMail(refusalCode) {
    const { server, user } = await arrangeRecipient();
    server.inbox.setRefusal(refusalCode);
    const mailId = enqueueMail(server.context, {
      to: "guardian@example.com",
      userId: user.id,
      subject: "Please sign",
      content: { heading: "Please sign", paragraphs: [] },
    });
    recordMailInInbox(server.context, {
      userId: user.id,
      mailId,
      title: "Waiver for Ana",
      body: "Email to guardian@example.com",
      target: { kind: "entry", id: "solo" },
    });
    return { server, user };
  }

  test("lists an email that is not sent", async () => {
    const { server, user } = await arrangeGuardianMail(451);

    expect(await readInboxTitles(server, user)).toEqual(["Waiver for Ana"]);
  });

  test("omits an email that was sent", async () => {
    const { server, user } = await arrangeGuardianMail(null);

    expect(await readInboxTitles(server, user)).toEqual([]);
  });
});

test("deleteNotificationData removes the account's messages", async () => {
  const { server, user, sendNotification } = await arrangeRecipient();
  sendNotification();

  deleteNotificationData(server.context, user.id);

  expect(await readInboxTitles(server, user)).toEqual([]);
});

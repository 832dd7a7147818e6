import { setImmediate } from "node:timers/promises";
import { expect, test } from "vitest";
import { buildNotification } from "../../test/support/notifications.ts";
import {
  createTemporaryDirectory,
  startTestServer,
} from "../../test/support/server.ts";
import { sendEmailCode } from "../auth/email-codes.ts";
import { startSessionForEmail } from "../auth/service.ts";
import { notifyUsers } from "./service.ts";

/** Records each recipient in order, which is far quicker than SMTP for hundreds of emails. */
function createRecordingMailer() {
  const recipients: string[] = [];
  return {
    recipients,
    async send(mail) {
      await setImmediate();
      recipients.push(mail.to);
    },
    close() {},
  };
}

function createUserIds(context, count) {
  return context.database.transaction(() =>
    Array.from(
      { length: count },
      (_, index) =>
        startSessionForEmail(context, `family${index}@example.com`).user.id,
    ),
  );
}

function countMessages(context) {
  return context.database.get(
    "SELECT count(*) AS messageCount, count(DISTINCT userId) AS userCount FROM messages",
  );
}

test("yields to the event loop between chunks", async () => {
  const mailer = createRecordingMailer();
  const { context } = await startTestServer({ overrides: { mailer } });
  const userIds = createUserIds(context, 250);

  notifyUsers(context, { userIds, ...buildNotification() });
  await setImmediate();

  expect(countMessages(context).messageCount).toBe(100);
});

test("reaches each account once when the server restarts after the first chunk", async () => {
  const mailer = createRecordingMailer();
  const options = {
    dataDirectory: createTemporaryDirectory(),
    overrides: { mailer },
  };
  const firstServer = await startTestServer(options);
  const userIds = createUserIds(firstServer.context, 250);
  notifyUsers(firstServer.context, { userIds, ...buildNotification() });
  await setImmediate();
  await firstServer.context.jobRunner.stop();
  const countAtRestart = countMessages(firstServer.context).messageCount;
  await firstServer.stop();

  const secondServer = await startTestServer(options);
  await secondServer.advanceClock(0);

  expect({
    countAtRestart,
    ...countMessages(secondServer.context),
    mailCount: mailer.recipients.length,
    addressCount: new Set(mailer.recipients).size,
  }).toEqual({
    countAtRestart: 100,
    messageCount: 250,
    userCount: 250,
    mailCount: 250,
    addressCount: 250,
  });
});

test("notifies an account that is listed twice once", async () => {
  const server = await startTestServer();
  const [userId] = createUserIds(server.context, 1);

  notifyUsers(server.context, {
    userIds: [userId, userId],
    ...buildNotification(),
  });

  expect(await server.readMail()).toHaveLength(1);
});

test("sends a sign-in code ahead of the queued emails", async () => {
  const mailer = createRecordingMailer();
  const server = await startTestServer({ overrides: { mailer } });
  const userIds = createUserIds(server.context, 100);
  notifyUsers(server.context, { userIds, ...buildNotification() });
  await setImmediate();

  sendEmailCode(server.context, "newcomer@example.com");
  await server.advanceClock(0);

  // One batch of five was already in flight.
  expect(mailer.recipients.indexOf("newcomer@example.com")).toBe(5);
});

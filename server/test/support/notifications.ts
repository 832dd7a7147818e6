import { randomUUID } from "node:crypto";
import type { Notification } from "../../src/notifications/delivery.ts";
import { notifyUser } from "../../src/notifications/service.ts";
import { createTestUser, type TestUser } from "./factories.ts";
import { startTestServer, type TestServer } from "./server.ts";

export function buildNotification(
  overrides: Partial<Notification> = {},
): Notification {
  return {
    type: "host_message",
    competitionId: null,
    title: "Parking this weekend",
    body: "Use the Quay Street car park.",
    target: { kind: "competition", id: "harbour" },
    deduplicationKey: randomUUID(),
    ...overrides,
  };
}

/** Starts a server with one account, and returns a function that notifies that account. */
export async function arrangeRecipient() {
  const server = await startTestServer();
  const user = createTestUser(server);
  function sendNotification(overrides: Partial<Notification> = {}) {
    notifyUser(server.context, {
      userId: user.id,
      ...buildNotification(overrides),
    });
  }
  return { server, user, sendNotification };
}

export async function readInbox(user: TestUser) {
  return (await user.client.get("/messages")).body;
}

/** Runs every job, then returns the titles in the account's inbox, newest first. */
export async function readInboxTitles(server: TestServer, user: TestUser) {
  await server.advanceClock(0);
  const { items } = await readInbox(user);
  return items.map((message: { title: string }) => message.title);
}

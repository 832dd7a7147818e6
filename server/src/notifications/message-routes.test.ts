import { describe, expect, test } from "vitest";
import { createTestUser } from "../../test/support/factories.ts";
import {
  arrangeRecipient,
  readInbox,
  readInboxTitles,
} from "../../test/support/notifications.ts";

/** `ids` is in the order of `titles`, oldest first. */
async function arrangeInbox(titles = ["First"]) {
  const recipient = await arrangeRecipient();
  for (const title of titles) recipient.sendNotification({ title });
  const { items } = await readInbox(recipient.user);
  return { ...recipient, ids: items.map((item) => item.id).reverse() };
}

describe("GET /messages", () => {
  test("lists the newest message first", async () => {
    const { server, user } = await arrangeInbox(["First", "Second"]);

    expect(await readInboxTitles(server, user)).toEqual(["Second", "First"]);
  });

  test("continues from the cursor", async () => {
    const { user } = await arrangeInbox(["First", "Second", "Third"]);
    const firstPage = await user.client.get("/messages?limit=2");

    const response = await user.client
      .get("/messages")
      .query({ limit: 2, cursor: firstPage.body.nextCursor });

    expect(response.body.items).toMatchObject([{ title: "First" }]);
  });

  test("counts the unread messages of every page", async () => {
    const { user } = await arrangeInbox(["First", "Second", "Third"]);

    const response = await user.client.get("/messages?limit=1");

    expect(response.body.unreadCount).toBe(3);
  });

  test("omits another account's messages", async () => {
    const { server } = await arrangeInbox();

    const inbox = await readInbox(createTestUser(server));

    expect(inbox).toEqual({ items: [], unreadCount: 0 });
  });
});

test("GET /messages/:id returns a message that went by push alone", async () => {
  const { user, sendNotification } = await arrangeRecipient();
  await user.client
    .patch("/notification-preferences/host_message")
    .send({ email: false, inApp: false });
  sendNotification();
  const feed = await user.client.get("/push-feed?after=0");

  const response = await user.client.get(`/messages/${feed.body.items[0].id}`);

  expect(response.body.body).toBe("Use the Quay Street car park.");
});

test("PATCH /messages/:id marks a message as read", async () => {
  const { user, ids } = await arrangeInbox();

  await user.client.patch(`/messages/${ids[0]}`).send({ read: true });

  expect(await readInbox(user)).toMatchObject({
    items: [{ read: true }],
    unreadCount: 0,
  });
});

test("POST /messages/read leaves a newer message unread", async () => {
  const { user, ids } = await arrangeInbox(["First", "Second", "Third"]);

  await user.client.post("/messages/read").send({ newestMessageId: ids[1] });

  expect((await readInbox(user)).items).toMatchObject([
    { title: "Third", read: false },
    { title: "Second", read: true },
    { title: "First", read: true },
  ]);
});

test("DELETE /messages/:id removes the message from the list and the count", async () => {
  const { user, ids } = await arrangeInbox();

  await user.client.delete(`/messages/${ids[0]}`);

  expect(await readInbox(user)).toEqual({ items: [], unreadCount: 0 });
});

test("POST /messages/:id/restoration lists the message in its original order", async () => {
  const { server, user, ids } = await arrangeInbox(["First", "Second"]);
  await user.client.delete(`/messages/${ids[0]}`);

  await user.client.post(`/messages/${ids[0]}/restoration`);

  expect(await readInboxTitles(server, user)).toEqual(["Second", "First"]);
});

test.each([
  ["get", ""],
  ["patch", ""],
  ["delete", ""],
  ["post", "/restoration"],
])("%s /messages/:id%s is 404 for another account", async (method, suffix) => {
  const { server, ids } = await arrangeInbox();
  const { client } = createTestUser(server);

  const response = await client[method](`/messages/${ids[0]}${suffix}`).send({
    read: true,
  });

  expect(response.status).toBe(404);
});

describe("GET /push-feed", () => {
  test("is empty on the first sync", async () => {
    const { user } = await arrangeInbox();

    const response = await user.client.get("/push-feed");

    expect(response.body.items).toEqual([]);
  });

  test.each([[[]], [["First"]]])(
    "lists what followed a first sync of %j, oldest first",
    async (titles) => {
      const { user, sendNotification } = await arrangeInbox(titles);
      const { cursor } = (await user.client.get("/push-feed")).body;
      sendNotification({ title: "Second" });
      sendNotification({ title: "Third" });

      const response = await user.client.get(`/push-feed?after=${cursor}`);

      expect(response.body.items).toMatchObject([
        { title: "Second" },
        { title: "Third" },
      ]);
    },
  );

  test("omits a message that was read on another phone", async () => {
    const { user, ids } = await arrangeInbox();
    await user.client.patch(`/messages/${ids[0]}`).send({ read: true });

    const response = await user.client.get("/push-feed?after=0");

    expect(response.body.items).toEqual([]);
  });
});

import { describe, expect, test } from "vitest";
import { arrangeRecipient } from "../../test/support/notifications.ts";

async function readPreference(user, type) {
  const response = await user.client.get("/notification-preferences");
  return response.body.items.find((preference) => preference.type === type);
}

describe("/notification-preferences", () => {
  test("defaults to every channel, except push alone for on_stage", async () => {
    const { user } = await arrangeRecipient();

    const response = await user.client.get("/notification-preferences");

    expect(response.body.items).toEqual([
      { type: "host_message", push: true, email: true, inApp: true },
      { type: "entries_open", push: true, email: true, inApp: true },
      { type: "schedule_out", push: true, email: true, inApp: true },
      { type: "results_in", push: true, email: true, inApp: true },
      { type: "on_stage", push: true, email: false, inApp: false },
      { type: "new_comp", push: true, email: true, inApp: true },
    ]);
  });

  test("keeps the channels that a change omits", async () => {
    const { user } = await arrangeRecipient();
    const path = "/notification-preferences/results_in";
    await user.client.patch(path).send({ push: false });

    const response = await user.client.patch(path).send({ email: false });

    expect(response.body).toMatchObject({ push: false, inApp: true });
  });

  test("refuses a transactional type", async () => {
    const { user } = await arrangeRecipient();

    const response = await user.client
      .patch("/notification-preferences/invoice")
      .send({ email: false });

    expect(response.status).toBe(400);
  });
});

describe("/unsubscribe/:token", () => {
  async function arrangeLink(type = "results_in") {
    const { server, user, sendNotification } = await arrangeRecipient();
    sendNotification({ type });
    const [mail] = await server.readMail(user.email);
    const path = /\/unsubscribe\/\S+/.exec(mail.text)?.[0];
    return { server, user, path };
  }

  test("asks before it changes anything", async () => {
    const { server, path } = await arrangeLink();
    await server.guest.head(path);
    await server.guest.get(path);

    const response = await server.guest.get(path);

    expect(response.text).toContain("Turn off emails about results?");
  });

  test("turns off email for the type, and no other channel", async () => {
    const { server, user, path } = await arrangeLink();

    await server.guest.post(path);

    expect(await readPreference(user, "results_in")).toMatchObject({
      push: true,
      email: false,
      inApp: true,
    });
  });

  test("leaves other types on", async () => {
    const { server, user, path } = await arrangeLink();

    await server.guest.post(path);

    expect((await readPreference(user, "host_message")).email).toBe(true);
  });

  test("is absent from a transactional email", async () => {
    const { path } = await arrangeLink("invoice");

    expect(path).toBeUndefined();
  });

  test("answers an unknown token with a 404 page", async () => {
    const { server } = await arrangeRecipient();

    const response = await server.guest.post("/unsubscribe/unknown");

    expect(response).toMatchObject({ status: 404, type: "text/html" });
  });
});

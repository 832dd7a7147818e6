import { expect, test } from "vitest";
import { startTestServer } from "../../test/support/server.ts";
import { enqueueMail } from "./outbox.ts";

const MAIL = {
  to: "hana@example.com",
  subject: "Hello",
  content: { heading: "Hello", paragraphs: ["<b>Mia</b>"] },
};

test("escapes markup in the HTML part", async () => {
  const server = await startTestServer();

  enqueueMail(server.context, MAIL);

  const [mail] = await server.readMail();
  expect(mail.html).toContain("&lt;b&gt;Mia&lt;/b&gt;");
});

test("retries after a temporary refusal", async () => {
  const server = await startTestServer();
  server.inbox.setRefusal(451);
  enqueueMail(server.context, MAIL);
  await server.advanceClock(0);

  server.inbox.setRefusal(null);
  await server.advanceClock(1);

  expect(await server.readMail()).toHaveLength(1);
});

test("does not retry after a permanent refusal", async () => {
  const server = await startTestServer();
  server.inbox.setRefusal(550);
  enqueueMail(server.context, MAIL);
  await server.advanceClock(0);

  server.inbox.setRefusal(null);
  await server.advanceClock(120);

  expect(await server.readMail()).toEqual([]);
});

test("sends nothing from a transaction that rolls back", async () => {
  const server = await startTestServer();

  expect(() =>
    server.context.database.transaction(() => {
      enqueueMail(server.context, MAIL);
      throw new Error("rollback");
    }),
  ).toThrow("rollback");

  expect(await server.readMail()).toEqual([]);
});

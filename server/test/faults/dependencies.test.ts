import { once } from "node:events";
import { createServer, type AddressInfo, type Socket } from "node:net";
import { describe, expect, onTestFinished, test } from "vitest";
import { createSmtpMailer } from "../../src/mail/mailer.ts";
import { createTestUser } from "../support/factories.ts";
import {
  createTemporaryDirectory,
  startTestServer,
} from "../support/server.ts";

describe("with an SMTP server that accepts connections and never answers", () => {
  async function startServerWithHungSmtp(
    dataDirectory: string,
    timeoutMs: number,
  ) {
    const sockets: Socket[] = [];
    const smtpServer = createServer((socket) => sockets.push(socket));
    smtpServer.listen(0, "127.0.0.1");
    await once(smtpServer, "listening");
    const smtpUrl = `smtp://127.0.0.1:${(smtpServer.address() as AddressInfo).port}`;
    const server = await startTestServer({
      dataDirectory,
      overrides: {
        mailer: createSmtpMailer(smtpUrl, "hello@sidestage.example", timeoutMs),
      },
    });
    // This runs before the app stops, which would wait for the attempt in progress.
    onTestFinished(() => {
      smtpServer.close();
      for (const socket of sockets) socket.destroy();
    });
    return server;
  }

  test("a request that sends mail is answered before the attempt ends", async () => {
    const server = await startServerWithHungSmtp(
      createTemporaryDirectory(),
      600_000,
    );

    await server.guest
      .post("/auth/email-codes")
      .send({ email: "hana@example.com" })
      .expect(204);

    expect(
      server.context.database.all(
        "SELECT state, attemptCount FROM mail_outbox",
      ),
    ).toEqual([{ state: "pending", attemptCount: 0 }]);
  });

  test("the mail arrives once SMTP answers again", async () => {
    const dataDirectory = createTemporaryDirectory();
    const hungServer = await startServerWithHungSmtp(dataDirectory, 50);
    await hungServer.guest
      .post("/auth/email-codes")
      .send({ email: "hana@example.com" });
    await hungServer.stop();

    const server = await startTestServer({ dataDirectory });
    await server.advanceClock(1);

    expect(await server.readMail("hana@example.com")).toHaveLength(1);
  });
});

describe("with a database that cannot grow", () => {
  async function fillDatabase() {
    const server = await startTestServer({
      environment: { LOG_LEVEL: "silent" },
    });
    const user = createTestUser(server);
    // SQLite raises a lower limit to the current size.
    server.context.database.connection.pragma("max_page_count = 1");
    for (let savedCount = 0; ; savedCount++) {
      const response = await user.client
        .post("/profiles")
        .send({ kind: "performer", name: "M".repeat(200) });
      if (!response.ok) return { user, savedCount, response };
    }
  }

  test("a write is refused with storage_failed", async () => {
    const { response } = await fillDatabase();

    expect([response.status, response.body.code]).toEqual([
      507,
      "storage_failed",
    ]);
  });

  test("the earlier writes stay readable", async () => {
    const { user, savedCount } = await fillDatabase();

    const response = await user.client.get("/profiles");

    expect(response.body.items).toHaveLength(savedCount);
  });
});

import { describe, expect, test } from "vitest";
import {
  EMAIL,
  getSessionStatus,
  getWrongCode,
  requestEmailCode,
} from "../../test/support/auth.ts";
import { createTestUser } from "../../test/support/factories.ts";
import { startTestServer, type TestServer } from "../../test/support/server.ts";

describe("POST /account-deletions", () => {
  function requestDeletion(server: TestServer, code: string) {
    return server.guest.post("/account-deletions").send({ email: EMAIL, code });
  }

  test("deletes the account that the code proves", async () => {
    const server = await startTestServer();
    const { token } = createTestUser(server, EMAIL);

    await requestDeletion(server, await requestEmailCode(server));

    expect(await getSessionStatus(server, token)).toBe(401);
  });

  test("keeps the account after a wrong code", async () => {
    const server = await startTestServer();
    const { token } = createTestUser(server, EMAIL);

    await requestDeletion(server, getWrongCode(await requestEmailCode(server)));

    expect(await getSessionStatus(server, token)).toBe(200);
  });

  test("tells the owner of an address that it has no account", async () => {
    const server = await startTestServer();

    const response = await requestDeletion(
      server,
      await requestEmailCode(server),
    );

    expect(response.status).toBe(404);
  });
});

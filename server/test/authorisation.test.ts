import { expect, test } from "vitest";
import { createTestHost, createTestUser } from "./support/factories.ts";
import {
  startTestServer,
  type Client,
  type TestServer,
} from "./support/server.ts";

type Method = "get" | "post" | "put" | "patch" | "delete";
type Paths = Record<string, Record<Method, { security: object[] }>>;

async function listOperations(server: TestServer) {
  const paths: Paths = (await server.guest.get("/openapi.json")).body.paths;
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security }]) => ({
      method: method as Method,
      path,
      scheme: Object.keys(security[0] ?? {})[0] ?? "public",
    })),
  );
}

/** Calls each operation that requires `scheme`, and names those that do not answer 401. */
async function listUnguardedOperations(
  server: TestServer,
  scheme: string,
  client: Client,
) {
  const operations = (await listOperations(server)).filter(
    (operation) => operation.scheme === scheme,
  );
  expect(operations).not.toEqual([]);
  const unguarded = [];
  for (const { method, path } of operations) {
    const { status } = await client[method](path.replace(/{\w+}/g, "1"));
    if (status !== 401) unguarded.push(`${method} ${path}: ${status}`);
  }
  return unguarded;
}

test.each(["userSession", "hostKey"])(
  "every %s operation refuses an anonymous caller",
  async (scheme) => {
    const server = await startTestServer();

    expect(await listUnguardedOperations(server, scheme, server.guest)).toEqual(
      [],
    );
  },
);

test("every user operation refuses a host key", async () => {
  const server = await startTestServer();
  const { client } = createTestHost(server);

  expect(await listUnguardedOperations(server, "userSession", client)).toEqual(
    [],
  );
});

test("every host operation refuses a user's session", async () => {
  const server = await startTestServer();
  const { client } = createTestUser(server);

  expect(await listUnguardedOperations(server, "hostKey", client)).toEqual([]);
});

test("exactly the operations under /host require a host key", async () => {
  const operations = await listOperations(await startTestServer());

  const mismatches = operations.filter(
    ({ path, scheme }) => /^\/host(\/|$)/.test(path) !== (scheme === "hostKey"),
  );

  expect(mismatches).toEqual([]);
});

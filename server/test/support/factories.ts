import { randomUUID } from "node:crypto";
import { DEV_HOST } from "../../dev/seed/dev-host.ts";
import { startSessionForEmail } from "../../src/auth/service.ts";
import { createToken } from "../../src/database/tokens.ts";
import type { HostInput } from "../../src/hosts/schemas.ts";
import { createHost } from "../../src/hosts/service.ts";
import { createClient, type Client, type TestServer } from "./server.ts";

export type TestUser = ReturnType<typeof createTestUser>;
export type TestHost = ReturnType<typeof createTestHost>;

/** Entries are open at TEST_NOW. */
export const COMPETITION_INPUT = {
  name: "Harbour Dance Festival",
  type: "dance",
  startDate: "2027-07-09",
  endDate: "2027-07-11",
  venueName: "Kōwhai Theatre",
  lat: -36.85,
  lng: 174.76,
  country: "NZ",
  region: "Auckland",
  timeZone: "Pacific/Auckland",
  currency: "NZD",
  entriesOpenAt: "2027-05-01T07:00:00.000Z",
  entriesCloseAt: "2027-06-04T05:00:00.000Z",
  paymentMethods: ["card", "instalment", "invoice"],
  ticketsEnabled: false,
};

export const SECTION_INPUT = {
  name: "Lyrical Solo",
  kind: "solo",
  minSize: 1,
  maxSize: 1,
  capacity: 20,
  feeMinor: 2500,
};

/** Returns the response body, and throws with the error body when the request is refused. */
export async function postJson(
  client: Client,
  path: string,
  body: object = {},
) {
  const response = await client
    .post(path)
    .set("Idempotency-Key", randomUUID())
    .send(body);
  if (!response.ok)
    throw new Error(
      `POST ${path} returned ${response.status}: ${response.text}`,
    );
  return response.body;
}

export function createTestUser(
  server: TestServer,
  email = `${randomUUID()}@example.com`,
) {
  const { token, user } = startSessionForEmail(server.context, email);
  return { ...user, token, client: createClient(server.url, token) };
}

export function createTestHost(
  server: TestServer,
  overrides: Partial<HostInput> = {},
) {
  const key = createToken();
  const host = createHost(server.context, { ...DEV_HOST, ...overrides }, key);
  return { ...host, key, client: createClient(server.url, key) };
}

export function createPerformer(user: TestUser, overrides: object = {}) {
  return postJson(user.client, "/profiles", {
    kind: "performer",
    name: "Mia Tane",
    ...overrides,
  });
}

export async function createPublishedCompetition(
  host: TestHost,
  overrides: object = {},
) {
  const draft = await postJson(host.client, "/host/competitions", {
    ...COMPETITION_INPUT,
    ...overrides,
  });
  return postJson(host.client, `/host/competitions/${draft.id}/publication`);
}

export function createSection(
  host: TestHost,
  competitionId: string,
  overrides: object = {},
) {
  return postJson(host.client, `/host/competitions/${competitionId}/sections`, {
    ...SECTION_INPUT,
    ...overrides,
  });
}

/** Orders one entry, pays by card, and returns the entry. */
export async function createPaidEntry(
  user: TestUser,
  section: { id: string; competitionId: string },
  entry: { profileIds: string[]; title?: string; answers?: object },
) {
  const order = await postJson(user.client, "/orders", {
    competitionId: section.competitionId,
    entries: [{ sectionId: section.id, ...entry }],
  });
  const paidOrder = await postJson(
    user.client,
    `/orders/${order.id}/payments`,
    { method: "card", cardToken: "tok_approved" },
  );
  return paidOrder.entries[0];
}

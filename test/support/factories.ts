import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

type Server = { url: string };
export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Captured at import, so that arranging data still works while a test simulates no network. */
const sendRequest = fetch;

/** Each method returns the JSON body, and throws when the request is refused. */
export function createClient(server: Server, token?: string) {
  async function requestJson(method: string, path: string, body?: object) {
    const response = await sendRequest(server.url + path, {
      method,
      headers: {
        "Content-Type": "application/json",
        "Idempotency-Key": randomUUID(),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok)
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }
  return {
    get: (path: string) => requestJson("GET", path),
    post: (path: string, body: object = {}) => requestJson("POST", path, body),
    put: (path: string, body: object = {}) => requestJson("PUT", path, body),
    patch: (path: string, body: object) => requestJson("PATCH", path, body),
    delete: (path: string) => requestJson("DELETE", path),
  };
}

export function createHostClient(server: Server) {
  return createClient(server, "dev-host-key");
}

export function getInstantInDays(dayCount: number) {
  return new Date(Date.now() + dayCount * 24 * 60 * 60_000).toISOString();
}

export function getDateInDays(dayCount: number) {
  return getInstantInDays(dayCount).slice(0, 10);
}

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Waits for the newest mail to `to` whose text matches `pattern`, and returns the match. */
export async function waitForMailMatch(
  server: Server,
  to: string,
  pattern: RegExp,
) {
  for (let attempt = 0; attempt < 400; attempt++) {
    const { items } = await createClient(server).get(
      `/dev/mail.json?to=${encodeURIComponent(to)}`,
    );
    const match = items.map((mail) => pattern.exec(mail.text)).find(Boolean);
    if (match) return match[0] as string;
    await sleep(50);
  }
  throw new Error(`No mail to ${to} matches ${pattern}`);
}

export function waitForEmailCode(server: Server, email: string) {
  return waitForMailMatch(server, email, /^\d{6}$/m);
}

export async function createUser(server: Server, email = createEmailAddress()) {
  const guest = createClient(server);
  await guest.post("/auth/email-codes", { email });
  const code = await waitForEmailCode(server, email);
  const { token, user } = await guest.post("/auth/sessions", {
    method: "email_code",
    email,
    code,
  });
  return { ...user, token, client: createClient(server, token) };
}

export function createPerformer(user: TestUser, overrides: object = {}) {
  return user.client.post("/profiles", {
    kind: "performer",
    name: "Mia Tane",
    ...overrides,
  });
}

/** Entries are open, and the competition starts in 30 days. */
export async function createPublishedCompetition(
  server: Server,
  overrides: object = {},
) {
  const host = createHostClient(server);
  const draft = await host.post("/host/competitions", {
    name: "Harbour Dance Festival",
    type: "dance",
    startDate: getDateInDays(30),
    endDate: getDateInDays(32),
    venueName: "Kōwhai Theatre",
    lat: -36.85,
    lng: 174.76,
    country: "NZ",
    region: "Auckland",
    timeZone: "Pacific/Auckland",
    currency: "NZD",
    entriesOpenAt: getInstantInDays(-7),
    entriesCloseAt: getInstantInDays(12),
    paymentMethods: ["card", "instalment", "invoice"],
    ticketsEnabled: false,
    ...overrides,
  });
  return host.post(`/host/competitions/${draft.id}/publication`);
}

export function createSection(
  server: Server,
  competitionId: string,
  overrides: object = {},
) {
  return createHostClient(server).post(
    `/host/competitions/${competitionId}/sections`,
    {
      name: "Lyrical Solo",
      kind: "solo",
      minSize: 1,
      maxSize: 1,
      capacity: 20,
      feeMinor: 2500,
      ...overrides,
    },
  );
}

/** Orders one entry, pays by card, and returns the entry. */
export async function createPaidEntry(
  user: TestUser,
  section: { id: string; competitionId: string },
  entry: { profileIds: string[]; title?: string; answers?: object },
) {
  const order = await user.client.post("/orders", {
    competitionId: section.competitionId,
    entries: [{ sectionId: section.id, ...entry }],
  });
  const paidOrder = await user.client.post(`/orders/${order.id}/payments`, {
    method: "card",
    cardToken: "tok_approved",
  });
  return paidOrder.entries[0];
}

/** Moves the server's clock for every later test on that server, then runs its due jobs. */
export function advanceClock(server: Server, advanceMinutes: number) {
  return createClient(server).post("/dev/clock", { advanceMinutes });
}

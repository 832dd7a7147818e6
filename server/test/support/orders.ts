import {
  createPerformer,
  createPublishedCompetition,
  createSection,
  createTestHost,
  createTestUser,
  postJson,
  type TestUser,
} from "./factories.ts";
import { startTestServer, type TestServer } from "./server.ts";

export const APPROVED_CARD = { method: "card", cardToken: "tok_approved" };
export const DECLINED_CARD = { method: "card", cardToken: "tok_declined" };

export type Entrant = Awaited<ReturnType<typeof createEntrant>>;
type SectionReference = { id: string; competitionId: string };

/** An account with one performer. */
export async function createEntrant(server: TestServer, profile: object = {}) {
  const user = createTestUser(server);
  return { ...user, performer: await createPerformer(user, profile) };
}

/** A published competition with one section, and an account that can enter it. */
export async function arrangeCompetition(
  overrides: {
    server?: Parameters<typeof startTestServer>[0];
    host?: Parameters<typeof createTestHost>[1];
    competition?: object;
    section?: object;
    profile?: object;
  } = {},
) {
  const server = await startTestServer(overrides.server);
  const host = createTestHost(server, overrides.host);
  const competition = await createPublishedCompetition(
    host,
    overrides.competition,
  );
  const hostPath = `/host/competitions/${competition.id}`;
  return {
    server,
    host,
    competition,
    section: await createSection(host, competition.id, overrides.section),
    entrant: await createEntrant(server, overrides.profile),
    addSection: (input: object = {}) =>
      createSection(host, competition.id, input),
    addSections: (count: number, input: object = {}) =>
      Promise.all(
        Array.from({ length: count }, () =>
          createSection(host, competition.id, input),
        ),
      ),
    addExtra: (input: object) =>
      postJson(host.client, `${hostPath}/extras`, {
        name: "Programme",
        priceMinor: 1000,
        ...input,
      }),
    addCode: (input: object) =>
      postJson(host.client, `${hostPath}/codes`, {
        code: "STUDIO10",
        kind: "discount",
        ...input,
      }),
    addTicketType: (input: object = {}) =>
      postJson(host.client, `${hostPath}/ticket-types`, {
        name: "Adult day pass",
        priceMinor: 1500,
        capacity: 100,
        ...input,
      }),
  };
}

/** The body of an order that enters the entrant's performer in each section. */
export function createOrderBody(
  entrant: Entrant,
  sections: SectionReference[],
  { entry, ...overrides }: { entry?: object; [field: string]: unknown } = {},
) {
  return {
    competitionId: sections[0]?.competitionId,
    entries: sections.map(({ id }) => ({
      sectionId: id,
      profileIds: [entrant.performer.id],
      ...entry,
    })),
    ...overrides,
  };
}

/** Returns the response, for a test that expects a refusal. */
export function requestOrder(...input: Parameters<typeof createOrderBody>) {
  return input[0].client.post("/orders").send(createOrderBody(...input));
}

export function createHeldOrder(...input: Parameters<typeof createOrderBody>) {
  return postJson(input[0].client, "/orders", createOrderBody(...input));
}

export function payOrder(
  user: TestUser,
  order: { id: string },
  body: object = APPROVED_CARD,
) {
  return postJson(user.client, `/orders/${order.id}/payments`, body);
}

export async function createPaidOrder(
  ...input: Parameters<typeof createOrderBody>
) {
  return payOrder(input[0], await createHeldOrder(...input));
}

export async function createInvoicedOrder(
  ...input: Parameters<typeof createOrderBody>
) {
  return payOrder(input[0], await createHeldOrder(...input), {
    method: "invoice",
  });
}

export function joinWaitlist(
  entrant: Entrant,
  section: { id: string },
  overrides: object = {},
) {
  return postJson(entrant.client, `/sections/${section.id}/waitlist`, {
    profileIds: [entrant.performer.id],
    ...overrides,
  });
}

export function withdrawEntry(user: TestUser, entry: { id: string }) {
  return postJson(user.client, `/entries/${entry.id}/withdrawal`);
}

export async function readOrder(user: TestUser, order: { id: string }) {
  return (await user.client.get(`/orders/${order.id}`).expect(200)).body;
}

export async function readEntry(user: TestUser, entry: { id: string }) {
  return (await user.client.get(`/entries/${entry.id}`).expect(200)).body;
}

export async function readMessages(user: TestUser) {
  return (await user.client.get("/messages").expect(200)).body.items;
}

export async function readSection(
  server: TestServer,
  section: SectionReference,
) {
  const { body } = await server.guest.get(
    `/competitions/${section.competitionId}`,
  );
  return body.sections.find(({ id }: { id: string }) => id === section.id);
}

/** Presses a button on the fake provider's page. */
export async function decideInstalment(
  order: { redirectUrl: string },
  decision: "approve" | "decline",
) {
  const response = await fetch(order.redirectUrl, {
    method: "POST",
    body: new URLSearchParams({ decision }),
  });
  return response.text();
}

export function listChargeAmounts(server: TestServer) {
  return server.payments.listCharges().map(({ amountMinor }) => amountMinor);
}

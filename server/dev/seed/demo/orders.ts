import type {
  Competition,
  Section,
} from "../../../src/competitions/schemas.ts";
import type { Context } from "../../../src/context.ts";
import type { Entry } from "../../../src/entries/schemas.ts";
import { requireFound } from "../../../src/http/errors.ts";
import { planEntryOrder } from "../../../src/orders/checkout/entry-orders.ts";
import { placeOrder } from "../../../src/orders/checkout/placement.ts";
import { planTicketOrder } from "../../../src/orders/checkout/ticket-orders.ts";
import { joinWaitlist } from "../../../src/orders/checkout/waitlist-orders.ts";
import { payOrder } from "../../../src/orders/payment/service.ts";
import {
  orderInputSchema,
  paymentInputSchema,
  ticketOrderInputSchema,
  waitlistInputSchema,
} from "../../../src/orders/schemas.ts";
import type { Profile } from "../../../src/profiles/schemas.ts";
import { getTicketTypes } from "../../../src/tickets/type-service.ts";
import type { SeededCompetition } from "../create-competition.ts";

const PAYMENTS = {
  card: paymentInputSchema.parse({ method: "card", cardToken: "tok_approved" }),
  invoice: paymentInputSchema.parse({ method: "invoice" }),
};

export interface EntryRequest {
  sectionName: string;
  profiles: Profile[];
  title?: string;
  /** Answers the section's first question. */
  answer?: string;
}

interface OrderRequest {
  requests: EntryRequest[];
  method?: keyof typeof PAYMENTS;
  codes?: string[];
}

export function getSectionByName(
  { sections }: SeededCompetition,
  name: string,
): Section {
  const section = sections.find((candidate) => candidate.name === name);
  return requireFound(section, "Section", name);
}

function buildEntryInput(
  seeded: SeededCompetition,
  { sectionName, profiles, title, answer }: EntryRequest,
): object {
  const { id, questions } = getSectionByName(seeded, sectionName);
  const [question] = questions;
  return {
    sectionId: id,
    profileIds: profiles.map((profile) => profile.id),
    title,
    answers: question && answer ? { [question.id]: answer } : {},
  };
}

/** Places one order, and pays by card unless `method` is given. */
export async function orderEntries(
  context: Context,
  seeded: SeededCompetition,
  userId: string,
  { requests, method = "card", codes }: OrderRequest,
): Promise<Entry[]> {
  const input = orderInputSchema.parse({
    competitionId: seeded.competition.id,
    entries: requests.map((request) => buildEntryInput(seeded, request)),
    codes,
  });
  const { id } = placeOrder(context, null, () =>
    planEntryOrder(context, userId, input),
  );
  return (await payOrder(context, userId, id, PAYMENTS[method], null)).entries;
}

export function waitlistEntry(
  context: Context,
  seeded: SeededCompetition,
  userId: string,
  request: EntryRequest,
): void {
  const { id } = getSectionByName(seeded, request.sectionName);
  const input = waitlistInputSchema.parse(buildEntryInput(seeded, request));
  joinWaitlist(context, userId, id, input);
}

export async function buyTickets(
  context: Context,
  competition: Competition,
  userId: string,
  quantityByTypeName: Record<string, number>,
): Promise<void> {
  const input = ticketOrderInputSchema.parse({
    competitionId: competition.id,
    tickets: getTicketTypes(context, competition.id).map(({ id, name }) => ({
      ticketTypeId: id,
      qty: quantityByTypeName[name],
    })),
  });
  const { id } = placeOrder(context, null, () =>
    planTicketOrder(context, userId, input),
  );
  await payOrder(context, userId, id, PAYMENTS.card, null);
}

import type { Competition, Extra } from "../../competitions/schemas.ts";
import {
  getExtras,
  getPublishedCompetition,
} from "../../competitions/service.ts";
import type { Context } from "../../context.ts";
import { getProfilesById } from "../../entries/eligibility.ts";
import {
  listActiveEntryRecords,
  type EntryRecord,
} from "../../entries/repository.ts";
import type { Profile } from "../../profiles/schemas.ts";
import { listActiveOrders, type OrderRecord } from "../repository.ts";

/** What an account already has in a competition, read once for all of an order's entries. */
export interface Checkout {
  userId: string;
  competition: Competition;
  extras: Extra[];
  profilesById: Map<string, Profile>;
  activeEntries: EntryRecord[];
  activeOrders: OrderRecord[];
}

export function loadCheckout(
  context: Context,
  userId: string,
  competitionId: string,
): Checkout {
  const { database } = context;
  return {
    userId,
    competition: getPublishedCompetition(context, competitionId),
    extras: getExtras(context, competitionId),
    profilesById: getProfilesById(context, userId),
    activeEntries: listActiveEntryRecords(database, userId, competitionId),
    activeOrders: listActiveOrders(database, userId, competitionId),
  };
}

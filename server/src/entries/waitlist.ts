import { getInstant } from "../clock.ts";
import { joinNames } from "../common/text.ts";
import type { Competition } from "../competitions/schemas.ts";
import { getSection, getSectionAvailability } from "../competitions/service.ts";
import type { Context } from "../context.ts";
import { createId } from "../database/id.ts";
import { formatVenueDateTime } from "../http/format.ts";
import { notifyUser } from "../notifications/service.ts";
import { updateEntryStatus, type EntryRecord } from "./repository.ts";
import type { Entry, WithdrawalReason } from "./schemas.ts";
import { getEntryById } from "./service.ts";
import {
  closeOpenInvite,
  insertInvite,
  listDueInviteEntryIds,
  listOldestWaitlistedIds,
  listWaitingUserIds,
  listWaitlistedSectionIds,
  shortenOpenInvites,
} from "./waitlist-repository.ts";

const INVITE_LIFETIME_MINUTES = 48 * 60;

/** Offers the section's unoccupied capacity to its waitlist, oldest entry first. */
export function inviteWaitlistedEntries(
  context: Context,
  sectionId: string,
): void {
  const { database } = context;
  database.transaction(() => {
    const section = getSection(context, sectionId);
    const { occupiedCount, waitlistCount } = getSectionAvailability(
      context,
      section,
    );
    if (waitlistCount === 0) return;
    const entryIds = listOldestWaitlistedIds(
      database,
      sectionId,
      Math.max(0, section.capacity - occupiedCount),
    );
    for (const entryId of entryIds) {
      inviteEntry(context, getEntryById(context, entryId));
    }
    // Everyone who still waits may have moved up.
    for (const userId of listWaitingUserIds(database, sectionId)) {
      context.realtime.invalidateUser(userId, ["entries"]);
    }
  });
}

function inviteEntry(context: Context, entry: Entry): void {
  const { startsAt } = entry.competition;
  if (startsAt <= getInstant(context.clock)) return;
  const lifetimeEnd = getInstant(context.clock, INVITE_LIFETIME_MINUTES);
  const expiresAt = lifetimeEnd < startsAt ? lifetimeEnd : startsAt;
  insertInvite(context.database, {
    id: createId(),
    entryId: entry.id,
    expiresAt,
  });
  updateEntryStatus(context.database, {
    id: entry.id,
    status: "invited",
    withdrawalReason: null,
  });
  notifyInvitee(
    context,
    entry,
    `A place opened up in ${entry.section.name}`,
    expiresAt,
  );
}

function notifyInvitee(
  context: Context,
  entry: Entry,
  title: string,
  expiresAt: string,
): void {
  const names = joinNames(entry.profiles);
  const deadline = formatVenueDateTime(expiresAt, entry.competition.timeZone);
  notifyUser(context, {
    userId: entry.userId,
    type: "waitlist_invite",
    competitionId: entry.competitionId,
    title,
    body: `It is held for ${names} until ${deadline} (venue time). Accept and pay in the app, or decline so that it passes to the next in line.`,
    target: { kind: "entry", id: entry.id },
    deduplicationKey: `waitlist_invite:${entry.id}:${expiresAt}`,
    mail: {
      lifetimeMinutes:
        (Date.parse(expiresAt) - context.clock.now().getTime()) / 60_000,
    },
  });
  context.realtime.invalidateUser(entry.userId, ["entries"]);
}

/** No invite outlasts `startsAt`, and a postponed start offers the capacity that was freed since. */
export function alignInvitesWithStart(
  context: Context,
  { id, startsAt }: Pick<Competition, "id" | "startsAt">,
): void {
  const entryIds = shortenOpenInvites(context.database, id, startsAt);
  if (startsAt <= getInstant(context.clock)) return expireDueInvites(context);
  for (const sectionId of listWaitlistedSectionIds(context.database, id)) {
    inviteWaitlistedEntries(context, sectionId);
  }
  for (const entryId of entryIds) {
    const entry = getEntryById(context, entryId);
    const title = `Less time to accept your place in ${entry.section.name}`;
    notifyInvitee(context, entry, title, startsAt);
  }
}

/** Withdraws the entries, then offers their capacity to the waitlists. Touches no money. */
export function releaseEntries(
  context: Context,
  entries: Pick<EntryRecord, "id" | "sectionId" | "userId">[],
  withdrawalReason: WithdrawalReason,
): void {
  const inviteState =
    withdrawalReason === "invite_expired" ? "expired" : "declined";
  for (const { id } of entries) {
    updateEntryStatus(context.database, {
      id,
      status: "withdrawn",
      withdrawalReason,
    });
    closeOpenInvite(context.database, id, inviteState);
  }
  for (const sectionId of new Set(entries.map((entry) => entry.sectionId))) {
    inviteWaitlistedEntries(context, sectionId);
  }
  for (const userId of new Set(entries.map((entry) => entry.userId))) {
    context.realtime.invalidateUser(userId, ["entries"]);
  }
}

export function expireDueInvites(context: Context): void {
  const entryIds = listDueInviteEntryIds(
    context.database,
    getInstant(context.clock),
  );
  if (entryIds.length === 0) return;
  context.database.transaction(() =>
    releaseEntries(
      context,
      entryIds.map((entryId) => getEntryById(context, entryId)),
      "invite_expired",
    ),
  );
}

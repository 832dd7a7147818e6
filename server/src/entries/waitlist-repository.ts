import type { Database } from "../database/database.ts";
import type { Row } from "../database/row.ts";
import type { ExtraSelection, InviteState } from "./schemas.ts";

interface WaitlistRequest {
  extras: ExtraSelection[];
  codes: string[];
}

export function insertWaitlistRequest(
  database: Database,
  entryId: string,
  request: WaitlistRequest,
): void {
  database.run(
    "INSERT INTO waitlist_requests (entryId, extras, codes) VALUES (:entryId, :extras, :codes)",
    { entryId, ...request },
  );
}

export function findWaitlistRequest(
  database: Database,
  entryId: string,
): WaitlistRequest | undefined {
  const row = database.get<Row<WaitlistRequest>>(
    "SELECT extras, codes FROM waitlist_requests WHERE entryId = :entryId",
    { entryId },
  );
  return (
    row && { extras: JSON.parse(row.extras), codes: JSON.parse(row.codes) }
  );
}

export function listOldestWaitlistedIds(
  database: Database,
  sectionId: string,
  limit: number,
): string[] {
  return database
    .all<{ id: string }>(
      `SELECT id FROM entries WHERE sectionId = :sectionId AND status = 'waitlisted'
       ORDER BY id LIMIT :limit`,
      { sectionId, limit },
    )
    .map((row) => row.id);
}

export function insertInvite(
  database: Database,
  invite: { id: string; entryId: string; expiresAt: string },
): void {
  database.run(
    `INSERT INTO waitlist_invites (id, entryId, state, expiresAt)
     VALUES (:id, :entryId, 'open', :expiresAt)`,
    invite,
  );
}

export function closeOpenInvite(
  database: Database,
  entryId: string,
  state: InviteState,
): void {
  database.run(
    "UPDATE waitlist_invites SET state = :state WHERE entryId = :entryId AND state = 'open'",
    { entryId, state },
  );
}

export function listDueInviteEntryIds(
  database: Database,
  now: string,
): string[] {
  return database
    .all<{ entryId: string }>(
      "SELECT entryId FROM waitlist_invites WHERE state = 'open' AND expiresAt <= :now",
      { now },
    )
    .map((row) => row.entryId);
}

export function listWaitingUserIds(
  database: Database,
  sectionId: string,
): string[] {
  return database
    .all<{ userId: string }>(
      "SELECT DISTINCT userId FROM entries WHERE sectionId = :sectionId AND status = 'waitlisted'",
      { sectionId },
    )
    .map((row) => row.userId);
}

export function listWaitlistedSectionIds(
  database: Database,
  competitionId: string,
): string[] {
  return database
    .all<{ sectionId: string }>(
      `SELECT DISTINCT sectionId FROM entries
       WHERE competitionId = :competitionId AND status = 'waitlisted'`,
      { competitionId },
    )
    .map((row) => row.sectionId);
}

/** Returns the entries whose open invite ended after `deadline`, and now ends at it. */
export function shortenOpenInvites(
  database: Database,
  competitionId: string,
  deadline: string,
): string[] {
  return database
    .all<{ entryId: string }>(
      `UPDATE waitlist_invites SET expiresAt = :deadline
       WHERE state = 'open' AND expiresAt > :deadline
         AND (SELECT competitionId FROM entries WHERE id = entryId) = :competitionId
       RETURNING entryId`,
      { competitionId, deadline },
    )
    .map((row) => row.entryId);
}

import type { Database } from "../database/database.ts";
import { selectProfileList } from "../profiles/list-query.ts";
import type { SignedWaiver } from "./schemas.ts";

/** Entries with an equal key share one waiver. */
export interface WaiverKey {
  userId: string;
  competitionId: string;
  performerIds: string[];
}

export type Signature = Omit<SignedWaiver, "performerNames">;

export interface WaiverLink extends WaiverKey {
  state: "sent" | "signed";
  signerEmail: string | null;
  /** The signed text, or else the competition's current text. */
  text: string;
  competitionName: string;
  timeZone: string;
  performerNames: string[];
}

export function upsertRequest(
  database: Database,
  request: WaiverKey & {
    id: string;
    signerEmail: string;
    tokenHash: string;
    mailId: string;
  },
): void {
  database.run(
    `INSERT INTO waivers (id, userId, competitionId, performerIds, state, signerEmail, tokenHash, mailId)
     VALUES (:id, :userId, :competitionId, :performerIds, 'sent', :signerEmail, :tokenHash, :mailId)
     ON CONFLICT (userId, competitionId, performerIds) DO UPDATE
     SET signerEmail = :signerEmail, tokenHash = :tokenHash, mailId = :mailId`,
    request,
  );
}

/** Keeps `tokenHash`, so that the emailed link can say that the waiver is already signed. */
export function upsertSignature(
  database: Database,
  waiver: WaiverKey & Signature & { id: string },
): void {
  database.run(
    `INSERT INTO waivers (id, userId, competitionId, performerIds, state, text, signerEmail,
       signedName, signatureImageId, signedAt)
     VALUES (:id, :userId, :competitionId, :performerIds, 'signed', :text, :signerEmail,
       :signedName, :signatureImageId, :signedAt)
     ON CONFLICT (userId, competitionId, performerIds) DO UPDATE
     SET state = 'signed', text = :text, signerEmail = :signerEmail, signedName = :signedName,
       signatureImageId = :signatureImageId, signedAt = :signedAt, mailId = NULL`,
    waiver,
  );
}

export function findSignature(
  database: Database,
  { userId, competitionId, performerIds }: WaiverKey,
): Signature | undefined {
  return database.get(
    `SELECT text, signedName, signerEmail, signatureImageId, signedAt FROM waivers
     WHERE userId = :userId AND competitionId = :competitionId AND performerIds = :performerIds
       AND state = 'signed'`,
    { userId, competitionId, performerIds },
  );
}

/** Finds a link whose competition has not ended and still has a waiver. */
export function findWaiverLink(
  database: Database,
  tokenHash: string,
  now: string,
): WaiverLink | undefined {
  const row = database.get<
    WaiverLink & { performerIds: string; performerNames: string }
  >(
    `SELECT userId, competitionId, performerIds, state, signerEmail, timeZone,
       coalesce(text, waiverText) AS text, competitions.name AS competitionName,
       ${selectProfileList("performerIds", "profiles.name")} AS performerNames
     FROM waivers JOIN competitions ON competitions.id = competitionId
     WHERE tokenHash = :tokenHash AND endsAt > :now AND coalesce(text, waiverText) <> ''`,
    { tokenHash, now },
  );
  return (
    row && {
      ...row,
      performerIds: JSON.parse(row.performerIds),
      performerNames: JSON.parse(row.performerNames),
    }
  );
}

export function deleteUserWaivers(database: Database, userId: string): void {
  database.run("DELETE FROM waivers WHERE userId = :userId", { userId });
}

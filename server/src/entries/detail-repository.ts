import type { Database } from "../database/database.ts";
import { selectProfileList } from "../profiles/list-query.ts";
import type { Entry, EntryStatus, HostEntry } from "./schemas.ts";

/** What the database knows of an entry. The service adds what depends on the time. */
export type EntryDetail = Omit<
  Entry,
  "competition" | "isEditable" | "isWithdrawable" | "canAddExtras"
>;
type HostEntryDetail = EntryDetail &
  Pick<HostEntry, "performers" | "contactName" | "contactEmail">;

export interface HostEntryFilter {
  competitionId: string;
  sectionId: string | null;
  status: EntryStatus | null;
  cursor: string;
  limit: number;
}

function selectBoolean(condition: string): string {
  return `json(iif(${condition}, 'true', 'false'))`;
}

function selectProfiles(idsColumn: string, fields: string): string {
  return selectProfileList(idsColumn, `json_object(${fields})`);
}

function selectFile(idColumn: string): string {
  return `(SELECT json_object('id', id, 'name', name, 'byteCount', byteCount,
             'contentType', contentType, 'durationSeconds', durationSeconds)
           FROM files WHERE id = ${idColumn})`;
}

const NAME_FIELDS = "'id', profiles.id, 'name', profiles.name";

const SECTION = `json_object(
  'id', s.id, 'name', s.name, 'sectionNumber', s.sectionNumber, 'kind', s.kind,
  'feeMinor', s.feeMinor, 'questions', json(s.questions), 'timeLimitSeconds', s.timeLimitSeconds,
  'requiresMusic', ${selectBoolean("s.requiresMusic")},
  'acceptsSheetMusic', ${selectBoolean("s.acceptsSheetMusic")})`;

const EXTRAS = `(
  SELECT json_group_array(json_object('extraId', x.extraId, 'name', x.name, 'qty', x.qty,
    'orderId', x.orderId, 'isPaid', ${selectBoolean("o.state = 'paid'")}))
  FROM extra_purchases x JOIN orders o ON o.id = x.orderId
  WHERE x.entryId = e.id AND o.state IN ('pending', 'paid'))`;

// A signed waiver keeps the text that was signed, whatever the host changes later.
const WAIVER = `CASE WHEN w.state = 'signed' OR c.waiverText IS NOT NULL THEN json_object(
  'state', coalesce(w.state, 'pending'), 'text', iif(w.state = 'signed', w.text, c.waiverText),
  'signerEmail', w.signerEmail, 'signedName', w.signedName, 'signedAt', w.signedAt,
  'signatureImageId', w.signatureImageId,
  'hasMailFailed', ${selectBoolean(`w.state = 'sent' AND EXISTS (
    SELECT 1 FROM mail_outbox m WHERE m.id = w.mailId
      AND (m.state = 'failed' OR (m.state = 'pending' AND m.attemptCount > 0)))`)}) END`;

const WAITLIST_POSITION = `CASE WHEN e.status = 'waitlisted' THEN (
  SELECT count(*) FROM entries ahead
  WHERE ahead.sectionId = e.sectionId AND ahead.status = 'waitlisted' AND ahead.id <= e.id) END`;

const DETAIL_FIELDS = `
  'id', e.id, 'competitionId', e.competitionId, 'sectionId', e.sectionId, 'userId', e.userId,
  'orderId', e.orderId, 'status', e.status, 'withdrawalReason', e.withdrawalReason,
  'profileIds', json(e.profileIds), 'profiles', ${selectProfiles("e.profileIds", NAME_FIELDS)},
  'performerIds', json(e.performerIds), 'title', e.title, 'answers', json(e.answers),
  'holdExpiresAt', e.holdExpiresAt, 'checkedInAt', e.checkedInAt, 'createdAt', e.createdAt,
  'musicFileId', e.musicFileId, 'music', ${selectFile("e.musicFileId")},
  'isMusicLate', ${selectBoolean("e.musicAttachedAt > c.musicDueAt")},
  'isMusicOverTimeLimit', ${selectBoolean(
    "(SELECT round(durationSeconds) FROM files WHERE id = e.musicFileId) > s.timeLimitSeconds",
  )},
  'sheetMusicFileId', e.sheetMusicFileId, 'sheetMusic', ${selectFile("e.sheetMusicFileId")},
  'section', ${SECTION}, 'extras', ${EXTRAS}, 'waiver', ${WAIVER},
  'waitlistPosition', ${WAITLIST_POSITION},
  'invite', (SELECT json_object('id', id, 'state', state, 'expiresAt', expiresAt)
             FROM waitlist_invites WHERE entryId = e.id)`;

const DETAIL_TABLES = `
  entries e
  JOIN sections s ON s.id = e.sectionId
  JOIN competitions c ON c.id = e.competitionId
  LEFT JOIN waivers w ON w.userId = e.userId AND w.competitionId = e.competitionId
    AND w.performerIds = e.performerIds`;

/** An entry that was edited out of a held order never became a real one. */
const IS_LISTED = "e.withdrawalReason IS NOT 'order_replaced'";

const SELECT_DETAILS = `
  SELECT json_object(${DETAIL_FIELDS},
    'performers', ${selectProfiles("e.performerIds", NAME_FIELDS)}) AS json
  FROM ${DETAIL_TABLES}`;
const SELECT_BY_ID = `${SELECT_DETAILS} WHERE e.id = :id`;
const SELECT_BY_USER = `${SELECT_DETAILS} WHERE e.userId = :userId AND ${IS_LISTED} ORDER BY e.id`;
const SELECT_BY_ORDER = `${SELECT_DETAILS} WHERE e.orderId = :orderId ORDER BY e.id`;
const SELECT_FOR_HOST = `
  SELECT json_object(${DETAIL_FIELDS}, 'contactName', u.displayName, 'contactEmail', u.email,
    'performers', ${selectProfiles(
      "e.performerIds",
      `${NAME_FIELDS}, 'school', profiles.school, 'dateOfBirth', profiles.dateOfBirth`,
    )}) AS json
  FROM ${DETAIL_TABLES} JOIN users u ON u.id = e.userId
  WHERE e.competitionId = :competitionId AND e.id > :cursor AND ${IS_LISTED}
    AND (:sectionId IS NULL OR e.sectionId = :sectionId)
    AND (:status IS NULL OR e.status = :status)
  ORDER BY e.id LIMIT :limit + 1`;

function queryDetails<Detail = EntryDetail>(
  database: Database,
  sql: string,
  parameters: object,
): Detail[] {
  return database
    .all<{ json: string }>(sql, parameters)
    .map((row) => JSON.parse(row.json));
}

export function findEntryDetail(
  database: Database,
  id: string,
): EntryDetail | undefined {
  return queryDetails(database, SELECT_BY_ID, { id })[0];
}

export function listUserEntryDetails(
  database: Database,
  userId: string,
): EntryDetail[] {
  return queryDetails(database, SELECT_BY_USER, { userId });
}

export function listOrderEntryDetails(
  database: Database,
  orderId: string,
): EntryDetail[] {
  return queryDetails(database, SELECT_BY_ORDER, { orderId });
}

export function listHostEntryDetails(
  database: Database,
  filter: HostEntryFilter,
): HostEntryDetail[] {
  return queryDetails<HostEntryDetail>(database, SELECT_FOR_HOST, filter);
}

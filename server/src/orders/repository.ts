import type { Database } from "../database/database.ts";
import type { Row } from "../database/row.ts";
import type { Country } from "../http/fields.ts";
import type { Order, OrderLine } from "./schemas.ts";

export interface Parties {
  seller: {
    name: string;
    email: string;
    address: string;
    country: Country;
    taxNumber: string | null;
  };
  buyer: { name: string; email: string };
}

export type OrderRecord = Pick<
  Order,
  | "id"
  | "userId"
  | "competitionId"
  | "kind"
  | "state"
  | "failureReason"
  | "method"
  | "currency"
  | "lines"
  | "codes"
  | "totalMinor"
  | "taxLabel"
  | "taxRatePercent"
  | "paidMinor"
  | "creditedMinor"
  | "refundDueMinor"
  | "refundedMinor"
  | "holdExpiresAt"
  | "invoiceNumber"
  | "invoiceDueDate"
  | "bankReference"
  | "bankDetails"
  | "receiptNumber"
  | "paidAt"
  | "createdAt"
> & {
  withdrawnMinor: number;
  hasHoldRestarted: boolean;
  billingAddress: string | null;
  parties: Parties | null;
  invoiceDate: string | null;
  isInvoiceMailPending: boolean;
};

export interface HostOrderFilter {
  competitionId: string;
  state: Order["state"] | null;
  isRefundRelated: boolean;
  cursor: string;
  limit: number;
}

/** An order that an edit replaced matters only if money still arrived for it. */
const IS_LISTED = "(failureReason IS NOT 'replaced' OR paidMinor > 0)";

function queryOrders(
  database: Database,
  clauses: string,
  parameters?: object,
): OrderRecord[] {
  return database
    .all<Row<OrderRecord>>(`SELECT * FROM orders ${clauses}`, parameters)
    .map((row) => ({
      ...row,
      lines: JSON.parse(row.lines),
      codes: JSON.parse(row.codes),
      parties: JSON.parse(row.parties ?? "null"),
      bankDetails: JSON.parse(row.bankDetails ?? "null"),
      hasHoldRestarted: row.hasHoldRestarted === 1,
      isInvoiceMailPending: row.isInvoiceMailPending === 1,
    }));
}

export function findOrder(
  database: Database,
  id: string,
): OrderRecord | undefined {
  return queryOrders(database, "WHERE id = :id", { id })[0];
}

export function listUserOrders(
  database: Database,
  userId: string,
): OrderRecord[] {
  return queryOrders(
    database,
    `WHERE userId = :userId AND ${IS_LISTED} ORDER BY id DESC`,
    { userId },
  );
}

/** The account's pending and paid orders in one competition, oldest first. */
export function listActiveOrders(
  database: Database,
  userId: string,
  competitionId: string,
): OrderRecord[] {
  return queryOrders(
    database,
    `INDEXED BY orders_by_user
     WHERE userId = :userId AND competitionId = :competitionId AND state IN ('pending', 'paid')
     ORDER BY id`,
    { userId, competitionId },
  );
}

export function listHostOrders(
  database: Database,
  filter: HostOrderFilter,
): OrderRecord[] {
  return queryOrders(
    database,
    `WHERE competitionId = :competitionId AND id > :cursor AND ${IS_LISTED}
       AND (:state IS NULL OR state = :state)
       AND (NOT :isRefundRelated OR refundDueMinor + withdrawnMinor + refundedMinor > 0)
     ORDER BY id LIMIT :limit + 1`,
    filter,
  );
}

export function listDueHolds(database: Database, now: string): OrderRecord[] {
  return queryOrders(
    database,
    "WHERE holdExpiresAt <= :now ORDER BY holdExpiresAt",
    { now },
  );
}

export function listUnsentInvoiceIds(database: Database): string[] {
  return database
    .all<{ id: string }>("SELECT id FROM orders WHERE isInvoiceMailPending = 1")
    .map((row) => row.id);
}

export function insertOrder(database: Database, order: OrderRecord): void {
  database.run(
    `INSERT INTO orders (id, userId, competitionId, kind, state, currency, lines, codes, totalMinor,
       taxLabel, taxRatePercent, holdExpiresAt, hasHoldRestarted, createdAt)
     VALUES (:id, :userId, :competitionId, :kind, :state, :currency, :lines, :codes, :totalMinor,
       :taxLabel, :taxRatePercent, :holdExpiresAt, :hasHoldRestarted, :createdAt)`,
    order,
  );
}

export function updateOrder(database: Database, order: OrderRecord): void {
  database.run(
    `UPDATE orders SET state = :state, failureReason = :failureReason, method = :method,
       lines = :lines, totalMinor = :totalMinor, paidMinor = :paidMinor,
       creditedMinor = :creditedMinor, withdrawnMinor = :withdrawnMinor,
       refundDueMinor = :refundDueMinor, refundedMinor = :refundedMinor,
       holdExpiresAt = :holdExpiresAt, hasHoldRestarted = :hasHoldRestarted,
       billingAddress = :billingAddress, parties = :parties, invoiceNumber = :invoiceNumber,
       invoiceDate = :invoiceDate, invoiceDueDate = :invoiceDueDate, bankReference = :bankReference,
       bankDetails = :bankDetails, isInvoiceMailPending = :isInvoiceMailPending,
       receiptNumber = :receiptNumber, paidAt = :paidAt
     WHERE id = :id`,
    order,
  );
}

/** A line's detail holds performers' names and the performance title. */
export function anonymiseOrderLines(database: Database, userId: string): void {
  database.run(
    `UPDATE orders SET isInvoiceMailPending = 0,
       lines = (SELECT json_group_array(json_set(value, '$.detail', NULL)) FROM json_each(lines))
     WHERE userId = :userId`,
    { userId },
  );
}

export function insertExtraPurchase(
  database: Database,
  orderId: string,
  line: OrderLine,
): void {
  database.run(
    `INSERT INTO extra_purchases (entryId, orderId, extraId, name, qty)
     VALUES (:entryId, :orderId, :extraId, :description, :qty)`,
    { ...line, orderId },
  );
}

export function deleteExtraPurchase(
  database: Database,
  orderId: string,
  line: OrderLine,
): void {
  database.run(
    "DELETE FROM extra_purchases WHERE entryId = :entryId AND orderId = :orderId AND extraId = :extraId",
    { ...line, orderId },
  );
}

/** Returns the host's next number for the kind of document, starting at 1. */
export function incrementDocumentSequence(
  database: Database,
  hostId: string,
  kind: "invoice" | "receipt",
): number {
  const row = database.get<{ lastNumber: number }>(
    `INSERT INTO document_sequences (hostId, kind, lastNumber) VALUES (:hostId, :kind, 1)
     ON CONFLICT DO UPDATE SET lastNumber = lastNumber + 1
     RETURNING lastNumber`,
    { hostId, kind },
  );
  return row?.lastNumber ?? 1;
}

/** Includes a deleted account, because a payment can arrive after the deletion. */
export function findBuyer(
  database: Database,
  userId: string,
): Parties["buyer"] {
  const buyer = database.get<Parties["buyer"]>(
    `SELECT displayName AS name, iif(deletedAt IS NULL, email, '') AS email
     FROM users WHERE id = :userId`,
    { userId },
  );
  return buyer ?? { name: "", email: "" };
}

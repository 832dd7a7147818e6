import type { Database } from "../../database/database.ts";
import type { Row } from "../../database/row.ts";
import type { Payment, Refund } from "../host-schemas.ts";

export type PaymentRecord = Payment & {
  orderId: string;
  /** Null on a pending payment means that the gateway has not answered. */
  redirectUrl: string | null;
  isSuperseded: boolean;
};

/** Oldest first. */
export function listPayments(
  database: Database,
  orderId: string,
): PaymentRecord[] {
  return database
    .all<Row<PaymentRecord>>(
      "SELECT * FROM payments WHERE orderId = :orderId ORDER BY id",
      { orderId },
    )
    .map((row) => ({ ...row, isSuperseded: row.isSuperseded === 1 }));
}

export function listPendingPayments(
  database: Database,
  orderId: string,
): PaymentRecord[] {
  return listPayments(database, orderId).filter(
    ({ state }) => state === "pending",
  );
}

export function listOrderIdsWithPendingPayments(database: Database): string[] {
  return database
    .all<{ orderId: string }>(
      "SELECT DISTINCT orderId FROM payments WHERE state = 'pending'",
    )
    .map((row) => row.orderId);
}

export function upsertPayment(
  database: Database,
  payment: PaymentRecord,
): void {
  database.run(
    `INSERT INTO payments (id, orderId, method, state, amountMinor, redirectUrl, isSuperseded, note,
       createdAt)
     VALUES (:id, :orderId, :method, :state, :amountMinor, :redirectUrl, :isSuperseded, :note,
       :createdAt)
     ON CONFLICT (id) DO UPDATE SET state = :state, redirectUrl = :redirectUrl,
       isSuperseded = :isSuperseded`,
    payment,
  );
}

export function listRefunds(database: Database, orderId: string): Refund[] {
  return database.all(
    "SELECT id, amountMinor, note, createdAt FROM refunds WHERE orderId = :orderId ORDER BY id",
    { orderId },
  );
}

export function insertRefund(
  database: Database,
  refund: Refund & { orderId: string },
): void {
  database.run(
    `INSERT INTO refunds (id, orderId, amountMinor, note, createdAt)
     VALUES (:id, :orderId, :amountMinor, :note, :createdAt)`,
    refund,
  );
}

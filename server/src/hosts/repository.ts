import type { Database } from "../database/database.ts";
import type { Row } from "../database/row.ts";
import type { Host } from "./schemas.ts";

export function insertHost(
  database: Database,
  host: Host & { keyHash: string; createdAt: string },
): void {
  database.run(
    `INSERT INTO hosts (id, keyHash, name, email, address, country, bankAccount, taxNumber,
       taxRatePercent, createdAt)
     VALUES (:id, :keyHash, :name, :email, :address, :country, :bankAccount, :taxNumber,
       :taxRatePercent, :createdAt)`,
    host,
  );
}

export function updateHost(database: Database, host: Host): void {
  database.run(
    `UPDATE hosts SET name = :name, email = :email, address = :address, country = :country,
       bankAccount = :bankAccount, taxNumber = :taxNumber, taxRatePercent = :taxRatePercent
     WHERE id = :id`,
    host,
  );
}

/** Returns false when no host has the id. */
export function updateKeyHash(
  database: Database,
  id: string,
  keyHash: string,
): boolean {
  const changedRowCount = database.run(
    "UPDATE hosts SET keyHash = :keyHash WHERE id = :id",
    { id, keyHash },
  );
  return changedRowCount > 0;
}

export function findHost(database: Database, id: string): Host | undefined {
  const row = database.get<Row<Host>>(
    `SELECT id, name, email, address, country, bankAccount, taxNumber, taxRatePercent
     FROM hosts WHERE id = :id`,
    { id },
  );
  return row && { ...row, bankAccount: JSON.parse(row.bankAccount ?? "null") };
}

export function findHostIdByKeyHash(
  database: Database,
  keyHash: string,
): { hostId: string } | undefined {
  return database.get(
    "SELECT id AS hostId FROM hosts WHERE keyHash = :keyHash",
    { keyHash },
  );
}

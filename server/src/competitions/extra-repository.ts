import type { Database } from "../database/database.ts";
import type { Extra } from "./schemas.ts";

export function findExtra(database: Database, id: string): Extra | undefined {
  return database.get("SELECT * FROM extras WHERE id = :id", { id });
}

export function listExtras(database: Database, competitionId: string): Extra[] {
  return database.all(
    "SELECT * FROM extras WHERE competitionId = :competitionId ORDER BY id",
    { competitionId },
  );
}

export function upsertExtra(database: Database, extra: Extra): void {
  database.run(
    `INSERT INTO extras (id, competitionId, name, priceMinor, chargeMode)
     VALUES (:id, :competitionId, :name, :priceMinor, :chargeMode)
     ON CONFLICT (id) DO UPDATE SET name = :name, priceMinor = :priceMinor,
       chargeMode = :chargeMode`,
    extra,
  );
}

export function deleteExtraRow(database: Database, id: string): void {
  database.run("DELETE FROM extras WHERE id = :id", { id });
}

import type { Database } from "../../database/database.ts";
import type { Code } from "./schemas.ts";

const SELECT_CODES = `
  SELECT id, competitionId, code, kind, percentOff, amountOffMinor, validFrom, validTo, maxUses,
    (SELECT count(*) FROM code_uses WHERE codeId = codes.id) AS useCount
  FROM codes`;

export function listCodes(database: Database, competitionId: string): Code[] {
  return database.all(
    `${SELECT_CODES} WHERE competitionId = :competitionId ORDER BY code`,
    { competitionId },
  );
}

export function findCode(database: Database, id: string): Code | undefined {
  return database.get(`${SELECT_CODES} WHERE id = :id`, { id });
}

export function findCodeByText(
  database: Database,
  competitionId: string,
  code: string,
): Code | undefined {
  return database.get(
    `${SELECT_CODES} WHERE competitionId = :competitionId AND code = :code`,
    { competitionId, code },
  );
}

export function upsertCode(database: Database, code: Code): void {
  database.run(
    `INSERT INTO codes (id, competitionId, code, kind, percentOff, amountOffMinor, validFrom,
       validTo, maxUses)
     VALUES (:id, :competitionId, :code, :kind, :percentOff, :amountOffMinor, :validFrom,
       :validTo, :maxUses)
     ON CONFLICT (id) DO UPDATE SET validFrom = :validFrom, validTo = :validTo, maxUses = :maxUses`,
    code,
  );
}

export function insertCodeUse(
  database: Database,
  codeId: string,
  orderId: string,
): void {
  database.run(
    "INSERT INTO code_uses (codeId, orderId) VALUES (:codeId, :orderId)",
    { codeId, orderId },
  );
}

export function deleteCodeUse(
  database: Database,
  codeId: string,
  orderId: string,
): void {
  database.run(
    "DELETE FROM code_uses WHERE codeId = :codeId AND orderId = :orderId",
    { codeId, orderId },
  );
}

import type { Database } from "../database/database.ts";
import type { TicketType } from "./schemas.ts";

type TicketTypeRecord = TicketType & { occupiedCount: number };

const SELECT_TICKET_TYPES = `
  SELECT *, max(0, capacity - occupiedCount) AS remainingCapacity
  FROM (SELECT id, competitionId, name, priceMinor, capacity,
          (SELECT count(*) FROM tickets
           WHERE ticketTypeId = ticket_types.id AND state IN ('reserved', 'issued')) AS occupiedCount
        FROM ticket_types)`;

export function listTicketTypes(
  database: Database,
  competitionId: string,
): TicketTypeRecord[] {
  return database.all(
    `${SELECT_TICKET_TYPES} WHERE competitionId = :competitionId ORDER BY id`,
    { competitionId },
  );
}

export function findTicketType(
  database: Database,
  id: string,
): TicketTypeRecord | undefined {
  return database.get(`${SELECT_TICKET_TYPES} WHERE id = :id`, { id });
}

export function upsertTicketType(
  database: Database,
  ticketType: Omit<TicketType, "remainingCapacity">,
): void {
  database.run(
    `INSERT INTO ticket_types (id, competitionId, name, priceMinor, capacity)
     VALUES (:id, :competitionId, :name, :priceMinor, :capacity)
     ON CONFLICT (id) DO UPDATE SET name = :name, priceMinor = :priceMinor, capacity = :capacity`,
    ticketType,
  );
}

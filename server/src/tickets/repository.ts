import type { Database } from "../database/database.ts";
import type { Ticket } from "./schemas.ts";

type TicketRecord = Omit<Ticket, "competition"> & { userId: string };

const SELECT_ISSUED_TICKETS = `
  SELECT t.id, t.orderId, t.userId, t.competitionId, t.ticketTypeId, y.name AS type, t.qrPayload,
    t.usedAt
  FROM tickets t JOIN ticket_types y ON y.id = t.ticketTypeId
  WHERE t.state = 'issued'`;

export function listIssuedTickets(
  database: Database,
  userId: string,
): TicketRecord[] {
  return database.all(
    `${SELECT_ISSUED_TICKETS} AND t.userId = :userId ORDER BY t.id`,
    { userId },
  );
}

export function findIssuedTicket(
  database: Database,
  competitionId: string,
  qrPayload: string,
): TicketRecord | undefined {
  return database.get(
    `${SELECT_ISSUED_TICKETS} AND t.qrPayload = :qrPayload AND t.competitionId = :competitionId`,
    { competitionId, qrPayload },
  );
}

export function countReservedTickets(
  database: Database,
  userId: string,
  competitionId: string,
): number {
  const row = database.get<{ ticketCount: number }>(
    `SELECT count(*) AS ticketCount FROM tickets
     WHERE userId = :userId AND competitionId = :competitionId AND state = 'reserved'`,
    { userId, competitionId },
  );
  return row?.ticketCount ?? 0;
}

export function insertReservedTicket(
  database: Database,
  ticket: Omit<TicketRecord, "type" | "usedAt">,
): void {
  database.run(
    `INSERT INTO tickets (id, orderId, userId, competitionId, ticketTypeId, state, qrPayload)
     VALUES (:id, :orderId, :userId, :competitionId, :ticketTypeId, 'reserved', :qrPayload)`,
    ticket,
  );
}

export function updateReservedToIssued(
  database: Database,
  orderId: string,
): void {
  database.run(
    "UPDATE tickets SET state = 'issued' WHERE orderId = :orderId AND state = 'reserved'",
    { orderId },
  );
}

export function updateUnusedToVoid(database: Database, orderId: string): void {
  database.run(
    "UPDATE tickets SET state = 'void' WHERE orderId = :orderId AND usedAt IS NULL",
    { orderId },
  );
}

export function updateUsedAt(
  database: Database,
  id: string,
  usedAt: string,
): void {
  database.run("UPDATE tickets SET usedAt = :usedAt WHERE id = :id", {
    id,
    usedAt,
  });
}

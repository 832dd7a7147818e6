import type { DevServer } from "../../dev/dev-server.ts";

/** Each query returns the rows that break its rule. */
const VIOLATION_QUERIES = {
  "occupied capacity exceeds capacity": `
    SELECT id FROM sections WHERE capacity < (
      SELECT count(*) FROM entries
      WHERE sectionId = sections.id AND status IN ('paid', 'unpaid', 'invited'))`,
  "capacity is unoccupied while someone waits": `
    SELECT s.id FROM sections s JOIN entries e ON e.sectionId = s.id AND e.status = 'waitlisted'
    WHERE s.capacity > (SELECT count(*) FROM entries
                        WHERE sectionId = s.id AND status IN ('paid', 'unpaid', 'invited'))`,
  "an invite skipped an older waitlisted entry": `
    SELECT invited.id FROM waitlist_invites i
    JOIN entries invited ON invited.id = i.entryId
    JOIN entries waiting ON waiting.sectionId = invited.sectionId AND waiting.status = 'waitlisted'
    WHERE waiting.rowid < invited.rowid`,
  "a performer is in a section twice": `
    SELECT sectionId FROM entries, json_each(performerIds) AS performer
    WHERE status <> 'withdrawn' GROUP BY sectionId, performer.value HAVING count(*) > 1`,
  "code uses exceed maxUses": `
    SELECT c.id FROM orders o, json_each(o.codes) AS applied JOIN codes c ON c.id = applied.value ->> 'id'
    WHERE o.failureReason IS NULL GROUP BY c.id HAVING count(*) > c.maxUses`,
  "lines do not sum to the total": `
    SELECT id FROM orders
    WHERE totalMinor <> (SELECT sum(value ->> 'amountMinor') FROM json_each(lines))`,
  "payments do not sum to paidMinor": `
    SELECT id FROM orders WHERE paidMinor <> (
      SELECT total(amountMinor) FROM payments WHERE orderId = orders.id AND state = 'succeeded')`,
  "money is neither owed nor a refund due": `
    SELECT id FROM orders
    WHERE state <> 'pending' AND paidMinor - refundDueMinor <> iif(state = 'paid', totalMinor, 0)`,
  "an entry's status disagrees with its order": `
    SELECT e.id FROM entries e JOIN orders o ON o.id = e.orderId
    WHERE e.status <> 'withdrawn' AND (
      o.state <> iif(e.status = 'paid', 'paid', 'pending')
      OR e.holdExpiresAt IS NOT o.holdExpiresAt
      OR e.id NOT IN (SELECT value ->> 'entryId' FROM json_each(o.lines) WHERE value ->> 'kind' = 'entry'))`,
  "a compulsory fee is charged twice": `
    SELECT userId FROM orders o, json_each(o.lines) AS line
    WHERE o.state IN ('pending', 'paid') AND line.value ->> 'kind' = 'compulsory_fee'
    GROUP BY userId, line.value ->> 'extraId', line.value ->> 'performerId' HAVING count(*) > 1`,
};

/** The names of the rules that the database, or its agreement with the gateway, breaks. */
export function listOrderViolations({ context, payments }: DevServer) {
  const violations = Object.entries(VIOLATION_QUERIES)
    .filter(([, sql]) => context.database.get(sql) !== undefined)
    .map(([name]) => name);
  const recorded = context.database
    .all<{ id: string; amountMinor: number }>(
      "SELECT id, amountMinor FROM payments WHERE state = 'succeeded' AND method <> 'invoice'",
    )
    .map(({ id, amountMinor }) => `${id}:${amountMinor}`);
  const charged = payments
    .listCharges()
    .map(({ paymentId, amountMinor }) => `${paymentId}:${amountMinor}`);
  if (recorded.sort().join() === charged.sort().join()) return violations;
  return [...violations, "gateway charges differ from recorded payments"];
}

CREATE TABLE ticket_types (
  id TEXT PRIMARY KEY,
  competitionId TEXT NOT NULL REFERENCES competitions (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  priceMinor INTEGER NOT NULL CHECK (priceMinor >= 0),
  capacity INTEGER NOT NULL CHECK (capacity >= 0)
) STRICT;
CREATE INDEX ticket_types_by_competition ON ticket_types (competitionId, id);

CREATE TABLE tickets (
  id TEXT PRIMARY KEY,
  orderId TEXT NOT NULL REFERENCES orders (id),
  userId TEXT NOT NULL REFERENCES users (id),
  competitionId TEXT NOT NULL REFERENCES competitions (id),
  ticketTypeId TEXT NOT NULL REFERENCES ticket_types (id),
  -- A reserved ticket occupies capacity, and is shown to nobody until its order is paid.
  state TEXT NOT NULL CHECK (state IN ('reserved', 'issued', 'void')),
  qrPayload TEXT NOT NULL UNIQUE,
  usedAt TEXT
) STRICT;
CREATE INDEX tickets_by_user ON tickets (userId, competitionId);
CREATE INDEX tickets_by_order ON tickets (orderId);
CREATE INDEX tickets_by_type ON tickets (ticketTypeId, state);

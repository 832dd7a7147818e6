CREATE TABLE orders (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  competitionId TEXT NOT NULL REFERENCES competitions (id),
  state TEXT NOT NULL CHECK (state IN ('pending', 'paid', 'failed', 'refunded')),
  method TEXT CHECK (method IN ('card', 'instalment', 'invoice')),
  currency TEXT NOT NULL,
  totalMinor INTEGER NOT NULL CHECK (totalMinor >= 0),
  paidMinor INTEGER NOT NULL DEFAULT 0,
  holdExpiresAt TEXT,
  invoiceNumber TEXT,
  invoiceDueDate TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX orders_by_user ON orders (userId, competitionId);

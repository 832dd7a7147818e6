CREATE TABLE orders (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  competitionId TEXT NOT NULL REFERENCES competitions (id),
  kind TEXT NOT NULL DEFAULT 'entries' CHECK (kind IN ('entries', 'extras', 'tickets')),
  state TEXT NOT NULL CHECK (state IN ('pending', 'paid', 'failed', 'refunded')),
  failureReason TEXT,
  method TEXT CHECK (method IN ('card', 'instalment', 'invoice')),
  currency TEXT NOT NULL,
  -- Lines, codes and tax are copies, so that a host's later edit changes no order.
  lines TEXT NOT NULL DEFAULT '[]',
  codes TEXT NOT NULL DEFAULT '[]',
  totalMinor INTEGER NOT NULL CHECK (totalMinor >= 0),
  taxLabel TEXT,
  taxRatePercent REAL,
  paidMinor INTEGER NOT NULL DEFAULT 0,
  creditedMinor INTEGER NOT NULL DEFAULT 0 CHECK (creditedMinor >= 0),
  -- What was paid for entries that were withdrawn afterwards. The host decides whether to refund it.
  withdrawnMinor INTEGER NOT NULL DEFAULT 0,
  refundDueMinor INTEGER NOT NULL DEFAULT 0 CHECK (refundDueMinor >= 0),
  refundedMinor INTEGER NOT NULL DEFAULT 0 CHECK (refundedMinor + refundDueMinor <= paidMinor),
  holdExpiresAt TEXT CHECK (holdExpiresAt IS NULL OR state = 'pending'),
  hasHoldRestarted INTEGER NOT NULL DEFAULT 0,
  billingAddress TEXT,
  -- Seller and buyer, as they were when the first invoice or receipt was issued.
  parties TEXT,
  invoiceNumber TEXT,
  invoiceDate TEXT,
  invoiceDueDate TEXT,
  bankReference TEXT CHECK (length(bankReference) <= 12),
  bankDetails TEXT,
  isInvoiceMailPending INTEGER NOT NULL DEFAULT 0,
  receiptNumber TEXT,
  paidAt TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX orders_by_user ON orders (userId, competitionId);
CREATE INDEX orders_by_competition ON orders (competitionId, id);
CREATE INDEX held_orders ON orders (holdExpiresAt) WHERE holdExpiresAt IS NOT NULL;
CREATE INDEX unsent_invoices ON orders (id) WHERE isInvoiceMailPending = 1;

CREATE TABLE extra_purchases (
  entryId TEXT NOT NULL REFERENCES entries (id),
  orderId TEXT NOT NULL REFERENCES orders (id),
  extraId TEXT NOT NULL REFERENCES extras (id),
  name TEXT NOT NULL,
  qty INTEGER NOT NULL CHECK (qty > 0),
  PRIMARY KEY (entryId, orderId, extraId)
) STRICT, WITHOUT ROWID;
CREATE INDEX extra_purchases_by_extra ON extra_purchases (extraId);

CREATE TABLE codes (
  id TEXT PRIMARY KEY,
  competitionId TEXT NOT NULL REFERENCES competitions (id) ON DELETE CASCADE,
  code TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('early', 'late', 'discount')),
  percentOff INTEGER CHECK (percentOff BETWEEN 0 AND 100),
  amountOffMinor INTEGER CHECK (amountOffMinor >= 0),
  validFrom TEXT,
  validTo TEXT CHECK (validTo > validFrom),
  maxUses INTEGER CHECK (maxUses >= 0),
  UNIQUE (competitionId, code)
) STRICT;

-- A row exists while its order has not failed.
CREATE TABLE code_uses (
  codeId TEXT NOT NULL REFERENCES codes (id),
  orderId TEXT NOT NULL REFERENCES orders (id),
  PRIMARY KEY (codeId, orderId)
) STRICT, WITHOUT ROWID;

-- An attempt is stored before the gateway is called, so that a crash cannot hide a charge.
CREATE TABLE payments (
  id TEXT PRIMARY KEY,
  orderId TEXT NOT NULL REFERENCES orders (id),
  method TEXT NOT NULL CHECK (method IN ('card', 'instalment', 'invoice')),
  state TEXT NOT NULL CHECK (state IN ('pending', 'succeeded', 'declined', 'cancelled')),
  amountMinor INTEGER NOT NULL CHECK (amountMinor > 0),
  redirectUrl TEXT,
  -- A later attempt has started, but the gateway could not cancel this one.
  isSuperseded INTEGER NOT NULL,
  note TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX payments_by_order ON payments (orderId, id);
CREATE INDEX pending_payments ON payments (orderId) WHERE state = 'pending';
CREATE UNIQUE INDEX current_payments ON payments (orderId)
  WHERE state = 'pending' AND isSuperseded = 0;

CREATE TABLE refunds (
  id TEXT PRIMARY KEY,
  orderId TEXT NOT NULL REFERENCES orders (id),
  amountMinor INTEGER NOT NULL CHECK (amountMinor > 0),
  note TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX refunds_by_order ON refunds (orderId, id);

CREATE TABLE document_sequences (
  hostId TEXT NOT NULL REFERENCES hosts (id),
  kind TEXT NOT NULL CHECK (kind IN ('invoice', 'receipt')),
  lastNumber INTEGER NOT NULL,
  PRIMARY KEY (hostId, kind)
) STRICT, WITHOUT ROWID;

CREATE TABLE idempotency_keys (
  -- A user id or a host id.
  callerId TEXT NOT NULL,
  key TEXT NOT NULL,
  requestHash TEXT NOT NULL,
  -- An order id, or the id of a payment attempt.
  resultId TEXT NOT NULL,
  PRIMARY KEY (callerId, key)
) STRICT, WITHOUT ROWID;

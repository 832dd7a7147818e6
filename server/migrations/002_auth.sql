CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  displayName TEXT NOT NULL DEFAULT '',
  distanceUnit TEXT NOT NULL DEFAULT 'km' CHECK (distanceUnit IN ('km', 'mi')),
  reminderLeadMin INTEGER NOT NULL DEFAULT 10 CHECK (reminderLeadMin IN (5, 10, 20)),
  passwordHash TEXT,
  createdAt TEXT NOT NULL,
  -- A deleted account keeps an anonymised row, which its payment records refer to.
  deletedAt TEXT
) STRICT;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  tokenHash TEXT NOT NULL UNIQUE,
  renewedAt TEXT NOT NULL,
  -- Use moves expiresAt forward, but never past absoluteExpiresAt.
  expiresAt TEXT NOT NULL,
  absoluteExpiresAt TEXT NOT NULL
) STRICT;
CREATE INDEX sessions_by_user ON sessions (userId);
CREATE INDEX sessions_by_expiry ON sessions (expiresAt);

CREATE TABLE email_codes (
  email TEXT PRIMARY KEY,
  codeHash TEXT NOT NULL,
  attemptCount INTEGER NOT NULL DEFAULT 0,
  expiresAt TEXT NOT NULL
) STRICT;

CREATE TABLE identities (
  provider TEXT NOT NULL CHECK (provider IN ('apple', 'google', 'facebook')),
  subject TEXT NOT NULL,
  userId TEXT NOT NULL REFERENCES users (id),
  -- Kept only to revoke it when the account is deleted.
  refreshToken TEXT,
  PRIMARY KEY (provider, subject)
) STRICT, WITHOUT ROWID;
CREATE INDEX identities_by_user ON identities (userId);

CREATE TABLE identity_nonces (
  nonceHash TEXT PRIMARY KEY,
  expiresAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- A verified identity that joins an account once its owner proves an address with a code.
CREATE TABLE pending_identities (
  linkTokenHash TEXT PRIMARY KEY,
  provider TEXT NOT NULL,
  subject TEXT NOT NULL,
  displayName TEXT,
  refreshToken TEXT,
  expiresAt TEXT NOT NULL
) STRICT;

-- Refresh tokens of deleted accounts, until the provider confirms their revocation.
CREATE TABLE pending_revocations (
  refreshToken TEXT PRIMARY KEY,
  provider TEXT NOT NULL,
  expiresAt TEXT NOT NULL
) STRICT;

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
  createdAt TEXT NOT NULL,
  expiresAt TEXT NOT NULL
) STRICT;
CREATE INDEX sessions_by_user ON sessions (userId);

CREATE TABLE email_codes (
  email TEXT PRIMARY KEY,
  codeHash TEXT NOT NULL,
  attemptCount INTEGER NOT NULL DEFAULT 0,
  expiresAt TEXT NOT NULL
) STRICT;

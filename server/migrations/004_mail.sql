CREATE TABLE mail_outbox (
  id TEXT PRIMARY KEY,
  userId TEXT REFERENCES users (id),
  recipient TEXT NOT NULL,
  subject TEXT NOT NULL,
  content TEXT NOT NULL CHECK (json_valid(content)),
  attachmentName TEXT,
  attachmentContent BLOB,
  priority INTEGER NOT NULL CHECK (priority IN (0, 1, 2)),
  state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'sent', 'failed')),
  -- Counts failed attempts.
  attemptCount INTEGER NOT NULL DEFAULT 0,
  createdAt TEXT NOT NULL,
  nextAttemptAt TEXT NOT NULL,
  expiresAt TEXT NOT NULL
) STRICT;
CREATE INDEX pending_mail ON mail_outbox (priority, nextAttemptAt) WHERE state = 'pending';
CREATE INDEX mail_by_user ON mail_outbox (userId);

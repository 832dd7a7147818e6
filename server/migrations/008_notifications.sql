-- A type without a row has its default channels.
CREATE TABLE notification_preferences (
  userId TEXT NOT NULL REFERENCES users (id),
  type TEXT NOT NULL,
  push INTEGER NOT NULL,
  email INTEGER NOT NULL,
  inApp INTEGER NOT NULL,
  PRIMARY KEY (userId, type)
) STRICT, WITHOUT ROWID;

-- One row per notification and account, on whichever channels it went out.
CREATE TABLE messages (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  deduplicationKey TEXT NOT NULL,
  type TEXT NOT NULL,
  competitionId TEXT REFERENCES competitions (id),
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  target TEXT NOT NULL CHECK (json_valid(target)),
  isInApp INTEGER NOT NULL,
  isPush INTEGER NOT NULL,
  mailId TEXT REFERENCES mail_outbox (id) ON DELETE SET NULL,
  unsubscribeTokenHash TEXT,
  sentAt TEXT NOT NULL,
  read INTEGER NOT NULL DEFAULT 0,
  -- A deleted message keeps its row, for Undo, deduplication and its unsubscribe link.
  deletedAt TEXT,
  UNIQUE (userId, deduplicationKey)
) STRICT;
CREATE INDEX messages_by_user ON messages (userId, id);
CREATE INDEX messages_by_mail ON messages (mailId) WHERE mailId IS NOT NULL;
CREATE UNIQUE INDEX messages_by_unsubscribe_token ON messages (unsubscribeTokenHash)
  WHERE unsubscribeTokenHash IS NOT NULL;

-- A notification to many accounts. It is deleted with its last recipient.
CREATE TABLE broadcasts (
  id TEXT PRIMARY KEY,
  notification TEXT NOT NULL CHECK (json_valid(notification))
) STRICT;

-- The accounts that a broadcast has not reached yet.
CREATE TABLE broadcast_recipients (
  broadcastId TEXT NOT NULL REFERENCES broadcasts (id),
  userId TEXT NOT NULL,
  PRIMARY KEY (broadcastId, userId)
) STRICT, WITHOUT ROWID;

CREATE TABLE host_messages (
  id TEXT PRIMARY KEY,
  competitionId TEXT NOT NULL REFERENCES competitions (id),
  -- Not a foreign key: the record of a sent message outlives its section.
  sectionId TEXT,
  idempotencyKey TEXT,
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  recipientCount INTEGER NOT NULL,
  sentAt TEXT NOT NULL,
  UNIQUE (competitionId, idempotencyKey)
) STRICT;

CREATE TABLE files (
  id TEXT PRIMARY KEY,
  userId TEXT REFERENCES users (id),
  hostId TEXT REFERENCES hosts (id),
  purpose TEXT NOT NULL CHECK (
    purpose IN ('music', 'sheet_music', 'signature', 'poster', 'judge_audio', 'report')
  ),
  name TEXT NOT NULL,
  contentType TEXT NOT NULL,
  extension TEXT NOT NULL,
  byteCount INTEGER NOT NULL CHECK (byteCount > 0),
  durationSeconds REAL,
  createdAt TEXT NOT NULL,
  CHECK ((userId IS NULL) <> (hostId IS NULL))
) STRICT;
CREATE INDEX files_by_user ON files (userId, purpose);

-- Refer to a file by an indexed foreign key: the cleanup job deletes a file that has none.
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
  retainedUntil TEXT NOT NULL,
  CHECK ((userId IS NULL) <> (hostId IS NULL))
) STRICT;
CREATE INDEX files_by_user ON files (userId, purpose);
CREATE INDEX files_by_retention ON files (retainedUntil);

-- Content that may be on disk without a row in files: an upload in progress, or a deleted file.
CREATE TABLE file_tombstones (
  fileId TEXT PRIMARY KEY,
  dueAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;

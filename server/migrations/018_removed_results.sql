-- The last reportVersion of a result that was removed after release. A new result continues from it.
CREATE TABLE removed_results (
  entryId TEXT PRIMARY KEY REFERENCES entries (id),
  reportVersion INTEGER NOT NULL CHECK (reportVersion >= 1)
) STRICT, WITHOUT ROWID;

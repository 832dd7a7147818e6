CREATE TABLE profiles (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  kind TEXT NOT NULL CHECK (kind IN ('performer', 'group')),
  name TEXT NOT NULL,
  publicName TEXT NOT NULL,
  school TEXT,
  dateOfBirth TEXT,
  memberProfileIds TEXT NOT NULL CHECK (json_valid(memberProfileIds)),
  -- A deleted profile keeps an anonymised row, which its past entries refer to.
  deletedAt TEXT
) STRICT;
CREATE INDEX profiles_by_user ON profiles (userId) WHERE deletedAt IS NULL;

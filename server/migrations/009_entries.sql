CREATE TABLE entries (
  id TEXT PRIMARY KEY,
  competitionId TEXT NOT NULL REFERENCES competitions (id),
  sectionId TEXT NOT NULL REFERENCES sections (id),
  userId TEXT NOT NULL REFERENCES users (id),
  orderId TEXT REFERENCES orders (id),
  -- The profiles that the user chose: performers, groups or both.
  profileIds TEXT NOT NULL CHECK (json_valid(profileIds)),
  -- The roster: sorted performer ids, with each group expanded. Equal rosters have equal text.
  performerIds TEXT NOT NULL CHECK (json_valid(performerIds)),
  title TEXT,
  answers TEXT NOT NULL CHECK (json_valid(answers)),
  musicFileId TEXT REFERENCES files (id),
  musicAttachedAt TEXT,
  sheetMusicFileId TEXT REFERENCES files (id),
  status TEXT NOT NULL CHECK (status IN ('unpaid', 'paid', 'waitlisted', 'invited', 'withdrawn')),
  withdrawalReason TEXT,
  holdExpiresAt TEXT,
  checkedInAt TEXT,
  createdAt TEXT NOT NULL,
  CHECK (holdExpiresAt IS NULL OR status = 'unpaid')
) STRICT;
CREATE INDEX entries_by_user ON entries (userId, competitionId);
CREATE INDEX entries_by_section ON entries (sectionId, status, id);
CREATE INDEX entries_by_competition ON entries (competitionId, id);
CREATE INDEX entries_by_order ON entries (orderId);
CREATE INDEX entries_by_music_file ON entries (musicFileId) WHERE musicFileId IS NOT NULL;
CREATE INDEX entries_by_sheet_music_file ON entries (sheetMusicFileId)
  WHERE sheetMusicFileId IS NOT NULL;

-- What a waitlisted entry's order will hold when its invite is accepted.
CREATE TABLE waitlist_requests (
  entryId TEXT PRIMARY KEY REFERENCES entries (id),
  extras TEXT NOT NULL CHECK (json_valid(extras)),
  codes TEXT NOT NULL CHECK (json_valid(codes))
) STRICT, WITHOUT ROWID;

CREATE TABLE waitlist_invites (
  id TEXT PRIMARY KEY,
  entryId TEXT NOT NULL UNIQUE REFERENCES entries (id),
  state TEXT NOT NULL CHECK (state IN ('open', 'accepted', 'declined', 'expired')),
  expiresAt TEXT NOT NULL
) STRICT;
CREATE INDEX open_invites ON waitlist_invites (expiresAt) WHERE state = 'open';

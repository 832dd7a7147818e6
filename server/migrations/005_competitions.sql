CREATE TABLE competitions (
  id TEXT PRIMARY KEY,
  hostId TEXT NOT NULL REFERENCES hosts (id),
  name TEXT NOT NULL,
  description TEXT,
  type TEXT NOT NULL CHECK (type IN ('dance', 'music', 'speech', 'drama')),
  posterUrl TEXT,
  posterFileId TEXT REFERENCES files (id),
  startDate TEXT NOT NULL,
  endDate TEXT NOT NULL CHECK (endDate >= startDate),
  -- The instants at which startDate begins and endDate ends in timeZone.
  startsAt TEXT NOT NULL,
  endsAt TEXT NOT NULL,
  venueName TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  country TEXT NOT NULL CHECK (country IN ('NZ', 'AU', 'GB', 'US')),
  region TEXT NOT NULL,
  timeZone TEXT NOT NULL,
  timeZoneLabel TEXT NOT NULL,
  currency TEXT NOT NULL CHECK (currency IN ('NZD', 'AUD', 'GBP', 'USD')),
  entriesOpenAt TEXT NOT NULL,
  entriesCloseAt TEXT NOT NULL CHECK (entriesCloseAt > entriesOpenAt),
  lateCloseAt TEXT CHECK (lateCloseAt > entriesCloseAt),
  paymentMethods TEXT NOT NULL CHECK (json_valid(paymentMethods)),
  ticketsEnabled INTEGER NOT NULL,
  ageReferenceDate TEXT,
  musicDueAt TEXT,
  waiverText TEXT,
  maxUnpaidEntries INTEGER NOT NULL,
  maxUnpaidTickets INTEGER NOT NULL,
  scheduleStatus TEXT NOT NULL DEFAULT 'none' CHECK (scheduleStatus IN ('none', 'published')),
  resultsReleasedAt TEXT,
  publishedAt TEXT
) STRICT;
CREATE INDEX competitions_by_host ON competitions (hostId, id);
CREATE INDEX competitions_by_end ON competitions (endsAt, id) WHERE publishedAt IS NOT NULL;
CREATE INDEX competitions_by_opening ON competitions (entriesOpenAt)
  WHERE publishedAt IS NOT NULL;
CREATE INDEX competitions_by_entries_close ON competitions (entriesCloseAt)
  WHERE publishedAt IS NOT NULL;
CREATE INDEX competitions_by_late_close ON competitions (lateCloseAt)
  WHERE publishedAt IS NOT NULL;
CREATE INDEX competitions_by_poster_file ON competitions (posterFileId)
  WHERE posterFileId IS NOT NULL;

-- One row, which versions the cached public list. Triggers advance it, so no write can miss it.
CREATE TABLE competition_list (revision INTEGER NOT NULL) STRICT;
INSERT INTO competition_list (revision) VALUES (0);
CREATE TRIGGER revise_list_on_update AFTER UPDATE ON competitions
WHEN new.publishedAt IS NOT NULL
BEGIN
  UPDATE competition_list SET revision = revision + 1;
END;
CREATE TRIGGER revise_list_on_delete AFTER DELETE ON competitions
WHEN old.publishedAt IS NOT NULL
BEGIN
  UPDATE competition_list SET revision = revision + 1;
END;

CREATE TABLE sections (
  id TEXT PRIMARY KEY,
  competitionId TEXT NOT NULL REFERENCES competitions (id) ON DELETE CASCADE,
  sectionNumber TEXT COLLATE NOCASE,
  name TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('solo', 'duo', 'trio', 'group')),
  minSize INTEGER NOT NULL CHECK (minSize >= 1),
  maxSize INTEGER NOT NULL CHECK (maxSize >= minSize),
  capacity INTEGER NOT NULL CHECK (capacity >= 0),
  feeMinor INTEGER NOT NULL CHECK (feeMinor >= 0),
  questions TEXT NOT NULL CHECK (json_valid(questions)),
  minAge INTEGER,
  maxAge INTEGER CHECK (maxAge >= minAge),
  groupAgeRule TEXT NOT NULL CHECK (groupAgeRule IN ('oldest', 'average')),
  requiresMusic INTEGER NOT NULL,
  acceptsSheetMusic INTEGER NOT NULL,
  timeLimitSeconds INTEGER,
  UNIQUE (competitionId, sectionNumber)
) STRICT;

CREATE TABLE extras (
  id TEXT PRIMARY KEY,
  competitionId TEXT NOT NULL REFERENCES competitions (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  priceMinor INTEGER NOT NULL CHECK (priceMinor >= 0),
  chargeMode TEXT NOT NULL CHECK (chargeMode IN ('optional', 'per_account', 'per_performer'))
) STRICT;
CREATE INDEX extras_by_competition ON extras (competitionId);

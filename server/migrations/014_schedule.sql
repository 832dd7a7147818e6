CREATE TABLE schedules (
  competitionId TEXT PRIMARY KEY REFERENCES competitions (id) ON DELETE CASCADE,
  -- Increases with every change to anything that the public schedule shows.
  revision INTEGER NOT NULL DEFAULT 0,
  -- The last revision that was emitted to the competition's room.
  announcedRevision INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX unannounced_schedules ON schedules (competitionId)
  WHERE announcedRevision < revision;

CREATE TABLE schedule_items (
  id TEXT PRIMARY KEY,
  competitionId TEXT NOT NULL REFERENCES schedules (competitionId) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('section', 'break', 'competitor', 'rehearsal')),
  -- An item with an entry also holds that entry's section.
  sectionId TEXT REFERENCES sections (id) ON DELETE CASCADE,
  entryId TEXT REFERENCES entries (id) ON DELETE CASCADE,
  title TEXT,
  competitorNumber TEXT,
  stageName TEXT NOT NULL,
  eventDay TEXT NOT NULL,
  originalStart TEXT NOT NULL,
  currentStart TEXT NOT NULL,
  durationSeconds INTEGER CHECK (durationSeconds >= 0),
  status TEXT NOT NULL CHECK (status IN ('scheduled', 'on_stage', 'finished', 'cancelled')),
  "order" INTEGER NOT NULL,
  -- Set when currentStart changes after publication, until its entrants have been considered.
  hasUnreportedMove INTEGER NOT NULL DEFAULT 0,
  CHECK (kind <> 'competitor' OR entryId IS NOT NULL),
  CHECK (kind <> 'section' OR (sectionId IS NOT NULL AND entryId IS NULL))
) STRICT;
CREATE INDEX schedule_items_by_stage
  ON schedule_items (competitionId, eventDay, stageName, currentStart);
CREATE INDEX schedule_items_by_section ON schedule_items (sectionId, entryId);
CREATE INDEX schedule_items_by_entry ON schedule_items (entryId) WHERE entryId IS NOT NULL;
CREATE INDEX pending_schedule_items ON schedule_items (currentStart) WHERE status = 'scheduled';
CREATE INDEX moved_schedule_items ON schedule_items (competitionId) WHERE hasUnreportedMove = 1;

-- The start that a user was last told. Without a row it is the item's originalStart.
CREATE TABLE schedule_move_reports (
  itemId TEXT NOT NULL REFERENCES schedule_items (id) ON DELETE CASCADE,
  userId TEXT NOT NULL REFERENCES users (id),
  competitionId TEXT NOT NULL,
  reportedStart TEXT NOT NULL,
  reportedAt TEXT NOT NULL,
  PRIMARY KEY (itemId, userId)
) STRICT, WITHOUT ROWID;
CREATE INDEX schedule_move_reports_by_user
  ON schedule_move_reports (userId, competitionId, reportedAt);

-- The public schedule joins profiles, entries and sections, and is cached per revision. These
-- triggers increase the revision, so that no write to those tables can leave a cached copy stale.

CREATE TRIGGER revise_schedule_on_profile_update AFTER UPDATE OF publicName ON profiles
WHEN NEW.publicName <> OLD.publicName
BEGIN
  UPDATE schedules SET revision = revision + 1
  WHERE competitionId IN (
    SELECT entries.competitionId FROM entries
    JOIN schedule_items ON schedule_items.entryId = entries.id
    WHERE entries.userId = NEW.userId
      AND NEW.id IN (SELECT value FROM json_each(entries.profileIds))
  );
END;

CREATE TRIGGER revise_schedule_on_entry_update AFTER UPDATE OF title, status, profileIds ON entries
WHEN NEW.title IS NOT OLD.title
  OR NEW.profileIds <> OLD.profileIds
  OR (NEW.status = 'withdrawn') <> (OLD.status = 'withdrawn')
BEGIN
  UPDATE schedules SET revision = revision + 1
  WHERE competitionId = NEW.competitionId
    AND EXISTS (SELECT 1 FROM schedule_items WHERE entryId = NEW.id);
END;

CREATE TRIGGER revise_schedule_on_entry_delete BEFORE DELETE ON entries
BEGIN
  UPDATE schedules SET revision = revision + 1
  WHERE competitionId = OLD.competitionId
    AND EXISTS (SELECT 1 FROM schedule_items WHERE entryId = OLD.id);
END;

CREATE TRIGGER revise_schedule_on_section_update AFTER UPDATE OF name, sectionNumber ON sections
WHEN NEW.name <> OLD.name OR NEW.sectionNumber IS NOT OLD.sectionNumber COLLATE BINARY
BEGIN
  UPDATE schedules SET revision = revision + 1 WHERE competitionId = NEW.competitionId;
END;

CREATE TRIGGER revise_schedule_on_section_delete AFTER DELETE ON sections
BEGIN
  UPDATE schedules SET revision = revision + 1 WHERE competitionId = OLD.competitionId;
END;

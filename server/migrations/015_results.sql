CREATE TABLE results (
  entryId TEXT PRIMARY KEY REFERENCES entries (id),
  placing INTEGER CHECK (placing >= 1),
  placingLabel TEXT,
  feedbackText TEXT,
  audioFileId TEXT REFERENCES files (id),
  -- Without an uploaded report sheet, the server generates one on request.
  reportPdfId TEXT REFERENCES files (id),
  reportVersion INTEGER NOT NULL CHECK (reportVersion >= 1),
  awards TEXT NOT NULL CHECK (json_valid(awards))
) STRICT;
CREATE INDEX results_by_audio_file ON results (audioFileId) WHERE audioFileId IS NOT NULL;
CREATE INDEX results_by_report_file ON results (reportPdfId) WHERE reportPdfId IS NOT NULL;

CREATE TABLE judge_scores (
  entryId TEXT NOT NULL REFERENCES results (entryId) ON DELETE CASCADE,
  judgeIndex INTEGER NOT NULL,
  judgeName TEXT NOT NULL,
  score REAL,
  feedbackText TEXT,
  audioFileId TEXT REFERENCES files (id),
  PRIMARY KEY (entryId, judgeIndex)
) STRICT;
CREATE INDEX judge_scores_by_audio_file ON judge_scores (audioFileId) WHERE audioFileId IS NOT NULL;

-- Sections released ahead of their competition.
CREATE TABLE section_releases (
  sectionId TEXT PRIMARY KEY REFERENCES sections (id) ON DELETE CASCADE,
  releasedAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- The one definition of "released". Every read for anyone but the host joins this view.
CREATE VIEW released_sections AS
SELECT sections.id AS sectionId, sections.competitionId,
  coalesce(section_releases.releasedAt, competitions.resultsReleasedAt) AS releasedAt
FROM sections
JOIN competitions ON competitions.id = sections.competitionId
LEFT JOIN section_releases ON section_releases.sectionId = sections.id
WHERE section_releases.releasedAt IS NOT NULL OR competitions.resultsReleasedAt IS NOT NULL;

-- Public placings are cached per revision. The triggers cover the text that they join.
CREATE TABLE placing_revisions (
  competitionId TEXT PRIMARY KEY REFERENCES competitions (id) ON DELETE CASCADE,
  revision INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TRIGGER revise_placings_on_profile_update AFTER UPDATE OF publicName ON profiles
WHEN NEW.publicName <> OLD.publicName
BEGIN
  UPDATE placing_revisions SET revision = revision + 1
  WHERE competitionId IN (SELECT competitionId FROM entries WHERE userId = NEW.userId);
END;

CREATE TRIGGER revise_placings_on_entry_update AFTER UPDATE OF title ON entries
WHEN NEW.title IS NOT OLD.title
BEGIN
  UPDATE placing_revisions SET revision = revision + 1 WHERE competitionId = NEW.competitionId;
END;

CREATE TRIGGER revise_placings_on_section_update AFTER UPDATE OF name, sectionNumber ON sections
BEGIN
  UPDATE placing_revisions SET revision = revision + 1 WHERE competitionId = NEW.competitionId;
END;

CREATE TABLE favourites (
  userId TEXT NOT NULL REFERENCES users (id),
  targetType TEXT NOT NULL CHECK (targetType IN ('competition', 'section', 'break', 'competitor')),
  -- A competition id, a section id, a break's schedule item id, or a competitor id.
  targetId TEXT NOT NULL,
  competitionId TEXT NOT NULL REFERENCES competitions (id) ON DELETE CASCADE,
  PRIMARY KEY (userId, targetType, targetId)
) STRICT, WITHOUT ROWID;
CREATE INDEX favourites_by_target ON favourites (competitionId, targetType, targetId);

CREATE TRIGGER delete_section_favourites AFTER DELETE ON sections
BEGIN
  DELETE FROM favourites
  WHERE competitionId = old.competitionId AND targetType = 'section' AND targetId = old.id;
END;

-- Deleting a competition makes SQLite look for rows that refer to it, which scanned these tables.
CREATE INDEX messages_by_competition ON messages (competitionId) WHERE competitionId IS NOT NULL;
CREATE INDEX tickets_by_competition ON tickets (competitionId);
CREATE INDEX waivers_by_competition ON waivers (competitionId);

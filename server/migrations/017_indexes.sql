-- Deleting a competition makes SQLite look for the rows that refer to it.
CREATE INDEX messages_by_competition ON messages (competitionId) WHERE competitionId IS NOT NULL;
CREATE INDEX tickets_by_competition ON tickets (competitionId);
CREATE INDEX waivers_by_competition ON waivers (competitionId);

-- Listing a country's regions then reads no competition's row.
CREATE INDEX competitions_by_region ON competitions (country, region, endsAt, publishedAt);

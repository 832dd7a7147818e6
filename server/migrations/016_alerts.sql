CREATE TABLE alert_areas (
  userId TEXT PRIMARY KEY REFERENCES users (id),
  enabled INTEGER NOT NULL,
  mode TEXT NOT NULL CHECK (mode IN ('country', 'regions', 'radius')),
  country TEXT NOT NULL CHECK (country IN ('NZ', 'AU', 'GB', 'US')),
  regions TEXT NOT NULL CHECK (json_valid(regions)),
  radiusKm REAL,
  centerLat REAL,
  centerLng REAL
) STRICT;

-- The entries_open alerts that went out. A changed entriesOpenAt is announced again.
CREATE TABLE entries_open_alerts (
  competitionId TEXT NOT NULL REFERENCES competitions (id),
  entriesOpenAt TEXT NOT NULL,
  leadMinutes INTEGER NOT NULL,
  PRIMARY KEY (competitionId, entriesOpenAt, leadMinutes)
) STRICT, WITHOUT ROWID;

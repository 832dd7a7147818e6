-- One row per roster and competition. A roster without a row has a pending waiver.
CREATE TABLE waivers (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  competitionId TEXT NOT NULL REFERENCES competitions (id),
  performerIds TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('sent', 'signed')),
  -- The text as it was signed; the host can change the competition's text afterwards.
  text TEXT,
  signerEmail TEXT,
  tokenHash TEXT UNIQUE,
  mailId TEXT REFERENCES mail_outbox (id),
  signedName TEXT,
  signatureImageId TEXT REFERENCES files (id),
  signedAt TEXT,
  UNIQUE (userId, competitionId, performerIds),
  CHECK ((state = 'signed') = (signedAt IS NOT NULL))
) STRICT;
CREATE INDEX waivers_by_signature ON waivers (signatureImageId) WHERE signatureImageId IS NOT NULL;
CREATE INDEX waivers_by_mail ON waivers (mailId) WHERE mailId IS NOT NULL;

CREATE TABLE hosts (
  id TEXT PRIMARY KEY,
  keyHash TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  email TEXT NOT NULL,
  address TEXT NOT NULL,
  country TEXT NOT NULL CHECK (country IN ('NZ', 'AU', 'GB', 'US')),
  bankAccount TEXT CHECK (json_valid(bankAccount)),
  taxNumber TEXT,
  taxRatePercent REAL CHECK (taxRatePercent BETWEEN 0 AND 100),
  createdAt TEXT NOT NULL
) STRICT;

const DATE_GLOB = `'[0-9][0-9][0-9][0-9]-[0-1][0-9]-[0-3][0-9]'`;

export const CREATE_TABLES = `
CREATE TABLE clients (
  id TEXT PRIMARY KEY,
  tradeName TEXT NOT NULL CHECK (length(tradeName) BETWEEN 1 AND 100),
  licenseNumber TEXT,
  authority TEXT NOT NULL CHECK (authority IN ('governor', 'minister')),
  licenseType TEXT NOT NULL CHECK (licenseType IN ('general', 'special')),
  trades TEXT NOT NULL CHECK (json_type(trades) = 'array'),
  licenseDate TEXT CHECK (licenseDate GLOB ${DATE_GLOB}),
  fiscalEndMonth INTEGER NOT NULL CHECK (fiscalEndMonth BETWEEN 1 AND 12),
  fiscalEndDay INTEGER NOT NULL CHECK (
    fiscalEndDay BETWEEN 1 AND
    CASE WHEN fiscalEndMonth = 2 THEN 29 WHEN fiscalEndMonth IN (4, 6, 9, 11) THEN 30 ELSE 31 END
  ),
  firstTrackedPeriodEnd TEXT CHECK (firstTrackedPeriodEnd GLOB ${DATE_GLOB}),
  priorPeriodEnds TEXT NOT NULL CHECK (json_type(priorPeriodEnds) = 'array'),
  status TEXT NOT NULL CHECK (status IN ('prospect', 'engaged', 'retainer')),
  notes TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  CHECK (licenseDate IS NULL OR firstTrackedPeriodEnd IS NOT NULL)
) STRICT;

CREATE TABLE filedMarks (
  id TEXT PRIMARY KEY,
  clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('renewal', 'fiscal', 'change')),
  periodKey TEXT NOT NULL,
  filedOn TEXT NOT NULL CHECK (filedOn GLOB ${DATE_GLOB}),
  UNIQUE (clientId, kind, periodKey)
) STRICT;

CREATE TABLE checklists (
  id TEXT PRIMARY KEY,
  clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
  procedure TEXT NOT NULL CHECK (procedure IN ('new', 'renewal', 'tradeAdd', 'fiscal')),
  periodKey TEXT CHECK (periodKey GLOB ${DATE_GLOB}),
  items TEXT NOT NULL CHECK (json_type(items) = 'array'),
  updatedAt TEXT NOT NULL,
  UNIQUE (clientId, procedure)
) STRICT;

CREATE TABLE changes (
  id TEXT PRIMARY KEY,
  clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
  category TEXT NOT NULL CHECK (
    category IN ('officer', 'managementSupervisor', 'dedicatedEngineer', 'office', 'tradeName', 'capital', 'other')
  ),
  description TEXT NOT NULL,
  changeDate TEXT NOT NULL CHECK (changeDate GLOB ${DATE_GLOB}),
  "window" TEXT NOT NULL CHECK ("window" IN ('30d', '14d'))
) STRICT;
CREATE INDEX changesByClient ON changes (clientId);

CREATE TABLE schedules (
  id TEXT PRIMARY KEY,
  clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
  baseDate TEXT NOT NULL CHECK (baseDate GLOB ${DATE_GLOB}),
  authority TEXT NOT NULL CHECK (authority IN ('governor', 'minister')),
  processingDays INTEGER NOT NULL CHECK (processingDays BETWEEN 1 AND 365),
  steps TEXT NOT NULL CHECK (json_type(steps) = 'array')
) STRICT;
CREATE INDEX schedulesByClient ON schedules (clientId);

CREATE TABLE selfCheckResults (
  id TEXT PRIMARY KEY,
  interviewId TEXT NOT NULL,
  clientId TEXT REFERENCES clients (id) ON DELETE SET NULL,
  area TEXT NOT NULL CHECK (area IN ('manager', 'engineer', 'financial', 'disqualification')),
  licenseType TEXT NOT NULL CHECK (licenseType IN ('general', 'special')),
  checkedIds TEXT NOT NULL CHECK (json_type(checkedIds) = 'array'),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX selfCheckResultsByClient ON selfCheckResults (clientId);

CREATE TABLE quotes (
  id TEXT PRIMARY KEY,
  clientId TEXT REFERENCES clients (id) ON DELETE SET NULL,
  authority TEXT NOT NULL CHECK (authority IN ('governor', 'minister')),
  procedure TEXT NOT NULL CHECK (procedure IN ('new', 'renewal', 'tradeAdd', 'fiscal')),
  lines TEXT NOT NULL CHECK (json_type(lines) = 'array'),
  taxRatePct REAL CHECK (taxRatePct BETWEEN 0 AND 100),
  totalYen INTEGER NOT NULL CHECK (totalYen >= 0),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX quotesByClient ON quotes (clientId);

CREATE TABLE feeDefaults (
  id TEXT PRIMARY KEY,
  amountYen INTEGER NOT NULL CHECK (amountYen BETWEEN 0 AND 99999999)
) STRICT;

CREATE TABLE appMeta (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  disclaimerAccepted INTEGER NOT NULL CHECK (disclaimerAccepted IN (0, 1)),
  language TEXT NOT NULL CHECK (language IN ('device', 'en', 'ja'))
) STRICT;
INSERT INTO appMeta (id, disclaimerAccepted, language) VALUES (1, 0, 'device');
`;

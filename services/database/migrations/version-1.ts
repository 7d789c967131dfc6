export const VERSION_1 = [
  `CREATE TABLE ImportBatch (
      id TEXT PRIMARY KEY,
      fileName TEXT NOT NULL,
      mode TEXT NOT NULL CHECK (mode IN ('replace', 'add')),
      added INTEGER NOT NULL,
      skipped INTEGER NOT NULL,
      invalid INTEGER NOT NULL,
      at TEXT NOT NULL
    ) STRICT`,

  // Without a rowid, an entry reaches its log's volume in one look-up.
  `CREATE TABLE MasterLog (
      id TEXT PRIMARY KEY,
      logNumber TEXT NOT NULL CHECK (logNumber <> ''),
      volumeTenThousandths INTEGER NOT NULL CHECK (volumeTenThousandths >= 0),
      species TEXT,
      lengthCm REAL,
      diameterCm REAL,
      importBatchId TEXT NOT NULL REFERENCES ImportBatch,
      createdAt TEXT NOT NULL
    ) STRICT, WITHOUT ROWID`,
  'CREATE UNIQUE INDEX MasterLog_logNumber ON MasterLog (logNumber)',

  `CREATE TABLE Party (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL CHECK (kind IN ('route', 'driver', 'captain', 'unit')),
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
      nameKey TEXT NOT NULL
    ) STRICT, WITHOUT ROWID`,
  'CREATE UNIQUE INDEX Party_name ON Party (kind, name)',
  'CREATE UNIQUE INDEX Party_nameKey ON Party (kind, nameKey)',

  // `position` is the order of recording, which a changed clock cannot upset.
  `CREATE TABLE LoadEntry (
      position INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      masterLogId TEXT NOT NULL REFERENCES MasterLog,
      logNumber TEXT NOT NULL,
      date TEXT NOT NULL CHECK (date IS date(date)),
      routeId TEXT NOT NULL REFERENCES Party,
      driverId TEXT NOT NULL REFERENCES Party,
      captainId TEXT NOT NULL REFERENCES Party,
      unitId TEXT NOT NULL REFERENCES Party,
      note TEXT,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    ) STRICT`,
  // The duplicate guard.
  'CREATE UNIQUE INDEX LoadEntry_masterLogId ON LoadEntry (masterLogId)',
  `CREATE INDEX LoadEntry_session
      ON LoadEntry (unitId, date, routeId, driverId, captainId, masterLogId)`,
  'CREATE INDEX LoadEntry_route ON LoadEntry (routeId)',
  'CREATE INDEX LoadEntry_driver ON LoadEntry (driverId)',
  'CREATE INDEX LoadEntry_captain ON LoadEntry (captainId)',

  `CREATE TABLE Preferences (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      lastRouteId TEXT REFERENCES Party ON DELETE SET NULL,
      lastDriverId TEXT REFERENCES Party ON DELETE SET NULL,
      lastCaptainId TEXT REFERENCES Party ON DELETE SET NULL,
      lastUnitId TEXT REFERENCES Party ON DELETE SET NULL,
      lastDate TEXT NOT NULL,
      dateConfirmedOn TEXT NOT NULL
    ) STRICT`,
];

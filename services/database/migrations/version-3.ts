const SESSION = `json_object('date', e.date, ${['route', 'driver', 'captain', 'unit']
  .map(kind => `'${kind}', (SELECT name FROM Party WHERE id = e.${kind}Id)`)
  .join(', ')})`;

export const VERSION_3 = [
  'ALTER TABLE ImportBatch ADD COLUMN isExport INTEGER NOT NULL DEFAULT 0',
  "ALTER TABLE ImportBatch ADD COLUMN headings TEXT NOT NULL DEFAULT '{}'",
  'ALTER TABLE ImportBatch ADD COLUMN updated INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE ImportBatch ADD COLUMN removed INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE ImportBatch ADD COLUMN isTakenBack INTEGER NOT NULL DEFAULT 0',
  // Null for what was made on this phone.
  'ALTER TABLE Party ADD COLUMN importBatchId TEXT REFERENCES ImportBatch ON DELETE SET NULL',
  'ALTER TABLE LoadEntry ADD COLUMN importBatchId TEXT REFERENCES ImportBatch',
  'ALTER TABLE LoadEntry ADD COLUMN isEdited INTEGER NOT NULL DEFAULT 0',
  'DROP INDEX MasterLog_prefix',
  'CREATE INDEX MasterLog_prefix ON MasterLog (isLoaded, length(logNumber), logNumber)',

  // What a file did to a log. The file that added it gets a record only once the log is changed.
  `CREATE TABLE LogRecord (
      logNumber TEXT NOT NULL,
      importBatchId TEXT NOT NULL REFERENCES ImportBatch,
      action TEXT NOT NULL CHECK (action IN ('removed', 'listed', 'updated')),
      volumeTenThousandths INTEGER,
      species TEXT,
      lengthCm REAL,
      diameterCm REAL,
      PRIMARY KEY (importBatchId, action, logNumber)
    ) STRICT, WITHOUT ROWID`,
  // An entry as a file wrote it, or as it was before the clerk deleted or changed it.
  `CREATE TABLE EntryRecord (
      logNumber TEXT NOT NULL,
      importBatchId TEXT REFERENCES ImportBatch,
      session TEXT NOT NULL CHECK (json_valid(session)),
      note TEXT,
      state TEXT NOT NULL CHECK (state IN ('held', 'dismissed', 'clash'))
    ) STRICT`,
  'CREATE INDEX EntryRecord_logNumber ON EntryRecord (logNumber)',

  // In version 2, an imported entry is known only by having the time of its batch.
  `UPDATE LoadEntry SET importBatchId = b.id, isEdited = updatedAt <> createdAt
   FROM ImportBatch b WHERE b.at = createdAt`,
  'CREATE INDEX LoadEntry_batch ON LoadEntry (importBatchId)',
  'UPDATE ImportBatch SET isExport = 1 WHERE id IN (SELECT importBatchId FROM LoadEntry)',
  `INSERT INTO EntryRecord SELECT logNumber, importBatchId, ${SESSION}, note, 'held'
   FROM LoadEntry e WHERE importBatchId IS NOT NULL`,
  `INSERT INTO LogRecord (logNumber, importBatchId, action, volumeTenThousandths)
   SELECT m.logNumber, e.importBatchId, 'listed', volumeTenThousandths
   FROM LoadEntry e JOIN MasterLog m ON m.id = e.masterLogId
   WHERE e.importBatchId <> m.importBatchId AND NOT e.isEdited`,
];

import type {NewLog} from '../../models/entities';
import {endingKey} from '../../models/log-search';
import {naturalKey} from '../../models/natural-order';
import type {Sql} from './connection';
import {inPieces, type OnRows} from './in-pieces';
import {newId} from './new-id';

// The rows of one statement share a uuid, but for its last three digits, which count them.
const INSERT_LOGS = `
  INSERT INTO MasterLog
    (id, logNumber, endingKey, naturalKey, volumeTenThousandths, species, lengthCm, diameterCm,
     importBatchId, createdAt)
  SELECT format('%.33s%03x', ?, key), value ->> 0, value ->> 1, value ->> 2, value ->> 3,
    value ->> 4, value ->> 5, value ->> 6, ?, ?
  FROM jsonb_each(?)`;

const OVERWRITE_LOGS = `${INSERT_LOGS} WHERE true ON CONFLICT (logNumber) DO UPDATE SET
  volumeTenThousandths = excluded.volumeTenThousandths, importBatchId = excluded.importBatchId,
  species = excluded.species, lengthCm = excluded.lengthCm, diameterCm = excluded.diameterCm`;

const toRow = (log: NewLog) => [
  log.logNumber,
  endingKey(log.logNumber),
  naturalKey(log.logNumber),
  log.volume,
  log.species,
  log.lengthCm,
  log.diameterCm,
];

const logWriter =
  (statement: string) => (sql: Sql, batchId: string, logs: NewLog[], onRows?: OnRows) => {
    const at = new Date().toISOString();
    const write = (piece: NewLog[]) =>
      sql(statement, [newId(), batchId, at, JSON.stringify(piece.map(toRow))]);
    return inPieces(logs, write, onRows);
  };

/** Fails if one of them is stored already. */
export const insertLogs = logWriter(INSERT_LOGS);

export const overwriteLogs = logWriter(OVERWRITE_LOGS);

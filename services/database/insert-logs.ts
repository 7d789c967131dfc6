import type {NewLog} from '../../models/entities';
import {endingKey} from '../../models/log-search';
import {naturalKey} from '../../models/natural-order';
import type {Task} from '../../models/task';
import type {Sql} from './driver';
import {inPieces} from './in-pieces';
import {newId} from './new-id';

// The rows of one statement share a uuid, but for its last three digits, which count them.
const INSERT_LOGS = `
  INSERT INTO MasterLog
    (id, logNumber, endingKey, naturalKey, volumeTenThousandths, species, lengthCm, diameterCm,
     importBatchId, createdAt)
  SELECT format('%.33s%03x', ?, key), value ->> 0, value ->> 1, value ->> 2, value ->> 3,
    value ->> 4, value ->> 5, value ->> 6, ?, ?
  FROM jsonb_each(?)`;

const toRow = (log: NewLog) => [
  log.logNumber,
  endingKey(log.logNumber),
  naturalKey(log.logNumber),
  log.volume,
  log.species,
  log.lengthCm,
  log.diameterCm,
];

export const insertLogs = (
  sql: Sql,
  batch: {id: string; at: string},
  logs: NewLog[],
  onProgress?: Task['onProgress'],
) =>
  inPieces(logs, (piece, start) => {
    onProgress?.(start / logs.length);
    return sql(INSERT_LOGS, [newId(), batch.id, batch.at, JSON.stringify(piece.map(toRow))]);
  });

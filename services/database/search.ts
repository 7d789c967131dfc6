import type {LogMatch} from '../../models/entities';
import {normaliseLogNumber} from '../../models/log-number';
import type {SearchRepo} from '../../models/repositories';
import type {Database} from './driver';

const LAST_CHARACTER = '\u{10FFFF}';

// A range uses the index, and has no wildcards to escape as LIKE would.
const SUGGEST = `
  SELECT m.logNumber, m.volumeTenThousandths AS volume, m.species, unit.name AS unit
  FROM MasterLog m
  LEFT JOIN LoadEntry e ON e.masterLogId = m.id
  LEFT JOIN Party unit ON unit.id = e.unitId
  WHERE m.logNumber >= ? AND m.logNumber < ?
  ORDER BY m.logNumber LIMIT ?`;

export const searchMethods = (db: Database): SearchRepo => ({
  hasLogs: () => db.read(async sql => (await sql('SELECT 1 FROM MasterLog LIMIT 1')).length > 0),

  suggest: (typed, limit) => {
    const prefix = normaliseLogNumber(typed);
    return db.read(sql => sql<LogMatch>(SUGGEST, [prefix, prefix + LAST_CHARACTER, limit]));
  },
});

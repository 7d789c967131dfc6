import type {LogMatch, Totals} from '../../models/entities';
import {normaliseLogNumber, type LogNumber} from '../../models/log-number';
import {endingKey} from '../../models/log-search';
import type {SearchRepo} from '../../models/repositories';
import type {Database} from './driver';
import {onlyRow} from './rows';
import {COUNT_AND_SUM} from './totals';

const MATCH = 'm.logNumber, m.volumeTenThousandths AS volume, m.species';

// Ranges use an index, and have no wildcards to escape as LIKE would.
const startingWith = (column: string, text: string, index: string, isLoaded: 0 | 1) => `
  SELECT * FROM (
    SELECT id FROM MasterLog INDEXED BY ${index}
    WHERE isLoaded = ${isLoaded} AND ${column} >= ${text} AND ${column} < ${text} || char(0x10FFFF)
    ORDER BY ${column} LIMIT ?3
  )`;

// ?1 is the typed number and ?2 its ending key. Each range gives no more rows than could be shown.
const SUGGEST = `
  SELECT ${MATCH}, unit.name AS unit
  FROM (
    SELECT id FROM MasterLog WHERE logNumber = ?1
    UNION ${startingWith('logNumber', '?1', 'MasterLog_prefix', 0)}
    UNION ${startingWith('logNumber', '?1', 'MasterLog_prefix', 1)}
    UNION ${startingWith('endingKey', '?2', 'MasterLog_ending', 0)}
    UNION ${startingWith('endingKey', '?2', 'MasterLog_ending', 1)}
  ) found
  CROSS JOIN MasterLog m ON m.id = found.id
  LEFT JOIN LoadEntry e ON e.masterLogId = m.id
  LEFT JOIN Party unit ON unit.id = e.unitId
  ORDER BY m.logNumber = ?1 DESC, m.isLoaded, m.endingKey = ?2 DESC, m.naturalKey, m.logNumber`;

const LOADED_AT = `
  SELECT m.logNumber, e.updatedAt FROM MasterLog m CROSS JOIN LoadEntry e ON e.masterLogId = m.id
  WHERE m.logNumber IN (SELECT value FROM json_each(?))`;

// Sorted on demand: an index for this one list would slow every import.
const LEFT = `
  SELECT ${MATCH}, NULL AS unit FROM MasterLog m
  WHERE +m.isLoaded = 0 ORDER BY m.naturalKey, m.logNumber LIMIT ?`;

const LEFT_TOTALS = `
  SELECT ${COUNT_AND_SUM} FROM MasterLog m INDEXED BY MasterLog_batch WHERE m.isLoaded = 0`;

export const searchMethods = (db: Database): SearchRepo => ({
  hasLogs: () => db.read(async sql => (await sql('SELECT 1 FROM MasterLog LIMIT 1')).length > 0),

  suggest: (text, limit) =>
    db.read(async sql => {
      const typed = normaliseLogNumber(text);
      const found = await sql<LogMatch>(SUGGEST, [typed, endingKey(typed) || null, limit]);
      const prefixes = found.filter(({logNumber}) => logNumber.startsWith(typed));
      const endings = found.filter(({logNumber}) => !logNumber.startsWith(typed));
      // A start that the whole list shares must not crowd out the endings.
      const room = limit - Math.min(endings.length, Math.floor(limit / 2));
      return [...prefixes.slice(0, room), ...endings].slice(0, limit);
    }),

  loadedAt: logNumbers =>
    db.read(async sql => {
      const rows = await sql<{logNumber: LogNumber; updatedAt: string}>(LOADED_AT, [
        JSON.stringify(logNumbers),
      ]);
      return new Map(rows.map(({logNumber, updatedAt}) => [logNumber, Date.parse(updatedAt)]));
    }),

  listLeft: limit => db.read(sql => sql<LogMatch>(LEFT, [limit])),

  leftTotals: () => db.read(async sql => onlyRow(await sql<Totals>(LEFT_TOTALS))),
});

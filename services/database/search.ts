import type {LogMatch, Totals} from '../../models/entities';
import {MAX_LOG_NUMBER_LENGTH, normaliseLogNumber, type LogNumber} from '../../models/log-number';
import {endingKey, rankSuggestions} from '../../models/log-search';
import type {SearchRepo} from '../../models/repositories';
import type {Sql} from './connection';
import type {Database} from './driver';
import {onlyRow} from './rows';
import {COUNT_AND_SUM} from './totals';

const matches = (ids: string) => `
  SELECT m.logNumber, m.volumeTenThousandths AS volume, species, lengthCm, diameterCm, unit.name AS unit
  FROM (${ids}) found CROSS JOIN MasterLog m ON m.id = found.id
  LEFT JOIN LoadEntry e ON e.masterLogId = m.id
  LEFT JOIN Party unit ON unit.id = e.unitId`;

// Ranges use an index, and have no wildcards to escape as LIKE would.
const startsWith = (column: string, text: string) =>
  `${column} >= ${text} AND ${column} < ${text} || char(0x10FFFF)`;

// One range for each length, so that LG-11 comes before LG-100.
const prefixes = (isLoaded: 0 | 1) => `
  SELECT * FROM (
    WITH RECURSIVE sizes(size) AS (
      SELECT length(?1) UNION ALL
      SELECT (SELECT MIN(length(logNumber)) FROM MasterLog
        WHERE isLoaded = ${isLoaded} AND length(logNumber) > size)
      FROM sizes WHERE size IS NOT NULL
    )
    SELECT id FROM sizes CROSS JOIN MasterLog INDEXED BY MasterLog_prefix
    WHERE isLoaded = ${isLoaded} AND length(logNumber) = size AND ${startsWith('logNumber', '?1')} LIMIT ?3
  )`;

const endings = (isLoaded: 0 | 1) => `
  SELECT * FROM (
    SELECT id FROM MasterLog INDEXED BY MasterLog_ending
    WHERE isLoaded = ${isLoaded} AND ${startsWith('endingKey', '?2')} ORDER BY endingKey LIMIT ?3
  )`;

// ?1 is the typed number, ?2 its ending key and ?4 its tails. Each range is cut short.
const SUGGEST = `
  ${matches(`
    SELECT id FROM MasterLog WHERE logNumber IN (SELECT value FROM json_each(?4))
    UNION ${prefixes(0)} UNION ${prefixes(1)} UNION ${endings(0)} UNION ${endings(1)}`)}
  ORDER BY m.isLoaded, m.endingKey = ?2 DESC, m.naturalKey, m.logNumber`;

export const readSuggestions = async (sql: Sql, typed: LogNumber, limit: number) => {
  const tails = Array.from(typed.slice(-MAX_LOG_NUMBER_LENGTH), (_, at) => typed.slice(-1 - at));
  const params = [typed, endingKey(typed) || null, limit + 1, JSON.stringify(tails)];
  return rankSuggestions(await sql<LogMatch>(SUGGEST, params), typed, limit);
};

// Sorted on demand: an index for this one list would slow every import.
const LEFT_ORDER = 'ORDER BY m.endingKey = ?2 DESC, m.isLoaded, m.naturalKey, m.logNumber';
const LEFT = `
  ${matches(`
    SELECT id FROM MasterLog m
    WHERE iif(?1 = '', NOT isLoaded, instr(logNumber, ?1) OR instr(endingKey, ?2)) ${LEFT_ORDER} LIMIT ?3`)}
  ${LEFT_ORDER}`;

const LEFT_TOTALS = `
  SELECT ${COUNT_AND_SUM} FROM MasterLog m INDEXED BY MasterLog_batch WHERE m.isLoaded = 0`;

export const searchMethods = (db: Database): SearchRepo => ({
  hasLogs: () => db.read(async sql => (await sql('SELECT 1 FROM MasterLog LIMIT 1')).length > 0),

  suggest: (text, limit) => db.read(sql => readSuggestions(sql, normaliseLogNumber(text), limit)),

  listLeft(limit, search = '') {
    const typed = normaliseLogNumber(search);
    return db.read(sql => sql<LogMatch>(LEFT, [typed, endingKey(typed) || null, limit]));
  },

  leftTotals: () => db.read(async sql => onlyRow(await sql<Totals>(LEFT_TOTALS))),
});

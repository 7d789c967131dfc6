import {PARTY_KINDS, type Session} from '../../models/entities';
import {alreadyLoaded, DamageError, WriteError} from '../../models/errors';
import {normaliseLogNumber, type LogNumber} from '../../models/log-number';
import type {EntryRepo} from '../../models/repositories';
import {isSameSession} from '../../models/session';
import type {Sql} from './connection';
import type {Database} from './driver';
import {entryListMethods, readEntries, readSessionFigures, whereFollowing} from './entry-lists';
import {sessionColumns} from './entry-query';
import {dismissEntries} from './entry-records';
import {newId} from './new-id';
import {findOrCreateParty} from './party-repo';
import {onlyRow} from './rows';
import {readSuggestions} from './search';
import {isUniqueViolation} from './sqlite-errors';

// Through the index to the log's own row, so that a damaged index cannot pass one log for another.
const FIND_LOG = `
  SELECT m.id, m.logNumber, m.isLoaded
  FROM MasterLog indexed_log CROSS JOIN MasterLog m ON m.id = indexed_log.id
  WHERE indexed_log.logNumber = ?`;

const INSERT_ENTRY = `
  INSERT INTO LoadEntry
    (masterLogId, logNumber, date, routeId, driverId, captainId, unitId, note, updatedAt, id, createdAt)
  VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?9)`;

const UPDATE_ENTRY = `
  UPDATE LoadEntry
  SET (masterLogId, logNumber, date, routeId, driverId, captainId, unitId, note, updatedAt, isEdited)
    = (?, ?, ?, ?, ?, ?, ?, ?, ?, 1)
  WHERE id = ?`;

const MOVE_ENTRIES = `
  UPDATE LoadEntry AS e
  SET (date, routeId, driverId, captainId, unitId, updatedAt, isEdited) = (?8, ?9, ?10, ?11, ?12, ?13, 1)`;

type Entry = {
  id: string;
  typed: string;
  session: Session;
  note: string | null;
  heldNumber?: LogNumber;
};

/**
 * Ties an entry to the typed log, and reads it back before the commit. The unique index refuses a
 * second entry, and this only puts that into words.
 */
const writeEntry = async (
  sql: Sql,
  statement: string,
  {id, typed, session, note, heldNumber}: Entry,
) => {
  const logNumber = normaliseLogNumber(typed);
  const [log] = await sql<{id: string; logNumber: LogNumber; isLoaded: number}>(FIND_LOG, [
    logNumber,
  ]);
  if (!log) {
    throw new WriteError({
      code: 'log-not-found',
      hasMatches: (await readSuggestions(sql, logNumber, 1)).matches.length > 0,
    });
  }
  if (log.logNumber !== logNumber) {
    throw new DamageError(`Asked for ${logNumber}, found ${log.logNumber}`);
  }
  try {
    await sql(statement, [
      log.id,
      logNumber,
      ...sessionColumns(session),
      note,
      new Date().toISOString(),
      id,
    ]);
  } catch (error) {
    if (!isUniqueViolation(error, 'LoadEntry.masterLogId')) {
      throw error;
    }
    throw alreadyLoaded(onlyRow(await readEntries(sql, 'WHERE e.masterLogId = ?', [log.id])));
  }
  if (log.isLoaded && logNumber !== heldNumber) {
    throw new DamageError(`The index let ${logNumber} be loaded twice`);
  }
  const [entry] = await readEntries(sql, 'WHERE e.id = ?', [id]);
  if (entry?.logNumber !== logNumber) {
    throw new DamageError(`Wrote ${logNumber}, read back ${entry?.logNumber}`);
  }
  return entry;
};

const existing = <Row>([row]: Row[]) => {
  if (!row) {
    throw new WriteError({code: 'entry-not-found'});
  }
  return row;
};

export const entryMethods = (db: Database): Omit<EntryRepo, 'overview' | 'totals'> => ({
  ...entryListMethods(db),

  addEntry: (typed, session) =>
    db.write(async sql => ({
      entry: await writeEntry(sql, INSERT_ENTRY, {id: newId(), typed, session, note: null}),
      // Read before the commit, so that an entry is never saved and then reported as failed.
      figures: await readSessionFigures(sql, session),
    })),

  editEntry: (id, {logNumber: typed, movesUpTo, ...edit}) =>
    db.write(async sql => {
      const entry = existing(await readEntries(sql, 'WHERE e.id = ?', [id]));
      const session = {...edit.session};
      for (const kind of PARTY_KINDS.filter(one => !session[one].id)) {
        session[kind] = await findOrCreateParty(sql, kind, session[kind].name);
      }
      const note = edit.note.trim() || null;
      const isMoved = !isSameSession(entry, session);
      if (isMoved && movesUpTo) {
        const {where, params} = whereFollowing(entry, movesUpTo);
        await dismissEntries(sql, where, params);
        await sql(`${MOVE_ENTRIES} ${where}`, [
          ...params,
          ...sessionColumns(session),
          new Date().toISOString(),
        ]);
      }
      if (isMoved || normaliseLogNumber(typed) !== entry.logNumber) {
        await dismissEntries(sql, 'WHERE e.id = ?', [id]);
      } else if (note === entry.note) {
        // Saving it as it is does not make an imported entry the clerk's own.
        return;
      }
      await writeEntry(sql, UPDATE_ENTRY, {id, typed, session, note, heldNumber: entry.logNumber});
    }),

  deleteEntry: id =>
    db.write(async sql => {
      await dismissEntries(sql, 'WHERE e.id = ?', [id]);
      existing(await sql('DELETE FROM LoadEntry WHERE id = ? RETURNING 1', [id]));
    }),
});

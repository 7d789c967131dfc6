import {PARTY_KINDS} from '../entities';
import type {Status} from '../log-list/row';
import type {LogNumber} from '../log-number';
import {memoize} from '../memoize';
import {partyNameKey} from '../party-name';
import type {KnownEntries, NamedSession} from '../repositories';
import type {ExportRow} from './check-export';

export type EntryMatch = {
  status: Status;
  /** Unset for a new entry. A `recorded` one was recorded here too. */
  group?: 'dismissed' | 'imported' | 'recorded' | 'clash';
  /** The session that its log has here. */
  here?: NamedSession;
};

type Known = KnownEntries[number];

const sessionKey = (session: NamedSession) =>
  [session.date, ...PARTY_KINDS.map(kind => partyNameKey(session[kind]))].join('\n');

const isLoaded = (known: Known): known is Known & {state: 'recorded' | 'imported'} =>
  known.state === 'recorded' || known.state === 'imported';

/** Two entries are the same when they have the same log, date and four names. */
export const createEntryMatcher = (knownEntries: KnownEntries) => {
  const keyOf = memoize(sessionKey);
  const byLog = new Map<LogNumber, Known[]>();
  for (const known of knownEntries) {
    known.logNumbers.forEach(
      number => byLog.get(number)?.push(known) ?? byLog.set(number, [known]),
    );
  }

  const match = (logNumber: LogNumber, session: NamedSession, isWanted = false): EntryMatch => {
    const all = byLog.get(logNumber) ?? [];
    const loaded = all.find(isLoaded);
    const here = loaded?.session;
    const same = all.filter(known => keyOf(known.session) === keyOf(session));
    // A record that is held has the file's names, whatever they are called here by now.
    if (loaded && same.some(known => known === loaded || known.state === 'held')) {
      // With none, the clerk has put an imported entry on this log.
      const group = all.some(({state}) => state === 'held') ? loaded.state : 'recorded';
      return {status: 'skipped', group, here};
    }
    if (same.some(({state}) => state === 'dismissed')) {
      return {status: here ? 'skipped' : isWanted ? 'added' : 'left-out', group: 'dismissed', here};
    }
    return here ? {status: 'skipped', group: 'clash', here} : {status: 'added'};
  };

  /** What earlier exports brought into the file's sessions, and the file no longer has. */
  const lackingFrom = (rows: ExportRow[]) => {
    const inFile = new Set(rows.map(row => row.logNumber));
    const sessions = new Set(rows.map(({session}) => session && keyOf(session)));
    const isLacking = (logNumber: LogNumber) =>
      !inFile.has(logNumber) && byLog.get(logNumber)?.some(({state}) => state === 'imported');
    return knownEntries
      .filter(({state, session}) => state === 'held' && sessions.has(keyOf(session)))
      .flatMap(({session, logNumbers}) =>
        logNumbers.filter(isLacking).map(logNumber => ({logNumber, session})),
      );
  };
  return {match, lackingFrom};
};

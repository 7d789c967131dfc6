import {PARTY_KINDS, type EntryFilter, type Session} from '../../models/entities';
import {normaliseLogNumber} from '../../models/log-number';
import {endingKey} from '../../models/log-search';
import type {SqlValue} from './connection';

// CROSS JOIN makes SQLite start from the entries, whatever it guesses about the tables' sizes.
export const ENTRIES_WITH_LOGS = 'LoadEntry e CROSS JOIN MasterLog m ON m.id = e.masterLogId';

export const JOIN_PARTIES = PARTY_KINDS.map(
  kind => `CROSS JOIN Party ${kind} ON ${kind}.id = e.${kind}Id`,
).join(' ');

/** A session's date and names, as arguments of `json_object`. */
export const SESSION_FIELDS = `'date', e.date, ${PARTY_KINDS.map(kind => `'${kind}', ${kind}.name`)}`;

export const sessionColumns = (session: Session) => [
  session.date,
  ...PARTY_KINDS.map(kind => session[kind].id),
];

// An ending key has no punctuation, so LG0003 finds LG-0003.
const HAS_KEY = `e.masterLogId IN (
  SELECT id FROM MasterLog INDEXED BY MasterLog_ending WHERE isLoaded = 1 AND instr(endingKey, ?)
)`;

/** The WHERE clause over `e`. Only fixed text goes into it; the clerk's values are parameters. */
export const whereEntries = (filter: EntryFilter, ...more: [string, SqlValue][]) => {
  const {from, to, search = ''} = filter;
  const typed = normaliseLogNumber(search);
  const key = endingKey(typed);
  const dates: [string, SqlValue | undefined][] =
    from === to
      ? [['e.date = ?', from]]
      : [
          ['e.date >= ?', from],
          ['e.date <= ?', to],
        ];
  const conditions = [
    ...dates,
    ...more,
    ...PARTY_KINDS.map(kind => [`e.${kind}Id = ?`, filter[kind]?.id] as const),
    key ? ([HAS_KEY, key] as const) : (['instr(e.logNumber, ?)', typed || undefined] as const),
  ].flatMap(([condition, value]) => (value === undefined ? [] : [{condition, value}]));

  return {
    where: conditions.length
      ? `WHERE ${conditions.map(({condition}) => condition).join(' AND ')}`
      : '',
    params: conditions.map(({value}) => value),
  };
};

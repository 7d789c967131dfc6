import {PARTY_KINDS, type EntryFilter} from '../../models/entities';
import {normaliseLogNumber} from '../../models/log-number';
import type {SqlValue} from './connection';

// CROSS JOIN makes SQLite start from the entries, whatever it guesses about the tables' sizes.
export const ENTRIES_WITH_LOGS = 'LoadEntry e CROSS JOIN MasterLog m ON m.id = e.masterLogId';

export const JOIN_PARTIES = PARTY_KINDS.map(
  kind => `CROSS JOIN Party ${kind} ON ${kind}.id = e.${kind}Id`,
).join(' ');

/** The WHERE clause over `e`. Only fixed text goes into it; the clerk's values are parameters. */
export const whereEntries = (filter: EntryFilter, before?: number) => {
  const {from, to, search = ''} = filter;
  const dates: [string, SqlValue | undefined][] =
    from === to
      ? [['e.date = ?', from]]
      : [
          ['e.date >= ?', from],
          ['e.date <= ?', to],
        ];
  const conditions = [
    ...dates,
    ...PARTY_KINDS.map(kind => [`e.${kind}Id = ?`, filter[kind]?.id] as const),
    ['instr(e.logNumber, ?)', normaliseLogNumber(search) || undefined] as const,
    ['e.position < ?', before] as const,
  ].flatMap(([condition, value]) => (value === undefined ? [] : [{condition, value}]));

  return {
    where: conditions.length
      ? `WHERE ${conditions.map(({condition}) => condition).join(' AND ')}`
      : '',
    params: conditions.map(({value}) => value),
  };
};

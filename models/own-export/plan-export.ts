import {PARTY_KINDS, type Day, type ImportMode, type Totals} from '../entities';
import {planImport, type ImportPlan} from '../log-list/import-plan';
import {mergeByRow} from '../log-list/row-order';
import {forEachPaced} from '../paced';
import {partyNameKey} from '../party-name';
import {memoize} from '../memoize';
import type {LogRepo, NamedSession, NewEntry} from '../repositories';
import type {Task} from '../task';
import type {Volume} from '../volume';
import type {CheckedExport} from './check-export';

/** A log that the file and this phone each have in another session: it was counted twice. */
type Clash = NewEntry & {row: number; storedSession: NamedSession};

export type SessionTotals = Totals & {session: NamedSession};

export type EntryPlan = {
  /** By date, since the export's own order is by group. */
  added: NewEntry[];
  /** The sessions that `added` falls into, in the same order. */
  sessions: SessionTotals[];
  alreadyHere: number;
  clashes: Clash[];
  isSavedAgain: boolean;
};

const sessionKey = (session: NamedSession) =>
  [session.date, ...PARTY_KINDS.map(kind => partyNameKey(session[kind]))].join('\n');

type Group = SessionTotals & {entries: NewEntry[]};

/** Sorts only the days, of which there are few. */
const inDateOrder = async (groups: Group[], task: Task) => {
  const days = new Map<Day, Group[]>();
  await forEachPaced(groups, task, group => {
    const {date} = group.session;
    const sameDay = days.get(date) ?? [];
    days.set(date, sameDay);
    sameDay.push(group);
  });
  const sessions = [...days.keys()].sort().flatMap(day => days.get(day) ?? []);
  const added: NewEntry[] = [];
  await forEachPaced(sessions, task, ({entries}) => entries.forEach(entry => added.push(entry)));
  return {sessions, added};
};

/** An import's plan, with the load entries that the export brings back. */
export const planExport = async (
  checked: CheckedExport,
  mode: ImportMode,
  repo: Pick<LogRepo, 'hasLogs' | 'storedVolumes' | 'storedSessions'>,
  {signal}: Task = {},
): Promise<ImportPlan> => {
  const plan = await planImport(checked, mode, repo, {signal});
  const isAllNew = plan.added.length === checked.logs.length;
  const stored = await repo.storedSessions(isAllNew ? [] : checked.logs.map(log => log.logNumber));
  // The recap counts the stored volume until the clerk updates it.
  const keptVolumes = new Map<number, Volume>();
  await forEachPaced(plan.otherVolumes, {signal}, log => keptVolumes.set(log.row, log.keptVolume));

  const keyOf = memoize(sessionKey);
  const groups = new Map<NamedSession, Group>();
  const clashes: Clash[] = [];
  let alreadyHere = 0;

  await forEachPaced(checked.logs, {signal}, ({row, logNumber, volume}) => {
    const session = checked.sessions.get(row) as NamedSession;
    const storedSession = stored.get(logNumber);
    if (storedSession && keyOf(storedSession) === keyOf(session)) {
      alreadyHere++;
    } else if (storedSession) {
      clashes.push({row, logNumber, session, storedSession});
    } else {
      const group = groups.get(session) ?? {session, count: 0, volume: 0, entries: []};
      groups.set(session, group);
      group.entries.push({logNumber, session});
      group.count++;
      group.volume += keptVolumes.get(row) ?? volume;
    }
  });

  return {
    ...plan,
    invalid: mergeByRow(plan.invalid, checked.badSessions),
    entries: {
      ...(await inDateOrder([...groups.values()], {signal})),
      alreadyHere,
      clashes,
      isSavedAgain: checked.isSavedAgain,
    },
  };
};

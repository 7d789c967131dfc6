import {toDay, today} from './day';
import {
  PARTY_KINDS,
  type EntryFilter,
  type Parties,
  type Preferences,
  type Session,
} from './entities';

/** Null until all four parties are picked. */
export const completeSession = (preferences: Preferences): Session | null => {
  const {date, route, driver, captain, unit} = preferences;
  return route && driver && captain && unit ? {date, route, driver, captain, unit} : null;
};

export const sessionFilter = ({date, ...parties}: Session): EntryFilter => ({
  ...parties,
  from: date,
  to: date,
});

const LONGEST_BREAK_MS = 4 * 60 * 60 * 1000;

/** Another day's date stands only while the shift that chose it today goes on. */
export const isDateInDoubt = ({date, dateChosenAt}: Preferences, lastEntryAt: number | null) => {
  if (date === today()) {
    return false;
  }
  if (dateChosenAt === null || toDay(new Date(dateChosenAt)) !== today()) {
    return true;
  }
  const now = Date.now();
  // A time ahead of now comes from a clock that was set back, and proves nothing.
  return ![dateChosenAt, lastEntryAt ?? 0].some(at => at <= now && now - at < LONGEST_BREAK_MS);
};

export const hasSameParties = (a: Parties, b: Parties) =>
  PARTY_KINDS.every(kind => a[kind].id === b[kind].id);

export const isSameSession = (a: Session, b: Session) => a.date === b.date && hasSameParties(a, b);

import {today} from './day';
import type {EntryFilter, Preferences, Session} from './entities';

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

/** A date left over from another day is asked about once a day. */
export const isDateStale = ({date, dateConfirmedOn}: Preferences) => {
  const now = today();
  return date !== now && dateConfirmedOn !== now;
};

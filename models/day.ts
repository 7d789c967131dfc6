import type {DateRange, Day} from './entities';

const pad = (value: number, digits: number) => String(value).padStart(digits, '0');

/** The phone's own day. `toISOString` would give yesterday at 00:30 in Jakarta. */
export const toDay = (date: Date): Day =>
  `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1, 2)}-${pad(date.getDate(), 2)}`;

export const today = () => toDay(new Date());

/** Noon, because some days have no midnight when the clocks change. */
export const toDate = (day: Day) => new Date(`${day}T12:00:00`);

export const isReversed = ({from, to}: DateRange) => !!from && !!to && from > to;

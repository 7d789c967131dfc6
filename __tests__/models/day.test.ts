import {toDate, toDay, today} from '../../models/day';
import {isDateStale} from '../../models/session';
import {formatDay} from '../../translation/dates';
import '../../translation';

afterEach(() => jest.useRealTimers());

test.each([
  ['Asia/Jakarta', '2027-01-06T00:30:00+07:00'],
  ['America/Manaus', '2027-01-06T23:30:00-04:00'],
  ['Pacific/Kiritimati', '2027-01-06T00:00:00+14:00'],
])('in %s, %s is the 6th', (zone, moment) => {
  setTimeZone(zone);
  jest.useFakeTimers({now: new Date(moment)});
  expect(today()).toBe('2027-01-06');
  expect(toDay(toDate(today()))).toBe('2027-01-06');
  expect(formatDay(today())).toBe('6 Jan 2027');
});

test('a date goes stale at local midnight, unless it was chosen on the new day', () => {
  setTimeZone('Asia/Jakarta');
  const session = {date: '2027-01-06', dateConfirmedOn: '2027-01-06'};
  jest.useFakeTimers({now: new Date('2027-01-06T23:59:59+07:00')});
  expect(isDateStale(session)).toBe(false);
  jest.advanceTimersByTime(1000);
  expect(isDateStale(session)).toBe(true);
  expect(isDateStale({...session, dateConfirmedOn: '2027-01-07'})).toBe(false);
});

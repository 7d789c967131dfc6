import {toDate, toDay, today} from '../../models/day';
import {isDateInDoubt} from '../../models/session';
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

test.each([
  ['today', '06 23:59', null, null, false],
  ['yesterday, chosen yesterday', '07 00:00', '06 23:50', '06 23:59', true],
  ['yesterday, from a version that kept no hour', '07 00:10', null, '07 00:09', true],
  ['yesterday, kept an hour ago', '07 01:10', '07 00:10', null, false],
  ['yesterday, kept four hours ago', '07 04:10', '07 00:10', '06 23:59', true],
  ['yesterday, kept at night and loaded onto since', '07 08:00', '07 00:10', '07 04:01', false],
  ['yesterday, kept at night before a long break', '07 08:00', '07 00:10', '07 04:00', true],
  ['yesterday, kept before the clock was set back', '07 08:00', '07 09:00', '07 09:30', true],
])('the date is %s', (_, now, chosen, lastEntry, isInDoubt) => {
  const at = time => time && Date.parse(`2027-01-${time.replace(' ', 'T')}:00+07:00`);
  setTimeZone('Asia/Jakarta');
  jest.useFakeTimers({now: at(now)});
  expect(isDateInDoubt({date: '2027-01-06', dateChosenAt: at(chosen)}, at(lastEntry))).toBe(
    isInDoubt,
  );
});

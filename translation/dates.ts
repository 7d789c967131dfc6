import i18next from 'i18next';
import {toDay} from '../models/day';
import type {Day} from '../models/entities';
import {memoize} from '../models/memoize';

// A formatter is slow to make.
const dayFormat = memoize(
  (locale: string) =>
    new Intl.DateTimeFormat(locale, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      timeZone: 'UTC',
    }),
);

/** Day before month in both languages. */
export const formatDay = (day: Day) =>
  dayFormat(i18next.language === 'en' ? 'en-GB' : i18next.language).format(new Date(day));

/** An ISO time as the phone's day, hour and minute. */
export const formatMoment = (at: string) =>
  `${formatDay(toDay(new Date(at)))}, ${new Date(at).toTimeString().slice(0, 5)}`;

import i18next from 'i18next';
import type {Day} from '../models/entities';

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Day before month in both languages. A formatter is slow to make, so each is kept. */
export const formatDay = (day: Day) => {
  const locale = i18next.language === 'en' ? 'en-GB' : i18next.language;
  const formatter =
    formatters.get(locale) ??
    new Intl.DateTimeFormat(locale, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      timeZone: 'UTC',
    });
  formatters.set(locale, formatter);
  return formatter.format(new Date(day));
};

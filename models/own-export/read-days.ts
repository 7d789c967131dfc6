import {toDate, toDay} from '../day';
import type {Day} from '../entities';

// Some spreadsheets add midnight.
const THREE_NUMBERS = /^(\d{1,4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,4})\.?(?:[ T]0?0[:.]00(?:[:.]00)?)?$/;
const YEAR_FIRST = /^\d{4}/;
const DAY = /^[12]\d{3}-\d\d-\d\d$/;

/** Where the year, the month and the day stand. */
const ORDERS = [
  [3, 2, 1],
  [3, 1, 2],
  [1, 2, 3],
];

/** The day that the text names in each order, where that day exists. */
const readings = (text: string) => {
  const parts = THREE_NUMBERS.exec(text);
  return ORDERS.map(order => {
    const [year = '', ...rest] = order.map(place => parts?.[place] ?? '');
    const fullYear = year.length === 2 ? `20${year}` : year;
    const day = [fullYear, ...rest.map(part => part.padStart(2, '0'))].join('-');
    return DAY.test(day) && toDay(toDate(day)) === day ? day : undefined;
  });
};

/**
 * The days that each of a column's dates can mean. A spreadsheet writes them all in one order, so
 * 13/01/2027 settles 06/01/2027. Where nothing settles it, it keeps both meanings.
 */
export const readDays = (texts: ReadonlySet<string>) => {
  const all = [...texts].map(text => ({text, days: readings(text)}));
  const witnesses = all.filter(({text, days}) => !YEAR_FIRST.test(text) && days.some(Boolean));
  const fits = ORDERS.map((_, order) => witnesses.every(({days}) => days[order]));

  return new Map<string, Day[]>(
    all.map(({text, days}) => {
      const borneOut = days.filter((day, order) => day && fits[order]);
      const meanings = borneOut.length > 0 ? borneOut : days;
      return [text, [...new Set(meanings.filter(day => day !== undefined))]];
    }),
  );
};

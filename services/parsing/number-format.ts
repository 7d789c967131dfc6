import {format, get_table, is_date} from 'ssf';
import type {Cell, NumberFormat} from '../../models/log-list/sheet';
import {textCell} from './sheet-builder';

/** What a workbook's cells refer to by index: shared strings, and the traits of each style. */
export type Lookups = {
  strings: string[];
  formats: (NumberFormat | undefined)[];
  isStruck: boolean[];
};

const DAY_CODE = 'yyyy-mm-dd';

// Built-in East Asian and Thai date formats, which a file names by id alone.
const isLocalDateId = (id: number) =>
  (id >= 27 && id <= 36) || (id >= 50 && id <= 58) || (id >= 71 && id <= 81);

const builtInFormatCode = (id: number) => (isLocalDateId(id) ? DAY_CODE : get_table()[id]);

/** Undefined for a format that shows a number as it is. */
export const numberFormat = (code = 'General', date1904 = false): NumberFormat | undefined => {
  if (/^(general|@|)$/i.test(code)) {
    return undefined;
  }
  const showAs = (shownCode: string) => (value: number) => {
    try {
      return format(shownCode, value, {date1904}) || String(value);
    } catch {
      // ssf does not know every format that Excel accepts.
      return String(value);
    }
  };
  return {isDate: is_date(code), show: showAs(code), toDay: showAs(DAY_CODE)};
};

/** Each style names its format by id: one of the workbook's own, or else a built-in one. */
export const formatsByIds = (
  ids: number[],
  customCodes: Map<number, string>,
  date1904: boolean,
) => {
  // Old workbooks collect tens of thousands of styles, with a few formats between them.
  const byId = new Map(
    [...new Set(ids)].map(id => [
      id,
      numberFormat(customCodes.get(id) ?? builtInFormatCode(id), date1904),
    ]),
  );
  return ids.map(id => byId.get(id));
};

export const numberCell = (value: number, cellFormat: NumberFormat | undefined): Cell =>
  cellFormat ? {value, format: cellFormat} : value;

/** Some programs mark any text as a number. */
export const writtenNumberCell = (text: string, cellFormat: NumberFormat | undefined) => {
  const value = +text;
  return Number.isNaN(value) || (value === 0 && text.trim() === '')
    ? textCell(text)
    : numberCell(value, cellFormat);
};

const fixedFormat = (isDate: boolean, shown: string): NumberFormat => ({
  isDate,
  show: () => shown,
  toDay: () => shown,
});

export const shownNumber = (value: number, shown: string) =>
  numberCell(value, fixedFormat(false, shown));

export const isoDateCell = (text: string) =>
  numberCell(0, fixedFormat(true, text.slice(0, DAY_CODE.length)));

export const booleanCell = (isTrue: boolean) => (isTrue ? 'TRUE' : 'FALSE');

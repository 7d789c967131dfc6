import {format, get_table, is_date} from 'ssf';
import type {Cell, NumberFormat} from '../../models/log-list/sheet';

/** What a workbook's cells refer to by index: shared strings, and each style's number format. */
export type Lookups = {strings: string[]; formats: (NumberFormat | undefined)[]};

// Built-in East Asian and Thai date formats, which a file names by id alone.
const isLocalDateId = (id: number) =>
  (id >= 27 && id <= 36) || (id >= 50 && id <= 58) || (id >= 71 && id <= 81);

const builtInFormatCode = (id: number) => (isLocalDateId(id) ? 'yyyy-mm-dd' : get_table()[id]);

/** Undefined for a format that shows a number as it is. */
export const numberFormat = (code = 'General', date1904 = false): NumberFormat | undefined => {
  if (/^(general|@|)$/i.test(code)) {
    return undefined;
  }
  const show = (value: number) => {
    try {
      return format(code, value, {date1904}) || String(value);
    } catch {
      // ssf does not know every format that Excel accepts.
      return String(value);
    }
  };
  return {isDate: is_date(code), show};
};

/** A style names its format by id: one of the workbook's own, or else a built-in one. */
export const formatById = (id: number, customCodes: Map<number, string>, date1904: boolean) =>
  numberFormat(customCodes.get(id) ?? builtInFormatCode(id), date1904);

export const numberCell = (value: number, cellFormat: NumberFormat | undefined): Cell =>
  cellFormat ? {value, format: cellFormat} : value;

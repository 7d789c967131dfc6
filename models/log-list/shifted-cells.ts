import {cellText} from './cell-text';
import type {LogList} from './log-list';
import type {CompleteMapping} from './mapping';
import {isFilled, type SheetRow} from './sheet';

const DIGITS = /^\d+$/;

/** Tells the CSV rows in which an unquoted separator, as in `A1,1,25`, has pushed cells right. */
export const createShiftCheck = (list: LogList, {columns}: CompleteMapping) => {
  // Without a header, the first line that is more than a title sets the width.
  const lastMapped = Math.max(columns.logNumber, columns.volume);
  const width =
    list.headers.length || list.rows.find(({cells}) => cells.length > lastMapped)?.cells.length;

  return ({cells}: SheetRow) => {
    if (list.separator === null || width === undefined || cells.length <= width) {
      return false;
    }
    if (cells.slice(width).some(isFilled)) {
      return true;
    }
    // The extra cells are empty, but a decimal comma may have spilled into a spare column.
    const near = (offset: number) => cellText(cells[columns.volume + offset]);
    const spilledAtVolume = DIGITS.test(near(1));
    const spilledBeforeVolume =
      DIGITS.test(near(-1)) &&
      /^\d+\.\d+$/.test(near(1)) &&
      !Object.values(columns).includes(columns.volume + 1);
    return (
      list.separator === ',' && DIGITS.test(near(0)) && (spilledAtVolume || spilledBeforeVolume)
    );
  };
};

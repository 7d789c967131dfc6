import {decode} from 'saxen';
import type {NumberFormat} from '../../../models/log-list/sheet';
import {formatById} from '../number-format';
import type {XmlVisitor} from './walk-xml';

/** Fills `formats` with the number format of each cell style, by the style's index. */
export const stylesVisitor = (
  formats: (NumberFormat | undefined)[],
  date1904: boolean,
): XmlVisitor => {
  const customCodes = new Map<number, string>();
  let inCellStyles = false;
  return {
    open: (name, attributes) => {
      inCellStyles ||= name === 'cellXfs';
      if (name === 'numFmt') {
        const {numFmtId, formatCode = ''} = attributes();
        customCodes.set(Number(numFmtId), decode(formatCode));
      } else if (name === 'xf' && inCellStyles) {
        const id = Number(attributes().numFmtId ?? 0);
        formats.push(formatById(id, customCodes, date1904));
      }
    },
    close: name => {
      inCellStyles &&= name !== 'cellXfs';
    },
  };
};

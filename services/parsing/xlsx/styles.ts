import {formatsByIds} from '../number-format';
import {refuseTooManyCells} from './strings';
import {attribute, decodeText, type TagVisitor} from './xml';

// The other lists hold <xf> and <numFmt> too, for named styles and conditional formats.
const LISTS = new Set(['numFmts', 'cellXfs', 'cellStyleXfs', 'dxfs']);

const formatIdOf = attribute('numFmtId');
const formatCodeOf = attribute('formatCode');

/** Collects the number format of each cell style, by the style's index. */
export const createStylesReader = () => {
  const customCodes = new Map<number, string>();
  const formatIds: number[] = [];
  let list = '';

  const visit: TagVisitor = (name, attributes) => {
    if (LISTS.has(name)) {
      list = name;
    } else if (name === 'numFmt' && list === 'numFmts') {
      customCodes.set(Number(formatIdOf(attributes)), decodeText(formatCodeOf(attributes) ?? ''));
    } else if (name === 'xf' && list === 'cellXfs') {
      refuseTooManyCells(formatIds.push(Number(formatIdOf(attributes) ?? 0)));
    }
  };
  return {visit, formats: (date1904: boolean) => formatsByIds(formatIds, customCodes, date1904)};
};
